import { execFileSync } from 'node:child_process';

import { expect, test } from '@playwright/test';
import { degrees, PDFDocument } from 'pdf-lib';

import { applicationForm } from '../testing/fixtures/form-pdfs';
import { numberedPdf } from '../testing/fixtures/viewed-pdfs';
import { boxDistance, inkBox, pngInkBox } from '../testing/ink';
import { fieldValues } from '../testing/pdf-checks';
import { wordsOf } from '../testing/pdf-words';
import { expectAccessible } from './accessibility';
import { button, openDocument, readStorage, tab } from './app';
import { line, pinch, touch } from './fingers';
import { enlargeText } from './large-text';

const picture = (page, number) => page.getByRole('img', { name: `Page ${number}`, exact: true });
const backdrop = (page, number) =>
  page.getByTestId('page-canvas').getByLabel(`Page ${number}`, { exact: true });
const tool = (page, name) => page.getByRole('checkbox', { name, exact: true });
const textOf = (bytes) => execFileSync('pdftotext', ['-', '-'], { input: bytes }).toString();

async function blankPdf(rotations) {
  const pdf = await PDFDocument.create();
  for (const rotation of rotations) {
    const sheet = pdf.addPage([600, 800]);
    sheet.setCropBox(50, 100, 400, 600);
    sheet.setRotation(degrees(rotation));
  }
  return pdf.save();
}

/** Gives the place on the screen of a point of the shown page, which is `width` points wide. */
async function screenOf(page, number, width) {
  // Just after a pinch, its last step may not have been drawn.
  await (await backdrop(page, number).elementHandle()).waitForElementState('stable');
  const sheet = await backdrop(page, number).boundingBox();
  return (x, y) => ({ x: sheet.x + (x * sheet.width) / width, y: sheet.y + (y * sheet.width) / width });
}

async function saveCopy(page, name) {
  await button(page, 'Save').click();
  await button(page, 'Save a copy').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  return readStorage(page, `Download/${name}`);
}

test('acceptance check 10: a signature placed on page 2 is on page 2 of the saved copy', async ({ page }) => {
  const original = await blankPdf([0, 0, 0]);
  await openDocument(page, 'Lease.pdf', original);
  await button(page, 'Sign').click();
  await button(page, 'Next page').click();
  const at = await screenOf(page, 2, 400);
  await button(page, 'Add signature').click();
  const { x, y } = await page.getByLabel('Signature pad').boundingBox();
  await touch(page, [
    ...line({ x: x + 30, y: y + 120 }, { x: x + 130, y: y + 50 }),
    ...line({ x: x + 130, y: y + 50 }, { x: x + 240, y: y + 120 }),
  ]);
  await button(page, 'Place').click();
  // It arrives in the middle, 140 by 49 points. Move it, then halve it by its corner.
  await touch(page, line(at(200, 300), at(120, 500)));
  await touch(page, line(at(190, 524.5), at(120, 500)));

  const saved = await saveCopy(page, 'Lease_edited.pdf');
  const expected = { left: 50, top: 475.5, right: 120, bottom: 500 };
  expect(boxDistance(inkBox(saved, 2), expected)).toBeLessThan(3);
  expect([inkBox(saved, 1), inkBox(saved, 3)]).toEqual([null, null]);
  expect(await readStorage(page, 'Download/Lease.pdf')).toEqual(Buffer.from(original));

  await expect(button(page, /Go to page/)).toHaveText('2 / 3');
  await expect(picture(page, 2)).toBeInViewport();
  const sheet = await picture(page, 2).boundingBox();
  const shown = await pngInkBox(
    await page.screenshot({ clip: { ...sheet, x: 2, y: sheet.y + 2, width: 200, height: sheet.height - 4 } }),
  );
  expect(Math.abs((shown.top + 2) / (sheet.width / 400) - expected.top)).toBeLessThan(4);

  await button(page, 'Sign').click();
  await button(page, 'Add signature').click();
  await expect(button(page, 'Place signature 1').locator('img')).toHaveJSProperty('naturalWidth', 432);
});

test('a stroke lands where it was drawn, zoomed in, on cropped pages at all four rotations', async ({
  page,
}) => {
  const rotations = [0, 90, 180, 270];
  await openDocument(page, 'Turned.pdf', await blankPdf(rotations));
  await button(page, 'Annotate').click();
  for (const [index, rotation] of rotations.entries()) {
    if (index > 0) await button(page, 'Next page').click();
    const width = rotation % 180 ? 600 : 400;
    const before = await backdrop(page, index + 1).boundingBox();
    await pinch(page, (await screenOf(page, index + 1, width))(170, 150), 80, 200);
    await expect
      .poll(async () => (await backdrop(page, index + 1).boundingBox()).width)
      .toBeGreaterThan(before.width * 1.3);
    const at = await screenOf(page, index + 1, width);
    await touch(page, line(at(140, 130), at(200, 160)));
  }
  const saved = await saveCopy(page, 'Turned_edited.pdf');
  for (const number of [1, 2, 3, 4])
    expect(boxDistance(inkBox(saved, number), { left: 139, top: 129, right: 201, bottom: 161 })).toBeLessThan(
      3,
    );
});

test('changes and adds text, with one undo for all modes, and overwrites the original', async ({ page }) => {
  await openDocument(page, 'a%20b.pdf', await numberedPdf(1));
  await button(page, 'Edit').click();
  const at = await screenOf(page, 1, 595);
  const firstPicture = await backdrop(page, 1).locator('img').getAttribute('src');
  await expect(page.getByTestId('page-canvas').locator('path')).toHaveCount(1);
  await touch(page, [at(150, 130)]);
  const field = page.getByRole('textbox', { name: 'Text' });
  await expect(field).toHaveValue('Page 1');
  await field.fill('Sheet 9');
  await button(page, 'Done').click();
  await expect(backdrop(page, 1).locator('img')).not.toHaveAttribute('src', firstPicture);

  await touch(page, [at(280, 421)]);
  await field.fill('Paid in full');
  await button(page, 'Done').click();
  await expect(field).toBeHidden();
  await touch(page, line(at(297, 421), at(297, 700)));
  const typed = await page
    .getByTestId('page-canvas')
    .locator('text')
    .evaluate((text) => text.getComputedTextLength());
  await tab(page, 'Annotate').click();
  await touch(page, line(at(20, 20), at(580, 820)));
  for (const step of ['Undo', 'Undo', 'Redo']) await button(page, step).click();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Overwrite the original').click();
  await button(page, 'Overwrite').click();
  await expect(button(page, 'To image')).toBeVisible();

  expect(await readStorage(page, 'Download')).toEqual(['a%20b.pdf']);
  const saved = await readStorage(page, 'Download/a%20b.pdf');
  expect(textOf(saved).trim().split(/\n+/)).toEqual(['Sheet 9', 'Paid in full']);
  expect(Math.abs(inkBox(saved).bottom - 706)).toBeLessThan(4);
  const words = wordsOf(saved);
  expect(typed).toBeCloseTo(words.at(-1).right - words.at(-3).left, 0);
});

test('after reopening, a note can be read and a stroke erased', async ({ page }) => {
  await openDocument(page, 'Draft.pdf', await blankPdf([0]));
  await button(page, 'Annotate').click();
  const at = await screenOf(page, 1, 400);
  await tool(page, 'Highlighter').click();
  await touch(page, line(at(200, 300), at(350, 300)));
  await tool(page, 'Sticky note').click();
  await touch(page, [at(100, 100)]);
  await page.getByRole('textbox', { name: 'Note' }).fill('Ask about the date');
  await button(page, 'Done').click();
  expect(inkBox(await saveCopy(page, 'Draft_edited.pdf')).right).toBeGreaterThan(350);

  await button(page, 'Annotate').click();
  await expect(backdrop(page, 1)).toBeVisible();
  await tool(page, 'Sticky note').click();
  await touch(page, [at(100, 100)]);
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Ask about the date');
  await button(page, 'Cancel').click();
  await tool(page, 'Eraser').click();
  await touch(page, line(at(280, 250), at(280, 350)));
  const saved = await saveCopy(page, 'Draft_edited_edited.pdf');
  expect(boxDistance(inkBox(saved), { left: 88, top: 88, right: 112, bottom: 112 })).toBeLessThan(3);
});

test('every mode and dialog is usable and accessible at 320 dp with 200% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  await openDocument(page, 'Tenancy agreement 2027.pdf', await numberedPdf(120));
  async function check(...names) {
    for (const name of names) await expect(button(page, name).last()).toBeInViewport({ ratio: 0.99 });
    await expectAccessible(page);
  }
  await button(page, 'Edit').click();
  const at = await screenOf(page, 1, 595);
  await expect(page.getByTestId('page-canvas').locator('path')).toHaveCount(1);
  await check('Save', 'Add text', 'Zoom in', 'Next page');
  await touch(page, [at(150, 130)]);
  await check('Cancel', 'Done');
  await button(page, 'Cancel').click();
  await button(page, 'Add text').click();
  await touch(page, [at(280, 421)]);
  await page.getByRole('textbox', { name: 'Text' }).fill('Paid in full');
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
  await touch(page, [at(297, 421)]);
  await check('Delete', 'Cancel', 'Done');
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeFocused();
  await button(page, 'Cancel').click();

  await tab(page, 'Annotate').click();
  await check('Color and width');
  for (const caption of ['Pen', 'Highlight', 'Erase', 'Note', 'Move', 'Color']) {
    const isCut = (label) => label.scrollWidth > label.clientWidth;
    expect(await page.getByText(caption, { exact: true }).evaluate(isCut)).toBe(false);
  }
  await button(page, 'Color and width').click();
  await check('Done');
  await button(page, 'Done').click();
  await tool(page, 'Sticky note').click();
  await touch(page, [at(300, 300)]);
  await check('Cancel', 'Done');
  await button(page, 'Cancel').click();

  await tab(page, 'Sign').click();
  await button(page, 'Add signature').click();
  const { x, y } = await page.getByLabel('Signature pad').boundingBox();
  await touch(page, line({ x: x + 30, y: y + 120 }, { x: x + 130, y: y + 50 }));
  await check('Cancel', 'Place');
  await button(page, 'Place').click();
  await check('Add signature', 'Remove signature');
  await button(page, 'Add signature').click();
  await check('Place signature 1', 'Draw new');
  await button(page, 'Cancel').click();

  await button(page, 'Back').click();
  await check('Leave', 'Keep editing');
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await check('Save a copy', 'Overwrite the original', 'Cancel');
  await button(page, 'Overwrite the original').click();
  await check('Overwrite');
});

test('a form is filled in on a turned phone, where the page gets most of the screen', async ({ page }) => {
  await openDocument(page, 'Form.pdf', applicationForm());
  await button(page, 'Edit').click();
  await page.setViewportSize({ width: 640, height: 320 });
  await expect.poll(async () => (await backdrop(page, 1).boundingBox()).width).toBeGreaterThan(400);
  expect((await page.getByTestId('page-canvas').boundingBox()).height).toBeGreaterThan(250);
  const at = await screenOf(page, 1, 595);
  await touch(page, [at(200, 100)]);
  await page.getByRole('textbox', { name: 'Name' }).fill('Ann');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Done')).toBeHidden();
  await touch(page, [at(158, 260)]);
  await tab(page, 'Annotate').click();
  for (const control of [button(page, 'Color and width'), button(page, 'Next page'), tab(page, 'Sign')])
    await expect(control).toBeInViewport({ ratio: 0.99 });
  await expectAccessible(page);
  expect(fieldValues(await saveCopy(page, 'Form_edited.pdf'))).toMatchObject({ Name: 'Ann', Agree: '/Yes' });
});
