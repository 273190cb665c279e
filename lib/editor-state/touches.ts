// What one finger does on the page, from touching to lifting. Points come in as dp on the canvas.
import type { Box, FormField, Point, Stroke, TextRun } from '@/lib/pdf/edit/edit-op';
import { boxAround } from '@/lib/pdf/edit/geometry';
import { clamp } from '@/lib/utils/clamp';

import { newKey, type Annotation } from './changes';
import { distance, isErased, nearestBox, pointsAlong } from './hit-test';
import type { PageFrame } from './page-frame';
import { canvasToShown, type PageView } from './view';

/** In dp. */
const TAP_TRAVEL = 8;
/** Added text and signatures follow the finger sooner, so that they can be nudged. */
const NUDGE_TRAVEL = 3;
const REACH = 16;
/** For a target that wins over what lies beside it: a field over its label, a note over the pen. */
const CLOSE_REACH = 6;
const HANDLE_REACH = 24;
const ERASER_RADIUS = 10;
const STROKE_STEP = 1;

/** As a share of the page's width. */
const LEAST_SIGNATURE_SIDE = 0.04;

/** `place-text` waits for the tap that says where new text starts. */
export type Tool = 'text' | 'place-text' | 'sign' | 'hand' | 'note' | 'eraser' | Stroke['tool'];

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
  annotations: readonly Annotation[];
  runs: readonly TextRun[];
  fields: readonly FormField[];
  otherMarkup: readonly Box[];
  selected: Annotation | undefined;
}

export interface Effects {
  setView(view: PageView): void;
  /** Shows an annotation while it is being drawn or moved. */
  draft(annotation: Annotation | null): void;
  /** Hides strokes while the eraser is still down. */
  conceal(annotations: readonly Annotation[]): void;
  put(annotation: Annotation): void;
  remove(annotations: readonly Annotation[]): void;
  tapAnnotation(annotation: Annotation): void;
  tapRun(run: TextRun): void;
  tapField(field: FormField): void;
  tapPage(shown: Point): void;
  /** The eraser took nothing, and passed over something that it can't take. */
  cannotErase(what: 'otherMarkup' | 'annotation'): void;
}

const MOVED_BY: Partial<Record<Tool, Annotation['type']>> = {
  text: 'textAdd',
  sign: 'signature',
  note: 'note',
  hand: 'note',
};

/** The tools with which a tap on a form field fills it in. */
export const fillsFields = (tool: Tool) => tool === 'text' || tool === 'sign' || tool === 'hand';

const onPage = ({ frame, view }: Scene, point: Point) => frame.toPage(canvasToShown(view, point));

const nearest = <T extends Box>(scene: Scene, boxes: readonly T[], point: Point, reach: number) =>
  nearestBox(boxes, onPage(scene, point), reach / scene.view.scale);

const ofType = ({ annotations }: Scene, type: Annotation['type'] | undefined) =>
  annotations.filter((annotation) => annotation.type === type);

function drawing(scene: Scene, tool: Stroke['tool'], start: Point, effects: Effects): Touch {
  const { color, width } = scene.pens[tool];
  const key = newKey();
  const points = [onPage(scene, start)];
  let last = start;
  const stroke = (): Annotation => ({
    ...{ key, type: 'ink', page: scene.page, color, ...boxAround(points) },
    payload: { tool, points: [...points], width: width * scene.frame.sizeFactor },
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
  let erased: Annotation[] = [];
  let spared: Parameters<Effects['cannotErase']>[0] | undefined;
  let last = onPage(scene, start);
  const reach = ERASER_RADIUS / scene.view.scale;
  const others = scene.annotations.filter(({ type }) => type !== 'ink');
  function move(point: Point) {
    const way = pointsAlong(last, (last = onPage(scene, point)), reach);
    if (way.some((at) => nearestBox(scene.otherMarkup, at, reach))) spared = 'otherMarkup';
    else if (way.some((at) => nearestBox(others, at, reach))) spared ??= 'annotation';
    const met = scene.annotations.filter(
      (annotation) =>
        annotation.type === 'ink' && !erased.includes(annotation) && isErased(annotation, way, reach),
    );
    if (met.length > 0) effects.conceal((erased = [...erased, ...met]));
  }
  move(start);
  return {
    move,
    lift() {
      effects.conceal([]);
      if (erased.length > 0) effects.remove(erased);
      else if (spared) effects.cannotErase(spared);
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
  /** How far the finger can move and still tap, in dp. */
  slop?: number;
}

function tapOrDrag(start: Point, { drag, drop, cancel, tap, slop = TAP_TRAVEL }: Drag): Touch {
  let isDragging = false;
  return {
    move(point) {
      isDragging ||= distance(point, start) > slop;
      if (isDragging) drag({ x: point.x - start.x, y: point.y - start.y });
    },
    lift: () => (isDragging ? drop?.() : tap()),
    cancel: () => cancel?.(),
  };
}

/** A drag that changes the annotation. */
function reshaping(annotation: Annotation, effects: Effects, reshape: (by: Point) => Annotation) {
  let reshaped = annotation;
  return {
    slop: annotation.type === 'note' ? TAP_TRAVEL : NUDGE_TRAVEL,
    drag: (by: Point) => effects.draft((reshaped = reshape(by))),
    drop() {
      effects.draft(null);
      effects.put(reshaped);
    },
    cancel: () => effects.draft(null),
  };
}

/** Keeps the signature's shape and, while there is room, its top left corner. */
export function resized(annotation: Annotation, factor: number, frame: PageFrame): Annotation {
  const { x, y, width, height } = frame.regionOf(annotation);
  const least = (frame.width * LEAST_SIGNATURE_SIDE) / Math.max(width, height);
  const allowed = clamp(factor, least, Math.min(frame.width / width, frame.height / height));
  return { ...annotation, ...frame.place({ x, y, width: width * allowed, height: height * allowed }) };
}

function resizing({ frame, view, selected }: Scene, start: Point, effects: Effects) {
  if (selected?.type !== 'signature') return undefined;
  const { x, y, width, height } = frame.regionOf(selected);
  const touched = canvasToShown(view, start);
  const fromCorner = distance(touched, { x: x + width, y: y + height });
  // A small signature lies wholly within the handle's reach, and must still be movable.
  const fromMiddle = distance(touched, { x: x + width / 2, y: y + height / 2 });
  if (fromCorner > Math.min(HANDLE_REACH / view.scale, fromMiddle)) return undefined;
  return reshaping(selected, effects, (by) => {
    const alongDiagonal = (by.x * width + by.y * height) / (width ** 2 + height ** 2) / view.scale;
    return resized(selected, 1 + alongDiagonal, frame);
  });
}

function moving(scene: Scene, start: Point, effects: Effects) {
  const { frame, view, tool } = scene;
  const annotation = nearest(scene, ofType(scene, MOVED_BY[tool]), start, REACH);
  if (!annotation) return undefined;
  const region = frame.regionOf(annotation);
  return reshaping(annotation, effects, (by) => ({
    ...annotation,
    ...frame.place({ ...region, x: region.x + by.x / view.scale, y: region.y + by.y / view.scale }),
  }));
}

const panning = ({ view }: Scene, effects: Effects) => ({
  drag: (by: Point) => effects.setView({ ...view, x: view.x + by.x, y: view.y + by.y }),
});

function tap(scene: Scene, point: Point, effects: Effects): void {
  const { tool, view } = scene;
  const notes = ofType(scene, 'note');
  const own = ofType(scene, MOVED_BY[tool]);
  const fields = fillsFields(tool) ? scene.fields : [];
  // A tap on the next line adds more text there, so added text takes only taps that are close.
  const wide = tool === 'text' ? [...scene.runs, ...fields, ...notes] : [...fields, ...notes, ...own];
  const target =
    tool === 'place-text'
      ? nearest(scene, notes, point, 0)
      : (nearest(scene, [...fields, ...own, ...notes], point, CLOSE_REACH) ??
        nearest<TextRun | FormField | Annotation>(scene, wide, point, REACH));
  if (!target) effects.tapPage(canvasToShown(view, point));
  else if ('key' in target) effects.tapAnnotation(target);
  else if ('fieldId' in target) effects.tapField(target);
  else effects.tapRun(target);
}

/** Makes a tap on a note open the note. Any other touch goes to `touch`. */
function unlessNoteTapped(scene: Scene, start: Point, effects: Effects, touch: Touch): Touch {
  let note = nearest(scene, ofType(scene, 'note'), start, CLOSE_REACH);
  return {
    move(point) {
      if (distance(point, start) > TAP_TRAVEL) note = undefined;
      touch.move(point);
    },
    lift() {
      if (!note) return touch.lift();
      touch.cancel();
      effects.tapAnnotation(note);
    },
    cancel: touch.cancel,
  };
}

export function beginTouch(scene: Scene, start: Point, effects: Effects): Touch {
  const { tool } = scene;
  if (tool === 'pen' || tool === 'highlighter' || tool === 'eraser') {
    const touch = tool === 'eraser' ? erasing(scene, start, effects) : drawing(scene, tool, start, effects);
    return unlessNoteTapped(scene, start, effects, touch);
  }
  const drag = resizing(scene, start, effects) ?? moving(scene, start, effects) ?? panning(scene, effects);
  return tapOrDrag(start, { ...drag, tap: () => tap(scene, start, effects) });
}
