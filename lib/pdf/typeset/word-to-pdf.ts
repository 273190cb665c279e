import { zlibSync } from 'fflate';
import { PDFDocument, PDFName, PDFPageLeaf, type PDFRef } from 'pdf-lib';

import type { Block, Figure, WordDocument } from '@/lib/formats/word/model';
import type { Work } from '@/lib/utils/pacer';
import { progressRange } from '@/lib/utils/progress';

import { bytesOf } from '../file/syntax';
import type { FontSource } from '../fonts/shipped-font';
import { savePdf } from '../open';
import { stripsOf } from './blocks';
import { Canvas, RULE_COLOR, RULE_PT } from './canvas';
import { Faces } from './faces';
import { bodySetting, type Page, Paginator } from './pages';
import { embedPicture } from './pictures';
import type { Setting, Strip } from './strip';

const NOTES_RULE: Strip = {
  height: 24,
  staysWithNext: true,
  draw: (canvas, x, y) => canvas.fill({ x, y: y + 18, width: 144, height: RULE_PT }, RULE_COLOR),
};

async function layOut(
  { sections, notes }: WordDocument,
  resources: Pick<Setting, 'faces' | 'pictures'>,
  work: Work,
) {
  const paginator = new Paginator(resources);
  const total = sections.reduce((count, { blocks }) => count + blocks.length, notes.length);
  let done = 0;
  async function add(blocks: Block[], setting: Setting): Promise<void> {
    for (const strip of stripsOf(blocks, setting, () => done++)) {
      paginator.add(strip);
      if (!work.pacer.due) continue;
      work.onProgress?.(done / total);
      await work.pacer.yieldIfDue();
    }
  }

  for (const section of sections) {
    const setting = bodySetting(section, resources);
    paginator.startSection(section);
    await add(section.blocks, setting);
    if (section !== sections[sections.length - 1] || notes.length === 0) continue;
    paginator.add(NOTES_RULE);
    await add(notes, setting);
  }
  return paginator.finish();
}

/** Pages go straight into the page tree, because pdf-lib's `addPage` walks all of it each time. */
function addPage(document: PDFDocument, { section }: Page, canvas: Canvas, fonts: PDFRef): void {
  const { context, catalog } = document;
  const Parent = catalog.get(PDFName.of('Pages')) as PDFRef;
  const contents = context.stream(zlibSync(bytesOf(canvas.content), { level: 1 }), { Filter: 'FlateDecode' });
  const page = PDFPageLeaf.withContextAndParent(context, Parent);
  page.set(PDFName.MediaBox, context.obj([0, 0, section.page.widthPt, section.page.heightPt]));
  page.set(PDFName.Resources, context.obj({ Font: fonts, XObject: canvas.pictures }));
  page.set(PDFName.Contents, context.register(contents));
  catalog.Pages().pushLeafNode(context.register(page));
}

/** Fails with the error that names a character, if the shipped fonts lack one. */
export async function wordToPdf(model: WordDocument, fonts: FontSource, work: Work): Promise<Uint8Array> {
  const { pacer } = work;
  const faces = await Faces.load(fonts);
  // Placeholders are labelled in this face.
  faces.fontFor({});
  const pictures = new Set<Figure['load']>();
  const pages = await layOut(model, { faces, pictures }, progressRange(work, 0, 0.4));

  const document = await PDFDocument.create({ updateMetadata: false });
  const embedded = new Map<Figure['load'], PDFRef | null>();
  const report = (added: number) => work.onProgress?.(0.4 + (0.55 * added) / (pictures.size + pages.length));
  await faces.embedIn(document);
  for (const load of pictures) {
    embedded.set(load, await embedPicture(document, load(), pacer));
    report(embedded.size);
    await pacer.yieldIfDue();
  }

  const fontRefs = Object.fromEntries([...faces.embedded].map(([face, font]) => [face, font.ref]));
  const sharedFonts = document.context.register(document.context.obj(fontRefs));
  for (const [index, page] of pages.entries()) {
    const canvas = new Canvas(page.section.page.heightPt, faces, embedded);
    page.draw(canvas, pages.length);
    addPage(document, page, canvas, sharedFonts);
    report(pictures.size + index);
    await pacer.yieldIfDue();
  }
  return savePdf({ document, protection: null }, progressRange(work, 0.95, 1));
}
