import { StyleSheet, View } from 'react-native';

import { Body } from '@/components/ui/text';
import { Highlighted } from '@/components/viewers/find/highlighted';
import { border, palette, space } from '@/constants/theme';
import type { Match } from '@/lib/find/search-document';

/** The words around the current match, where the sheet itself does not show them whole. */
export function MatchBar({ label, line: { before, text, after } }: { label: string; line: Match['line'] }) {
  const mark = { start: before.length, end: before.length + text.length, isCurrent: true };
  return (
    <View style={styles.bar} testID="match-bar">
      <Body bold size="md" color={palette.blueDeep}>
        {label}
      </Body>
      <Body size="md" style={styles.line}>
        <Highlighted text={(before + text + after).replace(/\t/g, ' ')} marks={[mark]} />
      </Body>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderBottomWidth: border.thin,
    borderBottomColor: palette.blue,
    backgroundColor: palette.surface,
  },
  line: { flex: 1 },
});
