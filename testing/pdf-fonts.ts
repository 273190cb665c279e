import fs from 'node:fs/promises';
import path from 'node:path';

import { readWord } from '@/lib/formats/word/read-word';
import { fontSource } from '@/lib/pdf/fonts/font-source';
import { wordToPdf } from '@/lib/pdf/typeset/word-to-pdf';
import { Pacer } from '@/lib/utils/pacer';
import { machineFonts } from '@/scripts/machine-fonts';

const readShipped = (face) => fs.readFile(path.join(__dirname, `../assets/pdf-fonts/${face}.ttf`));

let paths;
const machinePaths = () => (paths ??= machineFonts());
export const machineFont = (name) => fs.readFile(machinePaths().get(name));

/** The shipped fonts and the machine's Noto fonts, for tests that boot no phone. */
export const testFonts = fontSource(readShipped, {
  list: async () => [...machinePaths().keys()],
  read: machineFont,
});

/** A phone that has only these fonts, given as bytes by file name. */
export const phoneWithFonts = (files) =>
  fontSource(readShipped, { list: async () => Object.keys(files), read: async (name) => files[name] });

export async function convertWord(bytes, { format = 'docx', fonts = testFonts, ...options } = {}) {
  const work = { pacer: new Pacer() };
  return wordToPdf(await readWord(bytes, format, work), fonts, work, options);
}
