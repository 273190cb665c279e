import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Label } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';

interface ToolbarItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Given for an item that is one of a set of tabs. */
  selected?: boolean;
}

export function ToolbarItem({ icon, label, onPress, selected }: ToolbarItemProps) {
  const color = selected ? palette.ground : palette.blueDeep;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.item, pressed && styles.pressed, selected && styles.selected]}
    >
      <Icon name={icon} color={color} />
      <Label size="xs" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Label>
    </Pressable>
  );
}

/** The row along the bottom of the PDF viewer and the editor. */
export function Toolbar({ role, children }: { role: 'toolbar' | 'tablist'; children: ReactNode }) {
  return (
    <View role={role} style={styles.toolbar}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: border.thick, borderTopColor: palette.blue },
  item: {
    // Each takes its label's width first, so that the longest is never cut.
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
  },
  pressed: { backgroundColor: palette.hairline },
  selected: { backgroundColor: palette.blueDeep },
});
