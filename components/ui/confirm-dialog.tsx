import { Button } from './button';
import { Dialog } from './dialog';
import { Body, FileName } from './text';

interface ConfirmDialogProps {
  title: string;
  /** The file that the question is about. */
  name?: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, name, message, confirmLabel, cancelLabel = 'Cancel', danger, onConfirm, onCancel } = props;
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button compact variant="outlined" label={cancelLabel} onPress={onCancel} />
          <Button compact variant={danger ? 'danger' : 'filled'} label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      {name && <FileName numberOfLines={3}>{name}</FileName>}
      <Body>{message}</Body>
    </Dialog>
  );
}
