import { PDFRawStream, type PDFDict, type PDFObject, type PDFPageLeaf } from 'pdf-lib';

import { concatBytes } from '@/lib/utils/bytes';

import { decodedContents, dictAt, itemsAt, key } from '../../file/objects';
import { streamAt } from '../values';

const LINE_BREAK = Uint8Array.of(0x0a);

/** A page's content streams, as the page refers to them. */
export const contentsOf = (page: PDFPageLeaf): PDFObject[] =>
  streamAt(page, 'Contents') ? [page.get(key('Contents'))!] : itemsAt(page, 'Contents');

/** An operation can begin in one of a page's streams and end in the next. */
export const contentBytesOf = (page: PDFPageLeaf) =>
  concatBytes(
    contentsOf(page).flatMap((item) => {
      const stream = page.context.lookup(item);
      return stream instanceof PDFRawStream ? [decodedContents(stream), LINE_BREAK] : [];
    }),
  );

export function resourcesOf(page: PDFDict | undefined): PDFDict | undefined {
  return page && (dictAt(page, 'Resources') ?? resourcesOf(dictAt(page, 'Parent')));
}
