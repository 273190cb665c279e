import { useState } from 'react';

import { FormDialog } from '@/components/ui/form-dialog';
import { TextField } from '@/components/ui/text-field';
import { messageOf } from '@/lib/utils/errors';
import { createFolder } from '@/services/move-destinations';

interface NewFolderDialogProps {
  parent: string;
  onCreated: (folder: string) => void;
  onClose: () => void;
}

export function NewFolderDialog({ parent, onCreated, onClose }: NewFolderDialogProps) {
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);
  const create = () =>
    createFolder(parent, name).then(
      (folder) => {
        onClose();
        onCreated(folder);
      },
      (failure: unknown) => setError(messageOf(failure)),
    );
  return (
    <FormDialog
      title="New folder"
      hasInput={name !== ''}
      submitLabel="Create"
      canSubmit
      onSubmit={create}
      onClose={onClose}
    >
      <TextField
        label="Folder name"
        error={error}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={create}
        autoFocus
      />
    </FormDialog>
  );
}
