/** What can be put on a page. These belong to the document, so they are not the theme's. */
export const INK_COLORS = {
  Black: '#000000',
  Blue: '#0b4fd6',
  Red: '#d91e18',
  Green: '#12873c',
  Purple: '#7a2fd0',
};

export const MARKER_COLORS = {
  Yellow: '#ffe000',
  Green: '#4be04b',
  Blue: '#3cc8ff',
  Pink: '#ff6ec0',
  Orange: '#ff9a1f',
};

/** In points on an A4 page. */
export const STROKE_WIDTHS = {
  pen: { Thin: 1, Medium: 2.5, Thick: 5 },
  highlighter: { Thin: 8, Medium: 14, Thick: 24 },
};
export const ADDED_TEXT_SIZE = 12;
