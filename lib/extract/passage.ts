/** A position in a document that its viewer can go to. Pages and slides count from 1, the rest from 0. */
export type Place =
  | { kind: 'page'; page: number }
  /** An index into a Word document's `readingOrder`, flattened. In a table, `row` is one of its rows. */
  | { kind: 'block'; block: number; row?: number }
  | { kind: 'cell'; sheet: number; sheetName: string; row: number; column: number }
  | { kind: 'slide'; slide: number }
  /** In bytes from the start of a text file. A search result is at or after `offset`, on `line`, from 1. */
  | { kind: 'offset'; offset: number; line?: number };

/**
 * Text as the viewer shows it, with the place where it starts. A sheet's passage is one row, with a tab
 * for each step to the next column.
 */
export interface Passage {
  text: string;
  place: Place;
  /** Absent for body text. */
  role?: 'heading' | 'header-footer' | 'sheet-name';
}
