import { latin1toString } from '@exodus/bytes/single-byte.js';

import { MAX_RTF_BYTES } from '@/constants/word-limits';
import { CannotOpenError, damagedFile } from '@/lib/utils/errors';
import type { Pacer, Work } from '@/lib/utils/pacer';

import type { Composer } from '../flow';
import { checkMarkupLength } from '../length-check';
import type { WordDocument } from '../model';
import type { Preview } from '../preview';
import { Interpreter } from './interpreter';
import { Tokenizer } from './tokenizer';

const PIECE_BYTES = 64 * 1024;
const TOKENS_PER_CLOCK_READ = 64;

async function sourceOf(bytes: Uint8Array, pacer: Pacer): Promise<string> {
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    pieces.push(latin1toString(bytes.subarray(at, at + PIECE_BYTES)));
    if (pacer.due) await pacer.yieldIfDue();
  }
  return pieces.join('');
}

/** `outer` is the composer of a DOCX that holds this file. */
export async function readRtf(
  bytes: Uint8Array,
  { pacer, onProgress }: Work,
  preview?: Preview,
  outer?: Composer,
): Promise<WordDocument> {
  if (bytes.length > MAX_RTF_BYTES)
    throw new CannotOpenError(`It is too large: it is Rich Text of over ${MAX_RTF_BYTES / 2 ** 20} MB.`);
  await checkMarkupLength(bytes, 'rtf', pacer);
  const source = await sourceOf(bytes, pacer);
  const tokens = new Tokenizer(source);
  const interpreter = new Interpreter(tokens, outer);
  const sections = interpreter.sections.finished;
  interpreter.onBodyGrown = (blocks) => preview?.advance(sections, blocks);
  tokens.position = source.indexOf('{');
  let reported = 0;
  for (let count = 1; interpreter.step() && interpreter.depth > 0; count++) {
    if (count % TOKENS_PER_CLOCK_READ > 0) continue;
    const progress = tokens.position / source.length;
    if (progress - reported > 0.01) onProgress?.((reported = progress));
    if (pacer.due) await pacer.yieldIfDue();
  }
  // A file whose braces do not close was cut short.
  if (interpreter.depth > 0 || sections.length === 0) throw damagedFile();
  const notes = await interpreter.notes.gather(async (_, id) => interpreter.noteBlocks[Number(id)] ?? []);
  return { sections, notes, title: interpreter.title, omitted: [...interpreter.composer.omitted] };
}
