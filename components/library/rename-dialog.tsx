import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { TextField } from '@/components/ui/text-field';
import type { IndexedDocument } from '@/lib/catalog/document';
import { renameProblem } from '@/lib/catalog/file-actions';
import { messageOf } from '@/lib/errors';
import { stemOf } from '@/lib/files/paths';
import { renameFile } from '@/stores/library';

export function RenameDialog({ document, onClose }: { document: IndexedDocument; onClose: () => void }) {
  const { path, name } = document;
  const [typed, setTyped] = useState(stemOf(name));
  const [error, setError] = useState<string | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);

  const type = (text: string) => {
    setTyped(text);
    // An empty field is just the start of a new name.
    setError(text === '' ? null : renameProblem(name, text));
  };
  const rename = () => {
    if (isRenaming) return;
    setIsRenaming(true);
    renameFile(path, typed).then(onClose, (failure: unknown) => {
      setError(messageOf(failure));
      setIsRenaming(false);
    });
  };

  return (
    <Dialog
      title="Rename"
      ignoresTapOutside
      onDismiss={onClose}
      actions={
        <>
          <Button compact look="outlined" label="Cancel" onPress={onClose} />
          <Button compact label="Rename" disabled={isRenaming} onPress={rename} />
        </>
      }
    >
      <TextField
        label="New name"
        hint={`The ending ${name.slice(stemOf(name).length)} is kept.`}
        error={error}
        value={typed}
        onChangeText={type}
        onSubmitEditing={rename}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
      />
    </Dialog>
  );
}
