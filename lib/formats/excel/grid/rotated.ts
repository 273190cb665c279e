import type { Frame, TextBox } from './box-model';
import { CELL_PADDING, estimatedWidth, LINE_SPACING, slopeOf } from './metrics';

const SMALLEST_TEXT = 0.6;

/** Lays a cell's text along its slope. `turned` is the text's own frame before it turns about its centre. */
export function rotate(box: TextBox, degrees: number): TextBox {
  const { frame, style, text } = box;
  const { sine, cosine } = slopeOf(degrees);
  const isUpright = Math.abs(degrees) === 90;
  const wanted = estimatedWidth(text, style.font);
  const lineHeight = box.fontSize * LINE_SPACING;
  const room = Math.max(1, (frame.height - CELL_PADDING - lineHeight * cosine) / sine);
  const linesAcross = Math.max(1, Math.floor(frame.width / lineHeight));
  const lines =
    isUpright && style.wrap ? Math.min(linesAcross, Math.ceil(wanted / room) + (wanted > room ? 1 : 0)) : 1;
  const scale = Math.min(1, Math.max(SMALLEST_TEXT, (room * lines) / wanted));

  const [width, height] = [Math.min(wanted * scale + 2, room), lines * lineHeight * scale];
  const [across, down] = [width * cosine + height * sine, width * sine + height * cosine];
  const spare = { x: frame.width - across, y: frame.height - down };
  const y = { top: 2, center: spare.y / 2, bottom: spare.y - 2 }[style.verticalAlign];
  // Slanted text that is wider than its cell has its foot in the cell, and leans over the neighbour.
  const foot = (frame.width - height * sine) / 2;
  const leaning = degrees > 0 ? foot : spare.x - foot;
  const x =
    spare.x < 0 && !isUpright
      ? leaning
      : { left: 2, center: spare.x / 2, right: spare.x - 2 }[style.align ?? 'center'];
  const turned: Frame = { left: x + (across - width) / 2, top: y + (down - height) / 2, width, height };
  return { ...box, lines, fontSize: box.fontSize * scale, align: 'left', turned: { frame: turned, degrees } };
}
