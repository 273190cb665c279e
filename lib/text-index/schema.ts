import type { Schema } from '@/lib/database/cache-database';

/** A chunk's id is its text's id, shifted left by this, plus its number in that text. */
export const CHUNK_BITS = 12;
export const CHUNKS_PER_TEXT = 2 ** CHUNK_BITS;
/** The chunk that holds the title. The document's own text follows it. */
export const TITLE_CHUNK = 0;

export const chunkId = (textId: number, number: number) => textId * CHUNKS_PER_TEXT + number;

/** How reading a document ended. Only the first two leave words in the index. */
export type ReadStatus = 'searchable' | 'too-long' | 'no-text' | 'protected' | 'cannot-open' | 'gave-up';

/** FTS5 only splits at spaces: tokenize.ts has done the rest. */
const fullTextTable = (name: string, options = '') => `
  CREATE VIRTUAL TABLE ${name} USING fts5(tokens, tokenize = 'ascii'${options});
  INSERT INTO ${name} (${name}, rank) VALUES ('secure-delete', 1)`;

export const TEXT_INDEX_SCHEMA: Schema = {
  name: 'text-index.db',
  // Raise it when a table, the tokenizer or a reader's text changes. The index is then built anew.
  version: 1,
  // Several chunks fill a page of this size, and little is wasted.
  pageBytes: 16384,
  create: [
    // Files with the same content share a text. It has no key while it is being written or erased.
    'CREATE TABLE texts (id INTEGER PRIMARY KEY, key TEXT, status TEXT, title TEXT, pageCount INTEGER)',
    'CREATE INDEX texts_by_key ON texts (key)',
    `CREATE TABLE documents (id INTEGER PRIMARY KEY, path TEXT UNIQUE, sizeBytes INTEGER, modifiedAt NUMERIC,
      encoding TEXT, textId INTEGER)`,
    'CREATE INDEX documents_by_text ON documents (textId)',
    'CREATE TABLE chunks (id INTEGER PRIMARY KEY, data BLOB)',
    'CREATE TABLE crashes (id INTEGER PRIMARY KEY, counts TEXT)',
    // By chunk id. They keep no copy of the text, so deleting a row takes its tokens again.
    fullTextTable('words', ", content = ''"),
    fullTextTable('prefixes', ", content = '', detail = none, columnsize = 0"),
    // By document id: the file's name and the names of its folders.
    fullTextTable('paths', ', columnsize = 0'),
  ].join(';'),
};
