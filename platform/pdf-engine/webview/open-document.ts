import { toBase64 } from '@exodus/bytes/base64.js';
import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { Drawing, Input, Output, PageGeometry } from '@/lib/pdf/engine/protocol';

import { readRange } from './bridge';
import { drawPage } from './draw-page';
import { readPageText } from './read-text';
import { PackedResources } from './resources';
import { releaseWorker } from './workers';

const CHUNK_BYTES = 128 * 1024;
const JPEG_QUALITY = 0.92;
/** One answer holds pages until it passes either of these, so that the app can show progress and cancel. */
const TEXT_BATCH_CHARACTERS = 64_000;
const TEXT_BATCH_MS = 200;
const CLOSE_TIMEOUT_MS = 1000;

interface AttachedFile {
  filename: string;
  content: Uint8Array | null;
}

export class OpenDocument {
  private readonly worker: PDFWorker;
  private readonly task: PDFDocumentLoadingTask;
  private attachedFiles: AttachedFile[] = [];

  constructor(id: number, { sizeBytes, password, textOnly }: Input<'open'>, worker: PDFWorker) {
    this.worker = worker;
    const range = new PDFDataRangeTransport(sizeBytes, null);
    range.requestDataRange = async (begin, end) => range.onDataRange(begin, await readRange(id, begin, end));
    this.task = getDocument({
      range,
      password,
      worker,
      rangeChunkSize: CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      BinaryDataFactory: PackedResources,
      useWorkerFetch: false,
      // A phone has no Helvetica or Times, and its own fonts have other widths. Text needs only their metrics.
      useSystemFonts: textOnly,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    });
  }

  pageCount(): Promise<number> {
    return new Promise((resolve, reject) => {
      this.worker.port.onerror = ({ message }) => reject(new Error(message));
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

  async properties(): Promise<Output<'properties'>> {
    const { info, metadata } = await (await this.task.promise).getMetadata();
    const facts = info as Record<string, unknown>;
    const title: unknown = facts.Title || metadata?.get('dc:title');
    return {
      title: typeof title === 'string' ? title : null,
      isDynamicForm: Boolean(facts.IsXFAPresent && facts.NeedsRendering),
    };
  }

  async text(firstPage: number): Promise<string[]> {
    const pdf = await this.task.promise;
    const deadline = performance.now() + TEXT_BATCH_MS;
    const pages: string[] = [];
    let characters = 0;
    for (let page = firstPage; page <= pdf.numPages; page++) {
      const text = await readPageText(pdf, page);
      pages.push(text);
      characters += text.length;
      if (characters > TEXT_BATCH_CHARACTERS || performance.now() > deadline) break;
    }
    return pages;
  }

  async attachments(): Promise<Output<'attachments'>> {
    const byKey: Record<string, AttachedFile> | null = await (await this.task.promise).getAttachments();
    this.attachedFiles = Object.values(byKey ?? {}).filter(({ content }) => content);
    return this.attachedFiles.map(({ filename, content }) => ({
      name: filename,
      sizeBytes: content!.length,
    }));
  }

  attachmentRange({ index, offset, length }: Input<'attachmentRange'>): Output<'attachmentRange'> {
    return { base64: toBase64(this.attachedFiles[index]!.content!.subarray(offset, offset + length)) };
  }

  async close(): Promise<void> {
    // A worker that is stuck in a document would never agree to stop.
    const timeout = new Promise<never>((_, reject) => setTimeout(reject, CLOSE_TIMEOUT_MS));
    await releaseWorker(this.worker, Promise.race([this.task.destroy(), timeout]));
  }
}
