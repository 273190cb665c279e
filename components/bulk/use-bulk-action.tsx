import { useEffect, useRef, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { BulkResult } from '@/lib/bulk/run-bulk';
import { Pacer, type Work } from '@/lib/utils/pacer';
import { showError, showNotice } from '@/stores/notices';

import { FailuresDialog } from './failures-dialog';
import { fileCount, VERBS } from './wording';

type Verb = keyof typeof VERBS;
type State = { verb: Verb } & ({ count: number; percent: number } | { result: BulkResult });

/** Runs an action on several files behind a dialog with progress and Cancel, and then tells what happened. */
export function useBulkAction() {
  const [state, setState] = useState<State>();
  const running = useRef<AbortController>(null);
  const cancel = () => running.current?.abort();
  useEffect(() => () => running.current?.abort(), []);

  /** Gives undefined if the action could not start. The reason has then been shown. `where` ends the notice. */
  async function run(verb: Verb, count: number, action: (work: Work) => Promise<BulkResult>, where?: string) {
    if (running.current) return undefined;
    running.current = new AbortController();
    const onProgress = (fraction: number) => {
      const percent = Math.floor(fraction * 100);
      setState((now) =>
        now && 'percent' in now && now.percent === percent ? now : { verb, count, percent },
      );
    };
    onProgress(0);
    const result = await action({ pacer: new Pacer(running.current.signal), onProgress }).catch(
      (error: unknown) => void showError(error),
    );
    running.current = null;
    setState(result?.failures.length ? { verb, result } : undefined);
    if (result?.failures.length === 0)
      showNotice(
        `${result.wasCancelled ? 'Cancelled. ' : ''}${fileCount(result.done.length)} ${VERBS[verb].done}${where ? ` ${where}` : ''}.`,
      );
    return result;
  }

  const dialog =
    state &&
    ('result' in state ? (
      <FailuresDialog verb={state.verb} result={state.result} onClose={() => setState(undefined)} />
    ) : (
      <Dialog
        title={`${VERBS[state.verb].doing} ${fileCount(state.count)}`}
        ignoresTapOutside
        onDismiss={cancel}
        actions={<Button compact variant="outlined" label="Cancel" onPress={cancel} />}
      >
        <ProgressBar label={VERBS[state.verb].doing} fraction={state.percent / 100} />
      </Dialog>
    ));
  return { run, dialog };
}
