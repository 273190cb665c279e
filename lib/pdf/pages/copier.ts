import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  type PDFPageLeaf,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, itemsAt, key } from '../file/objects';
import { isDocumentStructure, type Page } from '../file/page-tree';
import { withDictionary } from '../file/streams';
import { ResourcePruner } from '../file/used-resources';
import { entriesOf, itemsOf } from '../pdf-lib-internals';
import type { Source } from './source';

/** Article threads, tags, and an editing program's private copy of the document. */
const DROPPED_PAGE_KEYS = new Set(['Parent', 'B', 'StructParents', 'PieceInfo', 'DPart', 'Annots'].map(key));
const [ACTION_KIND, GO_TO, ACTION_TARGET, LINK_TARGET, RECT, KIDS, FIELD_NAME] = [
  key('S'),
  key('GoTo'),
  key('D'),
  key('Dest'),
  key('Rect'),
  key('Kids'),
  key('T'),
];

const isAnnotationOrField = (dict: PDFDict) =>
  dict.has(RECT) || (dict.has(FIELD_NAME) && (dict.has(KIDS) || dict.has(key('FT'))));

/** Copies some pages of a source into another document, and nothing that belongs to its other pages. */
export class Copier {
  readonly isWhole: boolean;
  private readonly copies = new Map<PDFRef, PDFRef | typeof PDFNull>();
  private readonly pruner = new ResourcePruner();
  private readonly waiting: [original: PDFObject, copy: PDFRef][] = [];
  /** The annotations of the pages, and the form fields above them. */
  private readonly annotationsAndFields = new Set<PDFDict>();

  constructor(
    readonly source: Source,
    readonly pages: Source['pages'],
    private readonly target: PDFContext,
  ) {
    this.isWhole = pages.length === source.pages.length;
    for (const { ref } of pages) this.copies.set(ref, target.nextRef());
  }

  /** To be called for every page before any is copied. */
  admitAnnotations(page: PDFPageLeaf): void {
    for (const item of itemsAt(page, 'Annots')) {
      let dict = page.context.lookup(item);
      if (!(dict instanceof PDFDict) || this.isLinkToOtherPage(dict)) continue;
      for (; dict instanceof PDFDict && !this.annotationsAndFields.has(dict); dict = dictAt(dict, 'Parent')) {
        this.annotationsAndFields.add(dict);
      }
    }
  }

  private isLinkToOtherPage(annotation: PDFDict): boolean {
    if (this.isWhole || annotation.get(key('Subtype')) !== key('Link')) return false;
    const destination = this.source.destinations.of(annotation);
    return destination !== undefined && !this.copies.has(destination[0]);
  }

  private isLeftOut(dict: PDFDict): boolean {
    if (isDocumentStructure(dict)) return true;
    return !this.isWhole && isAnnotationOrField(dict) && !this.annotationsAndFields.has(dict);
  }

  private reference(ref: PDFRef): PDFObject {
    const known = this.copies.get(ref);
    if (known) return known;
    const original = this.source.catalog.context.lookup(ref);
    if (!original || (original instanceof PDFDict && this.isLeftOut(original))) return PDFNull;
    const copy = this.target.nextRef();
    this.copies.set(ref, copy);
    this.waiting.push([original, copy]);
    return copy;
  }

  /** What the object refers to is copied by `finish`. */
  copy(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) return this.reference(object);
    if (object instanceof PDFDict) return this.isLeftOut(object) ? PDFNull : this.dictionary(object, object);
    if (object instanceof PDFArray) return this.array(itemsOf(object));
    if (object instanceof PDFRawStream) return withDictionary(object, this.dictionary(object.dict, object));
    return object;
  }

  array(items: readonly PDFObject[]): PDFArray {
    const array = PDFArray.withContext(this.target);
    for (const item of items) array.push(this.copy(item));
    return array;
  }

  /** Without the members that are left out. */
  list(items: PDFObject[]): PDFObject[] {
    return items.map((item) => this.copy(item)).filter((copy) => copy !== PDFNull);
  }

  private destination(target: PDFObject): PDFObject {
    const destination = this.source.destinations.resolve(target);
    if (destination) return this.copies.has(destination[0]) ? this.array(destination) : PDFNull;
    return this.copy(target);
  }

  private dictionary(dict: PDFDict, owner: PDFDict | PDFRawStream, dropped?: Set<PDFName>): PDFDict {
    const entries = new Map<PDFName, PDFObject>();
    entriesOf(dict).forEach((value, name) => {
      if (dropped?.has(name)) return;
      let copy;
      if (name === PDFName.Resources && !this.isWhole) {
        const resources = dictAt(dict, 'Resources');
        const used = resources && this.pruner.prune(owner, resources);
        copy = this.copy(used && used !== resources ? used : value);
      } else if (name === LINK_TARGET || (name === ACTION_TARGET && dict.get(ACTION_KIND) === GO_TO)) {
        copy = this.destination(value);
      } else if (name === KIDS) {
        copy = this.target.obj(this.list(itemsAt(dict, 'Kids')));
      } else {
        copy = this.copy(value);
      }
      if (copy !== PDFNull) entries.set(name, copy);
    });
    return PDFDict.fromMapWithContext(entries, this.target);
  }

  page({ ref, node: page }: Page, parent: PDFRef): PDFRef {
    const copy = this.dictionary(page, page, DROPPED_PAGE_KEYS);
    const annotations = this.list(itemsAt(page, 'Annots'));
    if (annotations.length > 0) copy.set(PDFName.Annots, this.target.obj(annotations));
    copy.set(PDFName.Parent, parent);
    const copyRef = this.copies.get(ref) as PDFRef;
    this.target.assign(copyRef, copy);
    return copyRef;
  }

  async finish(pacer: Pacer): Promise<void> {
    for (let next = this.waiting.pop(); next; next = this.waiting.pop()) {
      this.target.assign(next[1], this.copy(next[0]));
      if (pacer.due) await pacer.yieldIfDue();
    }
  }
}
