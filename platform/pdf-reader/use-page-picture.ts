import { useEffect, useState } from 'react';

import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import { isKind } from '@/lib/utils/errors';

/** A page that is only scrolled past, or is still being pinched, is not drawn. */
const SETTLE_MS = 60;

/** A page as a data URI. The last picture stays until the one for a new width is ready. */
export function usePagePicture(pdf: RenderablePdf, page: number, widthPixels: number) {
  const [picture, setPicture] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    let isWanted = true;
    const timer = setTimeout(() => {
      pdf
        .geometry(page)
        .then(({ width }) => pdf.render(page, { scale: widthPixels / width, format: 'jpg' }))
        .then(
          ({ dataUri }) => isWanted && setPicture(dataUri),
          (error: unknown) => setHasFailed(!isKind(error, 'cancelled')),
        );
    }, SETTLE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [pdf, page, widthPixels]);

  return { picture, hasFailed };
}
