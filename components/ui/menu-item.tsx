import { StyleSheet } from 'react-native';

import { palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Label } from './text';

interface MenuItemProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

export function MenuItem({ icon, label, color, onPress }: MenuItemProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <Icon name={icon} color={color ?? palette.blueDeep} />
      <Label size="md" color={color} maxFontSizeMultiplier={1.6} style={styles.label}>
        {label}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: palette.hairline },
  label: { flex: 1 },
});
