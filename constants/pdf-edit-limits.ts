/** Drawings nested deeper than this are not searched for text. */
export const MAX_FORM_DEPTH = 24;
/** The instructions of one page, counting a drawing each time it is placed. */
export const MAX_PAGE_CONTENT_BYTES = 96 * 1024 * 1024;
/** Text that has grown is narrowed to fit before its neighbour, down to this fraction of its width. */
export const MIN_TEXT_SQUEEZE = 0.5;
export const MIN_TEXT_SIZE = 0.5;
export const MAX_TEXT_SIZE = 1000;
/** Text that is too long for its form field is made smaller, down to this size. */
export const MIN_FIELD_TEXT_SIZE = 5;
/** How many pages stay analysed in memory. */
export const MAX_CACHED_PAGES = 6;
