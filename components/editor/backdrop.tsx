import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import { palette } from '@/constants/theme';
import type { Change } from '@/lib/editor-state/changes';
import type { PageFrame } from '@/lib/editor-state/page-frame';
import { visibleRegion, type PageView, type Size } from '@/lib/editor-state/view';
import type { Region } from '@/lib/pdf/engine/protocol';

import type { EditSession } from './use-edit-session';
import { usePagePicture, usePageSource, type Picture } from './use-page-picture';

/** A sharper picture is drawn once the fingers have rested this long. */
const REST_MS = 150;

/** Moved and scaled by a transform, since Android decodes a picture again whenever its size changes. */
function placed({ x, y, width, height }: Region, view: PageView, laidOutScale: number) {
  return {
    width: width * laidOutScale,
    height: height * laidOutScale,
    transform: [
      { translateX: view.x + x * view.scale },
      { translateY: view.y + y * view.scale },
      { scale: view.scale / laidOutScale },
    ],
  };
}

function PlacedPicture({ picture, view, label }: { picture: Picture; view: PageView; label?: string }) {
  return (
    <Image
      source={{ uri: picture.dataUri }}
      accessible={!!label}
      aria-label={label}
      aria-hidden={!label}
      fadeDuration={0}
      resizeMode="stretch"
      // Android would otherwise halve a picture that is over 2,048 pixels long.
      resizeMethod="none"
      style={[styles.sheet, placed(picture.region, view, picture.scale / PixelRatio.get())]}
    />
  );
}

interface BackdropProps {
  session: EditSession;
  page: number;
  changes: readonly Change[];
  frame: PageFrame;
  view: PageView;
  canvas: Size;
}

/** The page's picture at the canvas's width and, when zoomed in, a sharp one of the part in sight. */
export function Backdrop({ session, page, changes, frame, view, canvas }: BackdropProps) {
  const source = usePageSource(session, page, changes);
  const wholePage = { x: 0, y: 0, width: frame.width, height: frame.height };
  // A long strip, such as a receipt, is drawn no higher than a few screens.
  const fitting = Math.min(canvas.width / frame.width, (4 * canvas.width) / frame.height);
  const whole = usePagePicture(source, frame, wholePage, fitting * PixelRatio.get(), 0);
  const inSight = view.scale > fitting ? visibleRegion(view, frame, canvas) : null;
  const sharp = usePagePicture(source, frame, inSight, view.scale * PixelRatio.get(), REST_MS);

  return (
    <View style={styles.backdrop}>
      <View style={[styles.sheet, placed(wholePage, view, fitting)]} />
      {whole && <PlacedPicture picture={whole} view={view} label={`Page ${page}`} />}
      {sharp && inSight && sharp.source === whole?.source && <PlacedPicture picture={sharp} view={view} />}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  sheet: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    backgroundColor: palette.ground,
  },
});
