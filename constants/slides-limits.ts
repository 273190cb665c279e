export const MAX_SLIDES = 10_000;
/** What one slide may hold. A detailed map has a few thousand shapes, and a hundred thousand points. */
export const MAX_ON_SLIDE = { shapes: 20_000, cells: 20_000, runs: 50_000, points: 1_000_000 } as const;
/** Groups inside groups. */
export const MAX_GROUP_DEPTH = 100;

/** Enough for the open slide, its neighbours and the thumbnails in sight. */
export const KEPT_SLIDES = 24;
/** How much of the pictures that were last shown stays unpacked. */
export const PICTURE_CACHE_CHARACTERS = 24 * 1024 * 1024;

/** As multiples of the size that fits the screen. The buttons go through these steps. */
export const SLIDE_ZOOM_STEPS = [1, 2, 3, 4] as const;
/** Android draws shapes into a bitmap. Past this many pixels a side, a zoomed slide's are stretched. */
export const MAX_DRAWING_PIXELS = 2800;
