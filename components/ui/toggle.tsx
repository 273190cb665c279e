import { StyleSheet, View } from 'react-native';

import { border, corner, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Pressable } from './pressable';
import { Label } from './text';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that is on or off. The whole line takes the tap. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.line, pressed && styles.pressed]}
    >
      <Label style={styles.label}>{label}</Label>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: 0.6 },
  label: { flex: 1 },
  track: {
    width: TOUCH_TARGET + space.sm,
    padding: space.xs,
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: corner.control,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.blueDeep, backgroundColor: palette.blueDeep },
  knob: { width: space.md, height: space.md, borderRadius: corner.badge, backgroundColor: palette.textSoft },
  knobOn: { backgroundColor: palette.ground },
});
