// Does PdfEngineHost's job where there is no React tree and no Chromium: on the command line and in Node tests.
// The engine's page runs in a thread, and can do all but draw.
import { createRequire } from 'node:module';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { type PageRequest, usePageRequest } from '@/platform/pdf-engine/page-request';

// `require` of the page gives its path, as in modules/expo-asset.ts.
createRequire(__filename).extensions['.html'] = (asset, file) => (asset.exports = file);

function startPage({ uri, view, events }: PageRequest): Worker {
  // From the project's root, since the command line runs this file from a bundle elsewhere.
  const thread = new Worker(path.resolve('stand-in/headless/page-thread.mjs'), {
    workerData: { uri },
    execArgv: [],
  });
  view.current = { postMessage: (text: string) => thread.postMessage(text) } as typeof view.current;
  return thread.on('message', events.onMessage).on('error', events.onLost);
}

let running: Worker | null = null;

function onRequest({ request }: { request: PageRequest | null }): void {
  void running?.terminate();
  running = request && startPage(request);
}

/** Call it before a PDF is opened. Calling it again changes nothing. The result stops the hosting. */
export const hostPdfEngine = () => usePageRequest.subscribe(onRequest);
