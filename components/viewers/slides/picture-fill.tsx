import { ClipPath, Defs, G, Image, Path, Pattern } from 'react-native-svg';

import { uncropped } from '@/lib/formats/pictures/crop';
import type { Picture } from '@/lib/formats/pictures/picture';
import type { Bitmap, Frame, PictureFill } from '@/lib/formats/slides/model';

import { VectorShapes } from '../graphics/vector-shapes';
import { usePicture } from './figures';
import { useInTurn } from './use-in-turn';

/** In points. Android paints a tile into a bitmap, so a larger picture is stretched instead. */
const TILE_SIDES = { least: 2, most: 400 };

const drawingOf = async ({ bytes }: Picture) =>
  (await import('@/lib/formats/metafiles/read-metafile')).readMetafile(bytes);

function MetafileShapes({ picture, ...size }: { picture: Picture; width: number; height: number }) {
  const drawing = useInTurn(drawingOf, picture)?.value;
  return drawing ? <VectorShapes drawing={drawing} {...size} /> : null;
}

function tileOf({ size }: Bitmap, { tileScale }: PictureFill) {
  if (!size || !tileScale) return undefined;
  const [width, height] = [Math.round(size[0] * tileScale), Math.round(size[1] * tileScale)];
  const isTile = Math.min(width, height) >= TILE_SIDES.least && Math.max(width, height) <= TILE_SIDES.most;
  return isTile ? { width, height } : undefined;
}

interface PictureFillProps {
  id: string;
  /** The outline to fill. */
  data: string;
  fill: PictureFill;
  frame: Frame;
}

/** Goes inside an Svg. */
export function PictureFillView({ id, data, fill, frame }: PictureFillProps) {
  const source = usePicture(fill.load);
  if (!source) return null;
  const tile = 'uri' in source && tileOf(source, fill);
  if (tile) {
    return (
      <>
        <Defs>
          <Pattern id={id} patternUnits="userSpaceOnUse" {...tile}>
            <Image href={{ uri: source.uri }} preserveAspectRatio="none" {...tile} />
          </Pattern>
        </Defs>
        <Path d={data} fillRule="evenodd" fill={`url(#${id})`} fillOpacity={fill.opacity} />
      </>
    );
  }
  const { left, top, ...size } = uncropped(fill.crop, frame.width, frame.height);
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={data} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`} opacity={fill.opacity}>
        <G transform={`translate(${left.toFixed(2)} ${top.toFixed(2)})`}>
          {'uri' in source ? (
            <Image href={{ uri: source.uri }} preserveAspectRatio="none" {...size} />
          ) : (
            <MetafileShapes picture={source} {...size} />
          )}
        </G>
      </G>
    </>
  );
}
