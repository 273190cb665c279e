import { clamp } from '@/lib/utils/clamp';

import type { Axis } from '../model';

export interface Extent {
  least: number;
  most: number;
}

export interface Scale {
  ticks: number[];
  /** From 0 at the start of the axis to 1 at its end. */
  at(value: number): number;
}

const MOST_TICKS = 60;
/** Sums and differences of values up to this size stay finite. */
const LARGEST = 1e300;

export function extentOf(lists: readonly (number | null)[][], isLogarithmic = false): Extent {
  let [least, most] = [Infinity, -Infinity];
  for (const list of lists) {
    for (const value of list) {
      if (value === null || (isLogarithmic && value <= 0)) continue;
      if (value < least) least = value;
      if (value > most) most = value;
    }
  }
  if (least > most) return { least: isLogarithmic ? 1 : 0, most: 1 };
  return { least: clamp(least, -LARGEST, LARGEST), most: clamp(most, -LARGEST, LARGEST) };
}

export const isLogarithmic = ({ logBase = 0 }: Axis) => logBase >= 2;

/** The smallest of 1, 2 and 5 times a power of ten that is at least `rough`. */
function roundStep(rough: number): number {
  const power = 10 ** Math.floor(Math.log10(rough));
  return power * ([1, 2, 5].find((factor) => factor * power >= rough * (1 - 1e-9)) ?? 10) || 1;
}

/** As in Excel, an axis starts at zero unless the values differ by less than a sixth, and ends a little past them. */
function padded({ least, most }: Extent): Extent {
  if (least === most)
    return least === 0
      ? { least: 0, most: 1 }
      : padded({ least: Math.min(0, least), most: Math.max(0, most) });
  if (least > 0 && most - least > most / 6) least = 0;
  if (most < 0 && most - least > -least / 6) most = 0;
  const margin = (most - least) / 20;
  return { least: least === 0 ? 0 : least - margin, most: most === 0 ? 0 : most + margin };
}

function bounds(axis: Pick<Axis, 'min' | 'max' | 'majorUnit'>, wanted: Extent, steps: number, leastStep = 0) {
  const least = axis.min ?? wanted.least;
  const most = axis.max ?? wanted.most;
  if (!(most > least && Number.isFinite(most - least))) {
    const fallback = wanted.most > wanted.least ? wanted : { least: 0, most: 1 };
    return bounds({}, fallback, steps, leastStep);
  }
  const { majorUnit = 0 } = axis;
  const fits = majorUnit > 0 && (most - least) / majorUnit <= MOST_TICKS;
  const step = fits ? majorUnit : Math.max(leastStep, roundStep((most - least) / steps));
  const min = axis.min ?? Math.floor(least / step + 1e-9) * step;
  const max = axis.max ?? min + Math.max(1, Math.ceil((most - min) / step - 1e-9)) * step;
  const count = clamp(Math.floor((max - min) / step + 1e-9) || 0, 0, MOST_TICKS + 2);
  const tickAt = (index: number) => (Math.abs(min + index * step) < step * 1e-9 ? 0 : min + index * step);
  return { min, max, ticks: Array.from({ length: count + 1 }, (_, index) => tickAt(index)) };
}

/** `room` is how many labels fit along the axis. An `isExact` extent gets no margin, as for 0 to 100%. */
export function scaleOf(axis: Axis, extent: Extent, room: number, isExact = false): Scale {
  const steps = clamp(Math.floor(room), 2, 10);
  const along = (value: number, min: number, max: number) => {
    const fraction = clamp((value - min) / (max - min) || 0, -100, 100);
    return axis.isReversed ? 1 - fraction : fraction;
  };
  if (!isLogarithmic(axis)) {
    const { min, max, ticks } = bounds(axis, isExact ? extent : padded(extent), steps);
    return { ticks, at: (value) => along(value, min, max) };
  }
  const log = (value: number) => Math.log(Math.max(value, Number.MIN_VALUE)) / Math.log(axis.logBase!);
  const [ownMin, ownMax] = [axis.min, axis.max].map((end = 0) => (end > 0 ? log(end) : undefined));
  const wanted = { least: Math.min(0, log(extent.least)), most: log(extent.most) };
  const { min, max, ticks } = bounds({ min: ownMin, max: ownMax }, wanted, steps, 1);
  return { ticks: ticks.map((power) => axis.logBase! ** power), at: (value) => along(log(value), min, max) };
}
