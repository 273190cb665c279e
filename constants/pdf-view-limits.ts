/** 80 MB of memory. An A3 page at 300 dpi is just below it. */
export const MAX_RENDER_PIXELS = 20_000_000;
/** The longest side of a canvas that every WebView accepts. */
export const MAX_RENDER_SIDE = 16_384;

/** 1 is a page that fits the screen. */
export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 5;

export const PASSWORD_TRIES = 3;

/** The first page is drawn before pdf.js starts to look for attached files and XFA. */
export const INSPECTION_DELAY_MS = 400;
