import type { Box, EditablePage, EditOp, SavedNote, SavedStroke, TextRun } from '@/lib/pdf/edit/edit-op';
import type { PreviewItem } from '@/lib/pdf/text/preview';

/** An op, with what the screen keeps beside it. */
export type Change<Op extends EditOp = EditOp> = Op & {
  /** Stays the same when the change is moved or retyped. */
  key: string;
  /** Of added text: how it looks. */
  preview?: PreviewItem[];
  /** Of a text edit: where the run now lies. */
  editedBox?: Box;
};

export type ChangeOf<Type extends EditOp['type']> = Change<Extract<EditOp, { type: Type }>>;

let lastKey = 0;
export const newKey = () => `new ${(lastKey += 1)}`;
/** One run, note or stroke of the file has at most one change. */
export const keyOfSaved = (page: number, kind: 'run' | 'mark', id: string) => `${kind} ${page} ${id}`;

/** Each change takes the place of the one with its key, or else goes on top. */
export function withChange(changes: readonly Change[], change: Change): Change[] {
  const isKnown = changes.some(({ key }) => key === change.key);
  return isKnown ? changes.map((old) => (old.key === change.key ? change : old)) : [...changes, change];
}

/** Takes away a stroke, a note, added text or a signature, whether it is in the file or only in `changes`. */
export function withoutMark(changes: readonly Change[], mark: Mark): Change[] {
  if (mark.savedId === undefined) return changes.filter(({ key }) => key !== mark.key);
  return withChange(changes, erasing(mark, mark.savedId));
}

const erasing = ({ key, page, x, y, w, h, color }: Change, markId: string): ChangeOf<'erase'> => ({
  ...{ key, page, x, y, w, h, color },
  type: 'erase',
  payload: { markId },
});

/** Something that lies on the page and can be touched. `savedId` is set if the file holds it. */
export type Mark = ChangeOf<'ink' | 'note' | 'textAdd' | 'signature'> & { savedId?: string };

const isMark = (change: Change): change is Mark => change.type !== 'textEdit' && change.type !== 'erase';

function markOfSaved(page: number, saved: SavedNote | SavedStroke): Mark {
  const { id, x, y, w, h, color } = saved;
  const common = { key: keyOfSaved(page, 'mark', id), savedId: id, page, x, y, w, h, color };
  return 'points' in saved
    ? { ...common, type: 'ink', payload: saved }
    : { ...common, type: 'note', payload: { text: saved.text, replaces: id } };
}

/** All the marks of a page as they now stand, the topmost last. */
export function marksOn(page: number, content: EditablePage, changes: readonly Change[]): Mark[] {
  const own = changes.filter((change) => change.page === page);
  const changed = new Set(own.map(({ key }) => key));
  const saved = [...content.strokes, ...content.notes].map((item) => markOfSaved(page, item));
  return [...saved.filter(({ key }) => !changed.has(key)), ...own.filter(isMark)];
}

/** The runs of a page as they now read. */
export function runsOn(page: number, content: EditablePage, changes: readonly Change[]): TextRun[] {
  const edits = new Map(changes.map((change) => [change.key, change]));
  return content.runs.map((run) => {
    const edit = edits.get(keyOfSaved(page, 'run', run.id));
    if (edit?.type !== 'textEdit') return run;
    const { text, size, bold, italic } = edit.payload;
    return { ...run, ...edit.editedBox, text, size, bold, italic, color: edit.color };
  });
}

/** What alters the page's picture. The other changes are drawn above it. */
export const pictureChanges = (page: number, changes: readonly Change[]): Change[] =>
  changes.flatMap((change) => {
    if (change.page !== page) return [];
    if (!isMark(change)) return [change];
    return change.savedId === undefined ? [] : [erasing(change, change.savedId)];
  });
