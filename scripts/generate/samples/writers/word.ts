import { u16 } from '@/testing/fixtures/office-binary';
import { BOLD, doc as docOf } from '@/testing/fixtures/word-doc';
import { cell, docxEntries, paragraph, run, table } from '@/testing/fixtures/word-docx';

import { columnWidths, escapeXml, isAmountColumn, parseMarkup, type Block } from './markup';
import { zip } from './zip';

const headingStyle = (id: string, name: string, halfPoints: number, color: string) =>
  `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:pPr><w:spacing w:before="240" w:after="120"/></w:pPr>
  <w:rPr><w:b/><w:color w:val="${color}"/><w:sz w:val="${halfPoints}"/></w:rPr></w:style>`;

const PARAGRAPH_FORMATS = {
  title: '<w:pStyle w:val="Title"/>',
  heading: '<w:pStyle w:val="Heading2"/>',
  item: '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="3"/></w:numPr><w:spacing w:after="60"/>',
  paragraph: '',
  break: '<w:pageBreakBefore/>',
};

function blockXml(block: Block): string {
  if ('text' in block) {
    const isArabic = /\p{Script=Arabic}/u.test(block.text);
    return paragraph(
      run(escapeXml(block.text), isArabic ? '<w:rtl/>' : ''),
      PARAGRAPH_FORMATS[block.kind] + (isArabic ? '<w:bidi/>' : ''),
    );
  }
  const { kind, rows } = block;
  const cellXml = (text: string, row: number, column: number) => {
    const isHeading = (kind === 'table' ? row : column) === 0;
    const align = kind === 'table' && isAmountColumn(rows, column) ? '<w:jc w:val="right"/>' : '';
    return cell(
      paragraph(
        run(escapeXml(text), isHeading ? '<w:b/>' : ''),
        `<w:spacing w:before="40" w:after="40"/>${align}`,
      ),
      isHeading ? '<w:shd w:val="clear" w:fill="EAEEF4"/>' : '',
    );
  };
  return table(
    columnWidths(rows, 450),
    rows.map((cells, row) => cells.map((text, column) => cellXml(text, row, column))),
  );
}

export const docx = (color: string, markup: string) =>
  zip(
    docxEntries(parseMarkup(markup).map(blockXml).join(''), {
      styles: headingStyle('Title', 'Title', 44, color) + headingStyle('Heading2', 'heading 2', 28, color),
    }),
  );

const SPACE_AFTER = u16(0xa414, 160);

/** Tables are written as lines. */
export const doc = (markup: string) =>
  docOf(
    parseMarkup(markup).flatMap((block) => {
      if ('rows' in block)
        return block.rows.map((cells) => ({ text: `${cells.join(': ')}\r`, paragraph: SPACE_AFTER }));
      return {
        text: `${block.kind === 'item' ? '•  ' : ''}${block.text}\r`,
        paragraph: SPACE_AFTER,
        style: block.kind === 'title' ? 1 : 0,
        run: block.kind === 'heading' ? BOLD : [],
      };
    }),
  );
