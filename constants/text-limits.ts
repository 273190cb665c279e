/** A text file is read this much at a time. */
export const TEXT_RANGE_BYTES = 64 * 1024;

/** Android lays out one text view at once, so a longer line is shown as several. */
export const MAX_PASSAGE_CHARACTERS = 2000;
export const MAX_PASSAGE_LINES = 24;

export const TEXT_SIZES = { min: 10, max: 32, initial: 15 };
