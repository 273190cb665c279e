import { type ReactNode, use } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';

import type { Mark } from '@/lib/find/highlights';
import type { Paragraph } from '@/lib/formats/slides/model';

import { Highlighted } from '../find/highlighted';
import { drawnRun, drawnSize } from './run-style';
import { ParagraphMarks } from './slide-find';
import { tabColumns } from './tab-columns';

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

/** The paragraph's text from `start` to `end`. */
function styledRuns({ runs }: Paragraph, marks: readonly Mark[], shrink: number, start = 0, end = Infinity) {
  const pieces: ReactNode[] = [];
  let offset = 0;
  for (const run of runs) {
    const part = run.text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
    const from = Math.max(start, offset);
    offset += run.text.length;
    if (part === '') continue;
    const { text, style } = drawnRun({ ...run, text: part }, shrink);
    pieces.push(
      <Text key={from} style={style}>
        <Highlighted text={text} marks={marks} from={from} />
      </Text>,
    );
  }
  return pieces;
}

function Lines({ style, children }: { style: TextStyle; children: ReactNode }) {
  return (
    <Text allowFontScaling={false} textBreakStrategy="simple" style={[styles.text, style]}>
      {children}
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
  const marks = use(ParagraphMarks)(paragraph);
  const bullet = marker && drawnRun(marker, shrink);
  const lineHeight = paragraph.lineHeight * shrink;
  const type = { fontSize: drawnSize(paragraph.runs[0]!, shrink), lineHeight, minHeight: lineHeight };
  const side = isRightToLeft ? 'right' : 'left';
  // A marker hangs in the margin only beside text that starts at that margin.
  const isHanging = bullet && (align === 'justify' || align === side);
  const columns = tabColumns(paragraph, bullet ? Math.max(indent, firstIndent) : firstIndent, room, shrink);
  return (
    <View
      style={{
        flexDirection: isRightToLeft ? 'row-reverse' : 'row',
        [isRightToLeft ? 'paddingRight' : 'paddingLeft']:
          columns && !bullet ? firstIndent : Math.min(indent, firstIndent),
        marginTop: isFirst ? 0 : paragraph.spaceBefore * shrink,
        marginBottom: paragraph.spaceAfter * shrink,
      }}
    >
      {isHanging && (
        <Lines
          style={{ ...bullet.style, lineHeight, minWidth: Math.abs(indent - firstIndent), textAlign: side }}
        >
          {`${bullet.text}\u2009`}
        </Lines>
      )}
      {columns ? (
        <View style={styles.filling}>
          {columns.map((line, row) => (
            <View key={row} style={styles.row}>
              {line.map(({ start, end, width }) => (
                <Lines key={start} style={{ ...type, ...(width ? { minWidth: width } : styles.filling) }}>
                  {styledRuns(paragraph, marks, shrink, start, end)}
                </Lines>
              ))}
            </View>
          ))}
        </View>
      ) : (
        <Lines style={{ ...type, ...styles.filling, textAlign: align }}>
          {bullet
            ? !isHanging && <Text style={bullet.style}>{`${bullet.text} `}</Text>
            : firstLineIndent(paragraph)}
          {styledRuns(paragraph, marks, shrink)}
        </Lines>
      )}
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
