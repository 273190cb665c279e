import type { PDFDict, PDFDocument, PDFPageLeaf, PDFRawStream, PDFRef } from 'pdf-lib';

import { readBookmarks, type Bookmark } from './bookmarks';
import { Destinations } from './destinations';
import { readNumberings, type Numbering } from './page-labels';
import { usedResources } from './used-resources';

/** A document that pages are taken from, with what is worked out once for all of its parts. */
export class Source {
  readonly catalog: PDFDict;
  readonly pages: { ref: PDFRef; page: PDFPageLeaf; index: number }[] = [];
  readonly numberings: (Numbering | undefined)[];
  readonly destinations: Destinations;
  readonly bookmarks: Bookmark[];
  private readonly bookmarksByPage = new Map<PDFRef | undefined, Bookmark[]>();
  private readonly resources = new Map<PDFDict | PDFRawStream, PDFDict>();

  constructor({ catalog }: PDFDocument) {
    this.catalog = catalog;
    catalog.Pages().traverse((node, ref) => {
      if ('Contents' in node) this.pages.push({ ref, page: node, index: this.pages.length });
    });
    this.numberings = readNumberings(catalog, this.pages.length);
    this.destinations = new Destinations(catalog);
    this.bookmarks = readBookmarks(catalog, this.destinations);
    for (const bookmark of this.bookmarks) {
      const page = bookmark.destination?.[0];
      if (!this.bookmarksByPage.get(page)?.push(bookmark)) this.bookmarksByPage.set(page, [bookmark]);
    }
  }

  bookmarksTo(pages: PDFRef[]): Bookmark[] {
    return pages.flatMap((page) => this.bookmarksByPage.get(page) ?? []).sort((a, b) => a.order - b.order);
  }

  resourcesUsedBy(owner: PDFDict | PDFRawStream, resources: PDFDict): PDFDict {
    let used = this.resources.get(owner);
    if (!used) this.resources.set(owner, (used = usedResources(owner, resources)));
    return used;
  }
}
