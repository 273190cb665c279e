import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Body } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import { cellName } from '@/lib/formats/excel/cell-address';
import { cellAt, type Grid, noteAt } from '@/lib/formats/excel/grid/grid';

interface CellBarProps {
  grid: Grid;
  row: number;
  column: number;
  onClose: () => void;
}

/** All of a tapped cell's text, which can be copied, and its note. */
export function CellBar({ grid, row, column, onClose }: CellBarProps) {
  const { value, style } = cellAt(grid, row, column);
  const note = noteAt(grid, row, column);
  return (
    <View style={styles.bar} testID="cell-bar">
      <ScrollView
        key={cellName(row, column)}
        tabIndex={0}
        contentContainerStyle={styles.content}
        aria-live="polite"
      >
        <Body bold color={palette.blueDeep}>
          {cellName(row, column)}
        </Body>
        <View style={styles.texts}>
          {value !== null && <Body selectable>{grid.display.fullText(value, style)}</Body>}
          {note && (
            <Body selectable size="md" color={palette.textSoft}>
              Note: {note}
            </Body>
          )}
        </View>
      </ScrollView>
      <IconButton icon="close" label="Close the cell" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    maxHeight: '35%',
    borderTopWidth: border.thin,
    borderTopColor: palette.blue,
    backgroundColor: palette.surface,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingLeft: space.sm,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: space.xs },
});
