import { bulletText, unicodeText } from '@/lib/formats/typography/symbols';
import { clamp } from '@/lib/utils/clamp';

import { withSidesSwapped } from './frames';
import type { Color, Edges, Frame, Run, TextBody, TextItem } from './model';

const SINGLE_SPACING = 1.2;
export const DEFAULT_TAB_INTERVAL = 72;

export const singleLineHeight = (runs: Run[]) =>
  SINGLE_SPACING * runs.reduce((largest, { size }) => Math.max(largest, size), 0);

/** Signs in the private use area are those of the run's symbol font. */
export const shownText = (text: string, font: string, symbolFont = font) =>
  unicodeText(
    text.replace(/[\uf020-\uf0ff]+/g, (signs) => unicodeText(signs, symbolFont)),
    font,
  );

/** The usual bullets of Zapf Dingbats, which old decks name Monotype Sorts. */
const DINGBAT_BULLETS = new Map(
  Object.entries({
    l: '●',
    m: '○',
    n: '■',
    o: '□',
    q: '□',
    r: '□',
    s: '▲',
    u: '◆',
    v: '❖',
    3: '✓',
    4: '✓',
    ä: '➤',
  }),
);

/** What a bullet's character looks like in its font. */
export function bulletSign(character: string, font = ''): string {
  if (!/sorts|dingbats/i.test(font) || /[\u0100-\uefff]/.test(character)) return bulletText(character, font);
  return DINGBAT_BULLETS.get(String.fromCharCode(character.charCodeAt(0) & 0xff)) ?? '•';
}

/** A bullet or number takes after the first run of its paragraph. */
export const markerRun = (first: Run, text: string, scale = 1, color: Color = first.color): Run => ({
  ...first,
  text,
  size: first.size * clamp(scale, 0.25, 1.2),
  color,
  highlight: null,
  underline: false,
  strike: false,
  capitals: false,
  shift: null,
});

/** Lines in one type, centred in their box. */
export function labelBody(
  lines: string[],
  type: Pick<Run, 'font' | 'color' | 'size'> & Partial<Run>,
): TextBody {
  const plain = {
    highlight: null,
    bold: false,
    italic: false,
    underline: false,
    strike: false,
    capitals: false,
  };
  const size = clamp(type.size, 1, 4000);
  return {
    paragraphs: lines.map((text) => ({
      runs: [{ ...plain, shift: null, ...type, size, text }],
      marker: null,
      align: 'center',
      isRightToLeft: false,
      indent: 0,
      firstIndent: 0,
      lineHeight: size * SINGLE_SPACING,
      spaceBefore: 0,
      spaceAfter: 0,
      tabStops: [],
      tabInterval: DEFAULT_TAB_INTERVAL,
    })),
    insets: { left: 0, top: 0, right: 0, bottom: 0 },
    anchor: 'middle',
    wraps: true,
    shrinksToFit: false,
    columnCount: 1,
  };
}

/** Text turns with its shape and by `turn` inside it, but is never mirrored. The shape adds `margins`. */
export function placeText(
  body: TextBody,
  role: TextItem['role'],
  frame: Frame,
  margins: Partial<Edges>,
  turn: number,
): TextItem {
  const quarters = Math.round(turn / 90) & 3;
  const { left = 0, top = 0, right = 0, bottom = 0 } = margins;
  const [before, after] = frame.flipH === frame.flipV ? [left, right] : [right, left];
  const { insets } = body;
  const sides = [insets.left + before, insets.top + top, insets.right + after, insets.bottom + bottom];
  const side = (index: number) => sides[(index + quarters) % 4]!;
  return {
    kind: 'text',
    role,
    frame: {
      ...(quarters % 2 ? withSidesSwapped(frame) : frame),
      rotation: frame.rotation + turn + (frame.flipV ? 180 : 0),
      flipH: false,
      flipV: false,
    },
    body: { ...body, insets: { left: side(0), top: side(1), right: side(2), bottom: side(3) } },
  };
}
