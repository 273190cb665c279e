/** Native calls run one at a time, but keeping a few waiting hides the delay of reaching them. */
export const CONCURRENT_FILE_CALLS = 8;
