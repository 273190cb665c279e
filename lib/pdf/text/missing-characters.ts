import { UserError } from '@/lib/utils/errors';

const MOST_LISTED = 5;
const CONTEXT_CHARACTERS = 12;

/** As in `"a", "b" and 3 more`. */
export function quotedList(items: string[]): string {
  const listed = items.slice(0, MOST_LISTED).map((item) => `"${item}"`);
  const last = items.length > MOST_LISTED ? `${items.length - MOST_LISTED} more` : listed.pop();
  return listed.length > 0 ? `${listed.join(', ')} and ${last}` : `${last}`;
}

/** The screen can't show such a character either, so the message quotes the text around the first. */
export class MissingCharactersError extends UserError {
  constructor(characters: string[], text: string) {
    const line = Array.from(text.split(/[\t\n]/).find((one) => one.includes(characters[0]!)) ?? '');
    const at = line.indexOf(characters[0]!);
    const context = line.slice(Math.max(at - CONTEXT_CHARACTERS, 0), at + CONTEXT_CHARACTERS + 1);
    const place = context.length > 1 ? `, as in "${context.join('').trim()}"` : '';
    super('refused', `No font on this phone has ${quotedList(characters)}${place}.`);
  }
}
