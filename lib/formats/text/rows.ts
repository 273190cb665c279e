import { MAX_ROW_CHARACTERS, MAX_ROW_LINES } from '@/constants/text-limits';
import { clamp } from '@/lib/utils/clamp';

import type { Section } from './sections';

/** What one text view shows: a few whole lines, without the last line ending. */
export interface Row {
  text: string;
  section: Section;
  /** In the section's text. */
  start: number;
}

/** Where to cut a line that is too long: after a space if one is near, and never inside a character. */
function cutOf(line: string): number {
  const afterSpace = line.lastIndexOf(' ') + 1;
  if (afterSpace > line.length / 2) return afterSpace;
  return /[\ud800-\udbff]$/.test(line) ? line.length - 1 : line.length;
}

export function splitRows(section: Section): Row[] {
  const rows: Row[] = [];
  for (let start = 0; start < section.text.length;) {
    const window = section.text.slice(start, start + MAX_ROW_CHARACTERS);
    const isLast = start + window.length === section.text.length;
    const lines = window.split('\n');
    if (!isLast || window.endsWith('\n')) lines.pop();
    const text = lines.length > 0 ? lines.slice(0, MAX_ROW_LINES).join('\n') : window.slice(0, cutOf(window));
    rows.push({ text, section, start });
    start += text.length + (lines.length > 0 ? 1 : 0);
  }
  return rows;
}

/**
 * Estimates where a row's characters are on screen when lines wrap after `columns` characters.
 * A depth runs from 0 at the row's top to 1 at its bottom.
 */
export function rowRuler(text: string, columns: number) {
  const starts: number[] = [];
  let start = 0;
  for (const { length } of text.split('\n')) {
    for (let at = 0; at === 0 || at < length; at += columns) starts.push(start + at);
    start += length + 1;
  }
  return {
    depthOf: (character: number) =>
      starts.findLastIndex((at) => at <= Math.max(0, character)) / starts.length,
    characterAt: (depth: number) => starts[clamp(Math.round(depth * starts.length), 0, starts.length - 1)]!,
  };
}
