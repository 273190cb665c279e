import { View } from 'react-native';

import { useTextFacts } from '@/components/text-index/use-text-facts';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Body, Label } from '@/components/ui/text';
import { palette } from '@/constants/theme';
import type { IndexedDocument } from '@/lib/catalog/document';
import { toFileEntry } from '@/lib/catalog/file-entry';
import { CATEGORY_NAMES } from '@/lib/formats/format';
import { formatCount, formatMoment, formatSize } from '@/lib/utils/format';
import { isRecentCopy, useLibrary } from '@/stores/library';

export function DetailsDialog({ document, onClose }: { document: IndexedDocument; onClose: () => void }) {
  const userData = useLibrary((library) => library.userData);
  const entry = toFileEntry(document, userData);
  const text = useTextFacts(document);
  const pageCount = entry.pageCount ?? text.pageCount;
  const bytes = `${formatCount(entry.sizeBytes)} bytes`;
  const facts = {
    Name: entry.name,
    Title: text.title,
    Path: isRecentCopy(entry.path) ? 'Recent: a private copy of a file from another app' : entry.path,
    Type: `${CATEGORY_NAMES[entry.category]} (.${entry.ext})`,
    "Can't be opened": entry.problem,
    Size: entry.sizeBytes < 1000 ? bytes : `${formatSize(entry.sizeBytes)} (${bytes})`,
    [entry.category === 'ppt' ? 'Slides' : 'Pages']: pageCount && formatCount(pageCount),
    Searchable: text.searchable,
    Modified: formatMoment(entry.modifiedAt),
    'Last opened': entry.accessedAt === null ? 'Never' : formatMoment(entry.accessedAt),
  };

  return (
    <Dialog title="Details" onDismiss={onClose} actions={<Button compact label="Close" onPress={onClose} />}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label}>
            <Label color={palette.textSoft}>{label}</Label>
            <Body size="md" selectable>
              {value}
            </Body>
          </View>
        ))}
    </Dialog>
  );
}
