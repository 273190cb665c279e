import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createEngine } from '@/lib/pdf/engine/engine';

import { loadWebViewPage } from './web-view-page';

const PAGE = pathToFileURL(path.join(__dirname, '../assets/generated/pdf-engine.html')).href;

/** The engine with no React tree to host it, for tests and benchmarks. */
export const openInChromium = createEngine((events) => loadWebViewPage(PAGE, events));
