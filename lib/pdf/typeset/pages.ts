import type { Block, HeaderFooter, Section } from '@/lib/formats/word/model';
import { isEmpty } from '@/lib/formats/word/reading-order';

import { stripsOf } from './blocks';
import type { Canvas } from './canvas';
import { drawStack, heightOf, type Setting, shrunk, type Strip } from './strip';

/** From the paper's edge to a header or footer, and from there to the text. */
const RUNNING_EDGE_PT = 32;
const RUNNING_GAP_PT = 6;
const TALLEST_RUNNING_FIGURE_PT = 72;
/** Of the page's height, for a header or for a footer. */
const MOST_RUNNING_SHARE = 0.22;
/** More lines than this are not moved to the next page just to stay together. */
const LONGEST_KEPT_RUN = 8;

type Resources = Pick<Setting, 'faces' | 'pictures'>;

export function bodySetting({ page }: Section, resources: Resources): Setting {
  const { left, right, top, bottom } = page.marginsPt;
  return { ...resources, width: page.widthPt - left - right, tallestFigure: page.heightPt - top - bottom };
}

export class Page {
  readonly strips: Strip[] = [];
  /** The height left for more strips. */
  room: number;
  private readonly top: number;
  private readonly header: Block[];
  private readonly footer: Block[];

  constructor(
    readonly section: Section,
    private readonly number: number,
    isFirstOfSection: boolean,
    private readonly resources: Resources,
  ) {
    const shown = (running: HeaderFooter) => {
      const blocks =
        (isFirstOfSection && running.first) || (number % 2 === 0 && running.even) || running.default || [];
      return blocks.every(isEmpty) ? [] : blocks;
    };
    this.header = shown(section.header);
    this.footer = shown(section.footer);
    const { heightPt, marginsPt } = section.page;
    const reserved = (blocks: Block[], margin: number) =>
      Math.max(
        margin,
        blocks.length && RUNNING_EDGE_PT + heightOf(this.running(blocks, number)) + RUNNING_GAP_PT,
      );
    this.top = reserved(this.header, marginsPt.top);
    this.room = Math.max(heightPt - this.top - reserved(this.footer, marginsPt.bottom), heightPt / 10);
  }

  put(strip: Strip): void {
    this.strips.push(strip);
    this.room -= strip.height;
  }

  draw(canvas: Canvas, pageCount: number): void {
    const { heightPt, marginsPt } = this.section.page;
    const footer = this.running(this.footer, pageCount);
    drawStack(this.running(this.header, pageCount), canvas, marginsPt.left, RUNNING_EDGE_PT);
    drawStack(this.strips, canvas, marginsPt.left, this.top);
    drawStack(footer, canvas, marginsPt.left, heightPt - RUNNING_EDGE_PT - heightOf(footer));
  }

  private running(blocks: Block[], pages: number): Strip[] {
    const setting = {
      ...bodySetting(this.section, this.resources),
      tallestFigure: TALLEST_RUNNING_FIGURE_PT,
    };
    const strips = [...stripsOf(blocks, { ...setting, numbers: { page: this.number, pages } })];
    const scale = (this.section.page.heightPt * MOST_RUNNING_SHARE) / heightOf(strips);
    return scale < 1 ? [shrunk(strips, scale)] : strips;
  }
}

/** Fills pages with strips. A page is begun only when there is something to put on it. */
export class Paginator {
  readonly pages: Page[] = [];
  private current: Page | undefined;
  private section!: Section;
  private isSectionNew = false;

  constructor(private readonly resources: Resources) {}

  startSection(section: Section): void {
    const isSamePaper = JSON.stringify(section.page) === JSON.stringify(this.current?.section.page);
    if (section.startsPage || !isSamePaper) this.current = undefined;
    this.section = section;
    this.isSectionNew = !this.current;
  }

  add(strip: Strip): void {
    if (strip.role === 'page-break') this.current = undefined;
    else if (strip.role !== 'gap') this.place(strip);
    else if (this.current) this.current.put(strip);
  }

  /** A document with nothing in it is one blank page. */
  finish(): Page[] {
    if (this.pages.length === 0) this.newPage();
    return this.pages;
  }

  private place(strip: Strip): void {
    let isFresh = !this.current;
    let page = this.current ?? this.newPage();
    while (strip.height > page.room) {
      const parts = strip.split?.(page.room);
      if (!parts && isFresh) return page.put(shrunk([strip], Math.max(page.room, 1) / strip.height));
      if (parts) page.put(parts[0]);
      strip = parts?.[1] ?? strip;
      const carried = parts ? [] : keptRun(page);
      page = this.newPage();
      if (carried.length === 0) for (const row of strip.heading ?? []) page.put(row);
      for (const kept of carried) page.put(kept);
      isFresh = true;
    }
    page.put(strip);
  }

  private newPage(): Page {
    this.current = new Page(this.section, this.pages.length + 1, this.isSectionNew, this.resources);
    this.isSectionNew = false;
    this.pages.push(this.current);
    return this.current;
  }
}

/** Takes from the end of a page the strips that must stay with what comes next. */
function keptRun({ strips, section }: Page): Strip[] {
  let start = strips.length;
  for (let index = start - 1; index >= 0 && (strips[index]!.staysWithNext || strips[index]!.role); index--) {
    if (strips[index]!.staysWithNext) start = index;
  }
  const run = strips.slice(start);
  const isMovable = start > 0 && run.length <= LONGEST_KEPT_RUN && heightOf(run) < section.page.heightPt / 5;
  return isMovable ? strips.splice(start) : [];
}
