/** A spreadsheet's own look, which the app's theme does not restyle. */
export const sheetColors = {
  paper: '#FFFFFF',
  ink: '#000000',
  gridLine: '#DADCE0',
  headerLine: '#B0B4BA',
  headerInk: '#444444',
  note: '#D93025',
} as const;
