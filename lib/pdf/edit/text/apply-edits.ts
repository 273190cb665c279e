import type { Content, Glyph, Show } from '../content/model';
import { PageFont } from '../font/page-font';
import type { PageRewrite } from '../page-rewrite';
import { hexOf } from '../values';
import type { EditPlan } from './plan-edit';
import { ShowWriter, type FontNames } from './show-writer';

function fontNames(rewrite: PageRewrite, content: Content): FontNames {
  const { draft } = rewrite;
  return {
    nameOf: (face) =>
      rewrite
        .resourcesOf(content)
        .nameOf('Font', face instanceof PageFont ? face.object : draft.addedFont(face).ref),
    hexFor: ({ face, code }) =>
      face instanceof PageFont ? hexOf(code.bytes) : draft.addedFont(face).encodeText(code.text!).asString(),
  };
}

/** Takes the runs' glyphs out of the page and draws the new ones. Gives the operations that it changed. */
export async function applyEdits(rewrite: PageRewrite, plans: EditPlan[]): Promise<Show[]> {
  const removed = new Set<Glyph>();
  const insertedAt = new Map<Glyph, EditPlan>();
  for (const plan of plans) {
    for (const { glyph, echoes } of plan.run.cells.flatMap((cell) => cell.glyphs)) {
      for (const one of [glyph, ...echoes]) removed.add(one);
    }
    insertedAt.set(plan.run.anchor.glyph, plan);
    for (const face of new Set(plan.pieces.map((piece) => piece.face))) {
      if (!(face instanceof PageFont)) await rewrite.draft.addFont(face);
    }
  }

  const shows = [...new Set([...removed].map((glyph) => glyph.show))];
  for (const show of shows) {
    const writer = new ShowWriter(show, fontNames(rewrite, show.content));
    for (const glyph of show.glyphs) {
      const plan = insertedAt.get(glyph);
      if (plan) writer.insert(plan);
      else if (!removed.has(glyph)) writer.keep(glyph);
    }
    rewrite.replace(show, writer.finish());
  }
  return shows;
}
