import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Body } from '@/components/ui/text';
import { Highlighted } from '@/components/viewers/find/highlighted';
import { useHighlights } from '@/components/viewers/find/use-find';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { Place } from '@/lib/extract/passage';

interface SheetTabsProps {
  names: string[];
  current: number;
  /** The place of Find's current match, if that is in the current sheet's name. */
  matched: Place | undefined;
  onChoose: (index: number) => void;
}

export function SheetTabs({ names, current, matched, onChoose }: SheetTabsProps) {
  const strip = useRef<ScrollView>(null);
  const starts = useRef<number[]>([]);
  const reveal = (index: number, animated: boolean) =>
    strip.current?.scrollTo({ x: Math.max(0, (starts.current[index] ?? 0) - TOUCH_TARGET), animated });
  useEffect(() => reveal(current, true), [current]);
  const { marksIn } = useHighlights();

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
          onPress={() => onChoose(index)}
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
            <Highlighted text={name} marks={marksIn(name, index === current ? matched : undefined)} />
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
