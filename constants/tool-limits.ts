export const MIN_MERGED_FILES = 2;
export const MAX_MERGED_PAGES = 2000;
/** A job holds its PDFs in memory beside its result. */
export const MAX_INPUT_MEGABYTES = 400;

export const MAX_IMAGES = 100;
/** In pixels, on the long edge. */
export const MAX_IMAGE_EDGE = 3000;
