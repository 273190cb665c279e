import { test as base, expect } from '@playwright/test';
import { PDFDocument, PDFString } from 'pdf-lib';

import * as decks from '../testing/fixtures/decks';
import { japanesePdf, numberedPdf } from '../testing/fixtures/viewed-pdfs';
import { docxEntries, paragraph, picture, RED_PNG, zipped } from '../testing/fixtures/word-docx';
import { budgetXlsx } from '../testing/fixtures/xlsx';
import { button, openApp, row } from './app';

/** Fails a test in which a page, frame or worker asks for anything outside the app's origin. */
const test = base.extend({
  /** The app's own server under another name, and so another origin, for documents to point at. */
  elsewhere: ({ baseURL }, provide) => provide(baseURL.replace('localhost', '127.0.0.1')),
  outsideRequests: [
    async ({ context, baseURL }, provide) => {
      const addresses = [];
      const isOutside = ({ origin, protocol }) => protocol.startsWith('http') && origin !== baseURL;
      await context.route(isOutside, (route) => {
        addresses.push(route.request().url());
        return route.abort();
      });
      await provide(addresses);
      expect(addresses).toEqual([]);
    },
    { auto: true },
  ],
});

/** A Word file whose picture is a link, as in a tracking beacon. */
function docxWithLinkedPicture(address) {
  const entries = docxEntries(paragraph('Dear reader') + paragraph(picture()));
  const links = 'word/_rels/document.xml.rels';
  entries[links] = entries[links].replace('"image.png"', `"${address}/beacon.png" TargetMode="External"`);
  return zipped(entries);
}

const pptxWithLinkedPicture = (address) =>
  decks.buildPptx(
    [decks.title('Welcome') + decks.picture([0, 200, 100, 100], 'r:link="far" r:embed="far"')],
    {
      links: [['far', 'image', `${address}/beacon.png`]],
    },
  );

async function pdfThatOpensAnAddress(address) {
  const pdf = await PDFDocument.load(await numberedPdf(2));
  pdf.catalog.set(pdf.context.obj('OpenAction'), pdf.context.obj({ S: 'URI', URI: PDFString.of(address) }));
  return pdf.save();
}

test('the watch on requests sees one that leaves', async ({ page, elsewhere, outsideRequests }) => {
  await openApp(page);
  await page.evaluate((address) => fetch(address).catch(() => null), elsewhere);
  expect(outsideRequests.splice(0)).toEqual([`${elsewhere}/`]);
});

test('no viewer, nor the editor, asks anything of another origin', async ({ page, elsewhere }) => {
  const firstPage = page.getByRole('img', { name: 'Page 1', exact: true });
  const documents = [
    ['Letter.docx', docxWithLinkedPicture(elsewhere), page.getByText('Dear reader')],
    ['Budget.xlsx', budgetXlsx(), page.getByRole('tab', { name: 'Receipts' })],
    ['Talk.pptx', pptxWithLinkedPicture(elsewhere), page.getByText('Welcome').first()],
    [
      'Page.txt',
      `Look: <img src="${elsewhere}/beacon.png">`,
      page.getByTestId('text-passages').getByText('Look: <img'),
    ],
    // Its font and character map are not in the file, and pdf.js fetches such things by default.
    ['Japanese.pdf', await japanesePdf(), firstPage],
    ['Linked.pdf', await pdfThatOpensAnAddress(elsewhere), firstPage],
  ];
  await openApp(page, Object.fromEntries(documents.map(([name, bytes]) => [name, bytes])));
  for (const [name, , content] of documents) {
    await row(page, name).click();
    await expect(content).toBeVisible();
    await button(page, 'Back').click();
  }
  await row(page, 'Linked.pdf').click();
  await button(page, 'Edit').click();
  await expect(page.getByTestId('page-canvas').getByLabel('Page 1', { exact: true })).toBeVisible();
});

test('no tool asks anything of another origin', async ({ page, elsewhere }) => {
  await openApp(page, {
    'A.pdf': await pdfThatOpensAnAddress(elsewhere),
    'B.pdf': await japanesePdf(),
    'Letter.docx': docxWithLinkedPicture(elsewhere),
  });
  const choose = async (label, ...names) => {
    await button(page, label).click();
    for (const name of names) await row(page.getByRole('dialog'), name).click();
    if (names.length > 1) await button(page, `Add ${names.length}`).click();
  };
  const pickImage = async (label) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
    await chooser.setFiles({ name: 'red.png', mimeType: 'image/png', buffer: Buffer.from(RED_PNG) });
  };
  const tools = [
    ['create', () => page.getByRole('textbox', { name: 'Text' }).fill(elsewhere), 'Create PDF'],
    ['merge', () => choose('Add PDFs', 'A.pdf', 'B.pdf'), 'Merge PDFs'],
    [
      'split',
      () => choose('Choose a PDF', 'A.pdf').then(() => page.getByRole('textbox').fill('1')),
      'Split PDF',
    ],
    ['img2pdf', () => pickImage('Add images'), 'Make PDF'],
    ['scan', () => pickImage('Pick images'), 'Make PDF'],
    ['pdf2img', () => choose('Choose a PDF', 'B.pdf'), 'Export images'],
    ['word2pdf', () => choose('Choose a Word file', 'Letter.docx'), 'Convert to PDF'],
  ];
  for (const [kind, giveInput, run] of tools) {
    await page.goto(`/tools/${kind}`);
    await giveInput();
    await button(page, run).click();
    await expect(page.getByText('1 file ready')).toBeVisible();
  }
});
