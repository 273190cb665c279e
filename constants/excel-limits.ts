/** Excel's own grid. A cell outside it means that the file is damaged. */
export const MAX_SHEET_ROWS = 1_048_576;
export const MAX_SHEET_COLUMNS = 16_384;

/** Stored cells on one sheet. Only the sheet on screen is held in memory. */
export const MAX_SHEET_CELLS = 5_000_000;

/** Of an XML spreadsheet or a web archive. */
export const MAX_SHEETS = 5000;

/** The cells, rows and runs of text of one HTML sheet: about a million cells. */
export const MAX_HTML_SHEET_ITEMS = 2_500_000;

/** Ranges of conditional formats on one sheet. Later ones are not drawn. */
export const MAX_RULE_RANGES = 10_000;
/** Cells that one sheet's colour scales, ranks and duplicate checks may read. Later rules are not drawn. */
export const MAX_RULE_CELLS = 300_000;
