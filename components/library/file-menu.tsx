import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog } from '@/components/ui/dialog';
import { Menu, MenuItem } from '@/components/ui/menu-item';
import { palette } from '@/constants/theme';
import type { IndexedDocument } from '@/lib/catalog/document';
import { folderOf, nameOf } from '@/lib/files/paths';
import { folderLabel, isVolumeRoot } from '@/services/locations';
import { share } from '@/services/open-file';
import { deleteFile, isRecentCopy } from '@/stores/library';
import { showError } from '@/stores/notices';

import { DetailsDialog } from './details-dialog';
import { excludeFolder } from './exclusion';
import { toggleFavorite, useIsFavorite } from './favorites';
import { RenameDialog } from './rename-dialog';

export interface FileMenuProps {
  document: IndexedDocument;
  /** Given in a list, where the menu also offers to choose several files and to exclude the folder. */
  list?: { isFavorites: boolean; onChoose: () => void };
  onRenamed?: (newPath: string) => void;
  onDeleted?: () => void;
  onClose: () => void;
}

/** What can be done with one file, and the dialogs that follow from it. */
export function FileMenu({ document, list, onRenamed, onDeleted, onClose }: FileMenuProps) {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | 'details'>('menu');
  const { path, name } = document;
  const folder = folderOf(path);
  const isFavorite = useIsFavorite(path);
  const isCopy = isRecentCopy(path);
  const closeAnd = (action: () => unknown) => () => {
    onClose();
    action();
  };

  if (step === 'rename') return <RenameDialog document={document} onRenamed={onRenamed} onClose={onClose} />;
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
            : `It will be deleted from ${folderLabel(folder)}. This can't be undone.`
        }
        confirmLabel={isCopy ? 'Remove' : 'Delete'}
        onCancel={onClose}
        onConfirm={closeAnd(() => deleteFile(path).then(onDeleted, showError))}
      />
    );
  }
  return (
    <Dialog title={name} titleIsName onDismiss={onClose}>
      <Menu>
        <MenuItem icon="share" label="Share" onPress={closeAnd(() => share(path))} />
        <MenuItem
          icon={isFavorite ? 'star' : 'star-border'}
          label={isFavorite ? 'Remove favorite' : 'Favorite'}
          onPress={closeAnd(() => toggleFavorite(path, { offersUndo: list?.isFavorites }))}
        />
        {!isCopy && <MenuItem icon="edit" label="Rename" onPress={() => setStep('rename')} />}
        {list && <MenuItem icon="checklist" label="Choose several" onPress={closeAnd(list.onChoose)} />}
        <MenuItem icon="info-outline" label="Details" onPress={() => setStep('details')} />
        {list && !isCopy && !isVolumeRoot(folder) && (
          <MenuItem
            icon="folder-off"
            label="Exclude this folder"
            note={nameOf(folder)}
            onPress={closeAnd(() => excludeFolder(folder))}
          />
        )}
        <MenuItem
          icon="delete-outline"
          label={isCopy ? 'Remove from Recent' : 'Delete'}
          color={palette.redDeep}
          onPress={() => setStep('delete')}
        />
      </Menu>
    </Dialog>
  );
}
