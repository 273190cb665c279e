import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/ui/text';
import { palette, space } from '@/constants/theme';
import type { IndexedDocument } from '@/lib/catalog/document';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { isStarred, type DuplicateGroup } from '@/lib/duplicates/group';
import { formatCount, formatSize } from '@/lib/utils/format';
import { locationLabel } from '@/services/locations';

import { DuplicateRow } from './duplicate-row';

/** Without a file, it is the group's heading. */
interface Item {
  group: DuplicateGroup;
  file?: IndexedDocument;
}

interface DuplicateListProps {
  groups: readonly DuplicateGroup[];
  userData: UserDataByPath;
  ticked: ReadonlySet<string>;
  onToggle: (group: DuplicateGroup, path: string) => void;
}

const STAY_PUT = { disabled: true };

const toItems = (groups: readonly DuplicateGroup[]) =>
  groups.flatMap((group): Item[] => [{ group }, ...group.files.map((file) => ({ group, file }))]);

const hasLookAlike = ({ files }: DuplicateGroup, file: IndexedDocument) =>
  files.some(
    (other) =>
      other !== file && other.name === file.name && locationLabel(other.path) === locationLabel(file.path),
  );

function GroupHeading({ group: { files, sizeBytes } }: Item) {
  return (
    <View style={styles.heading}>
      <Label
        role="heading"
        maxFontSizeMultiplier={1.5}
      >{`${formatCount(files.length)} identical files`}</Label>
      <Label color={palette.blueDeep} maxFontSizeMultiplier={1.5}>{`${formatSize(sizeBytes)} each`}</Label>
    </View>
  );
}

export function DuplicateList({ groups, userData, ticked, onToggle }: DuplicateListProps) {
  return (
    <FlashList
      data={toItems(groups)}
      keyExtractor={({ group, file }) => file?.path ?? group.hash}
      getItemType={({ file }) => (file ? 'file' : 'heading')}
      maintainVisibleContentPosition={STAY_PUT}
      renderItem={({ item: { group, file } }) =>
        file ? (
          <DuplicateRow
            file={file}
            isTicked={ticked.has(file.path)}
            isFavorite={isStarred(file, userData)}
            showsFullFolder={hasLookAlike(group, file)}
            onToggle={() => onToggle(group, file.path)}
          />
        ) : (
          <GroupHeading group={group} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: palette.surfaceDeep,
  },
});
