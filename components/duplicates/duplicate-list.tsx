import { FlashList } from '@shopify/flash-list';

import { SectionHeading } from '@/components/ui/section-heading';
import { Label } from '@/components/ui/text';
import { palette } from '@/constants/theme';
import type { IndexedDocument } from '@/lib/catalog/document';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { isStarred, type DuplicateGroup } from '@/lib/duplicates/group';
import { formatCount, formatSize } from '@/lib/utils/format';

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

function GroupHeading({ group: { files, sizeBytes } }: Item) {
  return (
    <SectionHeading label={`${formatCount(files.length)} identical files`}>
      <Label color={palette.blueDeep} maxFontSizeMultiplier={1.3}>{`${formatSize(sizeBytes)} each`}</Label>
    </SectionHeading>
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
            group={group}
            onToggle={onToggle}
          />
        ) : (
          <GroupHeading group={group} />
        )
      }
    />
  );
}
