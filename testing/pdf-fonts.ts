import fs from 'node:fs/promises';
import path from 'node:path';

import { fontSource } from '@/lib/pdf/fonts/shipped-font';

/** The shipped fonts, for tests that boot no phone. */
export const testFonts = fontSource((face) =>
  fs.readFile(path.join(__dirname, `../assets/pdf-fonts/${face}.ttf`)),
);
