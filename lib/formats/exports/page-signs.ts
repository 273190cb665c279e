// A quick look at a page's source, for the scan. The readers parse the page and have the last word.

const OFFICE_NAMESPACE = /urn:schemas-microsoft-com:office:(word|excel)/i;
/** Its reader says where the cells are. */
const SHEET_IN_ANOTHER_FILE = /<x:WorksheetSource\s/i;
const PASSWORD_FIELD = /<input[^<>]*type\s*=\s*["']?password/i;
const REDIRECT = /<meta[^<>]*http-equiv\s*=\s*["']?refresh[^<>]*url/i;
const ERROR_TITLE =
  /<title[^<>]*>\s*(error\s*([-|–:!<\d]|page\s*<|(has )?occurred)|[45]0\d\b\s*(-|<|not |forbidden|bad |internal|service|unauth)|(sign|log)[ -]?(in|on)\s*(<|[-|–]|to\b)|access denied|(page )?not found|session (has )?(expired|timed))/i;
/** A table this long is data, whatever else the page has. */
const ROWS_OF_CERTAIN_DATA = 8;
const CELL_WITH_TEXT =
  /<t[dh](?:\s[^<>]*)?>(?:\s|&nbsp;|<(?!\/?t[dhr][\s>]|table)[^<>]*>)*(?!&nbsp;)[^\s<]/gi;

/** How many cells with text each of a page's first rows has. */
function filledCells(page: string): number[] {
  return page
    .split(/<tr[\s>]/i, 200)
    .slice(1)
    .map((row) => (/<input[^<>]*type\s*=\s*["']?(text|email|password)/i.test(row) ? '' : row))
    .map((row) => row.match(CELL_WITH_TEXT)?.length ?? 0);
}

/** Whether rows that have these numbers of filled cells hold data, and don't just place a message. */
export function isDataTable(filled: readonly number[]): boolean {
  return filled.some((count) => count > 1) || filled.filter((count) => count > 0).length > 2;
}

export const isCertainlyData = (filled: readonly number[]) =>
  filled.filter((count) => count > 1).length >= ROWS_OF_CERTAIN_DATA;

/** Whether a page is a document of this format. `isWhole` says that nothing follows `page`. */
export function isExportedPage(page: string, format: 'doc' | 'xls', isWhole: boolean): boolean {
  const filled = filledCells(page);
  if (isCertainlyData(filled) || SHEET_IN_ANOTHER_FILE.test(page)) return true;
  if (OFFICE_NAMESPACE.test(page)) return format === 'doc' || !isWhole || filled.some((count) => count > 0);
  if ([PASSWORD_FIELD, REDIRECT, ERROR_TITLE].some((sign) => sign.test(page))) return false;
  return format === 'doc' || !isWhole || isDataTable(filled);
}
