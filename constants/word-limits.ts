/** The Word viewer's zoom, as multiples of its reading size. The buttons go through these steps. */
export const WORD_ZOOM_STEPS = [0.5, 0.75, 1, 1.25, 1.5, 2, 3] as const;
/** Tables inside tables in a DOC or RTF file. In a DOCX file, MAX_XML_DEPTH is the limit. */
export const MAX_TABLE_DEPTH = 64;
/** Paragraphs, runs, figures and table cells, all held in memory. About 15,000 ordinary pages. */
export const MAX_WORD_ITEMS = 750_000;
/** A DOCX body larger than this is refused before it is read. Word writes about 20 KB a page. */
export const MAX_WORD_BODY_BYTES = 256 * 1024 * 1024;
/** RTF is held as one string, and spells each byte of a picture with two. */
export const MAX_RTF_BYTES = 128 * 1024 * 1024;
/** RTF groups inside one another. Word writes about ten. */
export const MAX_RTF_DEPTH = 256;
/** Words and groups in one RTF table of fonts, styles or lists. Word writes a few thousand. */
export const MAX_RTF_DEFINITION_TOKENS = 500_000;
