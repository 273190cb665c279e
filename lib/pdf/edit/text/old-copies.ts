// A tagged PDF repeats its text for screen readers. Those copies would keep the old text after an edit.
import { PDFArray, PDFDict, PDFNumber, PDFRef, type PDFPageLeaf } from 'pdf-lib';

import { dictAt, hasName, key, numberAt, treeEntries } from '../../file/objects';
import type { Show, Span } from '../content/model';
import { TEXT_COPIES } from '../content/spans';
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
