/** Android passes each file's address up to three times, in one message that may not exceed 1 MB. */
export const MAX_SHARED_FILES = 300;
