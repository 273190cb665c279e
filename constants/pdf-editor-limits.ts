const MB = 1024 * 1024;

export const WARN_BEFORE_EDITING_BYTES = 200 * MB;
/** Saving holds the file twice in memory, and reading it passes through Android's much smaller Java heap. */
export const MAX_EDITED_BYTES = 400 * MB;

export const MAX_SAVED_SIGNATURES = 3;
export const MAX_UNDO_STEPS = 500;
