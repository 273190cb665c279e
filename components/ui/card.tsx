import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { border, corner, hardShadow, palette, space, sunken, type Accent } from '@/constants/theme';

import { Pressable } from './pressable';

interface CardProps {
  children: ReactNode;
  accent?: Accent;
  /** Makes the whole card a button, which `label` names. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, accent = 'blue', onPress, label, style }: CardProps) {
  const appearance = [styles.card, styles[accent], style];
  if (!onPress) return <View style={[appearance, hardShadow(accent)]}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      takesSecondTap="never"
      onPress={onPress}
      style={({ pressed }) => [appearance, (pressed ? sunken : hardShadow)(accent)]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, borderWidth: border.thick, borderRadius: corner.card },
  blue: { borderColor: palette.blue, backgroundColor: palette.ground },
  purple: { borderColor: palette.purple, backgroundColor: palette.surfaceDeep },
});
