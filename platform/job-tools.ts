import './secure-random';

import type { JobTools } from '@/lib/jobs/tools';

import { fileSystem } from './file-system';
import { imageTools } from './images';
import { openForRendering, openSourceForRendering } from './pdf-engine';
import { pdfFonts } from './pdf-fonts';

export const jobTools: JobTools = {
  files: fileSystem,
  fonts: pdfFonts,
  images: imageTools,
  openForRendering,
  openSourceForRendering,
};
