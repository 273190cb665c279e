import { Asset } from 'expo-asset';

import { fromFileUri } from '@/lib/files/paths';
import { fontSource } from '@/lib/pdf/fonts/font-source';

import { fileSystem } from './file-system';
import { PDF_FONT_ASSETS } from './pdf-font-assets';

/** Any app may read it, with no permission. */
const SYSTEM_FONTS = '/system/fonts';

export const pdfFonts = fontSource(
  async (face) => {
    // In a release build, "downloading" copies the font from the app's package to its cache folder.
    const { localUri } = await Asset.fromModule(PDF_FONT_ASSETS[face]()).downloadAsync();
    return fileSystem.readAll(fromFileUri(localUri!));
  },
  {
    list: async () => (await fileSystem.listNames(SYSTEM_FONTS)) ?? [],
    read: (name) => fileSystem.readAll(`${SYSTEM_FONTS}/${name}`),
  },
);
