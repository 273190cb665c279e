import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { border, palette } from '@/constants/theme';
import type { Span } from '@/lib/formats/excel/grid/axis';
import type { Frame } from '@/lib/formats/excel/grid/box-model';
import { frameOf, noteBoxes } from '@/lib/formats/excel/grid/boxes';
import type { Grid } from '@/lib/formats/excel/grid/grid';
import type { CellRange } from '@/lib/formats/excel/model';

import { MergedCell, NoteMark, type OnSelect, RowCells } from './cells';
import { DrawingView } from './drawing-view';
import { sheetColors } from './sheet-colors';

interface ZoomedProps {
  /** The part of the content to show, at 100%. */
  frame: Frame;
  zoom: number;
  children: ReactNode;
}

/** Content is laid out once, at 100%, and zoomed by a transform. */
export function Zoomed({ frame: { left, top, width, height }, zoom, children }: ZoomedProps) {
  const transform = [{ scale: zoom }, { translateX: -left }, { translateY: -top }];
  return (
    <View style={[styles.clip, { width: width * zoom, height: height * zoom }]}>
      <View style={[styles.content, { width: left + width, height: top + height, transform }]}>
        {children}
      </View>
    </View>
  );
}

interface PaneProps extends Omit<ZoomedProps, 'children'> {
  grid: Grid;
  rows: Span;
  columns: Span;
  selected: CellRange | undefined;
  onSelect: OnSelect;
}

/** One of the four parts of a sheet that scroll, or stay, together. Only `rows` and `columns` are drawn. */
export function Pane({ grid, rows, columns, frame, zoom, selected, onSelect }: PaneProps) {
  if (frame.width === 0 || frame.height === 0) return null;
  const [[top, bottom], [left, right]] = [rows, columns];
  const drawn = frameOf(grid, { top, left, bottom, right });
  const shownRows = grid.rows.shown(rows);
  return (
    <Zoomed frame={frame} zoom={zoom}>
      {grid.sheet.view.gridLines && (
        <>
          {shownRows.map((row) => (
            <View
              key={row}
              style={[styles.line, { ...drawn, top: grid.rows.start(row + 1) - 1, height: 1 }]}
            />
          ))}
          {grid.columns.shown(columns).map((column) => (
            <View
              key={column}
              style={[styles.line, { ...drawn, left: grid.columns.start(column + 1) - 1, width: 1 }]}
            />
          ))}
        </>
      )}
      {shownRows.map((row) => (
        <RowCells key={row} grid={grid} row={row} firstColumn={left} lastColumn={right} onSelect={onSelect} />
      ))}
      {grid.merges.across(shownRows, columns).map((merge) => (
        <MergedCell key={Object.values(merge).join()} grid={grid} merge={merge} onSelect={onSelect} />
      ))}
      {noteBoxes(grid, shownRows, columns).map((note) => (
        <NoteMark key={`${note.row},${note.column}`} {...note} onSelect={onSelect} />
      ))}
      {grid.sheet.drawings.map(
        (drawing, index) =>
          drawing.top < bottom + 1 &&
          drawing.bottom > top &&
          drawing.left < right + 1 &&
          drawing.right > left && <DrawingView key={index} grid={grid} drawing={drawing} />,
      )}
      {selected && <View style={[styles.selection, frameOf(grid, selected)]} />}
    </Zoomed>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  content: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  line: { position: 'absolute', backgroundColor: sheetColors.gridLine },
  selection: {
    position: 'absolute',
    borderWidth: border.thin,
    borderColor: palette.blue,
    pointerEvents: 'none',
  },
});
