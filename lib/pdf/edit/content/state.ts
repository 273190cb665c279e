import { PDFArray, type PDFDict } from 'pdf-lib';

import { IDENTITY } from '@/lib/formats/vector/matrix';

import { dictAt, itemsAt, key, nameAt, numberAt, numbersAt } from '../../file/objects';
import type { Box } from '../edit-op';
import { fontOf } from '../font/page-font';
import type { GraphicsState } from './model';
import { BLACK_FILL, BLACK_STROKE } from './paint';

export const startingState = (clip: Box): GraphicsState => ({
  matrix: IDENTITY,
  clip,
  fill: BLACK_FILL,
  stroke: BLACK_STROKE,
  opacity: 1,
  blends: false,
  lineWidth: 1,
  dash: '[] 0 d',
  font: null,
  fontSize: 0,
  characterSpacing: 0,
  wordSpacing: 0,
  stretch: 1,
  leading: 0,
  rise: 0,
  renderMode: 0,
});

/** What the operator gs sets. */
export function namedState(resources: PDFDict | undefined, name: string): Partial<GraphicsState> {
  const dict = dictAt(dictAt(resources, 'ExtGState'), name);
  if (!dict) return {};
  const [opacity, lineWidth, mode] = [numberAt(dict, 'ca'), numberAt(dict, 'LW'), nameAt(dict, 'BM')];
  const [font] = itemsAt(dict, 'Font');
  const dash = dict.lookup(key('D'));
  return {
    ...(opacity !== undefined && { opacity }),
    ...(lineWidth !== undefined && { lineWidth }),
    ...(((mode && mode !== 'Normal') || dictAt(dict, 'SMask')) && { blends: true }),
    ...(font && { font: fontOf(dict.context.lookup(font), font), fontSize: numbersAt(dict, 'Font')[1] ?? 0 }),
    ...(dash instanceof PDFArray && { dash: `${dash.lookup(0)} ${dash.lookup(1)} d` }),
  };
}
