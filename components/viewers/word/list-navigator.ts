import type { FlashListRef } from '@shopify/flash-list';
import type { View } from 'react-native';

import type { Match } from '@/lib/find/search-document';
import type { ScreenItem } from '@/lib/formats/word/screen-items';
import type { ListPoint, ScreenPassage } from '@/lib/formats/word/screen-places';

import type { MatchAnchor } from './use-marks';

/** As fractions of the list's height. A match stays high, clear of the keyboard. */
const MATCH_DEPTH = { least: 0.03, usual: 0.25, most: 0.5 };

const boxOf = (view: View) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
  );

/** Scrolls the list to a point or a match. An item's height is known only once it is drawn, so that takes two steps. */
export class ListNavigator {
  private list: FlashListRef<ScreenItem> | null = null;
  private window: View | null = null;
  private anchor: MatchAnchor | undefined;
  /** The move that is under way. A later one, or the user's own scrolling, replaces it. */
  private move: object | undefined;

  readonly attachList = (list: FlashListRef<ScreenItem> | null) => void (this.list = list);
  readonly attachWindow = (view: View | null) => void (this.window = view);
  readonly stop = () => void (this.move = undefined);

  readonly offerAnchor = (anchor: MatchAnchor) => {
    this.anchor = anchor;
    return () => {
      if (this.anchor === anchor) this.anchor = undefined;
    };
  };

  get isMoving(): boolean {
    return this.move !== undefined;
  }

  /** The point at the top of the screen. */
  pointAt(scrollOffset: number): ListPoint | undefined {
    const index = this.list?.getFirstVisibleIndex() ?? -1;
    const layout = index >= 0 ? this.list?.getLayout(index) : undefined;
    if (!this.list || !layout) return undefined;
    return {
      index,
      depth: (scrollOffset - this.list.getFirstItemOffset() - layout.y) / (layout.height || 1),
    };
  }

  async showPoint({ index, depth }: ListPoint): Promise<void> {
    const move = (this.move = {});
    const within = () => depth * (this.list?.getLayout(index)?.height ?? 0);
    // The first line keeps its margin.
    const isTop = index === 0 && depth === 0;
    if (!isTop) await this.list?.scrollToIndex({ index, viewOffset: within(), animated: false });
    if (this.move !== move) return;
    this.scrollTo(isTop ? 0 : this.topOf(index) + within());
    this.stop();
  }

  /** Resolves to the scroll offset that it ends at, unless it was replaced. */
  async showMatch(match: Match<ScreenPassage>): Promise<number | undefined> {
    const move = (this.move = {});
    const { itemIndex: index } = match.passage;
    let depth = await this.depthOnScreen(match);
    if (this.move === move && (depth === undefined || Math.abs(depth) > 1)) {
      const viewOffset =
        (this.anchor?.match === match ? this.anchor.depth : 0) * (this.list?.getLayout(index)?.height ?? 0);
      await this.list?.scrollToIndex({
        index,
        viewOffset: viewOffset - MATCH_DEPTH.usual * this.height,
        animated: false,
      });
      depth = await this.depthOnScreen(match);
    }
    if (this.move !== move || !this.list) return undefined;
    let offset = this.list.getAbsoluteLastScrollOffset();
    if (depth !== undefined && (depth < MATCH_DEPTH.least || depth > MATCH_DEPTH.most)) {
      offset = Math.max(0, offset + (depth - MATCH_DEPTH.usual) * this.height);
      this.scrollTo(offset);
    }
    this.anchor?.revealSideways?.(this.anchor.view);
    this.stop();
    return offset;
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
