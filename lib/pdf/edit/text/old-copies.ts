// Old text can outlive its glyphs: in what a file keeps for screen readers, and in forms no longer drawn.
import { PDFArray, PDFDict, PDFNumber, PDFPageLeaf, PDFRawStream, PDFRef, type PDFObject } from 'pdf-lib';

import type { Pacer } from '@/lib/pacer';

import {
  decodedContents,
  dictAt,
  forEachReference,
  hasName,
  key,
  numberAt,
  treeEntries,
} from '../../file/objects';
import type { Show, Span } from '../content/model';
import { OperationReader } from '../content/operations';
import { TEXT_COPIES } from '../content/spans';
import { contentBytesOf, resourcesOf } from '../content/streams';
import type { Draft } from '../draft';
import type { PageRewrite } from '../page-rewrite';

/** A span's structure element and those around it. A figure's description is no copy of its text. */
function clearStructure(draft: Draft, page: PDFPageLeaf, { id, content }: Span): void {
  const parentsKey = numberAt(content.form?.stream.dict, 'StructParents') ?? numberAt(page, 'StructParents');
  if (id === undefined || parentsKey === undefined) return;
  const tree = dictAt(dictAt(draft.document.catalog, 'StructTreeRoot'), 'ParentTree');
  const entry = treeEntries(tree, 'Nums').find(
    ([number]) => number instanceof PDFNumber && number.asNumber() === parentsKey,
  );
  const elements = draft.context.lookup(entry?.[1]);
  const chain = new Set([elements instanceof PDFArray ? elements.get(id) : undefined]);
  for (const ref of chain) {
    const element = draft.context.lookup(ref);
    if (!(ref instanceof PDFRef && element instanceof PDFDict)) return;
    const copies = (hasName(element, 'S', 'Figure') ? ['ActualText'] : TEXT_COPIES).map(key);
    for (const name of copies) if (element.has(name)) draft.revise(ref).delete(name);
    chain.add(element.get(key('P')));
  }
}

/** Removes the second copies of the text that these operations drew. */
export function clearTextCopies(rewrite: PageRewrite, page: PDFPageLeaf, shows: Show[]): void {
  for (const span of new Set(shows.flatMap((show) => show.spans))) {
    clearStructure(rewrite.draft, page, span);
    if (!span.repeatsText) continue;
    rewrite.replace(
      span,
      `\n${key(span.tag)} ${span.id === undefined ? 'BMC' : `<</MCID ${span.id}>> BDC`}\n`,
    );
    if (span.propertiesName) {
      rewrite
        .resourcesOf(span.content)
        .group('Properties')
        .set(key(span.propertiesName), rewrite.draft.context.obj({}));
    }
  }
}

function namesPlacedBy(holder: PDFPageLeaf | PDFRawStream): Set<string> {
  const reader = new OperationReader(
    holder instanceof PDFPageLeaf ? contentBytesOf(holder) : decodedContents(holder),
  );
  const names = new Set<string>();
  while (reader.next()) if (reader.operator === 'Do') names.add(String(reader.operands[0]));
  return names;
}

/**
 * Empties each replaced form that nothing draws any more. Being listed is not enough to tell, since many
 * files give all their pages one list of resources.
 */
export async function emptyUndrawnForms(draft: Draft, pacer: Pacer): Promise<void> {
  const { context, replacedForms } = draft;
  if (replacedForms.size === 0) return;
  const reached = new Set([context.trailerInfo.Root as PDFRef]);
  const names = new Map<string, PDFObject[]>();
  const drawn = new Set<PDFObject>();

  /** Replaced forms are entered only once something is found to draw them. */
  function draw(form: PDFObject | undefined): void {
    if (!(form instanceof PDFRef) || !replacedForms.has(form)) return;
    drawn.add(form);
    reached.add(form);
  }

  for (const ref of reached) {
    const object = context.lookup(ref);
    forEachReference(object, (next) => replacedForms.has(next) || reached.add(next));
    if (object instanceof PDFDict) draw(dictAt(object, 'AP')?.get(key('N')));
    const isDrawing = object instanceof PDFRawStream && object.dict.has(key('BBox'));
    if (!isDrawing && !(object instanceof PDFPageLeaf)) continue;

    const resources = object instanceof PDFPageLeaf ? resourcesOf(object) : dictAt(object.dict, 'Resources');
    const listed = (dictAt(resources, 'XObject')?.entries() ?? []).filter(([, form]) =>
      replacedForms.has(form),
    );
    for (const [name, form] of listed)
      names.set(name.decodeText(), [...(names.get(name.decodeText()) ?? []), form]);
    if (listed.length > 0) {
      const placed = namesPlacedBy(object);
      for (const [name, form] of listed) if (placed.has(name.decodeText())) draw(form);
    } else if (isDrawing && !resources) {
      // A form without resources uses those of the page that places it.
      for (const name of namesPlacedBy(object)) names.get(name)?.forEach(draw);
    }
    if (pacer.due) await pacer.breathe();
  }

  for (const form of replacedForms) {
    if (drawn.has(form) || !(form instanceof PDFRef)) continue;
    context.assign(form, context.stream('', { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 0, 0] }));
  }
}
