import { useState } from 'react';

import { FormDialog } from '@/components/ui/form-dialog';
import { TextField } from '@/components/ui/text-field';
import type { IndexedDocument } from '@/lib/catalog/document';
import { renameProblem } from '@/lib/catalog/file-actions';
import { stemOf } from '@/lib/files/paths';
import { messageOf } from '@/lib/utils/errors';
import { renameFile } from '@/stores/library';

interface RenameDialogProps {
  document: IndexedDocument;
  onRenamed?: (newPath: string) => void;
  onClose: () => void;
}

export function RenameDialog({ document, onRenamed, onClose }: RenameDialogProps) {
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
    renameFile(path, typed).then(
      (newPath) => {
        onClose();
        if (newPath !== path) onRenamed?.(newPath);
      },
      (failure: unknown) => {
        setError(messageOf(failure));
        setIsRenaming(false);
      },
    );
  };

  return (
    <FormDialog
      title="Rename"
      hasInput={typed !== stemOf(name)}
      submitLabel="Rename"
      canSubmit={!isRenaming}
      onSubmit={rename}
      onClose={onClose}
    >
      <TextField
        label="New name"
        hint={`No need to type “${name.slice(stemOf(name).length)}”.`}
        error={error}
        value={typed}
        onChangeText={type}
        onSubmitEditing={rename}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
      />
    </FormDialog>
  );
}
