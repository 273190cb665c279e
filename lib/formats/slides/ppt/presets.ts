import { DEGREES_PER_FRACTION, type Geometry } from '../geometry/pen';
import { presetNamed } from '../geometry/presets';
import { FIXED_ONE, type Shape } from './shape';

export const SHAPE_TYPE = {
  arc: 19,
  pictureFrame: 75,
  bracketPair: 185,
  bracePair: 186,
  firstWordArt: 136,
  lastWordArt: 175,
} as const;
export const FIRST_HANDLE = 0x147;
/** A preset is defined on a square of this side, which is then stretched over the shape's box. */
export const PRESET_SIDE = 21_600;

/** DrawingML's names for the shape types, in runs that start at the given number. */
const NAME_RUNS: Record<number, string> = {
  1: 'rect roundRect ellipse diamond triangle rtTriangle parallelogram invertedTrapezoid hexagon octagon plus star5 rightArrow rightArrow homePlate cube wedgeRoundRectCallout star16 arc line plaque can donut',
  32: 'straightConnector1 bentConnector2 bentConnector3 bentConnector4 bentConnector5 curvedConnector2 curvedConnector3 curvedConnector4 curvedConnector5 callout1 callout2 callout3 accentCallout1 accentCallout2 accentCallout3 borderCallout1 borderCallout2 borderCallout3 accentBorderCallout1 accentBorderCallout2 accentBorderCallout3 ribbon ribbon2 chevron pentagon noSmoking star8 star16 star32 wedgeRectCallout wedgeRoundRectCallout wedgeEllipseCallout wave foldedCorner leftArrow downArrow upArrow leftRightArrow upDownArrow irregularSeal1 irregularSeal2 lightningBolt heart',
  76: 'quadArrow leftArrowCallout rightArrowCallout upArrowCallout downArrowCallout leftRightArrowCallout upDownArrowCallout quadArrowCallout bevel leftBracket rightBracket leftBrace rightBrace leftUpArrow bentUpArrow bentArrow star24 stripedRightArrow notchedRightArrow blockArc smileyFace verticalScroll horizontalScroll circularArrow circularArrow uturnArrow curvedRightArrow curvedLeftArrow curvedUpArrow curvedDownArrow cloudCallout ellipseRibbon ellipseRibbon2',
  109: 'flowChartProcess flowChartDecision flowChartInputOutput flowChartPredefinedProcess flowChartInternalStorage flowChartDocument flowChartMultidocument flowChartTerminator flowChartPreparation flowChartManualInput flowChartManualOperation flowChartConnector flowChartPunchedCard flowChartPunchedTape flowChartSummingJunction flowChartOr flowChartCollate flowChartSort flowChartExtract flowChartMerge flowChartOfflineStorage flowChartOnlineStorage flowChartMagneticTape flowChartMagneticDisk flowChartMagneticDrum flowChartDisplay flowChartDelay',
  176: 'flowChartAlternateProcess flowChartOffpageConnector callout1 accentCallout1 borderCallout1 accentBorderCallout1 leftRightUpArrow sun moon bracketPair bracePair star4 doubleWave',
};

const NAMES = new Map(
  Object.entries(NAME_RUNS).flatMap(([first, names]) =>
    names.split(' ').map((name, index) => [Number(first) + index, name] as const),
  ),
);

/**
 * Turns a shape's handles into DrawingML's. `at` gives the nth as a fraction of the box. DrawingML measures
 * most by the shorter side: `across` and `down` are the box's width and height in those.
 */
type Conversion = (at: (nth: number, initial: number) => number, across: number, down: number) => number[];

const same =
  (...initials: number[]): Conversion =>
  (at) =>
    initials.map((initial, index) => at(index + 1, initial));
const slant: Conversion = (at, across) => [at(1, 0.25) * across];
const point: Conversion = (at, across) => [(1 - at(1, 0.75)) * across];
const rightArrow: Conversion = (at, across) => [1 - 2 * at(2, 0.25), (1 - at(1, 0.75)) * across];
const star =
  (initial: number): Conversion =>
  (at) => [0.5 - at(1, initial)];
const bubble: Conversion = (at) => [at(1, 0.0625) - 0.5, at(2, 1.2) - 0.5];
const brace: Conversion = (at, _across, down) => [at(1, 1 / 12) * down, at(2, 0.5)];

/** The box, the head's width, the head's length and the shaft, each from the top or left. */
const arrowCallout =
  (isUpright: boolean, pointsBack: boolean): Conversion =>
  (at, across, down) => {
    const [length, breadth] = isUpright ? [down, across] : [across, down];
    const along = (nth: number, initial: number) =>
      pointsBack ? 1 - at(nth, 1 - initial) : at(nth, initial);
    return [
      (1 - 2 * at(4, 0.375)) * breadth,
      (0.5 - at(2, 0.25)) * breadth,
      (1 - along(3, 5 / 6)) * length,
      along(1, 2 / 3),
    ];
  };

/** The file lists the points of the line as x and y from its far end, and DrawingML as y and x from the box. */
const lineCallout =
  (...initials: number[]): Conversion =>
  (...sizes) =>
    same(...initials)(...sizes).reverse();

const CONVERSIONS: Record<string, Conversion> = {
  roundRect: same(1 / 6),
  triangle: same(0.5),
  octagon: same(0.293),
  plus: same(0.25),
  cube: same(0.25),
  donut: same(0.25),
  plaque: same(1 / 6),
  bevel: same(0.125),
  moon: (at, across) => [at(1, 0.5) * across],
  can: (at, _across, down) => [at(1, 0.25) * down],
  foldedCorner: (at) => [1 - at(1, 0.875)],
  parallelogram: slant,
  invertedTrapezoid: slant,
  hexagon: slant,
  homePlate: point,
  chevron: point,
  rightArrow,
  stripedRightArrow: rightArrow,
  notchedRightArrow: rightArrow,
  leftArrow: (at, across) => [1 - 2 * at(2, 0.25), at(1, 0.25) * across],
  downArrow: (at, _across, down) => rightArrow(at, down, down),
  upArrow: (at, _across, down) => [1 - 2 * at(2, 0.25), at(1, 0.25) * down],
  leftRightArrow: (at, across) => [1 - 2 * at(2, 0.25), at(1, 0.2) * across],
  upDownArrow: (at, _across, down) => [1 - 2 * at(1, 0.25), at(2, 0.2) * down],
  rightArrowCallout: arrowCallout(false, false),
  leftArrowCallout: arrowCallout(false, true),
  downArrowCallout: arrowCallout(true, false),
  upArrowCallout: arrowCallout(true, true),
  star4: star(0.375),
  star8: star(0.118),
  star16: star(0.125),
  star24: star(0.125),
  star32: star(0.125),
  wedgeRectCallout: bubble,
  wedgeRoundRectCallout: bubble,
  wedgeEllipseCallout: bubble,
  cloudCallout: bubble,
  callout1: lineCallout(-0.383, 1.125, -0.083, 0.1875),
  callout2: lineCallout(-0.467, 1.125, -0.167, 0.1875, -0.083, 0.1875),
  callout3: lineCallout(1.083, 1.13, 1.167, 1, 1.167, 0.1875, 1.083, 0.1875),
  leftBracket: brace,
  rightBracket: brace,
  leftBrace: brace,
  rightBrace: brace,
  bracketPair: same(1 / 6),
  bentConnector3: same(0.5),
  bentConnector4: same(0.5, 0.5),
  bentConnector5: same(0.5, 0.5, 0.5),
  curvedConnector3: same(0.5),
  curvedConnector4: same(0.5, 0.5),
  curvedConnector5: same(0.5, 0.5, 0.5),
  blockArc: (at) => {
    const degrees = (at(1, (180 * FIXED_ONE) / PRESET_SIDE) * PRESET_SIDE) / FIXED_ONE;
    const handle = (angle: number) => ((angle + 720) % 360) / DEGREES_PER_FRACTION;
    return [handle(degrees), handle(180 - degrees), 0.5 - at(2, 0.25)];
  },
};

export const isPreset = ({ type }: Shape) => NAMES.has(type);
export const isRectangle = ({ type }: Shape) => (NAMES.get(type) ?? 'rect') === 'rect';

export function presetGeometry(shape: Shape, width: number, height: number): Geometry {
  const name = NAMES.get(shape.type) ?? 'rect';
  const short = Math.min(width, height) || 1;
  const at = (nth: number, initial: number) =>
    (shape.value(FIRST_HANDLE + nth - 1) ?? initial * PRESET_SIDE) / PRESET_SIDE;
  const convert = CONVERSIONS[name.replace(/^\w+Callout(\d)$/, 'callout$1')];
  const handles = convert?.(at, width / short, height / short);
  return presetNamed(name)(width, height, (nth, initial) => handles?.[nth - 1] ?? initial);
}
