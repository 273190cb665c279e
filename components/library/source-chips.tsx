import { useRef } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { space } from '@/constants/theme';
import type { SourceGroup } from '@/lib/sources/sources';
import { formatCount } from '@/lib/utils/format';

interface SourceChipsProps {
  sources: readonly SourceGroup<unknown>[];
  /** Of all files in the list. */
  count: number;
  /** Off during a search, where the counts would be taken for counts of matches. */
  showsCounts: boolean;
  chosenId?: string;
  onChoose: (id: string | undefined) => void;
}

export function SourceChips({ sources, count, showsCounts, chosenId, onChoose }: SourceChipsProps) {
  const strip = useRef<ScrollView>(null);
  // Drawn anew, the strip starts at its first chip, and a chosen one out of sight would filter unnoticed.
  const reveal = ({ x }: LayoutRectangle) =>
    strip.current?.scrollTo({ x: Math.max(0, x - 2 * space.xxl), animated: false });
  const chips = [
    { id: undefined, label: 'All', count },
    ...sources.map(({ id, label, files }) => ({ id, label, count: files.length })),
  ];
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Source"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {chips.map(({ id, label, count }) => (
        <Chip
          key={id ?? ''}
          label={showsCounts ? `${label} ${formatCount(count)}` : label}
          isChosen={id === chosenId}
          onLayout={({ nativeEvent }) => id === chosenId && reveal(nativeEvent.layout)}
          onPress={() => onChoose(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs / 2 },
});
