import { refused } from '@/lib/utils/errors';

import { drawnForm } from '../fonts/shipped-font';
import { textEditOf, type TextEditOp } from './edit-op';
import type { EditablePdf } from './editable-pdf';
import { readableText } from './font/characters';

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Where `wanted` is in `text`: as a whole word if `isWhole`, so that "art" is not found in "start". */
function placeOf(wanted: string, text: string, isWhole: boolean): number {
  let at = text.indexOf(wanted);
  const touchesWord = () => WORD_CHARACTER.test((text[at - 1] ?? '') + (text[at + wanted.length] ?? ''));
  while (isWhole && at >= 0 && touchesWord()) at = text.indexOf(wanted, at + 1);
  return at;
}

/** The edit that replaces the first `find` on a page, preferring one that is a whole word. */
export async function replacementOf(
  pdf: EditablePdf,
  page: number,
  find: string,
  replacement: string,
): Promise<TextEditOp> {
  const wanted = readableText(drawnForm(find).replaceAll('\xa0', ' '));
  if (!wanted?.trim()) throw refused('Give the text to find.');
  const { runs } = await pdf.readPage(page);
  const editable = runs.filter((run) => !run.problem);
  for (const isWhole of [true, false]) {
    for (const run of editable) {
      const at = placeOf(wanted, run.text, isWhole);
      if (at < 0) continue;
      return textEditOf(page, run, {
        text: run.text.slice(0, at) + replacement + run.text.slice(at + wanted.length),
      });
    }
  }
  const locked = runs.find((run) => run.text.includes(wanted));
  throw refused(
    locked?.problem ??
      `"${find}" is not in the text that can be edited on page ${page}. It must lie on one line, in one style, and not in a scan or a picture.`,
  );
}
