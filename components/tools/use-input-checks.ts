import { useCallback, useEffect, useRef, useState } from 'react';

import { nameOf } from '@/lib/files/paths';
import { aboutInput } from '@/lib/jobs/inputs';
import { isKind, messageOf } from '@/lib/utils/errors';
import { Pacer, type Work } from '@/lib/utils/pacer';
import { progressStep } from '@/lib/utils/progress';

const PROGRESS_STEPS = 20;

/** Checks picked files one by one, with progress, Cancel, and a message for each that is turned down. */
export function useInputChecks() {
  const [name, setName] = useState<string>();
  const [fraction, setFraction] = useState(0);
  const [failures, setFailures] = useState<string[]>([]);
  const running = useRef<AbortController>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const checkEach = useCallback(
    async <T extends { path: string }>(files: T[], check: (file: T, work: Work) => Promise<void>) => {
      const { signal } = (running.current = new AbortController());
      const onProgress = (done: number) => setFraction(Math.floor(done * PROGRESS_STEPS) / PROGRESS_STEPS);
      const work = { pacer: new Pacer(signal), onProgress };
      setFailures([]);
      for (const [index, file] of files.entries()) {
        if (signal.aborted) break;
        setName(nameOf(file.path));
        onProgress(index / files.length);
        await check(file, progressStep(work, index, files.length)).catch((error: unknown) => {
          if (isKind(error, 'cancelled')) return;
          const message = messageOf(aboutInput(file.path, error));
          setFailures((earlier) => [...earlier, message]);
        });
      }
      setName(undefined);
      setFraction(0);
    },
    [],
  );

  return {
    reading: name === undefined ? null : { name, fraction, cancel },
    failures,
    clearFailures: () => setFailures([]),
    checkEach,
  };
}
