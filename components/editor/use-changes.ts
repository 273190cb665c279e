import { useState } from 'react';

import { withChange, withoutAnnotation, type Change, type Annotation } from '@/lib/editor-state/changes';
import { canRedo, canUndo, NO_HISTORY, present, record, redo, undo } from '@/lib/editor-state/history';

export type ChangeList = ReturnType<typeof useChanges>;

/** The editor's unsaved changes. Undo and redo turn to the page that they alter. */
export function useChanges(turnTo: (page: number) => void) {
  const [history, setHistory] = useState(NO_HISTORY);
  const step = (page: number, next: (changes: readonly Change[]) => readonly Change[]) =>
    setHistory((old) => record(old, { page, changes: next(present(old).changes) }));

  return {
    all: present(history).changes,
    canUndo: canUndo(history),
    canRedo: canRedo(history),
    put: (change: Change) => step(change.page, (changes) => withChange(changes, change)),
    remove: (annotations: readonly Annotation[]) =>
      step(annotations[0]!.page, (changes) => annotations.reduce(withoutAnnotation, changes)),
    undo() {
      turnTo(present(history).page);
      setHistory(undo);
    },
    redo() {
      turnTo(present(redo(history)).page);
      setHistory(redo);
    },
  };
}
