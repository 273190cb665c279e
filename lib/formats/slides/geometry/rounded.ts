import { DEGREES_PER_FRACTION, ellipse, onEllipse, Pen, type Point, type Preset } from './pen';

type Adjust = Parameters<Preset>[2];
type Corners = [topLeft: number, topRight: number, bottomRight: number, bottomLeft: number];

const SIXTH = 1 / 6;

/** A rectangle whose corners are rounded or cut off, each by a fraction of the shorter side. */
const cornered =
  (style: 'round' | 'cut', sizesFor: (adjust: Adjust) => Corners): Preset =>
  (w, h, adjust) => {
    const [a, b, c, d] = sizesFor(adjust).map((size) => Math.min(w, h) * Math.min(size, 0.5)) as Corners;
    const pen = new Pen().move(0, a);
    const turn = (size: number, angle: number, [x, y]: Point) =>
      style === 'round' ? pen.arc(size, size, angle, 90) : pen.line(x, y);
    turn(a, 180, [a, 0]).line(w - b, 0);
    turn(b, 270, [w, b]).line(w, h - c);
    turn(c, 0, [w - c, h]).line(d, h);
    turn(d, 90, [0, h - d]).close();
    const inset = Math.max(a, b, c, d) * 0.29;
    return { paths: [pen], textInsets: { left: inset, top: inset, right: inset, bottom: inset } };
  };

const all = (size: number): Corners => [size, size, size, size];
const oneCorner = (adjust: Adjust): Corners => [0, adjust(1, SIXTH), 0, 0];
const sameSide = (adjust: Adjust): Corners => [
  adjust(1, SIXTH),
  adjust(1, SIXTH),
  adjust(2, 0),
  adjust(2, 0),
];
const diagonal = (first: number, second: number): Corners => [first, second, first, second];

const roundRect = cornered('round', (adjust) => all(adjust(1, SIXTH)));

export const oval: Preset = (w, h) => ({
  paths: [ellipse(0, 0, w, h)],
  textInsets: { left: w * 0.146, top: h * 0.146, right: w * 0.146, bottom: h * 0.146 },
});

const angleAt = (adjust: Adjust, nth: number, initial: number) =>
  adjust(nth, initial / DEGREES_PER_FRACTION) * DEGREES_PER_FRACTION;

/** Part of the ellipse, between the angles of the first two handles. */
const sector =
  (
    start: number,
    end: number,
    finish: (pen: Pen, w: number, h: number, adjust: Adjust, from: number, sweep: number) => Pen,
  ): Preset =>
  (w, h, adjust) => {
    const from = angleAt(adjust, 1, start);
    const sweep = (angleAt(adjust, 2, end) - from + 360) % 360 || 360;
    const pen = new Pen()
      .move(...onEllipse([w / 2, h / 2], w / 2, h / 2, from))
      .arc(w / 2, h / 2, from, sweep);
    return { paths: [finish(pen, w, h, adjust, from, sweep)] };
  };

const cylinder =
  (lidFor: (w: number, h: number, adjust: Adjust) => number): Preset =>
  (w, h, adjust) => {
    const lid = lidFor(w, h, adjust);
    const top = () => new Pen().move(0, lid);
    const body = top()
      .arc(w / 2, lid, 180, 180)
      .line(w, h - lid)
      .arc(w / 2, lid, 0, 180)
      .close();
    return {
      paths: [
        body,
        top()
          .arc(w / 2, lid, 180, -180)
          .unfilled(),
      ],
      textInsets: { top: 2 * lid, bottom: lid },
    };
  };

/** From the ends at x = `ends` to the spine at x = `spine`, and for a brace on to its point. */
function bracket(ends: number, spine: number, height: number, bend: number, point?: Point): Pen {
  const pen = new Pen().move(ends, 0).quadratic([spine, 0], [spine, bend]);
  if (point) {
    const y = point[1];
    pen
      .line(spine, y - bend)
      .quadratic([spine, y], point)
      .quadratic([spine, y], [spine, y + bend]);
  }
  return pen
    .line(spine, height - bend)
    .quadratic([spine, height], [ends, height])
    .unfilled();
}

/** What a pair of brackets fills. */
function between(w: number, h: number): Pen {
  const pen = roundRect(w, h, () => SIXTH).paths[0]!;
  pen.isStroked = false;
  return pen;
}

const bendOf = (w: number, h: number, adjust: Adjust) => Math.min(h / 4, Math.min(w, h) * adjust(1, 0.083));

/** A band along the ellipse that ends in a head. `turn` is 1 for clockwise, and -1 for the other way. */
const circularArrow =
  (turn: number): Preset =>
  (w, h, adjust) => {
    const short = Math.min(w, h);
    const [band, head] = [(short * adjust(1, 0.125)) / 2, short * adjust(5, 0.125)];
    const [start, end] = [angleAt(adjust, 4, 180), angleAt(adjust, 3, 360 - 19 * turn)];
    const sweep = turn * ((((turn * (end - start)) % 360) + 360) % 360);
    const radii = (outward: number) => [w / 2 - head + outward, h / 2 - head + outward] as const;
    const at = (outward: number, degrees: number) => onEllipse([w / 2, h / 2], ...radii(outward), degrees);
    const pen = new Pen()
      .move(...at(band, start))
      .arc(...radii(band), start, sweep)
      .line(...at(head, end))
      .line(...at(0, end + turn * Math.abs(angleAt(adjust, 2, 19))))
      .line(...at(-head, end))
      .line(...at(-band, end))
      .arc(...radii(-band), end, -sweep);
    return { paths: [pen.close()] };
  };

export const cloud: Preset = (w, h, adjust) => {
  const around = (step: number, reach: number): Point => [
    (w / 2) * (1 + reach * Math.cos((step * Math.PI) / 5)),
    (h / 2) * (1 + reach * Math.sin((step * Math.PI) / 5)),
  ];
  const pen = new Pen().move(...around(0, 0.85));
  for (let step = 1; step <= 10; step++) pen.quadratic(around(step - 0.5, 1.2), around(step, 0.85));
  return { ...oval(w, h, adjust), paths: [pen.close()] };
};

const page: Preset = (w, h) => ({
  paths: [new Pen(w, h).move(0, 0).line(1, 0).line(1, 0.8).curve([0.5, 0.8], [0.5, 1.11], [0, 0.93]).close()],
  textInsets: { bottom: h * 0.2 },
});

export const ROUNDED: Record<string, Preset> = {
  roundRect,
  round1Rect: cornered('round', oneCorner),
  round2SameRect: cornered('round', sameSide),
  round2DiagRect: cornered('round', (adjust) => diagonal(adjust(1, SIXTH), adjust(2, 0))),
  snip1Rect: cornered('cut', oneCorner),
  snip2SameRect: cornered('cut', sameSide),
  snip2DiagRect: cornered('cut', (adjust) => diagonal(adjust(1, 0), adjust(2, SIXTH))),
  octagon: cornered('cut', (adjust) => all(adjust(1, 0.293))),
  foldedCorner: cornered('cut', (adjust) => [0, 0, adjust(1, SIXTH), 0]),
  flowChartPunchedCard: cornered('cut', () => [0.2, 0, 0, 0]),
  flowChartAlternateProcess: roundRect,
  flowChartTerminator: cornered('round', () => all(0.5)),
  flowChartDelay: cornered('round', () => [0, 0.5, 0.5, 0]),
  flowChartDocument: page,
  flowChartMultidocument: page,
  ellipse: oval,
  flowChartConnector: oval,
  teardrop: (w, h, adjust) => ({
    ...oval(w, h, adjust),
    paths: [
      new Pen()
        .move(w, h / 2)
        .arc(w / 2, h / 2, 0, 270)
        .line(w, 0)
        .close(),
    ],
  }),
  donut: (w, h, adjust) => {
    const ring = Math.min(w, h) * adjust(1, 0.25);
    return { paths: [ellipse(ring, ring, w - 2 * ring, h - 2 * ring, ellipse(0, 0, w, h), -360)] };
  },
  arc: sector(270, 0, (pen) => pen.unfilled()),
  chord: sector(45, 270, (pen) => pen.close()),
  pie: sector(0, 270, (pen, w, h) => pen.line(w / 2, h / 2).close()),
  blockArc: sector(180, 0, (pen, w, h, adjust, from, sweep) => {
    const band = Math.min(w, h) * adjust(3, 0.25);
    const radii = [w / 2 - band, h / 2 - band] as const;
    return pen
      .line(...onEllipse([w / 2, h / 2], ...radii, from + sweep))
      .arc(...radii, from + sweep, -sweep)
      .close();
  }),
  heart: (w, h) => ({
    paths: [
      new Pen(w, h)
        .move(0.5, 0.25)
        .curve([0.71, -0.33], [1.52, 0.25], [0.5, 1])
        .curve([-0.52, 0.25], [0.29, -0.33], [0.5, 0.25])
        .close(),
    ],
  }),
  can: cylinder((w, h, adjust) => (Math.min(w, h) * adjust(1, 0.25)) / 2),
  flowChartMagneticDisk: cylinder((_w, h) => h / 6),
  leftBracket: (w, h, adjust) => ({ paths: [bracket(w, 0, h, bendOf(w, h, adjust))] }),
  rightBracket: (w, h, adjust) => ({ paths: [bracket(0, w, h, bendOf(w, h, adjust))] }),
  leftBrace: (w, h, adjust) => ({
    paths: [bracket(w, w / 2, h, bendOf(w, h, adjust), [0, h * adjust(2, 0.5)])],
  }),
  rightBrace: (w, h, adjust) => ({
    paths: [bracket(0, w / 2, h, bendOf(w, h, adjust), [w, h * adjust(2, 0.5)])],
  }),
  bracketPair: (w, h, adjust) => {
    const bend = bendOf(w, h, adjust);
    return { paths: [between(w, h), bracket(bend, 0, h, bend), bracket(w - bend, w, h, bend)] };
  },
  bracePair: (w, h, adjust) => {
    const bend = bendOf(w, h, adjust);
    return {
      paths: [
        between(w, h),
        bracket(2 * bend, bend, h, bend, [0, h / 2]),
        bracket(w - 2 * bend, w - bend, h, bend, [w, h / 2]),
      ],
    };
  },
  cloud,
  circularArrow: circularArrow(1),
  leftCircularArrow: circularArrow(-1),
  moon: (w, h, adjust) => {
    const inner = Math.max(0, w - Math.min(w, h) * adjust(1, 0.5));
    const pen = new Pen()
      .move(w, h)
      .arc(w, h / 2, 90, 180)
      .arc(inner, h / 2, 270, -180);
    return { paths: [pen.close()], textInsets: { left: w * 0.06, right: inner } };
  },
  plaque: (w, h, adjust) => {
    const d = Math.min(w, h) * Math.min(0.5, adjust(1, SIXTH));
    const pen = new Pen()
      .move(0, d)
      .arc(d, d, 90, -90)
      .line(w - d, 0)
      .arc(d, d, 180, -90);
    return {
      paths: [
        pen
          .line(w, h - d)
          .arc(d, d, 270, -90)
          .line(d, h)
          .arc(d, d, 0, -90)
          .close(),
      ],
    };
  },
  snipRoundRect: cornered('round', (adjust) => [adjust(1, SIXTH), adjust(2, SIXTH), 0, 0]),
};
