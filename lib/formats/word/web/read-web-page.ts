import { MAX_WORD_ITEMS } from '@/constants/word-limits';
import { webPage } from '@/lib/formats/content';
import { HtmlReader } from '@/lib/formats/html/html-reader';
import type { HtmlBlock, HtmlPage } from '@/lib/formats/html/model';
import { isSignInOrErrorPage } from '@/lib/formats/html/sign-in';
import { openWebFile } from '@/lib/formats/html/web-file';
import type { Pacer, Work } from '@/lib/utils/pacer';

import { Composer } from '../flow';
import type { RunFormat } from '../formatting';
import { checkMarkupLength } from '../length-check';
import { A4_PAGE, type Block, type WordDocument } from '../model';
import { Preview } from '../preview';
import { PageConverter } from './page-blocks';

/** What Word gives a page that names no font. */
const PAGE_TEXT: RunFormat = { font: 'Times New Roman', sizePt: 12 };

const newComposer = () => new Composer(() => undefined);

async function convert(blocks: HtmlBlock[], composer: Composer, base: RunFormat, pacer: Pacer) {
  const steps = new PageConverter(composer, base).convert(blocks);
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (pacer.due) await pacer.yieldIfDue();
  }
}

async function readPage(bytes: Uint8Array, { pacer, onProgress }: Work, preview: Preview): Promise<HtmlPage> {
  await checkMarkupLength(bytes, 'html', pacer);
  const file = openWebFile(bytes);
  const reader = new HtmlReader(file, file.main, MAX_WORD_ITEMS);
  const { page } = reader;
  let reported = 0;
  for (reader.step(); !reader.isDone; reader.step()) {
    if (preview.wants(page.blocks.length + (reader.openTables[0]?.rows.length ?? 0)))
      preview.show([], await convert(page.blocks, newComposer(), PAGE_TEXT, pacer));
    if (reader.progress - reported > 0.01) onProgress?.((reported = reader.progress));
    if (pacer.due) await pacer.yieldIfDue();
  }
  return page;
}

/** HTML or MHTML under a Word file's name. */
export async function readWebPage(bytes: Uint8Array, work: Work, preview: Preview): Promise<WordDocument> {
  const page = await readPage(bytes, work, preview);
  if (isSignInOrErrorPage(page)) throw webPage();
  const blocks = await convert(page.blocks, newComposer(), PAGE_TEXT, work.pacer);
  return {
    sections: [{ page: A4_PAGE, startsPage: true, header: {}, footer: {}, blocks }],
    notes: [],
    title: page.title.trim(),
  };
}

/** HTML or MHTML inside a DOCX. */
export async function readImportedPage(
  bytes: Uint8Array,
  composer: Composer,
  base: RunFormat,
  pacer: Pacer,
): Promise<Block[]> {
  const { blocks } = await readPage(bytes, { pacer }, new Preview());
  return convert(blocks, composer, base, pacer);
}
