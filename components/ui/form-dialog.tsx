import { useState, type ReactNode } from 'react';

import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { Dialog } from './dialog';

interface FormDialogProps {
  title: string;
  /** Back then asks before closing. */
  hasInput: boolean;
  submitLabel?: string;
  canSubmit: boolean;
  onSubmit: () => void;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog(props: FormDialogProps) {
  const { title, hasInput, submitLabel = 'Done', canSubmit, onSubmit, onDelete, onClose, children } = props;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Dialog
      title={title}
      ignoresTapOutside={hasInput}
      onDismiss={() => (hasInput ? setIsAsking(true) : onClose())}
      actions={
        <>
          {onDelete && <Button compact variant="danger" label="Delete" onPress={onDelete} />}
          <Button compact variant="outlined" label="Cancel" onPress={onClose} />
          <Button compact label={submitLabel} disabled={!canSubmit} onPress={onSubmit} />
        </>
      }
    >
      {children}
      {isAsking && (
        <ConfirmDialog
          danger
          title="Discard this?"
          message="What you entered here will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep"
          onConfirm={onClose}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Dialog>
  );
}
