import { MAX_UNDO_STEPS } from '@/constants/pdf-editor-limits';

import type { Change } from './changes';

interface Step {
  changes: readonly Change[];
  /** Where the step was made, so that undoing it can show it. */
  page: number;
}

/** One line of undo and redo for every mode. The last of `done` is the present. */
export interface History {
  done: readonly Step[];
  undone: readonly Step[];
}

export const NO_HISTORY: History = { done: [{ changes: [], page: 1 }], undone: [] };

export const present = ({ done }: History) => done[done.length - 1]!;
export const canUndo = ({ done }: History) => done.length > 1;
export const canRedo = ({ undone }: History) => undone.length > 0;

export const record = ({ done }: History, step: Step): History => ({
  done: [...done.slice(-MAX_UNDO_STEPS), step],
  undone: [],
});

export const undo = (history: History): History =>
  canUndo(history)
    ? { done: history.done.slice(0, -1), undone: [present(history), ...history.undone] }
    : history;

export const redo = ({ done, undone }: History): History => ({
  done: [...done, ...undone.slice(0, 1)],
  undone: undone.slice(1),
});
