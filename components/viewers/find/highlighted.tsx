import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { palette } from '@/constants/theme';
import type { Mark } from '@/lib/find/highlights';

interface HighlightedProps {
  text: string;
  marks: readonly Mark[];
  /** Where `text` starts in the text that the marks were found in: for one run of a paragraph. */
  from?: number;
}

/** Goes inside a Text, in place of the string. */
export function Highlighted({ text, marks, from = 0 }: HighlightedProps): ReactNode {
  const pieces: ReactNode[] = [];
  let done = 0;
  for (const mark of marks) {
    const [start, end] = [Math.max(done, mark.start - from), Math.min(text.length, mark.end - from)];
    if (start >= end) continue;
    pieces.push(
      text.slice(done, start),
      <Text
        key={start}
        testID={mark.isCurrent ? 'find-current-match' : 'find-match'}
        style={mark.isCurrent ? highlightStyles.current : highlightStyles.match}
      >
        {text.slice(start, end)}
      </Text>,
    );
    done = end;
  }
  return done === 0 ? text : [...pieces, text.slice(done)];
}

/** The text turns black, since a document's own colour may be white. */
export const highlightStyles = StyleSheet.create({
  match: { color: palette.text, backgroundColor: palette.highlight },
  current: { color: palette.text, backgroundColor: palette.orange },
});
