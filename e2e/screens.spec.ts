import { expect, test } from '@playwright/test';

import { quartered } from '../testing/fixtures/pictures';
import { filesAt } from '../testing/fixtures/small-documents';
import { numberedPdf } from '../testing/fixtures/tool-pdfs';
import { withPassword } from '../testing/fixtures/viewed-pdfs';
import { longDocx } from '../testing/fixtures/word-docx';
import { expectAccessible } from './accessibility';
import { button, checkbox, longPress, openApp, putFiles, row, tab } from './app';
import { enlargeText } from './large-text';
import { expectToFit } from './layout';
import {
  choose,
  choosePdf,
  FAKE_CAMERA,
  holdWrites,
  openTool,
  pickImages,
  resumeWrites,
  writeIsHeld,
} from './tool-steps';

/** With SCREENSHOTS=folder, every screen is also walked on more phones, and pictured there. */
const SCREENSHOTS = process.env.SCREENSHOTS;
const TIGHTEST = { width: 320, height: 568, textScale: 2 };
const TURNED = { width: 740, height: 360, textScale: 1 };
const OTHERS = [
  { width: 320, height: 568, textScale: 1 },
  { width: 412, height: 915, textScale: 1 },
  { width: 412, height: 915, textScale: 2 },
];

const LONG = 'Tenancy agreement for the flat at 14 Harbour Street, signed copy (final) 2026.pdf';
/** What is left of LONG when its middle is cut. */
const LONG_CUT = /^Tenancy.*2026\.pdf$/;
const back = (page) => button(page, 'Back').last().click();

test.use(FAKE_CAMERA);

for (const { textScale, ...viewport } of [TIGHTEST, TURNED, ...(SCREENSHOTS ? OTHERS : [])]) {
  const phone = `${viewport.width} dp, ${textScale * 100}% text`;

  /** Waits for `text`, which shows that the screen has come, and checks the screen. */
  async function check(page, name, text) {
    await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
    if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${phone}/${name}.png` });
    await test.step(name, async () => {
      await expectToFit(page);
      // react-native-web takes the role from a dialog that another one covers.
      await expectAccessible(page, { except: ['[aria-modal=true]:not([role])'] });
    });
  }

  test.describe(phone, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => enlargeText(page, textScale));

    test('the gate and Limited mode', async ({ page }) => {
      await page.goto('/');
      await check(page, 'gate', 'Find every document');
      // Fails if a new react-native-web slips past enlargeText, which would make every check here an easy one.
      await expect(page.getByText('In a browser')).toHaveCSS(
        'font-size',
        new RegExp(`^(${14 * textScale}|${16 * textScale})px`),
      );
      page.once('filechooser', (chooser) => chooser.element().dispatchEvent('cancel'));
      await button(page, 'Pick a file instead').click();
      await check(page, 'gate-limited-empty', 'Limited mode');
      const buffer = Buffer.from(await numberedPdf('A', 2));
      page.once('filechooser', (chooser) =>
        chooser.setFiles({ name: LONG, mimeType: 'application/pdf', buffer }),
      );
      await button(page, 'Pick a file').click();
      await expect(page.getByText('1 / 2')).toBeVisible();
      await back(page);
      await check(page, 'gate-limited-list', LONG_CUT);
      if (textScale === 1) await expect(row(page, LONG)).toBeInViewport({ ratio: 1 });
      await button(page, 'Tools').click();
      await button(page, 'Split').click();
      await choosePdf(page, LONG);
      await choose(page, 'One file a page');
      await button(page, 'Split PDF').click();
      await check(page, 'gate-limited-result', '2 files ready');
    });

    test('Home and Settings', async ({ page }) => {
      await openApp(page, {
        'Ticket.pdf': 'Not a PDF',
        ...filesAt(`WhatsApp Documents/${LONG}`, 'Work/Minutes.doc', 'Work/Budget.xlsx', 'Lecture 2.pptx'),
      });
      await check(page, 'home-all', 'Documents');
      await page.getByLabel('Search documents').fill('zebra');
      await check(page, 'home-no-matches', 'No matches');
      await page.getByLabel('Search documents').fill('harb');
      await check(page, 'home-search', LONG);
      await longPress(row(page, LONG));
      await check(page, 'home-menu', 'Rename');
      for (const [item, text, close] of [
        ['Details', 'Last opened', 'Close'],
        ['Rename', 'New name', 'Cancel'],
        ['Delete', 'Delete this file?', 'Cancel'],
      ]) {
        await button(page, item).click();
        await check(page, `home-${item.toLowerCase()}`, text);
        if (item === 'Rename') await expect(page.getByLabel('New name')).toBeFocused();
        await button(page, close).click();
        await longPress(row(page, LONG));
      }
      await button(page, 'Exclude this folder').click();
      await check(page, 'home-notice', 'Undo');
      // It may have gone by itself.
      await button(page, 'Dismiss').evaluateAll((buttons) => buttons[0]?.click());
      await button(page, 'Clear search').click();
      await button(page, /^Sort: /).click();
      await check(page, 'home-sort', 'Sort by');
      await page.touchscreen.tap(4, 200);
      await expect(page.getByRole('dialog')).toBeHidden();
      await tab(page, 'Favorites').click();
      await check(page, 'home-favorites', 'No favorites');
      await tab(page, 'By type').click();
      await check(page, 'home-types', 'PowerPoint (1)');
      await page.getByText('PowerPoint (1)').click();
      await check(page, 'home-folder', 'Lecture 2.pptx');
      await back(page);
      await page.getByText('Text (0)').click();
      await check(page, 'home-folder-empty', 'No Text files');
      await back(page);
      await button(page, 'Settings').click();
      await check(page, 'home-settings', 'Default sort');
      await button(page, 'Scan again').scrollIntoViewIfNeeded();
      await check(page, 'home-settings-end', 'Last scan');
    });

    test('matches inside documents, and several files at once', async ({ page }) => {
      await openApp(page, {
        ...filesAt('Download/a.pdf', 'Download/b.pdf', 'Bluetooth/Insurance.pdf'),
        'Download/e20927ce.txt': 'Home policy\nThe tenant keeps contents insurance for the whole term.',
      });
      await page.getByLabel('Search documents').fill('contents insur');
      await check(page, 'several-0-inside', 'Inside documents · 1');
      await page.getByLabel('Search documents').fill('pdf');
      await button(page, 'More actions for a.pdf').click();
      await button(page, 'Choose several').click();
      await checkbox(page, 'b.pdf').click();
      await check(page, 'several-1-chosen', 'Merge');
      await button(page, 'Delete').click();
      await check(page, 'several-2-delete', 'Delete 2 files?');
      await button(page, 'Cancel').click();
      await button(page, 'Move').click();
      await check(page, 'several-3-move', 'Bluetooth');
      await button(page, 'New folder').click();
      await expect(page.getByLabel('Folder name')).toBeFocused();
      await page.getByLabel('Folder name').fill('Tax 2026');
      await check(page, 'several-4-new-folder', 'Folder name');
      await button(page, 'Create').click();
      await button(page, 'Move here').click();
      await check(page, 'several-5-moved', '2 files moved to Tax 2026.');
    });

    test('a stopped first scan', async ({ page }) => {
      await putFiles(page, filesAt('a.pdf', 'Work/Deep/b.pdf'));
      await page.addInitScript(() => {
        const { values } = FileSystemDirectoryHandle.prototype;
        const stopPressed = new Promise((resolve) => addEventListener('click', resolve, true));
        FileSystemDirectoryHandle.prototype.values = async function* () {
          if (this.name === 'Work') await stopPressed;
          yield* values.call(this);
        };
      });
      await page.goto('/');
      await check(page, 'scan-running', /^Scanning · /);
      await button(page, 'Stop scanning').click();
      await check(page, 'scan-stopped', 'Some documents are not listed yet');
      await button(page, 'Go on scanning').click();
      await expect(row(page, 'b.pdf')).toBeAttached();
      await expect(button(page, 'Go on scanning')).toBeHidden();
    });

    if (viewport.width === TURNED.width && !SCREENSHOTS) return;

    test('the PDF viewer', async ({ page }) => {
      await openApp(page, {
        [LONG]: withPassword(await numberedPdf('A', 12), 'sesame'),
        'Ticket.pdf': 'Not a PDF',
      });
      await row(page, 'Ticket.pdf').click();
      await check(page, 'viewer-cannot-open', "This file can't be opened");
      await back(page);
      await row(page, LONG).click();
      await page.getByRole('textbox', { name: 'Password' }).fill('guess');
      await button(page, 'Unlock').click();
      await check(page, 'viewer-password', '2 tries left');
      await page.getByRole('textbox', { name: 'Password' }).fill('sesame');
      await button(page, 'Unlock').click();
      await expect(page.getByRole('img', { name: 'Page 1', exact: true })).toBeVisible();
      await check(page, 'viewer-pdf', '1 / 12');
      await button(page, /Go to page/).click();
      await expect(page.getByLabel('Page number')).toBeFocused();
      await button(page, 'Go').click();
      await check(page, 'viewer-go-to', 'Type a number');
      await button(page, 'Cancel').click();
      await button(page, 'To image').click();
      await check(page, 'viewer-to-image', '12 pages · Protected');
    });

    test('a tool from its inputs to its result', async ({ page }) => {
      await openApp(page, {
        [LONG]: await numberedPdf('A', 3),
        'b.pdf': await numberedPdf('B', 4),
        'c.pdf': 'No',
      });
      await button(page, 'Tools').click();
      await check(page, 'merge-0-hub', 'Word to PDF');
      await button(page, 'Merge').click();
      await check(page, 'merge-1-empty', 'Add PDFs');
      await button(page, 'Add PDFs').click();
      for (const name of [LONG, 'b.pdf', 'c.pdf'])
        await page.getByRole('checkbox', { name: `Choose ${name}` }).click();
      await check(page, 'merge-2-chooser', 'Add 3');
      await button(page, 'Add 3').click();
      await check(page, 'merge-3-inputs', /"c.pdf" can't be opened/);

      await holdWrites(page);
      await button(page, 'Merge PDFs').click();
      await writeIsHeld(page);
      await check(page, 'merge-4-progress', '% done');
      await button(page, 'Cancel').click();
      await check(page, 'merge-5-cancelling', 'Cancelling');
      await resumeWrites(page);
      await expect(button(page, 'Merge PDFs')).toBeEnabled();
      await button(page, 'Merge PDFs').click();
      await check(page, 'merge-6-result', '1 file ready');
      await back(page);
      await button(page, /^Merge: /).scrollIntoViewIfNeeded();
      await check(page, 'merge-7-recent', 'Recent jobs');
    });

    test('the options of the tools', async ({ page }) => {
      await openTool(page, 'Split', { 'a.pdf': await numberedPdf('A', 3), 'Report.docx': longDocx(2) });
      await choosePdf(page, 'a.pdf');
      await page.getByLabel('Page ranges').fill('4-9');
      await check(page, 'tool-split', 'There is no page');
      await back(page);

      await button(page, 'PDF to images').click();
      await choosePdf(page, 'a.pdf');
      await choose(page, '72 dpi');
      await check(page, 'tool-export', 'Resolution');
      await button(page, 'Export images').click();
      await check(page, 'tool-export-result', '3 files ready');
      await button(page, 'Show in folder').click();
      await check(page, 'tool-export-folder', /^a_\d.jpg$/);
      await row(page, 'a_3.jpg').click();
      await expect(page.getByRole('img', { name: 'a_3.jpg' })).toBeVisible();
      await check(page, 'tool-export-picture', 'a_3.jpg');
      await back(page);
      await back(page);
      await back(page);

      await button(page, 'Images to PDF').click();
      await pickImages(page, 'Add images', {
        'IMG_20270105_183012.png': quartered('png', 300, 200),
        'b.png': quartered('png', 200, 300),
      });
      await check(page, 'tool-images', 'Margin');
      await back(page);

      await button(page, 'Word to PDF').click();
      await button(page, 'Choose a Word file').click();
      await row(page.getByRole('dialog'), 'Report.docx').click();
      await check(page, 'tool-word', 'Choose another');
      await back(page);

      await button(page, 'Create PDF').click();
      await page.getByLabel('Text').fill('Dear landlord,\nthe heating is broken.');
      await holdWrites(page);
      await resumeWrites(page, 'full');
      await button(page, 'Create PDF').click();
      await check(page, 'tool-create-failed', 'Not enough space');
      await back(page);
      await check(page, 'tool-create-discard', 'Keep');
    });

    test('the camera and cropping', async ({ page, context }) => {
      await openTool(page, 'Scan to PDF');
      await check(page, 'scan-0-refused', 'No camera');
      await context.grantPermissions(['camera']);
      await page.reload();
      for (const count of ['1 page', '2 pages']) {
        await button(page, 'Take photo').click();
        await expect(page.getByText(count, { exact: true })).toBeVisible();
      }
      await check(page, 'scan-1-camera', '2 pages');
      await button(page, 'Done').click();
      await check(page, 'scan-2-pages', 'Page 2');
      await button(page, 'Crop and rotate Page 2').click();
      await check(page, 'scan-3-crop', 'Rotate');
    });
  });
}
