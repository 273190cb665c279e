import { fromBase64 } from '@exodus/bytes/base64.js';

import { MAX_RENDER_PIXELS, MAX_RENDER_SIDE } from '@/constants/pdf-view-limits';
import { damagedFile } from '@/lib/utils/errors';

import type { ByteSource } from '../../files/file-system';
import { Connection, type LoadPage } from './connection';
import type { ImageFormat, PageGeometry, Region } from './protocol';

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
  /** Unfinished calls fail as `cancelled`. */
  close(): void;
}

/** Fails with a PasswordError if the password is missing or wrong. */
export type OpenForRendering = (source: ByteSource, password?: string) => Promise<RenderablePdf>;

export const imageBytes = ({ dataUri }: PageImage) => fromBase64(dataUri.slice(dataUri.indexOf(',') + 1));

const largestScale = ({ width, height }: Region) =>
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
    close: () => connection.detach(document),
  };
}

/** The page is loaded for the first open document, and removed after the last. */
export function createEngine(loadPage: LoadPage): OpenForRendering {
  let shared: Connection | undefined;

  return async (source, password) => {
    if (source.sizeBytes === 0) throw damagedFile();
    if (!shared || shared.state === 'ended') shared = new Connection(loadPage);
    const connection = shared;
    const document = connection.attach(source);
    try {
      const { pageCount } = await connection.call('open', document, {
        sizeBytes: source.sizeBytes,
        password,
      });
      if (pageCount < 1) throw damagedFile();
      return renderable(connection, document, pageCount);
    } catch (error) {
      connection.detach(document);
      throw error;
    }
  };
}
