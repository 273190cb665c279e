import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { lazyComponent } from '@/components/ui/on-first-use';
import { Caption } from '@/components/ui/text';
import { palette } from '@/constants/theme';
import { isMetafile, type Picture, pictureUri } from '@/lib/formats/pictures/picture';

import type { PictureProps } from './picture-props';

const MetafileView = lazyComponent(
  () => import('./metafile-view'),
  ({ width, height }) => <View style={{ width, height }} />,
);

function BitmapView({ picture, width, height, label, fallback }: PictureProps) {
  const source = useMemo(() => ({ uri: pictureUri(picture) }), [picture]);
  const [failed, setFailed] = useState<Picture>();
  if (failed === picture) return fallback;
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      contentFit="fill"
      cachePolicy="none"
      onError={() => setFailed(picture)}
      style={{ width, height }}
    />
  );
}

/** A bitmap or a metafile, stretched to this size. */
export default function PictureView(props: PictureProps) {
  const { picture, width, height, label } = props;
  const fallback = props.fallback ?? (
    <View style={[styles.frame, { width, height }]}>
      <Caption allowFontScaling={false}>{label}</Caption>
    </View>
  );
  const Shown = isMetafile(picture) ? MetafileView : BitmapView;
  return <Shown {...props} fallback={fallback} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textSoft,
  },
});
