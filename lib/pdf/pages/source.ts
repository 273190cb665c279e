import type { PDFDict, PDFRef } from 'pdf-lib';

import type { Page } from '../file/page-tree';
import type { OpenPdf } from '../open';
import { readBookmarks, type Bookmark } from './bookmarks';
import { Destinations } from './destinations';
import { readNumberings, type Numbering } from './page-labels';

/** A document that pages are taken from, with what is worked out once for all of its parts. */
export class Source {
  readonly catalog: PDFDict;
  readonly pages: readonly Page[];
  readonly numberings: (Numbering | undefined)[];
  readonly destinations: Destinations;
  readonly bookmarks: Bookmark[];
  private readonly bookmarksByPage = new Map<PDFRef | undefined, Bookmark[]>();

  constructor({ document: { catalog }, pages }: OpenPdf) {
    this.catalog = catalog;
    this.pages = pages;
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
}
