// An edited form XObject is a copy. The original would keep the old text in the file.
import { PDFDict, PDFPageLeaf, PDFRawStream, PDFRef, type PDFObject } from 'pdf-lib';

import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, forEachReference, key } from '../../file/objects';
import { resourcesOf } from '../../file/page-tree';
import { decodedContents } from '../../file/streams';
import { OperationReader } from '../content/operations';
import { contentBytesOf } from '../content/streams';
import type { Draft } from '../draft';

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
    const appearances = object instanceof PDFDict ? dictAt(object, 'AP') : undefined;
    forEachReference(appearances, draw);
    forEachReference(dictAt(appearances, 'N'), draw);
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
    if (pacer.due) await pacer.yieldIfDue();
  }

  for (const form of replacedForms) {
    if (drawn.has(form) || !(form instanceof PDFRef)) continue;
    context.assign(form, context.stream('', { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 0, 0] }));
  }
}
