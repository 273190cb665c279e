import { useEffect, useEffectEvent, useState } from 'react';

import { isKind } from '@/lib/utils/errors';
import { Pacer, type Work } from '@/lib/utils/pacer';
import { progressRange } from '@/lib/utils/progress';
import { fileSystem } from '@/platform/file-system';
import { recordOpened } from '@/stores/library';

/** The part of the progress bar that reading the bytes fills. */
const STORAGE_SHARE = 0.3;

/**
 * Reads a file whole and turns it into a model. Leaving the screen cancels the work.
 * `progress` is undefined until the reader reports some.
 */
export function useDocumentModel<Model>(
  path: string,
  read: (bytes: Uint8Array, work: Work) => Promise<Model>,
  onFailure: (error: unknown) => void,
): { model?: Model; progress?: number } {
  const [state, setState] = useState<{ path: string; model?: Model; progress?: number }>({ path });
  const readBytes = useEffectEvent(read);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number) =>
      signal.aborted || setState((now) => ({ ...now, path, progress }));
    const work = { pacer: new Pacer(signal), onProgress };
    fileSystem
      .readAll(path, progressRange(work, 0, STORAGE_SHARE))
      .then((bytes) => readBytes(bytes, progressRange(work, STORAGE_SHARE, 1)))
      .then(
        (model) => {
          if (signal.aborted) return;
          setState({ path, model });
          void recordOpened(path);
        },
        (error: unknown) => signal.aborted || isKind(error, 'cancelled') || fail(error),
      );
    return () => controller.abort();
  }, [path]);

  return state.path === path ? state : {};
}
