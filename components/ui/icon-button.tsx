import { StyleSheet } from 'react-native';

import { border, corner, palette, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Pressable, type DoubleTapProps } from './pressable';

interface IconButtonProps extends DoubleTapProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: string;
  outlined?: boolean;
  /** Given for a button that stays on or off, such as a chosen tool. */
  selected?: boolean;
  /** Like `selected`, where the icon itself shows the state. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color, outlined, selected, checked = selected, disabled } = props;
  const ink = selected ? palette.ground : (color ?? (outlined ? palette.blueDeep : palette.text));
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      subject={props.subject}
      takesSecondTap={props.takesSecondTap}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        outlined && styles.outlined,
        pressed && styles.pressed,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  outlined: { borderWidth: border.thick, borderColor: palette.blue },
  pressed: { backgroundColor: palette.hairline },
  selected: { backgroundColor: palette.blueDeep },
  disabled: { opacity: 0.35 },
});
