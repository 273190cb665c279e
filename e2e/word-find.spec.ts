import { expect, test } from '@playwright/test';

import { chartDocx, docx, longDocx, paragraph, run, table, textBox } from '../testing/fixtures/word-docx';
import { wordSource } from '../testing/fixtures/words';
import { button, openApp, openDocument, row, STORAGE } from './app';

const current = (page) => page.getByTestId('find-current-match');

test('Find shows a match wherever the text is, also through a zoom and a rotation', async ({ page }) => {
  const words = wordSource();
  const filler = () => Array.from({ length: 25 }, () => paragraph(words(50))).join('');
  const wide = Array.from({ length: 40 }, (_, y) =>
    Array.from({ length: 8 }, (_, x) => (y === 30 && x === 7 ? 'zebra cell' : `Amount_${y}_${x}`)),
  );
  const body = [
    paragraph(`${words(700)} zebra deep ${words(300)}`),
    table(Array(8).fill(90), wide),
    paragraph('Bill to\t\tzebra tab'),
    paragraph(`${run('Noted')}<w:r><w:footnoteReference w:id="2"/></w:r>${textBox(paragraph('zebra box'))}`),
  ].map((block) => filler() + block);
  const parts = {
    header: paragraph('zebra header'),
    footnotes: `<w:footnote w:id="2">${paragraph('zebra note')}</w:footnote>`,
    footer: paragraph('zebra footer'),
  };
  await openDocument(page, 'Places.docx', chartDocx(body.join('') + filler(), parts));
  await button(page, 'Find').click();
  await page.getByLabel('Find in this document').fill('zebra');
  for (const [index, place] of ['header', 'deep', 'cell', 'tab', 'box', 'note', 'footer'].entries()) {
    await expect(page.getByTestId('find-status')).toHaveText(`${index + 1} of 7`);
    await expect(current(page).locator('..')).toContainText(`zebra ${place}`);
    await expect(current(page)).toBeInViewport({ ratio: 1 });
    if (place === 'deep') {
      await button(page, 'Zoom in').click();
      await page.setViewportSize({ width: 844, height: 412 });
      await expect(page.getByText('125%')).toBeVisible();
      await expect(current(page)).toBeInViewport({ ratio: 1 });
      await page.setViewportSize({ width: 412, height: 844 });
    }
    await button(page, 'Next match').click();
  }
  await page.getByLabel('Find in this document').fill('pears');
  await expect(current(page)).toHaveText('Pears');
  await expect(current(page)).toBeInViewport();
});

test('a search result opens at its match, and the document reopens where it was left', async ({ page }) => {
  await openApp(page, { 'Download/Long.docx': longDocx(60) });
  const target = {
    path: `${STORAGE}/Download/Long.docx`,
    place: '{"kind":"block","block":400}',
    query: 'chapter 41',
  };
  await page.goto(`/viewer?${new URLSearchParams(target)}`);
  await expect(current(page)).toHaveText('Chapter 41');
  await expect(current(page)).toBeInViewport();

  await button(page, 'Close Find').click();
  const next = page.getByText('Chapter 42', { exact: true });
  await expect(async () => {
    await page.getByTestId('word-document').evaluate((list) => list.scrollBy(0, 400));
    await expect(next).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await next.evaluate((heading) => heading.scrollIntoView());
  const topOf = async () => Math.round((await next.boundingBox())?.y / 20);
  const top = await topOf();
  await page.setViewportSize({ width: 844, height: 412 });
  await expect.poll(async () => (await next.locator('..').boundingBox())?.width).toBeGreaterThan(700);
  await expect.poll(topOf).toBe(top);
  await page.setViewportSize({ width: 412, height: 844 });
  await button(page, 'Back').click();
  await row(page, 'Long.docx').click();
  await expect.poll(topOf).toBe(top);
});

test('columns typed with tabs line up', async ({ page }) => {
  const stop = '<w:tabs><w:tab w:val="left" w:pos="5000"/></w:tabs>';
  const lines = ['Bill to\tShip to', 'Harbour Bakery\tDepot 4', '\tGate B'];
  await openDocument(page, 'Invoice.docx', docx(lines.map((line) => paragraph(line, stop)).join('')));
  const leftOf = async (text) => (await page.getByText(text, { exact: true }).boundingBox()).x;
  const left = await leftOf('Ship to');
  expect([await leftOf('Depot 4'), await leftOf('Gate B'), left > 150]).toEqual([left, left, true]);
});
