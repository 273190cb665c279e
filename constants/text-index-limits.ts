/** Of one document: about 3,000 printed pages. What follows is not indexed. */
export const MAX_DOCUMENT_CHARACTERS = 8_000_000;
/** The database, which holds about this much text: 100,000 ordinary documents. */
export const MAX_INDEX_BYTES = 2_000_000_000;

/** A document that makes no progress for this long, not counting pauses, is skipped. */
export const STALL_MS = 60_000;
/** A document is skipped once the app, or the PDF engine, has died this often while reading it. */
export const MAX_CRASHES = 2;

/** A keystroke makes this many snippets, which is over a screenful. Scrolling down makes the rest. */
export const SNIPPETS_PER_PAGE = 10;
