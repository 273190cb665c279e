import type { Point } from '@/lib/pdf/edit/edit-op';
import { boxAround } from '@/lib/pdf/edit/geometry';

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
  const bounds = boxAround(strokes.flat(), SIGNATURE_PEN_WIDTH);
  const size = { width: bounds.w, height: bounds.h };
  const scaled = ({ x, y }: Point) => ({
    x: (x - bounds.x) / size.width,
    y: (y - bounds.y) / size.height,
  });
  return {
    size,
    payload: {
      strokes: strokes.map((points) => points.map(scaled)),
      width: SIGNATURE_PEN_WIDTH / size.width,
    },
  };
}
