// A field holds a value. Its widgets are the annotations that show the value, on one page or several.
import { PDFArray, PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';

import {
  decodeTextString,
  dictAt,
  hasName,
  isString,
  itemsAt,
  key,
  nameAt,
  numberAt,
  ownerOf,
  textAt,
  valueAt,
  withAncestors,
} from '../../file/objects';
import { UNCHECKED, type FieldOption, type FormField } from '../edit-op';

/** Bits of a field's Ff entry. */
const FIELD_FLAGS = {
  readOnly: 1,
  multiline: 1 << 12,
  password: 1 << 13,
  noToggleToOff: 1 << 14,
  radio: 1 << 15,
  pushButton: 1 << 16,
  editableChoice: 1 << 18,
  comb: 1 << 24,
};

export interface Widget {
  ref: PDFRef;
  dict: PDFDict;
  /** The dictionary that holds the value. It is the widget itself unless the field has several. */
  fieldRef: PDFRef;
  /** The same for all widgets that share a value. */
  fieldId: string;
  /** The partial names, from the root of the form down. */
  path: string[];
  kind: FormField['kind'] | 'pushButton';
}

export const hasFlag = (widget: PDFDict, flag: keyof typeof FIELD_FLAGS) =>
  ((numberAt(ownerOf(widget, 'Ff'), 'Ff') ?? 0) & FIELD_FLAGS[flag]) !== 0;

export const isToggle = ({ kind }: Widget) => kind === 'checkbox' || kind === 'radio';

export const maxLengthOf = (widget: PDFDict) => numberAt(ownerOf(widget, 'MaxLen'), 'MaxLen') || undefined;

function kindOf(widget: PDFDict): Widget['kind'] | undefined {
  const type = nameAt(ownerOf(widget, 'FT'), 'FT');
  if (type !== 'Btn') return ({ Tx: 'text', Ch: 'choice', Sig: 'signature' } as const)[type];
  return hasFlag(widget, 'pushButton') ? 'pushButton' : hasFlag(widget, 'radio') ? 'radio' : 'checkbox';
}

/** Undefined for any other annotation. */
export function widgetOf(ref: PDFObject, dict: PDFDict | undefined): Widget | undefined {
  const kind = dict && hasName(dict, 'Subtype', 'Widget') && kindOf(dict);
  if (!kind || !(ref instanceof PDFRef)) return undefined;
  const parent = dict.get(key('Parent'));
  const fieldRef = !dict.has(key('T')) && parent instanceof PDFRef && dictAt(dict, 'Parent') ? parent : ref;
  const path = withAncestors(dict)
    .flatMap((node) => textAt(node, 'T') ?? [])
    .reverse();
  // Readers treat fields with one full name as one field.
  return { ref, dict, fieldRef, path, kind, fieldId: `${kind} ${path.join('.') || fieldRef.tag}` };
}

/** A name as it is written, so that `key` gives the same bytes back. */
const rawName = (name: PDFObject | undefined) => name?.toString().slice(1);

/** The state in which a check box or radio button is ticked. */
export function onStateOf({ ref, dict, kind }: Widget): string {
  const states = ['N', 'D'].flatMap((name) => dictAt(dictAt(dict, 'AP'), name)?.keys() ?? []);
  const fallback = kind === 'radio' ? `Choice${ref.objectNumber}` : 'Yes';
  return rawName(states.find((state) => state !== key(UNCHECKED))) ?? fallback;
}

/** Undefined if the field was never filled in. */
export function storedValueOf(widget: Widget): string | undefined {
  const { dict } = widget;
  const holder = ownerOf(dict, 'V');
  if (isToggle(widget)) {
    // Readers draw the widget's own state, whatever the field's value is.
    if (nameAt(dict, 'AS')) return rawName(valueAt(dict, 'AS'));
    return nameAt(holder, 'V') ? rawName(valueAt(holder, 'V')) : undefined;
  }
  // A list with several choices selected has an array.
  const texts = [valueAt(holder, 'V'), ...itemsAt(holder, 'V')]
    .map((item) => dict.context.lookup(item))
    .filter(isString)
    .map(decodeTextString);
  return texts.length > 0 ? texts.join(', ').replace(/\r\n?/g, '\n') : undefined;
}

export function optionsOf(widget: PDFDict): FieldOption[] {
  return itemsAt(ownerOf(widget, 'Opt'), 'Opt').flatMap((item) => {
    const option = widget.context.lookup(item);
    const [value, label = value] = (option instanceof PDFArray ? option.asArray() : [option])
      .map((part) => widget.context.lookup(part))
      .filter(isString)
      .map(decodeTextString);
    return value === undefined || label === undefined ? [] : [{ value, label }];
  });
}
