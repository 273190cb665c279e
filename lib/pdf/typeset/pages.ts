import type { Block, HeaderFooter, Section } from '@/lib/formats/word/model';
import { isEmpty } from '@/lib/formats/word/reading-order';

import { fragmentsOf } from './blocks';
import type { Canvas } from './canvas';
import {
  type DocumentResources,
  drawStack,
  heightOf,
  type LayoutContext,
  shrunk,
  type Fragment,
} from './fragment';

/** From the paper's edge to a header or footer, and from there to the text. */
const HEADER_EDGE_PT = 32;
const HEADER_GAP_PT = 6;
const MAX_HEADER_FIGURE_PT = 72;
/** Of the page's height, for a header or for a footer. */
const MAX_HEADER_SHARE = 0.22;
/** More lines than this are not moved to the next page just to stay together. */
const LONGEST_KEPT_RUN = 8;

export function bodyContext({ page }: Section, resources: DocumentResources): LayoutContext {
  const { left, right, top, bottom } = page.marginsPt;
  return { ...resources, width: page.widthPt - left - right, maxFigureHeight: page.heightPt - top - bottom };
}

export class Page {
  readonly fragments: Fragment[] = [];
  /** The height left for more fragments. */
  room: number;
  private readonly top: number;
  private readonly header: Block[];
  private readonly footer: Block[];

  constructor(
    readonly section: Section,
    /** As printed, which a section may restart. */
    private readonly number: number,
    isFirstOfSection: boolean,
    private readonly resources: DocumentResources,
  ) {
    const shown = (variants: HeaderFooter) => {
      const blocks =
        (isFirstOfSection && variants.first) || (number % 2 === 0 && variants.even) || variants.default || [];
      return blocks.every(isEmpty) ? [] : blocks;
    };
    this.header = shown(section.header);
    this.footer = shown(section.footer);
    const { heightPt, marginsPt } = section.page;
    const reserved = (blocks: Block[], margin: number) =>
      Math.max(
        margin,
        blocks.length && HEADER_EDGE_PT + heightOf(this.headerFragments(blocks, number)) + HEADER_GAP_PT,
      );
    this.top = reserved(this.header, marginsPt.top);
    this.room = Math.max(heightPt - this.top - reserved(this.footer, marginsPt.bottom), heightPt / 10);
  }

  put(fragment: Fragment): void {
    this.fragments.push(fragment);
    this.room -= fragment.height;
  }

  draw(canvas: Canvas, pageCount: number): void {
    const { heightPt, marginsPt } = this.section.page;
    const footer = this.headerFragments(this.footer, pageCount);
    drawStack(this.headerFragments(this.header, pageCount), canvas, marginsPt.left, HEADER_EDGE_PT);
    drawStack(this.fragments, canvas, marginsPt.left, this.top);
    drawStack(footer, canvas, marginsPt.left, heightPt - HEADER_EDGE_PT - heightOf(footer));
  }

  /** Lays out a header or a footer. */
  private headerFragments(blocks: Block[], pages: number): Fragment[] {
    const context = {
      ...bodyContext(this.section, this.resources),
      maxFigureHeight: MAX_HEADER_FIGURE_PT,
    };
    const pageNumbers = { page: this.number, pages, format: this.section.pageNumbers?.format };
    const fragments = [...fragmentsOf(blocks, { ...context, pageNumbers })];
    const scale = (this.section.page.heightPt * MAX_HEADER_SHARE) / heightOf(fragments);
    return scale < 1 ? [shrunk(fragments, scale)] : fragments;
  }
}

/** Fills pages with fragments. A page is begun only when there is something to put on it. */
export class Paginator {
  readonly pages: Page[] = [];
  private current: Page | undefined;
  private section!: Section;
  private isSectionNew = false;
  private nextNumber = 1;

  constructor(private readonly resources: DocumentResources) {}

  startSection(section: Section): void {
    const isSamePaper = JSON.stringify(section.page) === JSON.stringify(this.current?.section.page);
    if (section.startsPage || !isSamePaper) this.current = undefined;
    this.section = section;
    this.isSectionNew = !this.current;
    const start = section.pageNumbers?.start;
    // A section that starts in the middle of a page counts that page as its first.
    if (start !== undefined) this.nextNumber = this.current ? start + 1 : start;
  }

  add(fragment: Fragment): void {
    if (fragment.role === 'page-break') this.current = undefined;
    else if (fragment.role !== 'gap') this.place(fragment);
    else if (this.current) this.current.put(fragment);
  }

  /** A document with nothing in it is one blank page. */
  finish(): Page[] {
    if (this.pages.length === 0) this.newPage();
    return this.pages;
  }

  private place(fragment: Fragment): void {
    let isFresh = !this.current;
    let page = this.current ?? this.newPage();
    while (fragment.height > page.room) {
      const parts = fragment.split?.(page.room);
      if (!parts && isFresh) return page.put(shrunk([fragment], Math.max(page.room, 1) / fragment.height));
      if (parts) page.put(parts[0]);
      fragment = parts?.[1] ?? fragment;
      const carried = parts ? [] : keptRun(page);
      page = this.newPage();
      if (carried.length === 0) for (const row of fragment.heading ?? []) page.put(row);
      for (const kept of carried) page.put(kept);
      isFresh = true;
    }
    page.put(fragment);
  }

  private newPage(): Page {
    this.current = new Page(this.section, this.nextNumber++, this.isSectionNew, this.resources);
    this.isSectionNew = false;
    this.pages.push(this.current);
    return this.current;
  }
}

/** Takes from the end of a page the fragments that must stay with what comes next. */
function keptRun({ fragments, section }: Page): Fragment[] {
  let start = fragments.length;
  for (
    let index = start - 1;
    index >= 0 && (fragments[index]!.keepsWithNext || fragments[index]!.role);
    index--
  ) {
    if (fragments[index]!.keepsWithNext) start = index;
  }
  const run = fragments.slice(start);
  const isMovable = start > 0 && run.length <= LONGEST_KEPT_RUN && heightOf(run) < section.page.heightPt / 5;
  return isMovable ? fragments.splice(start) : [];
}
