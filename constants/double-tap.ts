/** From one release to the next: Android's 300 ms between two taps, plus the second tap itself. */
export const DOUBLE_TAP_MS = 400;

/** In dp. Less than a touch target, so that quick taps on neighbouring controls both count. */
export const DOUBLE_TAP_SLOP = 32;
