import { MAX_PASSAGE_CHARACTERS, MAX_PASSAGE_LINES } from '@/constants/text-limits';

/** Where to cut a line that is too long: after a space if one is near, and never inside a character. */
function cutOf(line: string): number {
  const afterSpace = line.lastIndexOf(' ') + 1;
  if (afterSpace > line.length / 2) return afterSpace;
  return /[\ud800-\udbff]$/.test(line) ? line.length - 1 : line.length;
}

/**
 * Splits text into the list's rows, each a few whole lines without the last line ending.
 * `rest` is the unfinished last line, to be put before the text that follows.
 */
export function splitPassages(text: string): { passages: string[]; rest: string } {
  const passages: string[] = [];
  let start = 0;
  for (;;) {
    const window = text.slice(start, start + MAX_PASSAGE_CHARACTERS);
    const lines = window.split('\n').slice(0, -1).slice(0, MAX_PASSAGE_LINES);
    if (lines.length === 0 && window.length < MAX_PASSAGE_CHARACTERS) return { passages, rest: window };
    const passage = lines.length > 0 ? lines.join('\n') : window.slice(0, cutOf(window));
    passages.push(passage);
    start += passage.length + (lines.length > 0 ? 1 : 0);
  }
}
