import { expect, test } from '@playwright/test';

import { readJpeg } from '../lib/pdf/images/jpeg';
import { alphaPng, PLACE, quartered, quartersOf, UPRIGHT, withExif } from '../testing/fixtures/pictures';
import { numberedPdf } from '../testing/fixtures/tool-pdfs';
import { complaints, encrypted, pageSizes, pageTexts, picturesIn } from '../testing/pdf-checks';
import { button, readStorage, row, tab } from './app';
import { line, touch } from './fingers';
import { choose, choosePdf, FAKE_CAMERA, holdWrites, openTool, pickImages, resumeWrites } from './tool-steps';

const OUT = 'Documents/Converted';

test.use(FAKE_CAMERA);

/** Runs the tool, and gives the bytes of the one file in the output folder. */
async function run(page, label) {
  await button(page, label).click();
  await expect(page.getByText('1 file ready')).toBeVisible();
  const names = await readStorage(page, OUT);
  expect(names).toHaveLength(1);
  return readStorage(page, `${OUT}/${names[0]}`);
}

async function drag(page, handle, x, y) {
  await handle.hover();
  const box = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 20 });
  await page.mouse.up();
}

test('acceptance check 6: merge in the chosen order, then share', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.sharedName = files[0].name);
  });
  await openTool(page, 'Merge', { 'a.pdf': await numberedPdf('A', 3), 'b.pdf': await numberedPdf('B', 4) });
  await button(page, 'Add PDFs').click();
  for (const name of ['a.pdf', 'b.pdf']) await page.getByRole('checkbox', { name: `Choose ${name}` }).click();
  await button(page, 'Add 2').click();
  await expect(page.getByText('2 of 2 · 4 pages')).toBeVisible();
  await drag(page, page.getByTestId('drag a.pdf'), 0, 110);
  await expect(page.getByText('2 of 2 · 3 pages')).toBeVisible();

  const merged = await run(page, 'Merge PDFs');
  expect(pageTexts(merged).join(' ')).toBe('Bpage1 Bpage2 Bpage3 Bpage4 Apage1 Apage2 Apage3');
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate(() => window.sharedName)).toBe('b_merged.pdf');
  await button(page, 'Show in folder').click();
  await expect(row(page, 'b_merged.pdf')).toBeVisible();
});

test('acceptance check 7: split by "2-4", and not by "4-9"', async ({ page }) => {
  await openTool(page, 'Split', { 'five.pdf': await numberedPdf('A', 5) });
  await choosePdf(page, 'five.pdf');
  await page.getByLabel('Page ranges').fill('4-9');
  await expect(page.getByRole('alert')).toHaveText('There is no page 9. This PDF has 5 pages.');
  await expect(button(page, 'Split PDF')).toBeDisabled();
  await page.getByLabel('Page ranges').fill('2-4');
  expect(pageTexts(await run(page, 'Split PDF'))).toEqual(['Apage2', 'Apage3', 'Apage4']);
});

test('acceptance check 8: two PNG images become a PDF in the PDF folder', async ({ page }) => {
  await openTool(page, 'Images to PDF', { 'note.txt': 'Hello' });
  await pickImages(page, 'Add images', {
    'wide.png': quartered('png', 300, 200),
    'tall.png': alphaPng(200, 300, 255),
  });
  await button(page, 'Move tall.png up').click();
  await choose(page, 'Letter');
  expect(pageSizes(await run(page, 'Make PDF'))).toEqual(['612x792', '792x612']);

  await button(page, 'Back').click();
  await expect(button(page, /^Images to PDF: Images .*\.pdf$/)).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'By type').click();
  await expect(page.getByText('PDF (1)')).toBeVisible();
});

test('acceptance check 9: page 1 is exported as a JPG at 150 dpi', async ({ page }) => {
  await openTool(page, 'PDF to images', { 'three.pdf': await numberedPdf('A', 3) });
  await choosePdf(page, 'three.pdf');
  await choose(page, 'Some');
  await page.getByLabel('Pages to export').fill('1');
  await choose(page, 'JPG');
  await choose(page, '150 dpi');
  const image = await run(page, 'Export images');
  expect(readJpeg(image)).toMatchObject({ width: 875, height: 1240 });

  await button(page, 'Show in folder').click();
  await row(page, 'three_1.jpg').click();
  await expect(page.getByRole('img', { name: 'three_1.jpg' })).toBeVisible();
});

test('a finger scrolls a long list, and drags a file past the edge of the screen', async ({ page }) => {
  const names = Array.from({ length: 14 }, (_, index) => `${index + 1}.png`);
  await openTool(page, 'Images to PDF');
  await pickImages(
    page,
    'Add images',
    Object.fromEntries(names.map((name, at) => [name, quartered('png', 10 + at, 9)])),
  );
  await expect(button(page, 'Make PDF')).toBeEnabled();

  const handle = page.getByTestId('drag 1.png');
  const box = await handle.boundingBox();
  const grip = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const edge = (await button(page, 'Make PDF').boundingBox()).y;
  // A tap on a handle must not leave a drag under way.
  await handle.tap();
  await page.waitForTimeout(500);
  await touch(page, line({ x: 150, y: 400 }, { x: 150, y: 200 }));
  await expect(handle).not.toBeInViewport();
  // The list may still be gliding.
  await expect(async () => {
    await handle.evaluate((element) => element.scrollIntoView({ block: 'end' }));
    await page.waitForTimeout(200);
    expect(await handle.boundingBox()).toEqual(box);
  }).toPass();

  const finger = await page.context().newCDPSession(page);
  // A finger reports a small step at each frame, and the list scrolls only if it sees a velocity in them.
  let timestamp = Date.now() / 1000;
  const send = (type, ...touchPoints) =>
    finger.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.016) });
  await send('touchStart', grip);
  await page.waitForTimeout(200);
  for (let { y } = grip; y < edge; y += 20) await send('touchMove', { x: grip.x, y });
  await expect(page.getByText('Margin')).toBeInViewport();
  await send('touchEnd');
  await expect(button(page, 'Move 1.png down')).toBeDisabled();
  await choose(page, 'Fit image');
  expect(pageSizes(await run(page, 'Make PDF'))).toEqual(names.map((_, at) => `${10 + ((at + 1) % 14)}x9`));
});

test('scanned pages are cropped and turned', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openTool(page, 'Scan to PDF');
  for (const count of ['1 page', '2 pages']) {
    await button(page, 'Take photo').click();
    await expect(page.getByText(count, { exact: true })).toBeVisible();
  }
  await button(page, 'Done').click();
  await button(page, 'Crop and rotate Page 2').click();
  await button(page, 'Rotate').click();
  await drag(page, page.getByLabel('Crop from the top left'), 100, 0);
  await button(page, 'Done').click();

  await button(page, 'Back').click();
  await button(page, 'Keep').click();
  const [whole, edited] = picturesIn(await run(page, 'Make PDF')).map((size) =>
    size.match(/\d+/g).map(Number),
  );
  expect(edited[1]).toBe(whole[0]);
  expect(edited[0] / whole[1]).toBeCloseTo(0.7, 1);
});

test('a picture is turned clockwise, and the part that was chosen is kept', async ({ page }) => {
  await openTool(page, 'Scan to PDF');
  await pickImages(page, 'Pick images', { 'photo.jpeg': quartered('jpeg', 600, 400) });
  await button(page, /^Crop and rotate/).click();
  await button(page, 'Rotate').click();
  await drag(page, page.getByLabel('Crop from the top left'), 160, 0);
  await button(page, 'Done').click();
  expect(quartersOf(await run(page, 'Make PDF'))).toEqual(['red', 'red', 'green', 'green']);
});

test('without the camera, a large photo is picked, scaled and stood upright', async ({ page }) => {
  await openTool(page, 'Scan to PDF');
  await pickImages(page, 'Pick images', { 'photo.jpeg': withExif(quartered('jpeg', 4000, 1000), 3) });
  const pdf = await run(page, 'Make PDF');
  expect([picturesIn(pdf), quartersOf(pdf)]).toEqual([['3000x750 jpeg'], [...UPRIGHT].reverse()]);
  expect(pdf.includes(PLACE)).toBe(false);
});

test('the parts of a protected PDF have its password', async ({ page }) => {
  await openTool(page, 'Split', { 'locked.pdf': encrypted(await numberedPdf('A', 2), 'word', '256') });
  await choosePdf(page, 'locked.pdf');
  await page.getByLabel('Password', { exact: true }).fill('word');
  await button(page, 'Unlock').click();
  await choose(page, 'One file a page');
  await button(page, 'Split PDF').click();
  await expect(page.getByText('Protected by the same password as "locked.pdf".')).toBeVisible();
  const second = await readStorage(page, `${OUT}/locked_2.pdf`);
  expect(pageTexts(second, 'word')).toEqual(['Apage2']);
  expect(complaints(second).join()).toContain('invalid password');
});

test('typed text in any script is kept when no font has a character, and converts anyway', async ({
  page,
}) => {
  await openTool(page, 'Create PDF');
  await page.getByLabel('Text').fill('Привет 漢 नमस्ते \ue123');
  await button(page, 'Create PDF').click();
  await expect(page.getByRole('alert')).toContainText('No font on this phone has "\ue123"');
  expect(pageTexts(await run(page, 'Convert anyway'))).toEqual(['Привет漢नमस्ते\ue123']);
  await expect(page.getByText('Boxes stand for')).toBeVisible();
});

test('a job that fails after its screen was left keeps its pages for another try', async ({ page }) => {
  await openTool(page, 'Scan to PDF');
  await pickImages(page, 'Pick images', { 'photo.jpeg': quartered('jpeg', 60, 80) });
  await expect(button(page, 'Make PDF')).toBeEnabled();
  await holdWrites(page);
  await button(page, 'Make PDF').click();
  await expect(button(page, 'Cancel')).toBeVisible();
  await button(page, 'Back').click();
  await resumeWrites(page, 'full');
  await button(page, 'Scan to PDF: Not enough space').click();
  await resumeWrites(page);
  expect(quartersOf(await run(page, 'Make PDF'))).toEqual(UPRIGHT);
});
