import { type ReactNode, use } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import type { Mark } from '@/lib/find/highlights';
import type { Paragraph } from '@/lib/formats/slides/model';

import { Highlighted } from '../find/highlighted';
import { linesOf, type Stretch, tabColumns } from './paragraph-lines';
import { drawnRun, drawnSize } from './run-style';
import { ParagraphMarks } from './slide-find';

interface ParagraphsProps {
  paragraphs: Paragraph[];
  /** The width that lines may take. */
  room: number;
  /** Below 1 for text that is made smaller to fit its box. */
  shrink?: number;
}

/** An en space is half as wide as its type is high. */
const firstLineIndent = ({ indent, firstIndent, runs }: Paragraph) =>
  '\u2002'.repeat(Math.min(40, Math.round((2 * Math.max(0, firstIndent - indent)) / runs[0]!.size)));

interface StretchProps {
  stretch: Stretch;
  marks: readonly Mark[];
  shrink: number;
  style: TextStyle;
  /** Goes before the text. */
  children?: ReactNode;
}

function StretchView({ stretch: { start, runs }, marks, shrink, style, children }: StretchProps) {
  const pieces: ReactNode[] = [];
  let from = start;
  for (const run of runs) {
    const { text, style: type } = drawnRun(run, shrink);
    pieces.push(
      <Text key={from} style={type}>
        <Highlighted text={text} marks={marks} from={from} />
      </Text>,
    );
    from += run.text.length;
  }
  return (
    <Text
      allowFontScaling={false}
      textBreakStrategy="simple"
      style={[styles.text, { fontSize: drawnSize(runs[0]!, shrink), minHeight: style.lineHeight }, style]}
    >
      {children}
      {pieces}
    </Text>
  );
}

interface ParagraphProps {
  paragraph: Paragraph;
  room: number;
  shrink: number;
  isFirst: boolean;
}

function ParagraphView({ paragraph, room, shrink, isFirst }: ParagraphProps) {
  const { marker, align, indent, firstIndent, isRightToLeft } = paragraph;
  const shared = { marks: use(ParagraphMarks)(paragraph), shrink };
  const bullet = marker && drawnRun(marker, shrink);
  const lines = linesOf(paragraph);
  const side = isRightToLeft ? 'right' : 'left';
  // A marker hangs in the margin only beside text that starts at that margin.
  const isHanging = bullet && (align === 'justify' || align === side);
  const margin = Math.min(indent, firstIndent);
  const hang = Math.abs(indent - firstIndent);

  const drawnLines = lines.map((line, index) => {
    const lineHeight = line.height * shrink;
    const columns = tabColumns(line, paragraph, [margin + (isHanging ? hang : 0), room], shrink);
    if (columns) {
      return (
        <View key={index} style={styles.row}>
          {columns.map(({ width, ...column }) => (
            <StretchView
              {...shared}
              key={column.start}
              stretch={column}
              style={width === undefined ? { lineHeight, flex: 1 } : { lineHeight, minWidth: width }}
            />
          ))}
        </View>
      );
    }
    const opening = bullet
      ? !isHanging && <Text style={bullet.style}>{`${bullet.text} `}</Text>
      : firstLineIndent(paragraph);
    return (
      <StretchView {...shared} key={index} stretch={line} style={{ lineHeight, textAlign: align }}>
        {index === 0 && opening}
      </StretchView>
    );
  });

  return (
    <View
      style={{
        flexDirection: isRightToLeft ? 'row-reverse' : 'row',
        [isRightToLeft ? 'paddingRight' : 'paddingLeft']: margin,
        marginTop: isFirst ? 0 : paragraph.spaceBefore * shrink,
        marginBottom: paragraph.spaceAfter * shrink,
      }}
    >
      {isHanging && (
        <Text
          allowFontScaling={false}
          style={[
            bullet.style,
            styles.text,
            { lineHeight: lines[0]!.height * shrink, minWidth: hang, textAlign: side },
          ]}
        >
          {`${bullet.text}\u2009`}
        </Text>
      )}
      <View style={styles.filling}>{drawnLines}</View>
    </View>
  );
}

/** Laid out at one unit to a point. The caller scales them, so lines break alike at every size. */
export function Paragraphs({ paragraphs, room, shrink = 1 }: ParagraphsProps) {
  return paragraphs.map((paragraph, index) => (
    <ParagraphView key={index} paragraph={paragraph} room={room} shrink={shrink} isFirst={index === 0} />
  ));
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  filling: { flex: 1 },
  row: { flexDirection: 'row' },
});
