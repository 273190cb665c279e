import { StyleSheet, Text, View } from 'react-native';

import type { Paragraph } from '@/lib/formats/slides/model';

import { drawnRun } from './run-style';

interface ParagraphsProps {
  paragraphs: Paragraph[];
  /** Below 1 for text that is made smaller to fit its box. */
  shrink?: number;
}

/** An en space is half as wide as its type is high. */
const firstLineIndent = ({ indent, firstIndent, runs }: Paragraph) =>
  '\u2002'.repeat(Math.min(40, Math.round((2 * Math.max(0, firstIndent - indent)) / runs[0]!.size)));

function ParagraphView({
  paragraph,
  shrink,
  isFirst,
}: {
  paragraph: Paragraph;
  shrink: number;
  isFirst: boolean;
}) {
  const { marker, align, indent, firstIndent, isRightToLeft } = paragraph;
  const runs = paragraph.runs.map((run) => drawnRun(run, shrink));
  const bullet = marker && drawnRun(marker, shrink);
  const lineHeight = paragraph.lineHeight * shrink;
  // A marker hangs in the margin only beside text that starts at that margin.
  const isHanging = bullet && (align === 'justify' || align === (isRightToLeft ? 'right' : 'left'));
  return (
    <View
      style={{
        flexDirection: isRightToLeft ? 'row-reverse' : 'row',
        [isRightToLeft ? 'paddingRight' : 'paddingLeft']: Math.min(indent, firstIndent),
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
            {
              lineHeight,
              minWidth: Math.abs(indent - firstIndent),
              textAlign: isRightToLeft ? 'right' : 'left',
            },
          ]}
        >
          {`${bullet.text}\u2009`}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        textBreakStrategy="simple"
        style={[
          styles.text,
          styles.lines,
          { fontSize: runs[0]!.style.fontSize, lineHeight, minHeight: lineHeight, textAlign: align },
        ]}
      >
        {bullet
          ? !isHanging && <Text style={bullet.style}>{`${bullet.text} `}</Text>
          : firstLineIndent(paragraph)}
        {runs.map(({ text, style }, index) => (
          <Text key={index} style={style}>
            {text}
          </Text>
        ))}
      </Text>
    </View>
  );
}

/** Laid out at one unit to a point. The caller scales them, so lines break alike at every size. */
export function Paragraphs({ paragraphs, shrink = 1 }: ParagraphsProps) {
  return paragraphs.map((paragraph, index) => (
    <ParagraphView key={index} paragraph={paragraph} shrink={shrink} isFirst={index === 0} />
  ));
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  lines: { flex: 1 },
});
