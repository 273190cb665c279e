/** A text file is read this much at a time. */
export const TEXT_RANGE_BYTES = 64 * 1024;
/** The encoding is detected from this much, which is all that the detector's statistics use. */
export const TEXT_SAMPLE_BYTES = 16 * 1024;

/** Android lays out one text view at once, so a longer line is shown as several. */
export const MAX_ROW_CHARACTERS = 2000;
export const MAX_ROW_LINES = 24;

export const TEXT_SIZES = { min: 10, max: 32, initial: 15 };

/** A file longer than this gets a control for jumping about in it. */
export const LONG_TEXT_BYTES = 256 * 1024;
/** After a jump, at least this much text is loaded on each side: more than a screen holds. */
export const TEXT_MARGIN_BYTES = 16 * 1024;
