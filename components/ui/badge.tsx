import { StyleSheet, View } from 'react-native';

import { border, corner, palette, space } from '@/constants/theme';

import { Label } from './text';

export function Badge({ label, color = palette.orange }: { label: string; color?: string }) {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Label size="xs" maxFontSizeMultiplier={1.5}>
        {label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.xs,
    borderWidth: border.thin,
    borderColor: palette.text,
    borderRadius: corner.badge,
  },
});
