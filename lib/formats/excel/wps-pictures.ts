import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml } from '@/lib/formats/ooxml/stream-xml';
import { attribute, children, descendant } from '@/lib/formats/ooxml/xml';
import { memoize } from '@/lib/utils/memoize';
import type { Work } from '@/lib/utils/pacer';

import { pictureContent } from './drawings';
import type { SharedTables } from './sheet-builder';

const PICTURE_FORMULA = /^=?(?:_xlfn\.)?DISPIMG\("([^"]+)"/;

/** WPS keeps the pictures in cells in one part, and each such cell names its picture in a formula. */
export async function readWpsPictures(
  file: OfficePackage,
  part: string | undefined,
  work: Work,
): Promise<SharedTables['pictureNamedIn']> {
  if (!part) return undefined;
  const targets = new Map(
    children(await readXml(file, part, { names: ['cellImage'] }, work)).map((image) => [
      attribute(descendant(image, 'cNvPr'), 'name'),
      file.target(part, attribute(descendant(image, 'blip'), 'embed')),
    ]),
  );
  const pictureAt = memoize((target: string | undefined) =>
    pictureContent(target ? file.picture(target) : null),
  );
  return (text) => {
    const name = PICTURE_FORMULA.exec(text)?.[1];
    return name === undefined ? undefined : pictureAt(targets.get(name));
  };
}
