import * as sheetJs from '@e965/xlsx';

import { relationshipsXml, rowsXml, xlsxParts, type XlsxCell, type XlsxSheet } from '@/testing/fixtures/xlsx';

import { CHART_NAMESPACES, columnChart } from './chart';
import { escapeXml, parseMarkup } from './markup';
import { zip } from './zip';

const STYLE = { title: 1, heading: 2, amount: 3, date: 4 };
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const stylesXml = (color: string) => `<numFmts><numFmt numFmtId="164" formatCode="d mmm yyyy"/></numFmts>
  <fonts><font><sz val="11"/></font><font><b/><sz val="16"/><color rgb="FF${color}"/></font><font><b/><sz val="11"/><color rgb="FFFFFFFF"/></font></fonts>
  <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
  <fill><patternFill patternType="solid"><fgColor rgb="FF${color}"/></patternFill></fill></fills>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="0" fontId="1"/><xf numFmtId="0" fontId="2" fillId="2"/><xf numFmtId="4"/><xf numFmtId="164"/></cellXfs>`;

function cellOf(text: string): XlsxCell {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return [(Date.parse(text) - EXCEL_EPOCH) / 86_400_000, STYLE.date];
  if (/^-?\d+\.\d\d$/.test(text)) return [Number(text), STYLE.amount];
  return /^\d+$/.test(text) ? Number(text) : escapeXml(text) || null;
}

function sheetOf(name: string, markup: string) {
  const blocks = parseMarkup(markup);
  const titles = blocks.flatMap((block) => ('text' in block ? block.text : []));
  const table = blocks.flatMap((block) => ('rows' in block ? block.rows : []));
  const [headings = [], ...rows] = table;
  const columns = headings.map((_, at) => {
    const width = 1 + Math.max(8, ...table.map((row) => Buffer.byteLength(row[at] ?? '')));
    return `<col min="${at + 1}" max="${at + 1}" width="${Math.min(width, 30)}" customWidth="1"/>`;
  });
  const sheet: XlsxSheet = {
    name,
    head: `<cols>${columns.join('')}</cols>`,
    rows: rowsXml([
      ...titles.map((title): XlsxCell[] => [[escapeXml(title), STYLE.title]]),
      headings.map((heading) => [escapeXml(heading), STYLE.heading]),
      ...rows.map((row) => row.map(cellOf)),
    ]),
  };
  return { sheet, table };
}

const corner = (tag: string, column: number, row: number) =>
  `<${tag}><col>${column}</col><colOff>0</colOff><row>${row}</row><rowOff>0</rowOff></${tag}>`;

const chartDrawing = (top: number) =>
  `<wsDr xmlns="http://schemas.openxmlformats.org/drawingml/2006/spreadsheetDrawing" ${CHART_NAMESPACES}
  xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"><twoCellAnchor>
  ${corner('from', 0, top)}${corner('to', 4, top + 14)}<graphicFrame><a:graphic><a:graphicData><c:chart r:id="rId1"/>
  </a:graphicData></a:graphic></graphicFrame><clientData/></twoCellAnchor></wsDr>`;

/** Each sheet is a title and a table. With `chartTitle`, the first has a chart of all but its last row, the total. */
export function xlsx(color: string, markupBySheet: Record<string, string>, chartTitle?: string) {
  const made = Object.entries(markupBySheet).map(([name, markup]) => sheetOf(name, markup));
  const { sheet, table } = made[0]!;
  const parts: Record<string, string> = {};
  if (chartTitle) {
    sheet.tail = '<drawing r:id="rId1"/>';
    sheet.links = [['drawing', '../drawings/drawing1.xml']];
    parts['xl/drawings/drawing1.xml'] = chartDrawing(table.length + 2);
    parts['xl/drawings/_rels/drawing1.xml.rels'] = relationshipsXml([['chart', '../charts/chart1.xml']]);
    parts['xl/charts/chart1.xml'] = columnChart(chartTitle, color, table.slice(0, -1));
  }
  return zip(xlsxParts({ styles: stylesXml(color), sheets: made.map((each) => each.sheet), parts }));
}

export function xls(markupBySheet: Record<string, string>): Uint8Array {
  const book = sheetJs.read(xlsx('000000', markupBySheet), { cellNF: true, cellStyles: true });
  return sheetJs.write(book, { type: 'buffer', bookType: 'biff8' });
}
