import { ellipse, onEllipse, Pen, type Point, polyline, type Preset } from './pen';
import { rectangle } from './polygons';
import { cloud, oval } from './rounded';

type Adjust = Parameters<Preset>[2];

/** Half the angle that a tail takes out of an ellipse. */
const TAIL_DEGREES = 11;
/** The points of a callout's line, each as y and then x, in fractions of the box. */
const LINES = [
  [0.1875, -0.083, 1.125, -0.383],
  [0.1875, -0.083, 0.1875, -0.167, 1.125, -0.467],
  [0.1875, -0.083, 0.1875, -0.167, 1, -0.167, 1.13, -0.083],
];

/** From the middle of the box, in fractions of it. */
const tipOffset = (adjust: Adjust): Point => [adjust(1, -0.208), adjust(2, 0.625)];

/** A speech bubble. Its tail leaves the side that faces the tip, from the half that is nearer to it. */
const boxWithTail =
  (rounding: number): Preset =>
  (w, h, adjust) => {
    const [dx, dy] = tipOffset(adjust);
    const radius = Math.min(w, h) * Math.min(0.5, rounding && adjust(3, rounding));
    const [from, to] = (Math.abs(dx) > Math.abs(dy) ? dy : dx) > 0 ? [7 / 12, 10 / 12] : [2 / 12, 5 / 12];
    const side = Math.abs(dx) > Math.abs(dy) ? (dx > 0 ? 'right' : 'left') : dy > 0 ? 'bottom' : 'top';
    const isOutside = Math.max(Math.abs(dx), Math.abs(dy)) > 0.5;
    const pen = new Pen().move(0, radius);
    const tail = (name: typeof side, first: Point, last: Point) =>
      name === side && isOutside
        ? pen
            .line(...first)
            .line(w * (0.5 + dx), h * (0.5 + dy))
            .line(...last)
        : pen;

    pen.arc(radius, radius, 180, 90);
    tail('top', [w * from, 0], [w * to, 0])
      .line(w - radius, 0)
      .arc(radius, radius, 270, 90);
    tail('right', [w, h * from], [w, h * to])
      .line(w, h - radius)
      .arc(radius, radius, 0, 90);
    tail('bottom', [w * to, h], [w * from, h])
      .line(radius, h)
      .arc(radius, radius, 90, 90);
    return { paths: [tail('left', [0, h * to], [0, h * from]).close()] };
  };

const lineCallout =
  (initials: number[], hasBorder: boolean): Preset =>
  (w, h, adjust) => {
    const handles = initials.map((initial, index) => adjust(index + 1, initial));
    const points = handles.flatMap((y, at): Point[] => (at % 2 ? [] : [[handles[at + 1]! * w, y * h]]));
    const box = rectangle(w, h, adjust).paths[0]!;
    box.isStroked = hasBorder;
    return { paths: [polyline(...points).unfilled(), box] };
  };

export const CALLOUTS: Record<string, Preset> = {
  wedgeRectCallout: boxWithTail(0),
  wedgeRoundRectCallout: boxWithTail(1 / 6),
  wedgeEllipseCallout: (w, h, adjust) => {
    const [dx, dy] = tipOffset(adjust);
    if (Math.hypot(dx, dy) <= 0.5) return oval(w, h, adjust);
    const start = (Math.atan2(dy, dx) * 180) / Math.PI + TAIL_DEGREES;
    const pen = new Pen(w, h)
      .move(0.5 + dx, 0.5 + dy)
      .line(...onEllipse([0.5, 0.5], 0.5, 0.5, start))
      .arc(0.5, 0.5, start, 360 - 2 * TAIL_DEGREES);
    return { ...oval(w, h, adjust), paths: [pen.close()] };
  },
  cloudCallout: (w, h, adjust) => {
    const [dx, dy] = tipOffset(adjust);
    const edge = Math.min(1, 0.5 / Math.hypot(dx, dy));
    const puffs = [0, 1, 2].map((step) => {
      const [along, size] = [1 - ((1 - edge) * step) / 2.6, (Math.min(w, h) * (step + 1)) / 18];
      return ellipse(w * (0.5 + dx * along) - size / 2, h * (0.5 + dy * along) - size / 2, size, size);
    });
    const { paths, textInsets } = cloud(w, h, adjust);
    return { paths: [...puffs, ...paths], textInsets };
  },
  ...Object.fromEntries(
    ['callout', 'accentCallout', 'borderCallout', 'accentBorderCallout'].flatMap((name) =>
      LINES.map((line, index) => [`${name}${index + 1}`, lineCallout(line, /border/i.test(name))]),
    ),
  ),
};
