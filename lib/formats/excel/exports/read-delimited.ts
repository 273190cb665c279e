import { type ByteSource, memorySource } from '@/lib/files/file-system';
import { DELIMITER_LINE, delimiterOf } from '@/lib/formats/exports/delimiter';
import { structureText, utf16Of } from '@/lib/formats/exports/markup';
import { TextFile } from '@/lib/formats/text/text-file';
import { damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { type OnPreview, PLAIN_STYLE, type Workbook } from '../model';
import { previewer } from '../preview';
import { workbookOf } from '../workbook';
import { DelimitedRows } from './delimited-rows';
import { TextSheet, withoutTextFormula } from './text-sheet';

const SPACE = 0x20;
const SAMPLE_BYTES = 32 * 1024;

/** Databases pad text with zero bytes, which would pass for a sign of binary data. */
function textSource(bytes: Uint8Array): ByteSource {
  const source = memorySource(bytes);
  const withSpaces = (range: Uint8Array) => (range.includes(0) ? range.map((byte) => byte || SPACE) : range);
  return utf16Of(bytes)
    ? source
    : { ...source, read: (offset, length) => source.read(offset, length).then(withSpaces) };
}

async function readRows(bytes: Uint8Array, delimiter: string, work: Work, onPreview?: OnPreview) {
  const sheet = new TextSheet();
  const rows = new DelimitedRows(delimiter);
  const offerPreview = previewer(sheet.builder, Infinity, onPreview);
  const readNext = new TextFile(textSource(bytes), null, work.pacer).readFrom(0);
  let row = 0;
  for (let characters = 0, isDone = false; !isDone;) {
    const { text, isLast } = await readNext();
    rows.write(characters === 0 ? text.replace(DELIMITER_LINE, '') : text, (isDone = isLast));
    characters += text.length;
    for (let batch = rows.next(); batch; batch = rows.next()) {
      for (const fields of batch) {
        const isTitle =
          fields.length > 1 ? !fields.some((field, at) => at > 0 && field) : /\s/.test(fields[0]!);
        for (let column = 0; column < fields.length; column++) {
          let value = fields[column]!.trim();
          if (value[0] === '=') value = withoutTextFormula(value);
          if (value) sheet.setText(row, column, value, PLAIN_STYLE, !isTitle);
        }
        row++;
      }
      await offerPreview();
      await work.pacer.yieldIfDue();
    }
    work.onProgress?.(Math.min(1, characters / bytes.length));
  }
  return sheet.builder.build();
}

/** Text with tabs, commas, semicolons or bars between its cells. */
export function readDelimited(bytes: Uint8Array): Workbook {
  const delimiter = delimiterOf(structureText(bytes.subarray(0, SAMPLE_BYTES)));
  if (!delimiter) throw damagedFile();
  return workbookOf(
    [
      {
        name: 'Sheet1',
        hidden: false,
        read: (work, onPreview) => readRows(bytes, delimiter, work, onPreview),
      },
    ],
    0,
  );
}
