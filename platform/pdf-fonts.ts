import { Asset } from 'expo-asset';

import { fromFileUri } from '@/lib/files/paths';
import { fontSource } from '@/lib/pdf/fonts/shipped-font';

import { fileSystem } from './file-system';
import { PDF_FONT_ASSETS } from './pdf-font-assets';

/** In a release build, "downloading" copies the font from the app's package to its cache folder. */
export const pdfFonts = fontSource(async (face) => {
  const { localUri } = await Asset.fromModule(PDF_FONT_ASSETS[face]()).downloadAsync();
  return fileSystem.readAll(fromFileUri(localUri!));
});
