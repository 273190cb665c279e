import { DomUtils, parseDocument } from 'htmlparser2';

import type { HtmlPage } from './model';

/** Excel lists a workbook's sheets as XML inside a comment, with the address of each sheet's own page. */
export function sheetsNamedIn(comment: string): HtmlPage['sheets'] {
  if (!/<x:ExcelWorksheet>/i.test(comment)) return [];
  const root = parseDocument(comment, { recognizeSelfClosing: true });
  return DomUtils.getElementsByTagName('x:excelworksheet', root).map((sheet) => {
    const first = (tag: string) => DomUtils.getElementsByTagName(tag, sheet, true, 1);
    return {
      name: DomUtils.textContent(first('x:name')).replace(/\s+/g, ' ').trim(),
      source: first('x:worksheetsource')[0]?.attribs.href,
    };
  });
}
