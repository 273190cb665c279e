import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DuplicatesEntry } from '@/components/duplicates/duplicates-entry';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Caption, Label } from '@/components/ui/text';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { CATEGORIES, CATEGORY_NAMES } from '@/lib/formats/format';
import { formatCount, formatSize } from '@/lib/utils/format';
import { useLibrary } from '@/stores/library';

import { TypeTile } from './type-tile';
import { usePullToRefresh } from './use-pull-to-refresh';

export function TypeFolders() {
  const totals = useLibrary(({ catalog }) => catalog.totals);
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.folders}>
      {CATEGORIES.map((category) => {
        const { count, sizeBytes } = totals[category];
        const title = `${CATEGORY_NAMES[category]} (${formatCount(count)})`;
        const size = count === 0 ? 'Empty' : formatSize(sizeBytes);
        return (
          <Card
            key={category}
            label={`${title}, ${size}`}
            onPress={() => router.push({ pathname: '/folder', params: { category } })}
            style={styles.folder}
          >
            <TypeTile type={category} size={TOUCH_TARGET} />
            <View style={styles.words}>
              <Label size="xl" maxFontSizeMultiplier={1.1}>
                {title}
              </Label>
              <Caption>{size}</Caption>
            </View>
            <Icon name="chevron-right" />
          </Card>
        );
      })}
      <DuplicatesEntry />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  folders: { gap: space.md, padding: space.md, paddingBottom: space.lg },
  folder: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs, padding: space.sm },
  words: { flex: 1 },
});
