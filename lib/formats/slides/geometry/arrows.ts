import { Pen, type Point, polygon, polyline, type Preset } from './pen';

type Direction = 'right' | 'left' | 'down' | 'up';

/** Makes a shape that points in `direction` from the corners of one that points right. */
function pointing(
  direction: Direction,
  corners: (length: number, breadth: number, adjust: Parameters<Preset>[2]) => Point[],
): Preset {
  return (width, height, adjust) => {
    const isUpright = direction === 'up' || direction === 'down';
    const [length, breadth] = isUpright ? [height, width] : [width, height];
    const turn = ([along, across]: Point): Point => {
      const distance = direction === 'left' || direction === 'up' ? length - along : along;
      return isUpright ? [across, distance] : [distance, across];
    };
    return { paths: [polygon(...corners(length, breadth, adjust).map(turn))] };
  };
}

/** Completes a shape that is the same above and below its middle line. */
const mirrored = (breadth: number, ...upper: Point[]): Point[] => [
  ...upper,
  ...upper.map(([x, y]): Point => [x, breadth - y]).reverse(),
];

const arrow = (direction: Direction, tail: 'flat' | 'notched' | 'head' = 'flat') =>
  pointing(direction, (length, breadth, adjust) => {
    const shaft = (breadth * (1 - adjust(1, 0.5))) / 2;
    const head = Math.min(length / (tail === 'head' ? 2 : 1), Math.min(length, breadth) * adjust(2, 0.5));
    const tails: Record<typeof tail, Point[]> = {
      flat: [[0, shaft]],
      notched: [
        [head * adjust(1, 0.5), breadth / 2],
        [0, shaft],
      ],
      head: [
        [0, breadth / 2],
        [head, 0],
        [head, shaft],
      ],
    };
    return mirrored(
      breadth,
      ...tails[tail],
      [length - head, shaft],
      [length - head, 0],
      [length, breadth / 2],
    );
  });

const arrowCallout = (direction: Direction) =>
  pointing(direction, (length, breadth, adjust) => {
    const short = Math.min(length, breadth);
    const middle = breadth / 2;
    const shaft = middle - (short * adjust(1, 0.25)) / 2;
    const neck = length - short * adjust(3, 0.25);
    const box = length * adjust(4, 0.65);
    return mirrored(
      breadth,
      [0, 0],
      [box, 0],
      [box, shaft],
      [neck, shaft],
      [neck, middle - short * adjust(2, 0.25)],
      [length, middle],
    );
  });

const signpost =
  (isNotched: boolean): Preset =>
  (width, height, adjust) => {
    const tip = Math.min(width, Math.min(width, height) * adjust(1, 0.5));
    const notch = isNotched ? tip : 0;
    return {
      paths: [
        polygon(...mirrored(height, [notch, height / 2], [0, 0], [width - tip, 0], [width, height / 2])),
      ],
      textInsets: width > 2 * tip ? { left: notch, right: isNotched ? tip : tip / 2 } : {},
    };
  };

const connector =
  (draw: (...sizes: Parameters<Preset>) => Pen): Preset =>
  (width, height, adjust) => ({
    paths: [draw(width, height, adjust).unfilled()],
  });

const straight = connector((w, h) => polyline([0, 0], [w, h]));

export const ARROWS: Record<string, Preset> = {
  rightArrow: arrow('right'),
  leftArrow: arrow('left'),
  upArrow: arrow('up'),
  downArrow: arrow('down'),
  stripedRightArrow: arrow('right'),
  notchedRightArrow: arrow('right', 'notched'),
  leftRightArrow: arrow('right', 'head'),
  upDownArrow: arrow('down', 'head'),
  rightArrowCallout: arrowCallout('right'),
  leftArrowCallout: arrowCallout('left'),
  upArrowCallout: arrowCallout('up'),
  downArrowCallout: arrowCallout('down'),
  bentUpArrow: (w, h, adjust) => {
    const [shaft, reach, head] = [1, 2, 3].map((nth) => Math.min(w, h) * adjust(nth, 0.25)) as [
      number,
      number,
      number,
    ];
    const [inner, outer] = [w - reach - shaft / 2, w - reach + shaft / 2];
    return {
      paths: [
        polygon(
          [0, h - shaft],
          [inner, h - shaft],
          [inner, head],
          [w - 2 * reach, head],
          [w - reach, 0],
          [w, head],
          [outer, head],
          [outer, h],
          [0, h],
        ),
      ],
    };
  },
  bentArrow: (w, h, adjust) => {
    const [shaft, reach, head] = [1, 2, 3].map((nth) => Math.min(w, h) * adjust(nth, 0.25)) as [
      number,
      number,
      number,
    ];
    const [outer, inner] = [reach - shaft / 2, reach + shaft / 2];
    return {
      paths: [
        polygon(
          [0, h],
          [0, outer],
          [w - head, outer],
          [w - head, 0],
          [w, reach],
          [w - head, 2 * reach],
          [w - head, inner],
          [shaft, inner],
          [shaft, h],
        ),
      ],
    };
  },
  homePlate: signpost(false),
  chevron: signpost(true),

  line: straight,
  straightConnector1: straight,
  lineInv: connector((w, h) => polyline([0, h], [w, 0])),
  bentConnector2: connector((w, h) => polyline([0, 0], [w, 0], [w, h])),
  bentConnector3: connector((w, h, adjust) => {
    const x = w * adjust(1, 0.5);
    return polyline([0, 0], [x, 0], [x, h], [w, h]);
  }),
  bentConnector4: connector((w, h, adjust) => {
    const [x, y] = [w * adjust(1, 0.5), h * adjust(2, 0.5)];
    return polyline([0, 0], [x, 0], [x, y], [w, y], [w, h]);
  }),
  bentConnector5: connector((w, h, adjust) => {
    const [x, y, lastX] = [w * adjust(1, 0.5), h * adjust(2, 0.5), w * adjust(3, 0.5)];
    return polyline([0, 0], [x, 0], [x, y], [lastX, y], [lastX, h], [w, h]);
  }),
  curvedConnector2: connector((w, h) => new Pen().move(0, 0).curve([w / 2, 0], [w, h / 2], [w, h])),
  curvedConnector3: connector((w, h, adjust) => {
    const x = w * adjust(1, 0.5);
    return new Pen()
      .move(0, 0)
      .quadratic([x, 0], [x, h / 2])
      .quadratic([x, h], [w, h]);
  }),
  curvedConnector4: connector((w, h, adjust) => {
    const [x, y] = [w * adjust(1, 0.5), h * adjust(2, 0.5)];
    return new Pen()
      .move(0, 0)
      .quadratic([x, 0], [x, y / 2])
      .quadratic([x, y], [(x + w) / 2, y])
      .quadratic([w, y], [w, h]);
  }),
  curvedConnector5: connector((w, h, adjust) => {
    const [x, y, lastX] = [w * adjust(1, 0.5), h * adjust(2, 0.5), w * adjust(3, 0.5)];
    return new Pen()
      .move(0, 0)
      .quadratic([x, 0], [x, y / 2])
      .quadratic([x, y], [(x + lastX) / 2, y])
      .quadratic([lastX, y], [lastX, (y + h) / 2])
      .quadratic([lastX, h], [w, h]);
  }),
};

/** The head at `tip` of a line that comes from `from`. */
export function arrowHead(type: string, tip: Point, from: Point, size: number): Pen {
  const angle = Math.atan2(tip[1] - from[1], tip[0] - from[0]);
  const at = (back: number, aside: number): Point => [
    tip[0] - size * (back * Math.cos(angle) + aside * Math.sin(angle)),
    tip[1] - size * (back * Math.sin(angle) - aside * Math.cos(angle)),
  ];
  if (type === 'oval') return new Pen().move(tip[0] + size / 2, tip[1]).arc(size / 2, size / 2, 0, 360);
  if (type === 'diamond') return polygon(at(0.5, 0), at(0, 0.5), at(-0.5, 0), at(0, -0.5));
  return polygon(at(0.85, 0.5), at(-0.25, 0), at(0.85, -0.5));
}
