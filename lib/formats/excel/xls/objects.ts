import type { Chart } from '@/lib/formats/charts/model';
import type { Picture } from '@/lib/formats/pictures/picture';

import { chartContent, pictureContent } from '../drawings';
import type { DrawingContent, Note } from '../model';
import type { SheetBuilder } from '../sheet-builder';
import type { ChartRecords } from './charts/tree';
import { anchorEdges, type Shape, sheetShapes } from './office-art';
import { CONTINUE, type Records } from './records';

const NOTE = 0x001c;
const OBJ = 0x005d;
const MSODRAWING = 0x00ec;
const TXO = 0x01b6;

const CHART = 0x05;
const PICTURE = 0x08;
const COMMENT = 0x19;
const MORE_OF_NOTE = 0xffff;

interface SheetObject {
  kind: number;
  id: number;
  text?: string;
  chart?: ChartRecords;
}

/** Gathers a sheet's charts, pictures, text boxes and notes, each of which is spread over several records. */
export class SheetObjects {
  private readonly art: Uint8Array[] = [];
  private readonly oldShapes: Shape[] = [];
  private readonly objects: SheetObject[] = [];
  private readonly notes: (Note & { objectId?: number })[] = [];
  private isAmongDrawings = false;

  /** Takes the current record if it is one of its own, and says whether it did. */
  read(record: Records): boolean {
    const { type } = record;
    if (type === NOTE) this.readNote(record);
    else if (record.encoding && type === OBJ && record.left >= 8) this.readOldObject(record);
    else if (record.encoding) return false;
    // On a sheet with many shapes, the drawing carries on in CONTINUE records between the objects.
    else if (type === MSODRAWING || (type === CONTINUE && this.isAmongDrawings))
      this.art.push(record.bytes());
    else if (type === OBJ && record.left >= 8)
      this.objects.push({ kind: record.skip(4).uint16(), id: record.uint16() });
    else if (type === TXO) this.readText(record);
    else return (this.isAmongDrawings = false);
    return (this.isAmongDrawings = true);
  }

  /** A chart's records follow those of its object. */
  addChart(chart: ChartRecords): void {
    const object = this.objects[this.objects.length - 1];
    if (object) object.chart = chart;
  }

  async addTo(
    sheet: SheetBuilder,
    picture: (number: number) => Picture | null,
    readChart: (records: ChartRecords) => Promise<Chart | null>,
  ): Promise<void> {
    const texts = new Map(this.objects.map(({ id, text }) => [id, text]));
    for (const { row, column, text, objectId = -1 } of this.notes) {
      sheet.addNote({ row, column, text: (texts.get(objectId) ?? text).trim() });
    }
    for (const [index, { edges, hidden, pictureNumber }] of [
      ...this.oldShapes,
      ...sheetShapes(this.art),
    ].entries()) {
      if (!edges || hidden) continue;
      const { kind, text, chart } = this.objects[index] ?? {};
      let content: DrawingContent | undefined;
      if (kind === CHART) content = chartContent(chart && (await readChart(chart)));
      else if (kind === PICTURE) content = pictureContent(picture(pictureNumber));
      else if (kind !== COMMENT && text?.trim()) content = { kind: 'text', text: text.trim() };
      if (content) sheet.addDrawing({ ...edges, content });
    }
  }

  /** Excel 5 has another layout for its objects, of which only charts are read. */
  private readOldObject(record: Records): void {
    const [kind, id] = [record.skip(4).uint16(), record.uint16()];
    this.objects.push({ kind, id });
    this.oldShapes.push({ edges: anchorEdges(record.bytes()), hidden: kind !== CHART, pictureNumber: 0 });
  }

  private readText(record: Records): void {
    const length = record.skip(10).uint16();
    const runBytes = record.uint16();
    const object = this.objects[this.objects.length - 1];
    if (!object || length === 0 || !record.skip(record.left).hasMore) return;
    record.next();
    object.text = record.text(length);
    if (record.skip(record.left).hasMore) record.skip(runBytes);
  }

  private readNote(record: Records): void {
    const [row, column] = [record.uint16(), record.uint16()];
    if (!record.encoding) {
      this.notes.push({ row, column, text: '', objectId: record.skip(2).uint16() });
      return;
    }
    const text = record.text(record.uint16());
    const previous = this.notes[this.notes.length - 1];
    if (row !== MORE_OF_NOTE) this.notes.push({ row, column, text });
    else if (previous) previous.text += text;
  }
}
