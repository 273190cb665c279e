import {
  type PDFContext,
  PDFDict,
  type PDFDocument,
  PDFRawStream,
  type PDFFont,
  type PDFObject,
  type PDFRef,
  type StandardFonts,
} from 'pdf-lib';

import { dictAt, key } from '../file/objects';
import { bytesOf } from '../file/syntax';
import { deflated, MIN_DEFLATED_ONCE } from '../file/write-file';
import { EmbeddedFonts } from '../fonts/embedded-fonts';
import { createLazyContext, documentOver } from '../pdf-lib-internals';

const STORAGE_KEYS = ['Filter', 'DecodeParms', 'Length', 'DL'];

/**
 * A second document over the objects of the first. Changes replace an object and never alter one, so the
 * first stays as it was opened, for the next preview or save.
 */
export class Draft {
  readonly document: PDFDocument;
  readonly context: PDFContext;
  /** Forms that a page now draws an edited copy of. */
  readonly replacedForms = new Set<PDFObject>();
  /** Must be written before the draft is saved. */
  readonly fonts: EmbeddedFonts;
  private readonly standardFonts = new Map<StandardFonts, PDFFont>();

  constructor({ context: source }: PDFDocument) {
    this.context = createLazyContext((ref) => source.lookup(ref));
    this.context.largestObjectNumber = source.largestObjectNumber;
    this.context.trailerInfo = { ...source.trailerInfo };
    this.document = documentOver(this.context);
    this.fonts = new EmbeddedFonts(this.document);
  }

  /** Puts a copy of a dictionary in its place, and gives the copy to change. */
  revise(ref: PDFRef): PDFDict {
    const copy = this.context.lookup(ref, PDFDict).clone(this.context);
    this.context.assign(ref, copy);
    return copy;
  }

  /** A new stream, with the entries of `like` apart from how that was stored. */
  addStream(text: string, like?: PDFDict): PDFRef {
    const dict = like?.clone(this.context) ?? this.context.obj({});
    for (const name of STORAGE_KEYS) dict.delete(key(name));
    return this.context.register(this.streamOf(bytesOf(text), dict));
  }

  private streamOf(bytes: Uint8Array, dict: PDFDict): PDFRawStream {
    const [filter, contents] = deflated(bytes, MIN_DEFLATED_ONCE);
    if (filter) dict.set(key('Filter'), key('FlateDecode'));
    return PDFRawStream.of(dict, contents);
  }

  standardFont(name: StandardFonts): PDFFont {
    if (!this.standardFonts.has(name)) this.standardFonts.set(name, this.document.embedStandardFont(name));
    return this.standardFonts.get(name)!;
  }
}

/** A copy of a content's resources, which other pages may share, to add to. */
export class Resources {
  readonly dict: PDFDict;
  private readonly groups = new Map<string, PDFDict>();

  constructor(
    private readonly context: PDFContext,
    original: PDFDict | undefined,
  ) {
    this.dict = original?.clone(context) ?? context.obj({});
  }

  group(kind: 'Font' | 'XObject' | 'Properties'): PDFDict {
    if (!this.groups.has(kind)) {
      const group = dictAt(this.dict, kind)?.clone(this.context) ?? this.context.obj({});
      this.groups.set(kind, group);
      this.dict.set(key(kind), group);
    }
    return this.groups.get(kind)!;
  }

  /** The name, with its slash, by which content can use the object. */
  nameOf(kind: 'Font' | 'XObject', object: PDFObject): string {
    const group = this.group(kind);
    const listed = group.entries().find(([, value]) => value === object);
    if (listed) return listed[0].asString();
    let number = group.keys().length;
    while (group.has(key(`${kind}${number}`))) number += 1;
    group.set(key(`${kind}${number}`), object);
    return `/${kind}${number}`;
  }
}
