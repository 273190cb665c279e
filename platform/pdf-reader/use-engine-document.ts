import { useEffect, useState } from 'react';

import type { RenderablePdf } from '@/lib/pdf/engine/engine';

import { openForRendering } from '../pdf-engine';
import type { PdfReaderProps } from './types';

export interface EngineDocument {
  pdf: RenderablePdf;
  /** Width over height of the first page that loads, which stands for the pages not yet seen. */
  usualShape: number;
}

/** A file in which none of this many pages loads is damaged. */
const PAGES_TRIED = 10;

function firstShape(pdf: RenderablePdf, page = 1): Promise<number> {
  return pdf.geometry(page).then(
    ({ width, height }) => width / height,
    (error: unknown) =>
      page < Math.min(PAGES_TRIED, pdf.pageCount) ? firstShape(pdf, page + 1) : Promise.reject(error),
  );
}

/** Keeps a reader's file open in pdf.js for as long as the reader is mounted. */
export function useEngineDocument({ path, password, ...props }: PdfReaderProps): EngineDocument | undefined {
  const [document, setDocument] = useState<EngineDocument>();
  const [{ onOpen, onFailure }] = useState(props);

  useEffect(() => {
    let isMounted = true;
    const opening = openForRendering(path, password);
    opening
      .then(async (pdf) => {
        const usualShape = await firstShape(pdf);
        if (!isMounted) return;
        setDocument({ pdf, usualShape });
        onOpen(pdf.pageCount);
      })
      .catch((error: unknown) => isMounted && onFailure(error));
    return () => {
      isMounted = false;
      opening.then(
        (pdf) => pdf.close(),
        () => undefined,
      );
    };
  }, [path, password, onOpen, onFailure]);

  return document;
}
