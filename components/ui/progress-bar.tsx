import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { palette } from '@/constants/theme';

import { useAnnouncement } from './use-announcement';

/** TalkBack reads a bar only while it has the focus, so each such step is announced. */
const ANNOUNCED_STEP = 25;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Without it the bar only shows that work goes on. */
  fraction?: number;
  height?: number;
}

export function ProgressBar({ label, fraction, height = 8 }: ProgressBarProps) {
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  const step = Math.floor((percent ?? 0) / ANNOUNCED_STEP) * ANNOUNCED_STEP;
  useAnnouncement(step > 0 && step < 100 ? `${label}, ${step}%` : undefined);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      // TalkBack reads a value only with its range.
      {...(percent !== undefined && { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent })}
      style={[styles.frame, { height }]}
    >
      <View aria-hidden style={{ height }}>
        <PaperProgressBar
          indeterminate={fraction === undefined}
          progress={fraction}
          color={palette.purple}
          style={[styles.track, { height }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
  track: { backgroundColor: palette.hairline },
});
