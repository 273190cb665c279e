import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { palette } from '@/constants/theme';
import { nameOf } from '@/lib/files/paths';
import { damagedFile } from '@/lib/utils/errors';
import { imageUri } from '@/platform/image-uris';
import { share } from '@/services/open-file';

import { CannotOpen } from './cannot-open';

/** Shows a page that was exported as an image. */
export default function PictureScreen({ path }: { path: string }) {
  const [uri, setUri] = useState<string>();
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void imageUri(path).then(setUri, setFailure), [path]);
  const name = nameOf(path);
  return (
    <Screen
      title={name}
      titleIsName
      actions={!failure && <IconButton icon="share" label="Share" onPress={() => share(path)} />}
    >
      {failure ? (
        <CannotOpen path={path} failure={failure} />
      ) : (
        <Image
          source={uri}
          accessible
          accessibilityLabel={name}
          contentFit="contain"
          // A later export may take the name of one that was deleted.
          cachePolicy="none"
          onError={({ error }) => setFailure(damagedFile(error))}
          style={styles.picture}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, backgroundColor: palette.hairline } });
