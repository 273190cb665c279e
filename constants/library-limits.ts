/** On the phone's own storage. */
export const OUTPUT_FOLDER = 'Documents/Converted';

/** Past either limit, the Recent copies that were opened longest ago go. Starred ones stay. */
export const MAX_RECENT_FILES = 30;
export const MAX_RECENT_BYTES = 500 * 1024 * 1024;

/** A list starts with this many rows, many screens of them. Scrolling down adds the rest. */
export const FIRST_ROWS = 200;
