import { useState } from 'react';

import { useTitle } from '@/components/text-index/use-text-facts';
import { FormDialog } from '@/components/ui/form-dialog';
import { MenuItem } from '@/components/ui/menu-item';
import { TextField } from '@/components/ui/text-field';
import type { IndexedDocument } from '@/lib/catalog/document';
import { renameProblem } from '@/lib/catalog/file-actions';
import { safeName } from '@/lib/files/names';
import { nameOf, stemOf } from '@/lib/files/paths';
import { messageOf } from '@/lib/utils/errors';
import { renameFile } from '@/stores/library';

/** "Boarding pass: Lisbon" becomes "Boarding pass - Lisbon". */
const nameFromTitle = (title: string, ending: string) =>
  stemOf(
    safeName(
      title
        .replace(/:\s|\s[|/]\s/g, ' - ')
        .replace(/["?*]|\.+$/g, '')
        .trim(),
      ending,
    ),
  );

interface RenameProps {
  onRenamed?: (newPath: string) => void;
  onClose: () => void;
}

/** Offers the document's title as its name. */
export function RenameDialog({ document, ...props }: RenameProps & { document: IndexedDocument }) {
  return <RenameFileDialog path={document.path} title={useTitle(document)} {...props} />;
}

export function RenameFileDialog(props: RenameProps & { path: string; title?: string | null }) {
  const { path, title, onRenamed, onClose } = props;
  const name = nameOf(path);
  const [input, setInput] = useState(stemOf(name));
  const [error, setError] = useState<string | null>(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const ending = name.slice(stemOf(name).length);
  const suggestion = title && nameFromTitle(title, ending);

  const type = (text: string) => {
    setInput(text);
    // An empty field is just the start of a new name.
    setError(text === '' ? null : renameProblem(name, text));
  };
  const rename = () => {
    if (isRenaming) return;
    setIsRenaming(true);
    renameFile(path, input).then(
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
      hasInput={input !== stemOf(name)}
      submitLabel="Rename"
      canSubmit={!isRenaming}
      onSubmit={rename}
      onClose={onClose}
    >
      <TextField
        label="New name"
        hint={`No need to type “${ending}”.`}
        error={error}
        value={input}
        onChangeText={type}
        onSubmitEditing={rename}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
      />
      {suggestion && suggestion !== input && (
        <MenuItem icon="title" label="Use its title" note={suggestion} onPress={() => type(suggestion)} />
      )}
    </FormDialog>
  );
}
