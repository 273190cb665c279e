import type { FlashListRef } from '@shopify/flash-list';
import type { View } from 'react-native';

import type { Match } from '@/lib/find/search-document';
import type { ScreenItem } from '@/lib/formats/word/screen-items';
import type { ListPoint, ScreenPassage } from '@/lib/formats/word/screen-places';

import type { MatchAnchor } from './use-marks';

/** As fractions of the list's height. A match stays high, clear of the keyboard. */
const MATCH_DEPTH = { least: 0.03, usual: 0.25, most: 0.5 };

const MOST_STEPS = 4;
/** Long enough for a scroll to be reported, and for the list to draw what it brought into sight. */
const SETTLE_MS = 120;

const settled = () => new Promise((resolve) => setTimeout(resolve, SETTLE_MS));

const boxOf = (view: View) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );

/**
 * Holds what the reader is looking at, and scrolls the list to it. An item's height is known only once it is
 * drawn, and drawing may move it, so that takes a few steps.
 */
export class ListNavigator {
  /** At the top of the screen, or the start of the item that has the match. */
  point: ListPoint;
  /** The last match shown, until the reader scrolls away from it. */
  private match: Match | undefined;
  private restingOffset = -Infinity;
  private list: FlashListRef<ScreenItem> | null = null;
  private window: View | null = null;
  private anchor: MatchAnchor | undefined;
  /** The move that is under way. A later one, or a drag, replaces it. */
  private move: object | undefined;

  constructor(point: ListPoint) {
    this.point = point;
  }

  /** Brings a list that has just been laid out to the match or point. Returns the function that lets go of it. */
  drive(list: FlashListRef<ScreenItem>): () => void {
    this.list = list;
    void this.restore();
    return () => void (this.list = null);
  }

  attachWindow(view: View | null): void {
    this.window = view;
  }

  stop(): void {
    this.move = undefined;
  }

  readonly offerAnchor = (anchor: MatchAnchor) => {
    this.anchor = anchor;
    return () => {
      if (this.anchor === anchor) this.anchor = undefined;
    };
  };

  /** Takes the point at the top of the screen, and returns true, if it was the reader who scrolled there. */
  follow(offset: number): boolean {
    const index = this.list?.getFirstVisibleIndex() ?? -1;
    const height = index >= 0 && this.list?.getLayout(index)?.height;
    if (!height || this.move || Math.abs(offset - this.restingOffset) <= 1) return false;
    this.point = { index, depth: Math.max((offset - this.topOf(index)) / height, 0) };
    this.match = undefined;
    this.restingOffset = offset;
    return true;
  }

  goTo(match: Match<ScreenPassage>): void {
    this.match = match;
    this.point = { index: match.passage.itemIndex, depth: 0 };
    void this.restore();
  }

  private async restore(): Promise<void> {
    const move = (this.move = {});
    const isCurrent = () => this.move === move && this.list !== null;
    await (this.match ? this.showMatch(this.match, isCurrent) : this.showPoint(isCurrent));
    if (!isCurrent()) return;
    this.restingOffset = this.list!.getAbsoluteLastScrollOffset();
    this.stop();
  }

  private async showPoint(isCurrent: () => boolean): Promise<void> {
    const { index, depth } = this.point;
    // The first line keeps its margin.
    if (index === 0 && depth === 0) return this.scrollTo(0);
    await this.list?.scrollToIndex({ index, viewOffset: depth * this.heightOf(index), animated: false });
    if (isCurrent()) this.scrollTo(this.topOf(index) + depth * this.heightOf(index));
    await settled();
  }

  private async showMatch(match: Match, isCurrent: () => boolean): Promise<void> {
    const { index } = this.point;
    for (let step = 0; step < MOST_STEPS; step++) {
      const depth = await this.depthOnScreen(match);
      if (!isCurrent()) return;
      if (depth === undefined) {
        await this.list!.scrollToIndex({
          index,
          viewOffset: -MATCH_DEPTH.usual * this.height,
          animated: false,
        });
        continue;
      }
      this.anchor?.revealSideways?.(this.anchor.view);
      const isInSight = depth >= MATCH_DEPTH.least && depth <= MATCH_DEPTH.most;
      if (isInSight && step > 0) return;
      const offset = this.list!.getAbsoluteLastScrollOffset();
      if (!isInSight) this.scrollTo(Math.max(0, offset + (depth - MATCH_DEPTH.usual) * this.height));
      await settled();
    }
  }

  private heightOf(index: number): number {
    return this.list?.getLayout(index)?.height ?? 0;
  }

  private get height(): number {
    return this.list?.getWindowSize().height || 1;
  }

  private topOf(index: number): number {
    return (this.list?.getFirstItemOffset() ?? 0) + (this.list?.getLayout(index)?.y ?? 0);
  }

  private scrollTo(offset: number): void {
    this.list?.scrollToOffset({ offset, animated: false });
  }

  /** As a fraction of the list's height. Undefined while the match's item is not drawn. */
  private async depthOnScreen(match: Match): Promise<number | undefined> {
    const { anchor, window } = this;
    if (anchor?.match !== match || !window) return undefined;
    const [own, outer] = await Promise.all([boxOf(anchor.view), boxOf(window)]);
    return (own.top + own.height * anchor.depth - outer.top) / this.height;
  }
}
