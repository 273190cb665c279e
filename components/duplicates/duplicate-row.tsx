import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TypeTile } from '@/components/library/type-tile';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Caption, FileName } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { IndexedDocument } from '@/lib/catalog/document';
import { folderOf } from '@/lib/files/paths';
import { folderLabel, locationLabel } from '@/services/locations';
import { openFile } from '@/services/open-file';

interface DuplicateRowProps {
  file: IndexedDocument;
  isTicked: boolean;
  isFavorite: boolean;
  /** Another file of the group has the same name. */
  showsFullFolder: boolean;
  onToggle: () => void;
}

export const DuplicateRow = memo(function DuplicateRow(props: DuplicateRowProps) {
  const { file, isTicked, isFavorite, showsFullFolder, onToggle } = props;
  const { path, name, category } = file;
  const location = showsFullFolder ? folderLabel(folderOf(path)) : locationLabel(path);
  const facts = isFavorite ? ['Favorite', location] : [location];
  return (
    <View testID="duplicate-row" style={[styles.row, isTicked && styles.ticked]}>
      <Pressable
        role="button"
        aria-label={[name, ...(isTicked ? [] : ['keep']), ...facts].join(', ')}
        subject={path}
        takesSecondTap="never"
        onPress={() => openFile(path)}
        style={({ pressed }) => [styles.file, pressed && styles.pressed]}
      >
        <TypeTile type={category} />
        <View style={styles.words}>
          <FileName>{name}</FileName>
          <View style={styles.facts}>
            {!isTicked && <Badge label="Keep" color={palette.green} />}
            <Caption maxFontSizeMultiplier={1.6} style={styles.words}>
              {facts.join(' · ')}
            </Caption>
          </View>
        </View>
      </Pressable>
      <Pressable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={`Delete ${name} in ${location}`}
        onPress={onToggle}
        style={({ pressed }) => [styles.box, pressed && styles.pressed]}
      >
        <Icon name={isTicked ? 'check-box' : 'check-box-outline-blank'} color={palette.blueDeep} />
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: border.thin, borderBottomColor: palette.hairline },
  ticked: { backgroundColor: palette.surface },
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
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: { width: TOUCH_TARGET + space.sm, alignItems: 'center', justifyContent: 'center' },
});
