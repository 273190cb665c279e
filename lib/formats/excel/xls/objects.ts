import type { Picture } from '@/lib/formats/pictures/picture';

import { chartPlaceholder, pictureContent } from '../drawings';
import type { DrawingContent, Note } from '../model';
import type { SheetBuilder } from '../sheet-builder';
import { sheetShapes } from './office-art';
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
}

/** Gathers a sheet's charts, pictures, text boxes and notes, each of which is spread over several records. */
export class SheetObjects {
  private readonly art: Uint8Array[] = [];
  private readonly objects: SheetObject[] = [];
  private readonly notes: (Note & { objectId?: number })[] = [];
  private isAmongDrawings = false;

  /** Takes the current record if it is one of its own, and says whether it did. */
  read(record: Records): boolean {
    const { type } = record;
    if (type === NOTE) this.readNote(record);
    // Excel 5 has another layout for its objects, which are left out.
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

  addTo(sheet: SheetBuilder, picture: (number: number) => Picture | null): void {
    const texts = new Map(this.objects.map(({ id, text }) => [id, text]));
    for (const { row, column, text, objectId = -1 } of this.notes) {
      sheet.addNote({ row, column, text: (texts.get(objectId) ?? text).trim() });
    }
    sheetShapes(this.art).forEach(({ edges, hidden, pictureNumber }, index) => {
      const { kind, text } = this.objects[index] ?? {};
      let content: DrawingContent | undefined;
      if (kind === CHART) content = chartPlaceholder();
      else if (kind === PICTURE) content = pictureContent(picture(pictureNumber));
      else if (kind !== COMMENT && text?.trim()) content = { kind: 'text', text: text.trim() };
      if (edges && content && !hidden) sheet.addDrawing({ ...edges, content });
    });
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
