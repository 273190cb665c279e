/** At the 96 pixels to an inch that Office and CSS assume. */
export const POINTS_PER_PIXEL = 0.75;
