import { useState } from 'react';

import { FormDialog } from '@/components/ui/form-dialog';
import { TextField } from '@/components/ui/text-field';
import { MARKER_COLORS } from '@/constants/ink';
import type { ChangeOf } from '@/lib/editor-state/changes';

import { ColorPicker } from './color-picker';

interface NoteDialogProps {
  /** Absent for a new note. */
  note?: ChangeOf<'note'>;
  onSubmit: (text: string, color: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function NoteDialog({ note, onSubmit, onDelete, onClose }: NoteDialogProps) {
  const initial = { text: note?.payload.text ?? '', color: note?.color ?? MARKER_COLORS.Yellow };
  const [text, setText] = useState(initial.text);
  const [color, setColor] = useState(initial.color);
  const isChanged = text !== initial.text || color !== initial.color;

  function submit() {
    if (isChanged) onSubmit(text, color);
    onClose();
  }

  return (
    <FormDialog
      title="Sticky note"
      hasInput={isChanged}
      canSubmit={text.trim() !== ''}
      onSubmit={submit}
      {...{ onDelete, onClose }}
    >
      <TextField label="Note" value={text} multiline autoFocus={!note} onChangeText={setText} />
      <ColorPicker colors={MARKER_COLORS} original={initial.color} value={color} onChange={setColor} />
    </FormDialog>
  );
}
