import {
  boundsOf,
  boxToBox,
  IDENTITY,
  intersection,
  multiply,
  transformed,
} from '@/lib/formats/vector/matrix';
import type { Box, Color, Matrix } from '@/lib/formats/vector/model';
import { cornersOf, type Point, rectangle } from '@/lib/formats/vector/path';
import { channelsOf, colorFrom } from '@/lib/utils/color';

import { type Brush, brushOf, type Font, type GdiObject, type Pen, penOf, SYSTEM_FONT } from './objects';
import type { Clip, Output } from './output';

export const MAP_MODE = { text: 1, isotropic: 7, anisotropic: 8 } as const;
export const MIX = { mask: 9, xor: 7, none: 11, copy: 13 } as const;
export const REGION_MODE = { and: 1, or: 2, xor: 3, subtract: 4, copy: 5 } as const;

/** The millimetres in a unit of each fixed mapping mode. In these, y runs upwards. */
const UNIT_MILLIMETRES: Record<number, number> = { 2: 0.1, 3: 0.01, 4: 0.254, 5: 0.0254, 6: 25.4 / 1440 };
const MOST_SAVED_STATES = 10_000;

interface Mapping {
  mode: number;
  window: Box;
  viewport: Box;
  world: Matrix;
}

/** What a metafile can save and restore. */
interface State {
  mapping: Mapping;
  /** From logical units to the drawing's points. */
  matrix: Matrix;
  pen: Pen;
  brush: Brush;
  font: Font;
  textColor: Color;
  textAlign: number;
  background: Color;
  isOpaque: boolean;
  isWinding: boolean;
  isClockwise: boolean;
  mix: number;
  position: Point;
  clip: Clip;
  /** What the clip returns to when it is cleared. */
  outerClip: Box;
}

/** A Windows device context: the state in which a metafile's records draw. */
export class Device {
  state: State;
  readonly output: Output;
  /** From device pixels to the drawing's points. */
  readonly toPage: Matrix;
  private readonly saved: State[] = [];

  constructor(output: Output, toPage: Matrix) {
    this.output = output;
    this.toPage = toPage;
    const unit = { x: 0, y: 0, width: 1, height: 1 };
    this.state = {
      mapping: { mode: MAP_MODE.text, window: unit, viewport: unit, world: IDENTITY },
      matrix: toPage,
      pen: penOf(0, 0, '#000000'),
      brush: brushOf(0, '#ffffff'),
      font: SYSTEM_FONT,
      textColor: '#000000',
      textAlign: 0,
      background: '#ffffff',
      isOpaque: true,
      isWinding: false,
      isClockwise: false,
      mix: MIX.copy,
      position: [0, 0],
      clip: { box: output.page },
      outerClip: output.page,
    };
  }

  save(): void {
    if (this.saved.length < MOST_SAVED_STATES) this.saved.push({ ...this.state });
  }

  /** A negative level counts back from the latest. */
  restore(level: number): void {
    const index = level < 0 ? this.saved.length + level : level - 1;
    if (this.saved[index]) this.state = this.saved.splice(index)[0]!;
  }

  select(object: GdiObject | undefined): void {
    if (object?.kind === 'pen') this.state.pen = object;
    else if (object?.kind === 'brush') this.state.brush = object;
    else if (object?.kind === 'font') this.state.font = object;
  }

  remap(change: Partial<Mapping>): void {
    const mapping = (this.state.mapping = { ...this.state.mapping, ...change });
    const { mode, window, viewport, world } = mapping;
    let [scaleX, , , scaleY] = boxToBox(window, viewport);
    if (mode === MAP_MODE.isotropic) {
      const least = Math.min(Math.abs(scaleX), Math.abs(scaleY));
      [scaleX, scaleY] = [Math.sign(scaleX) * least, Math.sign(scaleY) * least];
    } else if (mode !== MAP_MODE.anisotropic) {
      const points = ((UNIT_MILLIMETRES[mode] ?? 0) * 72) / 25.4;
      [scaleX, scaleY] = points ? [points / this.toPage[0], -points / this.toPage[3]] : [1, 1];
    }
    const toDevice: Matrix = [
      scaleX,
      0,
      0,
      scaleY,
      viewport.x - window.x * scaleX,
      viewport.y - window.y * scaleY,
    ];
    this.state.matrix = multiply(multiply(world, toDevice), this.toPage);
  }

  setOrigin(which: 'window' | 'viewport', [x, y]: Point): void {
    this.remap({ [which]: { ...this.state.mapping[which], x, y } });
  }

  setExtent(which: 'window' | 'viewport', [width, height]: Point): void {
    const isSound = width * height !== 0 && Number.isFinite(width * height);
    if (isSound) this.remap({ [which]: { ...this.state.mapping[which], width, height } });
  }

  scaleExtent(which: 'window' | 'viewport', byX: number, byY: number): void {
    const { width, height } = this.state.mapping[which];
    this.setExtent(which, [width * byX, height * byY]);
  }

  /** From logical units to the drawing's points. */
  place(points: readonly Point[]): Point[] {
    const { matrix } = this.state;
    this.output.spend('points', points.length);
    return points.map((point) => transformed(point, matrix));
  }

  placeBox(box: Box): Box {
    return boundsOf(this.place(cornersOf(box)));
  }

  get brushColor(): Color | null {
    const { brush, textColor, background } = this.state;
    const share = brush.backgroundShare;
    if (share === undefined) return brush.color;
    const ground = channelsOf(background);
    return colorFrom(channelsOf(textColor).map((ink, channel) => ink + (ground[channel]! - ink) * share));
  }

  /** Points in a logical unit, along x and y. */
  get scale(): Point {
    const { matrix } = this.state;
    return [Math.hypot(matrix[0], matrix[1]), Math.hypot(matrix[2], matrix[3])];
  }

  clipWithin(box: Box): Clip {
    return { ...this.state.clip, box: intersection(this.state.clip.box, box) };
  }

  clearClip(): void {
    this.state.clip = { box: this.state.outerClip };
  }

  /** Combines the clip with a box or path on the page. Of two paths, only the later is kept. */
  clipTo(shape: Box | string, mode: number): void {
    if (mode === REGION_MODE.copy || mode === REGION_MODE.or) this.clearClip();
    if (mode === REGION_MODE.or) return;
    const { box, path } = this.state.clip;
    if (mode === REGION_MODE.subtract || mode === REGION_MODE.xor) {
      const hole = typeof shape === 'string' ? shape : rectangle(intersection(shape, box));
      this.state.clip = { box, path: (path ?? rectangle(this.output.page)) + hole };
    } else {
      this.state.clip = typeof shape === 'string' ? { box, path: shape } : this.clipWithin(shape);
    }
  }
}
