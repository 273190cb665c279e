import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';

import { type OfficeRecord, ofType, uint32At } from '@/lib/formats/ole/records';
import { clamp } from '@/lib/utils/clamp';

import { ListCounter } from '../list-counter';
import type { Paragraph, Run } from '../model';
import { bulletSign, DEFAULT_TAB_INTERVAL, markerRun, shownText, singleLineHeight } from '../text-layout';
import { SCHEME, textColor } from './colors';
import { TYPE, UNITS_PER_POINT } from './records';
import type { Scope } from './scope';
import {
  type CharacterStyle,
  type Numbering,
  type ParagraphStyle,
  readNumberings,
  readRuler,
  readTextRuns,
  TEXT_TYPE,
} from './text-styles';

const ALIGNMENTS = ['left', 'center', 'right', 'justify', 'justify', 'justify', 'justify'] as const;

export function textTypeOf(records: OfficeRecord[]): number {
  const header = ofType(records, TYPE.textHeaderAtom);
  return header ? uint32At(header, 0) : TEXT_TYPE.other;
}

export function storedText(records: OfficeRecord[]): string {
  const narrow = ofType(records, TYPE.textBytesAtom)?.body;
  if (narrow) return isomorphicDecode(narrow);
  const wide = ofType(records, TYPE.textCharsAtom)?.body;
  return wide ? utf16toStringLoose(wide.subarray(0, wide.length & ~1), 'uint8-le') : '';
}

/** Gives the run that covers an offset. Offsets must not go back. */
function runFinder<Covering extends { end: number }>(runs: Covering[]) {
  let index = 0;
  return (offset: number): Covering | undefined => {
    while (index < runs.length && runs[index]!.end <= offset) index++;
    return runs[index];
  };
}

function runOf(text: string, style: CharacterStyle, { fonts, scheme }: Scope): Run {
  const font = fonts[style.font ?? 0] ?? '';
  const rise = style.rise ?? 0;
  return {
    text: shownText(
      text.replace(/\v/g, '\n').replace(/[\0-\b\f-\x1f]/g, ''),
      font,
      fonts[style.symbolFont ?? -1],
    ),
    size: clamp(style.size ?? 18, 1, 4000),
    color: textColor(style.color, scheme) ?? scheme[SCHEME.text]!,
    highlight: null,
    font,
    bold: Boolean(style.bold),
    italic: Boolean(style.italic),
    underline: Boolean(style.underline),
    strike: false,
    capitals: false,
    shift: rise > 0 ? 'super' : rise < 0 ? 'sub' : null,
  };
}

function paragraphOf(runs: Run[], marker: Run | null, style: ParagraphStyle): Paragraph {
  const line = singleLineHeight(runs);
  // A percentage of the line, or below zero a length.
  const spacing = (value = 0) => (value < 0 ? -value / UNITS_PER_POINT : (line * value) / 100);
  const points = (units = 0) => Math.max(0, units / UNITS_PER_POINT);
  return {
    runs,
    marker,
    align: ALIGNMENTS[style.alignment ?? 0] ?? 'left',
    isRightToLeft: style.direction === 1,
    indent: points(style.textIndent),
    firstIndent: points(style.firstIndent),
    lineHeight: spacing(style.lineSpacing) || line,
    spaceBefore: spacing(style.spaceBefore),
    spaceAfter: spacing(style.spaceAfter),
    tabStops: style.tabStops ?? [],
    tabInterval: points(style.tabInterval) || DEFAULT_TAB_INTERVAL,
  };
}

function markerOf(first: Run, number: string | undefined, style: ParagraphStyle, scope: Scope): Run {
  const font = style.hasBulletFont ? scope.fonts[style.bulletFont ?? -1] : first.font;
  const text = number ?? bulletSign(String.fromCharCode(bulletCode(style.bulletCharacter)), font);
  const percent = style.hasBulletSize ? (style.bulletSize ?? 0) : 0;
  const color = style.hasBulletColor ? textColor(style.bulletColor, scope.scheme) : undefined;
  return markerRun(first, text, percent > 0 ? percent / 100 : 1, color);
}

/** No character, or a control character, stands for the usual bullet. */
const bulletCode = (code = 0) => (code < 0x20 ? 0x2022 : code);

/** Turns one text box's records, from its TextHeaderAtom on, into paragraphs. */
export function readParagraphs(records: OfficeRecord[], scope: Scope): Paragraph[] {
  const text = storedText(records);
  if (text.trim() === '') return [];
  const levels = scope.textStyles(textTypeOf(records));
  const ruler = readRuler(ofType(records, TYPE.textRulerAtom));
  const numberings = readNumberings(ofType(records, TYPE.styleTextProp9Atom));
  const stored = readTextRuns(ofType(records, TYPE.styleTextPropAtom), text.length);
  const paragraphAt = runFinder(stored.paragraphs);
  const charactersAt = runFinder(stored.characters);
  const linkAt = runFinder(
    records
      .filter(({ type }) => type === TYPE.textInteractiveInfoAtom)
      .map((link) => ({ start: uint32At(link, 0), end: uint32At(link, 4) }))
      .sort((a, b) => a.end - b.end),
  );
  const fields = new Map(
    records
      .filter(({ type }) => scope.fields.has(type))
      .map((field) => [uint32At(field, 0), scope.fields.get(field.type)!]),
  );

  function runsBetween(start: number, end: number, inherited: CharacterStyle): Run[] {
    const runs: Run[] = [];
    let at = start;
    do {
      const [characters, link] = [charactersAt(at), linkAt(at)];
      const isLink = link !== undefined && link.start <= at;
      const stop = Math.min(end, characters?.end ?? end, (isLink ? link.end : link?.start) ?? end);
      const from = at;
      const piece = text
        .slice(from, stop)
        .replace(/\*/g, (star, offset: number) => fields.get(from + offset) ?? star);
      const run = runOf(piece, { ...inherited, ...characters?.style }, scope);
      runs.push(isLink ? { ...run, underline: true, color: scope.scheme[SCHEME.link]! } : run);
      scope.budget.spend('runs', piece.split('\v').length);
      at = stop;
    } while (at < end);
    return runs;
  }

  const paragraphs: Paragraph[] = [];
  const counter = new ListCounter();
  for (let start = 0, end = 0; start <= text.length; start = end + 1) {
    end = text.indexOf('\r', start);
    if (end < 0) end = text.length;
    const { level = 0, style: own } = paragraphAt(start) ?? {};
    const style = { ...levels[level]!.paragraph, ...ruler[level], ...own };
    const numbering: Numbering | undefined = numberings[charactersAt(start)?.style.numberingIndex ?? 0];
    const runs = runsBetween(start, end, levels[level]!.character);
    const isMarked = Boolean(style.hasBullet) && runs.some((run) => run.text.trim() !== '');
    const number = isMarked && numbering ? counter.next(level, numbering.scheme, numbering.start) : undefined;
    if (number === undefined && end > start) counter.end(level);
    paragraphs.push(paragraphOf(runs, isMarked ? markerOf(runs[0]!, number, style, scope) : null, style));
  }
  return paragraphs;
}
