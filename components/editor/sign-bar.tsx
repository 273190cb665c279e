import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { Annotation } from '@/lib/editor-state/changes';
import { signatureAnnotation, type Spot } from '@/lib/editor-state/new-annotations';
import { resized } from '@/lib/editor-state/touches';
import type { Point } from '@/lib/pdf/edit/edit-op';
import { loadSignatures } from '@/stores/signatures';

import { SignatureChooser } from './signature-chooser';
import { SignaturePad } from './signature-pad';

const SIZE_STEP = 1.2;

interface SignBarProps {
  /** Where a new signature goes. */
  spot: Spot;
  selected: Annotation | undefined;
  onPut: (annotation: Annotation) => void;
  onRemove: (annotations: Annotation[]) => void;
}

export function SignBar({ spot, selected, onPut, onRemove }: SignBarProps) {
  const [dialog, setDialog] = useState<'choose' | 'draw'>();
  const close = () => setDialog(undefined);
  const add = async () => setDialog((await loadSignatures()).length > 0 ? 'choose' : 'draw');

  function place(strokes: Point[][]) {
    close();
    onPut(signatureAnnotation(spot, strokes));
  }

  return (
    <>
      <Button
        compact
        variant="outlined"
        icon="add"
        label={selected ? 'Add' : 'Add signature'}
        description="Add signature"
        style={styles.add}
        onPress={add}
      />
      {selected && (
        <>
          <IconButton
            icon="close-fullscreen"
            label="Smaller"
            onPress={() => onPut(resized(selected, 1 / SIZE_STEP, spot.frame))}
          />
          <IconButton
            icon="open-in-full"
            label="Larger"
            onPress={() => onPut(resized(selected, SIZE_STEP, spot.frame))}
          />
          <IconButton icon="delete" label="Remove signature" onPress={() => onRemove([selected])} />
        </>
      )}
      {dialog === 'choose' && (
        <SignatureChooser onChoose={place} onDrawNew={() => setDialog('draw')} onClose={close} />
      )}
      {dialog === 'draw' && <SignaturePad onDone={place} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
