import { joinPassages } from '@/lib/extract/join-passages';
import { Pacer } from '@/lib/utils/pacer';
import { extractFileText } from '@/platform/extract-file-text';
import { keepPdfEngineLoaded } from '@/platform/pdf-engine';
import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';
import { HELVETICA, pdfOfObjects, streamOf } from '@/testing/fixtures/tool-pdfs';
import { bootPhone } from '@/testing/phone';

/** The text of each code in font /M. "b" is the ligature lam-alef, and "e" a conjunct with a mark in it. */
const MAPPED = { a: '0645', b: '06440627', c: '0633', d: '0647', e: '0928094d', f: '0926' };
const entries = Object.entries(MAPPED).map(
  ([code, text]) => `<${Buffer.from(code).toString('hex')}> <${text}>`,
);
const TO_UNICODE = `1 begincodespacerange <00> <ff> endcodespacerange 6 beginbfchar ${entries.join(' ')} endbfchar`;

async function textOf(shown) {
  const pdf = pdfOfObjects(
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Count 1/Kids[3 0 R]>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 600 100]/Contents 4 0 R/Resources<</Properties<</P<</ActualText(named)>>>>
      /Font<</F ${HELVETICA}/M ${HELVETICA.replace('>>', '/ToUnicode 5 0 R>>')}>>>>>>`,
    streamOf(`BT /F 10 Tf 20 50 Td ${shown} ET`),
    streamOf(TO_UNICODE),
  );
  const text = await joinPassages(extractFileText(bootPhone().put('a.pdf', pdf), { pacer: new Pacer() }));
  return text.trim();
}

let releaseEngine;
beforeAll(() => {
  bootPhone();
  hostPdfEngine();
  releaseEngine = keepPdfEngineLoaded();
});
afterAll(() => releaseEngine());

test.each([
  ['a letter-spaced heading', '2.5 Tc (ANNUAL REPORT 2026) Tj', 'ANNUAL REPORT 2026'],
  ['letter spacing with no drawn space', '1.2 Tc [(FINAL) -300 (NOTICE)] TJ', 'FINAL NOTICE'],
  ['single letters with spaces', '(A B C D E) Tj', 'A B C D E'],
  ['short words with no drawn spaces', '[(I) -333 (am) -333 (in) -333 (a) -333 (bus)] TJ', 'I am in a bus'],
  ['digits in columns', '[(1) -400 (2) -400 (3) -400 (4) -400 (5)] TJ', '1 2 3 4 5'],
  ['a shadow', '(Sale) Tj 0.8 -0.8 Td (Sale) Tj', 'Sale'],
  ['a doubled letter in two fonts', '(al) Tj /M 10 Tf (l) Tj /F 10 Tf (l) Tj', 'alll'],
  ['an Arabic ligature', '/M 10 Tf (abc) Tj', 'سلام'],
  ['a conjunct', '/M 10 Tf (ef) Tj', 'न्द'],
  ['reordered glyphs', '/Span<</ActualText<feff0939093f>>>BDC (xy) Tj EMC /M 10 Tf (ef) Tj', 'हिन्द'],
  [
    'a named ActualText, with marks inside',
    '(a ) Tj /Span/P BDC /X BMC (x) Tj EMC (y) Tj EMC ( b) Tj',
    'a named b',
  ],
  ['an ActualText that is never closed', '(a ) Tj /Span/P BDC (b) Tj', 'a b'],
])('a PDF gives its words through %s', async (_case, shown, text) => {
  expect(await textOf(shown)).toBe(text);
});
