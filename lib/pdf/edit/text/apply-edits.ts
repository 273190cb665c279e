import type { PDFObject } from 'pdf-lib';

import { ShippedFont } from '../../fonts/shipped-font';
import type { Content, Glyph, Show } from '../content/model';
import { PageFont } from '../font/page-font';
import type { PageRewrite } from '../page-rewrite';
import { hexOf } from '../values';
import type { Letter } from './choose-font';
import type { EditPlan } from './plan-edit';
import { ShowWriter, type FontNames } from './show-writer';

function fontNames(rewrite: PageRewrite, content: Content): FontNames {
  const { draft } = rewrite;
  const nameOf = (font: PDFObject) => rewrite.resourcesOf(content).nameOf('Font', font);
  const encode = ({ face, code }: Letter): { ref: PDFObject; hex: string } => {
    if (face instanceof PageFont) return { ref: face.object, hex: hexOf(code.bytes) };
    if (face instanceof ShippedFont) return draft.fonts.encodePlain(face, code.text!);
    if (typeof face !== 'string') return draft.fonts.encodeShaped(face);
    const font = draft.standardFont(face);
    return { ref: font.ref, hex: font.encodeText(code.text!).asString() };
  };
  return { nameOf, encode };
}

/** Takes the runs' glyphs out of the page and draws the new ones. Gives the operations that it changed. */
export function applyEdits(rewrite: PageRewrite, plans: EditPlan[]): Show[] {
  const removed = new Set<Glyph>();
  const insertedAt = new Map<Glyph, EditPlan>();
  for (const plan of plans) {
    for (const { glyph, echoes } of plan.run.cells.flatMap((cell) => cell.glyphs)) {
      for (const one of [glyph, ...echoes]) removed.add(one);
    }
    insertedAt.set(plan.run.anchor.glyph, plan);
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
