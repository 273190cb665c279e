import { createContext, type RefObject, use, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useHighlights } from '@/components/viewers/find/use-find';
import type { Mark } from '@/lib/find/highlights';
import type { Match } from '@/lib/find/search-document';
import type { ScreenPassage, TextBlock } from '@/lib/formats/word/screen-places';

import { RevealSideways } from './linked-scroll';

/** Where the current match is drawn. */
export interface MatchAnchor {
  match: Match;
  view: View;
  /** As a fraction of the view's height. */
  depth: number;
  revealSideways: ((view: View) => void) | undefined;
}

/** Takes an anchor, and returns the function that withdraws it. */
export const OfferAnchor = createContext<(anchor: MatchAnchor) => () => void>(() => () => {});

/**
 * The matches in `text`, which starts at `offset` in the text of `block`. Give `view` to the View that draws it,
 * so that the list can scroll to the current one. `depthOf` tells how far down that view a character is.
 */
export function useMarks(
  block: TextBlock,
  text: string,
  offset: number,
  depthOf: (character: number) => number,
): { marks: readonly Mark[]; view: RefObject<View | null> } {
  const { marksIn, current } = useHighlights();
  const offerAnchor = use(OfferAnchor);
  const revealSideways = use(RevealSideways);
  const view = useRef<View>(null);

  const passage = (current as Match<ScreenPassage> | undefined)?.passage;
  const blockStart = passage?.starts[passage.blocks.indexOf(block)];
  const start = (blockStart ?? 0) + offset;
  const marks = marksIn(text, blockStart === undefined ? undefined : current?.place, start);
  const character = current && blockStart !== undefined ? current.start - start : -1;
  const depth = character >= 0 && character < text.length ? depthOf(character) : undefined;

  useLayoutEffect(() => {
    if (!current || depth === undefined || !view.current) return;
    return offerAnchor({ match: current, view: view.current, depth, revealSideways });
  }, [current, depth, offerAnchor, revealSideways]);

  return { marks, view };
}
