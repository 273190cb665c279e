import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { POINTS_PER_PIXEL } from '@/lib/formats/typography/units';

import { pictureContent } from '../drawings';
import { type Drawing, POINTS_PER_DIGIT, type Sheet } from '../model';

/** The pictures that stand for embedded objects. They are in VML, which Excel often writes as malformed XML. */
export function readObjectPreviews(file: OfficePackage, sheetPart: string, sheet: Sheet): Drawing[] {
  const share = (pixels: number, points: number) => Math.min(1, (pixels * POINTS_PER_PIXEL) / points) || 0;
  const columnAt = ([column = 0, pixels = 0]: number[]) =>
    column + share(pixels, (sheet.columnWidths.get(column) ?? sheet.defaultColumnWidth) * POINTS_PER_DIGIT);
  const rowAt = ([row = 0, pixels = 0]: number[]) =>
    row + share(pixels, sheet.rows[row]?.height ?? sheet.defaultRowHeight);

  return [...file.relationships(sheetPart).values()]
    .filter(({ type, target }) => type === 'vmlDrawing' && file.has(target) && file.related(target, 'image'))
    .flatMap(({ target: part }) =>
      file
        .text(part)
        .split(/<\w+:shape\s/)
        .flatMap((shape) => {
          const image = file.target(part, /<\w+:imagedata[^<>]*\w:(?:rel)?id=["']([^"']+)/.exec(shape)?.[1]);
          const anchor = /<\w+:Anchor>([^<]+)/.exec(shape)?.[1]?.split(',').map(Number);
          if (!image || !anchor || /visibility:\s*hidden/.test(shape)) return [];
          const [left, top, right, bottom] = [
            columnAt(anchor),
            rowAt(anchor.slice(2)),
            columnAt(anchor.slice(4)),
            rowAt(anchor.slice(6)),
          ];
          return { left, top, right, bottom, content: pictureContent(file.picture(image)) };
        }),
    );
}
