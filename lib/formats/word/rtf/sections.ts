import type { PageFormat } from '../page-setup';
import { pageSetup, variantsInUse } from '../page-setup';
import type { Block, HeaderFooter, Section } from '../model';
import type { RtfSection } from './formats';

const UNSTATED_PAGE: PageFormat = { width: 612, height: 792, left: 90, right: 90, top: 72, bottom: 72 };
const VARIANTS: Record<string, keyof HeaderFooter> = { f: 'first', l: 'even' };

/** Gathers sections. One that has no header or footer of its own keeps the last. */
export class Sections {
  readonly finished: Section[] = [];
  readonly documentPage = { ...UNSTATED_PAGE };
  hasEvenPages = false;
  format: RtfSection = { page: {}, startsPage: true };
  private readonly named: Record<'header' | 'footer', HeaderFooter> = { header: {}, footer: {} };

  reset(): void {
    this.format = { page: {}, startsPage: true };
  }

  /** `word` is `header` or `footer`, with a letter after it for the first, left or right pages. */
  setHeaderFooter(word: string, blocks: Block[]): void {
    this.named[word.startsWith('header') ? 'header' : 'footer'][VARIANTS[word[6] ?? ''] ?? 'default'] =
      blocks;
  }

  end(blocks: Block[]): void {
    const {
      page,
      startsPage,
      hasTitlePage = false,
      restartsNumbers,
      firstNumber = 1,
      numberFormat,
    } = this.format;
    this.finished.push({
      page: pageSetup({ ...this.documentPage, ...page }),
      startsPage,
      pageNumbers: { start: restartsNumbers ? firstNumber : undefined, format: numberFormat },
      header: variantsInUse(this.named.header, hasTitlePage, this.hasEvenPages),
      footer: variantsInUse(this.named.footer, hasTitlePage, this.hasEvenPages),
      blocks,
    });
  }
}
