const MB = 1024 * 1024;

/** One unpacked part that is read piece by piece, such as a worksheet or a document's body. */
export const MAX_STREAMED_PART_BYTES = 512 * MB;
/** One unpacked part that is held whole, such as a picture. */
export const MAX_WHOLE_PART_BYTES = 96 * MB;
/** One XML part that is parsed whole, such as a slide or a style sheet. Its tree takes several times as much. */
export const MAX_PARSED_PART_BYTES = 32 * MB;
/** One element of a streamed part, such as a paragraph with its text boxes, or a row. */
export const MAX_XML_ELEMENT_CHARACTERS = 16 * MB;
/** Elements inside elements. Twenty tables nested in each other, each in a text box, stay below it. */
export const MAX_XML_DEPTH = 256;
/** A package's list of parts. This holds about 200,000. */
export const MAX_ZIP_DIRECTORY_BYTES = 16 * MB;
