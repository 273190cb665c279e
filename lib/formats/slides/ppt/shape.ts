import { ART, propertiesIn, PROPERTY, rectangleOf, type ShapeProperties } from '@/lib/formats/ole/office-art';
import { type OfficeRecord, ofType, recordIn, recordsIn, uint32At } from '@/lib/formats/ole/records';
import { isSideways } from '@/lib/formats/pictures/orientation';
import { dataViewOf } from '@/lib/utils/bytes';

import { withSidesSwapped } from '../frames';
import type { Edges, Frame } from '../model';
import { TYPE, UNITS_PER_POINT } from './records';

/** Fractions and angles are stored in 65,536ths. */
export const FIXED_ONE = 65_536;

const ROTATION = 0x4;
const MASTER_SHAPE = 0x301;
const IS_DELETED = 0x8;
const IS_FLIPPED = { across: 0x40, down: 0x80 };
const IS_HIDDEN = 0x2;

export function frameAround({ left, top, right, bottom }: Edges): Frame {
  return {
    x: Math.min(left, right) / UNITS_PER_POINT,
    y: Math.min(top, bottom) / UNITS_PER_POINT,
    width: Math.abs(right - left) / UNITS_PER_POINT,
    height: Math.abs(bottom - top) / UNITS_PER_POINT,
    rotation: 0,
    flipH: false,
    flipV: false,
  };
}

/** A shape's record, with the properties that it inherits from a shape on its master. */
export class Shape {
  /** The number of its preset outline. 0 is a free form. */
  readonly type: number;
  readonly id: number;
  private readonly flags: number;
  private readonly records: OfficeRecord[];
  private readonly properties: ShapeProperties;
  private readonly parent: Shape | undefined;

  constructor(record: OfficeRecord | undefined, masterShape?: (id: number) => Shape | undefined) {
    this.records = recordsIn(record);
    const identity = this.record(ART.shapeId);
    this.type = identity?.instance ?? 0;
    this.id = identity ? uint32At(identity, 0) : 0;
    this.flags = identity ? uint32At(identity, 4) : 0;
    this.properties = propertiesIn(this.record(ART.properties));
    const parentId = this.properties.get(MASTER_SHAPE)?.value;
    this.parent = parentId ? masterShape?.(parentId) : undefined;
  }

  record(type: number): OfficeRecord | undefined {
    return ofType(this.records, type);
  }

  value(id: number): number | undefined {
    return this.properties.get(id)?.value ?? this.parent?.value(id);
  }

  fraction(id: number, initial = 0): number {
    return (this.value(id) ?? initial * FIXED_ONE) / FIXED_ONE;
  }

  data(id: number): Uint8Array | undefined {
    return this.properties.get(id)?.data ?? this.parent?.data(id);
  }

  /** The upper half of a property of flags says which of them are set here. */
  flag(id: number, bit: number): boolean | undefined {
    const flags = this.properties.get(id)?.value ?? 0;
    return flags & (bit << 16) ? (flags & bit) !== 0 : this.parent?.flag(id, bit);
  }

  get isShown(): boolean {
    return !(this.flags & IS_DELETED) && !this.flag(PROPERTY.visibility, IS_HIDDEN);
  }

  get isTable(): boolean {
    return ((propertiesIn(this.record(ART.tertiaryProperties)).get(PROPERTY.table)?.value ?? 0) & 1) === 1;
  }

  /** Which kind of placeholder it is, as [MS-PPT] numbers them, or 0. */
  get placeholder(): number {
    const data = recordsIn(this.record(ART.clientData));
    return (
      ofType(data, TYPE.placeholderAtom)?.body[4] || (ofType(data, TYPE.footerPlaceholderAtom)?.body[0] ?? 0)
    );
  }

  /** The embedded object that it is a picture of. */
  get objectId(): number | undefined {
    const reference = recordIn(this.record(ART.clientData), TYPE.objectRefAtom);
    return reference && reference.body.length >= 4 ? uint32At(reference, 0) : undefined;
  }

  /** On the slide, or in its group's coordinates. */
  get bounds(): Edges {
    const inGroup = rectangleOf(this.record(ART.childAnchor)?.body);
    if (inGroup) return inGroup;
    const anchor = this.record(ART.clientAnchor);
    if (!anchor) return this.parent?.bounds ?? { left: 0, top: 0, right: 0, bottom: 0 };
    const view = dataViewOf(anchor.body);
    const at = (index: number) => view.getInt16(2 * index, true);
    return rectangleOf(anchor.body) ?? { top: at(0), left: at(1), right: at(2), bottom: at(3) };
  }

  get frame(): Frame {
    const rotation = this.fraction(ROTATION);
    const flipH = (this.flags & IS_FLIPPED.across) !== 0;
    const flipV = (this.flags & IS_FLIPPED.down) !== 0;
    // The file flips a shape after turning it, and stores the bounds of one on its side as they are seen.
    const frame = {
      ...frameAround(this.bounds),
      rotation: flipH === flipV ? rotation : 0 - rotation,
      flipH,
      flipV,
    };
    return isSideways(rotation) ? withSidesSwapped(frame) : frame;
  }
}
