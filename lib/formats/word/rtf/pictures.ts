import { fromHex } from '@exodus/bytes/hex.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { dibPicture } from '@/lib/formats/pictures/bitmap';
import { cropOf } from '@/lib/formats/pictures/crop';
import { readDib } from '@/lib/formats/pictures/dib';
import type { Orientation } from '@/lib/formats/pictures/orientation';
import { pictureFrom } from '@/lib/formats/pictures/picture';
import { pixelSize } from '@/lib/formats/pictures/pixel-size';

import { figure, rotated, type Size, sizeBeforeRotation } from '../figures';
import { TWIPS_PER_POINT } from '../formatting';
import type { Figure } from '../model';
import { bytesIn, type Group, groupsIn, valueIn, wordIn } from './tokenizer';

const TWIPS_PER_PIXEL = 15;
/** A metafile's own size is in hundredths of a millimetre. */
const TWIPS_PER_METAFILE_UNIT = 1440 / 2540;

/** What is known of a floating shape: its edges in twips, and its `\sp` groups. */
export interface Shape {
  edges: Record<string, number | undefined>;
  properties: Group[];
}

export const shapeProperty = (properties: Group[], name: string) =>
  groupsIn(
    properties.find((property) => bytesIn(groupsIn(property, 'sn')[0]).trim() === name),
    'sv',
  )[0];

function orientationOf(properties: Group[]): Orientation {
  const value = (name: string) => parseInt(bytesIn(shapeProperty(properties, name)), 10) || 0;
  return { rotation: value('rotation') / 65_536, flipH: value('fFlipH') === 1, flipV: value('fFlipV') === 1 };
}

function uprightPicture(pict: Group, shown?: Size): Figure {
  function load() {
    const binary = bytesIn(pict, 'binary');
    const hex = bytesIn(pict).replace(/[^\da-f]+/gi, '');
    const bytes = binary ? latin1fromString(binary) : fromHex(hex.slice(0, hex.length & ~1));
    const dib = wordIn(pict, 'dibitmap') && readDib(bytes);
    return dib ? dibPicture(dib) : pictureFrom(bytes);
  }
  const isMetafile = wordIn(pict, 'wmetafile') ?? wordIn(pict, 'emfblip');
  const [width, height] = ['picw', 'pich'].map((word, axis) => {
    const stated = valueIn(pict, `${word}goal`);
    if (stated) return stated;
    const picture = valueIn(pict, word) ? null : load();
    const units = (picture ? pixelSize(picture)?.[axis] : valueIn(pict, word)) ?? 0;
    return units * (isMetafile ? TWIPS_PER_METAFILE_UNIT : TWIPS_PER_PIXEL);
  }) as [number, number];
  const cut = (side: string) => valueIn(pict, `piccrop${side[0]}`) ?? 0;
  const scaled = (twips: number, word: string) =>
    (twips * (valueIn(pict, word) || 100)) / 100 / TWIPS_PER_POINT;
  const size = shown ?? {
    widthPt: scaled(width - cut('left') - cut('right'), 'picscalex'),
    heightPt: scaled(height - cut('top') - cut('bottom'), 'picscaley'),
  };
  const crop = cropOf((side) => cut(side) / ((side === 'left' || side === 'right' ? width : height) || 1));
  return figure(size, undefined, load, crop);
}

export const inlinePicture = (pict: Group): Figure =>
  rotated(uprightPicture(pict), orientationOf(groupsIn(groupsIn(pict, 'picprop')[0], 'sp')));

export function shapePicture({ edges, properties }: Shape): Figure | undefined {
  const [pict] = groupsIn(shapeProperty(properties, 'pib'), 'pict');
  if (!pict) return undefined;
  const { shpleft = 0, shpright = 0, shptop = 0, shpbottom = 0 } = edges;
  const bounds = {
    widthPt: (shpright - shpleft) / TWIPS_PER_POINT,
    heightPt: (shpbottom - shptop) / TWIPS_PER_POINT,
  };
  const orientation = orientationOf(properties);
  const shown = bounds.widthPt > 0 ? sizeBeforeRotation(bounds, orientation.rotation) : undefined;
  return rotated(uprightPicture(pict, shown), orientation);
}
