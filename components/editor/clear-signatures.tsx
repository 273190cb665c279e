import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Caption, Label } from '@/components/ui/text';
import { MAX_SAVED_SIGNATURES } from '@/constants/pdf-editor-limits';
import { space } from '@/constants/theme';
import { showError, showNotice } from '@/stores/notices';
import { clearSignatures, loadSignatures, useSignatures } from '@/stores/signatures';

/** For the Settings screen. */
export function ClearSignatures() {
  const count = useSignatures((state) => state.signatures.length);
  const [isAsking, setIsAsking] = useState(false);
  useEffect(() => void loadSignatures(), []);

  function clear() {
    setIsAsking(false);
    clearSignatures().then(() => showNotice('Signatures cleared'), showError);
  }

  return (
    <View style={styles.section}>
      <Label>Signatures</Label>
      <Caption size="md" maxFontSizeMultiplier={1.6}>
        {count === 0
          ? 'You have no saved signatures.'
          : `${count} of ${MAX_SAVED_SIGNATURES} saved, where only this app can read them.`}
      </Caption>
      <Button
        compact
        variant="outlined"
        icon="delete"
        label="Clear signatures"
        disabled={count === 0}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          danger
          title="Clear signatures?"
          message="They are deleted from this phone. PDFs that you have signed stay as they are."
          confirmLabel="Clear"
          onConfirm={clear}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
