import { expect, test } from '@playwright/test';

import { budgetXlsx } from '../testing/fixtures/xlsx';
import { button, openApp, openDocument, row, tab } from './app';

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

test('tapping a cell shows the text that its column cuts off', async ({ page }) => {
  await openDocument(page, 'Budget.xlsx', budgetXlsx());
  await page.getByText(/^Groceries/).tap();
  await expect(page.getByTestId('cell-bar')).toContainText('A3Groceries and everything else for the kitchen');
  await button(page, 'Close the cell').click();
  await expect(page.getByTestId('cell-bar')).toBeHidden();
});
