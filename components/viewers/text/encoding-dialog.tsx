import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { MenuItem } from '@/components/ui/menu-item';
import { ALL_ENCODINGS, type Encoding, ENCODINGS } from '@/lib/formats/text/encodings';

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
      actions={<Button compact look="plain" label="Cancel" onPress={onDismiss} />}
    >
      <View>
        {[null, ...ALL_ENCODINGS].map((encoding) => (
          <MenuItem
            key={encoding}
            icon={encoding === chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
            label={encoding ? `${ENCODINGS[encoding].script}: ${ENCODINGS[encoding].name}` : 'Automatic'}
            onPress={() => onChoose(encoding)}
          />
        ))}
      </View>
    </Dialog>
  );
}
