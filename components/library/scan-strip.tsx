import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Label } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import { formatCount } from '@/lib/utils/format';
import { stopScan, useScan } from '@/stores/scan';

/** Shown while a scan runs. It sits below the list, so rows never move under a finger when it comes or goes. */
export function ScanStrip() {
  const { status, foundCount } = useScan();
  if (status !== 'scanning') return null;
  return (
    <View style={styles.strip}>
      <ProgressBar label="Scanning" height={border.thick} />
      <View style={styles.line}>
        <Label maxFontSizeMultiplier={1.5} style={styles.count}>
          Scanning · {formatCount(foundCount)} found
        </Label>
        <Button compact variant="plain" label="Stop" description="Stop scanning" onPress={stopScan} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: palette.surfaceDeep },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.xs },
  count: { flex: 1 },
});
