/** The Word viewer's zoom, as multiples of its reading size. The buttons go through these steps. */
export const WORD_ZOOM_STEPS = [0.5, 0.75, 1, 1.25, 1.5, 2, 3] as const;
/** Tables inside tables in a DOC file. In a DOCX file, MAX_XML_DEPTH is the limit. */
export const MAX_TABLE_DEPTH = 64;
/** Paragraphs, runs, figures and table cells, all held in memory. About 15,000 ordinary pages. */
export const MAX_WORD_ITEMS = 750_000;
/** A DOCX body larger than this is refused before it is read. Word writes about 20 KB a page. */
export const MAX_WORD_BODY_BYTES = 256 * 1024 * 1024;
