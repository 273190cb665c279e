/** The space that a block is drawn in. */
export interface Frame {
  width: number;
  /** Screen units for each of the document's points, zoom included. */
  scale: number;
  zoom: number;
  /** The colour behind the text. */
  shading?: string;
}

export const LINE_COLOR = '#8a8a8a';
