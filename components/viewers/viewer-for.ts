import { lazy, type ComponentType } from 'react';

import type { Category } from '@/lib/formats/format';

import type { ViewerProps } from './viewer-props';

/** Each viewer, with its libraries, loads on first use. */
export const VIEWERS: Record<Category, ComponentType<ViewerProps>> = {
  pdf: lazy(() => import('./pdf/pdf-viewer')),
  word: lazy(() => import('./word/word-viewer')),
  excel: lazy(() => import('./excel/excel-viewer')),
  ppt: lazy(() => import('./slides/slides-viewer')),
  text: lazy(() => import('./text/text-viewer')),
};
