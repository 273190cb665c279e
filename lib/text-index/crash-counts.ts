import type { FoundFile } from '@/lib/catalog/document';
import type { CacheDatabase } from '@/lib/database/cache-database';

import { versionKey } from './version-key';

/**
 * How often the app has died while reading each version of a file. A dying app can write nothing, so a
 * crash is stored before each reading, and taken back after it.
 */
export class CrashCounts {
  private counts = new Map<string, number>();
  private readonly reading = new Set<string>();
  private isInBackground = false;
  private saved = '[]';
  private readonly database: CacheDatabase;

  constructor(database: CacheDatabase) {
    this.database = database;
  }

  /** Keeps only the counts of `unread`, so that nothing is left of a file that is gone. */
  async load(unread: readonly FoundFile[]): Promise<void> {
    const [row] = await this.database.query<{ counts: string }>('SELECT json(counts) AS counts FROM crashes');
    this.saved = row?.counts ?? '[]';
    const stored = JSON.parse(this.saved) as [string, number][];
    const wanted = new Set(stored.length > 0 ? unread.map(versionKey) : []);
    this.counts = new Map(stored.filter(([key]) => wanted.has(key)));
    await this.save();
  }

  of = (file: FoundFile) => (this.counts.size === 0 ? 0 : (this.counts.get(versionKey(file)) ?? 0));

  /** For a crash that the app outlived: the PDF engine's. */
  add = (file: FoundFile) => void this.counts.set(versionKey(file), this.of(file) + 1);

  clear = (file: FoundFile) => void this.counts.delete(versionKey(file));

  /** The stored crash is taken back by the next save. */
  async whileReading<T>(file: FoundFile, read: () => Promise<T>): Promise<T> {
    this.reading.add(versionKey(file));
    try {
      await this.save();
      return await read();
    } finally {
      this.reading.delete(versionKey(file));
    }
  }

  /** Android ends apps in the background at will, which is no file's fault. */
  setInBackground(isInBackground: boolean): Promise<void> {
    this.isInBackground = isInBackground;
    return this.save();
  }

  async save(): Promise<void> {
    const counts = new Map(this.counts);
    if (!this.isInBackground) for (const key of this.reading) counts.set(key, (counts.get(key) ?? 0) + 1);
    const json = JSON.stringify([...counts]);
    if (json === this.saved) return;
    this.saved = json;
    await this.database.query('INSERT OR REPLACE INTO crashes VALUES (1, ?)', [json]);
  }
}
