import { StyleSheet, Text } from 'react-native';

import { font, palette } from '@/constants/theme';
import type { NamePart } from '@/lib/catalog/search';
import type { Span } from '@/lib/text-index/match';

/** The spans must be in order and must not overlap. */
export function partsOf({ text, spans }: { text: string; spans: readonly Span[] }): NamePart[] {
  const cuts = [0, ...spans.flatMap(({ start, end }) => [start, end])];
  return cuts.map((from, at) => ({ text: text.slice(from, cuts[at + 1]), isMatch: at % 2 === 1 }));
}

/** Goes inside a Text. */
export function Highlighted({ parts }: { parts: NamePart[] }) {
  return parts.map(({ text, isMatch }, at) =>
    isMatch ? (
      <Text key={at} testID="match" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const styles = StyleSheet.create({ match: { fontFamily: font.bold, backgroundColor: palette.highlight } });
