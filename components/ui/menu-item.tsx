import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Label } from './text';

interface MenuItemProps {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

export function MenuItem({ icon, label, color, onPress }: MenuItemProps) {
  return (
    <TouchableRipple role="button" aria-label={label} onPress={() => onPress()}>
      <View style={styles.item}>
        <Icon name={icon} color={color ?? palette.blueDeep} />
        <Label size="md" color={color} maxFontSizeMultiplier={1.6} style={styles.label}>
          {label}
        </Label>
      </View>
    </TouchableRipple>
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
  label: { flex: 1 },
});
