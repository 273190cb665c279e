import type { ComponentProps, ReactNode } from 'react';
import { PixelRatio, Pressable, StyleSheet, Text, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Caption, FileName } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import type { FoundFile } from '@/lib/catalog/document';
import { highlight } from '@/lib/catalog/search';
import { nameOf } from '@/lib/files/paths';
import { formatDay, formatSize } from '@/lib/utils/format';
import { locationLabel } from '@/services/locations';

import { TypeTile } from './type-tile';

/** Past this text size a name needs a third line to be told from others. */
const LARGE_TEXT = 1.25;

interface RowProps {
  file: FoundFile;
  type: ComponentProps<typeof TypeTile>['type'];
  /** The search text, whose matches are highlighted. */
  query: string;
  cannotOpen?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** How a file looks in any list. */
export function Row({ file, type, query, cannotOpen, onPress, onLongPress, children }: RowProps) {
  const name = nameOf(file.path);
  const facts = [formatSize(file.sizeBytes), formatDay(file.modifiedAt), locationLabel(file.path)];
  return (
    <View testID="file-row" style={styles.row}>
      <Pressable
        role="button"
        aria-label={[name, ...(cannotOpen ? ["can't open"] : []), ...facts].join(', ')}
        accessibilityHint={onLongPress && 'Long press for more actions'}
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.file, pressed && styles.pressed]}
      >
        <TypeTile type={type} />
        <View style={styles.words}>
          <FileName testID="file-name" numberOfLines={PixelRatio.getFontScale() > LARGE_TEXT ? 3 : 2}>
            {highlight(name, query).map(({ text, isMatch }, at) =>
              isMatch ? (
                <Text key={at} testID="match" style={styles.match}>
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </FileName>
          <View style={styles.facts}>
            {cannotOpen && <Badge label="Can't open" />}
            <Caption numberOfLines={2} maxFontSizeMultiplier={1.6} style={styles.caption}>
              {facts.join(' · ')}
            </Caption>
          </View>
        </View>
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: border.thin,
    borderBottomColor: palette.hairline,
  },
  file: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md - space.xs,
    paddingLeft: space.md,
    paddingVertical: space.md - space.xs,
  },
  pressed: { backgroundColor: palette.surfaceDeep },
  words: { flex: 1 },
  match: { backgroundColor: palette.highlight },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  caption: { flexShrink: 1 },
});
