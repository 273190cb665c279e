// What both the sheet's model and that of its style rules are built from.

export interface Font {
  /** In points. */
  size: number;
  color?: string;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
}

export interface Edges {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

/** Both ends are included. */
export type CellRange = Edges;
