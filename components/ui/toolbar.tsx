import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { BottomBar } from './notice-area';
import { Pressable } from './pressable';
import { Label } from './text';

interface ToolbarItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Given for an item that is one of a set of tabs. */
  selected?: boolean;
  /** The action destroys something. */
  danger?: boolean;
  disabled?: boolean;
}

export function ToolbarItem({ icon, label, onPress, selected, danger, disabled }: ToolbarItemProps) {
  const color = selected ? palette.ground : danger ? palette.redDeep : palette.blueDeep;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.item,
        pressed && styles.pressed,
        selected && styles.selected,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
      <Label size="xs" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Label>
    </Pressable>
  );
}

/** A row of actions or tabs along the bottom of a screen. */
export function Toolbar({ role, children }: { role: 'toolbar' | 'tablist'; children: ReactNode }) {
  return (
    <BottomBar role={role} style={styles.toolbar}>
      {children}
    </BottomBar>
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
  disabled: { opacity: 0.35 },
  pressed: { backgroundColor: palette.hairline },
  selected: { backgroundColor: palette.blueDeep },
});
