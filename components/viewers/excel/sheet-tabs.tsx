import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { Body } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';

interface SheetTabsProps {
  names: string[];
  current: number;
  onChoose: (index: number) => void;
}

export function SheetTabs({ names, current, onChoose }: SheetTabsProps) {
  const strip = useRef<ScrollView>(null);
  const starts = useRef<number[]>([]);
  const reveal = (index: number, animated: boolean) =>
    strip.current?.scrollTo({ x: Math.max(0, (starts.current[index] ?? 0) - TOUCH_TARGET), animated });

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      aria-label="Sheets"
      showsHorizontalScrollIndicator={false}
    >
      {names.map((name, index) => (
        <Pressable
          key={index}
          role="tab"
          aria-selected={index === current}
          onPress={() => {
            onChoose(index);
            reveal(index, true);
          }}
          onLayout={({ nativeEvent }) => {
            starts.current[index] = nativeEvent.layout.x;
            if (index === current) reveal(index, false);
          }}
          style={({ pressed }) => [
            styles.tab,
            pressed && styles.pressed,
            index === current && styles.current,
          ]}
        >
          <Body
            bold
            size="md"
            numberOfLines={1}
            color={index === current ? palette.ground : palette.blueDeep}
          >
            {name}
          </Body>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRightWidth: border.thin,
    borderRightColor: palette.hairline,
  },
  pressed: { backgroundColor: palette.hairline },
  current: { backgroundColor: palette.blueDeep },
});
