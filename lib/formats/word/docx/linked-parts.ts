// Charts and imported content are read before the body, so that their readers load only for a file that has any.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { readTheme } from '@/lib/formats/drawingml/theme';
import { markupOf } from '@/lib/formats/exports/markup';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import type { Work } from '@/lib/utils/pacer';

import type { Composer } from '../flow';
import type { RunFormat } from '../formatting';
import type { Block } from '../model';
import type { Story } from './story';

/** The parts of a relationship type that the body, a header, a footer or a note refers to. */
function partsOfType(source: OfficePackage, wanted: RegExp): Set<string> {
  const targets = (part: string, type: RegExp) =>
    [...source.relationships(part).values()].flatMap(
      (found) => (type.test(found.type) && source.target(part, found.id)) || [],
    );
  const main = source.mainPart();
  const holders = [main, ...targets(main, /^(header|footer|footnotes|endnotes)$/)];
  return new Set(holders.flatMap((part) => targets(part, wanted)));
}

export async function readCharts(source: OfficePackage, work: Work): Promise<Story['charts']> {
  const charts: Story['charts'] = new Map();
  for (const part of partsOfType(source, /^chart(Ex)?$/)) {
    const { loadChartPart, readChart } = await import('@/lib/formats/charts/read-chart');
    const chart = readChart(await loadChartPart(source, part, work.pacer), { theme: readTheme(source) });
    if (chart) charts.set(part, chart);
    await work.pacer.yieldIfDue();
  }
  return charts;
}

/** Report generators put a web page, RTF or plain text into a DOCX, and leave Word to import it. */
export async function readImports(
  source: OfficePackage,
  composer: Composer,
  base: RunFormat,
  { pacer }: Work,
): Promise<Story['imports']> {
  async function read(part: string): Promise<Block[] | undefined> {
    const bytes = source.bytes(part);
    if (/\.txt$/i.test(part))
      return composer.plainParagraphs(legacyHookDecode(bytes).split(/\r\n?|\n/), base);
    const markup = markupOf(bytes);
    if (markup === 'rtf') {
      const { readRtf } = await import('../rtf/read-rtf');
      const { sections, notes } = await readRtf(bytes, { pacer }, undefined, composer);
      return [...sections.flatMap(({ blocks }) => blocks), ...notes];
    }
    if (markup !== 'html' && markup !== 'mhtml' && !/\.(x?html?|mht(ml)?)$/i.test(part)) return undefined;
    const { readImportedPage } = await import('../web/read-web-page');
    return readImportedPage(bytes, composer, base, pacer);
  }

  const imports: Story['imports'] = new Map();
  for (const part of partsOfType(source, /^afchunk$/i)) {
    const blocks = await read(part);
    if (blocks) imports.set(part, blocks);
  }
  return imports;
}
