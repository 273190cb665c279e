import { ART, PROPERTY, rectangleOf, shapeProperties, storedPicture } from '@/lib/formats/ole/office-art';
import {
  endedText,
  type OfficeRecord,
  ofType,
  recordIn,
  recordsIn,
  recordsOf,
  uint32At,
} from '@/lib/formats/ole/records';
import { cropOf } from '@/lib/formats/pictures/crop';

import { figure, rotated, type Size, sizeBeforeRotation } from '../figures';
import { TWIPS_PER_POINT } from '../formatting';
import type { Figure } from '../model';
import { bytesOf, slice, times, type WordFile } from './word-file';

const CROPS = {
  top: PROPERTY.cropTop,
  bottom: PROPERTY.cropBottom,
  left: PROPERTY.cropLeft,
  right: PROPERTY.cropRight,
};
const ROTATION = 0x04;
const [FLIPS_ACROSS, FLIPS_DOWN] = [0x40, 0x80];
const FIRST_SHAPE_MODE = 100;
const NAMED_SHAPE_MODE = 102;

type WordArt = { kind: 'word-art'; text: string };
export type ShapeContent = Figure | WordArt | { kind: 'text-box'; index: number };

function wordArtIn(shape: OfficeRecord | undefined): WordArt | undefined {
  const data = shapeProperties(shape).get(PROPERTY.wordArt)?.data;
  return data && { kind: 'word-art', text: endedText(data) };
}

function shapeFigure(
  file: WordFile,
  shape: OfficeRecord | undefined,
  entry: OfficeRecord | undefined,
  size: Size,
  isFloating = false,
) {
  const properties = shapeProperties(shape);
  const crop = cropOf((side) => (properties.get(CROPS[side])?.value ?? 0) / 65_536);
  const rotation = (properties.get(ROTATION)?.value ?? 0) / 65_536;
  const id = recordIn(shape, ART.shapeId);
  const flags = id && id.body.length >= 8 ? uint32At(id, 4) : 0;
  const load = () => storedPicture(entry, bytesOf(file.main));
  return rotated(figure(isFloating ? sizeBeforeRotation(size, rotation) : size, undefined, load, crop), {
    rotation,
    flipH: (flags & FLIPS_ACROSS) !== 0,
    flipV: (flags & FLIPS_DOWN) !== 0,
  });
}

/** Undefined for the blank that holds a place in the line for a shape. */
export function inlineShape(file: WordFile, offset: number): Figure | WordArt | undefined {
  if (offset + 68 > file.data.byteLength) return undefined;
  const header = slice(file.data, offset, Math.max(file.data.getUint32(offset, true), 68));
  const mode = header.getUint16(6, true);
  const rest = bytesOf(header).subarray(header.getUint16(4, true));
  const records = recordsOf(mode === NAMED_SHAPE_MODE ? rest.subarray(1 + (rest[0] ?? 0)) : rest);
  const entry = ofType(records, ART.pictureEntry);
  const shape = ofType(records, ART.shape);
  if (!entry && mode >= FIRST_SHAPE_MODE) return wordArtIn(shape);
  const [widthPt = 0, heightPt = 0] = times(2, (axis) => {
    const [whole, scale, before, after] = [28, 32, 36, 40].map((at) => header.getInt16(at + axis * 2, true));
    return ((whole! - before! - after!) * scale!) / 1000 / TWIPS_PER_POINT;
  });
  return shapeFigure(file, shape, entry, { widthPt, heightPt });
}

function sizeOf(bounds: Uint8Array | undefined, perPoint: number): Size | undefined {
  const edges = rectangleOf(bounds);
  return (
    edges && {
      widthPt: (edges.right - edges.left) / perPoint,
      heightPt: (edges.bottom - edges.top) / perPoint,
    }
  );
}

const ownShape = (shape: OfficeRecord) => (shape.type === ART.group ? recordIn(shape, ART.shape) : shape);

/** The shapes that float over the pages. */
export class Drawings {
  private readonly file: WordFile;
  private readonly pictures: OfficeRecord[];
  private readonly shapes = new Map<number, OfficeRecord>();

  constructor(file: WordFile) {
    this.file = file;
    const [shared, ...drawings] = recordsOf(bytesOf(file.structure('drawings')), 1);
    this.pictures = recordsIn(recordIn(shared, ART.pictureStore));
    for (const drawing of drawings) {
      for (const shape of recordsIn(recordIn(drawing, ART.group))) {
        const id = recordIn(ownShape(shape), ART.shapeId);
        if (id) this.shapes.set(uint32At(id, 0), shape);
      }
    }
  }

  /** An anchor holds a shape's id and then its bounds. */
  contentOf(anchor: DataView): ShapeContent[] {
    const shape = this.shapes.get(anchor.getUint32(0, true));
    const size = sizeOf(bytesOf(anchor).subarray(4), TWIPS_PER_POINT);
    return shape && size ? this.read(shape, size) : [];
  }

  private read(shape: OfficeRecord, size: Size): ShapeContent[] {
    if (shape.type === ART.group) {
      const space = sizeOf(recordIn(ownShape(shape), ART.groupSpace)?.body, 1);
      const perPoint = (space && space.widthPt / size.widthPt) || TWIPS_PER_POINT;
      return recordsIn(shape)
        .slice(1)
        .flatMap((member) =>
          this.read(member, sizeOf(recordIn(ownShape(member), ART.childAnchor)?.body, perPoint) ?? size),
        );
    }
    const properties = shapeProperties(shape);
    const [picture, textBox] = [properties.get(PROPERTY.picture), properties.get(PROPERTY.textBox)];
    if (textBox?.value) return [{ kind: 'text-box', index: (textBox.value >>> 16) - 1 }];
    if (picture?.value) return [shapeFigure(this.file, shape, this.pictures[picture.value - 1], size, true)];
    const wordArt = wordArtIn(shape);
    return wordArt ? [wordArt] : [];
  }
}
