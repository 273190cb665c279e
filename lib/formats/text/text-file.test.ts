import fs from 'node:fs';

import * as fc from 'fast-check';

import { MAX_PASSAGE_CHARACTERS, TEXT_RANGE_BYTES } from '@/constants/text-limits';
import { memorySource } from '@/lib/files/file-system';
import { encodeText, logLine, makeLog, SENTENCES } from '@/testing/fixtures/texts';
import { runOnHermes, testOnHermes } from '@/testing/hermes';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { splitPassages } from './chunks';
import { readPlainText } from './plain-text';
import { TextFile } from './text-file';

const read = (bytes) => readPlainText(memorySource(new Uint8Array(bytes)));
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
    expect((await file.readFrom(bytes.length - 50)()).text).toBe(`${logLine(lineCount)}\n`);
    expect(reads.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThanOrEqual(
      3 * TEXT_RANGE_BYTES,
    );
  });

  test.each(['utf-8', 'utf-16le', 'utf-16be', 'utf-32-le', 'utf-32-be', 'shift_jis'])(
    'entering %s at any byte starts on a whole line',
    async (encoding) => {
      const line = `${SENTENCES.shift_jis}\r\n`;
      const bytes = encodeText(`${encoding.startsWith('utf') ? '\ufeff' : ''}${line.repeat(6)}`, encoding);
      for (let start = 200; start < 220; start++) {
        const text = (await new TextFile(memorySource(bytes)).readFrom(start)()).text;
        expect(text.replaceAll(`${SENTENCES.shift_jis}\n`, '#')).toMatch(/^\n?#+$/);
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

describe('passages', () => {
  test('keep every line, the empty ones too', () =>
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom('', 'word', 'x'.repeat(700)), { maxLength: 120, size: 'max' }),
        (lines) => {
          const { passages, rest } = splitPassages(lines.join('\n'));
          return [...passages, rest].join('\n') === lines.join('\n');
        },
      ),
      { seed: 4 },
    ));

  test('cut an endless line between characters, and lose none', () => {
    const line = `a${'😀'.repeat(5000)}`;
    const { passages, rest } = splitPassages(line);
    expect([...passages, rest].join('')).toBe(line);
    for (const passage of passages) {
      expect(passage.length).toBeLessThanOrEqual(MAX_PASSAGE_CHARACTERS);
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
