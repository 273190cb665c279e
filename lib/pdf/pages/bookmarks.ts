import { PDFString, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';

import { dictAt, isString, key } from '../file/objects';
import type { Destination, Destinations } from './destinations';

export interface Bookmark {
  order: number;
  depth: number;
  title: PDFObject;
  destination: Destination | undefined;
}

/** The outline from top to bottom. */
export function readBookmarks(catalog: PDFDict, destinations: Destinations): Bookmark[] {
  const bookmarks: Bookmark[] = [];
  const seen = new Set<PDFDict>();
  const waiting = [{ item: dictAt(dictAt(catalog, 'Outlines'), 'First'), depth: 0 }];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const { item, depth } = next;
    if (!item || seen.has(item)) continue;
    seen.add(item);
    const title = item.lookup(key('Title'));
    bookmarks.push({
      order: bookmarks.length,
      depth,
      title: isString(title) ? title : PDFString.of(''),
      destination: destinations.of(item),
    });
    waiting.push({ item: dictAt(item, 'Next'), depth }, { item: dictAt(item, 'First'), depth: depth + 1 });
  }
  return bookmarks;
}

interface Node {
  ref: PDFRef;
  dict: PDFDict;
  depth: number;
  children: number;
  last?: Node;
}

/** The outline of a new document, with every branch closed. */
export class Outline {
  private root: Node | undefined;

  constructor(private readonly catalog: PDFDict) {}

  private node(context: PDFContext, depth: number): Node {
    const dict = context.obj({});
    return { ref: context.register(dict), dict, depth, children: 0 };
  }

  append(bookmarks: Bookmark[], copy: (destination: Destination) => PDFObject): void {
    if (bookmarks.length === 0) return;
    const { context } = this.catalog;
    const root = (this.root ??= this.node(context, -1));
    this.catalog.set(key('Outlines'), root.ref);

    const ancestors: Node[] = [];
    for (const { depth, title, destination } of bookmarks) {
      while ((ancestors.at(-1) ?? root).depth >= depth) ancestors.pop();
      const parent = ancestors.at(-1) ?? root;
      const item = this.node(context, depth);
      item.dict.set(key('Title'), title);
      item.dict.set(key('Parent'), parent.ref);
      if (destination) item.dict.set(key('Dest'), copy(destination));
      if (parent.last) {
        parent.last.dict.set(key('Next'), item.ref);
        item.dict.set(key('Prev'), parent.last.ref);
      } else {
        parent.dict.set(key('First'), item.ref);
      }
      parent.last = item;
      parent.children += 1;
      parent.dict.set(key('Last'), item.ref);
      parent.dict.set(key('Count'), context.obj(parent === root ? parent.children : -parent.children));
      ancestors.push(item);
    }
  }
}
