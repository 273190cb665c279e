import fs from 'node:fs';

import { PDFName, PDFString } from 'pdf-lib';

import { Pacer } from '@/lib/utils/pacer';
import {
  HELVETICA,
  numberedDocument,
  numberedPdf,
  pdfOfObjects,
  showing,
  streamOf,
} from '@/testing/fixtures/tool-pdfs';
import { inspectPdf } from '@/testing/inspect-pdf';
import { complaints, encrypted, expanded, pageTexts, permissionsOf, qpdf } from '@/testing/pdf-checks';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { openPdf, savePdf } from './open';

const work = { pacer: new Pacer() };
const resaved = async (bytes, password) => savePdf(await openPdf(bytes, work, password), work);

describe('a protected PDF', () => {
  const AWKWARD = 'Secret :) \\ (\r';
  const CIPHERS = [
    ['40'],
    ['128', '--use-aes=n'],
    ['128', '--use-aes=y'],
    ['128', '--use-aes=y', '--cleartext-metadata'],
    ['256'],
    ['256', '--force-R5'],
  ];
  let plain;
  beforeAll(async () => {
    const document = await numberedDocument('A', 2);
    const title = PDFString.of(AWKWARD.replace(/[\\()]/g, '\\$&').replace('\r', '\\r'));
    const { context, catalog } = document;
    context.lookup(context.trailerInfo.Info).set(PDFName.Title, title);
    const metadata = context.stream('<x>Readable</x>', { Type: 'Metadata', Note: PDFString.of('Secret') });
    catalog.set(PDFName.of('Metadata'), context.register(metadata));
    plain = await document.save({ useObjectStreams: false });
  });

  test.each(CIPHERS.map((cipher) => [cipher]))('keeps its password and its strings: %j', async (cipher) => {
    const saved = await resaved(encrypted(plain, 'pässword', ...cipher), 'pässword');
    expect(pageTexts(qpdf(saved, '--password=pässword', '--decrypt', '-'))).toEqual(['Apage1', 'Apage2']);
    expect(complaints(saved, 'pässword')).toEqual([]);
    expect(complaints(saved).join()).toContain('invalid password');
    expect(Buffer.from(saved).includes('Secret')).toBe(false);
    expect(expanded(saved, 'pässword')).toContain('<x>Readable</x>');
    expect((await openPdf(saved, work, 'pässword')).document.getTitle()).toBe(AWKWARD);
  });

  test('tells a missing password from a wrong one', async () => {
    const locked = encrypted(plain, 'right', '256');
    await expect(openPdf(locked, work)).rejects.toMatchObject({ problem: 'needed' });
    await expect(openPdf(locked, work, 'other')).rejects.toMatchObject({ problem: 'wrong' });
  });

  test.each([['128'], ['256']])('opens with a Cyrillic password under %s bits', async (bits) => {
    const saved = await resaved(encrypted(plain, 'пароль', bits), 'пароль');
    expect(complaints(saved, 'пароль')).toEqual([]);
  });

  test.each([
    ['PDFDocEncoding', '3130a075726f'],
    ['Windows-1252', '31308075726f'],
    ['UTF-8', '3130e282ac75726f'],
  ])('opens with "10€uro" under AES-128, written in %s', async (_, hex) => {
    const locked = qpdf(
      plain,
      '--password-mode=hex-bytes',
      '--encrypt',
      hex,
      '41',
      '128',
      '--use-aes=y',
      '--',
      '-',
    );
    expect((await inspectPdf(locked, work, '10€uro')).pageCount).toBe(2);
  });

  test.each(CIPHERS.map((cipher) => [cipher]))("opens with its owner's password: %j", async (cipher) => {
    const saved = await resaved(encrypted(plain, 'sesame', ...cipher), 'the owner');
    expect(pageTexts(saved, 'sesame')).toEqual(['Apage1', 'Apage2']);
  });

  test('tells its restrictions', async () => {
    const restricted = encrypted(plain, '', '256', '--print=none', '--extract=n');
    expect(await inspectPdf(restricted, work)).toEqual({
      pageCount: 2,
      needsPassword: false,
      restrictions: ['printing', 'copying'],
    });
    expect((await inspectPdf(plain, work)).restrictions).toEqual([]);
  });

  test('that opens without a password ignores one that is given', async () => {
    const { protection, document } = await openPdf(encrypted(plain, '', '256'), work, 'unneeded');
    expect([protection.needsPassword, document.getPageCount()]).toEqual([false, 2]);
  });

  test.each(CIPHERS.flatMap((cipher) => ['', 'sesame'].map((password) => [cipher, password])))(
    "keeps its owner's password and restrictions: %j, opened with '%s'",
    async ([bits, ...options], password) => {
      const restricted = encrypted(plain, password, bits, ...options, '--extract=n');
      const saved = await resaved(restricted, password);
      expect(permissionsOf(saved, password)).toEqual(permissionsOf(restricted, password));
      expect(permissionsOf(saved, 'the owner')).toMatchObject({ extract: false });
      expect(pageTexts(saved, password)).toEqual(['Apage1', 'Apage2']);
    },
  );
});

describe('an untidy PDF', () => {
  const withPage = (page, ...rest) =>
    pdfOfObjects('<</Type/Catalog/Pages 2 0 R>>', '<</Kids[3 0 R]/MediaBox[0 0 300 99]>>', page, ...rest);
  const page = (font = 'F') => `<</Contents 4 0 R/Resources<</Font<</${font} ${HELVETICA}>>>>>>`;

  test.each([
    ['pages without a type', withPage(page(), streamOf(showing('Fine')))],
    ['a name escaped in lower case', withPage(page('F#e9'), streamOf(showing('Fine', 'F#e9')))],
    ['a wrong length', withPage(page(), `<</Length 3>>stream\n${showing('Fine')}\nendstream`)],
    [
      'the word "stream" in a stream of unknown length',
      withPage(page(), `<</Length 5 0 R>>stream\n%stream\n${showing('Fine')}\nendstream`, '42'),
    ],
    ['a broken object that no page needs', withPage(page(), streamOf(showing('Fine')), '<</A [ >>')],
  ])('is read with %s', async (_, bytes) => {
    const saved = await resaved(bytes);
    expect([pageTexts(saved), complaints(saved)]).toEqual([['Fine'], []]);
  });

  test('is damaged if it is cut short, empty or no PDF', async () => {
    const whole = await (await numberedDocument('A', 20)).save({ useObjectStreams: false });
    for (const bytes of [whole.subarray(0, whole.length / 2), new Uint8Array(), Buffer.from('Hello')]) {
      await expect(openPdf(bytes, work)).rejects.toThrow('damaged');
    }
  });
});

test('opening stops when cancelled', async () => {
  const stopped = { pacer: new Pacer({ aborted: true }) };
  await expect(openPdf(await numberedPdf('A', 1), stopped)).rejects.toMatchObject({ kind: 'cancelled' });
});

describeWithPublicDocuments('every public PDF', () => {
  test.each(publicDocuments('pdf'))('$file reads the same once saved again', async ({ path, password }) => {
    const saved = await resaved(fs.readFileSync(path), password);
    expect(pageTexts(saved, password)).toEqual(pageTexts(path, password));
    expect(complaints(path, password)).toEqual(expect.arrayContaining(complaints(saved, password)));
  });
});
