import { IDENTITY, multiply } from '@/lib/formats/vector/matrix';
import type { Matrix } from '@/lib/formats/vector/model';

import type { Box } from '../edit-op';
import { contains, matrixOf } from '../geometry';
import type { Glyph, GraphicsState, Place, Show, Span } from './model';
import { Literal, type Operand } from './operations';

/** Follows where text is drawn, and collects its glyphs. */
export class TextCursor {
  readonly glyphs: Glyph[] = [];
  private lineMatrix = IDENTITY;
  private offset = 0;
  private lastShow: Show | null = null;
  private isExact = true;
  private block = 0;
  private coveredUpTo = 0;

  startBlock(): void {
    this.block += 1;
    this.startLine(IDENTITY);
  }

  startLine(matrix: Matrix | Operand[]): void {
    this.lineMatrix = matrixOf(matrix);
    this.offset = 0;
    this.lastShow = null;
    this.isExact = true;
  }

  nextLine(x: number, y: number): void {
    this.startLine(multiply([1, 0, 0, 1, x, y], this.lineMatrix));
  }

  /** Notes that an opaque picture is painted over this part of the page. */
  cover(box: Box): void {
    for (const glyph of this.glyphs.slice(this.coveredUpTo)) {
      const [, , , , x, y] = glyph.show.glyphMatrix;
      glyph.isUnderScan = contains(box, { x, y, w: 0, h: 0 });
    }
    this.coveredUpTo = this.glyphs.length;
  }

  show(items: Operand[], place: Place, state: GraphicsState, spans: readonly Span[], prelude: string): void {
    const { font, fontSize, stretch, characterSpacing, wordSpacing, rise } = state;
    if (this.lastShow) this.lastShow.isContinued = true;
    const sized: Matrix = [fontSize * stretch, 0, 0, fontSize, 0, rise];
    const show: Show = {
      ...place,
      state,
      block: this.block,
      lineMatrix: this.lineMatrix,
      glyphMatrix: multiply(multiply(sized, this.lineMatrix), state.matrix),
      prelude,
      startOffset: this.offset,
      endOffset: this.offset,
      glyphs: [],
      spans,
      isContinued: false,
      isPlacedExactly: this.isExact,
    };
    this.isExact &&= font?.hasWidths === true;

    let { offset } = this;
    for (const item of items) {
      if (typeof item === 'number') offset -= (item / 1000) * fontSize * stretch;
      if (!(item instanceof Literal) || !font) continue;
      for (const code of font.decode(item.bytes)) {
        const spacing = characterSpacing + (code.bytes === ' ' ? wordSpacing : 0);
        const nextOffset = offset + (code.width * fontSize + spacing) * stretch;
        const glyph = { show, code, offset, nextOffset, text: code.text, hasActualText: false };
        show.glyphs.push(glyph);
        this.glyphs.push(glyph);
        offset = nextOffset;
      }
    }
    this.offset = show.endOffset = offset;
    this.lastShow = show;
  }
}
