import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Caption, Label } from './text';

/** A turned phone gets two columns, so that the last items are not out of sight. */
export function Menu({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  return (
    <View style={styles.menu}>
      {Children.map(
        children,
        (item) => item && <View style={{ width: width > height ? '50%' : '100%' }}>{item}</View>,
      )}
    </View>
  );
}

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
  menu: { flexDirection: 'row', flexWrap: 'wrap' },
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
