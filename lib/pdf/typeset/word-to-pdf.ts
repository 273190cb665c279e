import { zlibSync } from 'fflate';
import { PDFDocument, PDFName, PDFPageLeaf, type PDFRef } from 'pdf-lib';

import type { Block, WordDocument } from '@/lib/formats/word/model';
import type { Work } from '@/lib/utils/pacer';
import { progressRange } from '@/lib/utils/progress';

import { bytesOf } from '../file/syntax';
import { EmbeddedFonts } from '../fonts/embedded-fonts';
import type { FontSource } from '../fonts/font-source';
import { savePdf } from '../open';
import { TextLayout } from '../text/text-layout';
import { fragmentsOf } from './blocks';
import { Canvas, RULE_COLOR, RULE_PT, SharedResources } from './canvas';
import { Figures } from './figures';
import type { DocumentResources, Fragment, LayoutContext } from './fragment';
import { inventoryOf } from './inventory';
import { linkAnnotations, uriOf } from './links';
import { omissionNotes } from './omissions';
import { bodyContext, type Page, Paginator } from './pages';

export interface ConversionOptions {
  /** Draws a box for a character that no font has. Otherwise that is a MissingCharactersError. */
  allowsMissing?: boolean;
  /** Called with a sentence for each kind of thing that the PDF lacks. */
  onNote?: (note: string) => void;
}

const NOTES_RULE: Fragment = {
  height: 24,
  keepsWithNext: true,
  draw: (canvas, x, y) => canvas.fill({ x, y: y + 18, width: 144, height: RULE_PT }, RULE_COLOR),
};

async function layOut({ sections, notes }: WordDocument, resources: DocumentResources, work: Work) {
  const paginator = new Paginator(resources);
  const total = sections.reduce((count, { blocks }) => count + blocks.length, notes.length);
  let done = 0;
  async function add(blocks: Block[], context: LayoutContext): Promise<void> {
    for (const fragment of fragmentsOf(blocks, context, () => done++)) {
      paginator.add(fragment);
      if (!work.pacer.due) continue;
      work.onProgress?.(done / total);
      await work.pacer.yieldIfDue();
    }
  }

  for (const section of sections) {
    const context = bodyContext(section, resources);
    paginator.startSection(section);
    await add(section.blocks, context);
    if (section !== sections[sections.length - 1] || notes.length === 0) continue;
    paginator.add(NOTES_RULE);
    await add(notes, context);
  }
  return paginator.finish();
}

/** Pages go straight into the page tree, because pdf-lib's `addPage` walks all of it each time. */
function addPage(
  document: PDFDocument,
  { section }: Page,
  canvas: Canvas,
  shared: Record<string, PDFRef>,
): void {
  const { context, catalog } = document;
  const Parent = catalog.get(PDFName.of('Pages')) as PDFRef;
  const contents = context.stream(zlibSync(bytesOf(canvas.content), { level: 1 }), { Filter: 'FlateDecode' });
  const page = PDFPageLeaf.withContextAndParent(context, Parent);
  page.set(PDFName.MediaBox, context.obj([0, 0, section.page.widthPt, section.page.heightPt]));
  page.set(PDFName.Resources, context.obj({ ...shared, XObject: canvas.pictures }));
  page.set(PDFName.Contents, context.register(contents));
  const links = linkAnnotations(context, canvas).map((link) => context.register(link));
  if (links.length > 0) page.set(PDFName.Annots, context.obj(links));
  catalog.Pages().pushLeafNode(context.register(page));
}

/** Gives the addresses of the links that were drawn. */
async function drawPages(document: PDFDocument, pages: Page[], { pacer, onProgress }: Work) {
  const { context } = document;
  const resources = new SharedResources(new EmbeddedFonts(document));
  const shared = { Font: context.nextRef(), ExtGState: context.nextRef() };
  const addresses = new Set<string>();
  for (const [index, page] of pages.entries()) {
    const canvas = new Canvas(page.section.page.heightPt, resources);
    page.draw(canvas, pages.length);
    addPage(document, page, canvas, shared);
    for (const { address } of canvas.links) addresses.add(address);
    onProgress?.((index + 1) / pages.length);
    await pacer.yieldIfDue();
  }
  context.assign(shared.Font, context.obj(resources.Font));
  context.assign(shared.ExtGState, context.obj(resources.ExtGState));
  await resources.fonts.write(pacer);
  return [...addresses];
}

export async function wordToPdf(
  model: WordDocument,
  fonts: FontSource,
  work: Work,
  { allowsMissing, onNote }: ConversionOptions = {},
): Promise<Uint8Array> {
  const { pacer } = work;
  const document = await PDFDocument.create({ updateMetadata: false });
  const inventory = inventoryOf(model);
  const figures = new Figures(document, inventory.text, pacer);
  for (const [index, figure] of inventory.figures.entries()) {
    await figures.add(figure);
    work.onProgress?.((0.2 * (index + 1)) / inventory.figures.length);
    await pacer.yieldIfDue();
  }
  const text = await TextLayout.load(inventory.text, fonts, { pacer, allowsMissing });
  const pages = await layOut(model, { text, figures }, progressRange(work, 0.2, 0.6));
  const addresses = await drawPages(document, pages, progressRange(work, 0.6, 0.95));
  const notes = omissionNotes({
    characters: text.missing,
    figures: [...new Set(inventory.figures)].filter((figure) => !figures.contentOf(figure)),
    links: addresses.filter((address) => !uriOf(address)),
    unread: model.omitted ?? [],
  });
  for (const note of notes) onNote?.(note);
  return savePdf({ document, protection: null }, progressRange(work, 0.95, 1));
}
