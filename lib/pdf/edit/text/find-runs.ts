import type { Glyph } from '../content/model';
import { contains, meets } from '../geometry';
import { drawnGlyphs } from './drawn-glyphs';
import { clipOf, type Run } from './run';
import { RunBuilder } from './run-builder';

/** As a fraction of the font size. */
const MAX_TWIN_SHIFT = 0.12;
/** A twin is looked for among this many earlier runs with the same text. */
const TWIN_REACH = 4;
/** Two runs are copies only if this many letters coincide. */
const MIN_SHARED_LETTERS = 3;
const DRAWN_TWICE = "This text is drawn twice, in different pieces, so it can't be edited.";
const SIDES = ['x', 'y', 'w', 'h'] as const;

const isVisible = (run: Run) => run.shown.text.trim() !== '' && meets(run.shown, clipOf(run));

function withTwinsFolded(runs: Run[]): Run[] {
  const byText = new Map<string, Run[]>();
  const folded = new Set<Run>();
  for (const run of runs) {
    if (run.shown.problem) continue;
    const earlier = byText.get(run.shown.text) ?? [];
    const reach = MAX_TWIN_SHIFT * run.shown.size;
    const twin = earlier.findLast(({ shown }) =>
      SIDES.every((side) => Math.abs(shown[side] - run.shown[side]) <= reach),
    );
    if (twin && isVisible(twin) && !contains(clipOf(run), clipOf(twin))) {
      // Of two copies, the less clipped one is shown as the run.
      twin.twins.push(run);
      folded.add(run);
      continue;
    }
    if (twin) {
      run.twins = twin.twins;
      run.twins.push(twin);
      folded.add(twin);
    }
    byText.set(run.shown.text, [...earlier.filter((other) => other !== twin).slice(1 - TWIN_REACH), run]);
  }
  return runs.filter((run) => !folded.has(run));
}

function shareLetters(one: Run, other: Run): boolean {
  const [cos, sin, , , x, y] = one.frame;
  const shift = (other.frame[4] - x) * cos + (other.frame[5] - y) * sin;
  const reach = MAX_TWIN_SHIFT * one.shown.size;
  let [shared, at] = [0, 0];
  for (const { text, start } of other.cells) {
    while (at < one.cells.length && one.cells[at]!.start < start + shift - reach) at += 1;
    const cell = one.cells[at];
    if (cell?.text === text && text !== ' ' && cell.start <= start + shift + reach) shared += 1;
  }
  return shared >= MIN_SHARED_LETTERS;
}

/** A page that is drawn in bands can repeat part of a line. An edit would leave the old words in the copy. */
function lockPartCopies(runs: Run[]): void {
  const lines = new Map<number, Run[]>();
  for (const run of runs) {
    if (run.cells.length < MIN_SHARED_LETTERS) continue;
    const [cos, sin, , , x, y] = run.frame;
    const baseline = Math.round(y * cos - x * sin);
    const line = lines.get(baseline) ?? [];
    for (const other of line) {
      if (!meets(run.shown, other.shown) || !shareLetters(run, other)) continue;
      for (const { shown } of [run, other]) shown.problem ??= DRAWN_TWICE;
    }
    line.push(run);
    lines.set(baseline, line);
  }
}

/** Gathers glyphs, in the order drawn, into the runs that can be seen on the page. */
export function findRuns(glyphs: readonly Glyph[], idPrefix = ''): Run[] {
  const drawsSpaces = glyphs.some((glyph) => glyph.text === ' ');
  const builders: RunBuilder[] = [];
  let builder: RunBuilder | undefined;
  for (const drawn of drawnGlyphs(glyphs)) {
    if (builder?.take(drawn) || drawn.glyph.text === ' ') continue;
    builders.push((builder = new RunBuilder(drawn, drawsSpaces)));
  }
  const runs = withTwinsFolded(builders.map((one, index) => one.finish(idPrefix + index)));
  lockPartCopies(runs);
  return runs.filter(isVisible);
}
