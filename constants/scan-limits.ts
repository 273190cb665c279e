/** Native calls run one at a time, but queueing a few hides the bridge's latency. */
export const CONCURRENT_FILE_CALLS = 8;
