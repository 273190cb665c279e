import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Label } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { tick } from '@/platform/haptics';

/** From this width a tab's icon stands beside its label, which leaves a turned phone more rows. */
const WIDTH_FOR_ONE_LINE = 560;

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const isWide = useWindowDimensions().width >= WIDTH_FOR_ONE_LINE;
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
            style={({ pressed }) => [
              styles.tab,
              isWide && styles.oneLine,
              focused && styles.focused,
              pressed && styles.pressed,
            ]}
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
  oneLine: { minHeight: TOUCH_TARGET, flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  focused: { borderBottomColor: palette.blue },
  pressed: { backgroundColor: palette.surfaceDeep },
});
