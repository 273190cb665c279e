import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { border, corner, hardShadow, palette, space, sunken, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Pressable, type DoubleTapProps } from './pressable';
import { Label } from './text';

const VARIANTS = {
  filled: { fill: palette.blueDeep, edge: palette.text, ink: palette.ground },
  outlined: { fill: palette.ground, edge: palette.blue, ink: palette.blueDeep },
  danger: { fill: palette.redDeep, edge: palette.text, ink: palette.ground },
  plain: { fill: 'transparent', edge: 'transparent', ink: palette.blueDeep },
};
const DISABLED = { fill: palette.surfaceDeep, edge: palette.hairline, ink: palette.textSoft };

const InRow = createContext(false);

/** Buttons that share the width, and stack when their labels need more of it. The main one comes last. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <InRow value>
      <View style={styles.row}>{children}</View>
    </InRow>
  );
}

interface ButtonProps extends DoubleTapProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  /** Casts a shadow. A filled button does by default. */
  raised?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone is not enough. */
  description?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  compact,
  raised = variant === 'filled',
  disabled,
  description,
  style,
  ...doubleTap
}: ButtonProps) {
  const { fill, edge, ink } = disabled && variant !== 'plain' ? DISABLED : VARIANTS[variant];
  const color = disabled ? DISABLED.ink : ink;
  const isInRow = use(InRow);
  const isRaised = raised && !disabled;
  return (
    <Pressable
      role="button"
      aria-label={description ?? label}
      disabled={disabled}
      {...doubleTap}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        isInRow && styles.inRow,
        { backgroundColor: fill, borderColor: edge },
        edge === palette.text && styles.inked,
        isRaised ? (pressed ? sunken : hardShadow)('blue') : pressed && styles.pressed,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={compact ? 18 : 22} color={color} />}
      <Label size={compact ? 'sm' : 'lg'} color={color} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET + space.sm,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: border.thick,
    borderRadius: corner.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  // A thin black edge parts a blue fill from its blue shadow.
  inked: { borderWidth: border.thin },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md - space.xs },
  inRow: { flexGrow: 1, maxWidth: '100%' },
  pressed: { opacity: 0.6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
