import type { PDFDict, PDFObject, PDFPageLeaf, PDFRef } from 'pdf-lib';

import { skipUnreadable } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { key } from '../file/objects';
import type { FontSource } from '../fonts/font-source';
import { signatureOperations, textOperations } from './additions';
import { holdsRunOf, type Analysis } from './analysis';
import { Resources, type Draft } from './draft';
import type { Box, EditOp, SignatureOp, TextAddOp, TextEditOp } from './edit-op';
import { fieldsUnder, takeBackground } from './field-backgrounds';
import { boxAround } from './geometry';
import { rotationOf } from './page-boxes';
import { PageRewrite } from './page-rewrite';
import { editAnnotationText } from './text/annotation-texts';
import { applyEdits } from './text/apply-edits';
import { withLinksUpdated } from './text/links';
import { clearTextCopies } from './text/old-copies';
import { planEdit } from './text/plan-edit';
import { annotationsAfter, isUnderDrawing, stampOf } from './write-annotations';

export interface PageInDraft {
  draft: Draft;
  ref: PDFRef;
  node: PDFPageLeaf;
  fonts: FontSource;
  pacer: Pacer;
  /** Throws if the page's content can't be read. */
  analyse(): Promise<Analysis>;
}

function coveredBy(op: EditOp): Box[] {
  if (op.type === 'textEdit' || op.type === 'erase' || op.type === 'field') return [];
  return [op.type === 'ink' ? boxAround(op.payload.points, op.payload.width / 2) : op];
}

/** Adds to the page's content. Where another app's drawing would cover that, it adds a stamp annotation instead. */
async function add(
  page: PageInDraft,
  rewrite: PageRewrite,
  annotations: PDFObject[],
  op: TextAddOp | SignatureOp,
) {
  const { draft, node, fonts } = page;
  const isStamp = isUnderDrawing(draft, annotations, op);
  const resources = isStamp ? new Resources(draft.context, undefined) : rewrite.resourcesOf();
  const operations =
    op.type === 'signature'
      ? signatureOperations(op, rotationOf(node))
      : await textOperations(op, rotationOf(node), fonts, draft, resources);
  if (isStamp) annotations.push(stampOf(draft, page.ref, op, operations, resources.dict));
  else rewrite.add(operations);
}

/** Puts one page's ops into the draft, and gives the draft's copy of the page. */
export async function applyOps(page: PageInDraft, ops: readonly EditOp[]): Promise<PDFDict> {
  const { draft, ref, node, fonts, pacer } = page;
  const revised = draft.revise(ref);
  let annotations = annotationsAfter(draft, node, ref, ops);
  const edits = new Map<string, TextEditOp>();
  for (const op of ops) if (op.type === 'textEdit') edits.set(op.payload.runId, op);
  const additions = ops.filter((op) => op.type === 'textAdd' || op.type === 'signature');
  const fields = fieldsUnder(draft, annotations, ops.flatMap(coveredBy));

  let analysis;
  if (edits.size + additions.length > 0) analysis = await page.analyse();
  // A page whose content can't be read can still be annotated.
  else if (fields.length > 0) analysis = await page.analyse().catch(skipUnreadable);
  if (analysis) {
    const { content, runs, texts } = analysis;
    const rewrite = new PageRewrite(draft, content);
    for (const text of texts) await editAnnotationText(draft, text, edits, fonts);
    for (const field of fields) rewrite.add(await takeBackground(draft, annotations, field, pacer));
    for (const op of additions) await add(page, rewrite, annotations, op);
    const plans = [];
    for (const op of edits.values()) {
      if (texts.some((text) => holdsRunOf(op, text))) continue;
      const planned = await planEdit(op, runs, fonts);
      annotations = withLinksUpdated(draft, annotations, planned[0].run, op.payload.text);
      plans.push(...planned);
    }
    clearTextCopies(rewrite, node, applyEdits(rewrite, plans));
    rewrite.finish(node, revised);
  }
  if (annotations.length > 0) revised.set(key('Annots'), draft.context.obj(annotations));
  else revised.delete(key('Annots'));
  return revised;
}
