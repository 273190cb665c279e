import { StyleSheet, Text, View } from 'react-native';

import { Highlighted } from '@/components/viewers/find/highlighted';
import { SelectableText } from '@/components/viewers/selectable-text';
import type { Mark } from '@/lib/find/highlights';
import { textWidth } from '@/lib/formats/drawingml/text-width';
import type { Paragraph } from '@/lib/formats/word/model';
import { textOfBlock } from '@/lib/formats/word/reading-order';
import type { Excerpt } from '@/lib/formats/word/tab-columns';
import { clamp } from '@/lib/utils/clamp';

import { FigureContent } from './figure-view';
import { type Frame, LINE_COLOR } from './frame';
import { shownRun, shownSize } from './run-text';
import { useMarks } from './use-marks';

const LINE_HEIGHT = 1.3;
/** A phone's line is about half as long as a page's, and its indents shrink to match. */
const INDENT_SHARE = 0.5;
const DEEPEST_INDENT_SHARE = 0.3;
/** Large text gives up its indent before its words have to break. */
const SHORTEST_LINE_EMS = 9;
const WIDEST_GAP_PT = 24;

/** How far down a paragraph a character is, as a fraction. Text can't be measured inside a Text on Android. */
function depthOf(text: string, character: number, emsPerLine: number): number {
  const linesIn = (part: string) => textWidth(part, 1) / emsPerLine;
  const count = (lines: string[]) =>
    lines.reduce((total, line) => total + Math.max(1, Math.ceil(linesIn(line))), 0);
  const before = text.slice(0, character).split('\n');
  return (linesIn(before.pop()!) + count(before)) / count(text.split('\n'));
}

const marked = (pieces: ReturnType<typeof shownRun>['pieces'], marks: readonly Mark[], start: number) =>
  pieces.map(({ text, from }, index) =>
    from === undefined || marks.length === 0 ? (
      text
    ) : (
      <Highlighted key={index} text={text} marks={marks} from={start + from} />
    ),
  );

function startsOf({ marker, inlines }: Paragraph): number[] {
  const starts = [marker ? marker.text.length + 1 : 0];
  for (const inline of inlines)
    starts.push(starts[starts.length - 1]! + (inline.kind === 'run' ? inline.text.length : 0));
  return starts;
}

export function ParagraphView({
  paragraph,
  frame,
}: {
  paragraph: Paragraph & Partial<Excerpt>;
  frame: Frame;
}) {
  const { layout, inlines, marker } = paragraph;
  const { scale } = frame;
  const { isRightToLeft } = layout;
  const shading = layout.shading ?? frame.shading;
  const sizePt = inlines.reduce(
    (most, inline) => Math.max(most, inline.kind === 'run' ? inline.style.sizePt : 0),
    0,
  );
  const fontSize = shownSize(sizePt || paragraph.sizePt) * scale;
  // A fixed line height would cut off a picture that stands in the line.
  const hasFigure = inlines.some((inline) => inline.kind === 'figure');
  const lineHeight = hasFigure ? undefined : fontSize * LINE_HEIGHT * clamp(layout.lineSpacing, 1, 1.25);
  const indentPt = layout.indentPt + (marker ? layout.firstLinePt : Math.min(layout.firstLinePt, 0));
  const deepest = clamp(frame.width - SHORTEST_LINE_EMS * fontSize, 0, frame.width * DEEPEST_INDENT_SHARE);
  const indent = Math.min(indentPt * INDENT_SHARE * scale, deepest);
  const isAtEnd = (layout.align === 'right') !== isRightToLeft;
  const label = marker && shownRun(marker, layout, scale, shading);
  const hasFirstLineIndent = !marker && layout.firstLinePt > 0 && layout.align !== 'center';
  const text = textOfBlock(paragraph, false);
  const starts = startsOf(paragraph);
  const { marks, view } = useMarks(paragraph.source ?? paragraph, text, paragraph.offset ?? 0, (character) =>
    depthOf(text, character, (frame.width - indent) / fontSize),
  );

  return (
    <View
      ref={view}
      // Android drops a View that only lays out, and then it can't be measured.
      collapsable={marks.length === 0}
      style={[
        layout.hasRuleBelow && styles.ruled,
        {
          flexDirection: isRightToLeft ? 'row-reverse' : 'row',
          [isRightToLeft ? 'paddingRight' : 'paddingLeft']: indent,
          marginTop: Math.min(layout.beforePt, WIDEST_GAP_PT) * scale,
          marginBottom: Math.min(layout.afterPt, WIDEST_GAP_PT) * scale,
          backgroundColor: layout.shading,
          justifyContent:
            layout.align === 'center' ? 'center' : layout.align === 'right' ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      {label && (
        <Text
          allowFontScaling={false}
          style={[
            label.style,
            styles.marker,
            { lineHeight, minWidth: fontSize * 1.4, textAlign: isRightToLeft ? 'right' : 'left' },
            { [isRightToLeft ? 'paddingLeft' : 'paddingRight']: fontSize * 0.35 },
          ]}
        >
          {marked(label.pieces, marks, 0)}
        </Text>
      )}
      <SelectableText
        plainText={paragraph.source ? textOfBlock(paragraph.source, false) : text}
        allowFontScaling={false}
        role={layout.heading && sizePt ? 'heading' : undefined}
        style={{
          flexShrink: 1,
          minWidth: 0,
          flexGrow: marker && layout.align === 'center' ? 0 : 1,
          fontSize,
          lineHeight,
          minHeight: lineHeight,
          textAlign: layout.align === 'center' ? 'center' : isAtEnd ? 'right' : 'left',
          writingDirection: isRightToLeft ? 'rtl' : 'auto',
        }}
      >
        {hasFirstLineIndent && '\u2003'}
        {inlines.map((inline, index) => {
          if (inline.kind === 'figure') {
            const width = Math.min(inline.widthPt * scale, frame.width - indent);
            return <FigureContent key={index} figure={inline} width={width} />;
          }
          const { pieces, style } = shownRun(inline, layout, scale, shading);
          return (
            <Text key={index} allowFontScaling={false} style={style}>
              {marked(pieces, marks, starts[index]!)}
            </Text>
          );
        })}
      </SelectableText>
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderBottomWidth: 1, borderColor: LINE_COLOR },
  marker: { maxWidth: '50%', flexShrink: 0 },
});
