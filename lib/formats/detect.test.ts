import fs from 'node:fs';

import fc from 'fast-check';

import { memorySource } from '@/lib/files/file-system';
import { compoundBytes, contentFor, pdfBytes, zipBytes } from '@/testing/fixtures/small-documents';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { ALL_CONTENTS } from './content';
import { detectContent, formatToOpen } from './detect';
import { ALL_FORMATS } from './format';

const opening = (name, content) =>
  formatToOpen(memorySource(Buffer.from(content)), name).catch((error) => error.reason);

test.each(ALL_FORMATS)('a %s file is known with its name in any case, and with no name', async (format) => {
  const content = contentFor(`a.${format}`);
  expect([await opening(`A.${format.toUpperCase()}`, content), await opening('42', content)]).toEqual([
    format,
    format,
  ]);
});

test.each([
  ['really docx.doc', contentFor('a.docx'), 'docx'],
  ['really xls.xlsx', contentFor('a.xls'), 'xls'],
  ['junk first.pdf', Buffer.concat([Buffer.alloc(4), pdfBytes()]), 'pdf'],
  ['empty.txt', '', 'txt'],
  ['source.txt', '<!doctype html><p>kept as text', 'txt'],
  ['about pdf.txt', 'A PDF starts with %PDF-1.7', 'txt'],
  ['utf-16.txt', Buffer.from('Über', 'utf16le'), 'txt'],
  ['embeds a workbook.doc', compoundBytes(['ObjectPool/_1/Workbook', 'WordDocument']), 'doc'],
  ['embeds a letter.xls', compoundBytes(['MBD01/WordDocument', 'Workbook']), 'xls'],
  ['large.ppt', compoundBytes(['a', 'b', 'c', 'd', 'e', 'PowerPoint Document'], 1_500_000), 'ppt'],
  [
    'parts come late.xlsx',
    zipBytes([...Array.from({ length: 200 }, (_, n) => `customXml/${n}`), 'xl/workbook.xml']),
    'xlsx',
  ],
])('%s opens', async (name, content, format) => {
  expect(await opening(name, content)).toBe(format);
});

test.each([
  ['empty.pdf', '', /empty/],
  ['login.pdf', '\n<!DOCTYPE html><title>Sign in</title>', /web page/],
  ['export.xls', '<html xmlns:x="urn:schemas-microsoft-com:office:excel">', /web page/],
  ['really pdf.docx', pdfBytes(), /a PDF under another name/],
  ['really pdf.txt', pdfBytes(), /a PDF under another name/],
  ['really excel.docx', contentFor('a.xlsx'), /an Excel file/],
  ['photo.pdf', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0]), /picture/],
  ['archive.pptx', zipBytes(['holiday.jpg']), /ZIP archive/],
  ['letter.docx', '{\\rtf1\\ansi Hello}', /Rich Text/],
  ['locked.xlsx', compoundBytes(['EncryptionInfo', 'EncryptedPackage']), /^It is password-protected/],
  ['42', Buffer.alloc(64), /not a PDF, Word/],
])('%s is refused with its cause', async (name, content, cause) => {
  expect(await opening(name, content)).toMatch(cause);
});

test('a damaged container never throws or hangs', async () => {
  const damage = fc.array(fc.tuple(fc.nat(2047), fc.nat(255)), { maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('a.doc', 'a.docx'),
      damage,
      fc.nat(3000),
      async (name, changes, length) => {
        const bytes = Buffer.from(contentFor(name));
        for (const [at, value] of changes) bytes[8 + at] = value;
        expect(ALL_CONTENTS).toContain(await detectContent(memorySource(bytes.subarray(0, length)), 'doc'));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

describeWithPublicDocuments('detecting the public documents', () => {
  test('each one that opens is what its name says, from at most 24 KB', async () => {
    const wrong = [];
    for (const { path, ext, file } of publicDocuments().filter(({ opens }) => opens)) {
      const source = memorySource(fs.readFileSync(path));
      let bytesRead = 0;
      const read = (offset, length) => ((bytesRead += length), source.read(offset, length));
      const content = await detectContent({ ...source, read }, ext);
      if (content !== ext || bytesRead > 24 * 1024) wrong.push({ file, content, bytesRead });
    }
    expect(wrong).toEqual([]);
  });
});
