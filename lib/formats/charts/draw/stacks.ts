import type { Plot, Series } from '../model';

/** Where each of a series' values starts and ends on the value axis. */
export interface Stack {
  series: Series;
  /** Empty for a series that is not stacked. */
  starts: number[];
  ends: (number | null)[];
}

export const hasBars = ({ type }: Plot) => type === 'column' || type === 'bar';

export function stacksOf(plot: Plot): Stack[] {
  if (plot.stacking === 'none')
    return plot.series.map((series) => ({ series, starts: [], ends: series.values }));
  const totals: number[] = [];
  if (plot.stacking === 'percent') {
    for (const { values } of plot.series) {
      values.forEach((value, index) => (totals[index] = (totals[index] ?? 0) + Math.abs(value ?? 0)));
    }
  }
  const [above, below]: [number[], number[]] = [[], []];
  return plot.series.map((series) => {
    const starts: number[] = [];
    const ends = series.values.map((value, index) => {
      // Negative bars hang from the axis, while lines and areas simply add up.
      const sums = hasBars(plot) && (value ?? 0) < 0 ? below : above;
      starts[index] = sums[index] ?? 0;
      sums[index] = starts[index] + (value ?? 0) / (totals[index] || 1);
      return value === null && plot.type !== 'area' ? null : sums[index];
    });
    return { series, starts, ends };
  });
}
