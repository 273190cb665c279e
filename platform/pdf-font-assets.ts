import type { FontFace } from '@/lib/pdf/fonts/shipped-font';

export const PDF_FONT_ASSETS: Record<FontFace, () => number> = {
  regular: () => require('../assets/pdf-fonts/regular.ttf'),
  bold: () => require('../assets/pdf-fonts/bold.ttf'),
  italic: () => require('../assets/pdf-fonts/italic.ttf'),
  'bold-italic': () => require('../assets/pdf-fonts/bold-italic.ttf'),
};
