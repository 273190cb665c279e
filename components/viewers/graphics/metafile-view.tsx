import { useMemo } from 'react';

import { readMetafile } from '@/lib/formats/metafiles/read-metafile';
import { drawingText } from '@/lib/formats/vector/text';

import type { PictureProps } from './picture-props';
import VectorView from './vector-view';

const SPOKEN_CHARACTERS = 500;

export default function MetafileView({ picture, fallback, ...size }: PictureProps) {
  const drawing = useMemo(() => readMetafile(picture.bytes), [picture.bytes]);
  const hint = useMemo(() => drawingText(drawing?.items ?? []).slice(0, SPOKEN_CHARACTERS), [drawing]);
  return drawing ? <VectorView drawing={drawing} hint={hint} {...size} /> : fallback;
}
