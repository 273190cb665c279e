/** Cells, pictures and stretches of text in one web page. A table of a million cells fits. */
export const MAX_HTML_ITEMS = 2_000_000;
/** Tables inside tables. */
export const MAX_HTML_TABLE_DEPTH = 64;
/** As many as an Excel sheet has. */
export const MAX_HTML_COLUMNS = 16_384;
/** Elements that are open at once. Careless exports leave a few open in every row. */
export const MAX_HTML_DEPTH = 500_000;
/** Later style rules are ignored, since each is tried against each new kind of element. */
export const MAX_CSS_RULES_PER_NAME = 200;
