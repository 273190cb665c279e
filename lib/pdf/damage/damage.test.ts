import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { CannotOpenError } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { illustratedPdf, onePage, PICTURES, revisedPdf, zeroed } from '@/testing/fixtures/damaged-pdfs';
import { opened } from '@/testing/fixtures/edited-pdfs';
import { showing, streamOf } from '@/testing/fixtures/tool-pdfs';
import { encrypted, pageTexts, qpdf } from '@/testing/pdf-checks';

import { mergePdfs } from '../merge';
import { openPdf } from '../open';
import { splitterFor } from '../split';
import { hasZeroRun } from './zero-runs';

const PASSWORD = 'secret';
const work = { pacer: new Pacer() };
const part = async (bytes, page) =>
  splitterFor(await openPdf(bytes, work, PASSWORD))({ first: page, last: page }, work);
const JOBS = {
  merge: (bytes) => mergePdfs([() => openPdf(bytes, work, PASSWORD)], work),
  split: (bytes) => part(bytes, 1),
  edit: async (bytes) => (await opened(bytes, PASSWORD)).save([]),
};
const paying = (amount) => streamOf(showing(`Pay ${amount}`));
const UPDATED = revisedPdf(onePage(showing('Pay 100')), { 4: paying(999) });
const REVERTED = revisedPdf(onePage(showing('Pay 100')), { 4: paying(999) }, { 4: 0 });
const replaced = (bytes, pattern, text) =>
  Buffer.from(bytes.toString('latin1').replace(pattern, text), 'latin1');

describe.each(Object.entries(JOBS))('%s', (_, job) => {
  test.each([
    ['an updated file', UPDATED, 'Pay999'],
    ['an xref that points back at an earlier copy', REVERTED, 'Pay100'],
    [
      'the same after a mail header',
      Buffer.concat([Buffer.from('Content-Type: x\r\n\r\n'), REVERTED]),
      'Pay100',
    ],
    [
      'the same before a web page',
      Buffer.concat([REVERTED, Buffer.from('<html></html>'.repeat(999))]),
      'Pay100',
    ],
    ['the same padded with zeros', Buffer.concat([REVERTED, Buffer.alloc(5000)]), 'Pay100'],
    ['the same with a wrong startxref', replaced(REVERTED, /\d+\n%%EOF\n$/, '7\n%%EOF\n'), 'Pay100'],
    ['the same without its end mark', REVERTED.subarray(0, -8), 'Pay100'],
    ['an update whose offsets are all wrong', replaced(UPDATED, '\n', `\n%${'x'.repeat(50)}\n`), 'Pay999'],
    [
      'one revision that lost its xref and trailer',
      revisedPdf(onePage(showing('Pay 1'))).subarray(0, -100),
      'Pay1',
    ],
  ])('takes the current revision of %s', async (_, bytes, text) => {
    expect(pageTexts(await job(bytes))).toEqual([text]);
  });

  test.each([
    ['cut inside its update', UPDATED.subarray(0, UPDATED.indexOf('Pay 999'))],
    ['cut inside its last xref', REVERTED.subarray(0, -70)],
    ['with zeros over its update', zeroed(UPDATED, UPDATED.lastIndexOf('4 0 obj'), 60)],
    [
      "without its page's content",
      revisedPdf({ ...onePage(''), 3: onePage('')[3].replace('4 0 R', '9 0 R') }),
    ],
  ])('refuses a file %s', async (_, bytes) => {
    await expect(job(bytes)).rejects.toThrow('damaged or incomplete');
  });

  test.each([[['128', '--use-aes=n']], [['128', '--use-aes=y']], [['256']]])(
    'refuses a protected file that lacks its end: %j',
    async (cipher) => {
      const locked = encrypted(UPDATED, PASSWORD, ...cipher);
      const dictionaryAt = locked.lastIndexOf('endobj', locked.indexOf('/Standard')) + 'endobj\n'.length;
      for (const end of [-100, dictionaryAt])
        await expect(job(locked.subarray(0, end))).rejects.toThrow('damaged or incomplete');
    },
  );

  test.each([
    ['/NeedsRendering true', '<template/>'],
    ['', '<config><dynamicRender>required</dynamicRender></config>'],
  ])('refuses a dynamic XFA form: %s%s', async (entry, xml) => {
    const form = {
      ...onePage(showing('Please wait'), `${entry}/AcroForm<</Fields[]/XFA 5 0 R>>`),
      5: streamOf(xml),
    };
    await expect(job(revisedPdf(form))).rejects.toThrow('XFA form, which needs another app');
  });
});

describe.each(Object.entries(PICTURES))('a page with %s', (name, makePicture) => {
  let whole, picture;
  beforeAll(() => {
    picture = makePicture();
    whole = illustratedPdf([streamOf('', '/Subtype/Form/BBox[0 0 1 1]'), picture]);
  });

  test('is merged while it is whole', async () => {
    expect(hasZeroRun(whole)).toBe(/blank|band/.test(name));
    expect(pageTexts(await JOBS.merge(whole))).toEqual(['Page1', 'Page2']);
  });

  test('is named once zeros cover part of it, and the other page can still be split off', async () => {
    const start = whole.indexOf(picture, 0, 'latin1');
    const middle = /a deflated blank|band/.test(name) ? [] : [[start + (picture.length >> 1), 512]];
    for (const [at, length] of [[start - 5, 64], [start + picture.length - 60, 64], ...middle]) {
      const damaged = zeroed(whole, at, length);
      for (const job of [JOBS.merge, JOBS.edit, (bytes) => part(bytes, 2)])
        await expect(job(damaged)).rejects.toThrow('Page 2 is damaged');
      expect(pageTexts(await part(damaged, 1))).toEqual(['Page1']);
    }
  });
});

test('a zeroed attachment stops a merge, and a zeroed bookmark does not', async () => {
  const catalog = '/Outlines<</First 5 0 R>>/Names<</EmbeddedFiles<</Names[(a)<</EF<</F 6 0 R>>>>]>>>>';
  const whole = revisedPdf({
    ...onePage(showing('Fine'), catalog),
    5: `<</Title(${'Chapter '.repeat(9)})>>`,
    6: streamOf('Figures '.repeat(20)),
  });
  expect(pageTexts(await JOBS.merge(zeroed(whole, whole.indexOf('/Title'), 40)))).toEqual(['Fine']);
  await expect(JOBS.merge(zeroed(whole, whole.indexOf('Figures') + 40, 40))).rejects.toThrow('damaged');
});

describe('over cut and zeroed files, each job is right or is refused as damaged', () => {
  const LAYOUTS = {
    'an xref table': [],
    'object streams': ['--object-streams=generate'],
    linearization: ['--linearize'],
    'indirect lengths': ['--qdf', '--stream-data=preserve'],
    'AES and object streams': [
      '--static-aes-iv',
      '--object-streams=generate',
      '--encrypt',
      PASSWORD,
      'owner',
      '128',
      '--use-aes=y',
      '--',
    ],
    RC4: ['--allow-weak-crypto', '--encrypt', PASSWORD, 'owner', '40', '--'],
  };
  const rendered = (input) =>
    execFileSync('pdftoppm', ['-upw', PASSWORD, '-r', '50', '-'], {
      input,
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  // Zeros over the last bit of a progressive JPEG's brightness can be neither detected nor seen.
  const looksLike = (one, other) =>
    one.length === other.length &&
    (one.equals(other) || one.every((value, at) => Math.abs(value - other[at]) <= 4));
  let original;
  beforeAll(() => {
    const kinds = Object.entries(PICTURES).filter(([name]) => /JPEG|deflated picture$/.test(name));
    original = illustratedPdf(kinds.map(([, make]) => make()));
  });

  test.each(Object.entries(LAYOUTS))('with %s', async (_, options) => {
    const whole = qpdf(original, '--static-id', ...options, '-');
    const jobs = await Promise.all(
      Object.values(JOBS).map(async (run) => {
        const right = Buffer.from(await run(whole));
        return { run, right, picture: rendered(right) };
      }),
    );
    // Pictures are most of the bytes, so half of the places are chosen near the file's structure.
    const keywords = [...whole.toString('latin1').matchAll(/obj|stream|xref|trailer/g)].map(
      ({ index }) => index,
    );
    const place = fc.oneof(
      fc.noBias(fc.nat(whole.length - 1)),
      fc.tuple(fc.constantFrom(...keywords), fc.nat(60)).map(([at, shift]) => at + shift),
    );
    const property = fc.asyncProperty(
      place,
      fc.constantFrom('cut', 40, 200, 512, 4096),
      async (at, length) => {
        const bytes = length === 'cut' ? whole.subarray(0, at) : zeroed(whole, at, length);
        for (const { run, right, picture } of jobs) {
          const outcome = await run(bytes).then(
            (result) => (right.equals(result) || looksLike(rendered(result), picture) ? 'right' : 'wrong'),
            (error) => (error instanceof CannotOpenError ? error.reason : Promise.reject(error)),
          );
          expect(outcome).toMatch(/^right$|is damaged or incomplete/);
        }
      },
    );
    await fc.assert(property, { seed: 16, numRuns: 80 });
  });
});
