import * as deck from '@/testing/fixtures/decks';
import { buildPpt } from '@/testing/fixtures/old-decks';
import { outlineShape, TEXT_TYPE, textRecords } from '@/testing/fixtures/old-shapes';

import { columnChart } from './chart';
import { escapeXml, parseMarkup } from './markup';
import { zip } from './zip';

/** A slide is a title or heading, and then lines or a table. */
function slidesOf(markup: string) {
  return markup.split('---').map((part) => {
    const [first, ...rest] = parseMarkup(part);
    return {
      isCover: first?.kind === 'title',
      title: first && 'text' in first ? first.text : '',
      lines: rest.flatMap((block) => ('text' in block ? block.text : [])),
      rows: rest.flatMap((block) => ('rows' in block ? block.rows : [])),
    };
  });
}

const background = (color: string) => `<p:bg><p:bgPr>${deck.rgb(color)}</p:bgPr></p:bg>`;
const white = (text: string, size: number) =>
  deck.paragraph(deck.run(escapeXml(text), `<a:rPr sz="${size}00">${deck.rgb('FFFFFF')}</a:rPr>`));
const SPACED = '<a:pPr><a:spcBef><a:spcPts val="1800"/></a:spcBef></a:pPr>';

/** A deck's table of plain numbers becomes its chart. */
export function pptx(color: string, markup: string) {
  const parts: Record<string, string> = {};
  const slides = slidesOf(markup).map(({ isCover, title, lines, rows }) => {
    if (isCover) {
      const shapes =
        deck.shape({ role: 'type="title"', box: [70, 150, 820, 130], text: white(title, 56) }) +
        deck.shape({ box: [70, 290, 820, 120], text: lines.map((line) => white(line, 26)).join('') });
      return deck.slideXml(shapes, { background: background(color) });
    }
    let body = deck.content(...lines.map((line) => deck.paragraph(escapeXml(line), SPACED)));
    if (/^\d+$/.test(rows[1]?.[1] ?? '')) {
      parts['ppt/charts/sales.xml'] = columnChart(rows[0]![0]!, color, rows);
      body = deck.graphic(deck.CONTENT_BOX, '<c:chart xmlns:c="chart" r:id="sales"/>');
    } else if (rows.length > 0) body = deck.table([60, 130, 840, rows.length * 56], rows);
    return deck.slideXml(deck.title(escapeXml(title)) + body, { background: background('FFFFFF') });
  });
  const master = deck.shape({ box: [0, 0, 18, 540], look: deck.preset('rect') + deck.rgb(color) });
  return zip(deck.pptxParts(slides, { master, parts }));
}

export const ppt = (markup: string) =>
  buildPpt(
    slidesOf(markup).map(({ isCover, title, lines }) => ({
      outline: [
        textRecords(TEXT_TYPE.title, title),
        textRecords(isCover ? TEXT_TYPE.centredBody : TEXT_TYPE.body, lines.join('\r')),
      ],
      shapes: [
        outlineShape(0, [36, isCover ? 170 : 36, 648, 80]),
        outlineShape(1, [48, isCover ? 270 : 140, 624, 250]),
      ],
    })),
  );
