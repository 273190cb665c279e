import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

interface ItemStream {
  /** The element that holds the items, such as `sheetData`. */
  list: string;
  /** Such as `row`. */
  item: string;
  /** The XML before the list. */
  onHead?(xml: string): void;
  /** Some whole items, without prefixes on their tags. */
  onItems(xml: string): void;
}

/** More than any opening or closing tag of a list, namespace declarations included. */
const TAG_CHARACTERS = 4096;

/** Reads a part that is mostly one long list, without holding it whole. Returns the XML after the list. */
export async function streamItems(
  file: OfficePackage,
  part: string,
  work: Work,
  { list, item, onHead, onItems }: ItemStream,
): Promise<string> {
  const opening = new RegExp(`<([\\w.-]+:|)${list}(?:\\s[^<>]*|/)?>`);
  let stage = 'head' as 'head' | 'items' | 'tail';
  let prefix = '';
  // Only `recent` is searched, so that a very long item is not searched again with every piece.
  let earlier = '';
  let recent = '';

  const take = (length: number, skipped = 0) => {
    const taken = earlier + recent.slice(0, length);
    earlier = '';
    recent = recent.slice(length + skipped);
    return taken;
  };
  const deliver = (xml: string) => onItems(prefix ? xml.replace(/<(\/?)[\w.-]+:/g, '<$1') : xml);

  await file.streamText(part, work, (text) => {
    recent += text;
    const found = stage === 'head' && opening.exec(recent);
    if (found) {
      prefix = found[1]!;
      stage = found[0].endsWith('/>') ? 'tail' : 'items';
      const head = take(found.index, found[0].length);
      onHead?.(head);
    }
    if (stage === 'items') {
      const end = recent.indexOf(`</${prefix}${list}`);
      const cut = end >= 0 ? end : recent.lastIndexOf(`<${prefix}${item}`);
      if (end >= 0) stage = 'tail';
      if (cut >= 0) deliver(take(cut));
    }
    earlier += recent.slice(0, -TAG_CHARACTERS);
    recent = recent.slice(-TAG_CHARACTERS);
  });

  const rest = take(recent.length);
  const isCutShort = stage === 'items' || (stage === 'head' && !/(<\/[\w.:-]+|\/)>\s*$/.test(rest));
  if (isCutShort) throw damagedFile();
  return stage === 'tail' ? rest : '';
}
