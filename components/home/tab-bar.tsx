import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Label } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import { tick } from '@/platform/haptics';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key]!.options;
        const focused = index === state.index;
        const color = focused ? palette.blueDeep : palette.textSoft;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={focused}
            onPressIn={tick}
            onPress={() => navigation.navigate(route.name)}
            style={({ pressed }) => [styles.tab, focused && styles.focused, pressed && styles.pressed]}
          >
            {tabBarIcon?.({ focused, color, size: 24 })}
            <Label color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Label>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: border.thick, borderBottomColor: palette.blue },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: border.thin,
    paddingVertical: space.xs,
    borderBottomWidth: border.thick,
    borderBottomColor: 'transparent',
  },
  focused: { borderBottomColor: palette.blue },
  pressed: { backgroundColor: palette.surfaceDeep },
});
