import { isSameVersion, type FoundFile } from '@/lib/catalog/document';
import type { CacheDatabase } from '@/lib/database/cache-database';

import type { ReadStatus } from './schema';

/** What reading a document found out, apart from its words. */
export interface TextFacts {
  status: ReadStatus;
  title: string | null;
  pageCount: number | null;
}

/** Null for one whose present version has not been read. */
export async function readFacts(
  database: CacheDatabase,
  files: readonly FoundFile[],
): Promise<(TextFacts | null)[]> {
  const rows = await database.query<TextFacts & FoundFile>(
    `SELECT path, sizeBytes, modifiedAt, status, title, pageCount FROM documents JOIN texts ON texts.id = textId
    WHERE path IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(files.map(({ path }) => path))],
  );
  const byPath = new Map(rows.map((row) => [row.path, row]));
  return files.map((file) => {
    const row = byPath.get(file.path);
    return row && isSameVersion(row, file)
      ? { status: row.status, title: row.title, pageCount: row.pageCount }
      : null;
  });
}
