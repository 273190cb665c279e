import { ARROWS } from './arrows';
import { CALLOUTS } from './callouts';
import type { Preset } from './pen';
import { POLYGONS, rectangle } from './polygons';
import { ROUNDED } from './rounded';
import { TRACED } from './traced';

const PRESETS = new Map(Object.entries({ ...POLYGONS, ...ROUNDED, ...ARROWS, ...CALLOUTS, ...TRACED }));

/** By its DrawingML name. An unknown shape is a rectangle, so its text stays readable on its fill. */
export const presetNamed = (name = 'rect'): Preset => PRESETS.get(name) ?? rectangle;

export const rectangleGeometry = (width: number, height: number) => rectangle(width, height, () => 0);
