import type { Edges } from '../model';
import { Pen, type Point, type Preset } from './pen';

type Turn = (point: Point) => Point;

function penFor(data: string, w: number, h: number, turn: Turn): Pen {
  const pen = new Pen(w / 100, h / 100);
  for (const step of data.match(/[A-Z][^A-Z]*/g) ?? []) {
    const numbers = step.slice(1).trim().split(' ').map(Number);
    const points = numbers.flatMap((x, at) => (at % 2 ? [] : [turn([x, numbers[at + 1]!])]));
    const [a, b, c] = points as [Point, Point, Point];
    if (step[0] === 'Z') pen.close();
    else if (step[0] === 'C') pen.curve(a, b, c);
    else if (step[0] === 'Q') pen.quadratic(a, b);
    else
      points.forEach((point, at) => (step[0] === 'M' && at === 0 ? pen.move(...point) : pen.line(...point)));
  }
  return pen;
}

/**
 * A shape that is stretched over its box, whatever its handles say. `paths` is SVG path data in hundredths
 * of the box. What follows a "|" is only stroked.
 */
const traced =
  (
    paths: string,
    { left = 0, top = 0, right = 0, bottom = 0 }: Partial<Edges> = {},
    turn: Turn = (point) => point,
  ): Preset =>
  (w, h) => {
    const [outline = '', ...details] = paths.split('|');
    return {
      paths: [penFor(outline, w, h, turn), ...details.map((data) => penFor(data, w, h, turn).unfilled())],
      textInsets: {
        left: (left * w) / 100,
        top: (top * h) / 100,
        right: (right * w) / 100,
        bottom: (bottom * h) / 100,
      },
    };
  };

const mirror: Turn = ([x, y]) => [100 - x, y];
const invert: Turn = ([x, y]) => [x, 100 - y];
const transpose: Turn = ([x, y]) => [y, x];

function circle(x: number, y: number, radius: number): string {
  const [left, top, right, bottom, handle] = [x - radius, y - radius, x + radius, y + radius, radius * 0.552];
  return (
    `M${left} ${y}C${left} ${y - handle} ${x - handle} ${top} ${x} ${top}` +
    `C${x + handle} ${top} ${right} ${y - handle} ${right} ${y}` +
    `C${right} ${y + handle} ${x + handle} ${bottom} ${x} ${bottom}` +
    `C${x - handle} ${bottom} ${left} ${y + handle} ${left} ${y}Z`
  );
}

const DISC = circle(50, 50, 50);
const BOX = 'M0 0 100 0 100 100 0 100Z';
const CURVED_ARROW =
  'M100 0C45 0 0 16 0 35L0 55C0 71 31 85 75 89L75 100 100 80 75 58 75 69C40 66 13 57 4 45C16 30 55 20 100 20Z';
const RIBBON =
  'M0 0 37 0 37 17 63 17 63 0 100 0 88 42 100 83 75 83 75 100 25 100 25 83 0 83 12 42Z|M25 83 25 17 75 17 75 83';
const RIBBON_SIDES = { left: 25, right: 25 };
const SCROLL =
  'M0 19Q0 12 6 12L88 12 88 6Q88 0 94 0Q100 0 100 6L100 81Q100 88 94 88L12 88 12 94Q12 100 6 100Q0 100 0 94Z|M12 88 12 19Q12 25 6 25Q0 25 0 19M88 12 94 12Q100 12 100 6';
const TWO_WAY_CALLOUT =
  'M0 50 15 25 15 38 26 38 26 0 74 0 74 38 85 38 85 25 100 50 85 75 85 62 74 62 74 100 26 100 26 62 15 62 15 75Z';
const SUN_RAYS =
  'M100 50 80 43 80 57ZM0 50 20 43 20 57ZM50 0 43 20 57 20ZM50 100 43 80 57 80ZM85 15 66 24 76 34ZM15 15 34 24 24 34ZM85 85 66 76 76 66ZM15 85 34 76 24 66Z';
const WITHIN_DISC = { left: 15, top: 15, right: 15, bottom: 15 };

export const TRACED: Record<string, Preset> = {
  curvedRightArrow: traced(CURVED_ARROW),
  curvedLeftArrow: traced(CURVED_ARROW, {}, mirror),
  curvedDownArrow: traced(CURVED_ARROW, {}, transpose),
  curvedUpArrow: traced(CURVED_ARROW, {}, (point) => invert(transpose(point))),
  uturnArrow: traced(
    'M0 100 0 44C0 20 20 0 44 0C68 0 88 20 88 44L88 50 100 50 75 75 50 50 63 50 63 44C63 19 25 19 25 44L25 100Z',
  ),
  swooshArrow: traced('M0 100Q17 33 80 13L79 0 100 20 84 50 83 37Q25 42 0 100Z'),
  leftRightCircularArrow: traced(
    'M12 50 1 33 8 33C23 -3 77 -3 92 33L99 33 88 50 72 33 78 33C66 13 34 13 22 33L28 33Z',
  ),
  quadArrow: traced(
    'M0 50 22 28 22 39 39 39 39 22 28 22 50 0 72 22 61 22 61 39 78 39 78 28 100 50 78 72 78 61 61 61 61 78 72 78 50 100 28 78 39 78 39 61 22 61 22 72Z',
  ),
  quadArrowCallout: traced(
    'M0 50 18 32 18 41 26 41 26 26 41 26 41 18 32 18 50 0 68 18 59 18 59 26 74 26 74 41 82 41 82 32 100 50 82 68 82 59 74 59 74 74 59 74 59 82 68 82 50 100 32 82 41 82 41 74 26 74 26 59 18 59 18 68Z',
  ),
  leftRightUpArrow: traced(
    'M0 75 22 50 22 62 39 62 39 25 28 25 50 0 72 25 61 25 61 62 78 62 78 50 100 75 78 100 78 88 22 88 22 100Z',
    { top: 62, bottom: 12 },
  ),
  leftUpArrow: traced('M0 75 25 50 25 62 62 62 62 25 50 25 75 0 100 25 88 25 88 88 25 88 25 100Z', {
    top: 62,
    bottom: 12,
  }),
  leftRightArrowCallout: traced(TWO_WAY_CALLOUT, { left: 26, right: 26 }),
  upDownArrowCallout: traced(TWO_WAY_CALLOUT, { top: 26, bottom: 26 }, transpose),

  ribbon: traced(RIBBON, { ...RIBBON_SIDES, top: 17 }),
  ribbon2: traced(RIBBON, { ...RIBBON_SIDES, bottom: 17 }, invert),
  ellipseRibbon: traced(RIBBON, { ...RIBBON_SIDES, top: 17 }),
  ellipseRibbon2: traced(RIBBON, { ...RIBBON_SIDES, bottom: 17 }, invert),
  horizontalScroll: traced(SCROLL, { left: 12, top: 12, bottom: 12 }),
  verticalScroll: traced(SCROLL, { left: 12, top: 12, right: 12 }, (point) => mirror(transpose(point))),
  wave: traced('M0 12C33 -29 67 54 100 12L100 88C67 129 33 46 0 88Z'),
  doubleWave: traced(
    'M0 6C17 -15 33 27 50 6C67 -15 83 27 100 6L100 94C83 115 67 73 50 94C33 115 17 73 0 94Z',
  ),

  sun: traced(SUN_RAYS + circle(50, 50, 25)),
  smileyFace: traced(`${DISC}|${circle(34, 35, 5)}${circle(66, 35, 5)}M23 72Q50 90 77 72`, WITHIN_DISC),
  noSmoking: traced(`${DISC}M76 66C92 38 62 8 34 24ZM24 34C8 62 38 92 66 76Z`),
  lightningBolt: traced('M39 0 60 28 51 31 77 56 68 60 100 100 46 69 57 65 23 45 35 39 0 18Z'),
  funnel: traced(
    'M0 25C0 -8 100 -8 100 25L62 94C62 102 38 102 38 94Z|M5 25C5 -2 95 -2 95 25C95 52 5 52 5 25',
  ),
  pieWedge: traced('M0 100C0 45 45 0 100 0L100 100Z', { left: 29, top: 29 }),
  mathEqual: traced('M13 21 87 21 87 44 13 44ZM13 56 87 56 87 79 13 79Z'),
  mathNotEqual: traced(
    'M13 21 50 21 57 0 79 8 75 21 87 21 87 44 66 44 62 56 87 56 87 79 50 79 43 100 21 92 25 79 13 79 13 56 34 56 38 44 13 44Z',
  ),
  mathDivide: traced(`M13 38 87 38 87 62 13 62Z${circle(50, 20, 12)}${circle(50, 80, 12)}`),

  flowChartPredefinedProcess: traced(`${BOX}|M12 0 12 100M88 0 88 100`, { left: 12, right: 12 }),
  flowChartInternalStorage: traced(`${BOX}|M12 0 12 100M0 12 100 12`, { left: 12, top: 12 }),
  flowChartOr: traced(`${DISC}|M50 0 50 100M0 50 100 50`, WITHIN_DISC),
  flowChartSummingJunction: traced(`${DISC}|M15 15 85 85M85 15 15 85`, WITHIN_DISC),
  flowChartCollate: traced('M0 0 100 0 0 100 100 100Z'),
  flowChartPunchedTape: traced(
    'M0 10C0 23 50 23 50 10C50 -3 100 -3 100 10L100 90C100 77 50 77 50 90C50 103 0 103 0 90Z',
  ),
  flowChartOfflineStorage: traced('M0 0 100 0 50 100Z|M40 80 60 80', { bottom: 50 }),
  flowChartOnlineStorage: traced('M17 0 100 0C78 0 78 100 100 100L17 100C-6 100 -6 0 17 0Z', {
    left: 17,
    right: 17,
  }),
  flowChartMagneticDrum: traced(
    'M17 0 83 0C106 0 106 100 83 100L17 100C-6 100 -6 0 17 0Z|M83 0C61 0 61 100 83 100',
    { left: 17, right: 33 },
  ),
  flowChartMagneticTape: traced(
    'M50 100C22 100 0 78 0 50C0 22 22 0 50 0C94 0 117 54 85 85L100 85 100 100Z',
    WITHIN_DISC,
  ),
  flowChartDisplay: traced('M0 50 17 0 83 0C106 0 106 100 83 100L17 100Z', { left: 17, right: 17 }),
};
