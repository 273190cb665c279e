// PDFium and pdf.js draw form fields last, so a field's background would hide what the user adds over it.
// This moves the background from the field into the page's content. The field can still be filled in.
import { PDFBool, PDFDict, PDFRawStream, PDFRef, type PDFObject } from 'pdf-lib';

import { skipUnreadable } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, hasName, key, numbersAt } from '../file/objects';
import { interpretAppearance } from './content/interpret';
import type { Fill } from './content/model';
import { paintSetting, rgbSetting } from './content/paint';
import type { Draft } from './draft';
import type { Box } from './edit-op';
import { meets } from './geometry';
import { PageRewrite } from './page-rewrite';
import { shownBoxOf } from './read-annotations';
import { colorOf, numerals, rgbOf } from './values';

/** A smaller or darker fill may be the field's value, as a tick, a bar code or a signature is. */
const MIN_BACKGROUND_SHARE = 0.5;
const MIN_PALE_COMPONENT = 0.7;
const ONE_RECTANGLE = /^[\d\s.+-]+re\s*$/;
/** What is left of an operator that also draws the outline. */
const WITHOUT_FILL: Record<string, string> = { B: 'S', 'B*': 'S', b: 's', 'b*': 's' };

const rectangle = ({ x, y, w, h }: Box) => `${numerals([x, y, w, h])} re`;

interface Field {
  box: Box;
  /** The background that readers paint when they draw the field anew. */
  color: string | undefined;
  /** A check box or radio button, which has an appearance for each state. */
  hasStates: boolean;
}

function isBackground({ box, path, state: { fill, opacity, blends } }: Fill, field: Field): boolean {
  const isPale = rgbOf(fill.color).every((component) => component >= MIN_PALE_COMPONENT);
  const isLarge = box.w * box.h >= MIN_BACKGROUND_SHARE * field.box.w * field.box.h;
  const isPanel = !field.hasStates && ONE_RECTANGLE.test(path);
  return isLarge && opacity === 1 && !blends && (isPale || isPanel || fill.color === field.color);
}

const repainting = ({ path, operator, state: { clip, matrix, fill } }: Fill) =>
  [
    `q ${rectangle(clip)} W n ${numerals(matrix)} cm ${paintSetting(fill, 'rg', undefined)}`,
    path,
    `${operator.endsWith('*') ? 'f*' : 'f'} Q\n`,
  ].join('\n');

/** An appearance without its background, and the operations that paint that on the page. */
async function splitBackground(draft: Draft, appearance: PDFObject, field: Field, pacer: Pacer) {
  const whole = { rest: appearance, background: '' };
  const stream = draft.context.lookup(appearance);
  if (!(stream instanceof PDFRawStream)) return whole;
  const content = await interpretAppearance(stream, field.box, pacer).catch(skipUnreadable);
  const fills = content?.fills.filter((fill) => isBackground(fill, field)) ?? [];
  if (!content || fills.length === 0) return whole;
  const rewrite = new PageRewrite(draft, content);
  for (const fill of fills) rewrite.replace(fill, `\n${WITHOUT_FILL[fill.operator] ?? 'n'}\n`);
  return { rest: rewrite.finishAppearance(stream), background: fills.map(repainting).join('') };
}

/** Makes one field of `annotations` see-through, and gives the operations that paint its background. */
export async function takeBackground(
  draft: Draft,
  annotations: PDFObject[],
  { index, box }: { index: number; box: Box },
  pacer: Pacer,
): Promise<string> {
  const item = annotations[index] as PDFRef | PDFDict;
  const widget =
    item instanceof PDFRef ? draft.revise(item) : (annotations[index] = item.clone(draft.context));
  const components = numbersAt(dictAt(widget, 'MK'), 'BG');
  const copyAt = (dict: PDFDict | undefined, name: string) => {
    const copy = dictAt(dict, name)?.clone(draft.context);
    if (copy) dict!.set(key(name), copy);
    return copy;
  };
  copyAt(widget, 'MK')?.delete(key('BG'));

  const appearances = copyAt(widget, 'AP');
  const states = copyAt(appearances, 'N');
  const color = components.length > 0 ? colorOf(components) : undefined;
  const field = { box, color, hasStates: states !== undefined };
  const holder = states ?? appearances;
  const current = states ? widget.lookup(key('AS')) : key('N');
  let shown: string | undefined;
  for (const [name, appearance] of holder?.entries() ?? []) {
    if (!states && name !== current) continue;
    const { rest, background } = await splitBackground(draft, appearance, field, pacer);
    holder!.set(name, rest);
    if (name === current) shown = background;
  }

  const form = dictAt(draft.document.catalog, 'AcroForm');
  const isDrawnAnew = shown === undefined || form?.lookup(key('NeedAppearances')) === PDFBool.True;
  if (shown || !isDrawnAnew || !color) return shown ?? '';
  return `q ${rgbSetting(color, 'rg')} ${rectangle(box)} f Q\n`;
}

/** The index in `annotations`, and the box, of each field that meets one of `boxes`. */
export const fieldsUnder = ({ context }: Draft, annotations: readonly PDFObject[], boxes: readonly Box[]) =>
  annotations.flatMap((item, index) => {
    const dict = context.lookup(item);
    const box = dict instanceof PDFDict && hasName(dict, 'Subtype', 'Widget') && shownBoxOf(dict);
    return box && boxes.some((other) => meets(other, box)) ? [{ index, box }] : [];
  });
