import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Body, Label } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import type { Passage } from '@/lib/extract/passage';
import type { Mark } from '@/lib/find/highlights';
import type { Match } from '@/lib/find/search-document';
import type { Deck, Frame, Paragraph, Slide } from '@/lib/formats/slides/model';
import { type SlidePassage, slidePassages } from '@/lib/formats/slides/passages';
import { paragraphText, wordsOf } from '@/lib/formats/slides/plain-text';

import { Highlighted } from '../find/highlighted';
import { useHighlights } from '../find/use-find';

/** `ordinal` is an index into its slide's passages. */
type DeckPassage = Passage & { place: { kind: 'slide'; slide: number }; ordinal: number };

export async function* deckPassages(deck: Deck): AsyncGenerator<DeckPassage[]> {
  for (let index = 0; index < deck.slideCount; index++) {
    const place = { kind: 'slide', slide: index + 1 } as const;
    yield slidePassages(await wordsOf(deck, index)).map(({ text }, ordinal) => ({ text, place, ordinal }));
  }
}

/** Gives the matches in a paragraph. Thumbnails lie outside its provider, and have none. */
export const ParagraphMarks = createContext<(paragraph: Paragraph) => readonly Mark[]>(() => []);

const isOnSlide = ({ x, y, width, height }: Frame, deck: Deck) =>
  x < deck.width && y < deck.height && x + width > 0 && y + height > 0;

function sourceOf({ item }: SlidePassage): string {
  if (!item) return 'Speaker notes';
  return item.kind === 'chart' ? 'In the chart' : 'Outside the slide';
}

/** Shows a match that the slide itself does not show as text. */
function MatchCaption({ passage, line }: { passage: SlidePassage; line: Match['line'] }) {
  const mark = { start: line.before.length, end: line.before.length + line.text.length, isCurrent: true };
  return (
    <View style={styles.caption}>
      <Label size="xs">{sourceOf(passage)}</Label>
      <Body size="sm" numberOfLines={3}>
        <Highlighted
          text={`${line.before}${line.text}${line.after}`.replace(/\t/g, '\u2003')}
          marks={[mark]}
        />
      </Body>
    </View>
  );
}

interface SlideMatchesProps {
  deck: Deck;
  slide: Slide;
  index: number;
  children: ReactNode;
}

/** Highlights Find's matches in the slide that it wraps. */
export function SlideMatches({ deck, slide, index, children }: SlideMatchesProps) {
  const { marksIn, current } = useHighlights();
  const match = current as Match<DeckPassage> | undefined;
  const found = match?.place.slide === index + 1 ? slidePassages(slide)[match.passage.ordinal] : undefined;
  const drawn = found?.item && isOnSlide(found.item.frame, deck) ? found.paragraph : undefined;
  const marksOf = (paragraph: Paragraph) =>
    marksIn(paragraphText(paragraph), paragraph === drawn ? match?.place : undefined);
  return (
    <ParagraphMarks value={marksOf}>
      {children}
      {match && found && !drawn && <MatchCaption passage={found} line={match.line} />}
    </ParagraphMarks>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: border.thin,
    borderColor: palette.blue,
    backgroundColor: palette.ground,
  },
});
