// Which documents hold every typed word, best first. SQLite does it all, off the JavaScript thread.
import type { CacheDatabase } from '@/lib/database/cache-database';

import { phraseOf, type Term } from './query';
import { isShortPrefix } from './tokenize';

/** `chunkId` is where the words stand closest together. Null if they are only in the title and the path. */
export type RankedDocument = [path: string, modifiedAt: number, chunkId: number | null];

/** SQLite joins at most 500 selections. Nobody types this many words, but they may be pasted. */
const MAX_TERMS = 64;
/** Scoring a word that is in more chunks than this takes too long, and tells documents apart too little. */
const MAX_SCORED_CHUNKS = 1500;
/** FTS5 gathers all the words with a prefix anew for each use, so one this short is used only once. */
const LONGEST_COSTLY_PREFIX = 3;
const JSON_SLICE_CHARACTERS = 100_000;

/** BM25 adds up to about 20 for each word. */
const POINTS = { phrase: 1000, oneChunk: 100, title: 15, text: 2, path: 1 };

/** Tokens hold only letters and digits, so typed text can't end the quotes. */
const expressionOf = ({ spellings, isPrefix }: Term) =>
  `(${spellings.map((tokens) => `"${tokens}"${isPrefix ? '*' : ''}`).join(' OR ')})`;

const isCostly = ({ spellings, isPrefix }: Term) => isPrefix && spellings[0]!.length <= LONGEST_COSTLY_PREFIX;
const asWholeWord = (term: Term): Term => ({ ...term, isPrefix: false });

/** Selections of (document, term, chunk, points). Those with a `term` find a typed word, and the rest add points. */
class Selections {
  readonly sql: string[] = [];
  readonly values: string[] = [];

  bind = (term: Term | string) =>
    `?${this.values.push(typeof term === 'string' ? term : expressionOf(term))}`;

  inLabels(term: number, parameter: string): void {
    this.sql.push(`SELECT rowid / 2 AS document, ${term} AS term, NULL AS chunk,
      iif(rowid % 2, ${POINTS.title}, ${POINTS.path}) AS points FROM labels WHERE labels MATCH ${parameter}`);
  }

  /** Each document's best chunk. With max(), SQLite takes the other columns from the row that has it. */
  inChunks(term: number | null, parameter: string, points: number | string, table = 'words'): void {
    this.sql.push(`SELECT documents.id, ${term}, chunk, points FROM (
      SELECT textId, id AS chunk, max(${points}) AS points
      FROM ${table} CROSS JOIN chunks ON id = ${table}.rowid WHERE ${table} MATCH ${parameter} GROUP BY textId
    ) JOIN documents USING (textId)`);
  }
}

async function areCommon(database: CacheDatabase, terms: readonly Term[]): Promise<boolean[]> {
  const rows = await database.query<{ isCommon: number }>(
    `SELECT EXISTS (SELECT 1 FROM words WHERE words MATCH value LIMIT 1 OFFSET ${MAX_SCORED_CHUNKS}) AS isCommon
    FROM json_each(?)`,
    [JSON.stringify(terms.map(expressionOf))],
  );
  return rows.map(({ isCommon }) => isCommon === 1);
}

async function selectionsFor(database: CacheDatabase, terms: readonly Term[]): Promise<Selections> {
  const scored = terms.map((term) => (isCostly(term) ? asWholeWord(term) : term));
  const common = await areCommon(database, scored);
  const select = new Selections();
  terms.forEach((term, at) => {
    const parameter = select.bind(term);
    const points = common[at] ? POINTS.text : `${POINTS.text} - rank`;
    select.inLabels(at, parameter);
    if (!isCostly(term)) return select.inChunks(at, parameter, points);
    const whole = scored[at]!;
    if (isShortPrefix(term.spellings[0]!)) select.inChunks(at, select.bind(whole), POINTS.text, 'prefixes');
    else select.inChunks(at, parameter, POINTS.text);
    if (!common[at]) select.inChunks(null, select.bind(whole), points);
  });
  if (terms.length === 1) return select;
  select.inChunks(null, select.bind(phraseOf(scored)), POINTS.phrase);
  if (common.includes(false))
    select.inChunks(null, select.bind(scored.map(expressionOf).join(' AND ')), POINTS.oneChunk);
  return select;
}

/** Parsing a long list at once would hold up the screen. */
function* parseInSlices(lines: string): Generator<RankedDocument[]> {
  for (let from = 0; from < lines.length;) {
    const end = lines.indexOf(',\n', from + JSON_SLICE_CHARACTERS);
    yield JSON.parse(`[${end < 0 ? lines.slice(from) : lines.slice(from, end)}]`) as RankedDocument[];
    from = end < 0 ? lines.length : end + 2;
  }
}

/** As one text, since each row that crosses from native code costs more than parsing it. */
export async function rankDocuments(
  database: CacheDatabase,
  queryTerms: readonly Term[],
): Promise<Iterable<RankedDocument[]>> {
  const terms = queryTerms.slice(-MAX_TERMS);
  const { sql, values } = await selectionsFor(database, terms);
  const [row] = await database.query<{ lines: string | null }>(
    `SELECT group_concat(json_array(path, modifiedAt, chunk), ',' || char(10) ORDER BY total DESC, modifiedAt DESC, path) AS lines
    FROM (
      SELECT document, chunk, max(points * (chunk NOT NULL)), sum(points) AS total FROM (${sql.join(' UNION ALL ')})
      GROUP BY document HAVING count(DISTINCT term) = ${terms.length}
    ) JOIN documents ON id = document`,
    values,
  );
  return parseInSlices(row?.lines ?? '');
}
