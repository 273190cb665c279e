import { PDFCatalog, PDFDict, PDFDocument, PDFRawStream, type PDFContext } from 'pdf-lib';

import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { key } from './file/objects';
import { arePagesWhole, mendPageTree } from './file/page-tree';
import { isPack, readFile, settleObjects, type PdfFile } from './file/read-file';
import { writeFile, type Protection } from './file/write-file';

export { PasswordError } from './password-error';
export type { Protection };

export interface OpenPdf {
  document: PDFDocument;
  protection: Protection | null;
}

/** The trailer can be missing from a file whose pages are all there. */
function settleCatalog(context: PDFContext): PDFCatalog {
  const { trailerInfo } = context;
  if (!(context.lookup(trailerInfo.Root) instanceof PDFDict)) {
    trailerInfo.Root = context.enumerateIndirectObjects().findLast(([, it]) => it instanceof PDFCatalog)?.[0];
  }
  const catalog = PDFCatalog.fromMapWithContext(context.lookup(trailerInfo.Root, PDFDict).asMap(), context);
  trailerInfo.Root = context.register(catalog);
  return catalog;
}

async function openFile(file: PdfFile, work: Work, password: string): Promise<OpenPdf> {
  const { context } = file;
  let protection = null;
  if (context.lookup(context.trailerInfo.Encrypt)) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the ciphers load on first use
    const { unlock } = require('./protection') as typeof import('./protection');
    protection = await unlock(file, password, work);
  }
  await settleObjects(file, work);

  const pages = mendPageTree(context, settleCatalog(context).get(key('Pages')));
  if (pages.length === 0 || !(file.isIntact || arePagesWhole(context, pages)))
    throw new Error('Pages are missing');
  // PDFDocument.load would parse again, with no way to cancel. The flags: not encrypted, metadata kept.
  return { document: Reflect.construct(PDFDocument, [context, false, false]) as PDFDocument, protection };
}

/**
 * Throws PasswordError if a password is needed or wrong, and another CannotOpenError if the file is damaged.
 * The document's streams are views of `bytes`, which must stay as they are while it is in use.
 */
export const openPdf = (bytes: Uint8Array, work: Work, password = ''): Promise<OpenPdf> =>
  parsing(async () => openFile(await readFile(bytes, work), work, password));

/** Fails as `openPdf` does, but spends no time on decrypting what the pages show. */
export const countPages = (bytes: Uint8Array, work: Work, password = ''): Promise<number> =>
  parsing(async () => {
    const file = await readFile(bytes, work);
    file.objects = file.objects.filter(([, it]) => !(it instanceof PDFRawStream) || isPack(it));
    return (await openFile(file, work, password)).document.getPageCount();
  });

/**
 * The document's bytes, protected as given. Objects that nothing refers to are left out.
 * On a phone, protecting needs platform/secure-random, which the root layout imports.
 */
export async function savePdf({ document, protection }: OpenPdf, work: Work): Promise<Uint8Array> {
  await document.flush();
  return writeFile(document.context, protection, work);
}
