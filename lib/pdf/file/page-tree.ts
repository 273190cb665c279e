import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFPageLeaf,
  PDFPageTree,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, key, valueAt } from './objects';

export interface Page {
  ref: PDFRef;
  /** Holds its inherited entries itself. */
  node: PDFPageLeaf;
  index: number;
}

const INHERITABLE_KEYS = PDFPageLeaf.InheritableEntries.map(key);
const STRUCTURE_TYPES = new Set<PDFObject | undefined>(
  ['Catalog', 'Pages', 'Page', 'StructTreeRoot', 'StructElem', 'Thread', 'Bead'].map(key),
);

/** Following such an object from one page would lead to the whole document. */
export const isDocumentStructure = (dict: PDFDict) => STRUCTURE_TYPES.has(dict.get(PDFName.Type));

export const resourcesOf = (page: PDFDict) => dictAt(page, 'Resources');

/** A page's content streams, with references left as they are. */
export function contentsOf(page: PDFDict): PDFObject[] {
  const [entry, value] = [page.get(PDFName.Contents), valueAt(page, 'Contents')];
  return value instanceof PDFArray ? value.asArray() : entry ? [entry] : [];
}

/**
 * Lists the pages, and gives each node of the tree the class, parent and count that pdf-lib relies on.
 * pdf-lib itself would skip a page that lacks its /Type, and say nothing of one that is missing.
 */
export async function readPageTree(context: PDFContext, root: PDFObject | undefined, pacer: Pacer) {
  const pages: Page[] = [];
  const seen = new Set<PDFRef>();

  /** Gives a promise only for a branch, since awaiting every page would be slow. */
  function visit(item: PDFObject | undefined, parent?: { ref: PDFRef; node: PDFDict }) {
    const dict = context.lookup(item);
    if (!(dict instanceof PDFDict)) throw damagedFile('A page is missing');
    const isBranch = dict.has(key('Kids'));
    const isRepeated = item instanceof PDFRef && seen.has(item);
    if (isBranch && isRepeated) throw damagedFile('The page tree has a loop');
    // A page that is listed twice becomes two pages.
    const ref = item instanceof PDFRef && !isRepeated ? item : context.nextRef();
    seen.add(ref);

    const node = (isBranch ? PDFPageTree : PDFPageLeaf).fromMapWithContext(dict.asMap(), context);
    node.set(PDFName.Type, key(isBranch ? 'Pages' : 'Page'));
    if (parent) node.set(PDFName.Parent, parent.ref);
    else node.delete(PDFName.Parent);
    for (const name of INHERITABLE_KEYS) {
      const inherited = parent?.node.get(name);
      if (inherited && !node.has(name)) node.set(name, inherited);
    }
    context.assign(ref, node);
    if (!(node instanceof PDFPageLeaf)) return visitKids({ ref, node });
    pages.push({ ref, node, index: pages.length });
    return ref;
  }

  async function visitKids(branch: { ref: PDFRef; node: PDFDict }): Promise<PDFRef> {
    const { node } = branch;
    const kids = valueAt(node, 'Kids');
    if (!(kids instanceof PDFArray)) throw damagedFile('A list of pages is missing');
    // As a direct object, shared resources would be written once for every page.
    const resources = node.get(PDFName.Resources);
    if (resources instanceof PDFDict) node.set(PDFName.Resources, context.register(resources));
    // Also keeps a deep tree off the call stack.
    await pacer.yieldIfDue();

    const before = pages.length;
    const refs = PDFArray.withContext(context);
    for (const kid of kids.asArray()) {
      const visited = visit(kid, branch);
      refs.push(visited instanceof PDFRef ? visited : await visited);
      if (pacer.due) await pacer.yieldIfDue();
    }
    for (const name of INHERITABLE_KEYS) node.delete(name);
    node.set(key('Kids'), refs);
    node.set(key('Count'), context.obj(pages.length - before));
    return branch.ref;
  }

  await visit(root);
  if (pages.length === 0) throw damagedFile('There are no pages');
  return pages;
}
