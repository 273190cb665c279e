import { PDFCatalog, PDFDict, PDFRef, type PDFDocument } from 'pdf-lib';

import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { checkPages } from './damage/check-pages';
import { dynamicForm } from './dynamic-form-error';
import { key } from './file/objects';
import { readPageTree, type Page } from './file/page-tree';
import { PdfFile } from './file/pdf-file';
import { writeFile, type Protection } from './file/write-file';
import { documentOver } from './pdf-lib-internals';
import { isDynamicXfa } from './xfa';

export type { Protection };

export interface OpenPdf {
  /** Its objects are parsed on first use. */
  document: PDFDocument;
  protection: Protection | null;
  pages: readonly Page[];
  /** Its objects were found by scanning, where another reader may choose other copies of them. */
  isRecovered: boolean;
  /** Throws a CannotOpenError that names the first damaged one of these pages, which count from 1. */
  checkPages(pageNumbers: readonly number[], work: Work): Promise<void>;
}

async function open(bytes: Uint8Array, work: Work, password: string): Promise<OpenPdf> {
  const file = new PdfFile(bytes);
  const { context } = file;
  let protection: Protection | null = null;
  await file.open(work, async () => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the ciphers load on first use
    const { unlock } = require('./protection') as typeof import('./protection');
    const unlocked = await unlock(context, password, work.pacer);
    protection = unlocked.protection;
    return unlocked.decrypt;
  });

  const { Root } = context.trailerInfo;
  const catalog = PDFCatalog.fromMapWithContext(context.lookup(Root, PDFDict).asMap(), context);
  context.assign((context.trailerInfo.Root = Root instanceof PDFRef ? Root : context.nextRef()), catalog);
  const pages = await readPageTree(context, catalog.get(key('Pages')), work.pacer);
  if (isDynamicXfa(catalog)) throw dynamicForm();

  return {
    document: documentOver(context),
    protection,
    pages,
    isRecovered: file.isRecovered,
    checkPages(pageNumbers, { pacer }) {
      const chosen = [...new Set(pageNumbers)].flatMap((number) => pages[number - 1] ?? []);
      return parsing(() => checkPages(file, chosen, chosen.length === pages.length, pacer));
    },
  };
}

/**
 * Throws PasswordError if a password is needed or wrong, and another CannotOpenError if the file is damaged.
 * The document's streams are views of `bytes`, which must stay as they are while it is in use.
 */
export const openPdf = (bytes: Uint8Array, work: Work, password = ''): Promise<OpenPdf> =>
  parsing(() => open(bytes, work, password));

export const checkAllPages = (pdf: OpenPdf, work: Work) =>
  pdf.checkPages(
    pdf.pages.map(({ index }) => index + 1),
    work,
  );

/**
 * The document's bytes, protected as given. Objects that nothing refers to are left out.
 * On a phone, protecting needs platform/secure-random, which the root layout imports.
 */
export async function savePdf(
  { document, protection }: Pick<OpenPdf, 'document' | 'protection'>,
  work: Work,
): Promise<Uint8Array> {
  await document.flush();
  return writeFile(document.context, protection, work);
}
