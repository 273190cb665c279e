import type { Glyph } from '../content/model';
import { contains, meets } from '../geometry';
import { drawnGlyphs } from './drawn-glyphs';
import { clipOf, type Run } from './run';
import { RunBuilder } from './run-builder';

/** As a fraction of the font size. */
const MAX_TWIN_SHIFT = 0.12;
/** A twin is looked for among this many earlier runs with the same text. */
const TWIN_REACH = 4;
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
      // The copy that is cut off the least speaks for both.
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

/** Gathers glyphs, in the order drawn, into the runs that can be seen on the page. */
export function findRuns(glyphs: readonly Glyph[], idPrefix = ''): Run[] {
  const drawsSpaces = glyphs.some((glyph) => glyph.text === ' ');
  const builders: RunBuilder[] = [];
  let builder: RunBuilder | undefined;
  for (const drawn of drawnGlyphs(glyphs)) {
    if (builder?.take(drawn) || drawn.glyph.text === ' ') continue;
    builders.push((builder = new RunBuilder(drawn, drawsSpaces)));
  }
  return withTwinsFolded(builders.map((one, index) => one.finish(idPrefix + index))).filter(isVisible);
}
