import { PDFArray, PDFString, type PDFDict } from 'pdf-lib';

import { dictAt, key, treeEntries } from '../file/objects';
import type { Copier } from './copier';

const listOf = (catalog: PDFDict) => dictAt(dictAt(catalog, 'Names'), 'EmbeddedFiles');

/** Not for a part of a document, since a file attached to the whole may hold what the other pages say. */
export function addAttachments(catalog: PDFDict, copier: Copier): void {
  const files = copier.isWhole ? treeEntries(listOf(copier.source.catalog), 'Names') : [];
  if (files.length === 0) return;
  if (!listOf(catalog)) catalog.set(key('Names'), catalog.context.obj({ EmbeddedFiles: { Names: [] } }));
  const list = listOf(catalog)!.lookup(key('Names'), PDFArray);
  for (const file of copier.list(files.map(([, value]) => value))) {
    // The keys must differ and be in order. Readers show the name that each file holds.
    list.push(PDFString.of(String(list.size()).padStart(6, '0')));
    list.push(file);
  }
}
