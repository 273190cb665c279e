import { expect, test } from '@playwright/test';

import { FILE_SYSTEM_CONTRACT } from '../testing/file-system-contract';
import { filesAt } from '../testing/fixtures/small-documents';
import { numberedPdf } from '../testing/fixtures/viewed-pdfs';
import { bootPhone } from '../testing/phone';
import { hasPublicDocuments, PUBLIC_DOCUMENTS_FOLDER } from '../testing/public-documents';
import { removeScratchFolders } from '../testing/scratch';
import { expectAccessible } from './accessibility';
import { button, listedNames, longPress, openApp, readStorage, row, scanEnded, tab } from './app';
import { runInPage } from './run-in-page';

test.afterAll(removeScratchFolders);

/** The folder dialog can't be driven, so it answers with the handle of a real folder that is dropped on the page. */
async function chooseRealFolder(page, folder) {
  await page.goto('/');
  await expect(button(page, 'Choose a folder')).toBeVisible();
  await page.evaluate(() => {
    addEventListener('dragover', (event) => event.preventDefault());
    addEventListener('drop', (event) => {
      event.preventDefault();
      const handle = event.dataTransfer.items[0].getAsFileSystemHandle();
      Object.assign(window, { showDirectoryPicker: () => handle, wasDropped: true });
    });
  });
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'])
    await session.send('Input.dispatchDragEvent', { type, x: 20, y: 20, data });
  await page.waitForFunction(() => window.wasDropped);
  await button(page, 'Choose a folder').click();
}

async function expectFolders(page, titles) {
  await tab(page, 'By type').click();
  for (const title of titles) await expect(page.getByText(title)).toBeVisible();
}

test('acceptance check 1: first launch', async ({ page }) => {
  const { internal } = bootPhone(
    filesAt('a.pdf', 'Download/b.pdf', 'Download/c.pdf', 'Work/d.docx', 'e.docx'),
  );
  await chooseRealFolder(page, internal);
  await expect.poll(async () => (await listedNames(page)).length).toBe(5);
  await expectFolders(page, ['PDF (3)', 'Word (2)']);
  await page.getByText('Word (2)').click();
  await expect.poll(async () => (await listedNames(page)).sort()).toEqual(['d.docx', 'e.docx']);
});

test('the public documents land in their five folders', async ({ page }) => {
  test.skip(!hasPublicDocuments, '../shared is absent');
  await chooseRealFolder(page, PUBLIC_DOCUMENTS_FOLDER);
  await expectFolders(page, ['PDF (30)', 'Word (23)', 'Excel (23)', 'PowerPoint (19)', 'Text (7)']);
});

test('acceptance check 2: favorites', async ({ page }) => {
  await openApp(page, { 'a%20b #1.pdf': await numberedPdf(2), ...filesAt('b.pdf') });
  await button(page, 'Add a%20b #1.pdf to favorites').click();
  await tab(page, 'Favorites').click();
  await expect.poll(() => listedNames(page)).toEqual(['a%20b #1.pdf']);
  await page.goto('/');
  await tab(page, 'Favorites').click();
  await row(page, 'a%20b #1.pdf').click();
  await expect(page.getByText('1 / 2')).toBeVisible();
});

test('acceptance check 3: sorting', async ({ page }) => {
  await openApp(page, { 'a.txt': 'A', 'b.txt': 'Opened text', 'c.txt': 'C' });
  await row(page, 'b.txt').click();
  await expect(page.getByTestId('text-passages').getByText('Opened text')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Sort: /).click();
  await page.getByRole('radio', { name: 'Last opened' }).click();
  await expect(page.getByRole('radio', { name: 'Newest first' })).toBeChecked();
  await button(page, 'Done').click();
  await expect.poll(() => listedNames(page)).toEqual(['b.txt', 'a.txt', 'c.txt']);
});

test('acceptance check 4: renaming', async ({ page }) => {
  await openApp(page, filesAt('report.docx'));
  await longPress(row(page, 'report.docx'));
  await button(page, 'Rename').click();
  await page.getByLabel('New name').fill('a/b');
  await button(page, 'Rename').click();
  await expect(page.getByText("can't contain these characters")).toBeVisible();
  expect(await readStorage(page, '')).toEqual(['report.docx']);
  await page.keyboard.press('Escape');
  await button(page, 'Keep').click();

  await page.getByLabel('New name').fill('Report');
  await button(page, 'Rename').click();
  await expect.poll(() => readStorage(page, '')).toEqual(['Report.docx']);
  await longPress(row(page, 'Report.docx'));
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect.poll(() => readStorage(page, '')).toEqual([]);
});

test('acceptance check 11: refused permission', async ({ page }) => {
  await page.goto('/');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Pick a file instead').click();
  await (
    await choosing
  ).setFiles({ name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await numberedPdf(3)) });
  await expect(page.getByText('1 / 3')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Limited mode')).toBeVisible();
  await row(page, 'a.pdf').click();
  await expect(page.getByText('1 / 3')).toBeVisible();
});

test('the samples can be searched, with no accessibility faults on Home', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Use sample documents').click();
  await expect(row(page, 'Ticket.pdf')).toContainText("Can't open");
  await scanEnded(page);
  await page.getByLabel('Search documents').fill('resume');
  await expect(page.getByTestId('match')).toHaveText('Résumé');
  await page.getByLabel('Search documents').fill('ombudsman');
  await expect(row(page, 'DOC-20260312-WA0007.pdf')).toContainText(/Home Insurance Policy.*Page 4 · 12 Mar/);
  await expectAccessible(page);
});

test("the browser's file system keeps the contract", async ({ page }) => {
  const contents = `import { fileSystem } from './platform/file-system.web';
    import { FILE_SYSTEM_CONTRACT } from './testing/file-system-contract';
    window.runCase = async (name) => {
      await fileSystem.makeFolder('/' + name);
      return FILE_SYSTEM_CONTRACT[name].act(fileSystem, (file) => '/' + name + '/' + file);
    };`;
  await runInPage(page, contents);
  for (const [name, { expected }] of Object.entries(FILE_SYSTEM_CONTRACT)) {
    expect(await page.evaluate((each) => window.runCase(each), name), name).toEqual(expected);
  }
});

test('long names keep their ends, in a row and in a header', async ({ page }) => {
  const name = 'Account statement 4821 7730 0012 for the household from 1 November to 1 December (2).txt';
  await openApp(page, { [name]: 'Balance' });
  await expect(page.getByTestId('file-name')).toHaveText(/^Account statement.*….*December \(2\)\.txt$/);
  await row(page, name).click();
  await expect(page.getByRole('heading', { name }).getByText('r (2).txt')).toBeInViewport({ ratio: 1 });
});

test("a chip, a tile and All delete one source's files, and the notice covers no control", async ({
  page,
}) => {
  await openApp(page, filesAt('Download/a.pdf', 'Download/b.pdf', 'Download/c.pdf', 'Bluetooth/d.pdf'));
  await page.getByRole('radio', { name: 'Downloads 3' }).click();
  await expect.poll(() => listedNames(page)).toHaveLength(3);
  await page.getByTestId('type-tile').first().click();
  await button(page, 'Choose all 3').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect.poll(() => listedNames(page)).toEqual(['d.pdf']);
  expect(await readStorage(page, 'Download')).toEqual([]);

  await page.getByTestId('type-tile').first().click();
  const notice = page.getByText('3 files deleted.');
  await expect(async () => {
    const [above, below] = [await notice.boundingBox(), await button(page, 'Share').boundingBox()];
    expect(above.y + above.height).toBeLessThan(below.y);
  }).toPass({ timeout: 3000 });
});
