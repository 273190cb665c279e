import { PDFHexString, type PDFObject } from 'pdf-lib';

import { multiply } from '@/lib/formats/vector/matrix';

import { BOLD_OUTLINE, ITALIC_SLANT } from '../../fonts/type3-font';
import type { Glyph, Show } from '../content/model';
import { paintSetting, rgbSetting } from '../content/paint';
import { hexOf, numeral, numerals } from '../values';
import { isSubstitute, type Letter } from './choose-font';
import type { EditPlan } from './plan-edit';
import { isSlanted, placementOf, THICKENED } from './run';

/** In thousandths of the font size. */
const MIN_SHIFT = 0.001;

/** The fonts of the content that is being rewritten. */
export interface FontNames {
  nameOf(font: PDFObject): string;
  /** The letter's font, and its code in hexadecimal. */
  encode(letter: Letter): { ref: PDFObject; hex: string };
}

/**
 * Rewrites one operation that draws text. Whatever it changes of the state it puts back, and it ends where
 * the old operation ended, so that nothing after it moves.
 */
export class ShowWriter {
  private text: string;
  /** The open TJ array. */
  private items = '';
  /** In text space: where the next glyph would be drawn, and what a shift of one thousand moves it by. */
  private offset: number;
  private unit: number;

  constructor(
    private readonly show: Show,
    private readonly fonts: FontNames,
  ) {
    this.text = `\n${show.prelude}\n`;
    this.offset = show.startOffset;
    this.unit = show.state.fontSize * show.state.stretch;
  }

  private put(operations: string): void {
    if (this.items) this.text += `[${this.items}] TJ\n`;
    this.items = '';
    this.text += `${operations}\n`;
  }

  private moveTo(offset: number): void {
    const shift = ((this.offset - offset) / this.unit) * 1000;
    if (Math.abs(shift) >= MIN_SHIFT) this.items += ` ${numeral(shift)} `;
    this.offset = offset;
  }

  private draw(hex: string, offset: number, nextOffset: number): void {
    this.moveTo(offset);
    this.items = this.items.endsWith('>') ? `${this.items.slice(0, -1)}${hex}>` : `${this.items}<${hex}>`;
    this.offset = nextOffset;
  }

  keep({ code, offset, nextOffset }: Glyph): void {
    this.draw(hexOf(code.bytes), offset, nextOffset);
  }

  /** Pairs of operations: one that gives the new text its look, and one that undoes it. */
  private changesFor(plan: EditPlan): [set: string, undo: string][] {
    const { state, content, lineMatrix } = this.show;
    const placement = placementOf(this.show);
    const tracking = (plan.run.tracking / placement.glyphUnit) * state.fontSize * plan.scale;
    const changes: [string, string][] = [
      [`${numeral(tracking)} Tc`, `${numeral(state.characterSpacing)} Tc`],
      ['0 Tw', `${numeral(state.wordSpacing)} Tw`],
      [`${numeral(100 * state.stretch * plan.squeeze)} Tz`, `${numeral(100 * state.stretch)} Tz`],
    ];
    const wasThickened = state.renderMode === THICKENED;
    const thickens = plan.isThickened && !wasThickened;
    if (plan.color)
      changes.push([rgbSetting(plan.color, 'rg'), paintSetting(state.fill, 'rg', content.resources)]);
    if (thickens || (plan.color && state.renderMode !== 0)) {
      changes.push([
        rgbSetting(plan.color ?? plan.run.shown.color, 'RG'),
        paintSetting(state.stroke, 'RG', content.resources),
      ]);
    }
    if (plan.isThickened !== wasThickened)
      changes.push([`${thickens ? THICKENED : 0} Tr`, `${state.renderMode} Tr`]);
    if (thickens) {
      const [a, b, c, d] = state.matrix;
      const outline =
        ((plan.run.overprint || BOLD_OUTLINE * placement.size) * plan.scale) /
        Math.sqrt(Math.abs(a * d - b * c));
      changes.push([`${numeral(outline)} w [] 0 d`, `${numeral(state.lineWidth)} w ${state.dash}`]);
    }
    if (plan.isSlanted !== isSlanted(placement)) {
      const slant = (plan.isSlanted ? ITALIC_SLANT : 0) - placement.slant;
      const lean = (slant * placement.size) / state.font!.em / state.fontSize / placement.textUnit;
      const leaning = multiply([1, 0, lean, 1, -lean * state.rise, 0], lineMatrix);
      changes.push([`${numerals(leaning)} Tm`, `${numerals(lineMatrix)} Tm`]);
    }
    return changes.filter(([set, undo]) => set !== undo);
  }

  private putState(operations: string[]): void {
    this.put(operations.join('\n'));
    if (operations.some((operation) => operation.endsWith('Tm'))) this.offset = 0;
  }

  insert(plan: EditPlan): void {
    const { run, pieces, scale, squeeze } = plan;
    if (pieces.length === 0) return;
    const { state } = this.show;
    const { anchor } = run;
    const { textUnit } = placementOf(this.show);
    const offsetAt = (along: number) =>
      anchor.glyph.offset + (along * scale * squeeze - anchor.start) / textUnit;

    const changes = this.changesFor(plan);
    this.putState(changes.map(([set]) => set));
    let font: PDFObject | undefined;
    for (const piece of pieces) {
      const { ref, hex } = this.fonts.encode(piece);
      if (ref !== font) {
        font = ref;
        const size = state.fontSize * scale * (isSubstitute(piece.face) ? run.font.em : 1);
        this.put(`${this.fonts.nameOf(font)} ${numeral(size)} Tf`);
        this.unit = size * state.stretch * squeeze;
      }
      if (piece.opens) this.put(`/Span <</ActualText ${PDFHexString.fromText(piece.opens)}>> BDC`);
      this.draw(hex, offsetAt(piece.start), offsetAt(piece.start + piece.width + run.tracking));
      if (piece.closes) this.put('EMC');
    }
    this.putState([
      ...changes.map(([, undo]) => undo),
      `${this.fonts.nameOf(state.font!.object)} ${numeral(state.fontSize)} Tf`,
    ]);
    this.unit = state.fontSize * state.stretch;
  }

  finish(): string {
    if (this.show.isContinued) this.moveTo(this.show.endOffset);
    this.put('');
    return this.text;
  }
}
