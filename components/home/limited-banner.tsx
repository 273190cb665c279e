import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Caption, Heading } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import { pickAndOpenFile } from '@/services/open-file';

/** Heads the list of all files when the app can't scan. */
export function LimitedBanner() {
  return (
    <>
      <View style={styles.banner}>
        <View style={styles.words}>
          <Badge label="Limited mode" />
          <Caption maxFontSizeMultiplier={1.3}>Only files that you pick are listed.</Caption>
        </View>
        <Button
          compact
          variant="plain"
          label="Allow"
          description="Allow access to all files"
          onPress={() => router.push('/gate')}
        />
      </View>
      <View style={styles.section}>
        <Heading size="md" style={styles.words}>
          Recent
        </Heading>
        <Button
          compact
          variant="plain"
          icon="add"
          label="Add"
          description="Add a file"
          onPress={pickAndOpenFile}
        />
      </View>
    </>
  );
}

const line = {
  flexDirection: 'row',
  alignItems: 'center',
  paddingLeft: space.md,
  paddingRight: space.xs,
  borderBottomWidth: border.thin,
  borderBottomColor: palette.hairline,
} as const;

const styles = StyleSheet.create({
  banner: { ...line, paddingVertical: space.sm, backgroundColor: palette.surfaceDeep },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  section: line,
});
