import { PDFRawStream, type PDFPageLeaf } from 'pdf-lib';

import { concatBytes } from '@/lib/utils/bytes';

import { contentsOf } from '../../file/page-tree';
import { decodedContents } from '../../file/streams';

const LINE_BREAK = Uint8Array.of(0x0a);

/** An operation can begin in one of a page's streams and end in the next. */
export const contentBytesOf = (page: PDFPageLeaf) =>
  concatBytes(
    contentsOf(page).flatMap((item) => {
      const stream = page.context.lookup(item);
      return stream instanceof PDFRawStream ? [decodedContents(stream), LINE_BREAK] : [];
    }),
  );
