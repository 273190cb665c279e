const MB = 1024 * 1024;

/** One unpacked part that is read piece by piece, such as a worksheet or a document's body. */
export const MAX_STREAMED_PART_BYTES = 512 * MB;
/** One unpacked part that is held whole, such as a picture, a slide or a style sheet. */
export const MAX_WHOLE_PART_BYTES = 96 * MB;
/** Elements inside elements. Twenty tables nested in each other, each in a text box, stay below it. */
export const MAX_XML_DEPTH = 256;
/** A package's list of parts. This holds about 200,000. */
export const MAX_ZIP_DIRECTORY_BYTES = 16 * MB;
