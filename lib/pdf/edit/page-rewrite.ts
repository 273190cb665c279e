import type { PDFDict, PDFPageLeaf, PDFRawStream, PDFRef } from 'pdf-lib';

import { key } from '../file/objects';
import { contentsOf } from '../file/page-tree';
import type { Content, PageContent, Place } from './content/model';
import { Resources, type Draft } from './draft';

interface Change {
  resources: Resources;
  splices: { start: number; end: number; text: string }[];
}

function spliced(text: string, { splices }: Change): string {
  let result = '';
  let at = 0;
  for (const splice of splices.sort((a, b) => a.start - b.start)) {
    result += text.slice(at, splice.start) + splice.text;
    at = splice.end;
  }
  return result + text.slice(at);
}

const depthOf = ({ form }: Content): number => (form ? 1 + depthOf(form.placedBy.content) : 0);

/** Gathers the changes to what one page draws. A changed form is copied, since other pages may draw it too. */
export class PageRewrite {
  private readonly changes = new Map<Content, Change>();
  private additions = '';

  constructor(
    readonly draft: Draft,
    private readonly content: PageContent,
  ) {}

  private changeOf(content: Content): Change {
    if (!this.changes.has(content)) {
      if (content.form) this.changeOf(content.form.placedBy.content);
      this.changes.set(content, {
        resources: new Resources(this.draft.context, content.resources),
        splices: [],
      });
    }
    return this.changes.get(content)!;
  }

  resourcesOf(content = this.content.root): Resources {
    return this.changeOf(content).resources;
  }

  replace({ content, start, end }: Place, text: string): void {
    this.changeOf(content).splices.push({ start, end, text });
  }

  /** Draws above the page, in its own coordinates and with the default state. */
  add(operations: string): void {
    if (operations) this.additions += `q\n${operations}\nQ\n`;
  }

  private copyOf(stream: PDFRawStream, content: Content): PDFRef {
    const change = this.changeOf(content);
    const dict = stream.dict.clone(this.draft.context);
    dict.set(key('Resources'), change.resources.dict);
    return this.draft.addStream(spliced(content.text, change), dict);
  }

  private copyForms(): void {
    const { draft } = this;
    for (const content of [...this.changes.keys()].sort((a, b) => depthOf(b) - depthOf(a))) {
      if (!content.form) continue;
      const { stream, object, placedBy } = content.form;
      const copy = this.copyOf(stream, content);
      this.replace(placedBy, `\n${this.resourcesOf(placedBy.content).nameOf('XObject', copy)} Do\n`);
      draft.replacedForms.add(object);
    }
  }

  /** For content that is an annotation's appearance: gives the changed copy of that. */
  finishAppearance(stream: PDFRawStream): PDFRef {
    this.copyForms();
    return this.copyOf(stream, this.content.root);
  }

  /** Writes the changes into `revised`, the draft's copy of `page`. */
  finish(page: PDFPageLeaf, revised: PDFDict): void {
    const { draft, additions } = this;
    if (!additions && this.changes.size === 0) return;
    const { root, strayRestores, closing } = this.content;
    this.copyForms();
    // These would undo the q that keeps the page's state away from the additions.
    if (additions) for (const place of strayRestores) this.replace(place, ' ');

    const change = this.changeOf(root);
    const own = change.splices.length > 0 ? [draft.addStream(spliced(root.text, change))] : contentsOf(page);
    const streams = additions
      ? [draft.addStream('q\n'), ...own, draft.addStream(`\n${closing}Q\n${additions}`)]
      : own;
    revised.set(key('Contents'), draft.context.obj(streams));
    revised.set(key('Resources'), change.resources.dict);
    // A stored thumbnail, and the private copy that a drawing program keeps, would still show the old page.
    revised.delete(key('Thumb'));
    if (change.splices.length > 0) revised.delete(key('PieceInfo'));
  }
}
