/** How one kind of font reads its strings. */
export interface Codes {
  hasWidths: boolean;
  isVertical: boolean;
  /** The height of the type at a font size of 1. */
  em: number;
  split(bytes: string): string[];
  textOf(code: number): string | undefined;
  widthOf(code: number): number;
  /** Only if the font is sure to draw the character. */
  bytesFor(character: string): string | undefined;
}
