// Draws a widget as readers do: the frame from its MK and BS entries, and the text from its DA and Q.
import type { PDFDict, PDFRef } from 'pdf-lib';

import { MIN_FIELD_TEXT_SIZE } from '@/constants/pdf-edit-limits';

import { dictAt, hasName, numberAt, numbersAt, ownerOf, textAt } from '../../file/objects';
import type { FontSource } from '../../fonts/font-source';
import { wrapParagraph, type SimpleLine } from '../../text/simple-text';
import { TextInventory, TextLayout } from '../../text/text-layout';
import { rgbSetting } from '../content/paint';
import { Resources, type Draft } from '../draft';
import { ADDED_TEXT, type Rotation } from '../edit-op';
import { uprightFrame } from '../geometry';
import { boxAt } from '../page-boxes';
import { colorOf, numeral, numerals } from '../values';
import { hasFlag, maxLengthOf, type Widget } from './widgets';

/** The largest size of text in a field that leaves the size to the reader. */
const AUTO_SIZE = 12;
const SHRINK_FACTOR = 0.95;
const PADDING = 2;
/** From the middle of a line's capitals down to its baseline, as a fraction of the size. */
const HALF_CAP_HEIGHT = 0.35;

/** The widget's own space, in which its content is upright. */
function frameOf(widget: PDFDict) {
  const { w = 0, h = 0 } = boxAt(widget, 'Rect') ?? {};
  const degrees = numberAt(dictAt(widget, 'MK'), 'R') ?? 0;
  const rotation = (degrees % 90 === 0 ? ((degrees % 360) + 360) % 360 : 0) as Rotation;
  return uprightFrame({ x: 0, y: 0, w, h }, rotation);
}

function borderAndBackground(widget: PDFDict): string {
  const { width, height } = frameOf(widget);
  const [background = [], border = []] = ['BG', 'BC'].map((name) => numbersAt(dictAt(widget, 'MK'), name));
  const style = dictAt(widget, 'BS');
  const thickness = numberAt(style, 'W') ?? numbersAt(widget, 'Border')[2] ?? 1;
  const operations = [];
  if (background.length > 0)
    operations.push(`${rgbSetting(colorOf(background), 'rg')} ${numerals([0, 0, width, height])} re f`);
  if (border.length > 0 && thickness > 0) {
    const inset = thickness / 2;
    const path = hasName(style, 'S', 'U')
      ? `${numerals([0, inset])} m ${numerals([width, inset])} l`
      : `${numerals([inset, inset, width - thickness, height - thickness])} re`;
    operations.push(`${rgbSetting(colorOf(border), 'RG')} ${numeral(thickness)} w ${path} S`);
    const cells = combCellsOf(widget) ?? 1;
    for (let cell = 1; cell < cells; cell += 1) {
      const x = (cell * width) / cells;
      operations.push(`${numerals([x, 0])} m ${numerals([x, height])} l S`);
    }
  }
  return operations.join('\n');
}

/** A comb field has a box for each character. */
const combCellsOf = (widget: PDFDict) => (hasFlag(widget, 'comb') ? maxLengthOf(widget) : undefined);

function textStyleOf(widget: PDFDict, form: PDFDict | undefined) {
  const words = (textAt(ownerOf(widget, 'DA') ?? form, 'DA') ?? '').trim().split(/\s+/);
  const operandsOf = (operator: string, count: number) => {
    const at = words.lastIndexOf(operator);
    return at < count ? undefined : words.slice(at - count, at);
  };
  const [fontName = '', size] = operandsOf('Tf', 2) ?? [];
  const components = (operandsOf('rg', 3) ?? operandsOf('k', 4) ?? operandsOf('g', 1) ?? []).map(Number);
  return {
    size: Number(size) > 0 ? Number(size) : AUTO_SIZE,
    bold: /bold|^\/(HeBo|TiBo|CoBo)$/i.test(fontName),
    color: colorOf(components.filter(Number.isFinite)),
    /** 0 for left, 1 for centred and 2 for right. */
    alignment: numberAt(ownerOf(widget, 'Q') ?? form, 'Q') ?? 0,
  };
}

export interface FieldText {
  /** False if some of it is cut off even at the smallest size. */
  fits: boolean;
  color: string;
  lines: { line: SimpleLine; x: number; y: number }[];
}

interface TextOptions {
  form: PDFDict | undefined;
  fonts: FontSource;
  /** Draws a box for a character that no font has, and does not throw. */
  allowsMissing?: boolean;
}

/** Text that is too long for the widget is made smaller, since a printed field can't scroll. */
export async function layOutFieldText(
  { dict, kind }: Widget,
  text: string,
  { form, fonts, allowsMissing }: TextOptions,
): Promise<FieldText> {
  const { width, height } = frameOf(dict);
  const { bold, color, ...style } = textStyleOf(dict, form);
  const alignment = kind === 'pushButton' ? 1 : style.alignment;
  const cells = combCellsOf(dict);
  const isMultiline = kind === 'text' && !cells && hasFlag(dict, 'multiline');
  const shown = text.replace(isMultiline ? /[\t\u2028\u2029]/g : /[\t\n\u2028\u2029]/g, ' ');
  const layout = await TextLayout.load(new TextInventory().add(shown, { bold }), fonts, { allowsMissing });
  const room = cells ? width / cells : Math.max(1, width - 2 * PADDING);
  const pieces = cells ? [...shown] : shown.split('\n');

  function at(size: number): FieldText {
    const lines = pieces.flatMap((piece) =>
      wrapParagraph(layout, piece, { size, bold }, isMultiline ? room : undefined),
    );
    const isStacked = isMultiline && (lines.length > 1 || height > 2 * size * ADDED_TEXT.lineHeight);
    const needed = isStacked ? lines.length * size * ADDED_TEXT.lineHeight + PADDING : size;
    const placed = lines.map((line, index) => {
      const spare = room - line.width;
      const x = cells
        ? (index + Math.floor(((cells - lines.length) * alignment) / 2)) * room + spare / 2
        : PADDING + (spare * (alignment || (line.isRightToLeft ? 2 : 0))) / 2;
      const y = isStacked
        ? height - PADDING - size * (ADDED_TEXT.baseline + index * ADDED_TEXT.lineHeight)
        : height / 2 - size * HALF_CAP_HEIGHT;
      return { line, x, y };
    });
    const fits = text === '' || (needed <= height && lines.every((line) => line.width <= room));
    return { fits, color, lines: placed };
  }

  for (let size = Math.min(style.size, Math.max(1, height)); ; size *= SHRINK_FACTOR) {
    const laidOut = at(size);
    if (laidOut.fits || size * SHRINK_FACTOR < MIN_FIELD_TEXT_SIZE) return laidOut;
  }
}

function addAppearance(draft: Draft, widget: PDFDict, content: string, resources: PDFDict): PDFRef {
  const { matrix, width, height } = frameOf(widget);
  const dict = draft.context.obj({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, width, height],
    Matrix: [...matrix],
    Resources: resources,
  });
  return draft.addStream(`q\n${borderAndBackground(widget)}\nQ\n${content}`, dict);
}

export function textAppearance(draft: Draft, widget: PDFDict, { color, lines }: FieldText): PDFRef {
  const resources = new Resources(draft.context, undefined);
  const nameOf = (font: PDFRef) => resources.nameOf('Font', font);
  const shown = lines.flatMap(({ line, x, y }) =>
    line.spans.map((span) => `BT ${numerals([x + span.x, y])} Td ${draft.fonts.show(span, nameOf)} ET`),
  );
  // A reader that refills the field replaces what is inside /Tx.
  const content = ['/Tx BMC q', rgbSetting(color, 'rg'), ...shown, 'Q EMC'].join('\n');
  return addAppearance(draft, widget, content, resources.dict);
}

/** A tick for a check box, and a dot for a radio button. */
export function toggleAppearance(draft: Draft, { dict, kind }: Widget, isOn: boolean): PDFRef {
  const { width, height } = frameOf(dict);
  const side = Math.min(width, height);
  const unitSquare = numerals([side, 0, 0, side, (width - side) / 2, (height - side) / 2]);
  const path = kind === 'radio' ? '0.5 w 0.5 0.5 m 0.51 0.5 l' : '0.13 w 0.22 0.5 m 0.42 0.27 l 0.78 0.75 l';
  const content = isOn ? `${unitSquare} cm 0 G 1 J 1 j ${path} S` : '';
  return addAppearance(draft, dict, content, draft.context.obj({}));
}
