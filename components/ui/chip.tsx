import { StyleSheet, View, type ViewProps } from 'react-native';

import { border, corner, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Pressable } from './pressable';
import { Label } from './text';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}

/** One of a row of filters. It is drawn lower than the area that takes the tap. */
export function Chip({ label, isChosen, onPress, onLayout }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, pressed && styles.pressed, isChosen && styles.chosen]}>
          <Label color={isChosen ? palette.ground : palette.blueDeep} maxFontSizeMultiplier={1.3}>
            {label}
          </Label>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: border.thin,
    borderColor: palette.blue,
    borderRadius: corner.control,
  },
  pressed: { backgroundColor: palette.hairline },
  chosen: { borderColor: palette.blueDeep, backgroundColor: palette.blueDeep },
});
