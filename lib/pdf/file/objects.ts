import { unzlibSync } from 'fflate';
import {
  decodePDFRawStream,
  PDFArray,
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

const names = new Map<string, PDFName>();

/** `PDFName.of`, without its regular expression on every call. */
export function key(name: string): PDFName {
  let found = names.get(name);
  if (!found) names.set(name, (found = PDFName.of(name)));
  return found;
}

// pdf-lib's typed look-ups throw on a value of another type, which real files are full of.
export function dictAt(dict: PDFDict | undefined, name: string): PDFDict | undefined {
  const value = dict?.lookup(key(name));
  return value instanceof PDFDict ? value : undefined;
}

export function numberAt(dict: PDFDict | undefined, name: string): number | undefined {
  const value = dict?.lookup(key(name));
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** The array's items, with references left as they are. Empty if there is no array. */
export function itemsAt(dict: PDFDict | undefined, name: string): PDFObject[] {
  const value = dict?.lookup(key(name));
  return value instanceof PDFArray ? value.asArray() : [];
}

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

export const hasName = (dict: PDFDict, name: string, value: string) => dict.lookup(key(name)) === key(value);

export function forEachReference(object: PDFObject | undefined, visit: (ref: PDFRef) => void): void {
  if (object instanceof PDFRef) visit(object);
  else if (object instanceof PDFStream) forEachReference(object.dict, visit);
  else if (object instanceof PDFDict) object.values().forEach((value) => forEachReference(value, visit));
  else if (object instanceof PDFArray) object.asArray().forEach((item) => forEachReference(item, visit));
}

export function decodedContents(stream: PDFRawStream): Uint8Array {
  if (hasName(stream.dict, 'Filter', 'FlateDecode')) {
    try {
      return unzlibSync(stream.contents);
    } catch {
      // pdf-lib is slower, but reads a stream whose checksum was cut off.
    }
  }
  return decodePDFRawStream(stream).decode();
}

export const isText = (object: unknown): object is PDFString | PDFHexString =>
  object instanceof PDFString || object instanceof PDFHexString;

export function bytesAt(dict: PDFDict, name: string): Uint8Array {
  const value = dict.lookup(key(name));
  return isText(value) ? value.asBytes() : new Uint8Array();
}
