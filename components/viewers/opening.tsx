import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { goBack } from '@/components/ui/screen';
import { Label } from '@/components/ui/text';
import { space } from '@/constants/theme';

/** Most files open sooner, and a button that only flashes would be noise. */
const CANCEL_AFTER_MS = 600;

/** Stands in a viewer's place while its file is read. Leaving the screen cancels the reading. */
export function Opening({ fraction }: { fraction?: number }) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), CANCEL_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.page}>
      <View style={styles.half} />
      <Label aria-hidden>Opening</Label>
      <ProgressBar label="Opening" fraction={fraction} />
      <View style={styles.half}>
        {isSlow && (
          <Button compact variant="outlined" label="Cancel" description="Cancel opening" onPress={goBack} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', gap: space.md, paddingHorizontal: space.xxl },
  half: { flex: 1 },
});
