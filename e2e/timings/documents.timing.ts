import { test } from '@playwright/test';

import { buildPptx, talkSlides } from '../../testing/fixtures/decks';
import { quartered } from '../../testing/fixtures/pictures';
import { logLine, makeLog } from '../../testing/fixtures/texts';
import { numberedPdf } from '../../testing/fixtures/tool-pdfs';
import { longDocx } from '../../testing/fixtures/word-docx';
import { ledgerXlsx } from '../../testing/fixtures/xlsx';
import { button, openApp, openDocument, row } from '../app';
import { line, touch } from '../fingers';
import { choose, choosePdf, openTool, pickImages } from '../tool-steps';
import { report, sizes, timeToShow } from './stopwatch';

const FIRST_PAGE = { selector: 'img[alt="Page 1"]' };
const pdf = (pages) => numberedPdf('A', pages);

/** Times a job on a small and a large input, each in an app that has just started. */
function timeBoth(job, unit, [small, large], time) {
  for (const [column, size] of Object.entries(sizes({ Small: small }, { Small: small, Large: large }))) {
    test(`${job}, ${size} ${unit}`, async ({ page }) =>
      report('From the tap to the result in Chromium', {
        Job: job,
        [`${column} input`]: `${size.toLocaleString('en')} ${unit}`,
        [column]: await time(page, size),
      }));
  }
}

const opening = (name, make, shown) => async (page, size) => {
  await openApp(page, { [name]: await make(size) });
  return timeToShow(page, () => row(page, name).click(), shown);
};

timeBoth('Open a PDF', 'pages', [3, 2000], opening('a.pdf', pdf, FIRST_PAGE));
timeBoth('Open a DOCX', 'pages', [3, 3000], opening('a.docx', longDocx, { text: 'Chapter 1' }));
timeBoth('Open an XLSX', 'rows', [100, 200_000], opening('a.xlsx', ledgerXlsx, { text: 'INV-100000' }));
timeBoth(
  'Open a PPTX',
  'slides',
  [10, 500],
  opening('a.pptx', (count) => buildPptx(talkSlides(count)), { text: 'Topic 1' }),
);
timeBoth(
  'Open a log',
  'kB',
  [10, 50_000],
  opening('a.txt', (size) => makeLog(size * 1000).bytes, { text: logLine(1) }),
);

async function openEditor(page, pages) {
  await openDocument(page, 'a.pdf', await pdf(pages));
  await page.locator(FIRST_PAGE.selector).waitFor();
  return timeToShow(page, () => button(page, 'Annotate').click(), {
    selector: '[data-testid=page-canvas] img',
  });
}

timeBoth('Open the editor', 'pages', [3, 2000], openEditor);
timeBoth('Save a stroke', 'pages', [3, 2000], async (page, pages) => {
  await openEditor(page, pages);
  await touch(page, line({ x: 100, y: 300 }, { x: 300, y: 400 }));
  await button(page, 'Save').click();
  return timeToShow(page, () => button(page, 'Save a copy').click(), {
    selector: '[role=heading]',
    text: 'a_edited.pdf',
  });
});

function timeTool(title, unit, inputSizes, runLabel, { files = () => ({}), fillIn }) {
  timeBoth(title, unit, inputSizes, async (page, size) => {
    await openTool(page, title, await files(size));
    await fillIn(page, size);
    return timeToShow(page, () => button(page, runLabel).click(), { text: ' ready' });
  });
}

const onePdf = async (pages) => ({ 'a.pdf': await pdf(pages) });

timeTool('Create PDF', 'lines', [10, 2000], 'Create PDF', {
  fillIn: (page, lines) => page.getByLabel('Text').fill(`${logLine(1)}\n`.repeat(lines)),
});
timeTool('Merge', 'pages', [6, 2000], 'Merge PDFs', {
  files: async (pages) => ({ 'a.pdf': await pdf(pages / 2), 'b.pdf': await pdf(pages / 2) }),
  async fillIn(page) {
    await button(page, 'Add PDFs').click();
    for (const name of ['a.pdf', 'b.pdf'])
      await page.getByRole('checkbox', { name: `Choose ${name}` }).click();
    await button(page, 'Add 2').click();
  },
});
timeTool('Split', 'pages', [3, 500], 'Split PDF', {
  files: onePdf,
  async fillIn(page) {
    await choosePdf(page, 'a.pdf');
    await choose(page, 'One file a page');
  },
});
timeTool('Images to PDF', 'photos', [2, 100], 'Make PDF', {
  async fillIn(page, count) {
    const photo = quartered('jpeg', 4000, 3000);
    const photos = Array.from({ length: count }, (_, at) => [`${at}.jpeg`, photo]);
    await pickImages(page, 'Add images', Object.fromEntries(photos));
  },
});
timeTool('PDF to images', 'pages', [3, 200], 'Export images', {
  files: onePdf,
  fillIn: (page) => choosePdf(page, 'a.pdf'),
});
timeTool('Word to PDF', 'pages', [3, 300], 'Convert to PDF', {
  files: (pages) => ({ 'a.docx': longDocx(pages) }),
  async fillIn(page) {
    await button(page, /^Choose a/).click();
    await row(page.getByRole('dialog'), 'a.docx').click();
  },
});
