import { ADDED_TEXT_SIZE, INK_COLORS } from '@/constants/ink';
import { keyOfSaved, type Change, type Mark } from '@/lib/editor-state/changes';
import { noteMark, textMark } from '@/lib/editor-state/new-marks';
import type { PageFrame } from '@/lib/editor-state/page-frame';
import { FONT_NOTICE, textEditOf, type Point, type TextRun } from '@/lib/pdf/edit/edit-op';
import type { EditablePdf } from '@/lib/pdf/edit/editable-pdf';
import { showNotice } from '@/stores/notices';

import { NoteDialog } from './note-dialog';
import { TextDialog, type TextValues } from './text-dialog';

/** What is being typed: a run of the page, or a mark that is new at a point or already there. */
export type Entry = { kind: 'run'; run: TextRun } | { kind: 'text' | 'note'; at: Point | Mark };

interface EntryDialogProps {
  pdf: EditablePdf;
  entry: Entry;
  page: number;
  frame: PageFrame;
  onEditRun: (change: Change) => void;
  onPut: (mark: Mark) => void;
  onRemove: (marks: Mark[]) => void;
  onClose: () => void;
}

export function EntryDialog({
  pdf,
  entry,
  page,
  frame,
  onEditRun,
  onPut,
  onRemove,
  onClose,
}: EntryDialogProps) {
  if (entry.kind === 'run') {
    const { run } = entry;
    const edit = async (values: TextValues) => {
      const op = textEditOf(page, run, values);
      const { keepsFont, box } = await pdf.checkTextEdit(op);
      // An emptied run keeps its place, so that it can be tapped again.
      const editedBox = values.text.trim() === '' ? undefined : box;
      onEditRun({ ...op, key: keyOfSaved(page, 'run', run.id), editedBox });
      if (!keepsFont) showNotice(FONT_NOTICE);
    };
    return <TextDialog kind="run" initial={run} onSubmit={edit} onClose={onClose} />;
  }

  const spot = { page, frame, at: entry.at };
  const mark = 'key' in entry.at ? entry.at : undefined;
  const onDelete =
    mark &&
    (() => {
      onRemove([mark]);
      onClose();
    });

  if (entry.kind === 'note') {
    return (
      <NoteDialog
        note={mark?.type === 'note' ? mark : undefined}
        onSubmit={(text, color) => onPut(noteMark(spot, text, color))}
        {...{ onDelete, onClose }}
      />
    );
  }

  const typed = mark?.type === 'textAdd' ? mark.payload : { text: '', size: ADDED_TEXT_SIZE * frame.bigness };
  return (
    <TextDialog
      kind={mark ? 'added' : 'new'}
      initial={{ ...typed, color: mark?.color ?? INK_COLORS.Black, bold: false, italic: false }}
      onSubmit={async (values) => onPut(await textMark(pdf, spot, values))}
      {...{ onDelete, onClose }}
    />
  );
}
