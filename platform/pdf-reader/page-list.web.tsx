import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/pdf-view-limits';
import { palette, space } from '@/constants/theme';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import { clamp } from '@/lib/utils/clamp';

import { PagePicture } from './page-picture.web';
import { watchPinch } from './pinch.web';
import type { PdfReaderProps } from './types';

interface PageListProps extends Pick<PdfReaderProps, 'ref' | 'firstPage' | 'onPage'> {
  pdf: RenderablePdf;
  /** Width over height of the first page, which stands for the pages not yet seen. */
  usualShape: number;
}

const pageNumberOf = (sheet: Element) => Number((sheet as HTMLElement).dataset.page);

/** Every page has its place in the column, and those near the screen have a picture. */
export function PageList({ ref, pdf, usualShape, firstPage, onPage }: PageListProps) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const columnRef = useRef<HTMLDivElement>(null);
  const jumpedTo = useRef<number>(null);
  const [near, setNear] = useState<readonly number[]>([]);
  const [widthPixels, setWidthPixels] = useState(0);

  useImperativeHandle(ref, () => ({
    goToPage(page) {
      const scroller = scrollerRef.current!;
      scroller.scrollTop = (columnRef.current!.children[page - 1] as HTMLElement).offsetTop;
      jumpedTo.current = scroller.scrollTop;
      onPage(page);
    },
  }));

  useEffect(() => {
    const [scroller, column] = [scrollerRef.current!, columnRef.current!];
    scroller.scrollTop = (column.children[firstPage - 1] as HTMLElement | undefined)?.offsetTop ?? 0;
    jumpedTo.current = scroller.scrollTop;

    const nearPages = new Set<number>();
    const sights = new IntersectionObserver(
      (entries) => {
        for (const { target, isIntersecting } of entries) {
          const page = pageNumberOf(target);
          nearPages[isIntersecting ? 'add' : 'delete'](page);
          if (!isIntersecting) continue;
          pdf.geometry(page).then(
            ({ width, height }) => ((target as HTMLElement).style.aspectRatio = `${width / height}`),
            // The page's picture reports this failure.
            () => undefined,
          );
        }
        setNear([...nearPages]);
      },
      { root: scroller, rootMargin: '50% 0px' },
    );
    for (const sheet of Array.from(column.children)) sights.observe(sheet);

    // A screen under another has no width, and keeps its pictures' size.
    const sizes = new ResizeObserver(
      () => column.offsetWidth > 0 && setWidthPixels(column.offsetWidth * window.devicePixelRatio),
    );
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
    });

    return () => {
      sights.disconnect();
      sizes.disconnect();
      listening.abort();
    };
  }, [pdf, firstPage]);

  function reportPage() {
    const { scrollTop, scrollHeight, clientHeight } = scrollerRef.current!;
    if (scrollTop === jumpedTo.current) return;
    jumpedTo.current = null;
    // The line that decides moves down the screen as the column does, so the first and last pages count too.
    const line = (scrollTop * scrollHeight) / Math.max(1, scrollHeight - clientHeight);
    const sheets = Array.from(columnRef.current!.children) as HTMLElement[];
    onPage(pageNumberOf(sheets.findLast((sheet) => sheet.offsetTop <= line) ?? sheets[0]!));
  }

  return (
    <div
      ref={scrollerRef}
      role="region"
      aria-label="Pages"
      tabIndex={0}
      onScroll={reportPage}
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
  touchAction: 'pan-x pan-y',
  backgroundColor: palette.hairline,
} as const;
const COLUMN = { margin: '0 auto' } as const;
const SHEET = { position: 'relative', marginBottom: space.sm, backgroundColor: palette.ground } as const;
