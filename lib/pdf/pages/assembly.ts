import { PDFContext, type PDFDict, type PDFRef } from 'pdf-lib';

import type { Work } from '@/lib/utils/pacer';

import { writeFile, type Protection } from '../file/write-file';
import { addAttachments } from './attachments';
import { Outline } from './bookmarks';
import { Copier } from './copier';
import { Form } from './form';
import { addLayers } from './layers';
import { PageLabels } from './page-labels';
import type { Source } from './source';

/** A new PDF made of pages of others, with what belongs to them, such as form fields and bookmarks. */
export class Assembly {
  private readonly context = PDFContext.create();
  private readonly pageTree = this.context.nextRef();
  private readonly catalog: PDFDict = this.context.obj({ Type: 'Catalog', Pages: this.pageTree });
  private readonly form = new Form(this.catalog);
  private readonly outline = new Outline(this.catalog);
  private readonly labels = new PageLabels(this.catalog);
  private readonly pages: PDFRef[] = [];

  get pageCount(): number {
    return this.pages.length;
  }

  async add(source: Source, pages: Source['pages'], { pacer, onProgress }: Work): Promise<void> {
    const copier = new Copier(source, pages, this.context);
    if (!copier.isWhole) for (const { node } of pages) copier.admitAnnotations(node);
    const before = this.pages.length;
    for (const page of pages) {
      this.pages.push(copier.page(page, this.pageTree));
      if (pacer.due) {
        onProgress?.((this.pages.length - before) / pages.length);
        await pacer.yieldIfDue();
      }
    }

    const bookmarks = copier.isWhole ? source.bookmarks : source.bookmarksTo(pages.map(({ ref }) => ref));
    this.outline.append(bookmarks, (destination) => copier.array(destination));
    this.labels.add(source.numberings, pages, before);
    addAttachments(this.catalog, copier);
    addLayers(this.catalog, copier);
    const settleForm = this.form.add(copier);
    await copier.finish(pacer);
    settleForm();
  }

  write(protection: Protection | null, work: Work): Promise<Uint8Array> {
    const { context, pages } = this;
    this.form.finish();
    this.labels.finish();
    context.assign(this.pageTree, context.obj({ Type: 'Pages', Kids: pages, Count: pages.length }));
    context.trailerInfo.Root = context.register(this.catalog);
    return writeFile(context, protection, work);
  }
}
