import { useEffect, useState } from 'react';

import { font, palette, space } from '@/constants/theme';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import { isKind } from '@/lib/utils/errors';

/** A page that is only scrolled past, or is still being pinched, is not drawn. */
const SETTLE_MS = 60;

interface PagePictureProps {
  pdf: RenderablePdf;
  page: number;
  widthPixels: number;
}

/** The last picture stays, stretched, until the one for a new width is ready. */
export function PagePicture({ pdf, page, widthPixels }: PagePictureProps) {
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

  if (picture) return <img src={picture} alt={`Page ${page}`} draggable={false} style={FILL} />;
  return hasFailed && <p style={MESSAGE}>{`Page ${page} can't be shown.`}</p>;
}

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;
const MESSAGE = { margin: 0, padding: space.lg, fontFamily: font.regular, color: palette.textSoft } as const;
