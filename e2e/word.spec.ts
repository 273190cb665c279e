import { expect, test } from '@playwright/test';

import { doc, letter } from '../testing/fixtures/word-doc';
import { docx, longDocx, paragraph, REPORT, table, zipped } from '../testing/fixtures/word-docx';
import { expectAccessible } from './accessibility';
import { button, openDocument } from './app';
import { pinch } from './fingers';
import { enlargeText } from './large-text';

const sizeOf = (text) => text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

test('a DOCX shows its content, and zooms by button and by pinch', async ({ page }) => {
  await openDocument(page, 'Report.docx', zipped(REPORT));
  await expect(page.getByRole('heading', { name: 'Garden report' })).toBeVisible();
  await expect(page.getByText('thriving')).toHaveCSS('font-weight', '700');
  for (const text of ['1.a)', 'Plenty', 'Mind the bees', 'Measured in June', 'Allotment society']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await expect(page.getByText('withdrawn')).toHaveCount(0);
  await expect(page.getByAltText('A red square')).toHaveJSProperty('naturalWidth', 8);

  const usual = await sizeOf(page.getByText('thriving'));
  await button(page, 'Zoom in').click();
  await expect.poll(() => sizeOf(page.getByText('thriving'))).toBeCloseTo(usual * 1.25, 1);
  await pinch(page, { x: 206, y: 400 }, 40, 360);
  await expect(page.getByText('300%')).toBeVisible();
  await expect(button(page, 'Zoom in')).toBeDisabled();
});

test('a long DOCX builds only what is in sight, and keeps its place through a zoom', async ({ page }) => {
  await openDocument(page, 'Long.docx', longDocx(60));
  const list = page.getByTestId('word-document');
  await expect(page.getByText('Chapter 1', { exact: true })).toBeVisible();
  await expect(page.getByText('The end')).toHaveCount(0);
  const scrollUntil = (text, step) =>
    expect(async () => {
      await list.evaluate((element, by) => element.scrollBy(0, by), step);
      await expect(page.getByText(text, { exact: true })).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [0] });

  await scrollUntil('Chapter 5', 600);
  await page.getByText('Chapter 5', { exact: true }).evaluate((element) => element.scrollIntoView());
  await button(page, 'Zoom in').click();
  await button(page, 'Zoom in').click();
  await expect(page.getByText('150%')).toBeVisible();
  await expect(page.getByText('Chapter 5', { exact: true })).toBeInViewport();
  await scrollUntil('The end', 1e6);
});

test('a wide table scrolls sideways as one', async ({ page }) => {
  const rows = Array.from({ length: 9 }, (_, y) => Array.from({ length: 8 }, (_, x) => `Amount_${y}_${x}`));
  await openDocument(page, 'Wide.docx', docx(table(Array(8).fill(90), rows) + paragraph('After')));
  await expect(page.getByText('Amount_8_7')).toBeAttached();
  await expect(page.getByText('Amount_8_7')).not.toBeInViewport();
  await page.getByText('Amount_0_7').scrollIntoViewIfNeeded();
  await expect(page.getByText('Amount_8_7')).toBeInViewport();
});

test('figures that were typed down one cell stay beside their labels', async ({ page }) => {
  const lines = (...texts) => texts.map((text) => paragraph(text)).join('');
  const labels = lines('Deductions as a share of all gross income', 'Levies', '', '', 'Total');
  await openDocument(
    page,
    'Bill.docx',
    docx(table([300, 150], [[labels, lines('4.7%', '€10', '€20', '€30', '€60')]])),
  );
  const topOf = async (text) => (await page.getByText(text, { exact: true }).boundingBox()).y;
  expect([await topOf('Levies'), await topOf('Total')]).toEqual([await topOf('€10'), await topOf('€60')]);
});

test('a small phone with the largest text shows the controls, and passes the accessibility check', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  await openDocument(page, 'Report.docx', zipped(REPORT));
  await expect(page.getByRole('heading', { name: 'Garden report' })).toBeInViewport();
  for (const name of ['Zoom out', 'Zoom in']) await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

test('a DOC shows its text and table', async ({ page }) => {
  await openDocument(page, 'Letter.doc', letter());
  for (const text of ['высокие', '(iv)', 'Total']) await expect(page.getByText(text)).toBeVisible();
});

test('a protected DOC says so', async ({ page }) => {
  await openDocument(page, 'Secret.doc', doc(['Hello\r'], { flags: 0x100 }));
  await expect(page.getByText('It is password-protected.')).toBeVisible();
});
