import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Label } from '@/components/ui/text';
import { space } from '@/constants/theme';

/** Stands in a viewer's place while its file is read. */
export function Opening({ fraction }: { fraction?: number }) {
  return (
    <View style={styles.page}>
      <Label aria-hidden>Opening</Label>
      <ProgressBar label="Opening" fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
});
