import fs from 'node:fs';

import fc from 'fast-check';

import { readJpeg } from '@/lib/pdf/images/jpeg';
import { openInChromium } from '@/stand-in/pdf-engine';
import { illustratedPdf, onePage, PICTURES, revisedPdf, zeroed } from '@/testing/fixtures/damaged-pdfs';
import { numberedPdf, showing, streamOf } from '@/testing/fixtures/tool-pdfs';
import { outputNames, runOn } from '@/testing/jobs';
import { encrypted, permissionsOf, qpdf } from '@/testing/pdf-checks';
import { bootPhone } from '@/testing/phone';

const password = 'secret';
const PNG = { format: 'png', dpi: 72 };

let phone, plain, illustrated, releaseEngine;
beforeAll(async () => {
  releaseEngine = openInChromium.keepLoaded();
  plain = await numberedPdf('A', 2);
  illustrated = illustratedPdf([PICTURES['a deflated picture'](), PICTURES['a JPEG']()]);
});
afterAll(() => releaseEngine());
beforeEach(() => void (phone = bootPhone({ 'mine.pdf': plain })));

async function exported(bytes, options = PNG) {
  phone.put('x.pdf', bytes);
  const job = await runOn(phone, 'pdf2img', ['x.pdf'], options, { password });
  return { ...job, images: job.outputs.map((path) => fs.readFileSync(path)) };
}

describe.each([
  ['merge', ['mine.pdf', 'x.pdf'], {}],
  ['split', ['x.pdf'], {}],
  ['pdf2img', ['x.pdf'], PNG],
])('%s names the file and the cause', (kind, names, options) => {
  const form = onePage(showing('Please wait'), '/NeedsRendering true/AcroForm<</Fields[]/XFA 5 0 R>>');
  test.each([
    ['It is damaged or incomplete.', () => encrypted(plain, password, '256').subarray(0, -100)],
    ['Page 2 is damaged or incomplete.', () => zeroed(illustrated, illustrated.indexOf('JFIF') + 2000, 4096)],
    ['It is an XFA form', () => revisedPdf({ ...form, 5: streamOf('<template/>') })],
  ])('%s', async (cause, make) => {
    phone.put('x.pdf', make());
    const { error } = await runOn(phone, kind, names, options, { password });
    expect([error, outputNames(phone)]).toEqual([
      expect.stringContaining(`"x.pdf" can't be opened. ${cause}`),
      [],
    ]);
  });
});

test('a merge says which file restricts it', async () => {
  phone.put('bank.pdf', encrypted(plain, '', '256', '--print=none', '--extract=n'));
  const { notes, outputs } = await runOn(phone, 'merge', ['mine.pdf', 'bank.pdf']);
  expect(notes).toEqual([
    '"bank.pdf" forbids printing and copying. The merged PDF does the same, on all of its pages.',
  ]);
  expect(permissionsOf(outputs[0])).toMatchObject({ printlow: false, extract: false });
  expect((await runOn(phone, 'merge', ['mine.pdf', 'mine.pdf'])).notes).toEqual([]);
});

describe('an exported image', () => {
  function widthHeightAndDpi(image) {
    if (image[0] === 0xff) {
      const { width, height } = readJpeg(image);
      const isInInches = image.toString('latin1', 6, 10) === 'JFIF' && image[13] === 1;
      return [width, height, isInInches && image.readUInt16BE(14)];
    }
    const perMetre = image.readUInt32BE(image.indexOf('pHYs') + 4);
    return [image.readUInt32BE(16), image.readUInt32BE(20), Math.round(perMetre * 0.0254)];
  }
  /** In points, then the dpi. */
  function printedSize(image) {
    const [width, height, dpi] = widthHeightAndDpi(image);
    return [Math.round((width * 72) / dpi), Math.round((height * 72) / dpi), dpi];
  }

  test.each(['jpg', 'png'])('states its dpi as a %s', async (format) => {
    const { images, notes } = await exported(plain, { format, dpi: 300, pages: '1' });
    expect([printedSize(images[0]), notes]).toEqual([[420, 595, 300], []]);
  });

  test('of an A1 page has a lower dpi, which is said', async () => {
    const page = onePage(showing('Plan'));
    const poster = revisedPdf({ ...page, 3: page[3].replace('300 200', '1684 2384') });
    const { images, notes } = await exported(poster, { format: 'jpg', dpi: 300 });
    expect(notes).toEqual(['Page 1 is too large for 300 dpi, and has 160 dpi.']);
    expect(printedSize(images[0])).toEqual([1684, 2384, 160]);
  });

  test('shows the revision that the xref names, also where the file lost its end', async () => {
    const right = await exported(revisedPdf(onePage(showing('Pay 100'))));
    const reverted = revisedPdf(onePage(showing('Pay 100')), { 4: streamOf(showing('Pay 999')) }, { 4: 0 });
    for (const bytes of [reverted, reverted.subarray(0, -8), reverted.subarray(0, -20)])
      expect((await exported(bytes)).images[0].equals(right.images[0])).toBe(true);
  });
});

test.each([
  ['an xref table', []],
  ['object streams', ['--object-streams=generate']],
  ['linearization', ['--linearize']],
  ['AES', ['--static-aes-iv', '--encrypt', password, 'owner', '128', '--use-aes=y', '--']],
])('over cut and zeroed files with %s, an export is right or is refused as damaged', async (_, layout) => {
  const whole = qpdf(illustrated, '--static-id', ...layout, '-');
  const right = (await exported(whole)).images;
  expect(right).toHaveLength(2);
  // Pictures are most of the bytes, so the places are chosen near the file's structure.
  const keywords = [...whole.toString('latin1').matchAll(/obj|stream|xref|trailer/g)].map(
    ({ index }) => index,
  );
  const place = fc.tuple(fc.constantFrom(...keywords), fc.nat(60)).map(([at, shift]) => at + shift);
  const property = fc.asyncProperty(place, fc.constantFrom('cut', 40, 512), async (at, length) => {
    const { error, images } = await exported(
      length === 'cut' ? whole.subarray(0, at) : zeroed(whole, at, length),
    );
    const isRight = right.every((image, page) => images[page]?.equals(image));
    expect(error ?? (isRight ? 'right' : 'wrong')).toMatch(/^right$|is damaged or incomplete/);
  });
  await fc.assert(property, { seed: 16, numRuns: 50 });
});
