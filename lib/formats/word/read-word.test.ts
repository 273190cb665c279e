import fs from 'node:fs';

import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { wordToPdf } from '@/lib/pdf/typeset/word-to-pdf';
import { CannotOpenError } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { webArchive } from '@/testing/fixtures/web-pages';
import { letter } from '@/testing/fixtures/word-doc';
import { chartDocx, REPORT, zipped } from '@/testing/fixtures/word-docx';
import { HTML_REPORT, RTF_REPORT } from '@/testing/fixtures/word-exports';
import { runOnHermes, testOnHermes } from '@/testing/hermes';
import { testFonts } from '@/testing/pdf-fonts';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';
import { wordPlainText } from '@/testing/word-text';

import { readWord } from './read-word';
import { screenItems } from './screen-items';

const read = (bytes, format) => readWord(bytes, format, { pacer: new Pacer() });
const squeezed = (text) => text.replace(/\s/g, '');

describeWithPublicDocuments('public Word files', () => {
  const files = publicDocuments('doc', 'docx');

  test.each(files.filter(({ opens }) => opens))('$file shows its phrases', async ({ path, ext, phrases }) => {
    const text = squeezed(wordPlainText(await read(fs.readFileSync(path), ext)));
    expect(text).not.toBe('');
    expect(phrases.filter((phrase) => !text.includes(squeezed(phrase)))).toEqual([]);
  });

  test.each(files.filter(({ opens }) => !opens))(
    '$file is refused with the cause',
    async ({ path, ext, password }) => {
      await expect(read(fs.readFileSync(path), ext)).rejects.toThrow(
        password ? 'password-protected' : 'before 1997',
      );
    },
  );
});

testOnHermes('Hermes reads what Node reads', async () => {
  const files = [
    { bytes: letter(), format: 'doc' },
    { bytes: zipped(REPORT), format: 'docx' },
    { bytes: chartDocx(), format: 'docx' },
    ...[RTF_REPORT, strToU8(HTML_REPORT), webArchive(HTML_REPORT)].map((bytes) => ({ bytes, format: 'doc' })),
    ...publicDocuments('doc', 'docx')
      .filter(({ opens }) => opens)
      .map(({ path, ext }) => ({ bytes: fs.readFileSync(path), format: ext })),
  ];
  const expected = await Promise.all(
    files.map(async ({ bytes, format }) => wordPlainText(await read(bytes, format))),
  );
  expect(await runOnHermes(require.resolve('@/testing/word.hermes.ts'), files)).toEqual(expected);
});

describe('a damaged copy', () => {
  const changes = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.constantFrom(0, 0xff, 0x39))), {
    minLength: 1,
    maxLength: 12,
    size: 'max',
  });

  function damaged(bytes, list) {
    const copy = Uint8Array.from(bytes);
    // Most of a small DOC is padding, where damage would test nothing.
    const inUse = [...copy.keys()].filter((at) => copy[at] || copy[at - 1]);
    for (const [at, value] of list) copy[inUse[at % inUse.length]] = value;
    return copy;
  }

  /** What opens must also lay out. */
  async function outcomeOf(bytes, format) {
    try {
      const document = await read(bytes, format);
      screenItems(document);
      await wordToPdf(document, testFonts, { pacer: new Pacer() }, { allowsMissing: true });
      return 'opened';
    } catch (error) {
      return error instanceof CannotOpenError ? 'refused' : error.stack;
    }
  }

  const withPart = (name) => (list) =>
    zipped({ ...REPORT, [name]: damaged(strToU8(REPORT[name]), list) }, { level: 0 });

  test.each([
    ['a DOC', 'doc', (list) => damaged(letter(), list)],
    ['a DOCX', 'docx', (list) => damaged(zipped(REPORT), list)],
    ['RTF', 'doc', (list) => damaged(RTF_REPORT, list)],
    ['HTML', 'doc', (list) => damaged(strToU8(HTML_REPORT), list)],
    ['MHTML', 'doc', (list) => damaged(webArchive(HTML_REPORT), list)],
    ['the text of a DOCX', 'docx', withPart('word/document.xml')],
    ['the lists of a DOCX', 'docx', withPart('word/numbering.xml')],
  ])('of %s opens or is refused', async (_, format, make) => {
    const property = fc.asyncProperty(changes, async (list) => {
      expect(await outcomeOf(make(list), format)).toMatch(/^(opened|refused)$/);
    });
    await fc.assert(property, { seed: 4, numRuns: 120 });
  });

  test.each([
    ['doc', letter()],
    ['docx', zipped(REPORT)],
  ])('of a %s that is cut short is refused', async (format, bytes) => {
    for (const share of [0, 0.01, 0.3, 0.6, 0.85]) {
      await expect(read(bytes.subarray(0, bytes.length * share), format)).rejects.toThrow('damaged');
    }
  });
});
