import { StyleSheet, View } from 'react-native';

import type { TableCell, TableItem } from '@/lib/formats/slides/model';

import { Paragraphs } from './paragraphs';
import { ANCHORS } from './text-box';

/** Neighbours each draw the line between them, so both are centred on the edge and coincide. */
function Borders({ borders: { left, top, right, bottom } }: Pick<TableCell, 'borders'>) {
  const half = (width = 0) => -width / 2;
  return (
    <View
      style={{
        position: 'absolute',
        left: half(left?.width),
        top: half(top?.width),
        right: half(right?.width),
        bottom: half(bottom?.width),
        borderLeftWidth: left?.width,
        borderTopWidth: top?.width,
        borderRightWidth: right?.width,
        borderBottomWidth: bottom?.width,
        borderLeftColor: left?.color,
        borderTopColor: top?.color,
        borderRightColor: right?.color,
        borderBottomColor: bottom?.color,
      }}
    />
  );
}

function Cell({ cell: { text, width, fill, borders, spannedHeight } }: { cell: TableCell }) {
  return (
    <View style={{ width, backgroundColor: fill ?? undefined }}>
      <Borders borders={borders} />
      {text && (
        <View
          style={[
            spannedHeight ? { position: 'absolute', width, minHeight: spannedHeight } : styles.filling,
            {
              justifyContent: ANCHORS[text.anchor],
              paddingLeft: text.insets.left,
              paddingTop: text.insets.top,
              paddingRight: text.insets.right,
              paddingBottom: text.insets.bottom,
            },
          ]}
        >
          <Paragraphs paragraphs={text.paragraphs} room={width - text.insets.left - text.insets.right} />
        </View>
      )}
    </View>
  );
}

/** Rows grow with their text, as they do in PowerPoint. */
export function SlideTable({ item: { frame, rows }, scale }: { item: TableItem; scale: number }) {
  const width = rows[0]?.cells.reduce((sum, cell) => sum + cell.width, 0);
  return (
    <View
      style={[styles.table, { left: frame.x * scale, top: frame.y * scale, width, transform: [{ scale }] }]}
    >
      {rows.map(({ minHeight, cells }, row) => (
        // Upper rows lie on top, because the text of a cell that spans rows reaches into those below.
        <View key={row} style={[styles.row, { minHeight, zIndex: rows.length - row }]}>
          {cells.map((cell, column) => (
            <Cell key={column} cell={cell} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { position: 'absolute', transformOrigin: 'left top' },
  row: { flexDirection: 'row' },
  filling: { flexGrow: 1 },
});
