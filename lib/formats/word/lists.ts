import { formatNumber } from '@/lib/formats/typography/list-numbering';
import { bulletText, unicodeText } from '@/lib/formats/typography/symbols';

import type { ParagraphFormat, RunFormat } from './formatting';

export const LIST_LEVELS = 9;

export interface ListLevel {
  start: number;
  format: string;
  /** Such as `%1.%2)`, where each figure stands for that level's count. */
  pattern: string;
  /** Counts of higher levels are shown in digits, whatever their own format. */
  isLegal: boolean;
  /** It starts again after an item of any of the first so many levels. Undefined is all above it. */
  restartsAfter: number | undefined;
  run: RunFormat;
  paragraph: ParagraphFormat;
}

export interface List {
  /** Lists made from one definition carry on each other's count. */
  definitionId: number;
  levels: (ListLevel | undefined)[];
  /** By level: where the count jumps to at this list's first item. */
  restarts: (number | undefined)[];
}

/** Counts list items in reading order. */
export class ListCounter {
  private readonly counts = new Map<number, (number | undefined)[]>();
  private readonly begun = new Map<List, Set<number>>();

  /** The label of the next item at `depth`, which the list must define. */
  next(list: List, depth: number): string {
    const { levels, restarts } = list;
    const level = levels[depth]!;
    const counts = this.counts.get(list.definitionId) ?? [];
    const begun = this.begun.get(list) ?? new Set();
    this.counts.set(list.definitionId, counts);
    this.begun.set(list, begun);

    const startOf = (index: number) => restarts[index] ?? levels[index]?.start ?? 1;
    const isRestart = !begun.has(depth) && restarts[depth] !== undefined;
    const previous = isRestart ? undefined : counts[depth];
    begun.add(depth);
    counts[depth] = previous === undefined ? startOf(depth) : previous + 1;
    for (let above = 0; above < depth; above++) counts[above] ??= startOf(above);
    for (let below = depth + 1; below < LIST_LEVELS; below++) {
      if (depth < (levels[below]?.restartsAfter ?? below)) counts[below] = undefined;
    }

    if (level.format === 'bullet') return bulletText(level.pattern, level.run.font);
    return unicodeText(level.pattern).replace(/%([1-9])/g, (_, figure: string) => {
      const index = +figure - 1;
      const format = levels[index]?.format ?? 'decimal';
      const isDigits = level.isLegal && format !== 'decimalZero';
      return formatNumber(counts[index] ?? startOf(index), isDigits ? 'decimal' : format);
    });
  }
}
