import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Body } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { extensionOf, nameOf } from '@/lib/files/paths';
import { imageUri } from '@/platform/image-uris';
import { shareFile } from '@/platform/share';
import { showError } from '@/stores/notices';

export const share = (path: string) => void shareFile(path).catch(showError);

function ImageDialog({ path, uri, onClose }: { path: string; uri: string; onClose: () => void }) {
  const actions = (
    <>
      <Button compact look="outlined" label="Close" onPress={onClose} />
      <Button compact label="Share" onPress={() => share(path)} />
    </>
  );
  return (
    <Dialog title="Image" onDismiss={onClose} actions={actions}>
      <Image
        source={uri}
        accessible
        accessibilityLabel={nameOf(path)}
        contentFit="contain"
        cachePolicy="none"
        style={styles.image}
      />
    </Dialog>
  );
}

interface OutputListProps {
  paths: string[];
  header?: (open: (path: string) => void) => ReactElement;
  /** Goes before a row's Share. */
  action?: (path: string) => ReactNode;
}

/** Files that the tools made, each to open or share. */
export function OutputList({ paths, header, action }: OutputListProps) {
  const [shown, setShown] = useState<{ path: string; uri: string } | null>(null);

  function open(path: string) {
    if (extensionOf(path) === 'pdf') router.push({ pathname: '/viewer', params: { path } });
    else imageUri(path).then((uri) => setShown({ path, uri }), showError);
  }

  const renderRow = ({ item: path }: { item: string }) => (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`Open ${nameOf(path)}`}
        onPress={() => open(path)}
        style={({ pressed }) => [styles.name, pressed && styles.pressed]}
      >
        <Body bold numberOfLines={1} ellipsizeMode="middle">
          {nameOf(path)}
        </Body>
      </Pressable>
      {action?.(path)}
      <IconButton
        icon="share"
        label={`Share ${nameOf(path)}`}
        color={palette.blueDeep}
        onPress={() => share(path)}
      />
    </View>
  );
  return (
    <>
      <FlashList data={paths} ListHeaderComponent={header?.(open)} renderItem={renderRow} />
      {shown && <ImageDialog {...shown} onClose={() => setShown(null)} />}
    </>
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
  image: { aspectRatio: 3 / 4, backgroundColor: palette.surfaceDeep },
});
