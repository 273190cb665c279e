/** A character with its accents, vowel signs and joiners. Hermes has no Intl.Segmenter. */
const CHARACTER = /\P{M}(?:\p{M}|\u200d\P{M})*|\p{M}+/gu;
/** Of the characters that are kept, the share that comes from the end. */
const END_SHARE = 0.45;

export const charactersOf = (text: string): string[] => text.match(CHARACTER) ?? [];

/** `text`, with an ellipsis in place of its middle if it has more than `capacity` characters. */
export function cutMiddle(text: string, capacity: number): string {
  if (text.length <= capacity) return text;
  const characters = charactersOf(text);
  if (characters.length <= capacity) return text;
  const kept = Math.max(2, capacity - 1);
  const endLength = Math.ceil(kept * END_SHARE);
  const start = characters.slice(0, kept - endLength).join('');
  return `${start.trimEnd()}…${characters.slice(-endLength).join('').trimStart()}`;
}
