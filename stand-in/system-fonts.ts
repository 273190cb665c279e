// Android's /system/fonts, played by this machine's Noto fonts.
import os from 'node:os';

import { machineFonts } from '@/scripts/machine-fonts';

const FOLDER = '/system/fonts';

let found: Map<string, string> | undefined;
const fonts = () => (found ??= machineFonts());

/** Undefined for any other folder. */
export const systemFontNames = (folder: string) => (folder === FOLDER ? [...fonts().keys()] : undefined);

/** The real file behind a system font, or any real folder for theirs. Undefined for any other path. */
export function systemFontFile(target: string): string | undefined {
  if (target === FOLDER) return os.tmpdir();
  return target.startsWith(`${FOLDER}/`) ? fonts().get(target.slice(FOLDER.length + 1)) : undefined;
}
