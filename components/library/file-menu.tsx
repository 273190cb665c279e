import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog } from '@/components/ui/dialog';
import { MenuItem } from '@/components/ui/menu-item';
import { palette } from '@/constants/theme';
import type { IndexedDocument } from '@/lib/catalog/document';
import { folderOf, nameOf } from '@/lib/files/paths';
import { shareFile } from '@/platform/share';
import { isVolumeRoot } from '@/services/locations';
import { deleteFile, isRecentCopy, setFavorite } from '@/stores/library';
import { showError, showNotice } from '@/stores/notices';
import { setFolderExcluded } from '@/stores/scan';

import { DetailsDialog } from './details-dialog';
import { useIsFavorite } from './file-row';
import { RenameDialog } from './rename-dialog';

interface FileMenuProps {
  document: IndexedDocument;
  onClose: () => void;
}

function exclude(folder: string): Promise<void> {
  const undo = () => setFolderExcluded(folder, false).catch(showError);
  showNotice(`“${nameOf(folder)}” is left out of the lists. Settings can bring it back.`, {
    label: 'Undo',
    onPress: undo,
  });
  return setFolderExcluded(folder, true);
}

/** What a long press on a row offers, and the dialogs that follow from it. */
export function FileMenu({ document, onClose }: FileMenuProps) {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | 'details'>('menu');
  const { path, name } = document;
  const isFavorite = useIsFavorite(path);
  const isCopy = isRecentCopy(path);
  const closeAnd = (action: () => Promise<void>) => () => {
    onClose();
    action().catch(showError);
  };

  if (step === 'rename') return <RenameDialog document={document} onClose={onClose} />;
  if (step === 'details') return <DetailsDialog document={document} onClose={onClose} />;
  if (step === 'delete') {
    return (
      <ConfirmDialog
        danger
        title={isCopy ? 'Remove from Recent?' : 'Delete this file?'}
        name={name}
        message={
          isCopy
            ? "Only this app's copy goes. The original is not touched."
            : "It is deleted from storage. This can't be undone."
        }
        confirmLabel={isCopy ? 'Remove' : 'Delete'}
        onCancel={onClose}
        onConfirm={closeAnd(() => deleteFile(path))}
      />
    );
  }
  return (
    <Dialog title={name} titleIsName onDismiss={onClose}>
      <View>
        <MenuItem icon="share" label="Share" onPress={closeAnd(() => shareFile(path))} />
        <MenuItem
          icon={isFavorite ? 'star' : 'star-border'}
          label={isFavorite ? 'Remove favorite' : 'Favorite'}
          onPress={closeAnd(() => setFavorite(path, !isFavorite))}
        />
        {!isCopy && <MenuItem icon="edit" label="Rename" onPress={() => setStep('rename')} />}
        <MenuItem icon="info-outline" label="Details" onPress={() => setStep('details')} />
        {!isCopy && !isVolumeRoot(folderOf(path)) && (
          <MenuItem
            icon="folder-off"
            label="Exclude this folder"
            onPress={closeAnd(() => exclude(folderOf(path)))}
          />
        )}
        <MenuItem
          icon="delete-outline"
          label={isCopy ? 'Remove from Recent' : 'Delete'}
          color={palette.redDeep}
          onPress={() => setStep('delete')}
        />
      </View>
    </Dialog>
  );
}
