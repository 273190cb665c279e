import { themeColor } from '@/lib/formats/drawingml/colors';

import { solid } from '../fills';
import { presetNamed } from '../geometry/presets';
import type { Frame, Item } from '../model';
import { shapeItems } from '../shape-items';
import { labelBody, placeText } from '../text-layout';
import type { Scope } from './scope';

/** Of the room that each box has. */
const BOX_SHARE = 0.88;
const BOX_ASPECT = 2.5;
const LARGEST_TYPE = 24;

/** SmartArt that was saved without its shapes: a grid with a box for each of its texts. */
export function listedDiagram(lines: string[], frame: Frame, scope: Scope): Item[] {
  scope.budget.spend('shapes', lines.length);
  const fitting = Math.round(Math.sqrt((lines.length * frame.width) / (frame.height * BOX_ASPECT || 1)));
  const columns = Math.max(1, Math.min(lines.length, fitting));
  const [stepX, stepY] = [frame.width / columns, frame.height / Math.ceil(lines.length / columns)];
  const [width, height] = [stepX * BOX_SHARE, stepY * BOX_SHARE];
  const geometry = presetNamed('roundRect')(width, height, () => 0.1);
  const fill = solid(themeColor('accent1', scope));
  const type = { font: scope.theme.minorFont, color: themeColor('lt1', scope) };

  return lines.flatMap((line, index) => {
    const x = frame.x + (index % columns) * stepX + (stepX - width) / 2;
    const y = frame.y + Math.floor(index / columns) * stepY + (stepY - height) / 2;
    const box = { ...frame, x, y, width, height };
    const size = Math.min(LARGEST_TYPE, height / 2, Math.sqrt((width * height) / line.length));
    return [
      ...shapeItems({ frame: box, geometry, isRectangle: false, fill, stroke: null, description: '' }),
      placeText(labelBody([line], { ...type, size }), 'body', box, geometry.textInsets ?? {}, 0),
    ];
  });
}
