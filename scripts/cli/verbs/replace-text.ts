import { parseArgs } from 'node:util';

import { nameOf } from '@/lib/files/paths';
import { saveNewFile } from '@/lib/files/save-new';
import { FONT_NOTICE } from '@/lib/pdf/edit/edit-op';
import { openForEditing } from '@/lib/pdf/edit/open';
import { replacementOf } from '@/lib/pdf/edit/replace-text';
import { editedStem } from '@/lib/pdf/edit/save-edited';
import { fileSystem } from '@/platform/file-system';
import { pdfFonts } from '@/platform/pdf-fonts';

import { absolutePath, usageError } from '../verb';

export const usage = 'replace-text FILE --page N --find OLD --with NEW --out DIR [--password P]';

const TEXT = { type: 'string' } as const;

export async function run(words: string[]): Promise<string> {
  const { positionals, values } = parseArgs({
    args: words,
    allowPositionals: true,
    options: { page: TEXT, find: TEXT, with: TEXT, out: TEXT, password: TEXT },
  });
  const [file] = positionals;
  const { page = '', find, with: replacement, out, password } = values;
  if (!file || positionals.length > 1 || !/^\d+$/.test(page) || !find || replacement === undefined || !out) {
    throw usageError(usage);
  }

  const path = absolutePath(file);
  const pdf = await openForEditing(await fileSystem.readAll(path), { fonts: pdfFonts, password });
  const edit = await replacementOf(pdf, Number(page), find, replacement);
  if (!(await pdf.checkTextEdit(edit)).keepsFont) console.error(FONT_NOTICE);
  if (pdf.isSigned) console.error("The copy's digital signature no longer holds.");
  const name = { folder: absolutePath(out), stem: editedStem(nameOf(path)), extension: 'pdf' };
  return saveNewFile(fileSystem, name, await pdf.save([edit]));
}
