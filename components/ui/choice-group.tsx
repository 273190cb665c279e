import { StyleSheet, View } from 'react-native';

import { border, corner, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Pressable } from './pressable';
import { Label } from './text';

export interface Choice<T> {
  value: T;
  label: string;
}

interface ChoiceGroupProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  /** For a bar that is always visible: the label is only spoken, and large text grows less. */
  compact?: boolean;
  value: T;
  onChange: (value: T) => void;
}

/** One of a few values, all visible at once. */
export function ChoiceGroup<T extends string | number | boolean>(props: ChoiceGroupProps<T>) {
  return (
    <View style={styles.group}>
      {!props.compact && <Label aria-hidden>{props.label}</Label>}
      <View role="radiogroup" aria-label={props.label} style={styles.choices}>
        {props.choices.map(({ value, label }) => {
          const isChosen = value === props.value;
          return (
            <Pressable
              key={String(value)}
              role="radio"
              aria-label={label}
              aria-checked={isChosen}
              onPress={() => props.onChange(value)}
              style={({ pressed }) => [styles.choice, pressed && styles.pressed, isChosen && styles.chosen]}
            >
              <Label
                color={isChosen ? palette.ground : palette.blueDeep}
                maxFontSizeMultiplier={props.compact ? 1.3 : undefined}
                style={styles.label}
              >
                {label}
              </Label>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: corner.control,
  },
  pressed: { backgroundColor: palette.hairline },
  chosen: { borderColor: palette.blueDeep, backgroundColor: palette.blueDeep },
  label: { textAlign: 'center' },
});
