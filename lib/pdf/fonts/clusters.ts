import type { GlyphRun } from 'fontkit/core';

/** Characters and the glyphs that show them, which can't be told apart any further. In font units. */
export interface Cluster {
  /** Its characters are those from `start` up to `end`. */
  start: number;
  end: number;
  /** From the cluster's left edge. */
  glyphs: { id: number; x: number; y: number }[];
  advance: number;
}

/** What a shaper drops, turns into a space or inserts: joiners, selectors and the dotted circle. */
const UNCOUNTED = /[ \u180b-\u180f\u200c\u200d\u25cc\ufe00-\ufe0f]/;
const checksums = new Map<number, number>();

/** The same for a character and for the parts that a shaper may split it into, in any order. */
function checksumOf(codePoint: number): number {
  let sum = checksums.get(codePoint);
  if (sum === undefined) {
    const character = String.fromCodePoint(codePoint);
    const parts = UNCOUNTED.test(character) ? [] : [...character.normalize('NFKD')];
    sum = parts.reduce((total, part) => total + part.codePointAt(0)!, 0);
    checksums.set(codePoint, sum);
  }
  return sum;
}

/**
 * In reading order. fontkit tells which characters each glyph came from, but not their places, so a cluster
 * ends where the glyphs so far account for the characters so far. Marks stay with their letter.
 */
export function clustersOf(
  codePoints: number[],
  { glyphs, positions }: Pick<GlyphRun, 'glyphs' | 'positions'>,
  isRightToLeft: boolean,
) {
  const clusters: Cluster[] = [];
  const step = isRightToLeft ? -1 : 1;
  let cluster: Cluster = { start: 0, end: 0, glyphs: [], advance: 0 };
  let balance = 0;
  for (let at = isRightToLeft ? glyphs.length - 1 : 0; glyphs[at]; at += step) {
    const { id, codePoints: sources } = glyphs[at]!;
    const { xAdvance, xOffset, yOffset } = positions[at]!;
    if (isRightToLeft) for (const placed of cluster.glyphs) placed.x += xAdvance;
    cluster.glyphs.push({ id, x: xOffset + (isRightToLeft ? 0 : cluster.advance), y: yOffset });
    cluster.advance += xAdvance;
    for (const source of sources) balance += checksumOf(source);
    while (cluster.end < codePoints.length && (balance > 0 || checksumOf(codePoints[cluster.end]!) === 0))
      balance -= checksumOf(codePoints[cluster.end++]!);

    const isWhole = balance === 0 && cluster.end > cluster.start && cluster.end < codePoints.length;
    if (isWhole && glyphs[at + step]?.codePoints.length && positions[at + step]!.xAdvance > 0) {
      clusters.push(cluster);
      cluster = { start: cluster.end, end: cluster.end, glyphs: [], advance: 0 };
    }
  }
  cluster.end = codePoints.length;
  clusters.push(cluster);
  return clusters;
}
