import { PDFDict, type PDFDocument } from 'pdf-lib';

import { MAX_CACHED_PAGES } from '@/constants/pdf-edit-limits';
import { parseError, refused, skipUnreadable } from '@/lib/utils/errors';
import { Pacer, type Work } from '@/lib/utils/pacer';

import { dictAt, itemsAt, key } from '../file/objects';
import type { FontSource } from '../fonts/font-source';
import { checkAllPages, openPdf, savePdf, type OpenPdf } from '../open';
import { measureText } from './additions';
import { analysePage, holdsRunOf, type Analysis } from './analysis';
import { applyOps } from './apply-ops';
import { Draft } from './draft';
import type { EditOp, FieldOp, TextEditOp } from './edit-op';
import type { EditablePdf } from './editable-pdf';
import { AcroForm } from './form/acro-form';
import { readAnnotations } from './read-annotations';
import { valueAfter } from './text/annotation-texts';
import { planEdit } from './text/plan-edit';
import { boxOfLine } from './text/run';
import { emptyUndrawnForms } from './text/undrawn-forms';

function hasSignature({ catalog, context }: PDFDocument): boolean {
  if (dictAt(dictAt(catalog, 'Perms'), 'DocMDP')) return true;
  const fields = new Set(itemsAt(dictAt(catalog, 'AcroForm'), 'Fields'));
  for (const item of fields) {
    const field = context.lookup(item);
    if (!(field instanceof PDFDict)) continue;
    if (dictAt(field, 'V')?.has(key('ByteRange'))) return true;
    for (const kid of itemsAt(field, 'Kids')) fields.add(kid);
  }
  return false;
}

class OpenDocument implements EditablePdf {
  readonly pageCount: number;
  readonly isSigned: boolean;
  readonly hasCalculatedFields: boolean;
  private readonly form: AcroForm;
  private readonly pages: OpenPdf['pages'];
  private readonly analyses = new Map<number, Analysis>();

  constructor(
    private readonly source: OpenPdf,
    private readonly fonts: FontSource,
  ) {
    this.pages = source.pages;
    this.pageCount = this.pages.length;
    this.isSigned = hasSignature(source.document);
    this.form = new AcroForm(source, fonts);
    this.hasCalculatedFields = this.form.hasCalculatedFields;
  }

  private pageAt(page: number) {
    const found = this.pages[page - 1];
    if (!found) throw refused(`There is no page ${page}. The last page is ${this.pageCount}.`);
    return found;
  }

  private async analyse(page: number, pacer = new Pacer()): Promise<Analysis> {
    const { analyses } = this;
    const known = analyses.get(page);
    if (known) return known;
    const analysis = await analysePage(this.pageAt(page).node, pacer).catch((error: unknown) => {
      const failure = parseError(error);
      throw failure.kind === 'cannot-open'
        ? refused(`Page ${page} is damaged, so it can't be changed.`, error)
        : failure;
    });
    if (analyses.size >= MAX_CACHED_PAGES) analyses.delete(analyses.keys().next().value!);
    analyses.set(page, analysis);
    return analysis;
  }

  async readPage(page: number) {
    const { node } = this.pageAt(page);
    // A page whose content can't be read can still be annotated.
    const { runs = [], texts = [], locked = [] } = (await this.analyse(page).catch(skipUnreadable)) ?? {};
    const shown = [...runs, ...texts.flatMap((text) => text.runs)].map((run) => run.shown);
    return { ...readAnnotations(node), fields: this.form.fieldsOn(node), runs: [...shown, ...locked] };
  }

  async checkTextEdit(op: TextEditOp) {
    const analysis = await this.analyse(op.page);
    const text = analysis.texts.find((one) => holdsRunOf(op, one));
    // Throws if the field or comment can't take the edit.
    if (text) valueAfter(text, new Map([[op.payload.runId, op]]));
    const [{ keepsFont, run, width }] = await planEdit(op, (text ?? analysis).runs, this.fonts);
    return { keepsFont, box: boxOfLine(run.frame, width, op.payload.size) };
  }

  checkField(op: FieldOp) {
    return this.form.check(op);
  }

  measureText(text: string, size: number, maxWidth: number) {
    return measureText(text, size, maxWidth, this.fonts);
  }

  /** A draft with the form's new values, for the pages' own ops to go into. */
  private async startDraft(ops: readonly EditOp[], pacer: Pacer): Promise<Draft> {
    const draft = new Draft(this.source.document);
    const fieldOps = ops.filter((op) => op.type === 'field');
    let changesForm = fieldOps.length > 0;
    for (const op of ops) {
      if (changesForm || op.type !== 'textEdit' || !this.form.isHybrid) continue;
      const { texts } = await this.analyse(op.page, pacer);
      changesForm = texts.some((text) => text.entry === 'V' && holdsRunOf(op, text));
    }
    if (changesForm) await this.form.fill(draft, fieldOps, pacer);
    return draft;
  }

  private applyTo(draft: Draft, page: number, ops: readonly EditOp[], pacer: Pacer): Promise<PDFDict> {
    const { ref, node } = this.pageAt(page);
    return applyOps(
      { draft, ref, node, pacer, fonts: this.fonts, analyse: () => this.analyse(page, pacer) },
      ops.filter((op) => op.page === page),
    );
  }

  async previewPage(page: number, ops: readonly EditOp[]) {
    const pacer = new Pacer();
    const draft = await this.startDraft(ops, pacer);
    const { context } = draft;
    const { ref } = this.pageAt(page);
    const revised = await this.applyTo(draft, page, ops, pacer);
    // Links and form fields lead to other pages, which would be written too.
    for (const other of this.pages) if (other.ref !== ref) context.delete(other.ref);
    const tree = context.register(context.obj({ Type: 'Pages', Kids: [ref], Count: 1 }));
    revised.set(key('Parent'), tree);
    const catalog = context.lookup(context.trailerInfo.Root, PDFDict);
    const [OCProperties, form] = [catalog.get(key('OCProperties')), catalog.get(key('AcroForm'))];
    context.trailerInfo = {
      Root: context.register(context.obj({ Type: 'Catalog', Pages: tree, OCProperties, AcroForm: form })),
    };
    await draft.fonts.write(pacer);
    return savePdf({ document: draft.document, protection: null }, { pacer });
  }

  async save(ops: readonly EditOp[], work: Work = { pacer: new Pacer() }) {
    const draft = await this.startDraft(ops, work.pacer);
    for (const page of new Set(ops.map((op) => op.page))) {
      await this.applyTo(draft, page, ops, work.pacer);
      await work.pacer.yieldIfDue();
    }
    await draft.fonts.write(work.pacer);
    await emptyUndrawnForms(draft, work.pacer);
    return savePdf({ document: draft.document, protection: this.source.protection }, work);
  }
}

export interface EditingOptions {
  fonts: FontSource;
  password?: string;
  work?: Work;
}

/** Throws as `openPdf` does. `bytes` must stay as they are while the document is in use. */
export async function openForEditing(
  bytes: Uint8Array,
  { fonts, password, work = { pacer: new Pacer() } }: EditingOptions,
): Promise<EditablePdf> {
  const source = await openPdf(bytes, work, password);
  await checkAllPages(source, work);
  return new OpenDocument(source, fonts);
}
