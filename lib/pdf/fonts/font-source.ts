import { type FontFace, ShippedFont } from './shipped-font';
import type { SystemFontFiles, SystemFonts } from './system-fonts';

/** Every font that the app can write with. Files are read on first use. */
export interface FontSource {
  shipped(face: FontFace): Promise<ShippedFont>;
  system(): Promise<SystemFonts>;
}

/** A failed read is tried again the next time. */
export function fontSource(
  readShipped: (face: FontFace) => Promise<Uint8Array>,
  systemFiles: SystemFontFiles = { list: async () => [], read: () => Promise.reject(new Error('No fonts')) },
): FontSource {
  const shipped: Partial<Record<FontFace, ShippedFont>> = {};
  let system: SystemFonts | undefined;
  return {
    async shipped(face) {
      if (shipped[face]) return shipped[face];
      const bytes = await readShipped(face);
      // Calls that overlap must give one object, or the font would be embedded twice.
      return (shipped[face] ??= new ShippedFont(face, bytes));
    },
    async system() {
      const { SystemFonts } = await import('./system-fonts');
      return (system ??= new SystemFonts(systemFiles));
    },
  };
}
