import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { Dialog } from '@/components/ui/dialog';
import { ALL_ENCODINGS, type Encoding, ENCODINGS } from '@/lib/formats/text/encodings';

const AUTOMATIC = 'automatic';

const SCRIPTS = [...new Set(ALL_ENCODINGS.map((encoding) => ENCODINGS[encoding].script))];
const GROUPS = [
  { label: 'From the text', choices: [{ value: AUTOMATIC, label: 'Automatic' } as const] },
  ...SCRIPTS.map((script) => ({
    label: script,
    choices: ALL_ENCODINGS.filter((encoding) => ENCODINGS[encoding].script === script).map((encoding) => ({
      value: encoding,
      label: ENCODINGS[encoding].name,
    })),
  })),
];

interface EncodingDialogProps {
  /** Null stands for automatic detection. */
  chosen: Encoding | null;
  onChoose: (encoding: Encoding | null) => void;
  onDismiss: () => void;
}

export function EncodingDialog({ chosen, onChoose, onDismiss }: EncodingDialogProps) {
  return (
    <Dialog
      title="Encoding"
      onDismiss={onDismiss}
      actions={<Button compact variant="plain" label="Cancel" onPress={onDismiss} />}
    >
      {GROUPS.map((group) => (
        <ChoiceGroup<Encoding | typeof AUTOMATIC>
          key={group.label}
          {...group}
          value={chosen ?? AUTOMATIC}
          onChange={(value) => onChoose(value === AUTOMATIC ? null : value)}
        />
      ))}
    </Dialog>
  );
}
