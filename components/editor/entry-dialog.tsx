import { create } from 'zustand';

import { ADDED_TEXT_SIZE, INK_COLORS } from '@/constants/ink';
import { fieldChange, keyOfSaved, type Change, type Annotation } from '@/lib/editor-state/changes';
import { noteAnnotation, textAnnotation } from '@/lib/editor-state/new-annotations';
import type { PageFrame } from '@/lib/editor-state/page-frame';
import { FONT_NOTICE, textEditOf, type FormField, type Point, type TextRun } from '@/lib/pdf/edit/edit-op';
import type { EditablePdf } from '@/lib/pdf/edit/editable-pdf';
import { showNotice } from '@/stores/notices';

import { FieldDialog } from './field-dialog';
import { NoteDialog } from './note-dialog';
import { TextDialog, type TextValues } from './text-dialog';

/** What is being typed: a run of the page, a form field, or an annotation that is new at a point or already there. */
export type Entry =
  | { kind: 'run'; run: TextRun }
  | { kind: 'field'; field: FormField }
  | { kind: 'text' | 'note'; at: Point | Annotation };

const NO_PAGE_TEXT = "Words in a scan or a picture can't be changed, but you can add your own.";

/** New text starts in the style last given to added text. The size is as on an A4 page. */
const useLastTextStyle = create(() => ({ size: ADDED_TEXT_SIZE, color: INK_COLORS.Black }));

interface EntryDialogProps {
  pdf: EditablePdf;
  entry: Entry;
  page: number;
  frame: PageFrame;
  hasPageText: boolean;
  onChange: (change: Change) => void;
  onPut: (annotation: Annotation) => void;
  onRemove: (annotations: Annotation[]) => void;
  onClose: () => void;
}

export function EntryDialog({
  pdf,
  entry,
  page,
  frame,
  hasPageText,
  onChange,
  onPut,
  onRemove,
  onClose,
}: EntryDialogProps) {
  const last = useLastTextStyle();

  if (entry.kind === 'field') {
    const fill = async (value: string) => {
      const change = fieldChange(page, entry.field, value);
      await pdf.checkField(change);
      onChange(change);
    };
    return <FieldDialog field={entry.field} onSubmit={fill} onClose={onClose} />;
  }

  if (entry.kind === 'run') {
    const { run } = entry;
    const edit = async (values: TextValues) => {
      const op = textEditOf(page, run, values);
      const { keepsFont, box } = await pdf.checkTextEdit(op);
      // An emptied run keeps its place, so that it can be tapped again.
      const editedBox = values.text.trim() === '' ? undefined : box;
      onChange({ ...op, key: keyOfSaved(page, 'run', run.id), editedBox });
      if (!keepsFont) showNotice(FONT_NOTICE);
    };
    return <TextDialog kind="run" initial={run} onSubmit={edit} onClose={onClose} />;
  }

  const spot = { page, frame, at: entry.at };
  const annotation = 'key' in entry.at ? entry.at : undefined;
  const onDelete =
    annotation &&
    (() => {
      onRemove([annotation]);
      onClose();
    });

  if (entry.kind === 'note') {
    return (
      <NoteDialog
        note={annotation?.type === 'note' ? annotation : undefined}
        onSubmit={(text, color) => onPut(noteAnnotation(spot, text, color))}
        {...{ onDelete, onClose }}
      />
    );
  }

  const startingText =
    annotation?.type === 'textAdd' ? annotation.payload : { text: '', size: last.size * frame.sizeFactor };
  async function add(values: TextValues) {
    onPut(await textAnnotation(pdf, spot, values));
    useLastTextStyle.setState({ size: values.size / frame.sizeFactor, color: values.color });
  }
  return (
    <TextDialog
      kind={annotation ? 'added' : 'new'}
      initial={{ ...startingText, color: annotation?.color ?? last.color, bold: false, italic: false }}
      hint={annotation || hasPageText ? undefined : NO_PAGE_TEXT}
      onSubmit={add}
      {...{ onDelete, onClose }}
    />
  );
}
