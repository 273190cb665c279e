import { StyleSheet, View } from 'react-native';

import { palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Caption, Label } from './text';

interface MenuItemProps {
  icon: IconName;
  label: string;
  /** What the item acts on. */
  note?: string;
  color?: string;
  onPress: () => void;
}

export function MenuItem({ icon, label, note, color, onPress }: MenuItemProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={note}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <Icon name={icon} color={color ?? palette.blueDeep} />
      <View style={styles.label}>
        <Label size="md" color={color} maxFontSizeMultiplier={1.6}>
          {label}
        </Label>
        {note && (
          <Caption numberOfLines={1} maxFontSizeMultiplier={1.6}>
            {note}
          </Caption>
        )}
      </View>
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
