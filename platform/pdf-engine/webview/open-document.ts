import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Drawing, Input, Output, PageGeometry } from '@/lib/pdf/engine/protocol';

import { readRange } from './bridge';
import { drawPage } from './draw-page';
import { PackedResources, resource } from './resources';

const CHUNK_BYTES = 128 * 1024;
const JPEG_QUALITY = 0.92;

const workerUrl = URL.createObjectURL(new Blob([resource('worker.js')], { type: 'text/javascript' }));

export class OpenDocument {
  /** One for each document, so that closing it stops all its work and frees all its memory. */
  private readonly worker = new Worker(workerUrl);
  private readonly task: PDFDocumentLoadingTask;

  constructor(id: number, { sizeBytes, password }: Input<'open'>) {
    const range = new PDFDataRangeTransport(sizeBytes, null);
    range.requestDataRange = async (begin, end) => range.onDataRange(begin, await readRange(id, begin, end));
    this.task = getDocument({
      range,
      password,
      worker: PDFWorker.create({ port: this.worker, verbosity: VerbosityLevel.ERRORS }),
      rangeChunkSize: CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      BinaryDataFactory: PackedResources,
      useWorkerFetch: false,
      // A phone has no Helvetica or Times, and its own fonts have other widths.
      useSystemFonts: false,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    });
  }

  pageCount(): Promise<number> {
    return new Promise((resolve, reject) => {
      this.worker.onerror = ({ message }) => reject(new Error(message));
      this.task.promise.then((pdf) => resolve(pdf.numPages), reject);
    });
  }

  async geometry(pageNumber: number): Promise<PageGeometry> {
    const page = await (await this.task.promise).getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    return { width, height, box: page.view, rotation: page.rotate } as PageGeometry;
  }

  async draw({ page: pageNumber, scale, format, region }: Drawing): Promise<Output<'draw'>> {
    const pdf = await this.task.promise;
    const page = await pdf.getPage(pageNumber);
    const width = Math.max(1, Math.round(region.width * scale));
    const height = Math.max(1, Math.round(region.height * scale));
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    try {
      const viewport = page.getViewport({ scale, offsetX: -region.x * scale, offsetY: -region.y * scale });
      await drawPage(page, viewport, canvas);
      const dataUri = canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg', JPEG_QUALITY);
      return { dataUri, width, height };
    } finally {
      // Gives the pixels back now instead of at the next garbage collection.
      canvas.width = 0;
      page.cleanup();
    }
  }

  async close(): Promise<void> {
    // A worker that is stuck in a document would never agree to stop.
    await Promise.race([this.task.destroy(), new Promise((resolve) => setTimeout(resolve, 1000))]);
    this.worker.terminate();
  }
}
