import type { Pacer } from '@/lib/utils/pacer';

import { TableStack } from '../edge-tables';
import { Composer, type Flow } from '../flow';
import type { RunFormat } from '../formatting';
import type { Block } from '../model';
import { type NoteKind, Notes } from '../notes';
import { Drawings, inlineShape } from './drawings';
import { formValue } from './form-fields';
import { readLists } from './numbering';
import { type DocRunFormat, paragraphFormat, runFormat } from './properties';
import { propertiesOf } from './property-list';
import type { StoredText } from './stored-text';
import { StyleSheet } from './styles';
import { rowDefinition, tablePosition } from './tables';
import type { Span, WordFile } from './word-file';

const CHARACTER_STYLE = 0x4a30;
const CONTROL_CHARACTERS = /([\0-\b\n-\x1f])/;
const SHOWN_AS: Record<string, string> = { '\v': '\n', '\n': '\n', '\x0e': '\n', '\x1e': '\u2011' };

export interface TextRange {
  start: number;
  end: number;
  /** Within a note, its number. */
  noteLabel?: string;
  onParagraph?: (blocks: Block[], position: number) => void;
}

/** Reads any stretch of the text into blocks. */
export class StoryReader {
  readonly notes = new Notes();
  private readonly file: WordFile;
  private readonly stored: StoredText;
  /** By the position of each one's picture. */
  private readonly charts: Map<number, string[]>;
  private readonly styles: StyleSheet;
  private readonly composer: Composer;
  private readonly drawings: Drawings;
  private readonly noteMarks = new Map<number, { kind: NoteKind; index: number; hasOwnMark: boolean }>();
  private readonly anchors = new Map<number, { data: DataView; boxes: Span[] }>();

  constructor(file: WordFile, stored: StoredText, charts: Map<number, string[]>) {
    this.charts = charts;
    this.file = file;
    this.stored = stored;
    this.styles = new StyleSheet(file);
    const lists = readLists(file, this.styles.fonts);
    this.composer = new Composer((id) => lists[id - 1]);
    this.drawings = new Drawings(file);
    for (const kind of ['footnote', 'endnote'] as const) {
      file.spans(`${kind}Marks`, 2).forEach(({ start, data }, index) => {
        this.noteMarks.set(start, { kind, index, hasOwnMark: data.getUint16(0, true) === 0 });
      });
    }
    for (const story of ['body', 'header'] as const) {
      const base = file.story(`${story}Boxes`).start;
      const boxes = file
        .spans(`${story}Boxes`, 22)
        .map((box) => ({ ...box, start: base + box.start, end: base + box.end }));
      for (const { start, data } of file.spans(`${story}Anchors`, 26)) {
        this.anchors.set(file.story(story).start + start, { data, boxes });
      }
    }
  }

  async read(range: TextRange, pacer: Pacer): Promise<Block[]> {
    const steps = this.paragraphs(range);
    for (let step = steps.next(); ; step = steps.next()) {
      if (step.done) return step.value;
      if (pacer.due) await pacer.yieldIfDue();
    }
  }

  /** Pauses after each paragraph. */
  private *paragraphs(range: TextRange): Generator<void, Block[]> {
    const { text } = this.stored;
    const end = Math.min(range.end, text.length);
    const tables = new TableStack(this.composer);
    const marks = /[\r\x07]/g;
    for (let start = Math.max(range.start, 0); start < end;) {
      marks.lastIndex = start;
      // The mark that ends a section also ends its last paragraph.
      const mark = Math.min(marks.exec(text)?.index ?? end, end - 1);
      this.addParagraph(start, mark, range, tables);
      start = mark + 1;
      range.onParagraph?.(tables.root.blocks, start);
      yield;
    }
    return tables.goTo(0).take();
  }

  private addParagraph(start: number, mark: number, range: TextRange, tables: TableStack): void {
    const { styleId, lists } = this.stored.paragraphAt(mark);
    const properties = propertiesOf(lists, this.file.data);
    const style = this.styles.paragraphStyle(styleId);
    const markCharacter = this.stored.text[mark]!;
    const markFormat = this.formatOf(this.stored.runAt(mark).lists, style.run);
    const { depth, endsCell, endsRow } = tablePosition(properties, markCharacter);
    const flow = tables.goTo(depth);
    if (endsRow && start === mark)
      return tables.innermost?.endRow(rowDefinition(properties), markFormat.isDeleted);

    const end = '\r\x07\f'.includes(markCharacter) ? mark : mark + 1;
    for (let position = start; position < end;) {
      const run = this.stored.runAt(position);
      const runEnd = Math.min(run.end, end);
      const format = this.formatOf(run.lists, style.run);
      if (!format.isDeleted) this.addRun(position, runEnd, format, range, flow);
      position = runEnd;
    }
    const isSkipped = markFormat.isDeleted || (markCharacter === '\f' && start === mark);
    const direct = paragraphFormat(properties);
    if (!isSkipped) flow.endParagraph({ styleId, inherited: style.paragraph, direct, mark: markFormat });
    if (endsCell) tables.innermost?.endCell();
  }

  private formatOf(lists: DataView[], inherited: RunFormat): DocRunFormat {
    const properties = propertiesOf(lists);
    if (properties.length === 0) return inherited;
    const styleId = properties.find(({ code }) => code === CHARACTER_STYLE)?.value;
    const styled = styleId === undefined ? inherited : this.styles.applyRunStyle(styleId, inherited);
    return { ...styled, ...runFormat(properties, styled, this.styles.fonts) };
  }

  private addRun(start: number, end: number, format: DocRunFormat, range: TextRange, flow: Flow): void {
    let position = start;
    this.stored.text
      .slice(start, end)
      .split(CONTROL_CHARACTERS)
      .forEach((text, index) => {
        const note = text && this.noteMarks.get(position);
        if (note)
          flow.addText(this.notes.cite(note.kind, `${note.index}`, note.hasOwnMark), {
            ...format,
            script: 'super',
          });
        if (index % 2) this.addControl(text, position, format, range, flow);
        else flow.addText(format.symbol ? text.replace(/\(/g, format.symbol) : text, format);
        position += text.length;
      });
  }

  private addControl(
    character: string,
    position: number,
    format: DocRunFormat,
    range: TextRange,
    flow: Flow,
  ): void {
    switch (character) {
      case '\x13':
        return flow.fields.begin();
      case '\x14':
        return flow.fields.separate();
      case '\x15':
        return flow.endField(format);
      case '\f':
        return flow.addInline({ kind: 'page-break' });
      case '\x02':
        return flow.addText(range.noteLabel ?? '', { ...format, script: 'super' });
      case '\b':
        return this.addShape(position, format, flow);
      case '\x01': {
        if (format.dataOffset === undefined || format.hidden) return;
        if (format.isFormData) return flow.fields.setValue(formValue(this.file.data, format.dataOffset));
        const shape = inlineShape(this.file, format.dataOffset);
        if (shape?.kind === 'word-art') return this.addWordArt(shape.text, format, flow);
        const chartLines = this.charts.get(position);
        return shape && flow.addInline(chartLines?.length ? { ...shape, chartLines } : shape);
      }
      default:
        return flow.addText(SHOWN_AS[character] ?? '', format);
    }
  }

  private addShape(position: number, format: RunFormat, flow: Flow): void {
    const anchor = this.anchors.get(position);
    if (!anchor) return;
    // Each is read once, so that a damaged text box can't contain itself.
    this.anchors.delete(position);
    for (const content of this.drawings.contentOf(anchor.data)) {
      if (content.kind === 'figure') flow.addFloating(content);
      else if (content.kind === 'word-art') this.addWordArt(content.text, format, flow);
      else flow.addBox(this.readBox(anchor.boxes, content.index));
    }
  }

  private addWordArt(text: string, format: RunFormat, flow: Flow): void {
    flow.addBox(this.composer.plainParagraphs(text.split(/[\r\n]/), format));
  }

  private readBox(boxes: Span[], index: number): Block[] {
    const box = boxes[index];
    if (!box) return [];
    // Linked boxes share one text, which ends with a spare paragraph mark.
    delete boxes[index];
    const steps = this.paragraphs({ start: box.start, end: box.end - 1 });
    for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
  }
}
