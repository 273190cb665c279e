import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog } from '@/components/ui/dialog';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Body, ErrorText } from '@/components/ui/text';
import { shadowOffset } from '@/constants/theme';
import type { EditOp } from '@/lib/pdf/edit/edit-op';
import { nextCopyName } from '@/lib/pdf/edit/save-edited';
import { reportIfBug } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';

import { canSaveInPlace } from './store-edited';
import type { EditSession } from './use-edit-session';
import { useSaveEdits } from './use-save-edits';

/** Room for the shadow, which the dialog's scrolling area would cut off. */
const RAISED = { marginRight: shadowOffset.blue, marginBottom: shadowOffset.blue };

interface SaveDialogProps {
  session: EditSession;
  ops: readonly EditOp[];
  /** With a path at which the result can be read. */
  onSaved: (path: string) => void;
  onClose: () => void;
}

/** Undefined until the folder has been listed. */
function useCopyName(path: string): string | undefined {
  const [name, setName] = useState<string>();
  useEffect(() => void nextCopyName(fileSystem, path).then(setName, reportIfBug), [path]);
  return name;
}

export function SaveDialog({ session, ops, onSaved, onClose }: SaveDialogProps) {
  const { state, save } = useSaveEdits(session, ops, onSaved);
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = session.file;
  const copyName = useCopyName(session.path);

  if (state.stage !== 'choosing') {
    const canCancel = state.stage === 'building';
    const cancel = () => canCancel && state.cancel();
    return (
      <Dialog
        title="Saving"
        ignoresTapOutside
        onDismiss={cancel}
        actions={<Button compact variant="outlined" label="Cancel" disabled={!canCancel} onPress={cancel} />}
      >
        <ProgressBar label="Saving" fraction={canCancel ? state.fraction : undefined} />
      </Dialog>
    );
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        danger
        title="Overwrite the original?"
        message={`"${name}" is replaced by the edited PDF. This can't be undone.`}
        confirmLabel="Overwrite"
        onConfirm={() => {
          setIsConfirming(false);
          save('overwrite');
        }}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }

  return (
    <Dialog
      title="Save changes"
      onDismiss={onClose}
      actions={<Button compact variant="plain" label="Cancel" onPress={onClose} />}
    >
      {state.problem && <ErrorText>{`Not saved. ${state.problem}`}</ErrorText>}
      {session.editable.isSigned && (
        <ErrorText>
          This PDF is digitally signed. In the saved file, that signature will no longer hold.
        </ErrorText>
      )}
      {session.editable.hasCalculatedFields && ops.some(({ type }) => type === 'field') && (
        <ErrorText>
          This form has totals that it works out itself. They are not updated here, so check them.
        </ErrorText>
      )}
      {canSaveInPlace(session.path) ? (
        <>
          <Body>{`A copy is saved beside the original${copyName ? `, as "${copyName}"` : ''}.`}</Body>
          <Button compact label="Save a copy" style={RAISED} onPress={() => save('copy')} />
          <Button
            compact
            variant="outlined"
            label="Overwrite the original"
            onPress={() => setIsConfirming(true)}
          />
        </>
      ) : (
        <>
          <Body>Choose a place and a name for the edited PDF.</Body>
          <Button compact label="Save as" style={RAISED} onPress={() => save('save-as')} />
        </>
      )}
    </Dialog>
  );
}
