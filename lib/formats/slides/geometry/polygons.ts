import type { Edges } from '../model';
import { type Point, polygon, polyline, type Preset } from './pen';

/** A polygon without handles, as x and y pairs in fractions of the box. */
const fixed =
  (coordinates: number[], text: Partial<Edges> = {}): Preset =>
  (w, h) => {
    const points = coordinates.flatMap((x, index): Point[] =>
      index % 2 ? [] : [[x * w, coordinates[index + 1]! * h]],
    );
    const { left = 0, top = 0, right = 0, bottom = 0 } = text;
    return {
      paths: [polygon(...points)],
      textInsets: { left: left * w, top: top * h, right: right * w, bottom: bottom * h },
    };
  };

/** A polygon whose one handle is a length, in fractions of the shorter side. */
const slanted =
  (initial: number, corners: (w: number, h: number, d: number) => Point[]): Preset =>
  (w, h, adjust) => ({
    paths: [polygon(...corners(w, h, Math.min(w, Math.min(w, h) * adjust(1, initial))))],
  });

/** Points around a circle at alternate distances from its centre, stretched to fill the box. */
const radial =
  (count: number, innerFor: (adjust: Parameters<Preset>[2]) => number): Preset =>
  (w, h, adjust) => {
    const points = Array.from({ length: count }, (_, index): Point => {
      const radius = index % 2 ? innerFor(adjust) : 1;
      const angle = (2 * Math.PI * index) / count;
      return [radius * Math.sin(angle), -radius * Math.cos(angle)];
    });
    const [reachX, reachY] = [Math.max(...points.map(([x]) => x)), Math.max(...points.map(([, y]) => y))];
    return {
      paths: [
        polygon(
          ...points.map(([x, y]): Point => [(w * (x + reachX)) / (2 * reachX), (h * (y + 1)) / (reachY + 1)]),
        ),
      ],
      textInsets: { left: w / 6, right: w / 6 },
    };
  };

const regular = (sides: number) => radial(sides, () => 1);
const star = (tips: number, initial = 0.375) => radial(2 * tips, (adjust) => 2 * adjust(1, initial));

const cross = (w: number, h: number, d: number): Point[] => [
  [0, d],
  [d, d],
  [d, 0],
  [w - d, 0],
  [w - d, d],
  [w, d],
  [w, h - d],
  [w - d, h - d],
  [w - d, h],
  [d, h],
  [d, h - d],
  [0, h - d],
];

export const rectangle = fixed([0, 0, 1, 0, 1, 1, 0, 1]);
const diamond = fixed([0.5, 0, 1, 0.5, 0.5, 1, 0, 0.5], { left: 0.25, top: 0.25, right: 0.25, bottom: 0.25 });

export const POLYGONS: Record<string, Preset> = {
  rect: rectangle,
  diamond,
  triangle: (w, h, adjust) => ({
    paths: [polygon([0, h], [w * adjust(1, 0.5), 0], [w, h])],
    textInsets: { left: w / 4, top: h / 2, right: w / 4 },
  }),
  rtTriangle: fixed([0, 0, 1, 1, 0, 1], { top: 0.58, right: 0.42 }),
  parallelogram: slanted(0.25, (w, h, d) => [
    [d, 0],
    [w, 0],
    [w - d, h],
    [0, h],
  ]),
  trapezoid: slanted(0.25, (w, h, d) => [
    [d, 0],
    [w - d, 0],
    [w, h],
    [0, h],
  ]),
  /** PPT's trapezoid, which has no DrawingML name. */
  invertedTrapezoid: slanted(0.25, (w, h, d) => [
    [0, 0],
    [w, 0],
    [w - d, h],
    [d, h],
  ]),
  hexagon: slanted(0.25, (w, h, d) => [
    [0, h / 2],
    [d, 0],
    [w - d, 0],
    [w, h / 2],
    [w - d, h],
    [d, h],
  ]),
  plus: slanted(0.25, cross),
  mathPlus: (w, h) => ({
    paths: [
      polygon(
        ...cross(w * 0.74, h * 0.74, Math.min(w, h) * 0.25).map(([x, y]): Point => [
          x + w * 0.13,
          y + h * 0.13,
        ]),
      ),
    ],
  }),
  mathMinus: fixed([0.13, 0.38, 0.87, 0.38, 0.87, 0.62, 0.13, 0.62]),
  mathMultiply: fixed([
    0.16, 0.32, 0.32, 0.16, 0.5, 0.34, 0.68, 0.16, 0.84, 0.32, 0.66, 0.5, 0.84, 0.68, 0.68, 0.84, 0.5, 0.66,
    0.32, 0.84, 0.16, 0.68, 0.34, 0.5,
  ]),
  frame: slanted(0.125, (w, h, d) => [
    [0, 0],
    [w, 0],
    [w, h],
    [0, h],
    [0, 0],
    [d, d],
    [d, h - d],
    [w - d, h - d],
    [w - d, d],
    [d, d],
  ]),
  corner: (w, h, adjust) => {
    const [foot, side] = [h - Math.min(w, h) * adjust(1, 0.5), Math.min(w, h) * adjust(2, 0.5)];
    return { paths: [polygon([0, 0], [side, 0], [side, foot], [w, foot], [w, h], [0, h])] };
  },
  halfFrame: slanted(0.333, (w, h, d) => [
    [0, 0],
    [w, 0],
    [w - d, d],
    [d, d],
    [d, h - d],
    [0, h],
  ]),
  diagStripe: fixed([0, 0.5, 0.5, 0, 1, 0, 0, 1]),
  cube: (w, h, adjust) => {
    const d = Math.min(w, h) * adjust(1, 0.25);
    const edges = polyline([0, d], [w - d, d], [w, 0])
      .move(w - d, d)
      .line(w - d, h)
      .unfilled();
    return {
      paths: [polygon([0, d], [d, 0], [w, 0], [w, h - d], [w - d, h], [0, h]), edges],
      textInsets: { top: d, right: d },
    };
  },
  bevel: (w, h, adjust) => {
    const d = Math.min(w, h) * Math.min(0.5, adjust(1, 0.125));
    const edges = polygon([d, d], [w - d, d], [w - d, h - d], [d, h - d]).unfilled();
    edges
      .move(0, 0)
      .line(d, d)
      .move(w, 0)
      .line(w - d, d);
    edges
      .move(w, h)
      .line(w - d, h - d)
      .move(0, h)
      .line(d, h - d);
    return {
      paths: [...rectangle(w, h, adjust).paths, edges],
      textInsets: { left: d, top: d, right: d, bottom: d },
    };
  },
  nonIsoscelesTrapezoid: (w, h, adjust) => {
    const [left, right] = [Math.min(w, h) * adjust(1, 0.25), Math.min(w, h) * adjust(2, 0.25)];
    return { paths: [polygon([left, 0], [w - right, 0], [w, h], [0, h])] };
  },
  pentagon: regular(5),
  heptagon: regular(7),
  decagon: regular(10),
  dodecagon: regular(12),
  star4: star(4, 0.125),
  star5: star(5, 0.191),
  star6: star(6, 0.289),
  star7: star(7, 0.346),
  star8: star(8),
  star10: star(10, 0.425),
  star12: star(12),
  star16: star(16),
  star24: star(24),
  star32: star(32),
  gear6: star(6, 0.38),
  gear9: star(9, 0.4),
  irregularSeal1: star(12, 0.3),
  irregularSeal2: star(14, 0.3),
  flowChartDecision: diamond,
  flowChartSort: diamond,
  flowChartInputOutput: fixed([0.2, 0, 1, 0, 0.8, 1, 0, 1], { left: 0.2, right: 0.2 }),
  flowChartPreparation: fixed([0, 0.5, 0.2, 0, 0.8, 0, 1, 0.5, 0.8, 1, 0.2, 1], { left: 0.2, right: 0.2 }),
  flowChartManualInput: fixed([0, 0.2, 1, 0, 1, 1, 0, 1], { top: 0.2 }),
  flowChartManualOperation: fixed([0, 0, 1, 0, 0.8, 1, 0.2, 1], { left: 0.2, right: 0.2 }),
  flowChartOffpageConnector: fixed([0, 0, 1, 0, 1, 0.8, 0.5, 1, 0, 0.8], { bottom: 0.2 }),
  flowChartExtract: fixed([0, 1, 0.5, 0, 1, 1], { top: 0.5 }),
  flowChartMerge: fixed([0, 0, 1, 0, 0.5, 1], { bottom: 0.5 }),
};
