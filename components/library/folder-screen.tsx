import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionActions } from '@/components/bulk/selection-actions';
import { SelectionHeader } from '@/components/bulk/selection-header';
import { useIsChoosing } from '@/components/bulk/use-is-choosing';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/theme';
import { nameOf } from '@/lib/files/paths';
import { CATEGORY_NAMES, type Category } from '@/lib/formats/format';

import { FileList } from './file-list';
import { PictureList } from './picture-list';
import { ScanStrip } from './scan-strip';
import { SearchBar } from './search-bar';
import { usePictures } from './use-pictures';

const VIEWS = [
  { value: 'documents', label: 'Documents' },
  { value: 'pictures', label: 'Images' },
] as const;

interface FolderScreenProps {
  category?: Category;
  folder?: string;
  firstView: (typeof VIEWS)[number]['value'];
}

/** The files of one type, or of one folder on storage. A folder that holds pictures lists them apart. */
export function FolderScreen({ category, folder, firstView }: FolderScreenProps) {
  const [query, setQuery] = useState('');
  const [source, setSource] = useState<string>();
  const isChoosing = useIsChoosing();
  const [view, setView] = useState(firstView);
  const pictures = usePictures(folder);
  const showsPictures = view === 'pictures';
  return (
    <Screen
      title={category ? CATEGORY_NAMES[category] : nameOf(folder ?? '')}
      titleIsName={!category}
      header={isChoosing && <SelectionHeader />}
    >
      {!isChoosing && <SearchBar query={query} onType={setQuery} namesOnly={showsPictures} />}
      {!isChoosing && (showsPictures || !!pictures?.length) && (
        <View style={styles.views}>
          <ChoiceGroup compact label="Show" choices={VIEWS} value={view} onChange={setView} />
        </View>
      )}
      {showsPictures ? (
        pictures && <PictureList pictures={pictures} query={query} />
      ) : (
        <FileList filter={{ category, folder }} query={query} source={source} onSource={setSource} />
      )}
      {!isChoosing && <ScanStrip isSearching={query !== ''} />}
      <SelectionActions />
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.md, paddingBottom: space.sm } });
