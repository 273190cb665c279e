import { StyleSheet, View } from 'react-native';

import { useIndexingStatus } from '@/components/text-index/use-indexing-status';
import { Button } from '@/components/ui/button';
import { BottomBar } from '@/components/ui/notice-area';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Body, Caption, Label } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { border, palette, space } from '@/constants/theme';
import { formatCount } from '@/lib/utils/format';
import { quickRefreshLibrary } from '@/services/launch';
import { stopScan, useScan } from '@/stores/scan';
import { useSettings } from '@/stores/settings';

const PARTIAL = 'Scan stopped. Some documents are not listed yet.';

function Scanning() {
  const foundCount = useScan((scan) => scan.foundCount);
  useAnnouncement('Scanning');
  return (
    <BottomBar style={styles.strip}>
      <ProgressBar label="Scanning" height={border.thick} />
      <View style={styles.line}>
        <Label maxFontSizeMultiplier={1.5} style={styles.words}>
          Scanning · {formatCount(foundCount)} found
        </Label>
        <Button compact variant="plain" label="Stop" description="Stop scanning" onPress={stopScan} />
      </View>
    </BottomBar>
  );
}

function Stopped() {
  useAnnouncement(PARTIAL);
  return (
    <BottomBar style={[styles.strip, styles.line, styles.stopped]}>
      <Body size="sm" maxFontSizeMultiplier={1.3} style={styles.words}>
        {PARTIAL}
      </Body>
      <Button
        compact
        variant="plain"
        label="Go on"
        description="Go on scanning"
        onPress={quickRefreshLibrary}
      />
    </BottomBar>
  );
}

function Reading({ isSearching }: { isSearching: boolean }) {
  const status = useIndexingStatus(isSearching);
  return (
    status && (
      <BottomBar style={styles.reading}>
        <Caption maxFontSizeMultiplier={1.5}>{status}</Caption>
      </BottomBar>
    )
  );
}

/** Shown while the lists or the text index are incomplete. It sits below the list, so rows never move when it comes or goes. */
export function ScanStrip({ isSearching }: { isSearching: boolean }) {
  const isScanning = useScan(({ status, isQuick }) => status === 'scanning' && !isQuick);
  const isPartial = useScan(({ status, isPartial }) => status === 'idle' && isPartial);
  const isGranted = useSettings((settings) => settings.permission === 'granted');
  if (isGranted && isScanning) return <Scanning />;
  return (
    <>
      <Reading isSearching={isSearching} />
      {isGranted && isPartial && <Stopped />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: palette.surfaceDeep },
  reading: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: border.thin,
    borderTopColor: palette.purple,
  },
  stopped: { borderTopWidth: border.thick, borderTopColor: palette.orange },
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.xs },
  words: { flex: 1 },
});
