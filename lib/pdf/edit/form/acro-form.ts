import { PDFHexString, PDFRef, type PDFDict, type PDFPageLeaf } from 'pdf-lib';

import { refused } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, isTrueAt, itemsAt, key, ownerOf, streamAt, textAt, valueAt } from '../../file/objects';
import type { FontSource } from '../../fonts/font-source';
import type { OpenPdf } from '../../open';
import type { Draft } from '../draft';
import { UNCHECKED, type FieldOp, type FormField } from '../edit-op';
import { hasArea } from '../geometry';
import { annotationsOf, shownBoxOf } from '../read-annotations';
import { layOutFieldText, textAppearance, toggleAppearance } from './appearances';
import {
  hasFlag,
  isToggle,
  maxLengthOf,
  onStateOf,
  optionsOf,
  storedValueOf,
  widgetOf,
  type Widget,
} from './widgets';
import { readXfaData, xfaValueAt } from './xfa-data';

const widgetsOn = (page: PDFPageLeaf) =>
  annotationsOf(page).flatMap(({ item, dict }) => widgetOf(item, dict) ?? []);

function problemOf({ dict, kind }: Widget): string | null {
  if (kind === 'signature') return 'This field is for a signature. Choose Sign, then Add signature.';
  if (hasFlag(dict, 'readOnly')) return "The form's author has locked this field.";
  if (kind === 'choice' && itemsAt(ownerOf(dict, 'V'), 'V').length > 1)
    return "This list has several choices selected, and can't be changed here.";
  return null;
}

function labelOf({ dict, path }: Widget): string {
  const name = path.at(-1)?.replace(/\[\d+\]$/, '');
  return textAt(ownerOf(dict, 'TU'), 'TU')?.trim() || name || 'Text';
}

function shownText({ dict, kind }: Widget, value: string): string {
  if (kind === 'pushButton') return textAt(dictAt(dict, 'MK'), 'CA') ?? '';
  if (kind === 'choice') return optionsOf(dict).find((option) => option.value === value)?.label ?? value;
  return hasFlag(dict, 'password') ? '*'.repeat(value.length) : value;
}

/** The interactive form of an open PDF. */
export class AcroForm {
  private readonly dict: PDFDict | undefined;
  private readonly xfaData = memoize(readXfaData);
  private widgets: Widget[] | undefined;

  constructor(
    private readonly pdf: OpenPdf,
    private readonly fonts: FontSource,
  ) {
    this.dict = dictAt(pdf.document.catalog, 'AcroForm');
  }

  /** Whether the values are also kept as XFA data. */
  get isHybrid(): boolean {
    return valueAt(this.dict, 'XFA') !== undefined;
  }

  get hasCalculatedFields(): boolean {
    return itemsAt(this.dict, 'CO').length > 0;
  }

  fieldsOn(page: PDFPageLeaf): FormField[] {
    return widgetsOn(page).flatMap((widget) => {
      const { dict, kind, fieldId } = widget;
      const box = shownBoxOf(dict);
      if (!box || !hasArea(box) || kind === 'pushButton') return [];
      return {
        ...box,
        kind,
        fieldId,
        label: labelOf(widget),
        value: this.valueOf(widget),
        problem: problemOf(widget),
        onState: isToggle(widget) ? onStateOf(widget) : undefined,
        canClear: kind !== 'radio' || !hasFlag(dict, 'noToggleToOff'),
        isMultiline: kind === 'text' && hasFlag(dict, 'multiline'),
        maxLength: maxLengthOf(dict),
        options: kind === 'choice' ? optionsOf(dict) : [],
        takesText: kind === 'text' || (kind === 'choice' && hasFlag(dict, 'editableChoice')),
      };
    });
  }

  /** Throws a UserError if the field can't take the value. */
  async check({ payload: { fieldId, value } }: FieldOp): Promise<void> {
    for (const widget of this.allWidgets()) {
      if (widget.fieldId !== fieldId || isToggle(widget)) continue;
      const maxLength = maxLengthOf(widget.dict) ?? Infinity;
      if ([...value].length > maxLength) throw refused(`This field holds at most ${maxLength} characters.`);
      const { fits } = await this.layOut(widget, value, false);
      const box = shownBoxOf(widget.dict);
      if (!fits && box && hasArea(box)) throw refused("This text doesn't fit in the field. Shorten it.");
    }
  }

  /** Call it for any draft that changes a field's value, before the pages' own ops. */
  async fill(draft: Draft, ops: readonly FieldOp[], pacer: Pacer): Promise<void> {
    const values = new Map(ops.map(({ payload }) => [payload.fieldId, payload.value]));
    // NeedAppearances has readers redraw every field in the form's own font, which loses other scripts and
    // some ticks. So all fields are drawn here, and the flag is removed.
    const redrawsAll = isTrueAt(this.dict, 'NeedAppearances');

    for (const widget of this.allWidgets()) {
      if (widget.kind === 'signature') continue;
      const newValue = values.get(widget.fieldId) ?? this.valueOnlyInXfa(widget);
      if (newValue !== undefined) setValue(draft, widget, newValue);
      const keepsAppearance = widget.kind === 'pushButton' && dictAt(widget.dict, 'AP');
      if (newValue !== undefined || (redrawsAll && !keepsAppearance))
        await this.draw(draft, widget, newValue ?? this.valueOf(widget));
      await pacer.yieldIfDue();
    }

    // Readers that know XFA show its copy of the values. Without it, they all show the fields.
    const form = reviseForm(draft);
    form?.delete(key('XFA'));
    form?.delete(key('NeedAppearances'));
  }

  private allWidgets(): Widget[] {
    return (this.widgets ??= this.pdf.pages.flatMap(({ node }) => widgetsOn(node)));
  }

  private valueOf(widget: Widget): string {
    return this.valueOnlyInXfa(widget) ?? storedValueOf(widget) ?? (isToggle(widget) ? UNCHECKED : '');
  }

  /** Some programs fill in a hybrid form's XFA data and leave its fields without values. */
  private valueOnlyInXfa(widget: Widget): string | undefined {
    const data = this.xfaData(this.dict);
    if (!data || widget.kind === 'pushButton' || ownerOf(widget.dict, 'V')) return undefined;
    const value = xfaValueAt(data, widget.path);
    return !isToggle(widget) || value === onStateOf(widget) ? value : undefined;
  }

  private layOut(widget: Widget, value: string, allowsMissing: boolean) {
    const { dict: form, fonts } = this;
    return layOutFieldText(widget, shownText(widget, value), { form, fonts, allowsMissing });
  }

  private async draw(draft: Draft, widget: Widget, value: string): Promise<void> {
    const revised = draft.revise(widget.ref);
    const setAppearance = (N: PDFRef | Record<string, PDFRef>) =>
      revised.set(key('AP'), draft.context.obj({ N }));
    if (!isToggle(widget))
      return setAppearance(textAppearance(draft, widget.dict, await this.layOut(widget, value, true)));

    const onState = onStateOf(widget);
    revised.set(key('AS'), key(value === onState ? onState : UNCHECKED));
    if (streamAt(dictAt(dictAt(widget.dict, 'AP'), 'N'), onState)) return;
    setAppearance({
      [onState]: toggleAppearance(draft, widget, true),
      [UNCHECKED]: toggleAppearance(draft, widget, false),
    });
  }
}

function setValue(draft: Draft, widget: Widget, value: string): void {
  const stored = isToggle(widget) ? key(value) : PDFHexString.fromText(value.replaceAll('\n', '\r'));
  for (const ref of valueAt(widget.dict, 'V') ? [widget.fieldRef, widget.ref] : [widget.fieldRef]) {
    const field = draft.revise(ref);
    field.set(key('V'), stored);
    // The rich text and the index of the selected option are copies of the old value.
    for (const name of ['RV', 'I']) field.delete(key(name));
  }
}

/** The draft's own copy of the form's dictionary. */
function reviseForm(draft: Draft): PDFDict | undefined {
  const { catalog } = draft.document;
  const form = dictAt(catalog, 'AcroForm')?.clone(draft.context);
  if (!form) return undefined;
  const entry = catalog.get(key('AcroForm'));
  if (entry instanceof PDFRef) draft.context.assign(entry, form);
  else draft.revise(draft.context.trailerInfo.Root as PDFRef).set(key('AcroForm'), form);
  return form;
}
