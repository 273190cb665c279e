import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Grid } from '@/lib/formats/excel/grid/grid';
import { type AxisWindow, axisWindow } from '@/lib/formats/excel/grid/window';
import type { CellRange } from '@/lib/formats/excel/model';

import { mirrorOf, type OnSelect } from './cells';
import { ColumnHeaders, HeaderCorner, RowHeaders } from './headers';
import { Pane } from './pane';
import { sheetColors } from './sheet-colors';
import { useScrollAxis } from './use-scroll-axis';

function parts({ frozen, drawn, frozenLength, scrollingLength }: AxisWindow) {
  return [
    { span: frozen, start: 0, length: frozenLength },
    { span: drawn, start: frozenLength, length: scrollingLength },
  ] as const;
}

type Part = ReturnType<typeof parts>[number];

interface SheetGridProps {
  grid: Grid;
  zoom: number;
  selected: CellRange | undefined;
  onSelect: OnSelect;
}

export function SheetGrid({ grid, zoom, selected, onSelect }: SheetGridProps) {
  // The window, not the grid's own size: the first frame needs no layout pass, and panes do not unfreeze
  // when the bar with a cell's text opens.
  const { width, height } = useWindowDimensions();
  const across = useScrollAxis('x', zoom);
  const down = useScrollAxis('y', zoom);

  const { frozenRows, frozenColumns } = grid.sheet.view;
  const [topRows, rows] = parts(axisWindow(grid.rows, frozenRows, { length: height, step: down.step, zoom }));
  const [leftColumns, columns] = parts(
    axisWindow(grid.columns, frozenColumns, { length: width, step: across.step, zoom }),
  );
  const shared = { grid, zoom };
  const pane = (rowPart: Part, columnPart: Part) => (
    <Pane
      {...shared}
      rows={rowPart.span}
      columns={columnPart.span}
      frame={{ left: columnPart.start, top: rowPart.start, width: columnPart.length, height: rowPart.length }}
      selected={selected}
      onSelect={onSelect}
    />
  );

  return (
    <View style={[styles.sheet, mirrorOf(grid)]}>
      <View style={styles.row}>
        <View>
          <HeaderCorner {...shared} />
          <RowHeaders {...shared} {...topRows} />
        </View>
        <View>
          <ColumnHeaders {...shared} {...leftColumns} />
          {pane(topRows, leftColumns)}
        </View>
        <View style={styles.clip}>
          <Animated.View style={[styles.strip, { transform: [{ translateX: across.shift }] }]}>
            <ColumnHeaders {...shared} {...columns} />
            {pane(topRows, columns)}
          </Animated.View>
        </View>
      </View>
      <Animated.ScrollView {...down.props} testID="sheet-rows" contentContainerStyle={styles.row}>
        <RowHeaders {...shared} {...rows} />
        {pane(rows, leftColumns)}
        <Animated.ScrollView
          {...across.props}
          testID="sheet-columns"
          horizontal
          showsHorizontalScrollIndicator={false}
        >
          {pane(rows, columns)}
        </Animated.ScrollView>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    // The sheet says which way it runs, whatever the phone's language.
    ...Platform.select({ android: { direction: 'ltr' } }),
    flex: 1,
    overflow: 'hidden',
    backgroundColor: sheetColors.paper,
  },
  row: { flexDirection: 'row' },
  strip: { alignSelf: 'flex-start' },
  clip: { flex: 1, overflow: 'hidden' },
});
