import { PDFBool, PDFDict, PDFHexString, PDFRef, type PDFObject } from 'pdf-lib';

import { dictAt, isString, isTrueAt, itemsAt, key } from '../file/objects';
import type { Copier } from './copier';

/** A form's defaults for its fields, which differ from one merged file to the next. */
const DEFAULT_KEYS = ['DA', 'Q'].map(key);

/** The fields of the copied pages, also those that the source forgot to list in its form. */
function topFields({ pages, source, isWhole }: Copier): Set<PDFObject> {
  const { context } = source.catalog;
  const fields = new Set(isWhole ? itemsAt(dictAt(source.catalog, 'AcroForm'), 'Fields') : []);
  for (const annotation of pages.flatMap(({ node }) => itemsAt(node, 'Annots'))) {
    const widget = context.lookup(annotation);
    if (!(widget instanceof PDFDict) || widget.get(key('Subtype')) !== key('Widget')) continue;
    const chain = new Set([annotation]);
    for (const field of chain) {
      const dict = context.lookup(field) as PDFDict;
      if (dictAt(dict, 'Parent')) chain.add(dict.get(key('Parent')) as PDFObject);
      else fields.add(field);
    }
  }
  return fields;
}

/** The form of a new document. */
export class Form {
  private readonly fields: PDFObject[] = [];
  private readonly calculated: PDFObject[] = [];
  private readonly names = new Set<string>();
  private readonly fonts: PDFDict;
  private needsAppearances = false;

  constructor(private readonly catalog: PDFDict) {
    this.fonts = catalog.context.obj({});
  }

  /** Returns what is left to do once the copier has finished. */
  add(copier: Copier): () => void {
    const form = dictAt(copier.source.catalog, 'AcroForm');
    const fields = copier.list([...topFields(copier)]).filter((field) => field instanceof PDFRef);
    if (fields.length === 0) return () => undefined;

    fields.forEach((field) => this.fields.push(field));
    copier.list(itemsAt(form, 'CO')).forEach((field) => this.calculated.push(field));
    this.needsAppearances ||= isTrueAt(form, 'NeedAppearances');
    for (const [name, font] of dictAt(dictAt(form, 'DR'), 'Font')?.entries() ?? []) {
      if (!this.fonts.has(name)) this.fonts.set(name, copier.copy(font));
    }
    return () => this.settle(fields, form);
  }

  /** Fields of one name share one value, so two filled-in copies of a form would overwrite each other. */
  private settle(fields: PDFRef[], form: PDFDict | undefined): void {
    const newNames = new Map<string, string>();
    for (const ref of fields) {
      const field = this.catalog.context.lookup(ref);
      if (!(field instanceof PDFDict)) continue;
      for (const name of DEFAULT_KEYS) {
        const value = form?.lookup(name);
        if (value && !field.has(name)) field.set(name, value);
      }
      const title = field.lookup(key('T'));
      if (!isString(title)) continue;
      const name = title.decodeText();
      const newName = newNames.get(name) ?? this.claim(name);
      newNames.set(name, newName);
      if (newName !== name) field.set(key('T'), PDFHexString.fromText(newName));
    }
  }

  private claim(name: string): string {
    let free = name;
    for (let copy = 2; this.names.has(free); copy += 1) free = `${name}_${copy}`;
    this.names.add(free);
    return free;
  }

  finish(): void {
    if (this.fields.length === 0) return;
    const { context } = this.catalog;
    const form = context.obj({ Fields: this.fields, DR: { Font: this.fonts } });
    if (this.needsAppearances) form.set(key('NeedAppearances'), PDFBool.True);
    if (this.calculated.length > 0) form.set(key('CO'), context.obj(this.calculated));
    this.catalog.set(key('AcroForm'), context.register(form));
  }
}
