// Loaded when the background queue first gets to the text, never at launch.
import type { TaskContext } from '@/lib/background/queue';
import { countOf } from '@/lib/catalog/catalog';
import { DatabaseResetError } from '@/lib/database/cache-database';
import { IndexingPass, type PassResult } from '@/lib/text-index/indexing-pass';
import { isKind } from '@/lib/utils/errors';
import { extractFileText } from '@/platform/extract-file-text';
import { keepPdfEngineLoaded } from '@/platform/pdf-engine';
import { useSettings } from '@/stores/settings';
import { announceTextChange, textDatabase, useTextIndex } from '@/stores/text-index';

export type IndexingCounts = Pick<PassResult, 'read' | 'skipped'>;

async function runPass(context: TaskContext): Promise<PassResult> {
  const total = countOf(context.index.catalog);
  const pass = new IndexingPass(
    {
      database: textDatabase,
      extract: extractFileText,
      onChange: announceTextChange,
      onUnread: (unread) => useTextIndex.setState({ readCount: Math.max(0, total - unread) }),
    },
    context,
  );
  const releases = [
    keepPdfEngineLoaded(),
    useSettings.subscribe(({ searchInside }) => searchInside || pass.stop()),
    useTextIndex.subscribe(({ isInBackground }, before) => {
      // If this write fails, so does the pass's next one.
      if (isInBackground !== before.isInBackground)
        pass.setInBackground(isInBackground).catch(() => undefined);
    }),
  ];
  try {
    return await pass.run();
  } finally {
    for (const release of releases) release();
  }
}

/** The background task. It gives the counts of the documents that it tried. */
export async function updateTextIndex(context: TaskContext, mayRebuild = true): Promise<IndexingCounts> {
  const isOn = () => useSettings.getState().searchInside;
  try {
    if (!isOn()) return { read: 0, skipped: 0 };
    const { read, skipped, obstacle } = await runPass(context);
    // What is left without an obstacle could not be reached, and no work is waiting for it.
    if (!obstacle && !context.isOutdated())
      useTextIndex.setState({ readCount: countOf(context.index.catalog) });
    useTextIndex.setState({ obstacle });
    return { read, skipped };
  } catch (error) {
    if (error instanceof DatabaseResetError && mayRebuild) return await updateTextIndex(context, false);
    if (!isKind(error, 'no-space')) throw error;
    useTextIndex.setState({ obstacle: 'no-space' });
    // The log's space lets the lists and stars be saved.
    await textDatabase.compact().catch(() => undefined);
    return { read: 0, skipped: 0 };
  } finally {
    // A pass that was ending as the switch went off, or a kill, may have left a database.
    if (!isOn()) await textDatabase.delete();
  }
}
