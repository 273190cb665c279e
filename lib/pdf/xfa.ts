// XFA keeps a form's layout and values as XML, beside the PDF's own pages and fields or in place of them.
import { PDFRawStream, type PDFDict } from 'pdf-lib';

import { dictAt, isTrueAt, itemsAt, valueAt } from './file/objects';
import { decodedContents } from './file/streams';
import { textOf } from './file/syntax';

const asksForRendering = (form: PDFDict) =>
  [valueAt(form, 'XFA'), ...itemsAt(form, 'XFA')].some((item) => {
    const packet = form.context.lookup(item);
    return (
      packet instanceof PDFRawStream && /<dynamicRender\s*>\s*required/.test(textOf(decodedContents(packet)))
    );
  });

/** A dynamic form's pages are made from its XML. Its one PDF page only asks for another viewer. */
export function isDynamicXfa(catalog: PDFDict): boolean {
  const form = dictAt(catalog, 'AcroForm');
  if (!form || !valueAt(form, 'XFA')) return false;
  return (
    isTrueAt(catalog, 'NeedsRendering') || (itemsAt(form, 'Fields').length === 0 && asksForRendering(form))
  );
}
