import { useEffect, useEffectEvent, useState } from 'react';

import { isKind } from '@/lib/utils/errors';
import { Pacer, type Work } from '@/lib/utils/pacer';
import { fileSystem } from '@/platform/file-system';
import { recordOpened } from '@/stores/library';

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
    fileSystem
      .readAll(path)
      .then((bytes) => readBytes(bytes, { pacer: new Pacer(signal), onProgress }))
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
