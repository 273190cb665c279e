import { ART } from '@/lib/formats/ole/office-art';
import { type OfficeRecord, ofType, recordIn, recordsIn, uint32At } from '@/lib/formats/ole/records';

import { TYPE } from './records';
import { Shape } from './shape';
import { type LevelStyle, readMasterStyle, TEXT_TYPE } from './text-styles';

/** What a page can take from its master. */
export const FOLLOWS = { shapes: 1, scheme: 2, background: 4 } as const;

const TITLE_LAYOUT = 0;
const OWN_SCHEME = 1;

/** A slide, a master, or a title master, which has a master of its own. */
export class Page {
  readonly master: Page | undefined;
  readonly isTitleSlide: boolean;
  readonly notesId: number;
  /** Its outermost group. */
  readonly shapes: OfficeRecord | undefined;
  readonly background: OfficeRecord | undefined;
  readonly scheme: OfficeRecord | undefined;
  readonly footers: OfficeRecord | undefined;
  private readonly flags: number;
  private readonly records: OfficeRecord[];
  private readonly styles = new Map<number, LevelStyle[]>();
  private shapesById: Map<number, Shape> | undefined;

  constructor(record: OfficeRecord, masterWithId: (id: number) => Page | undefined) {
    this.records = recordsIn(record);
    const atom = ofType(this.records, TYPE.slideAtom);
    const drawing = recordsIn(recordIn(ofType(this.records, TYPE.drawing), ART.drawing));
    this.master = atom && record.type === TYPE.slide ? masterWithId(uint32At(atom, 12)) : undefined;
    this.isTitleSlide = atom !== undefined && uint32At(atom, 0) === TITLE_LAYOUT;
    this.notesId = atom ? uint32At(atom, 16) : 0;
    this.flags = atom?.body[20] ?? 0;
    this.shapes = ofType(drawing, ART.group);
    this.background = ofType(drawing, ART.shape);
    this.scheme = ofType(this.records, TYPE.colorSchemeAtom, OWN_SCHEME);
    this.footers = ofType(this.records, TYPE.headersFooters);
  }

  follows(part: number): boolean {
    return (this.flags & part) !== 0;
  }

  /** This page, or the master from which it takes `part`. */
  ownerOf(part: number): Page {
    return this.master && this.follows(part) ? this.master.ownerOf(part) : this;
  }

  /** A shape that others inherit from, on this page or its master. */
  shape(id: number): Shape | undefined {
    this.shapesById ??= new Map(
      recordsIn(this.shapes)
        .filter(({ type }) => type === ART.shape)
        .map((record) => new Shape(record, (parent) => this.master?.shape(parent)))
        .map((shape) => [shape.id, shape]),
    );
    return this.shapesById.get(id) ?? this.master?.shape(id);
  }

  /** By level. `plain` is the document's style for text outside placeholders. */
  textStyles(type: number, plain: LevelStyle[]): LevelStyle[] {
    if (this.master) return this.master.textStyles(type, plain);
    if (type === TEXT_TYPE.other) return plain;
    if (!this.styles.has(type)) {
      const baseType = type === TEXT_TYPE.centredTitle ? TEXT_TYPE.title : TEXT_TYPE.body;
      const base = type >= TEXT_TYPE.centredBody ? this.textStyles(baseType, plain) : undefined;
      this.styles.set(type, readMasterStyle(ofType(this.records, TYPE.textMasterStyleAtom, type), base));
    }
    return this.styles.get(type)!;
  }
}
