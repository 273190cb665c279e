// Which documents hold every typed word, best first. SQLite does it all, off the JavaScript thread.
import type { CacheDatabase } from '@/lib/database/cache-database';

import { phraseOf, type Term } from './query';
import { CHUNK_BITS, CHUNKS_PER_TEXT, TITLE_CHUNK } from './schema';
import { isShortPrefix } from './tokenize';

/** `chunkId` is where the words stand closest together. Null if they are only in the path. */
export type RankedDocument = [path: string, modifiedAt: number, chunkId: number | null];

/** SQLite joins at most 500 selections. Nobody types this many words, but they may be pasted. */
const MAX_TERMS = 32;
/** Counting a word in more chunks than this takes too long, and tells documents apart too little. */
const MAX_SCORED_CHUNKS = 1500;
const DOCUMENTS_PER_ROW = 2000;

/** BM25 adds up to about 20 for each word. */
const POINTS = { phrase: 1000, oneChunk: 100, title: 15, text: 2, path: 1 };

/** Tokens hold only letters and digits, so typed text can't end the quotes. */
const expressionOf = ({ spellings, isPrefix }: Term) =>
  `(${spellings.map((tokens) => `"${tokens}"${isPrefix ? '*' : ''}`).join(' OR ')})`;

const isShort = ({ spellings, isPrefix }: Term) => isPrefix && isShortPrefix(spellings[0]!);

/** The words side by side. A short last word counts only if it is whole, which is much quicker to look up. */
const phraseExpression = (terms: readonly Term[]) =>
  expressionOf({ ...phraseOf(terms), isPrefix: !isShort(terms.at(-1)!) });

/** For each document with a chunk in `table` that matches: the best such chunk, and its points. */
const bestChunks = (table: string, parameter: string, term: string, points: string) => `
  SELECT documents.id AS document, ${term} AS term, chunk, points FROM (
    SELECT rowid >> ${CHUNK_BITS} AS textId, rowid AS chunk,
      max(${points} + ${POINTS.title} * (rowid % ${CHUNKS_PER_TEXT} = ${TITLE_CHUNK})) AS points
    FROM ${table} WHERE ${table} MATCH ${parameter} GROUP BY 1
  ) JOIN documents USING (textId)`;

export async function rankDocuments(
  database: CacheDatabase,
  allTerms: readonly Term[],
): Promise<Iterable<RankedDocument[]>> {
  const terms = allTerms.slice(-MAX_TERMS);
  const values: string[] = [];
  const bind = (value: string) => `?${values.push(value)}`;

  const selections = terms.flatMap((term, at) => {
    const parameter = bind(expressionOf(term));
    const inPath = `SELECT rowid AS document, ${at} AS term, NULL AS chunk, ${POINTS.path} AS points FROM paths WHERE paths MATCH ${parameter}`;
    if (isShort(term))
      return [
        inPath,
        bestChunks('prefixes', bind(expressionOf({ ...term, isPrefix: false })), `${at}`, `${POINTS.text}`),
      ];
    const isCommon = `EXISTS (SELECT 1 FROM words WHERE words MATCH ${parameter} LIMIT 1 OFFSET ${MAX_SCORED_CHUNKS})`;
    return [inPath, bestChunks('words', parameter, `${at}`, `${POINTS.text} - iif(${isCommon}, 0, rank)`)];
  });
  const whole = terms.filter((term) => !isShort(term));
  if (whole.length > 1)
    selections.push(
      bestChunks('words', bind(whole.map(expressionOf).join(' AND ')), 'NULL', `${POINTS.oneChunk}`),
    );
  if (terms.length > 1)
    selections.push(bestChunks('words', bind(phraseExpression(terms)), 'NULL', `${POINTS.phrase}`));

  // With max(), SQLite takes `chunk` from the row that has the maximum.
  const rows = await database.query<{ json: string }>(
    `WITH matches AS (
      SELECT document, chunk, max(points), sum(points) AS total FROM (${selections.join(' UNION ALL ')})
      GROUP BY document HAVING count(DISTINCT term) = ${terms.length}
    ), ranked AS (
      SELECT path, modifiedAt, chunk, row_number() OVER (ORDER BY total DESC, modifiedAt DESC, path) AS position
      FROM matches JOIN documents ON id = document
    )
    SELECT json_group_array(json_array(path, modifiedAt, chunk) ORDER BY position) AS json
    FROM ranked GROUP BY position / ${DOCUMENTS_PER_ROW}`,
    values,
  );
  return (function* () {
    for (const { json } of rows) yield JSON.parse(json) as RankedDocument[];
  })();
}
