import { Asset } from 'expo-asset';

import { fontSource } from '@/lib/pdf/fonts/font-source';

import { PDF_FONT_ASSETS } from './pdf-font-assets';

const fetchBytes = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

/** In place of a phone's fonts, the build serves those that scripts/machine-fonts.js copied. */
export const pdfFonts = fontSource((face) => fetchBytes(Asset.fromModule(PDF_FONT_ASSETS[face]()).uri), {
  list: async () => (await fetch('/fonts/index.json')).json(),
  read: (name) => fetchBytes(`/fonts/${encodeURIComponent(name)}`),
});
