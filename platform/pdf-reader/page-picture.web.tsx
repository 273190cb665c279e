import { font, palette, space } from '@/constants/theme';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';

import { usePagePicture } from './use-page-picture';

interface PagePictureProps {
  pdf: RenderablePdf;
  page: number;
  widthPixels: number;
}

export function PagePicture({ pdf, page, widthPixels }: PagePictureProps) {
  const { picture, hasFailed } = usePagePicture(pdf, page, widthPixels);
  if (picture) return <img src={picture} alt={`Page ${page}`} draggable={false} style={FILL} />;
  return hasFailed && <p style={MESSAGE}>{`Page ${page} can't be shown.`}</p>;
}

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;
const MESSAGE = { margin: 0, padding: space.lg, fontFamily: font.regular, color: palette.textSoft } as const;
