import type { Matrix } from '@/lib/formats/vector/model';

import { Device } from './device';
import type { Fields } from './fields';
import type { GdiObject } from './objects';
import { Output } from './output';
import { Shapes } from './shapes';

/** What the records of one metafile act on. */
export interface Player {
  fields: Fields;
  device: Device;
  shapes: Shapes;
  objects: Map<number, GdiObject>;
}

/** By record type. A record that has no handler is skipped. */
export type Handlers = Partial<Record<number, (player: Player) => unknown>>;

export function newPlayer(fields: Fields, width: number, height: number, toPage: Matrix): Player {
  const device = new Device(new Output(width, height), toPage);
  return { fields, device, shapes: new Shapes(device), objects: new Map() };
}
