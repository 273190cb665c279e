// Typed accessors. pdf-lib's own throw on a value of another type, which is common in real files.
import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFRawStream,
  PDFRef,
  PDFStream,
  PDFString,
  type PDFObject,
} from 'pdf-lib';

import { entriesOf, itemsOf } from '../pdf-lib-internals';
import { hasAt } from './syntax';

const UTF8_BOM = '\xef\xbb\xbf';
const names = new Map<string, PDFName>();

/** `PDFName.of`, without its regular expression on every call. */
export function key(name: string): PDFName {
  let found = names.get(name);
  if (!found) names.set(name, (found = PDFName.of(name)));
  return found;
}

/** The entry's value, with a reference resolved. */
export function valueAt(dict: PDFDict | undefined, name: string): PDFObject | undefined {
  const value = dict?.get(key(name));
  return value instanceof PDFRef ? dict!.context.lookup(value) : value;
}

export function dictAt(dict: PDFDict | undefined, name: string): PDFDict | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFDict ? value : undefined;
}

export function streamAt(dict: PDFDict | undefined, name: string): PDFRawStream | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFRawStream ? value : undefined;
}

export function numberAt(dict: PDFDict | undefined, name: string): number | undefined {
  const value = valueAt(dict, name);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Without its slash. Empty if there is no name. */
export function nameAt(dict: PDFDict | undefined, name: string): string {
  const value = valueAt(dict, name);
  return value instanceof PDFName ? value.decodeText() : '';
}

export const hasName = (dict: PDFDict | undefined, name: string, value: string) =>
  valueAt(dict, name) === key(value);

export const isTrueAt = (dict: PDFDict | undefined, name: string) => valueAt(dict, name) === PDFBool.True;

/** The array's items, with references left as they are. Empty if there is no array. */
export function itemsAt(dict: PDFDict | undefined, name: string): PDFObject[] {
  const value = valueAt(dict, name);
  return value instanceof PDFArray ? value.asArray() : [];
}

export const numbersAt = (dict: PDFDict | undefined, name: string): number[] =>
  itemsAt(dict, name).map((item) => {
    const value = dict!.context.lookup(item);
    return value instanceof PDFNumber ? value.asNumber() : 0;
  });

export const isString = (object: unknown): object is PDFString | PDFHexString =>
  object instanceof PDFString || object instanceof PDFHexString;

export function bytesAt(dict: PDFDict, name: string): Uint8Array {
  const value = valueAt(dict, name);
  return isString(value) ? value.asBytes() : new Uint8Array();
}

/** A text string is in PDFDocEncoding, or in UTF-16 or UTF-8 after a byte-order mark. */
export function decodeTextString(string: PDFString | PDFHexString): string {
  const bytes = string.asBytes();
  return hasAt(bytes, 0, UTF8_BOM) ? new TextDecoder().decode(bytes) : string.decodeText();
}

export function textAt(dict: PDFDict | undefined, name: string): string | undefined {
  const value = valueAt(dict, name);
  return isString(value) ? decodeTextString(value) : undefined;
}

/** A page or a form field, then its parents up to the root. */
export function withAncestors(node: PDFDict): PDFDict[] {
  const chain = new Set([node]);
  for (const child of chain) chain.add(dictAt(child, 'Parent') ?? child);
  return [...chain];
}

/** The nearest of a node and its ancestors that has an inheritable entry. */
export const ownerOf = (node: PDFDict, name: string) => withAncestors(node).find((it) => valueAt(it, name));

/** The keys and values of a name tree or a number tree. */
export function treeEntries(tree: PDFDict | undefined, kind: 'Names' | 'Nums') {
  const entries: [key: PDFObject | undefined, value: PDFObject][] = [];
  const nodes = new Set<PDFObject | undefined>([tree]);
  for (const node of nodes) {
    if (!(node instanceof PDFDict)) continue;
    for (const kid of itemsAt(node, 'Kids')) nodes.add(node.context.lookup(kid));
    const pairs = itemsAt(node, kind);
    for (let at = 1; at < pairs.length; at += 2)
      entries.push([node.context.lookup(pairs[at - 1]), pairs[at]!]);
  }
  return entries;
}

export function forEachReference(object: PDFObject | undefined, visit: (ref: PDFRef) => void): void {
  if (object instanceof PDFRef) visit(object);
  else if (object instanceof PDFStream) forEachReference(object.dict, visit);
  else if (object instanceof PDFDict) entriesOf(object).forEach((value) => forEachReference(value, visit));
  else if (object instanceof PDFArray) itemsOf(object).forEach((item) => forEachReference(item, visit));
}
