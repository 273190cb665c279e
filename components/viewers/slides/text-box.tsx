import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { TextItem } from '@/lib/formats/slides/model';
import { paragraphText } from '@/lib/formats/slides/plain-text';

import { Paragraphs } from './paragraphs';

export const ANCHORS = { top: 'flex-start', middle: 'center', bottom: 'flex-end' } as const;

/** Text may run out of its box, and Android cuts text off at the room that it was measured in. */
const OVERFLOW_ROOM = 2000;
const LEAST_SHRINK = 0.5;
const SHRINK_STEP = 0.93;
const TOLERATED_OVERFLOW = 1.05;

/** Text is made smaller where its author asked for that, and where the phone's type would run off the slide. */
function tallestText({ frame, body }: TextItem, slideHeight: number): number | undefined {
  const { insets, anchor, shrinksToFit } = body;
  if (shrinksToFit) return (frame.height - insets.top - insets.bottom) * TOLERATED_OVERFLOW;
  const runsDownward = anchor === 'top' && frame.rotation === 0 && body.paragraphs.length > 1;
  return runsDownward && frame.y < slideHeight / 2 ? slideHeight - frame.y - insets.top : undefined;
}

export function TextBox({
  item,
  slideHeight,
  scale,
}: {
  item: TextItem;
  slideHeight: number;
  scale: number;
}) {
  const { frame, body } = item;
  const { insets, anchor, columnCount } = body;
  // Blank lines at the end would make the text above them shrink for nothing.
  const lastWritten = body.paragraphs.findLastIndex((paragraph) => paragraphText(paragraph).trim() !== '');
  const paragraphs = anchor === 'top' ? body.paragraphs.slice(0, lastWritten + 1) : body.paragraphs;
  const [shrink, setShrink] = useState(1);
  const tallest = tallestText(item, slideHeight);
  const shrinkIfTall = ({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.height > tallest! && shrink > LEAST_SHRINK) setShrink(shrink * SHRINK_STEP);
  };

  const align = paragraphs[0]?.align;
  const sideRoom = body.wraps ? 0 : OVERFLOW_ROOM;
  const perColumn = Math.ceil(paragraphs.length / columnCount);
  return (
    <View
      style={{
        position: 'absolute',
        left: (frame.x + frame.width / 2) * scale - frame.width / 2,
        top: (frame.y + frame.height / 2) * scale - frame.height / 2,
        width: frame.width,
        height: frame.height,
        transform: [{ scale }, { rotate: `${frame.rotation}deg` }],
      }}
    >
      <View
        style={{
          position: 'absolute',
          left: insets.left - (align === 'center' || align === 'right' ? sideRoom : 0),
          right: insets.right - (align === 'right' ? 0 : sideRoom),
          top: insets.top - (anchor === 'top' ? 0 : OVERFLOW_ROOM),
          bottom: insets.bottom - (anchor === 'bottom' ? 0 : OVERFLOW_ROOM),
          justifyContent: ANCHORS[anchor],
        }}
      >
        <View style={styles.columns} onLayout={tallest === undefined ? undefined : shrinkIfTall}>
          {Array.from({ length: columnCount }, (_, column) => (
            <View key={column} style={styles.column}>
              <Paragraphs
                paragraphs={paragraphs.slice(column * perColumn, (column + 1) * perColumn)}
                room={sideRoom + (frame.width - insets.left - insets.right) / columnCount}
                shrink={shrink}
              />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
