import { StyleSheet, Text } from 'react-native';

import { font, palette } from '@/constants/theme';
import type { NamePart } from '@/lib/catalog/search';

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
