import type { Point } from '../edit/edit-op';
import { boundsOf } from './page-frame';

const coordinates = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;

/** SVG path data. A line from a point to itself is what draws a dot. */
export const pathOf = (strokes: readonly (readonly Point[])[]) =>
  strokes
    .map((points) => `M${(points.length === 1 ? [...points, ...points] : points).map(coordinates).join('L')}`)
    .join('');

export const strokesOfPath = (path: string): Point[][] =>
  path
    .split('M')
    .slice(1)
    .map((stroke) =>
      stroke.split('L').map((pair) => {
        const [x = 0, y = 0] = pair.split(' ').map(Number);
        return { x, y };
      }),
    );

/** In the units of the signature pad, which are dp. */
export const SIGNATURE_PEN_WIDTH = 3;

/** A signature without the empty part of its pad, in the form that a SignatureOp takes. */
export function signatureShape(strokes: readonly Point[][]) {
  const bounds = boundsOf(strokes.flat());
  const pen = SIGNATURE_PEN_WIDTH;
  const size = { width: bounds.width + 2 * pen, height: bounds.height + 2 * pen };
  const scaled = ({ x, y }: Point) => ({
    x: (x - bounds.x + pen) / size.width,
    y: (y - bounds.y + pen) / size.height,
  });
  return { size, payload: { strokes: strokes.map((points) => points.map(scaled)), width: pen / size.width } };
}
