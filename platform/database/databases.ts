import { filesOfDatabase, type Databases } from '@/lib/database/database';

import { fileSystem } from '../file-system';
import { folders } from '../folders';

const folder = () => `${folders.private()}/databases`;

export const databases: Databases = {
  async open(name) {
    const { openDatabaseAsync } = await import('expo-sqlite');
    // By default, closing also finalizes the statements that FTS5 owns, which crashes the app.
    const database = await openDatabaseAsync(
      name,
      { finalizeUnusedStatementsBeforeClosing: false },
      folder(),
    );
    return {
      exec: (sql) => database.execAsync(sql),
      query: (sql, values = []) => database.getAllAsync(sql, values),
      close: () => database.closeAsync(),
    };
  },

  // The library's own delete leaves the log, which holds documents' words.
  async remove(name) {
    for (const file of filesOfDatabase(name)) await fileSystem.removeFile(`${folder()}/${file}`);
  },
};
