import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Body, Label } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import type { Mark } from '@/lib/find/highlights';
import type { Match } from '@/lib/find/search-document';
import type { Deck, Frame, Item, Paragraph, Slide } from '@/lib/formats/slides/model';
import { paragraphText, wordsOf } from '@/lib/formats/slides/plain-text';
import { searchedText, type TextPiece } from '@/lib/formats/slides/searched-text';

import { Highlighted } from '../find/highlighted';
import { useHighlights } from '../find/use-find';

export async function* deckPassages(deck: Deck) {
  for (let index = 0; index < deck.slideCount; index++) {
    const { text } = searchedText(await wordsOf(deck, index));
    yield [{ text, place: { kind: 'slide', slide: index + 1 } as const }];
  }
}

/** Gives the matches in a paragraph. Thumbnails lie outside its provider, and have none. */
export const ParagraphMarks = createContext<(paragraph: Paragraph) => readonly Mark[]>(() => []);

const isOnSlide = ({ x, y, width, height }: Frame, deck: Deck) =>
  x < deck.width && y < deck.height && x + width > 0 && y + height > 0;

/** The first paragraphs of text that grows upward may lie above the slide. Wrapped lines are not counted. */
function paragraphsAbove(item: Item): Paragraph[] {
  if (item.kind !== 'text' || item.body.anchor === 'top' || item.frame.rotation !== 0) return [];
  const { frame, body } = item;
  const height = body.paragraphs.reduce((sum, { lineHeight }) => sum + lineHeight, 0);
  let y = frame.y + (frame.height - height) * (body.anchor === 'middle' ? 0.5 : 1);
  return body.paragraphs.filter(({ lineHeight }) => (y += lineHeight) < lineHeight / 2);
}

function sourceOf({ item }: TextPiece): string {
  if (!item) return 'Speaker notes';
  return item.kind === 'chart' || item.kind === 'chart-text' ? 'In the chart' : 'Outside the slide';
}

/** Shows a match that the slide itself does not show as text. */
function MatchCaption({ piece, line }: { piece: TextPiece; line: Match['line'] }) {
  const mark = { start: line.before.length, end: line.before.length + line.text.length, isCurrent: true };
  return (
    <View style={styles.caption}>
      <Label size="xs">{sourceOf(piece)}</Label>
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
  const match = current?.place.kind === 'slide' && current.place.slide === index + 1 ? current : undefined;
  const pieces = match ? searchedText(slide).pieces : [];
  const found = match && pieces.findLast(({ start }) => start <= match.start);
  const above = new Set(match ? slide.items.flatMap(paragraphsAbove) : []);
  const drawn = pieces.filter(
    ({ item, paragraph }) => paragraph && !above.has(paragraph) && isOnSlide(item!.frame, deck),
  );
  const starts = new Map(drawn.map(({ paragraph, start }) => [paragraph, start]));
  const marksOf = (paragraph: Paragraph) =>
    marksIn(
      paragraphText(paragraph),
      starts.has(paragraph) ? match?.place : undefined,
      starts.get(paragraph),
    );
  return (
    <ParagraphMarks value={marksOf}>
      {children}
      {found && !starts.has(found.paragraph) && <MatchCaption piece={found} line={match.line} />}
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
