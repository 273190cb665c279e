import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Body } from '@/components/ui/text';
import { border, corner, palette, space } from '@/constants/theme';
import { strokesOfPath } from '@/lib/editor-state/strokes';
import type { Point } from '@/lib/pdf/edit/edit-op';
import { showError } from '@/stores/notices';
import { pictureOf, removeSignature, useSignatures, type Signature } from '@/stores/signatures';

interface SignatureChooserProps {
  onChoose: (strokes: Point[][]) => void;
  onDrawNew: () => void;
  onClose: () => void;
}

function Thumbnail({ pngPath }: Pick<Signature, 'pngPath'>) {
  const [uri, setUri] = useState<string>();
  useEffect(() => void pictureOf({ pngPath }).then(setUri, showError), [pngPath]);
  return uri && <Image aria-hidden source={{ uri }} resizeMode="contain" style={styles.thumbnail} />;
}

export function SignatureChooser({ onChoose, onDrawNew, onClose }: SignatureChooserProps) {
  const signatures = useSignatures((state) => state.signatures);
  const [toDelete, setToDelete] = useState<Signature>();
  return (
    <Dialog
      title="Your signatures"
      onDismiss={onClose}
      actions={
        <>
          <Button compact variant="outlined" label="Cancel" onPress={onClose} />
          <Button compact label="Draw new" onPress={onDrawNew} />
        </>
      }
    >
      <Body size="md">
        {signatures.length > 0 ? 'Tap one to place it on the page.' : 'You have no saved signatures yet.'}
      </Body>
      {signatures.map((signature, index) => (
        <View key={signature.id} style={styles.row}>
          <Pressable
            role="button"
            aria-label={`Place signature ${index + 1}`}
            onPress={() => onChoose(strokesOfPath(signature.strokesSvg))}
            style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
          >
            <Thumbnail pngPath={signature.pngPath} />
          </Pressable>
          <IconButton
            icon="delete"
            label={`Delete signature ${index + 1}`}
            subject={signature.id}
            onPress={() => setToDelete(signature)}
          />
        </View>
      ))}
      {toDelete && (
        <ConfirmDialog
          danger
          title="Delete this signature?"
          message="It is deleted from this phone. PDFs that you have signed stay as they are."
          confirmLabel="Delete"
          onConfirm={() => {
            setToDelete(undefined);
            removeSignature(toDelete).catch(showError);
          }}
          onCancel={() => setToDelete(undefined)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  choice: {
    flex: 1,
    height: 72,
    padding: space.xs,
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: corner.control,
    backgroundColor: palette.ground,
  },
  pressed: { opacity: 0.6 },
  thumbnail: { flex: 1 },
});
