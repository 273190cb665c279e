import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/pdf-view-limits';
import { palette, space } from '@/constants/theme';
import { clamp } from '@/lib/utils/clamp';

import { PagePicture } from './page-picture.web';
import { watchPinch } from './pinch.web';
import { createScrollAnchor, type ScrollAnchor } from './scroll-anchor.web';
import type { PdfReaderProps } from './types';
import type { EngineDocument } from './use-engine-document';

const pageNumberOf = (sheet: Element) => Number((sheet as HTMLElement).dataset.page);

/** Every page has its place in the column, and those near the screen have a picture. */
export function PageList({ ref, pdf, usualShape, start, onPosition }: PdfReaderProps & EngineDocument) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const columnRef = useRef<HTMLDivElement>(null);
  const anchorRef = useRef<ScrollAnchor>(null);
  const [{ firstPosition, report }] = useState({ firstPosition: start, report: onPosition });
  const [near, setNear] = useState<readonly number[]>([]);
  const [widthPixels, setWidthPixels] = useState(0);

  useImperativeHandle(ref, () => ({ goToPage: (page) => anchorRef.current!.goTo({ page }) }));

  useEffect(() => {
    const [scroller, column] = [scrollerRef.current!, columnRef.current!];
    const anchor = (anchorRef.current = createScrollAnchor(scroller, column, report));
    anchor.goTo(firstPosition);

    const nearPages = new Set<number>();
    const sights = new IntersectionObserver(
      (entries) => {
        for (const { target, isIntersecting } of entries) {
          const page = pageNumberOf(target);
          nearPages[isIntersecting ? 'add' : 'delete'](page);
          if (!isIntersecting) continue;
          pdf.geometry(page).then(
            ({ width, height }) => {
              anchor.follow();
              (target as HTMLElement).style.aspectRatio = `${width / height}`;
              anchor.follow();
            },
            // The page's picture reports this failure.
            () => undefined,
          );
        }
        setNear([...nearPages]);
      },
      { root: scroller, rootMargin: '50% 0px' },
    );
    for (const sheet of Array.from(column.children)) sights.observe(sheet);

    const sizes = new ResizeObserver(() => {
      anchor.restore();
      // A screen under another has no width, and keeps its pictures' size.
      if (column.offsetWidth > 0) setWidthPixels(column.offsetWidth * window.devicePixelRatio);
    });
    sizes.observe(column);

    const listening = new AbortController();
    let zoom = 1;
    watchPinch(scroller, listening.signal, (factor, around) => {
      const before = column.getBoundingClientRect();
      zoom = clamp(zoom * factor, MIN_ZOOM, MAX_ZOOM);
      column.style.width = `${zoom * 100}%`;
      const after = column.getBoundingClientRect();
      scroller.scrollBy(
        after.x + ((around.x - before.x) * after.width) / before.width - around.x,
        after.y + ((around.y - before.y) * after.height) / before.height - around.y,
      );
      anchor.adopt();
    });

    return () => {
      sights.disconnect();
      sizes.disconnect();
      listening.abort();
    };
  }, [pdf, firstPosition, report]);

  return (
    <div
      ref={scrollerRef}
      role="region"
      aria-label="Pages"
      tabIndex={0}
      onScroll={() => anchorRef.current?.follow()}
      style={SCROLLER}
    >
      <div ref={columnRef} style={COLUMN}>
        {Array.from({ length: pdf.pageCount }, (_, index) => (
          <div key={index} data-page={index + 1} style={{ ...SHEET, aspectRatio: usualShape }}>
            {widthPixels > 0 && near.includes(index + 1) && (
              <PagePicture pdf={pdf} page={index + 1} widthPixels={widthPixels} />
            )}
          </div>
        ))}
      </div>
    </div>
  );
}

const SCROLLER = {
  position: 'absolute',
  inset: 0,
  overflowX: 'auto',
  overflowY: 'scroll',
  overflowAnchor: 'none',
  touchAction: 'pan-x pan-y',
  backgroundColor: palette.hairline,
} as const;
const COLUMN = { margin: '0 auto' } as const;
const SHEET = { position: 'relative', marginBottom: space.sm, backgroundColor: palette.ground } as const;
