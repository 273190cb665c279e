/** The Word viewer's zoom, as multiples of its reading size. The buttons go through these steps. */
export const WORD_ZOOM_STEPS = [0.5, 0.75, 1, 1.25, 1.5, 2, 3] as const;
/** Tables inside tables in a DOC file. In a DOCX file, MAX_XML_DEPTH is the limit. */
export const MAX_TABLE_DEPTH = 64;
