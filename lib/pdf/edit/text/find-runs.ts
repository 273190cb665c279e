import type { Glyph, Show } from '../content/model';
import type { PageFont } from '../font/page-font';
import { hasArea, overlapOf, type Matrix } from '../geometry';
import { cellsOf, trackingOf } from './cells';
import { boxOfLine, isSlanted, settingOf, THICKENED, type PlacedGlyph, type Run, type Setting } from './run';

// Fractions of the font size.
const MAX_GAP = 1;
const MAX_GAP_WITH_SPACES = 1.6;
const MAX_STEP_BACK = 0.8;
const MAX_BASELINE_SHIFT = 0.06;
const MAX_TWIN_SHIFT = 0.12;
/** A twin is looked for among this many earlier runs with the same text. */
const TWIN_REACH = 4;

const INVISIBLE = 3;
/** Scripts that run from right to left, or whose letters change shape and order with their neighbours. */
const SHAPED_SCRIPTS = /[\u0590-\u109f\u1780-\u18af\ufb1d-\ufdff\ufe70-\ufefe]/;

function problemOf({ show, text }: Glyph, font: PageFont, { size }: Setting): string | null {
  const { renderMode, opacity } = show.state;
  if (renderMode === INVISIBLE || opacity === 0)
    return "This text is part of a scan or a picture, so it can't be edited.";
  if (renderMode > INVISIBLE || size < 0) return "This text is part of a drawing, so it can't be edited.";
  if (font.isVertical) return "Vertical text can't be edited.";
  if (text === null || !font.hasWidths || !show.isPlacedExactly) {
    return "This text can't be edited, because its font doesn't say which letters it shows.";
  }
  return SHAPED_SCRIPTS.test(text)
    ? "Text in this script can't be edited, because its letters are joined or reordered."
    : null;
}

const isClose = (a: number, b: number, tolerance: number) => Math.abs(a - b) <= tolerance;
const layerOf = ({ spans }: Show) => spans.findLast(({ tag }) => tag === 'OC')?.propertiesName;

/** One typeface often comes as several fonts, each with some of its glyphs. */
export const isSameFace = ({ look }: PageFont, other: PageFont['look']) =>
  look.family !== '' &&
  look.family === other.family &&
  look.bold === other.bold &&
  look.italic === other.italic;

/** A run while its glyphs are gathered. */
class Line {
  readonly frame: Matrix;
  private readonly glyphs: PlacedGlyph[] = [];
  /** Spaces join the run only once a letter follows them. */
  private spaces: PlacedGlyph[] = [];
  private hasSpace = false;
  private end = 0;

  constructor(
    private readonly first: Glyph,
    private readonly font: PageFont,
    private readonly setting: Setting,
    private readonly problem: string | null,
  ) {
    const { directionX: cos, directionY: sin, textUnit } = setting;
    const [, , , , x, y] = first.show.glyphMatrix;
    const along = first.offset * textUnit;
    this.frame = [cos, sin, -sin, cos, x + along * cos, y + along * sin];
  }

  private hasStyleOf(show: Show, font: PageFont, setting: Setting): boolean {
    const own = this.first.show;
    if (show === own) return true;
    const [mine, theirs] = [own.state, show.state];
    const { size, glyphUnit, directionX, directionY, slant } = this.setting;
    return (
      show.content === own.content &&
      (font === this.font || (isSameFace(font, this.font.look) && font.em === this.font.em)) &&
      theirs.fill.color === mine.fill.color &&
      theirs.renderMode === mine.renderMode &&
      theirs.opacity === mine.opacity &&
      isClose(setting.size, size, Math.abs(size) / 100) &&
      isClose(setting.glyphUnit, glyphUnit, glyphUnit / 50) &&
      isClose(setting.directionX, directionX, 0.002) &&
      isClose(setting.directionY, directionY, 0.002) &&
      isClose(setting.slant, slant, 0.02) &&
      (['x', 'y', 'w', 'h'] as const).every((side) => isClose(theirs.clip[side], mine.clip[side], 0.5)) &&
      layerOf(show) === layerOf(own)
    );
  }

  /** False if the glyph belongs to another run. A space is always taken, or passed over. */
  take(glyph: Glyph, font: PageFont, setting: Setting, problem: string | null): boolean {
    const [cos, sin, , , originX, originY] = this.frame;
    const [x, y] = [glyph.show.glyphMatrix[4] - originX, glyph.show.glyphMatrix[5] - originY];
    const start = x * cos + y * sin + glyph.offset * setting.textUnit;
    const placed = { glyph, font, start, width: glyph.code.width * setting.glyphUnit };
    const size = Math.abs(this.setting.size);
    const gap = (start - this.end) / size;
    const follows =
      isClose(y * cos - x * sin, 0, MAX_BASELINE_SHIFT * size) &&
      gap >= -MAX_STEP_BACK &&
      gap <= (this.hasSpace ? MAX_GAP_WITH_SPACES : MAX_GAP) &&
      this.hasStyleOf(glyph.show, font, setting);

    if (glyph.text === ' ') {
      if (follows) this.spaces.push(placed);
      this.hasSpace = true;
      return true;
    }
    if (this.glyphs.length > 0 && !(follows && problem === this.problem)) return false;
    // A space that takes no room, or lies beyond this letter, is not one between words.
    this.glyphs.push(...this.spaces.filter((space) => space.start < start - size / 50), placed);
    this.spaces = [];
    this.hasSpace = false;
    this.end = start + placed.width;
    return true;
  }

  finish(id: string): Run {
    const { glyphs, frame, font, setting, problem } = this;
    const { state } = this.first.show;
    const size = Math.abs(setting.size);
    const tracking = trackingOf(glyphs, size, state.characterSpacing * state.stretch * setting.textUnit);
    const cells = cellsOf(glyphs, size, tracking);
    const width = cells.at(-1)!.start + cells.at(-1)!.advance - tracking;
    const shown = {
      id,
      ...boxOfLine(frame, width, size),
      text: cells.map((cell) => cell.text).join(''),
      size: Math.round(size * 100) / 100,
      bold: font.look.bold || state.renderMode === THICKENED,
      italic: font.look.italic || isSlanted(setting),
      color: (state.renderMode === 1 ? state.stroke : state.fill).color,
      problem,
    };
    return { shown, cells, font, anchor: glyphs.at(-1)!.glyph.show, frame, width, tracking, twins: [] };
  }
}

function withTwinsFolded(runs: Run[]): Run[] {
  const byText = new Map<string, Run[]>();
  const folded = new Set<Run>();
  for (const run of runs) {
    if (run.shown.problem) continue;
    const earlier = byText.get(run.shown.text) ?? [];
    const reach = MAX_TWIN_SHIFT * run.shown.size;
    const twin = earlier.findLast(({ shown }) =>
      (['x', 'y', 'w', 'h'] as const).every((side) => isClose(shown[side], run.shown[side], reach)),
    );
    if (twin) {
      run.twins = [...twin.twins, twin];
      folded.add(twin);
    }
    byText.set(run.shown.text, [...earlier.slice(1 - TWIN_REACH), run]);
  }
  return runs.filter((run) => !folded.has(run));
}

/** Gathers glyphs, in the order drawn, into the runs that can be seen on the page. */
export function findRuns(glyphs: readonly Glyph[]): Run[] {
  const lines: Line[] = [];
  let show: Show | undefined;
  let setting: Setting | undefined;
  for (const glyph of glyphs) {
    if (glyph.show !== show || !setting) setting = settingOf((show = glyph.show));
    const font = glyph.show.state.font!;
    if (!Number.isFinite(setting.size) || setting.size === 0) continue;
    const problem = problemOf(glyph, font, setting);
    if (lines.at(-1)?.take(glyph, font, setting, problem) || glyph.text === ' ') continue;
    const line = new Line(glyph, font, setting, problem);
    line.take(glyph, font, setting, problem);
    lines.push(line);
  }
  const runs = lines.map((line, index) => line.finish(String(index)));
  return withTwinsFolded(
    runs.filter(
      ({ shown, anchor }) => shown.text.trim() !== '' && hasArea(overlapOf(shown, anchor.state.clip)),
    ),
  );
}
