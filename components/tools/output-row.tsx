import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Caption, FileName } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { nameOf } from '@/lib/files/paths';
import { formatSize } from '@/lib/utils/format';
import { share } from '@/services/open-file';

interface OutputRowProps {
  path: string;
  sizeBytes?: number | null;
  onOpen: () => void;
  /** Goes before Share. */
  children?: ReactNode;
}

/** One of several files that a job made. */
export function OutputRow({ path, sizeBytes, onOpen, children }: OutputRowProps) {
  const name = nameOf(path);
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        takesSecondTap="never"
        onPress={onOpen}
        style={({ pressed }) => [styles.name, pressed && styles.pressed]}
      >
        <FileName>{name}</FileName>
        <Caption>{sizeBytes ? formatSize(sizeBytes) : ' '}</Caption>
      </Pressable>
      {children}
      <IconButton icon="share" label={`Share ${name}`} color={palette.blueDeep} onPress={() => share(path)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderBottomWidth: border.thin,
    borderBottomColor: palette.hairline,
  },
  name: { flex: 1, minHeight: TOUCH_TARGET + space.sm, justifyContent: 'center', paddingLeft: space.md },
  pressed: { backgroundColor: palette.hairline },
});
