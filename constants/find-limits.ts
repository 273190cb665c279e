/** Find keeps this many matches on each side of where it starts. The count then ends in a plus. */
export const MAX_MATCHES_EACH_WAY = 5000;
/** Typing must pause this long before the document is searched again. */
export const FIND_DELAY_MS = 200;
/** How much of a match's line is kept before it and after it, in characters. */
export const MATCH_CONTEXT = { before: 20, after: 70 };
/** Scrolling must pause this long before the reading position is stored. */
export const POSITION_SAVE_DELAY_MS = 1000;
