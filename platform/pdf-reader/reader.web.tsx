import { useEffect, useState } from 'react';

import type { RenderablePdf } from '@/lib/pdf/engine/engine';

import { openForRendering } from '../pdf-engine';
import { PageList } from './page-list.web';
import type { PdfReaderProps } from './types';

export const canReadInPlace = () => true;

export function PdfReader({ ref, path, password, firstPage, onPage, ...events }: PdfReaderProps) {
  const [open, setOpen] = useState<{ pdf: RenderablePdf; usualShape: number }>();
  const { onOpen, onFailure } = useState(events)[0];

  useEffect(() => {
    let isMounted = true;
    const opening = openForRendering(path, password);
    opening
      .then(async (pdf) => {
        const { width, height } = await pdf.geometry(1);
        if (!isMounted) return;
        setOpen({ pdf, usualShape: width / height });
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

  return open && <PageList ref={ref} firstPage={firstPage} onPage={onPage} {...open} />;
}
