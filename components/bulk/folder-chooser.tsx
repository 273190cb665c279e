import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ModalScreen } from '@/components/ui/modal-screen';
import { Pressable } from '@/components/ui/pressable';
import { Body, Caption, ErrorText, FileName } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { folderOf, isAtOrInside, nameOf } from '@/lib/files/paths';
import { messageOf } from '@/lib/utils/errors';
import { folders } from '@/platform/folders';
import { folderLabel } from '@/services/locations';
import { listSubfolders } from '@/services/move-destinations';
import { useLibrary } from '@/stores/library';
import { excludedAncestorOf } from '@/stores/scan';

import { NewFolderDialog } from './new-folder-dialog';

interface Listing {
  folder: string;
  subfolders?: string[];
  error?: string;
}

/** Undefined while the folder is being read. */
function useListing(folder: string): Listing | undefined {
  const [listing, setListing] = useState<Listing>();
  useEffect(() => {
    let isWanted = true;
    void listSubfolders(folder)
      .then(
        (subfolders) => ({ subfolders }),
        (error: unknown) => ({ error: messageOf(error) }),
      )
      .then((found) => isWanted && setListing({ folder, ...found }));
    return () => void (isWanted = false);
  }, [folder]);
  return listing?.folder === folder ? listing : undefined;
}

function FolderRow({ path, onPress }: { path: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`Folder ${nameOf(path)}`}
      takesSecondTap="never"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name="folder" color={palette.blueDeep} />
      <FileName style={styles.name}>{nameOf(path)}</FileName>
      <Icon name="chevron-right" color={palette.textSoft} />
    </Pressable>
  );
}

interface FolderChooserProps {
  title: string;
  onChoose: (folder: string) => void;
  onCancel: () => void;
}

/** Where to move files. Back goes up a folder, and closes it at the top. */
export function FolderChooser({ title, onChoose, onCancel }: FolderChooserProps) {
  const volumes = useLibrary((library) => library.volumes);
  const [folder, setFolder] = useState(folders.primaryVolume);
  const [isNaming, setIsNaming] = useState(false);
  const listing = useListing(folder);
  const volume = volumes.find((each) => isAtOrInside(folder, each)) ?? folder;
  const isTop = folder === volume;

  const header = (
    <>
      {isTop && volumes.length > 1 ? (
        <ChoiceGroup
          compact
          label="Storage"
          choices={volumes.map((value) => ({ value, label: folderLabel(value) }))}
          value={volume}
          onChange={setFolder}
        />
      ) : (
        <Body bold size="md" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {folderLabel(folder)}
        </Body>
      )}
      {excludedAncestorOf(folder) && (
        <Caption>This folder is excluded, so files in it are not listed.</Caption>
      )}
      {listing?.error && <ErrorText>{listing.error}</ErrorText>}
      {listing?.subfolders?.length === 0 && <Caption size="md">There are no folders in here.</Caption>}
    </>
  );

  return (
    <ModalScreen
      title={title}
      onBack={isTop ? onCancel : () => setFolder(folderOf(folder))}
      actions={<IconButton icon="close" label="Cancel" onPress={onCancel} />}
      footer={
        <ButtonRow>
          <Button compact variant="outlined" label="New folder" onPress={() => setIsNaming(true)} />
          <Button compact label="Move here" disabled={!!listing?.error} onPress={() => onChoose(folder)} />
        </ButtonRow>
      }
    >
      <FlatList
        key={folder}
        data={listing?.subfolders}
        keyExtractor={(path) => path}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => <FolderRow path={item} onPress={() => setFolder(item)} />}
      />
      {isNaming && (
        <NewFolderDialog parent={folder} onCreated={setFolder} onClose={() => setIsNaming(false)} />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.md, backgroundColor: palette.surfaceDeep },
  row: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderBottomWidth: border.thin,
    borderBottomColor: palette.hairline,
  },
  pressed: { backgroundColor: palette.surfaceDeep },
  name: { flex: 1 },
});
