import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { font, palette } from '@/constants/theme';
import { uncropped } from '@/lib/formats/pictures/crop';
import type {
  ChartItem,
  Frame,
  PictureItem,
  PictureLoader,
  PlaceholderItem,
} from '@/lib/formats/slides/model';

import { ChartView, PictureView } from '../graphics';
import { useInTurn } from './use-in-turn';

const LABEL_POINTS = 20;
const UNDRAWN_PICTURE = 'Picture or object';

/** Undefined while it is being unpacked. */
export function usePicture(load: PictureLoader): ReturnType<PictureLoader> | undefined {
  const outcome = useInTurn(load, undefined);
  return outcome ? (outcome.value ?? null) : undefined;
}

/** Marks the place of something that is not drawn. What lies under it shows through. */
function Placeholder({ label = UNDRAWN_PICTURE, fontSize }: { label?: string; fontSize: number }) {
  return (
    <View accessible aria-label={`${label}, not shown`} style={styles.placeholder}>
      <Text allowFontScaling={false} style={[styles.label, { fontSize }]}>
        {label}
      </Text>
    </View>
  );
}

function Framed({ frame, scale, children }: { frame: Frame; scale: number; children: ReactNode }) {
  const { x, y, width, height, rotation, flipH, flipV } = frame;
  return (
    <View
      style={[
        styles.frame,
        { left: x * scale, top: y * scale, width: width * scale, height: height * scale },
        { transform: [{ rotate: `${rotation}deg` }, { scaleX: flipH ? -1 : 1 }, { scaleY: flipV ? -1 : 1 }] },
      ]}
    >
      {children}
    </View>
  );
}

export function SlidePlaceholder({
  item: { frame, label },
  scale,
}: {
  item: Pick<PlaceholderItem, 'frame'> & { label?: string };
  scale: number;
}) {
  const fitting = Math.sqrt((frame.width * frame.height) / (label ?? UNDRAWN_PICTURE).length) * 0.8;
  return (
    <Framed frame={{ ...frame, flipH: false, flipV: false }} scale={scale}>
      <Placeholder label={label} fontSize={Math.max(1, Math.min(LABEL_POINTS, fitting) * scale)} />
    </Framed>
  );
}

export function SlidePicture({
  item: { frame, picture, description },
  scale,
}: {
  item: PictureItem;
  scale: number;
}) {
  const source = usePicture(picture.load);
  const [isDamaged, setDamaged] = useState(false);
  if (source === undefined) return null;
  if (source === null || isDamaged) return <SlidePlaceholder item={{ frame }} scale={scale} />;
  const bounds = uncropped(picture.crop, frame.width * scale, frame.height * scale);
  const style = { position: 'absolute', opacity: picture.opacity, ...bounds } as const;
  return (
    <Framed frame={frame} scale={scale}>
      {'uri' in source ? (
        <Image
          source={{ uri: source.uri }}
          accessible={description !== ''}
          accessibilityLabel={description}
          contentFit="fill"
          cachePolicy="none"
          onError={() => setDamaged(true)}
          style={style}
        />
      ) : (
        <View style={style}>
          <PictureView
            picture={source}
            width={bounds.width}
            height={bounds.height}
            label={description || UNDRAWN_PICTURE}
            fallback={<Placeholder fontSize={Math.max(1, LABEL_POINTS * scale)} />}
          />
        </View>
      )}
    </Framed>
  );
}

export function SlideChart({ item: { frame, chart }, scale }: { item: ChartItem; scale: number }) {
  return (
    <Framed frame={{ ...frame, flipH: false, flipV: false }} scale={scale}>
      <ChartView chart={chart} width={frame.width * scale} height={frame.height * scale} scale={scale} />
    </Framed>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textSoft,
  },
  label: {
    fontFamily: font.regular,
    textAlign: 'center',
    color: palette.textSoft,
    backgroundColor: palette.surfaceDeep,
  },
});
