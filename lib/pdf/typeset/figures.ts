import type { PDFDocument, PDFRef } from 'pdf-lib';

import { isMetafile, type Picture } from '@/lib/formats/pictures/picture';
import type { VectorDrawing, VectorItem } from '@/lib/formats/vector/model';
import type { Figure } from '@/lib/formats/word/model';
import type { Pacer } from '@/lib/utils/pacer';

import { embedPicture } from '../images/embed-picture';
import type { TextInventory } from '../text/text-layout';

/** A picture in the PDF, a drawing to paint, or null for what is shown as its label. */
export type FigureContent = PDFRef | VectorDrawing | null;

/** The contents of a document's figures. A picture that is shown many times is stored once. */
export class Figures {
  /** The pictures inside drawings. */
  readonly pictures = new Map<Picture, PDFRef | null>();
  private readonly contents = new Map<object, FigureContent>();

  constructor(
    private readonly document: PDFDocument,
    /** Gains the text of drawings and labels. */
    private readonly text: TextInventory,
    private readonly pacer: Pacer,
  ) {}

  contentOf(figure: Figure): FigureContent {
    return this.contents.get(keyOf(figure)) ?? null;
  }

  async add(figure: Figure): Promise<void> {
    const key = keyOf(figure);
    if (!this.contents.has(key)) this.contents.set(key, await this.read(figure));
    if (!this.contents.get(key)) this.text.add(figure.label);
  }

  private async read(figure: Figure): Promise<FigureContent> {
    const picture = figure.load();
    const drawing = await drawingOf(figure, picture);
    if (!drawing) return embedPicture(this.document, picture, this.pacer);
    await this.addItems(drawing.items);
    return drawing;
  }

  private async addItems(items: VectorItem[]): Promise<void> {
    for (const item of items) {
      if (item.kind === 'clip') await this.addItems(item.items);
      else if (item.kind === 'text') this.text.add(item.text, item);
      else if (item.kind === 'image' && !this.pictures.has(item.picture)) {
        this.pictures.set(item.picture, await embedPicture(this.document, item.picture, this.pacer));
        await this.pacer.yieldIfDue();
      }
    }
  }
}

const keyOf = (figure: Figure) => (figure.chart ? figure : figure.load);

async function drawingOf({ chart, widthPt, heightPt }: Figure, picture: Picture | null) {
  if (chart) return (await import('@/lib/formats/charts/draw-chart')).drawChart(chart, widthPt, heightPt);
  if (!picture || !isMetafile(picture)) return null;
  return (await import('@/lib/formats/metafiles/read-metafile')).readMetafile(picture.bytes);
}
