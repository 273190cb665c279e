import { Asset } from 'expo-asset';

import { fontSource } from '@/lib/pdf/fonts/shipped-font';

import { PDF_FONT_ASSETS } from './pdf-font-assets';

export const pdfFonts = fontSource(async (face) => {
  const response = await fetch(Asset.fromModule(PDF_FONT_ASSETS[face]()).uri);
  return new Uint8Array(await response.arrayBuffer());
});
