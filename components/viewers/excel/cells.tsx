import { memo, use } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { Highlighted } from '@/components/viewers/find/highlighted';
import { useHighlights } from '@/components/viewers/find/use-find';
import type { Mark } from '@/lib/find/highlights';
import { cellName } from '@/lib/formats/excel/cell-address';
import type { PaintBox, TextBox } from '@/lib/formats/excel/grid/box-model';
import { mergeBoxes, type NoteBox, rowBoxes } from '@/lib/formats/excel/grid/boxes';
import type { Grid } from '@/lib/formats/excel/grid/grid';
import { CELL_PADDING, indentOf, LINE_SPACING } from '@/lib/formats/excel/grid/metrics';
import type { Border, CellRange, Font } from '@/lib/formats/excel/model';

import { SheetMatchContext } from './match-on-sheet';
import { sheetColors } from './sheet-colors';

export type OnSelect = (row: number, column: number) => void;

/** A right-to-left sheet is drawn mirrored, so whatever is read on it is mirrored back. */
export const mirrorOf = (grid: Grid) => (grid.sheet.view.rightToLeft ? styles.mirrored : undefined);

const VERTICAL = { top: 'flex-start', center: 'center', bottom: 'flex-end' } as const;

const widthOf = (border: Border | undefined) => (border ? (border.thick ? 2 : 1) : 0);

function paintStyle({ frame, fill, borders = {} }: PaintBox): ViewStyle {
  const { left, right, top, bottom } = borders;
  // A left or top border lies on the neighbour's last dp, so that two borders that meet make one line.
  const [outLeft, outTop] = [left ? 1 : 0, top ? 1 : 0];
  return {
    position: 'absolute',
    left: frame.left - outLeft,
    top: frame.top - outTop,
    width: frame.width + outLeft,
    height: frame.height + outTop,
    backgroundColor: fill,
    borderLeftWidth: widthOf(left),
    borderRightWidth: widthOf(right),
    borderTopWidth: widthOf(top),
    borderBottomWidth: widthOf(bottom),
    borderLeftColor: left?.color,
    borderRightColor: right?.color,
    borderTopColor: top?.color,
    borderBottomColor: bottom?.color,
  };
}

function decorationOf({ underline, strike }: Font) {
  if (underline) return strike ? 'underline line-through' : 'underline';
  return strike ? 'line-through' : undefined;
}

const claimTouch = () => true;
const ACTIVATE = [{ name: 'activate' }];

/** Responder props are cheaper than hundreds of Pressables. A drag is taken over by the scroll view. */
function tappable(row: number, column: number, onSelect: OnSelect) {
  const select = () => onSelect(row, column);
  return {
    accessible: true,
    accessibilityHint: cellName(row, column),
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: select,
    onStartShouldSetResponder: claimTouch,
    onResponderRelease: select,
  };
}

function useCellMarks(): (box: TextBox) => readonly Mark[] {
  const { marksIn } = useHighlights();
  const found = use(SheetMatchContext);
  return ({ row, column, text }) => {
    const offset = found?.match.place.row === row ? found.offsets?.[column] : undefined;
    return offset === undefined ? marksIn(text) : marksIn(text, found?.match.place, offset);
  };
}

function cellText(grid: Grid, box: TextBox, marks: readonly Mark[], onSelect: OnSelect) {
  const { row, column, style, align, fontSize, turned } = box;
  const { font } = style;
  const indent = { [align === 'right' ? 'paddingRight' : 'paddingLeft']: CELL_PADDING + indentOf(style) };
  return (
    <View
      key={column}
      {...tappable(row, column, onSelect)}
      style={[
        styles.cell,
        box.frame,
        !turned && indent,
        { justifyContent: VERTICAL[style.verticalAlign] },
        mirrorOf(grid),
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={box.lines}
        style={{
          flexShrink: 0,
          fontSize,
          lineHeight: fontSize * LINE_SPACING,
          color: box.color ?? sheetColors.ink,
          textAlign: align,
          fontWeight: font.bold ? 'bold' : undefined,
          fontStyle: font.italic ? 'italic' : undefined,
          textDecorationLine: decorationOf(font),
          ...(turned && {
            position: 'absolute',
            ...turned.frame,
            maxWidth: turned.frame.width,
            transform: [{ rotate: `${-turned.degrees}deg` }],
          }),
        }}
      >
        <Highlighted text={box.text} marks={marks} />
      </Text>
    </View>
  );
}

interface RowCellsProps {
  grid: Grid;
  row: number;
  firstColumn: number;
  lastColumn: number;
  onSelect: OnSelect;
}

/** Scrolling down draws only the rows that come into sight. */
export const RowCells = memo(function RowCells({
  grid,
  row,
  firstColumn,
  lastColumn,
  onSelect,
}: RowCellsProps) {
  const marksOf = useCellMarks();
  const { paints, texts } = rowBoxes(grid, row, [firstColumn, lastColumn]);
  return (
    <>
      {paints.map((paint) => (
        <View key={paint.column} style={paintStyle(paint)} />
      ))}
      {texts.map((text) => cellText(grid, text, marksOf(text), onSelect))}
    </>
  );
});

interface MergedCellProps {
  grid: Grid;
  merge: CellRange;
  onSelect: OnSelect;
}

export const MergedCell = memo(function MergedCell({ grid, merge, onSelect }: MergedCellProps) {
  const marksOf = useCellMarks();
  const { paint, text } = mergeBoxes(grid, merge);
  const { frame } = paint;
  return (
    <>
      <View style={[styles.overGridLines, { ...frame, width: frame.width - 1, height: frame.height - 1 }]} />
      <View style={paintStyle(paint)} />
      {cellText(grid, text, marksOf(text), onSelect)}
    </>
  );
});

export function NoteMark({ row, column, frame, onSelect }: NoteBox & { onSelect: OnSelect }) {
  return (
    <View
      {...tappable(row, column, onSelect)}
      role="note"
      aria-label={`Note on ${cellName(row, column)}`}
      style={[styles.noted, frame]}
    >
      <View style={styles.noteMark} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', paddingHorizontal: CELL_PADDING, paddingVertical: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
  overGridLines: { position: 'absolute', backgroundColor: sheetColors.paper },
  noted: { position: 'absolute' },
  noteMark: {
    position: 'absolute',
    top: 0,
    right: 1,
    borderTopWidth: 7,
    borderLeftWidth: 7,
    borderTopColor: sheetColors.note,
    borderLeftColor: 'transparent',
  },
});
