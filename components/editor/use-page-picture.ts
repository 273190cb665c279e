import { useEffect, useState } from 'react';

import { pictureChanges, type Change } from '@/lib/editor-state/changes';
import type { PageFrame } from '@/lib/editor-state/page-frame';
import { memorySource } from '@/lib/files/file-system';
import type { EditOp } from '@/lib/pdf/edit/edit-op';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import type { Region } from '@/lib/pdf/engine/protocol';
import { cancelled } from '@/lib/utils/errors';
import { openSourceForRendering } from '@/platform/pdf-engine';
import { showError } from '@/stores/notices';

import type { EditSession } from './use-edit-session';

interface PageSource {
  pdf: RenderablePdf;
  page: number;
}

/**
 * What to draw a page from: the file, or, once its text, fields or saved annotations were changed, the page as
 * saving would leave it. Null while that is being made.
 */
export function usePageSource(session: EditSession, page: number, changes: readonly Change[]) {
  // Compared as JSON, so that a new stroke or a moved signature does not redraw the page.
  const opsText = JSON.stringify(pictureChanges(page, changes));
  const [made, setMade] = useState<{ source: PageSource; opsText: string }>();

  useEffect(() => {
    const ops = JSON.parse(opsText) as EditOp[];
    let isWanted = true;
    let preview: RenderablePdf | undefined;
    async function make(): Promise<PageSource> {
      if (ops.length === 0) return { pdf: session.original, page };
      const bytes = await session.editable.previewPage(page, ops);
      if (!isWanted) throw cancelled();
      preview = await openSourceForRendering(memorySource(bytes));
      return { pdf: preview, page: 1 };
    }
    make().then((source) => (isWanted ? setMade({ source, opsText }) : preview?.close()), showError);
    return () => {
      isWanted = false;
      preview?.close();
    };
  }, [session, page, opsText]);

  return made?.opsText === opsText ? made.source : null;
}

export interface Picture {
  source: PageSource;
  dataUri: string;
  /** In shown coordinates. */
  region: Region;
  /** Pixels for each of the page's units. */
  scale: number;
}

/** The last picture stays until the next is ready. */
export function usePagePicture(
  source: PageSource | null,
  { pointsPerUnit }: PageFrame,
  region: Region | null,
  scale: number,
  delayMs: number,
) {
  const [picture, setPicture] = useState<Picture>();
  const { x, y, width, height } = region ?? { x: 0, y: 0, width: 0, height: 0 };

  useEffect(() => {
    if (!source || width <= 0 || height <= 0) return;
    let isWanted = true;
    const timer = setTimeout(() => {
      const unit = pointsPerUnit;
      const inPoints = { x: x * unit, y: y * unit, width: width * unit, height: height * unit };
      source.pdf
        .render(source.page, { scale: scale / unit, format: 'jpg', region: inPoints })
        .then(({ dataUri }) => {
          if (isWanted) setPicture({ source, dataUri, region: { x, y, width, height }, scale });
        }, showError);
    }, delayMs);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [source, pointsPerUnit, x, y, width, height, scale, delayMs]);

  return picture;
}
