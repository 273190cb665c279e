import { expect, test } from '@playwright/test';

import { expectAccessible } from './accessibility';
import { button, openApp, readStorage, scanEnded, tab } from './app';
import { enlargeText } from './large-text';
import { expectToFit } from './layout';

const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Documents';
const pdf = (words, size) => `%PDF-1.4 ${words}`.padEnd(size);
const FILES = {
  'Books/Biology.pdf': pdf('Biology', 240_000),
  'Download/Biology (1).pdf': pdf('Biology', 240_000),
  [`${WHATSAPP}/DOC-20260902-WA0011.pdf`]: pdf('Biology', 240_000),
  'Download/statement.pdf': pdf('March', 96_000),
  'Download/statement (1).pdf': pdf('March', 96_000),
  'Download/statement (2).pdf': pdf('April', 96_000),
};

const checkbox = (page, name) => page.getByRole('checkbox', { name: `${name}, ` });

async function openDuplicates(page) {
  await openApp(page, FILES);
  await tab(page, 'By type').click();
  await button(page, 'Duplicates, 3 copies · 576 KB to free').click();
}

test('the user changes the file to keep, and deletes the copies', async ({ page }) => {
  await openDuplicates(page);
  await expect(checkbox(page, 'Biology.pdf')).not.toBeChecked();
  await expectAccessible(page);
  await checkbox(page, 'statement.pdf').click();
  await expect(checkbox(page, 'statement (1).pdf')).not.toBeChecked();
  await button(page, 'Delete 3 copies · Free 576 KB').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No duplicates')).toBeVisible();
  expect(await readStorage(page, 'Download')).toEqual(['statement (1).pdf', 'statement (2).pdf']);
  expect(await readStorage(page, 'Books')).toEqual(['Biology.pdf']);

  await page.goto('/types');
  await scanEnded(page);
  await expect(button(page, 'Duplicates, None found')).toBeVisible();
});

test('fits 320 dp with 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await enlargeText(page);
  await openDuplicates(page);
  await expect(checkbox(page, 'Biology.pdf')).toBeInViewport();
  await expectToFit(page);
});
