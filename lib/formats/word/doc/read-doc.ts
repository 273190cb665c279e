import type { Work } from '@/lib/utils/pacer';

import { TWIPS_PER_POINT } from '../formatting';
import type { Block, HeaderFooter, Section, WordDocument } from '../model';
import type { Preview } from '../preview';
import { type PageFormat, pageSetup, variantsInUse } from '../page-setup';
import { readEmbeddedCharts } from './embedded-charts';
import { NUMBER_FORMATS } from './numbering';
import { propertiesOf, signed } from './property-list';
import { StoredText } from './stored-text';
import { StoryReader } from './stories';
import { slice, WordFile } from './word-file';

const PAGE_PROPERTIES: Record<number, keyof PageFormat> = {
  0xb01f: 'width',
  0xb020: 'height',
  0xb021: 'left',
  0xb022: 'right',
  0x9023: 'top',
  0x9024: 'bottom',
};
const UNSTATED_PAGE: PageFormat = { width: 612, height: 792, left: 90, right: 90, top: 72, bottom: 72 };
/** The header story holds six note separators, and then these for each section. */
const HEADER_FOOTER_SLOTS = [
  ['header', 'even'],
  ['header', 'default'],
  ['footer', 'even'],
  ['footer', 'default'],
  ['header', 'first'],
  ['footer', 'first'],
] as const;

function sectionFormat(file: WordFile, record: DataView | undefined) {
  const offset = record?.getInt32(2, true) ?? -1;
  const isStored = offset >= 0 && offset + 2 <= file.main.byteLength;
  const format = { page: { ...UNSTATED_PAGE }, startsPage: true, hasTitlePage: false };
  const lists = isStored ? [slice(file.main, offset + 2, file.main.getUint16(offset, true))] : [];
  const numbering = { restarts: false, start: 1, format: 0 };
  for (const { code, value } of propertiesOf(lists)) {
    const side = PAGE_PROPERTIES[code];
    if (side) format.page[side] = signed(value) / TWIPS_PER_POINT;
    else if (code === 0x3009) format.startsPage = value >= 2;
    else if (code === 0x300a) format.hasTitlePage = value !== 0;
    else if (code === 0x300e) numbering.format = value;
    else if (code === 0x3011) numbering.restarts = value !== 0;
    else if (code === 0x501c) numbering.start = value;
  }
  const start = numbering.restarts ? numbering.start : undefined;
  return { ...format, pageNumbers: { start, format: NUMBER_FORMATS[numbering.format] } };
}

export async function readDoc(bytes: Uint8Array, work: Work, preview: Preview): Promise<WordDocument> {
  const file = await WordFile.open(bytes, work.pacer);
  await work.pacer.yieldIfDue();
  const stored = await StoredText.read(file, work.pacer);
  const reader = new StoryReader(file, stored, await readEmbeddedCharts(file, stored, work.pacer));
  const bodyEnd = file.story('body').end;
  const settings = file.structure('settings');
  const hasEvenPages = settings.byteLength > 0 && (settings.getUint8(0) & 1) === 1;
  const headerSpans = file.spans('headers', 0).slice(6);
  const headerStart = file.story('header').start;
  const named: Record<'header' | 'footer', HeaderFooter> = { header: {}, footer: {} };
  const sections: Section[] = [];

  let reported = 0;
  const onParagraph = (blocks: Block[], position: number) => {
    preview.advance(sections, blocks);
    if (position - reported > bodyEnd / 100) work.onProgress?.((reported = position) / bodyEnd);
  };

  const records = file.spans('sections', 12);
  for (let index = 0, start = 0; index === 0 || start < bodyEnd; index++) {
    const record = records[index];
    const end =
      record && index < records.length - 1 ? Math.min(Math.max(record.end, start), bodyEnd) : bodyEnd;
    const blocks = await reader.read({ start, end, onParagraph }, work.pacer);
    start = end;
    for (const [slot, [kind, type]] of HEADER_FOOTER_SLOTS.entries()) {
      const span = headerSpans[index * HEADER_FOOTER_SLOTS.length + slot];
      // An empty one is taken over from the section before. The others end with a spare paragraph mark.
      if (!span || span.end <= span.start) continue;
      const range = { start: headerStart + span.start, end: headerStart + span.end - 1 };
      named[kind][type] = await reader.read(range, work.pacer);
    }
    const { page, startsPage, hasTitlePage, pageNumbers } = sectionFormat(file, record?.data);
    const [header, footer] = [named.header, named.footer].map((all) =>
      variantsInUse(all, hasTitlePage, hasEvenPages),
    );
    sections.push({
      page: pageSetup(page),
      startsPage,
      pageNumbers,
      header: header!,
      footer: footer!,
      blocks,
    });
  }

  const noteSpans = { footnote: file.spans('footnoteTexts', 0), endnote: file.spans('endnoteTexts', 0) };
  const notes = await reader.notes.gather(async (kind, id, noteLabel) => {
    const span = noteSpans[kind][Number(id)];
    const base = file.story(kind).start;
    return span ? reader.read({ start: base + span.start, end: base + span.end, noteLabel }, work.pacer) : [];
  });
  const comments = file.story('comment');
  return { sections, notes, omitted: comments.end > comments.start ? ['comments'] : [] };
}
