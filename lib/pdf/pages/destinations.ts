import { PDFArray, PDFDict, PDFName, PDFRef, type PDFObject } from 'pdf-lib';

import { dictAt, hasName, isString, key, treeEntries } from '../file/objects';
import { textOf } from '../file/syntax';

const spelling = (name: PDFObject | undefined) =>
  isString(name) || name instanceof PDFName ? textOf(name.asBytes()) : undefined;

function readNames(catalog: PDFDict): Map<string | undefined, PDFObject | undefined> {
  const named = new Map<string | undefined, PDFObject | undefined>();
  for (const [name, value] of dictAt(catalog, 'Dests')?.entries() ?? []) named.set(spelling(name), value);
  for (const [name, value] of treeEntries(dictAt(dictAt(catalog, 'Names'), 'Dests'), 'Names'))
    named.set(spelling(name), value);
  return named;
}

/** A page, then how to show it. */
export type Destination = [page: PDFRef, ...view: PDFObject[]];

/** Where a document's links lead. Names are resolved, since two merged files often use the same ones. */
export class Destinations {
  private named: ReturnType<typeof readNames> | undefined;

  constructor(private readonly catalog: PDFDict) {}

  resolve(target: PDFObject | undefined): Destination | undefined {
    const { context } = this.catalog;
    let found = context.lookup(target);
    const name = spelling(found);
    if (name !== undefined) found = context.lookup((this.named ??= readNames(this.catalog)).get(name));
    if (found instanceof PDFDict) found = found.lookup(key('D'));
    return found instanceof PDFArray && found.get(0) instanceof PDFRef
      ? (found.asArray() as Destination)
      : undefined;
  }

  /** For a link or a bookmark. */
  of(owner: PDFDict): Destination | undefined {
    const action = dictAt(owner, 'A');
    return this.resolve(
      action && hasName(action, 'S', 'GoTo') ? action.get(key('D')) : owner.get(key('Dest')),
    );
  }
}
