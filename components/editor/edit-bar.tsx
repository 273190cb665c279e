import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Caption } from '@/components/ui/text';
import { space } from '@/constants/theme';

interface EditBarProps {
  /** Add text was pressed, and the next tap says where the text starts. */
  isPlacing: boolean;
  hasSelection: boolean;
  hasFields: boolean;
  onPlacing: (isPlacing: boolean) => void;
}

function hintFor({ isPlacing, hasSelection, hasFields }: EditBarProps): string {
  if (isPlacing) return 'Tap where the text should start.';
  if (hasSelection) return 'Drag the box to move it.';
  return hasFields ? 'Tap a field to fill it in.' : 'Tap text to change it.';
}

export function EditBar(props: EditBarProps) {
  const { isPlacing, onPlacing } = props;
  return (
    <>
      <Caption aria-live="polite" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.hint}>
        {hintFor(props)}
      </Caption>
      <Button
        compact
        variant="outlined"
        icon={isPlacing ? 'close' : 'add'}
        label={isPlacing ? 'Cancel' : 'Add text'}
        onPress={() => onPlacing(!isPlacing)}
      />
    </>
  );
}

const styles = StyleSheet.create({ hint: { flexGrow: 1, flexBasis: 100, margin: space.xs } });
