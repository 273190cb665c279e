import type { Passage } from '@/lib/extract/passage';

import { isMeaningfulName } from './meaningful-name';

/** A title is looked for in this many passages, and in this much of each. */
export const OPENING_PASSAGES = 30;
const OPENING_CHARACTERS = 1000;
const LONGEST_TITLE = 80;

/** A PDF printer states the source file as the title. */
const SOURCE_FILE =
  /^Microsoft \w+( \w+)? - |^.*\\|\.(docx?|xlsx?|pptx?|pdf|txt|rtf|od[tsp]|indd|qx[dp]|cdr|dvi|tex|html?|ai|psd|pages|graffle)$/gi;
/** Page numbers, and what a template says where the title belongs. */
const NO_TITLE =
  /^(page|seite|p[aá]gina|стр\S*) \d+( \S+ \d+)?$|title (goes )?here$|^click to (add|edit)|^(table of )?contents$/i;

function asTitle(line: string): string | null {
  const title = line
    .trim()
    .replace(/\t+/g, ', ')
    .replace(/[\s\0-\x1f]+/g, ' ')
    .replace(/^[\s#*=_\-•]+|[\s#*=_\-:]+$/g, '');
  if (!isMeaningfulName(title) || NO_TITLE.test(title) || title.includes('\ufffd')) return null;
  const characters = Array.from(title);
  if (characters.length <= LONGEST_TITLE) return title;
  return `${characters
    .slice(0, LONGEST_TITLE)
    .join('')
    .replace(/[\s,;]+\S{0,20}$/, '')}…`;
}

function firstTitle(passages: readonly Passage[]): string | null {
  for (const { text } of passages) {
    for (const line of text.slice(0, OPENING_CHARACTERS).split('\n')) {
      const title = asTitle(line);
      if (title) return title;
    }
  }
  return null;
}

/** The title that the file states if it means something, else its first heading, else its first line. */
export function chooseTitle(stated: string | null, opening: readonly Passage[]): string | null {
  const body = opening.filter(({ role }) => role === undefined || role === 'heading');
  // A heading further down names a section.
  const headings = body.slice(0, 3).filter(({ role }) => role === 'heading');
  return asTitle(stated?.replace(SOURCE_FILE, '') ?? '') ?? firstTitle([...headings, ...body, ...opening]);
}
