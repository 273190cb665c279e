import type { Schema } from '@/lib/database/cache-database';

/** How reading a document ended. Only the first two leave words in the index. */
export type ReadStatus = 'searchable' | 'too-long' | 'no-text' | 'protected' | 'cannot-open' | 'gave-up';

export const CHUNK_TOKEN_TABLES = ['words', 'prefixes'] as const;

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
    // Ids without gaps keep FTS5 small. The data is apart, since a search looks up many chunks and reads few.
    'CREATE TABLE chunks (id INTEGER PRIMARY KEY, textId INTEGER)',
    'CREATE INDEX chunks_by_text ON chunks (textId)',
    'CREATE TABLE chunk_data (id INTEGER PRIMARY KEY, data BLOB)',
    'CREATE TABLE crashes (id INTEGER PRIMARY KEY, counts TEXT)',
    // By chunk id. They keep no copy of the text, so deleting a row takes its tokens again.
    fullTextTable('words', ", content = ''"),
    fullTextTable('prefixes', ", content = '', detail = none, columnsize = 0"),
    // Row 2n holds the path of document n, and row 2n + 1 its title.
    fullTextTable('labels', ', columnsize = 0'),
  ].join(';'),
};
