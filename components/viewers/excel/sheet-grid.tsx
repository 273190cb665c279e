import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { stickyRows } from '@/lib/formats/excel/grid/frozen';
import { type Grid, rangeOf, withFrozenColumnsFitted } from '@/lib/formats/excel/grid/grid';
import type { AxisWindow } from '@/lib/formats/excel/grid/window';
import type { CellRange } from '@/lib/formats/excel/model';

import { mirrorOf, type OnSelect } from './cells';
import { ColumnHeaders, HeaderCorner, RowHeaders, rowHeaderWidth } from './headers';
import { MatchBar } from './match-bar';
import { matchOnSheet, SheetMatchContext } from './match-on-sheet';
import { Pane } from './pane';
import { sheetColors } from './sheet-colors';
import type { Landing, SheetPlace } from './sheet-place';
import { useScrollAxis } from './use-scroll-axis';

function parts({ frozen, drawn, frozenLength, scrollingLength }: AxisWindow) {
  return [
    { span: frozen, start: 0, length: frozenLength },
    { span: drawn, start: frozenLength, length: scrollingLength },
  ] as const;
}

type Part = ReturnType<typeof parts>[number];

/** The keyboard covers the lower half of the screen while a query is typed. */
const HEIGHT_IN_SIGHT = 0.3;

interface SheetGridProps {
  grid: Grid;
  zoom: number;
  start: SheetPlace;
  landing: Landing | undefined;
  selected: CellRange | undefined;
  onSelect: OnSelect;
  onMove: (place: Partial<SheetPlace>) => void;
}

export function SheetGrid({
  grid: laidOut,
  zoom,
  start,
  landing,
  selected,
  onSelect,
  onMove,
}: SheetGridProps) {
  // The window, not the grid's own size: the first frame needs no layout pass, and panes do not unfreeze
  // when the bar with a cell's text opens.
  const { width, height } = useWindowDimensions();
  const grid = useMemo(() => withFrozenColumnsFitted(laidOut, width / zoom), [laidOut, width, zoom]);
  const across = useScrollAxis({
    direction: 'x',
    axis: grid.columns,
    frozenInFile: grid.frozenColumns,
    length: width,
    zoom,
    start: Math.min(start.column, grid.sheet.columnCount - 1),
    onMove: (column) => onMove({ column }),
  });
  const sticky = useMemo(
    () => stickyRows(grid.rows, grid.sheet.view.frozenRows, height / zoom),
    [grid, height, zoom],
  );
  const stickyLength = sticky ? grid.rows.size(...sticky) : 0;
  // Follows the top row only among the frozen ones, so that further scrolling redraws nothing.
  const [topRow, setTopRow] = useState(Math.floor(start.row));
  const down = useScrollAxis({
    direction: 'y',
    axis: grid.rows,
    frozenInFile: grid.sheet.view.frozenRows,
    length: height,
    zoom,
    start: Math.min(start.row, grid.sheet.rowCount - 1),
    onMove(row) {
      setTopRow(Math.min(Math.floor(row), grid.sheet.view.frozenRows));
      onMove({ row });
    },
  });

  const roomAcross = width / zoom - rowHeaderWidth(grid) - across.window.frozenLength;
  const roomDown = Math.max(0, (height * HEIGHT_IN_SIGHT) / zoom - down.window.frozenLength / 2);
  const found = useMemo(
    () => landing && matchOnSheet(grid, landing.match, { width: roomAcross, height: roomDown }),
    [grid, landing, roomAcross, roomDown],
  );
  const revealed = useRef<Landing>(undefined);
  useLayoutEffect(() => {
    if (!found || revealed.current === landing) return;
    revealed.current = landing;
    across.reveal(found.frame.left, found.frame.width, roomAcross);
    const covered = Math.min(stickyLength, found.frame.top);
    down.reveal(found.frame.top - covered, found.frame.height + covered, roomDown);
  });

  const [frozenRows, rows] = parts(down.window);
  const isStuck = sticky && topRow >= sticky[0];
  const topRows = isStuck
    ? { span: sticky, start: grid.rows.start(sticky[0]), length: stickyLength }
    : frozenRows;
  const [leftColumns, columns] = parts(across.window);
  const foundRange =
    found &&
    !found.offsets &&
    (grid.merges.at(found.match.place.row, found.column) ?? rangeOf(found.match.place.row, found.column));
  const shared = { grid, zoom };
  const pane = (rowPart: Part, columnPart: Part) => (
    <Pane
      {...shared}
      rows={rowPart.span}
      columns={columnPart.span}
      frame={{ left: columnPart.start, top: rowPart.start, width: columnPart.length, height: rowPart.length }}
      selected={foundRange || selected}
      onSelect={onSelect}
    />
  );

  return (
    <SheetMatchContext value={found}>
      {found && !found.offsets && <MatchBar label={found.label} line={found.match.line} />}
      <View style={[styles.sheet, mirrorOf(grid)]}>
        {/* Sticky rows lie over the scrolling ones, which so keep their place. */}
        <View style={[styles.top, isStuck && { marginBottom: -stickyLength * zoom }]}>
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
    </SheetMatchContext>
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
  top: { flexDirection: 'row', zIndex: 1, backgroundColor: sheetColors.paper },
  row: { flexDirection: 'row' },
  strip: { alignSelf: 'flex-start' },
  clip: { flex: 1, overflow: 'hidden' },
});
