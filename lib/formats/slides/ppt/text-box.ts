import { EMUS_PER_POINT } from '@/lib/formats/drawingml/text';
import { textWidth } from '@/lib/formats/drawingml/text-width';
import { ART, PROPERTY } from '@/lib/formats/ole/office-art';
import { endedText, type OfficeRecord, ofType, recordsIn, uint32At } from '@/lib/formats/ole/records';

import { flatColor } from '../fills';
import type { Edges, Frame, TextBody, TextItem } from '../model';
import { paragraphText } from '../plain-text';
import { labelBody, placeText } from '../text-layout';
import { SCHEME } from './colors';
import { readFill, readStroke } from './fills';
import { isFooter } from './footers';
import { laterRecord, TYPE } from './records';
import type { Scope } from './scope';
import type { Shape } from './shape';
import { readParagraphs, textTypeOf } from './text';
import { TEXT_TYPE } from './text-styles';

const TEXT = {
  left: 0x81,
  top: 0x82,
  right: 0x83,
  bottom: 0x84,
  wrap: 0x85,
  anchor: 0x87,
  flow: 0x88,
  quarterTurns: 0x89,
};
const WORD_ART = { font: 0xc5, flags: 0xff, isBold: 0x20, isItalic: 0x10 };
const NO_WRAP = 2;
/** By their stored numbers. */
const ANCHORS = [
  'top',
  'middle',
  'bottom',
  'top',
  'middle',
  'bottom',
  'top',
  'bottom',
  'top',
  'bottom',
] as const;
const CENTRED_ANCHORS = [3, 4, 5, 8, 9];
const FLOW_TURNS = [0, 90, 270, 90, 0, 90];
const TITLE_TYPES: number[] = [TEXT_TYPE.title, TEXT_TYPE.centredTitle];

/** The records of a shape's text, wherever they are stored. */
function textRecords(shape: Shape, { outline }: Scope): OfficeRecord[] {
  const own = recordsIn(shape.record(ART.clientTextbox));
  if (own.length === 0) return own;
  const reference = ofType(own, TYPE.outlineTextRefAtom);
  const numbering = laterRecord(shape.record(ART.clientData), TYPE.styleTextProp9Atom);
  return own.concat((reference && outline[uint32At(reference, 0)]) ?? [], numbering ?? []);
}

/** Null for a shape without words. */
export function readTextBody(
  shape: Shape,
  scope: Scope,
  records = textRecords(shape, scope),
): TextBody | null {
  const paragraphs = readParagraphs(records, scope);
  if (!paragraphs.some((paragraph) => paragraphText(paragraph).trim() !== '')) return null;
  const inset = (id: number, initial: number) =>
    (shape.value(id) ?? initial * EMUS_PER_POINT) / EMUS_PER_POINT;
  const anchor = shape.value(TEXT.anchor) ?? 0;
  const wraps = shape.value(TEXT.wrap) !== NO_WRAP;
  // A centred anchor centres the text as a block, which for one line is to centre the line.
  if (CENTRED_ANCHORS.includes(anchor) && paragraphs.length === 1) paragraphs[0]!.align = 'center';
  return {
    paragraphs,
    insets: {
      left: inset(TEXT.left, 7.2),
      top: inset(TEXT.top, 3.6),
      right: inset(TEXT.right, 7.2),
      bottom: inset(TEXT.bottom, 3.6),
    },
    anchor: ANCHORS[anchor] ?? 'top',
    wraps,
    shrinksToFit: false,
    columnCount: 1,
  };
}

const roleOf = (shape: Shape, scope: Scope) => (scope.isTemplate || isFooter(shape) ? 'footer' : 'body');

/** Gives a way to place the shape's text once its outline is known. Null for a shape without words. */
export function readShapeText(shape: Shape, scope: Scope) {
  const records = textRecords(shape, scope);
  const body = readTextBody(shape, scope, records);
  if (!body) return null;
  const role =
    TITLE_TYPES.includes(textTypeOf(records)) && !scope.isTemplate ? 'title' : roleOf(shape, scope);
  const turn =
    (FLOW_TURNS[shape.value(TEXT.flow) ?? 0] ?? 0) + 90 * ((shape.value(TEXT.quarterTurns) ?? 0) & 3);
  return (frame: Frame, margins: Partial<Edges> = {}) => placeText(body, role, frame, margins, turn);
}

/** WordArt is drawn straight, in one colour, as large as its box allows. */
export function readWordArt(shape: Shape, frame: Frame, scope: Scope): TextItem[] {
  const lines = endedText(shape.data(PROPERTY.wordArt))
    .trim()
    .split(/\r\n?|\n/);
  const widest = lines.reduce((most, line) => Math.max(most, textWidth(line, 1)), 0);
  if (widest === 0) return [];
  scope.budget.spend('runs', lines.length);
  const body = labelBody(lines, {
    size: Math.min(frame.height / lines.length, frame.width / widest),
    font: endedText(shape.data(WORD_ART.font)),
    color: flatColor(readFill(shape, scope)) ?? readStroke(shape, scope)?.color ?? scope.scheme[SCHEME.text]!,
    bold: shape.flag(WORD_ART.flags, WORD_ART.isBold) ?? false,
    italic: shape.flag(WORD_ART.flags, WORD_ART.isItalic) ?? false,
  });
  return [placeText({ ...body, wraps: false }, roleOf(shape, scope), frame, {}, 0)];
}
