import { fromBase64 } from '@exodus/bytes/base64.js';

import { MAX_RENDER_PIXELS, MAX_RENDER_SIDE } from '@/constants/pdf-view-limits';
import { damagedFile } from '@/lib/utils/errors';

import type { ByteSource } from '../../files/file-system';
import { passwordCandidates } from '../password-encodings';
import { PasswordError } from '../password-error';
import { Connection, type LoadPage } from './connection';
import type { Attachment, ImageFormat, PageGeometry, PdfProperties, Region } from './protocol';

export interface RenderOptions {
  /** Pixels for each point, which is dpi / 72. It is lowered where the picture would pass the pixel cap. */
  scale: number;
  format: ImageFormat;
  /** In points from the top left of the displayed page. The whole page if absent. */
  region?: Region;
}

export interface PageImage {
  dataUri: string;
  /** In pixels. */
  width: number;
  height: number;
  /** The scale that was used. */
  scale: number;
}

/** A PDF that is open in pdf.js, which reads only the parts that it needs. Pages count from 1. */
export interface RenderablePdf {
  pageCount: number;
  geometry(page: number): Promise<PageGeometry>;
  render(page: number, options: RenderOptions): Promise<PageImage>;
  properties(): Promise<PdfProperties>;
  /** The text of `firstPage` and of as many following pages as fit in one message. A damaged page gives ''. */
  text(firstPage: number): Promise<string[]>;
  /** The files attached to the document, as in a portfolio. Their sources can be read until it is closed. */
  attachments(): Promise<(Attachment & { source: ByteSource })[]>;
  /** Unfinished calls fail as `cancelled`. */
  close(): void;
}

export interface OpenOptions {
  /** Skips the font work that only drawing needs. Don't call `render` then. */
  textOnly?: boolean;
  /** Closes the document when it fires, even one that is still opening. */
  signal?: AbortSignal;
}

/** Fails with a PasswordError if the password is missing or wrong. */
export type OpenForRendering = (
  source: ByteSource,
  password?: string,
  options?: OpenOptions,
) => Promise<RenderablePdf>;

export interface Engine extends OpenForRendering {
  /** Keeps the page loaded between documents, until the result is called. It loads nothing by itself. */
  keepLoaded(): () => void;
}

export const imageBytes = ({ dataUri }: PageImage) => fromBase64(dataUri.slice(dataUri.indexOf(',') + 1));

export const largestScale = ({ width, height }: Pick<Region, 'width' | 'height'>) =>
  Math.min(Math.sqrt(MAX_RENDER_PIXELS / (width * height)), MAX_RENDER_SIDE / Math.max(width, height));

function renderable(connection: Connection, document: number, pageCount: number): RenderablePdf {
  const geometries = new Map<number, Promise<PageGeometry>>();
  function geometry(page: number) {
    const known = geometries.get(page) ?? connection.call('geometry', document, { page });
    geometries.set(page, known);
    return known;
  }

  return {
    pageCount,
    geometry,
    async render(page, { format, ...options }) {
      const { width, height } = await geometry(page);
      const region = options.region ?? { x: 0, y: 0, width, height };
      const scale = Math.min(options.scale, largestScale(region));
      const drawn = await connection.call('draw', document, { page, scale, format, region });
      return { ...drawn, scale };
    },
    properties: () => connection.call('properties', document, null),
    text: (firstPage) => connection.call('text', document, { firstPage }),
    attachments: async () =>
      (await connection.call('attachments', document, null)).map((attachment, index) => ({
        ...attachment,
        source: {
          sizeBytes: attachment.sizeBytes,
          read: async (offset, length) =>
            fromBase64(
              (await connection.call('attachmentRange', document, { index, offset, length })).base64,
            ),
        },
      })),
    close: () => connection.detach(document),
  };
}

/** The page is loaded for the first open document, and removed after the last. */
export function createEngine(loadPage: LoadPage): Engine {
  let shared: Connection | undefined;
  const holds = new Set<object>();

  function keepLoaded() {
    const hold = {};
    holds.add(hold);
    return () => {
      holds.delete(hold);
      shared?.endIfUnused();
    };
  }

  const openWith: OpenForRendering = async (source, password, { textOnly = false, signal } = {}) => {
    if (source.sizeBytes === 0) throw damagedFile();
    if (!shared || shared.state === 'ended') shared = new Connection(loadPage, () => holds.size > 0);
    const connection = shared;
    const document = connection.attach(source);
    signal?.addEventListener('abort', () => connection.detach(document));
    try {
      const { pageCount } = await connection.call('open', document, {
        sizeBytes: source.sizeBytes,
        password,
        textOnly,
      });
      if (pageCount < 1) throw damagedFile();
      return renderable(connection, document, pageCount);
    } catch (error) {
      connection.detach(document);
      throw error;
    }
  };

  /** pdf.js tries a password in one encoding only. */
  const open: OpenForRendering = async (source, password, options) => {
    const release = keepLoaded();
    const others = password ? passwordCandidates(password).slice(1) : [];
    const attempt = (candidate: string | undefined): Promise<RenderablePdf> =>
      openWith(source, candidate, options).catch((error: unknown) => {
        if (!(error instanceof PasswordError) || others.length === 0) throw error;
        return attempt(others.shift());
      });
    return attempt(password).finally(release);
  };
  return Object.assign(open, { keepLoaded });
}
