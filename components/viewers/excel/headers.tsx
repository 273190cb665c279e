import { StyleSheet, Text, View } from 'react-native';

import { palette } from '@/constants/theme';
import { columnName } from '@/lib/formats/excel/cell-address';
import type { Span } from '@/lib/formats/excel/grid/axis';
import type { Frame } from '@/lib/formats/excel/grid/box-model';
import type { Grid } from '@/lib/formats/excel/grid/grid';

import { mirrorOf } from './cells';
import { Zoomed } from './pane';
import { sheetColors } from './sheet-colors';

const LABEL_SIZE = 12;
const DIGIT_WIDTH = 8;
const COLUMN_HEADER_HEIGHT = 26;
export const rowHeaderWidth = (grid: Grid) => 16 + DIGIT_WIDTH * String(grid.rows.count).length;

interface HeadersProps {
  grid: Grid;
  span: Span;
  /** The stretch of the axis that the strip covers, at 100%. */
  start: number;
  length: number;
  zoom: number;
}

function header(grid: Grid, label: string, frame: Frame) {
  const fits = frame.height >= LABEL_SIZE && frame.width >= label.length * DIGIT_WIDTH;
  return (
    <View key={label} style={[styles.header, frame]}>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, mirrorOf(grid)]}>
        {fits && label}
      </Text>
    </View>
  );
}

export function ColumnHeaders({ grid, span, start, length, zoom }: HeadersProps) {
  const { columns } = grid;
  const strip = { left: start, top: 0, width: length, height: COLUMN_HEADER_HEIGHT };
  return (
    <Zoomed frame={strip} zoom={zoom}>
      {columns.shown(span).map((column) =>
        header(grid, columnName(column), {
          ...strip,
          left: columns.start(column),
          width: columns.size(column),
        }),
      )}
    </Zoomed>
  );
}

export function RowHeaders({ grid, span, start, length, zoom }: HeadersProps) {
  const { rows } = grid;
  const strip = { left: 0, top: start, width: rowHeaderWidth(grid), height: length };
  return (
    <Zoomed frame={strip} zoom={zoom}>
      {rows
        .shown(span)
        .map((row) =>
          header(grid, String(row + 1), { ...strip, top: rows.start(row), height: rows.size(row) }),
        )}
    </Zoomed>
  );
}

export function HeaderCorner({ grid, zoom }: Pick<HeadersProps, 'grid' | 'zoom'>) {
  const frame = { left: 0, top: 0, width: rowHeaderWidth(grid), height: COLUMN_HEADER_HEIGHT };
  return (
    <Zoomed frame={frame} zoom={zoom}>
      <View style={[styles.header, frame]} />
    </Zoomed>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: sheetColors.headerLine,
    backgroundColor: palette.surfaceDeep,
  },
  label: { fontSize: LABEL_SIZE, textAlign: 'center', color: sheetColors.headerInk },
});
