import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Caption, Label } from '@/components/ui/text';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { spaceToGain, spareCount, type DuplicateGroup } from '@/lib/duplicates/group';
import { formatSize } from '@/lib/utils/format';
import { useDuplicates } from '@/stores/duplicates';
import { useLibrary } from '@/stores/library';

import { copyCount } from './wording';

function summarize(groups: readonly DuplicateGroup[], userData: UserDataByPath, isComplete: boolean): string {
  const count = groups.reduce((sum, group) => sum + spareCount(group, userData), 0);
  const gain = groups.reduce((sum, group) => sum + spaceToGain(group, userData), 0);
  if (count > 0) return `${copyCount(count)} · ${formatSize(gain)} to free${isComplete ? '' : ' so far'}`;
  if (!isComplete) return 'Looking for copies…';
  return groups.length > 0 ? 'Only favorites' : 'None found';
}

export function DuplicatesEntry() {
  const groups = useDuplicates((state) => state.groups);
  const isComplete = useDuplicates(({ progress }) => progress === 1);
  const userData = useLibrary((state) => state.userData);
  const summary = summarize(groups, userData, isComplete);
  return (
    <Card
      accent="purple"
      label={`Duplicates, ${summary}`}
      onPress={() => router.push('/duplicates')}
      style={styles.entry}
    >
      <View style={styles.icon}>
        <Icon name="file-copy" size={32} color={palette.purple} />
      </View>
      <View style={styles.words}>
        <Label size="xl" maxFontSizeMultiplier={1.1}>
          Duplicates
        </Label>
        <Caption>{summary}</Caption>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs, padding: space.sm },
  icon: { width: TOUCH_TARGET, alignItems: 'center' },
  words: { flex: 1 },
});
