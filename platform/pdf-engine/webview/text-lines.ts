import { WORD_GAP } from './join-glyphs';

/** A run of text as pdf.js gives it: in reading order within itself, and listed in the order of drawing. */
interface TextRun {
  str: string;
  dir: string;
  transform: [number, number, number, number, number, number];
  width: number;
  height: number;
}

/** The runs from a mark to the next, which holds null, stand for this text. Indic scripts and Thai depend on it. */
interface ActualTextMark {
  actualText: string | null;
}

export type TextItem = TextRun | ActualTextMark;

/** A run measured along its own baseline, so that turned text is treated like upright text. */
interface Span {
  text: string;
  start: number;
  end: number;
  baseline: number;
  size: number;
  isRightToLeft: boolean;
  followsSpace: boolean;
}

/** In font sizes. */
const LINE_SHIFT = 0.6;

const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /(?=\p{L})[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
/** Ligatures, and the positional forms of Hebrew and Arabic letters. Kangxi radicals stand in for ideographs. */
const PRESENTATION_FORMS = /[\u2f00-\u2fd5\ufb00-\ufdff\ufe70-\ufefc]+/g;

function spanOf(
  { str, dir, transform: [a, b, , , x, y], width, height }: TextRun,
  followsSpace: boolean,
): Span {
  const scale = Math.hypot(a, b) || 1;
  const along = (x * a + y * b) / scale;
  const across = (y * a - x * b) / scale;
  const extent =
    dir === 'ttb'
      ? { start: -across, end: height - across, baseline: along, size: width }
      : { start: along, end: along + width, baseline: across, size: height };
  return { text: str, isRightToLeft: dir === 'rtl', followsSpace, ...extent };
}

const areApart = (one: Span, other: Span) =>
  Math.max(other.start - one.end, one.start - other.end) > WORD_GAP * Math.max(one.size, other.size);

/** Writers draw the runs of a Hebrew or Arabic line in any order, so their positions decide. */
function inReadingOrder(line: Span[]): Span[] {
  const lettered = line.filter(({ text }) => LETTER.test(text));
  const balance = lettered.reduce((sum, span) => sum + span.text.length * (span.isRightToLeft ? 1 : -1), 0);
  const isRightToLeft = balance >= 0;
  const ordered: Span[] = [];
  let opposite: Span[] = [];
  let neutral: Span[] = [];
  const flush = () => {
    ordered.push(...opposite.reverse(), ...neutral);
    opposite = [];
    neutral = [];
  };
  for (const span of line.sort((a, b) => (a.start + a.end - b.start - b.end) * (isRightToLeft ? -1 : 1))) {
    const last = opposite.at(-1);
    const isLettered = LETTER.test(span.text);
    // The pieces of one number read from left to right.
    const isInNumber = isRightToLeft && !isLettered && /\d/.test(span.text);
    if (isInNumber && last && !LETTER.test(last.text) && areApart(neutral.at(-1) ?? last, span)) flush();
    if (isInNumber || (isLettered && span.isRightToLeft !== isRightToLeft)) {
      if (opposite.length === 0) flush();
      opposite.push(...neutral.splice(0), span);
    } else {
      neutral.push(span);
      if (isLettered) flush();
    }
  }
  flush();
  return ordered;
}

function lineText(line: Span[]): string {
  const isReordered = line.some((span) => span.isRightToLeft);
  const spans = isReordered ? inReadingOrder(line) : line;
  return spans
    .map((span, index) => {
      const previous = spans[index - 1];
      const isSpaced = previous && ((span.followsSpace && !isReordered) || areApart(previous, span));
      return isSpaced ? ` ${span.text}` : span.text;
    })
    .join('');
}

const isSameLine = (one: Span, other: Span) =>
  Math.abs(one.baseline - other.baseline) <= LINE_SHIFT * Math.max(one.size, other.size);

/** Shadows and imitation bold draw the same text again, slightly moved. */
const isOverprint = (one: Span, other: Span) =>
  one.text === other.text &&
  Math.abs(one.start - other.start) < Math.min(WORD_GAP * one.size, (one.end - one.start) / 2) &&
  Math.abs(one.baseline - other.baseline) < WORD_GAP * one.size;

/** One span that says `text`, in the place of the first line of `spans`. */
function replaced(spans: Span[], text: string): Span[] {
  const [first] = spans;
  if (!first) return [];
  const whole = { ...first, text };
  for (const span of spans.filter((each) => isSameLine(first, each))) {
    whole.start = Math.min(whole.start, span.start);
    whole.end = Math.max(whole.end, span.end);
  }
  whole.isRightToLeft = RIGHT_TO_LEFT_LETTER.test(text);
  return [whole];
}

function spansOf(items: TextItem[]): Span[] {
  const spans: Span[] = [];
  let open: { text: string; from: number } | null = null;
  let followsSpace = false;
  for (const item of items) {
    if ('actualText' in item) {
      if (open) spans.push(...replaced(spans.splice(open.from), open.text));
      open = item.actualText === null ? null : { text: item.actualText, from: spans.length };
    } else if (item.str.trim() === '' && !(open && item.width > 0 && item.height > 0))
      followsSpace ||= item.str !== '';
    else {
      spans.push(spanOf(item, followsSpace));
      followsSpace = false;
    }
  }
  return spans;
}

/** A page's text, with "\n" after each line and one space between words. */
export function joinTextItems(items: TextItem[]): string {
  const lines: Span[][] = [];
  let previous: Span | undefined;
  for (const span of spansOf(items)) {
    if (previous && isOverprint(previous, span)) continue;
    if (previous && isSameLine(previous, span)) lines.at(-1)!.push(span);
    else lines.push([span]);
    previous = span;
  }
  return lines
    .map(lineText)
    .join('\n')
    .replace(/[\0-\b\v-\x1f]/g, '')
    .replace(/ {2,}/g, ' ')
    .replace(PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'));
}
