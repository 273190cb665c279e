import {
  fieldOpOf,
  UNCHECKED,
  type Box,
  type EditablePage,
  type EditOp,
  type FormField,
  type SavedNote,
  type SavedStroke,
  type TextRun,
} from '@/lib/pdf/edit/edit-op';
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
export const keyOfSaved = (page: number, kind: 'run' | 'annotation', id: string) => `${kind} ${page} ${id}`;

/** Each change takes the place of the one with its key, or else goes on top. */
export function withChange(changes: readonly Change[], change: Change): Change[] {
  const isKnown = changes.some(({ key }) => key === change.key);
  return isKnown ? changes.map((old) => (old.key === change.key ? change : old)) : [...changes, change];
}

/** Takes away a stroke, a note, added text or a signature, whether it is in the file or only in `changes`. */
export function withoutAnnotation(changes: readonly Change[], annotation: Annotation): Change[] {
  if (annotation.savedId === undefined) return changes.filter(({ key }) => key !== annotation.key);
  return withChange(changes, erasing(annotation, annotation.savedId));
}

const erasing = ({ key, page, x, y, w, h, color }: Change, annotationId: string): ChangeOf<'erase'> => ({
  ...{ key, page, x, y, w, h, color },
  type: 'erase',
  payload: { annotationId },
});

/** A stroke, note, added text or signature. `savedId` is set if it is already in the file. */
export type Annotation = ChangeOf<'ink' | 'note' | 'textAdd' | 'signature'> & { savedId?: string };

const isAnnotation = (change: Change): change is Annotation =>
  change.type !== 'textEdit' && change.type !== 'erase' && change.type !== 'field';

function annotationOfSaved(page: number, saved: SavedNote | SavedStroke): Annotation {
  const { id, x, y, w, h, color } = saved;
  const common = { key: keyOfSaved(page, 'annotation', id), savedId: id, page, x, y, w, h, color };
  return 'points' in saved
    ? { ...common, type: 'ink', payload: saved }
    : { ...common, type: 'note', payload: { text: saved.text, replaces: id } };
}

/** All the annotations of a page as they now stand, the topmost last. */
export function annotationsOn(page: number, content: EditablePage, changes: readonly Change[]): Annotation[] {
  const own = changes.filter((change) => change.page === page);
  const changed = new Set(own.map(({ key }) => key));
  const saved = [...content.strokes, ...content.notes].map((item) => annotationOfSaved(page, item));
  return [...saved.filter(({ key }) => !changed.has(key)), ...own.filter(isAnnotation)];
}

/** The runs of a page as they now read. Those in a form field are changed through the field. */
export function runsOn(page: number, content: EditablePage, changes: readonly Change[]): TextRun[] {
  const edits = new Map(changes.map((change) => [change.key, change]));
  return content.runs
    .filter((run) => !run.isInField)
    .map((run) => {
      const edit = edits.get(keyOfSaved(page, 'run', run.id));
      if (edit?.type !== 'textEdit') return run;
      const { text, size, bold, italic } = edit.payload;
      return { ...run, ...edit.editedBox, text, size, bold, italic, color: edit.color };
    });
}

/** The fields of a page with their current values. */
export function fieldsOn(content: EditablePage, changes: readonly Change[]): FormField[] {
  const values = new Map<string, string>();
  for (const { type, payload } of changes) if (type === 'field') values.set(payload.fieldId, payload.value);
  return content.fields.map((field) => ({ ...field, value: values.get(field.fieldId) ?? field.value }));
}

export const fieldChange = (page: number, field: FormField, value: string): ChangeOf<'field'> => ({
  ...fieldOpOf(page, field, value),
  key: `field ${field.fieldId}`,
});

/** The value of a check box or radio group after a tap on this button. */
export const toggledValue = ({ value, onState = UNCHECKED, canClear }: FormField) =>
  value === onState && canClear ? UNCHECKED : onState;

/** What alters the page's picture. The other changes are drawn above it. */
export const pictureChanges = (page: number, changes: readonly Change[]): Change[] =>
  changes.flatMap((change) => {
    // A field can show on several pages.
    if (change.page !== page && change.type !== 'field') return [];
    if (!isAnnotation(change)) return [change];
    return change.savedId === undefined ? [] : [erasing(change, change.savedId)];
  });
