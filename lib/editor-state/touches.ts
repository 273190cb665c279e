// What one finger does on the page, from touching to lifting. Points come in as dp on the canvas.
import type { Point, Stroke, TextRun } from '@/lib/pdf/edit/edit-op';
import { boxAround } from '@/lib/pdf/edit/geometry';
import { clamp } from '@/lib/utils/clamp';

import { newKey, type Mark } from './changes';
import { distance, isErased, nearestBox } from './hit-test';
import type { PageFrame } from './page-frame';
import { canvasToShown, type PageView } from './view';

/** In dp. */
const TAP_TRAVEL = 8;
const REACH = 16;
const HANDLE_REACH = 24;
const ERASER_RADIUS = 10;
const STROKE_STEP = 1;

/** As a share of the page's width. */
const LEAST_SIGNATURE_SIDE = 0.04;

export type Tool = 'text' | 'sign' | 'hand' | 'note' | 'eraser' | Stroke['tool'];

export interface Pen {
  color: string;
  width: number;
}

export interface Touch {
  move(point: Point): void;
  lift(): void;
  /** A second finger came down, or the system took the touch. */
  cancel(): void;
}

export interface Scene {
  tool: Tool;
  pens: Record<Stroke['tool'], Pen>;
  page: number;
  frame: PageFrame;
  view: PageView;
  marks: readonly Mark[];
  runs: readonly TextRun[];
  selected: Mark | undefined;
}

export interface Effects {
  setView(view: PageView): void;
  /** Shows a mark while it is being drawn or moved. */
  draft(mark: Mark | null): void;
  /** Hides strokes while the eraser is still down. */
  conceal(marks: readonly Mark[]): void;
  put(mark: Mark): void;
  remove(marks: readonly Mark[]): void;
  tapMark(mark: Mark): void;
  tapRun(run: TextRun): void;
  tapPage(shown: Point): void;
}

const MOVED_BY: Partial<Record<Tool, Mark['type']>> = {
  text: 'textAdd',
  sign: 'signature',
  note: 'note',
  hand: 'note',
};

const onPage = ({ frame, view }: Scene, point: Point) => frame.toPage(canvasToShown(view, point));

function drawing(scene: Scene, tool: Stroke['tool'], start: Point, effects: Effects): Touch {
  const { color, width } = scene.pens[tool];
  const key = newKey();
  const points = [onPage(scene, start)];
  let last = start;
  const stroke = (): Mark => ({
    ...{ key, type: 'ink', page: scene.page, color, ...boxAround(points) },
    payload: { tool, points: [...points], width: width * scene.frame.bigness },
  });
  return {
    move(point) {
      if (distance(point, last) < STROKE_STEP) return;
      last = point;
      points.push(onPage(scene, point));
      effects.draft(stroke());
    },
    lift() {
      effects.draft(null);
      const isBesidePage = ({ x, y }: Point) =>
        x < 0 || y < 0 || x > scene.frame.width || y > scene.frame.height;
      if (!points.every((point) => isBesidePage(scene.frame.toShown(point)))) effects.put(stroke());
    },
    cancel: () => effects.draft(null),
  };
}

function erasing(scene: Scene, start: Point, effects: Effects): Touch {
  let erased: Mark[] = [];
  let last = onPage(scene, start);
  function move(point: Point) {
    const [from, to] = [last, (last = onPage(scene, point))];
    const met = scene.marks.filter(
      (mark) =>
        mark.type === 'ink' &&
        !erased.includes(mark) &&
        isErased(mark, from, to, ERASER_RADIUS / scene.view.scale),
    );
    if (met.length > 0) effects.conceal((erased = [...erased, ...met]));
  }
  move(start);
  return {
    move,
    lift() {
      effects.conceal([]);
      if (erased.length > 0) effects.remove(erased);
    },
    cancel: () => effects.conceal([]),
  };
}

interface Drag {
  /** With the whole way from the start, in dp. */
  drag(by: Point): void;
  drop?(): void;
  cancel?(): void;
  tap(): void;
}

function tapOrDrag(start: Point, { drag, drop, cancel, tap }: Drag): Touch {
  let isDragging = false;
  return {
    move(point) {
      isDragging ||= distance(point, start) > TAP_TRAVEL;
      if (isDragging) drag({ x: point.x - start.x, y: point.y - start.y });
    },
    lift: () => (isDragging ? drop?.() : tap()),
    cancel: () => cancel?.(),
  };
}

function reshaping(mark: Mark, start: Point, effects: Effects, reshape: (by: Point) => Mark): Touch {
  let reshaped = mark;
  return tapOrDrag(start, {
    drag: (by) => effects.draft((reshaped = reshape(by))),
    drop() {
      effects.draft(null);
      effects.put(reshaped);
    },
    cancel: () => effects.draft(null),
    tap: () => effects.tapMark(mark),
  });
}

/** Keeps the signature's shape and, while there is room, its top left corner. */
export function resized(mark: Mark, factor: number, frame: PageFrame): Mark {
  const { x, y, width, height } = frame.regionOf(mark);
  const least = (frame.width * LEAST_SIGNATURE_SIDE) / Math.max(width, height);
  const allowed = clamp(factor, least, Math.min(frame.width / width, frame.height / height));
  return { ...mark, ...frame.place({ x, y, width: width * allowed, height: height * allowed }) };
}

function resizing({ frame, view, selected }: Scene, start: Point, effects: Effects): Touch | undefined {
  if (selected?.type !== 'signature') return undefined;
  const { x, y, width, height } = frame.regionOf(selected);
  const touched = canvasToShown(view, start);
  const fromCorner = distance(touched, { x: x + width, y: y + height });
  // A small signature lies wholly within the handle's reach, and must still be movable.
  const fromMiddle = distance(touched, { x: x + width / 2, y: y + height / 2 });
  if (fromCorner > Math.min(HANDLE_REACH / view.scale, fromMiddle)) return undefined;
  return reshaping(selected, start, effects, (by) => {
    const alongDiagonal = (by.x * width + by.y * height) / (width ** 2 + height ** 2) / view.scale;
    return resized(selected, 1 + alongDiagonal, frame);
  });
}

function moving(scene: Scene, start: Point, effects: Effects): Touch | undefined {
  const { frame, view, marks, tool } = scene;
  const movable = marks.filter(({ type }) => type === MOVED_BY[tool]);
  const mark = nearestBox(movable, onPage(scene, start), REACH / view.scale);
  if (!mark) return undefined;
  const region = frame.regionOf(mark);
  return reshaping(mark, start, effects, (by) => ({
    ...mark,
    ...frame.place({ ...region, x: region.x + by.x / view.scale, y: region.y + by.y / view.scale }),
  }));
}

function panning(scene: Scene, start: Point, effects: Effects): Touch {
  const { view, tool, runs } = scene;
  return tapOrDrag(start, {
    drag: (by) => effects.setView({ ...view, x: view.x + by.x, y: view.y + by.y }),
    tap() {
      const run = tool === 'text' ? nearestBox(runs, onPage(scene, start), REACH / view.scale) : undefined;
      if (run) effects.tapRun(run);
      else effects.tapPage(canvasToShown(view, start));
    },
  });
}

export function beginTouch(scene: Scene, start: Point, effects: Effects): Touch {
  const { tool } = scene;
  if (tool === 'pen' || tool === 'highlighter') return drawing(scene, tool, start, effects);
  if (tool === 'eraser') return erasing(scene, start, effects);
  return resizing(scene, start, effects) ?? moving(scene, start, effects) ?? panning(scene, start, effects);
}
