import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBulkAction } from '@/components/bulk/use-bulk-action';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Caption } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { isStarred } from '@/lib/duplicates/group';
import { rankGroups } from '@/lib/duplicates/rank';
import { deletionsIn, keepAll, toggle, type Choices, type Deletion } from '@/lib/duplicates/selection';
import { formatCount, formatSize } from '@/lib/utils/format';
import { folders } from '@/platform/folders';
import { deleteCopies, refreshDuplicates } from '@/services/duplicates';
import { useDuplicates } from '@/stores/duplicates';
import { useLibrary } from '@/stores/library';
import { showError } from '@/stores/notices';

import { DuplicateList } from './duplicate-list';
import { copyCount } from './wording';

const SUGGESTED: Choices = new Map();
/** In units of the text size. In a narrower window, only the confirmation gives the space to gain. */
const LEAST_WIDTH_FOR_SIZE = 300;

const sizeOf = (deletions: readonly Deletion[]) =>
  formatSize(deletions.reduce((sum, { copy }) => sum + copy.sizeBytes, 0));

function deleteLabel(deletions: readonly Deletion[], showsSize: boolean): string {
  if (deletions.length === 0) return 'Tick copies to delete';
  return `Delete ${copyCount(deletions.length)}${showsSize ? ` · Free ${sizeOf(deletions)}` : ''}`;
}

function consequences(deletions: readonly Deletion[], userData: UserDataByPath): string {
  const starred = deletions.filter(({ copy }) => isStarred(copy, userData)).length;
  const stars =
    starred === 1
      ? ' 1 is a favorite: its star goes to the file you keep.'
      : ` ${formatCount(starred)} are favorites: their stars go to the files you keep.`;
  return `This frees ${sizeOf(deletions)} and can't be undone. The files marked Keep stay.${starred ? stars : ''}`;
}

function useRankedGroups(userData: UserDataByPath) {
  const found = useDuplicates((state) => state.groups);
  const catalog = useLibrary((state) => state.catalog);
  const mounted = useLibrary((state) => state.volumes);
  useEffect(() => void refreshDuplicates().catch(showError), [catalog]);
  return rankGroups(found, userData, { primary: folders.primaryVolume(), mounted });
}

export function DuplicatesScreen() {
  const progress = useDuplicates((state) => state.progress);
  const userData = useLibrary((state) => state.userData);
  const groups = useRankedGroups(userData);
  const [choices, setChoices] = useState(SUGGESTED);
  // Fixed at the press, since groups may still arrive while the question is open.
  const [toConfirm, setToConfirm] = useState<Deletion[]>();
  const bulk = useBulkAction();
  const { width, fontScale } = useWindowDimensions();

  const deletions = groups.flatMap((group) => deletionsIn(group, userData, choices));
  const hasTicks = deletions.length > 0;
  const isComparing = progress < 1;

  function deleteConfirmed(confirmed: Deletion[]): void {
    setToConfirm(undefined);
    void bulk.run('delete', confirmed.length, (work) => deleteCopies(confirmed, work));
  }

  return (
    <Screen
      title="Duplicates"
      actions={
        groups.length > 0 && (
          <Button
            compact
            variant="plain"
            label={hasTicks ? 'Clear' : 'Suggest'}
            description={hasTicks ? 'Clear all ticks' : 'Suggest copies to delete'}
            onPress={() => setChoices(hasTicks ? keepAll(groups) : SUGGESTED)}
          />
        )
      }
      footer={
        groups.length > 0 && (
          <Button
            disabled={!hasTicks}
            label={deleteLabel(deletions, width / fontScale >= LEAST_WIDTH_FOR_SIZE)}
            onPress={() => setToConfirm(deletions)}
          />
        )
      }
    >
      {groups.length > 0 ? (
        <DuplicateList
          groups={groups}
          userData={userData}
          ticked={new Set(deletions.map(({ copy }) => copy.path))}
          onToggle={(group, path) => setChoices((now) => toggle(group, userData, now, path))}
        />
      ) : (
        <EmptyState
          icon="file-copy"
          title={isComparing ? 'Looking for copies' : 'No duplicates'}
          message={
            isComparing
              ? 'Identical files show here as they are found.'
              : 'No two of your documents have exactly the same content.'
          }
        />
      )}
      {isComparing && (
        <View style={styles.strip}>
          <ProgressBar label="Comparing files" fraction={progress} height={border.thick} />
          <Caption style={styles.note}>Still comparing files.</Caption>
        </View>
      )}
      {toConfirm && (
        <ConfirmDialog
          danger
          title={`Delete ${copyCount(toConfirm.length)}?`}
          message={consequences(toConfirm, userData)}
          confirmLabel="Delete"
          onConfirm={() => deleteConfirmed(toConfirm)}
          onCancel={() => setToConfirm(undefined)}
        />
      )}
      {bulk.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: palette.surfaceDeep },
  note: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
