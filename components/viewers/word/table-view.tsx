import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { columnEdges, fitColumns } from '@/lib/formats/word/column-widths';
import { isLinedUp } from '@/lib/formats/word/lined-up-rows';
import type { Block, Table } from '@/lib/formats/word/model';
import { withoutBlankRuns } from '@/lib/formats/word/screen-items';
import { fitTabColumns, TAB_GAP_PT, type TabTable } from '@/lib/formats/word/tab-columns';

import { type Frame, LINE_COLOR } from './frame';
import { LinkedScroll } from './linked-scroll';

const CELL_PADDING_PT = 3.5;
const LINE = 1;

/** Every piece of a table needs the same edges, which are slow to compute. */
const fitted = new WeakMap<Table, { availablePt: number; edges: number[] }>();

const isTabTable = (table: Table): table is TabTable => 'unwrappedPt' in table;

function edgesOf(table: Table, availablePt: number): number[] {
  const known = fitted.get(table);
  if (known?.availablePt === availablePt) return known.edges;
  const edges = columnEdges(
    isTabTable(table)
      ? fitTabColumns(table, availablePt)
      : fitColumns(table, availablePt, CELL_PADDING_PT + LINE),
  );
  fitted.set(table, { availablePt, edges });
  return edges;
}

interface TableViewProps {
  table: Table;
  frame: Frame;
  /** The rows to draw, when the table comes in pieces. */
  from?: number;
  to?: number;
  Content: ComponentType<{ blocks: Block[]; frame: Frame }>;
}

export function TableView({ table, frame, from = 0, to = Infinity, Content }: TableViewProps) {
  const edges = edgesOf(table, (frame.width - LINE) / frame.scale).map((edge) =>
    Math.round(edge * frame.scale),
  );
  const width = edges[edges.length - 1]! + LINE;
  // Columns made with tabs stand flush with the text around them.
  const isFlush = isTabTable(table);
  const [paddingStart, paddingEnd] = isFlush ? [0, TAB_GAP_PT] : [CELL_PADDING_PT, CELL_PADDING_PT];
  const line = table.hasBorders ? LINE : 0;
  const [start, end] = table.isRightToLeft ? ['Right', 'Left'] : ['Left', 'Right'];

  const rows = table.rows.slice(from, to).map((row, offset) => {
    const { cells } = row;
    const keepsLines = isLinedUp(row);
    const isLastRow = from + offset === table.rows.length - 1;
    return (
      <View key={offset} style={{ width, flexDirection: table.isRightToLeft ? 'row-reverse' : 'row' }}>
        {cells.map(({ column, span, continuesAbove, blocks, shading = frame.shading }, index) => {
          const previous = cells[index - 1];
          const isLast = index === cells.length - 1;
          const cellWidth = edges[column + span]! - edges[column]!;
          const style = {
            width: cellWidth + (isLast ? line : 0),
            [`margin${start}`]: edges[column]! - (previous ? edges[previous.column + previous.span]! : 0),
            [`padding${start}`]: paddingStart * frame.scale,
            [`padding${end}`]: paddingEnd * frame.scale,
            paddingVertical: isFlush ? 0 : 2,
            backgroundColor: shading,
            [`border${start}Width`]: line,
            [`border${end}Width`]: isLast ? line : 0,
            borderTopWidth: continuesAbove ? 0 : line,
            borderBottomWidth: isLastRow ? line : 0,
          };
          return (
            <View key={index} style={[styles.cell, style]}>
              <Content
                blocks={keepsLines ? blocks : withoutBlankRuns(blocks)}
                frame={{
                  ...frame,
                  shading,
                  width: Math.max(cellWidth - (paddingStart + paddingEnd) * frame.scale - line, 1),
                }}
              />
            </View>
          );
        })}
      </View>
    );
  });

  return (
    <View style={!isFlush && [from === 0 && styles.first, to >= table.rows.length && styles.last]}>
      {width > frame.width + LINE ? (
        <LinkedScroll group={table} width={frame.width} hasBar={to >= table.rows.length}>
          {rows}
        </LinkedScroll>
      ) : (
        rows
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { paddingTop: space.xs },
  last: { paddingBottom: space.xs },
  cell: { borderColor: LINE_COLOR },
});
