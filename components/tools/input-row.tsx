import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Caption, FileName } from '@/components/ui/text';
import { border, corner, palette, space } from '@/constants/theme';
import { pageCountText } from '@/lib/pdf/ranges';

import type { ToolInput } from './admit-input';
import { Thumbnail } from './photo-views';

interface InputRowProps {
  input: ToolInput;
  name: string;
  /** As in "2 of 5". */
  position?: string;
  handle?: ReactNode;
  onRemove: () => void;
  /** Icon buttons for the second line. */
  children?: ReactNode;
}

/** One chosen file. */
export function InputRow({ input, name, position, handle, onRemove, children }: InputRowProps) {
  const { photo, pageCount, password, protection } = input;
  const lock = password ? 'Protected' : protection?.restrictions.length && 'Restricted';
  const facts = [position, pageCount && pageCountText(pageCount), lock].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      {handle}
      <View style={[styles.body, !handle && styles.inset]}>
        {photo && <Thumbnail photo={photo} edit={input.edit} />}
        <View style={styles.fill}>
          <View style={styles.line}>
            <FileName size="md" style={styles.fill}>
              {name}
            </FileName>
            <IconButton icon="close" label={`Remove ${name}`} subject={input.key} onPress={onRemove} />
          </View>
          <View style={styles.line}>
            <Caption
              maxFontSizeMultiplier={1.3}
              style={[styles.fill, !handle && facts !== '' && styles.lastLine]}
            >
              {facts}
            </Caption>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: border.thin,
    borderColor: palette.blue,
    borderRadius: corner.control,
    backgroundColor: palette.ground,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  inset: { paddingLeft: space.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  lastLine: { paddingBottom: space.sm },
  fill: { flex: 1 },
});
