import { expect, test } from '@playwright/test';

import { quartered } from '../testing/fixtures/pictures';
import { filesAt } from '../testing/fixtures/small-documents';
import { numberedPdf } from '../testing/fixtures/tool-pdfs';
import { button, listedNames, openApp, openDocument, readStorage, tab } from './app';
import { line, touch } from './fingers';
import { FAKE_CAMERA, openTool, pickImages } from './tool-steps';

const GAP_MS = 135;

test.use(FAKE_CAMERA);

/**
 * Two taps on the control's middle. Each is stamped with its time, as a phone stamps it, so a slow machine can't
 * part them. `second` is what the second tap must land on, without which the test would show nothing.
 */
async function tapTwice(page, control, second) {
  await page.waitForTimeout(500);
  const box = await control.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  const tap = async (time) => {
    const event = { ...point, button: 'left', clickCount: 1, timestamp: time / 1000 };
    for (const type of ['mousePressed', 'mouseReleased'])
      await session.send('Input.dispatchMouseEvent', { type, ...event });
  };
  await tap(start);
  await page.waitForTimeout(GAP_MS);
  const isUnderFinger = (element, { x, y }) => element.contains(document.elementFromPoint(x, y));
  await expect.poll(() => second.evaluate(isUnderFinger, point)).toBe(true);
  await tap(start + GAP_MS);
  await page.waitForTimeout(500);
}

test('a double tap on a star in Favorites unstars one row, and Undo brings it back', async ({ page }) => {
  await openApp(page, filesAt('a.pdf', 'b.pdf', 'c.pdf'));
  for (const name of ['a', 'b', 'c']) await button(page, `Add ${name}.pdf to favorites`).click();
  await tab(page, 'Favorites').click();
  await expect.poll(() => listedNames(page)).toHaveLength(3);
  const names = await listedNames(page);
  const star = (name) => button(page, `Remove ${name} from favorites`);
  await tapTwice(page, star(names[0]), star(names[1]));
  expect(await listedNames(page)).toEqual(names.slice(1));
  await button(page, 'Undo').click();
  await expect.poll(() => listedNames(page)).toEqual(names);
});

test('a double tap on "Add 2" does not run the merge', async ({ page }) => {
  await openTool(page, 'Merge', { 'a.pdf': await numberedPdf('A', 1), 'b.pdf': await numberedPdf('B', 1) });
  await button(page, 'Add PDFs').click();
  for (const name of ['a.pdf', 'b.pdf']) await page.getByRole('checkbox', { name: `Choose ${name}` }).click();
  const merge = button(page, 'Merge PDFs').and(page.locator(':not([aria-disabled=true])'));
  await tapTwice(page, button(page, 'Add 2'), merge);
  await expect(merge).toBeVisible();
  expect(await readStorage(page, 'Documents/Converted')).toBeNull();
});

test('a double tap on "Overwrite the original" does not pass its confirmation', async ({ page }) => {
  const original = Buffer.from(await numberedPdf('A', 1));
  await openDocument(page, 'a.pdf', original);
  await button(page, 'Annotate').click();
  await expect(page.getByTestId('page-canvas').getByLabel('Page 1', { exact: true })).toBeVisible();
  await touch(page, line({ x: 100, y: 300 }, { x: 200, y: 400 }));
  await button(page, 'Save').click();
  await tapTwice(page, button(page, 'Overwrite the original'), page.getByRole('dialog'));
  await expect(button(page, 'Overwrite')).toBeVisible();
  expect(await readStorage(page, 'Download/a.pdf')).toEqual(original);
});

test("a double tap on a scanned page's cross removes one page, and on Done makes no PDF", async ({
  page,
}) => {
  await openTool(page, 'Scan to PDF');
  const photo = quartered('jpeg', 60, 40);
  await pickImages(page, 'Pick images', { 'a.jpeg': photo, 'b.jpeg': photo, 'c.jpeg': photo });
  const crosses = button(page, /^Remove /);
  await expect(crosses).toHaveCount(3);
  await tapTwice(page, crosses.first(), crosses.first());
  await expect(crosses).toHaveCount(2);
  await button(page, 'Undo').click();
  await expect(crosses).toHaveCount(3);

  await button(page, /^Crop and rotate/)
    .first()
    .click();
  await tapTwice(page, button(page, 'Done'), button(page, 'Make PDF'));
  await expect(crosses).toHaveCount(3);
  expect(await readStorage(page, 'Documents/Converted')).toBeNull();
});

test("a double tap on the camera's Done leaves the pages to be cropped", async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openTool(page, 'Scan to PDF');
  await button(page, 'Take photo').click();
  await expect(page.getByText('1 page', { exact: true })).toBeVisible();
  await tapTwice(page, button(page, 'Done'), button(page, 'Make PDF'));
  await expect(button(page, 'Crop and rotate Page 1')).toBeVisible();
  expect(await readStorage(page, 'Documents/Converted')).toBeNull();
});
