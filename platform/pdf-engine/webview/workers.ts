// A worker serves one document at a time, so that one which hangs can be ended alone. Starting a worker and
// warming up its code costs more than reading most documents, so a freed one is used again.
import { PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { resource } from './resources';

const MAX_SPARE_WORKERS = 2;

const workerUrl = URL.createObjectURL(new Blob([resource('worker.js')], { type: 'text/javascript' }));
/** Each settles when its document has closed: to null if the worker had to be ended. */
const spares: Promise<PDFWorker | null>[] = [];

export async function takeWorker(): Promise<PDFWorker> {
  return (
    (await spares.pop()) ??
    PDFWorker.create({ port: new Worker(workerUrl), verbosity: VerbosityLevel.ERRORS })
  );
}

export async function releaseWorker(worker: PDFWorker, closing: Promise<void>): Promise<void> {
  const end = () => (worker.port.terminate(), null);
  const isKept = spares.length < MAX_SPARE_WORKERS;
  const freed = closing.then(() => (isKept ? worker : end()), end);
  if (isKept) spares.push(freed);
  await freed;
}
