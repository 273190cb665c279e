import { StyleSheet, View } from 'react-native';

import { FailureBoundary } from '@/components/ui/failure-boundary';
import { border, palette } from '@/constants/theme';

import type { AdSlot } from './ad-slot';

function Ad({ slot }: { slot: AdSlot }) {
  const ad = slot.render();
  return ad ? (
    <View role="complementary" aria-label="Advertisement" style={styles.area}>
      {ad}
    </View>
  ) : null;
}

/** Takes no space when the slot gives nothing, or throws. */
export function AdBanner({ slot }: { slot: AdSlot }) {
  return (
    <FailureBoundary>
      <Ad slot={slot} />
    </FailureBoundary>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', borderTopWidth: border.thin, borderTopColor: palette.hairline },
});
