import fs from 'node:fs';

import * as fc from 'fast-check';

import { MAX_ROW_CHARACTERS, TEXT_RANGE_BYTES } from '@/constants/text-limits';
import { memorySource } from '@/lib/files/file-system';
import { encodeText, logLine, makeLog, SENTENCES } from '@/testing/fixtures/texts';
import { runOnHermes, testOnHermes } from '@/testing/hermes';
import { readPlainText } from '@/testing/plain-text';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { rowRuler, splitRows } from './rows';
import { readSections } from './sections';
import { TextFile } from './text-file';

const read = (bytes) => readPlainText(memorySource(new Uint8Array(bytes)));
const rowsOf = (text) => splitRows({ offset: 0, text });

async function sectionsOf(file, start) {
  const sections = [];
  for await (const section of readSections(file, start)) sections.push(section);
  return sections;
}

const SAMPLES = Object.entries(SENTENCES);

describe('encodings', () => {
  test.each(SAMPLES)('detects and names %s', async (encoding, sentence) => {
    const file = new TextFile(memorySource(encodeText(sentence, encoding)));
    expect((await file.readFrom(0)()).text).toBe(sentence);
    expect(file.encoding).toBe(encoding);
  });

  test.each([
    ['Windows-1252', [0xdc, 0x62, 0x65, 0x72]],
    ['UTF-16 LE with a mark', [0xff, 0xfe, 0xdc, 0, 0x62, 0, 0x65, 0, 0x72, 0]],
    ['UTF-16 BE with a mark', [0xfe, 0xff, 0, 0xdc, 0, 0x62, 0, 0x65, 0, 0x72]],
    ['UTF-32 LE with a mark', encodeText('\ufeffÜber', 'utf-32-le')],
    ['UTF-32 BE with a mark', encodeText('\ufeffÜber', 'utf-32-be')],
    ['UTF-8 with a mark', [0xef, 0xbb, 0xbf, 0xc3, 0x9c, 0x62, 0x65, 0x72]],
  ])('shows one word in %s', async (_name, bytes) => {
    expect(await read(bytes)).toBe('Über');
  });

  test.each(['£', '€', '¥', '°'].flatMap((sign) => [1, 12, 60].map((lines) => [sign, lines])))(
    'reads an English statement whose only sign is %s, of %i lines',
    async (sign, lines) => {
      const payees = ['Gas bill', 'Salary', 'Bus fare', 'Water rates', 'Groceries'];
      const rows = Array.from(
        { length: lines },
        (_, at) => `${at + 1} May  ${payees[at % 5]}  ${sign}${at * 13}.20`,
      );
      const text = `Statement of account\n${rows.join('\n')}`;
      expect(await read(encodeText(text, 'windows-1252'))).toBe(text);
    },
  );

  test.each(['Встреча завтра в 10 утра', 'Купить хлеб и молоко'])('reads the one line "%s"', async (text) => {
    expect(await read(encodeText(text, 'windows-1251'))).toBe(text);
  });

  test('reads text that starts like a bitmap, and a log with colour codes', async () => {
    expect(await read(encodeText('BMW für München', 'windows-1252'))).toBe('BMW für München');
    expect(await read(Buffer.from('\x1b[31merror\x1b[0m'))).toBe('\x1b[31merror\x1b[0m');
  });

  test('a chosen encoding replaces detection', async () => {
    expect((await new TextFile(memorySource(Buffer.from('é')), 'windows-1252').readFrom(0)()).text).toBe(
      'Ã©',
    );
  });

  test.each([
    ['colour codes', '\x1b[31mFehler\x1b[0m: Datei für Müller gelöscht\n'],
    ['a stray zero', `${makeLog(500).bytes}\0Zoë und Björn\n`],
    ['a stray zero long before its first accent', `\0${makeLog(2 * TEXT_RANGE_BYTES).bytes}Zoë\n`],
  ])('reads UTF-8 with %s', async (_name, text) => {
    expect(await read(Buffer.from(text))).toBe(text);
  });

  test('reads ISO-2022-JP, which has no byte above ASCII', async () => {
    expect(await read(Buffer.from('Re: \x1b$B$3$s$K$A$O\x1b(B\n'))).toBe('Re: こんにちは\n');
  });

  test.each(['utf-8', 'windows-1251'])(
    'an early colour code does not hide the %s after it',
    async (encoding) => {
      const text = `\x1b[32mok\x1b[0m\n${makeLog(2 * TEXT_RANGE_BYTES).bytes}${SENTENCES['windows-1251']}`;
      expect((await read(encodeText(text, encoding))).slice(-80)).toBe(text.slice(-80));
    },
  );

  test('refuses binary data, but not a log with a run of zeros', async () => {
    await expect(read(Array.from({ length: 999 }, (_, at) => at * 37))).rejects.toThrow('It is not text.');
    const log = `${logLine(1)}\n${'\0'.repeat(300)}${logLine(2)}\n`;
    expect(await read(Buffer.from(log))).toBe(log);
  });

  test.each(['utf-8', 'windows-1252', 'shift_jis'])(
    'finds %s that begins on the last byte of a later range',
    async (encoding) => {
      const text = `${'a'.repeat(3 * TEXT_RANGE_BYTES - 2)} ${SENTENCES[encoding].replace(/^[ -~]+/, '')}`;
      expect((await read(encodeText(text, encoding))).slice(-80)).toBe(text.slice(-80));
    },
  );

  testOnHermes("detects and decodes on Hermes, with the phone's UTF-8-only TextDecoder", async () => {
    const files = SAMPLES.map(([encoding, sentence]) => encodeText(sentence, encoding));
    const entry = require.resolve('@/testing/text.hermes.ts');
    expect(await runOnHermes(entry, { files })).toEqual(Object.values(SENTENCES));
  });
});

describe('ranges', () => {
  test('an empty file is empty text', async () => {
    expect(await read([])).toBe('');
  });

  test('every line ending becomes one break, also across two ranges', async () => {
    expect(await read(Buffer.from('a\r\nb\rc\nd\r\r\n'))).toBe('a\nb\nc\nd\n\n');
    const first = 'a'.repeat(TEXT_RANGE_BYTES - 1);
    expect(await read(Buffer.from(`${first}\r\nb`))).toBe(`${first}\nb`);
  });

  test('a large log opens, and is entered anywhere, by reading a few ranges', async () => {
    const { bytes, lineCount } = makeLog(5_000_000);
    const source = memorySource(bytes);
    const reads = jest.spyOn(source, 'read');
    const file = new TextFile(source);
    expect((await file.readFrom(0)()).text).toMatch(new RegExp(`^${logLine(1)}\n`));
    expect((await sectionsOf(file, bytes.length - 50)).at(-1).text).toMatch(
      new RegExp(`^\\d{8} [^]*${logLine(lineCount)}\n$`),
    );
    expect(reads.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThanOrEqual(
      3 * TEXT_RANGE_BYTES + 4,
    );
  });

  test.each(['utf-8', 'utf-16le', 'utf-16be', 'utf-32-le', 'utf-32-be', 'shift_jis'])(
    'a section of %s holds the same whole lines wherever reading began, and whichever byte its range starts on',
    async (encoding) => {
      const line = '会議があります\r\n';
      const lineCount = Math.ceil(TEXT_RANGE_BYTES / encodeText(line, encoding).length) + 3;
      for (let padding = 0; padding < 24; padding++) {
        const text = `${'a'.repeat(padding)}${line.repeat(lineCount)}`;
        const file = new TextFile(memorySource(encodeText(text, encoding)), encoding);
        const [first, second] = await sectionsOf(file);
        expect(first.text + second.text === text.replaceAll('\r', '')).toBe(true);
        expect(second.text).toMatch(/^(会議があります\n)+$/);
        expect(await sectionsOf(file, TEXT_RANGE_BYTES)).toEqual([second]);
      }
    },
  );

  test('any bytes give text or a refusal', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) =>
        read(bytes).then(
          (text) => !text.includes('\r'),
          (error) => error.kind === 'cannot-open',
        ),
      ),
      { seed: 4, numRuns: 60 },
    ));
});

describe('rows', () => {
  test('keep every line, the empty ones too', () =>
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom('', 'word', 'x'.repeat(700)), { maxLength: 120, size: 'max' }),
        (lines) => {
          const text = lines.join('\n');
          const rows = rowsOf(text);
          expect(rows.map((row) => row.text).join('\n')).toBe(text.replace(/\n$/, ''));
          expect(rows.every((row) => text.startsWith(row.text, row.start))).toBe(true);
        },
      ),
      { seed: 4 },
    ));

  test('a ruler counts wrapped and empty lines', () => {
    const { depthOf, characterAt } = rowRuler(`${'x'.repeat(20)}\n\nend`, 10);
    expect([depthOf(15), depthOf(23), characterAt(0.25), characterAt(1)]).toEqual([0.25, 0.75, 10, 22]);
  });

  test('cut an endless line between characters, and lose none', () => {
    const line = `a${'😀'.repeat(5000)}`;
    const passages = rowsOf(line).map((row) => row.text);
    expect(passages.join('')).toBe(line);
    for (const passage of passages) {
      expect(passage.length).toBeLessThanOrEqual(MAX_ROW_CHARACTERS);
      expect(passage).toMatch(/^a?😀+$/u);
    }
  });
});

describeWithPublicDocuments('public text files', () => {
  test.each(publicDocuments('txt'))('$file shows its phrases', async ({ path, phrases }) => {
    const text = (await read(fs.readFileSync(path))).replace(/\s/g, '');
    expect(phrases.filter((phrase) => !text.includes(phrase.replace(/\s/g, '')))).toEqual([]);
  });
});
