import { expect, test } from '@playwright/test';

import { numberedPdf, withPassword } from '../testing/fixtures/viewed-pdfs';
import { button, openDocument, row } from './app';
import { pinch } from './fingers';

const picture = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });
const indicator = (page) => button(page, /Go to page/);

test('acceptance check 5: zoom is capped at 500%, and the indicator shows "n / 10"', async ({ page }) => {
  await openDocument(page, 'Ten.pdf', await numberedPdf(10));
  await expect(indicator(page)).toHaveText('1 / 10');
  const fitted = (await picture(page, 1).boundingBox()).width;
  const zoom = async () => (await page.locator('[data-page="1"]').boundingBox()).width / fitted;

  for (let turn = 0; turn < 2; turn += 1) await pinch(page, { x: 200, y: 200 }, 60, 340);
  expect(await zoom()).toBeCloseTo(5, 1);
  await expect
    .poll(() => picture(page, 1).evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(fitted * 4.9);
  for (let turn = 0; turn < 2; turn += 1) await pinch(page, { x: 200, y: 200 }, 340, 60);
  expect(await zoom()).toBeCloseTo(0.5, 1);

  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 100_000);
  await expect(indicator(page)).toHaveText('10 / 10');
  await expect(picture(page, 10)).toBeInViewport();
  await expect(picture(page, 1)).toHaveCount(0);
});

test('goes to a page, and refuses one that is not there', async ({ page }) => {
  await openDocument(page, 'Invoice #3 100%.pdf', await numberedPdf(10));
  await indicator(page).click();
  await page.getByLabel('Page number').fill('11');
  await button(page, 'Go').click();
  await expect(page.getByText('Type a number from 1 to 10.')).toBeVisible();
  await page.getByLabel('Page number').fill('7');
  await page.keyboard.press('Enter');
  await expect(indicator(page)).toHaveText('7 / 10');
  await expect(picture(page, 7)).toBeInViewport();
});

test('opens a protected PDF once the password is right', async ({ page }) => {
  await openDocument(page, 'Payslip.pdf', withPassword(await numberedPdf(2), 'sesame'));
  const field = page.getByRole('textbox', { name: 'Password' });
  await field.fill('guess');
  await button(page, 'Unlock').click();
  await expect(page.getByText('Wrong password. 2 tries left.')).toBeVisible();
  await field.fill('sesame');
  await button(page, 'Unlock').click();
  await expect(picture(page, 1)).toBeVisible();
});

test('with mixed page sizes the indicator names the page gone to, or the one most in sight', async ({
  page,
}) => {
  const mixed = await numberedPdf(60, (sheet, number) => number > 50 && sheet.setSize(842, 300));
  await openDocument(page, 'Mixed.pdf', mixed);
  const pages = page.getByRole('region', { name: 'Pages' });
  await expect(indicator(page)).toHaveText('1 / 60');
  await pages.evaluate((list) => (list.scrollTop = list.querySelector('[data-page="4"]').offsetTop - 20));
  await expect(indicator(page)).toHaveText('4 / 60');

  await page.setViewportSize({ width: 800, height: 400 });
  await expect(picture(page, 4)).toBeInViewport();
  await page.setViewportSize({ width: 412, height: 800 });
  await expect(indicator(page)).toHaveText('4 / 60');

  await indicator(page).click();
  await page.getByLabel('Page number').fill('58');
  await page.keyboard.press('Enter');
  await expect(picture(page, 60)).toBeInViewport();
  await expect(picture(page, 58)).toBeInViewport({ ratio: 0.99 });
  await expect(indicator(page)).toHaveText('58 / 60');

  await button(page, 'Back').click();
  await row(page, 'Mixed.pdf').click();
  await expect(picture(page, 58)).toBeInViewport({ ratio: 0.99 });
  await expect(indicator(page)).toHaveText('58 / 60');

  await button(page, 'Find').click();
  await page.getByLabel('Find in this document').fill('page 23');
  await expect(page.getByTestId('find-line')).toHaveText('Page 23');
  await expect(picture(page, 23)).toBeInViewport();
});
