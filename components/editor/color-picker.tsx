import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Label } from '@/components/ui/text';
import { border, corner, palette, space, TOUCH_TARGET } from '@/constants/theme';

interface ColorPickerProps {
  /** By name. */
  colors: Record<string, string>;
  /** The colour that the thing had, which stays on offer. */
  original?: string;
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ colors, original, value, onChange }: ColorPickerProps) {
  const isOwn = original !== undefined && !Object.values(colors).includes(original);
  return (
    <View style={styles.picker}>
      <Label aria-hidden>Color</Label>
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {Object.entries(isOwn ? { Original: original, ...colors } : colors).map(([name, color]) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={({ pressed }) => [
              styles.swatch,
              pressed && styles.pressed,
              color === value && styles.chosen,
            ]}
          >
            <View style={[styles.paint, { backgroundColor: color }]} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
    borderWidth: border.thick,
    borderColor: 'transparent',
    borderRadius: corner.control,
  },
  pressed: { backgroundColor: palette.hairline },
  chosen: { borderColor: palette.blue },
  paint: { flex: 1, borderWidth: border.thin, borderColor: palette.text, borderRadius: corner.badge },
});
