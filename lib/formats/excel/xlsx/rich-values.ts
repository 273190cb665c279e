import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  child,
  children,
  descendant,
  numberAttribute,
  prefixedAttribute,
  textOf,
} from '@/lib/formats/ooxml/xml';
import { memoize } from '@/lib/utils/memoize';
import type { Work } from '@/lib/utils/pacer';

import { pictureContent } from '../drawings';
import type { DrawingContent } from '../model';

/** The picture, or the name of a stock or place, for the number in a cell's `vm` attribute. Its stored value is "#VALUE!". */
export type RichValueAt = (number: number) => DrawingContent | string | undefined;

const METADATA = {
  containers: ['futureMetadata', 'valueMetadata', 'cellMetadata'],
  names: ['metadataType', 'bk'],
};

export async function readRichValues(file: OfficePackage, main: string, work: Work): Promise<RichValueAt> {
  if (!file.related(main, 'rdRichValue')) return () => undefined;
  const listed = async (type: string, name: string) => {
    const part = file.related(main, type);
    return { part: part ?? '', items: children(await readXml(file, part, { names: [name] }, work)) };
  };
  const values = await listed('rdRichValue', 'rv');
  const structures = await listed('rdRichValueStructure', 's');
  const localImages = await listed('richValueRel', 'rel');
  const webImages = await listed('rdRichValueWebImage', 'webImageSrd');
  const metadata = await readXml(file, file.related(main, 'sheetMetadata'), METADATA, work);
  const types = children(metadata, 'metadataType');
  const records = children(child(metadata, 'valueMetadata'));
  const blocks = children(
    children(metadata, 'futureMetadata').find((list) => attribute(list, 'name') === 'XLRICHVALUE'),
  );
  const pictureAt = memoize((part: string | undefined) => pictureContent(part ? file.picture(part) : null));

  return (number) => {
    const record = child(records[number - 1], 'rc');
    if (attribute(types[(numberAttribute(record, 't') ?? 0) - 1], 'name') !== 'XLRICHVALUE') return undefined;
    const block = blocks[numberAttribute(record, 'v') ?? -1];
    const value = values.items[numberAttribute(descendant(block, 'rvb'), 'i') ?? -1];
    const keys = children(structures.items[numberAttribute(value, 's') ?? -1]).map((key) =>
      attribute(key, 'n'),
    );
    const field = (key: string) => textOf(children(value, 'v')[keys.indexOf(key)]);

    const [local, web] = [field('_rvRel:LocalImageIdentifier'), field('WebImageIdentifier')];
    if (local)
      return pictureAt(file.target(localImages.part, prefixedAttribute(localImages.items[+local], 'id')));
    // A picture from the web is shown only from the copy in the file.
    if (web)
      return pictureAt(
        file.target(webImages.part, prefixedAttribute(child(webImages.items[+web], 'blip'), 'id')),
      );
    return field('_DisplayString') || undefined;
  };
}
