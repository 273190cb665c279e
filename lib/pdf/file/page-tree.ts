import { PDFDict, PDFName, PDFPageLeaf, PDFPageTree, PDFRef, type PDFContext, type PDFObject } from 'pdf-lib';

import { forEachReference, itemsAt, key } from './objects';

/**
 * Gives each node of the page tree the class, parent and count that pdf-lib relies on, and returns the
 * pages. pdf-lib itself would skip a page that lacks its /Type, and say nothing of one that is missing.
 */
export function mendPageTree(context: PDFContext, root: PDFObject | undefined): PDFPageLeaf[] {
  const pages: PDFPageLeaf[] = [];
  const seen = new Set<PDFRef>();

  function mend(node: PDFObject | undefined, parent?: PDFRef): PDFRef {
    const dict = context.lookup(node);
    if (!(dict instanceof PDFDict)) throw new Error('A page is missing');
    const isBranch = dict.has(key('Kids'));
    const isNew = node instanceof PDFRef && !seen.has(node);
    if (isBranch && !isNew && node instanceof PDFRef) throw new Error('The page tree has a loop');
    // A page that is listed twice becomes two pages.
    const ref = isNew ? node : context.nextRef();
    seen.add(ref);

    const entries = dict.asMap();
    entries.set(PDFName.Type, key(isBranch ? 'Pages' : 'Page'));
    if (parent) entries.set(PDFName.Parent, parent);
    else entries.delete(PDFName.Parent);
    if (isBranch) {
      const before = pages.length;
      entries.set(key('Kids'), context.obj(itemsAt(dict, 'Kids').map((kid) => mend(kid, ref))));
      entries.set(key('Count'), context.obj(pages.length - before));
      context.assign(ref, PDFPageTree.fromMapWithContext(entries, context));
    } else {
      const page = PDFPageLeaf.fromMapWithContext(entries, context);
      pages.push(page);
      context.assign(ref, page);
    }
    return ref;
  }

  mend(root);
  return pages;
}

/** Whether every object that the pages draw with is there. */
export function arePagesWhole(context: PDFContext, pages: PDFPageLeaf[]): boolean {
  const needed = new Set<PDFRef>();
  const need = (ref: PDFRef) => needed.add(ref);
  for (const page of pages) {
    forEachReference(page.get(PDFName.Contents), need);
    forEachReference(page.getInheritableAttribute(PDFName.Resources), need);
  }
  for (const ref of needed) {
    const object = context.lookup(ref);
    if (!object) return false;
    forEachReference(object, need);
  }
  return true;
}
