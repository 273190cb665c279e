import { PDFDict, PDFNumber, type PDFObject } from 'pdf-lib';

import { dictAt, hasName, isString, key, numberAt, treeEntries } from '../file/objects';

/** How pages are numbered from `start` on, as in "iv" or "A-1". */
export interface Numbering {
  start: number;
  style: PDFDict;
}

const countsPlainly = ({ start, style }: Numbering) =>
  hasName(style, 'S', 'D') && !style.has(key('P')) && (numberAt(style, 'St') ?? 1) === start + 1;

/** Each page's numbering. Empty if the pages are simply counted. */
export function readNumberings(catalog: PDFDict, pageCount: number): (Numbering | undefined)[] {
  const ranges = treeEntries(dictAt(catalog, 'PageLabels'), 'Nums').flatMap(([start, value]) => {
    const style = catalog.context.lookup(value);
    return start instanceof PDFNumber && style instanceof PDFDict ? [{ start: start.asNumber(), style }] : [];
  });
  if (ranges.every(countsPlainly)) return [];
  const starting = new Map(ranges.map((range) => [range.start, range]));
  let current: Numbering | undefined;
  return Array.from({ length: pageCount }, (_, index) => (current = starting.get(index) ?? current));
}

/** The page labels of a new document. A page that had none gets its number there. */
export class PageLabels {
  private readonly entries: (number | PDFObject)[] = [];
  private isLabelled = false;

  constructor(private readonly catalog: PDFDict) {}

  /** `pages` follow one another in their source, and start at `at` in the new document. */
  add(numberings: (Numbering | undefined)[], pages: readonly { index: number }[], at: number): void {
    pages.forEach(({ index }, offset) => {
      const numbering = numberings[index];
      if (offset > 0 && numbering === numberings[index - 1]) return;
      const label = this.catalog.context.obj({ S: 'D', St: at + offset + 1 });
      this.entries.push(at + offset, numbering ? this.continued(numbering, index) : label);
    });
  }

  private continued({ start, style }: Numbering, index: number): PDFDict {
    this.isLabelled = true;
    const [S, prefix] = [style.lookup(key('S')), style.lookup(key('P'))];
    const St = (numberAt(style, 'St') ?? 1) + index - start;
    return this.catalog.context.obj({ S, P: isString(prefix) ? prefix : undefined, St });
  }

  finish(): void {
    const { catalog, entries } = this;
    if (this.isLabelled) catalog.set(key('PageLabels'), catalog.context.obj({ Nums: entries }));
  }
}
