// Every use of pdf-lib's private members is in this module. The package is pinned, and the test beside this
// file shows whether another version still has them.
import { PDFContext, PDFDocument, PDFRawStream } from 'pdf-lib';
import type { PDFArray, PDFDict, PDFName, PDFObject, PDFRef } from 'pdf-lib';

type ObjectLoader = (ref: PDFRef) => PDFObject | undefined;

/** `PDFDocument.load` would parse the whole file again, with no way to cancel. */
export function documentOver(context: PDFContext): PDFDocument {
  const [ignoreEncryption, updateMetadata] = [false, false];
  return Reflect.construct(PDFDocument, [context, ignoreEncryption, updateMetadata]) as PDFDocument;
}

/** A context that calls `load` for each object on its first look-up. It enumerates only the loaded ones. */
export function createLazyContext(load: ObjectLoader): PDFContext {
  const loaded = new Map<PDFRef, PDFObject>();
  const deleted = new Set<PDFRef>();
  const indirectObjects = {
    get(ref: PDFRef) {
      let object = loaded.get(ref);
      if (object || deleted.has(ref)) return object;
      object = load(ref);
      if (object) loaded.set(ref, object);
      return object;
    },
    set: (ref: PDFRef, object: PDFObject) => loaded.set(ref, object),
    delete(ref: PDFRef) {
      deleted.add(ref);
      return loaded.delete(ref);
    },
    entries: () => loaded.entries(),
  };
  return Object.assign(PDFContext.create() as object, { indirectObjects }) as unknown as PDFContext;
}

/** A stream that calls `read` whenever its contents are used. */
export const createLazyStream = (dict: PDFDict, read: () => Uint8Array): PDFRawStream =>
  Object.defineProperty(PDFRawStream.of(dict, new Uint8Array()), 'contents', { get: read });

// `asMap` and `asArray` make a copy on every call, which is slow in a walk over a whole document.
export const entriesOf = (dict: PDFDict): ReadonlyMap<PDFName, PDFObject> => dict['dict'];
export const itemsOf = (array: PDFArray): readonly PDFObject[] => array['array'];
