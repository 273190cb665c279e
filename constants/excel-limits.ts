/** Excel's own grid. A cell outside it means that the file is damaged. */
export const MAX_SHEET_ROWS = 1_048_576;
export const MAX_SHEET_COLUMNS = 16_384;

/** Stored cells on one sheet. Only the sheet on screen is held in memory. */
export const MAX_SHEET_CELLS = 5_000_000;
