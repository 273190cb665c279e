import { Button } from './button';
import { Dialog } from './dialog';
import { Body } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', danger, onConfirm, onCancel } = props;
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button compact look="outlined" label={cancelLabel} onPress={onCancel} />
          <Button compact look={danger ? 'danger' : 'filled'} label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <Body>{message}</Body>
    </Dialog>
  );
}
