import { expect, test } from '@playwright/test';

import { budgetXlsx, buildXlsx, rowsXml } from '../testing/fixtures/xlsx';
import { expectAccessible } from './accessibility';
import { button, openApp, openDocument, row, tab } from './app';
import { enlargeText } from './large-text';

const text = (page, shown) => page.getByText(shown, { exact: true });
const boxOf = (page, shown) => text(page, shown).boundingBox();

test('acceptance check 12: offline, an XLSX file shows its grid, with no ad area and no crash', async ({
  page,
  context,
  baseURL,
}) => {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on(
    'request',
    (request) =>
      /^http/.test(request.url()) && !request.url().startsWith(baseURL) && faults.push(request.url()),
  );
  await openApp(page, { 'Download/First.xlsx': budgetXlsx(), 'Download/Budget.XlsX': budgetXlsx() });
  // A browser fetches the viewer's code on first use. On a phone it is part of the app.
  await row(page, 'First.xlsx').click();
  await expect(tab(page, 'Receipts')).toBeVisible();
  await button(page, 'Back').click();

  await context.setOffline(true);
  await expect(row(page, 'Budget.XlsX')).toBeVisible();
  await expect(page.getByLabel('Advertisement')).toHaveCount(0);
  await row(page, 'Budget.XlsX').click();
  for (const shown of ['A', '1', 'Household budget', '$1,250.50', '2016-12-26', '42%']) {
    await expect(text(page, shown)).toBeInViewport();
  }
  await expect(page.getByLabel('Advertisement')).toHaveCount(0);
  expect(faults).toEqual([]);
});

test('a long sheet scrolls both ways under its headers, and zooms in place', async ({ page }) => {
  await openDocument(page, 'Budget.xlsx', budgetXlsx());
  await tab(page, 'Receipts').click();
  // The top rows show before the rest has been read.
  await expect
    .poll(() => page.getByTestId('sheet-rows').evaluate((view) => view.scrollHeight))
    .toBeGreaterThan(24 * 1900);
  await text(page, 'r10c2').hover();
  await page.mouse.wheel(0, 24 * 1500);
  await expect(text(page, 'r1510c2')).toBeInViewport();
  await page.getByTestId('sheet-columns').evaluate((view) => view.scrollBy(77 * 25, 0));

  const expectUnderHeaders = () =>
    expect(async () => {
      for (const shown of ['r1510c27', 'AA', '1510', 'Field 27'])
        await expect(text(page, shown)).toBeInViewport({ timeout: 500 });
      const [cell, letter, number, field] = await Promise.all(
        ['r1510c27', 'AA', '1510', 'Field 27'].map((shown) => boxOf(page, shown)),
      );
      expect(Math.abs(cell.x - letter.x)).toBeLessThan(8);
      expect(Math.abs(cell.y - number.y)).toBeLessThan(8);
      expect(field.x).toBeCloseTo(cell.x, 0);
    }).toPass();
  await expectUnderHeaders();
  expect(await page.getByText(/^r\d+c\d+$/).count()).toBeLessThan(800);

  const before = await boxOf(page, 'r1510c27');
  await button(page, 'Zoom in').click();
  await expectUnderHeaders();
  expect((await boxOf(page, 'r1510c27')).height).toBeCloseTo(before.height * 1.25, 0);
});

test('of frozen rows too tall for the screen, the headings stay in sight', async ({ page }) => {
  const head = '<sheetViews><sheetView><pane ySplit="20" state="frozen"/></sheetView></sheetViews>';
  const lines = (count, word) => Array.from({ length: count }, (_, at) => [`${word} ${at + 1}`]);
  const rows = rowsXml([...lines(19, 'Title'), ['Payee'], ...lines(300, 'Shop')]);
  await openDocument(page, 'Statement.xlsx', buildXlsx({ sheets: [{ head, rows }] }));
  await text(page, 'Title 3').hover();
  await page.mouse.wheel(0, 24 * 200);
  await expect(text(page, 'Shop 200')).toBeInViewport();
  await text(page, 'Payee').click({ trial: true });

  await button(page, 'Find').click();
  await page.getByLabel('Find in this document').fill('Shop 183');
  await expect(page.getByTestId('find-current-match')).toHaveText('Shop 183');
  const [heading, match] = [await boxOf(page, 'Payee'), page.getByTestId('find-current-match')];
  await expect.poll(async () => (await match.boundingBox()).y).toBeGreaterThan(heading.y + heading.height);

  await page.getByTestId('sheet-rows').evaluate((view) => view.scroll(0, 0));
  await text(page, 'Title 1').click({ trial: true });
  await expect(text(page, 'Payee')).toHaveCount(1);
});

test('tapping a cell shows the text that its column cuts off', async ({ page }) => {
  await openDocument(page, 'Budget.xlsx', budgetXlsx());
  await page.getByText(/^Groceries/).tap();
  await expect(page.getByTestId('cell-bar')).toContainText('A3Groceries and everything else for the kitchen');
  await button(page, 'Close the cell').click();
  await expect(page.getByTestId('cell-bar')).toBeHidden();
});

test('a right-to-left sheet starts on the right, and scrolls to the left under its headers', async ({
  page,
}) => {
  const head = '<sheetViews><sheetView rightToLeft="1"/></sheetViews>';
  const rows = rowsXml([Array.from({ length: 20 }, (_, column) => `בית ${column + 1}`)]);
  await openDocument(page, 'Hebrew.xlsx', buildXlsx({ sheets: [{ head, rows }] }));
  const [number, first, second] = await Promise.all(
    ['1', 'בית 1', 'בית 2'].map((shown) => boxOf(page, shown)),
  );
  expect(number.x).toBeGreaterThan(first.x);
  expect(first.x).toBeGreaterThan(second.x);

  await page.getByTestId('sheet-columns').evaluate((view) => view.scrollBy(77 * 15, 0));
  await expect(text(page, 'בית 17')).toBeInViewport();
  await expect
    .poll(async () => Math.abs((await boxOf(page, 'בית 17')).x - (await boxOf(page, 'Q')).x))
    .toBeLessThan(8);
});

test('at 320 dp with text at 200%, the Excel and text viewers keep their controls and pass the accessibility check', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  await openApp(page, {
    'Download/Budget.xlsx': budgetXlsx({ receipts: 1 }),
    'Download/Server.txt': 'A line of the log\n'.repeat(20_000),
  });
  await row(page, 'Budget.xlsx').click();
  await page.getByText(/^Groceries/).tap();
  for (const name of ['Close the cell', 'Zoom out', 'Zoom in'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, 'Back').click();
  await row(page, 'Server.txt').click();
  for (const name of ['Go to the last lines', 'Encoding: UTF-8'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, 'Encoding: UTF-8').click();
  await expect(page.getByRole('radio', { name: 'Automatic' })).toBeChecked();
});

test('Find brings a far cell into sight, and the place holds through rotation and reopening', async ({
  page,
}) => {
  await openDocument(page, 'Budget.xlsx', budgetXlsx());
  await button(page, 'Find').click();
  await page.getByLabel('Find in this document').fill('r1510c27');
  await expect(page.getByTestId('find-current-match')).toHaveText('r1510c27');
  await expect(page.getByTestId('find-current-match')).toBeInViewport({ ratio: 1 });
  await button(page, 'Close Find').click();

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await expect(text(page, 'r1510c27')).toBeInViewport();
  await page.setViewportSize({ width, height });
  await tab(page, 'Budget').click();
  await tab(page, 'Receipts').click();
  await expect(text(page, 'r1510c27')).toBeInViewport();

  await button(page, 'Back').click();
  await row(page, 'Budget.xlsx').click();
  for (const shown of ['r1510c27', 'Field 27', 'AA']) await expect(text(page, shown)).toBeInViewport();
});
