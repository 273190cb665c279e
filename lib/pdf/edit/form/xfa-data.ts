import { PDFRawStream, type PDFDict } from 'pdf-lib';

import { children, descendant, parseXmlFragment, type XmlElement } from '@/lib/formats/ooxml/xml';
import { reportIfBug } from '@/lib/utils/errors';

import { itemsAt, valueAt } from '../../file/objects';
import { decodedContents } from '../../file/streams';

const DATASETS = /<(\w+:|)datasets[\s>][\s\S]*<\/\1datasets\s*>/;

/** The values of a hybrid form as its XFA part holds them. Undefined if there are none that can be read. */
export function readXfaData(form: PDFDict | undefined): XmlElement | undefined {
  try {
    for (const item of [valueAt(form, 'XFA'), ...itemsAt(form, 'XFA')]) {
      const packet = form?.context.lookup(item);
      if (!(packet instanceof PDFRawStream)) continue;
      const [xml] = DATASETS.exec(new TextDecoder().decode(decodedContents(packet))) ?? [];
      if (xml) return descendant(parseXmlFragment(xml)[0], 'data');
    }
  } catch (error) {
    reportIfBug(error);
  }
  return undefined;
}

const textOf = (element: XmlElement): string =>
  element.children.map((node) => (typeof node === 'string' ? node : textOf(node))).join('');

/** `path` has names such as "address[0]". A page or subform that only groups fields has no element in the data. */
export function xfaValueAt(data: XmlElement, path: readonly string[]): string | undefined {
  let parent = data;
  let found: XmlElement | undefined;
  for (const step of path) {
    const [, name = step, index = 0] = /^(.*)\[(\d+)\]$/.exec(step) ?? [];
    const namesakes = children(parent, name);
    found = namesakes[Number(index)];
    if (!found && namesakes.length > 0) return undefined;
    parent = found ?? parent;
  }
  return (found && textOf(found).trim()) || undefined;
}
