import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Caption } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import { pickAndOpenFile } from '@/services/open-file';

/** Heads the list of all files when the app can't scan. */
export function LimitedBanner() {
  return (
    <View style={styles.banner}>
      <View style={styles.words}>
        <Badge label="Limited mode" />
        <Caption maxFontSizeMultiplier={1.3} style={styles.caption}>
          Only files that you pick are listed.
        </Caption>
      </View>
      <Button
        compact
        variant="plain"
        label="Allow"
        description="Allow access to all files"
        takesSecondTap="never"
        onPress={() => router.push('/gate')}
      />
      <IconButton icon="note-add" label="Add a file" color={palette.blueDeep} onPress={pickAndOpenFile} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderBottomWidth: border.thin,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.surfaceDeep,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  caption: { flexShrink: 1 },
});
