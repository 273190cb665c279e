import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormDialog } from '@/components/ui/form-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorText } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { INK_COLORS } from '@/constants/ink';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/constants/pdf-edit-limits';
import { space } from '@/constants/theme';
import type { TextStyle } from '@/lib/pdf/edit/edit-op';

import { ColorPicker } from './color-picker';
import { useSubmission } from './use-submission';

export interface TextValues extends TextStyle {
  text: string;
  color: string;
}

interface TextDialogProps {
  /** A run is one line of the page's own text, which can also be bold or italic, or be emptied. */
  kind: 'run' | 'new' | 'added';
  initial: TextValues;
  hint?: string;
  /** If it fails, the dialog stays and says why. */
  onSubmit: (values: TextValues) => Promise<void>;
  onDelete?: () => void;
  onClose: () => void;
}

export function TextDialog({ kind, initial, hint, onSubmit, onDelete, onClose }: TextDialogProps) {
  const initialSize = `${Number(initial.size.toFixed(1))}`;
  const [values, setValues] = useState(initial);
  const [sizeText, setSizeText] = useState(initialSize);
  const { problem, isBusy, submit } = useSubmission(onSubmit, onClose);
  const change = (changes: Partial<TextValues>) => setValues({ ...values, ...changes });

  const size = sizeText === initialSize ? initial.size : Number(sizeText.replace(',', '.'));
  const isSizeValid = size === initial.size || (size >= MIN_TEXT_SIZE && size <= MAX_TEXT_SIZE);
  const isChanged = JSON.stringify({ ...values, size }) !== JSON.stringify(initial);
  const canSubmit = !isBusy && isSizeValid && (kind === 'run' || values.text.trim() !== '');

  return (
    <FormDialog
      title={kind === 'new' ? 'Add text' : 'Edit text'}
      hasInput={isChanged}
      onSubmit={() => (isChanged ? submit({ ...values, size }) : onClose())}
      {...{ canSubmit, onDelete, onClose }}
    >
      <TextField
        label="Text"
        value={values.text}
        hint={hint}
        error={problem}
        multiline
        autoFocus
        submitBehavior={kind === 'run' ? 'blurAndSubmit' : 'newline'}
        style={styles.text}
        onChangeText={(text) => change({ text: kind === 'run' ? text.replace(/[\r\n]+/g, ' ') : text })}
      />
      <View style={styles.row}>
        <View style={styles.size}>
          <TextField label="Size" value={sizeText} inputMode="decimal" onChangeText={setSizeText} />
        </View>
        {kind === 'run' && (
          <>
            <IconButton
              outlined
              icon="format-bold"
              label="Bold"
              selected={values.bold}
              onPress={() => change({ bold: !values.bold })}
            />
            <IconButton
              outlined
              icon="format-italic"
              label="Italic"
              selected={values.italic}
              onPress={() => change({ italic: !values.italic })}
            />
          </>
        )}
      </View>
      {!isSizeValid && <ErrorText>{`Type a size from ${MIN_TEXT_SIZE} to ${MAX_TEXT_SIZE}.`}</ErrorText>}
      <ColorPicker
        colors={INK_COLORS}
        original={initial.color}
        value={values.color}
        onChange={(color) => change({ color })}
      />
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: space.xxl * 2 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  size: { flex: 1 },
});
