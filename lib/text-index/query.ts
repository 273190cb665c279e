import { tokenize } from './tokenize';

/** One typed word. "AB-4471/22" and "保险合同" are each several tokens that must stand in a row. */
export interface Term {
  /** Any one of these matches. Each is tokens with a space between them; the first is the word as typed. */
  spellings: string[];
  /** The last token may be the start of a longer one. */
  isPrefix: boolean;
}

/** People type 1250 for an amount that is printed as 1,250, and 125000 for 1,25,000. */
function asAmount(tokens: string): string[] {
  const [, whole, rest = ''] = /^([1-9]\d{3,11})( \d+)?$/.exec(tokens) ?? [];
  const groupings = [/\B(?=(\d{3})+$)/g, /\B(?=(\d\d)*\d{3}$)/g];
  return whole ? groupings.map((gaps) => whole.replace(gaps, ' ') + rest) : [];
}

/** Card numbers and IBANs are printed in groups of four. */
function asAccountNumber(tokens: string): string[] {
  const joined = tokens.replaceAll(' ', '');
  return /^([a-z]{2}\d\d[a-z\d]{8,30}|\d{12,19})$/.test(joined)
    ? [tokenize(joined.replace(/.{4}/g, '$& ')).trim()]
    : [];
}

/** "email" for e-mail, "obrien" for O'Brien, "dsouza" for D'Souza. */
const withFirstLetterApart = (tokens: string) =>
  /^[delo][a-z]{4,}$/.test(tokens) ? [`${tokens[0]} ${tokens.slice(1)}`] : [];

const spellingsOf = (tokens: string) => [
  ...new Set([tokens, ...asAmount(tokens), ...asAccountNumber(tokens), ...withFirstLetterApart(tokens)]),
];

/** The typed words in order. Punctuation alone is no word. */
export function parseQuery(query: string): Term[] {
  const words = query
    .split(/[\s、，。]+/)
    .map((word) => tokenize(word).trim())
    .filter((tokens) => tokens !== '');
  return words.map((tokens, at) => ({ spellings: spellingsOf(tokens), isPrefix: at === words.length - 1 }));
}

/** The terms side by side, as they were typed. */
export const phraseOf = (terms: readonly Term[]): Term => ({
  spellings: [terms.map(({ spellings }) => spellings[0]).join(' ')],
  isPrefix: terms[terms.length - 1]?.isPrefix ?? false,
});
