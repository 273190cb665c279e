import type { ComponentType } from 'react';

import { lazyComponent } from '@/components/ui/on-first-use';
import type { Category } from '@/lib/formats/format';

import { Opening } from './opening';
import type { ViewerProps } from './viewer-props';

const viewer = (load: () => Promise<{ default: ComponentType<ViewerProps> }>) =>
  lazyComponent(load, () => <Opening />);

/** Each viewer, with its libraries, loads on first use. */
export const VIEWERS: Record<Category, ComponentType<ViewerProps>> = {
  pdf: viewer(() => import('./pdf/pdf-viewer')),
  word: viewer(() => import('./word/word-viewer')),
  excel: viewer(() => import('./excel/excel-viewer')),
  ppt: viewer(() => import('./slides/slides-viewer')),
  text: viewer(() => import('./text/text-viewer')),
};
