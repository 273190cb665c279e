import type { Alignment, Borders, CellStyle } from '../model';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A cell's fill and borders. */
export interface PaintBox {
  column: number;
  frame: Frame;
  fill?: string;
  borders?: Borders;
}

/** A cell's text. Its frame takes in the empty cells that the text spills over. */
export interface TextBox {
  row: number;
  column: number;
  frame: Frame;
  text: string;
  style: CellStyle;
  color?: string;
  align: Alignment;
  fontSize: number;
  lines: number;
  /** For rotated text: its frame within the cell's, before it turns anticlockwise about its centre. */
  turned?: { frame: Frame; degrees: number };
}
