import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/constants/theme';
import type { ImageEdit } from '@/lib/pdf/images/redraw';
import type { Photo } from '@/platform/images';

export interface Size {
  width: number;
  height: number;
}

const THUMBNAIL_EDGE = 56;

const turnedSize = ({ width, height }: Size, quarterTurns: number): Size =>
  quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };

/** The size of the turned photo when it just fits `room`. A picker gives no size for a damaged one. */
export function fitted(photo: Size, quarterTurns: number, room: Size): Size {
  const { width, height } = turnedSize(photo.width > 0 && photo.height > 0 ? photo : room, quarterTurns);
  const scale = Math.min(room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

/** `size` is that of the turned photo. */
export function TurnedPhoto({ uri, quarterTurns, size }: { uri: string; quarterTurns: number; size: Size }) {
  const transform = [{ rotate: `${quarterTurns * 90}deg` }];
  return (
    <View aria-hidden style={[styles.centered, size]}>
      <Image
        source={uri}
        alt=""
        cachePolicy="memory"
        style={[turnedSize(size, quarterTurns), { transform }]}
      />
    </View>
  );
}

export function Thumbnail({ photo, edit: { crop, quarterTurns } }: { photo: Photo; edit: ImageEdit }) {
  const room = {
    width: THUMBNAIL_EDGE / (crop.right - crop.left),
    height: THUMBNAIL_EDGE / (crop.bottom - crop.top),
  };
  const size = fitted(photo, quarterTurns, room);
  const kept = {
    width: size.width * (crop.right - crop.left),
    height: size.height * (crop.bottom - crop.top),
  };
  return (
    <View style={[styles.centered, styles.thumbnail]}>
      <View style={[styles.clip, kept]}>
        <View style={[styles.shifted, { left: -crop.left * size.width, top: -crop.top * size.height }]}>
          <TurnedPhoto uri={photo.uri} quarterTurns={quarterTurns} size={size} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: THUMBNAIL_EDGE, height: THUMBNAIL_EDGE, backgroundColor: palette.surfaceDeep },
  clip: { overflow: 'hidden' },
  shifted: { position: 'absolute' },
});
