import { FORMATS } from '@/lib/formats/format';
import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';
import { library } from '@/stores/library';
import { documentWithText, pdfWithText } from '@/testing/fixtures/documents-with-text';
import { FOUND_AS_TYPED, NOT_FOUND } from '@/testing/fixtures/searches';
import { wordSource } from '@/testing/fixtures/words';
import { scannedPhone } from '@/testing/library';
import { forgetTextIndex, found, indexText, matchesOf, namesFound } from '@/testing/text-index';

import { textFactsOf } from './text-search';

beforeAll(() => void hostPdfEngine());
afterEach(forgetTextIndex);

async function indexedPhone(files) {
  const phone = await scannedPhone(files);
  await indexText();
  return phone;
}

const filler = (words) => `${wordSource()(words)}.\n`;

test('each format is found by what it says, with its place', async () => {
  const pages = [['Opening words'], ['More words', 'Cover:\tthe insurance policy']];
  const files = {};
  for (const format of Object.keys(FORMATS))
    files[`e20927ce.${format}`] = await documentWithText(format, pages);
  await indexedPhone(files);
  const places = (await found('policy insur')).map(([name, place, snippet]) => {
    expect(snippet).toContain('the [insurance] [policy]');
    return `${name}: ${place}`;
  });
  expect(places.sort()).toEqual([
    'e20927ce.doc: Paragraph 3',
    'e20927ce.docx: Paragraph 3',
    'e20927ce.pdf: Page 2',
    'e20927ce.ppt: Slide 2',
    'e20927ce.pptx: Slide 2',
    'e20927ce.txt: Line 3',
    'e20927ce.xls: Sheet2, B2',
    'e20927ce.xlsx: Sheet2, B2',
  ]);
});

test('words of any script, references, amounts and addresses are found as typed, and are never syntax', async () => {
  const cases = [...FOUND_AS_TYPED, ...NOT_FOUND];
  await indexedPhone(
    Object.fromEntries(cases.map(([text], at) => [`q${'z'.repeat(at)}.txt`, `\ufeff${text}`])),
  );
  const marked = async (query, at) => {
    const match = (await matchesOf(query)).find(({ document }) => document.name === `q${'z'.repeat(at)}.txt`);
    return match?.snippet.spans.map(({ start, end }) => match.snippet.text.slice(start, end));
  };
  for (const [at, [, query, words]] of cases.entries())
    expect([query, await marked(query, at)]).toEqual([query, words?.map((word) => word.replace('\n', ' '))]);
});

test('the words may be on any pages, in the title, the name or the folders, but all must be there', async () => {
  await indexedPhone({
    'Taxes/2023/Acme.pdf': await pdfWithText([['The boiler'], ['was serviced']], 'Warranty'),
    'far.txt': `boiler\n${filler(9000)}serviced`,
    'one word.txt': 'The boiler',
  });
  expect((await namesFound('serviced boiler')).sort()).toEqual(['Acme.pdf', 'far.txt']);
  expect(await found('acme taxes 2023 servi')).toEqual([['Acme.pdf', 'Page 2', 'was [serviced]']]);
  expect(await namesFound('warranty taxes boiler')).toEqual(['Acme.pdf']);
  expect(await found('warranty')).toEqual([['Acme.pdf', 'Title or folder', '[Warranty]']]);
  expect(await found('taxes 2023')).toEqual([['Acme.pdf', 'Title or folder', '[Taxes]/[2023]/Acme.pdf']]);
  for (const query of ['boiler missing', 'boil serviced', 'acme', 'emulated', '', '?'])
    expect(await namesFound(query)).toEqual([]);
});

test('a start of any length finds its word', async () => {
  await indexedPhone({ '1.txt': 'Xylophone Щётка', '2.txt': 'Xenon' });
  expect((await namesFound('x')).sort()).toEqual(['1.txt', '2.txt']);
  for (const query of ['xy', 'xyl', 'xylo', 'щ', 'ще', 'щет', 'xylophone щ'])
    expect(await namesFound(query)).toEqual(['1.txt']);
  expect(await namesFound('xz')).toEqual([]);
});

test('words side by side come first, then a title, then many mentions', async () => {
  await indexedPhone({
    '1.txt': `Notes\n${filler(200)}car\n${filler(9000)}insurance`,
    '2.txt': `Notes\n${filler(200)}insurance ${filler(20)} car`,
    '3.txt': `Notes\n${filler(9000)}Your car insurance ends in May. ${filler(200)}`,
    '4.txt': `Insurance\n${filler(200)}`,
    '5.txt': `Notes\n${filler(100)}insurance insurance insurance ${filler(100)}`,
  });
  const [first, ...rest] = await found('car insurance');
  expect(first).toEqual([
    '3.txt',
    'Line 3',
    expect.stringMatching(/^….* Your \[car\] \[insurance\] ends in May\. .*…$/),
  ]);
  expect(rest.map(([name]) => name)).toEqual(['2.txt', '1.txt']);
  expect((await namesFound('insurance')).slice(0, 2)).toEqual(['4.txt', '5.txt']);
});

test('a reference does not match across two paragraphs', async () => {
  await indexedPhone({ '1.docx': await documentWithText('docx', [['Plan AB', '4471 pounds']]) });
  expect(await namesFound('AB-4471')).toEqual([]);
  expect(await namesFound('AB 4471')).toEqual(['1.docx']);
});

test('the title and the page count are kept', async () => {
  await indexedPhone({
    '1.pdf': await pdfWithText([['Page 1 of 2', 'Insurance Policy'], []], 'Microsoft Word - Document1'),
    '2.pdf': await pdfWithText([['Dear customer']], 'Renewal notice'),
    '3.pdf': await pdfWithText([[]]),
  });
  expect(await textFactsOf((await library()).index.catalog.orders.name)).toEqual([
    { status: 'searchable', title: 'Insurance Policy', pageCount: 2 },
    { status: 'searchable', title: 'Renewal notice', pageCount: 1 },
    { status: 'no-text', title: null, pageCount: 1 },
  ]);
});
