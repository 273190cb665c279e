import type { PDFDict, PDFRawStream } from 'pdf-lib';

import { MAX_FORM_DEPTH, MAX_PAGE_CONTENT_BYTES } from '@/constants/pdf-edit-limits';
import { multiply } from '@/lib/formats/vector/matrix';
import { refused } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, hasName, key, numbersAt, streamAt } from '../../file/objects';
import { decodedContents } from '../../file/streams';
import { textOf } from '../../file/syntax';
import { fontOf } from '../font/page-font';
import { boxAround, matrixOf, overlapOf, pointsOf, transformBox } from '../geometry';
import { boxAt } from '../page-boxes';
import { numerals } from '../values';
import type { Content, Fill, GraphicsState, Place, Span } from './model';
import { OperationReader, type Operand } from './operations';
import { repainted } from './paint';
import { closeSpan, openSpan } from './spans';
import { namedState } from './state';
import type { TextCursor } from './text-cursor';

/** Operators that set one number of the state. */
const SETTINGS = new Map<string, keyof GraphicsState>([
  ['Tc', 'characterSpacing'],
  ['Tw', 'wordSpacing'],
  ['TL', 'leading'],
  ['Ts', 'rise'],
  ['Tr', 'renderMode'],
  ['w', 'lineWidth'],
]);
const FILL_COLORS = new Set(['g', 'rg', 'k', 'cs', 'sc', 'scn']);
const STROKE_COLORS = new Set(['G', 'RG', 'K', 'CS', 'SC', 'SCN']);
const PATH_PARTS = new Set(['m', 'l', 'c', 'v', 'y']);
const PATH_ENDS = new Set(['n', 'f', 'F', 'f*', 'S', 's', 'B', 'B*', 'b', 'b*']);
const SEE_THROUGH = ['SMask', 'SMaskInData', 'Mask', 'ImageMask', 'OC'];
const OPERATIONS_PER_CHECK = 256;

const numberOf = (operand: Operand | undefined) => (typeof operand === 'number' ? operand : 0);

/** What the contents of one page have in common while they are read. */
interface Reading {
  pacer: Pacer;
  cursor: TextCursor;
  pageArea: number;
  forms: Map<PDFRawStream, { bytes: Uint8Array; text: string }>;
  bytesRead: number;
  /** Absent for a page, which can have very many. */
  fills?: Fill[];
}

/** Interprets one content stream. States and span lists are immutable, since glyphs refer to them. */
export class Interpreter {
  readonly strayRestores: Place[] = [];
  private readonly reader: OperationReader;
  private readonly saved: GraphicsState[] = [];
  private readonly outerSpans: number;
  private path: number[] = [];
  private pathStart = 0;
  private isInText = false;

  constructor(
    private readonly reading: Reading,
    private readonly content: Content,
    bytes: Uint8Array,
    private state: GraphicsState,
    private spans: readonly Span[],
    private readonly outerForms: readonly PDFRawStream[],
  ) {
    this.reader = new OperationReader(bytes, content.text);
    this.outerSpans = spans.length;
  }

  get closing(): string {
    return (
      (this.isInText ? 'ET\n' : '') + 'EMC\n'.repeat(this.spans.length) + 'Q\n'.repeat(this.saved.length)
    );
  }

  async run(): Promise<void> {
    const { reader, reading } = this;
    reading.bytesRead += reader.text.length;
    if (reading.bytesRead > MAX_PAGE_CONTENT_BYTES) throw refused('This page is too complex to edit.');
    for (let count = 0; reader.next(); count += 1) {
      const { operator, operands } = reader;
      if (operator === 'Do') await this.placeForm(String(operands[0]));
      else if (!this.followPath(operator, operands) && !this.followText(operator, operands)) {
        this.followState(operator, operands);
      }
      if (count % OPERATIONS_PER_CHECK === 0 && reading.pacer.due) await reading.pacer.yieldIfDue();
    }
  }

  private get place(): Place {
    return { content: this.content, start: this.reader.start, end: this.reader.end };
  }

  /** It may begin with a comment, but then has that comment's line break too. */
  private get source(): string {
    return this.reader.text.slice(this.reader.start, this.reader.end).trim();
  }

  private get pathBox() {
    const { clip, matrix } = this.state;
    return overlapOf(clip, transformBox(boxAround(pointsOf(this.path)), matrix));
  }

  private get fill(): Fill {
    const { text, start, operator } = this.reader;
    const path = text.slice(this.pathStart, start);
    return { ...this.place, operator, path, box: this.pathBox, state: this.state };
  }

  private set(changes: Partial<GraphicsState>): void {
    this.state = { ...this.state, ...changes };
  }

  private followPath(operator: string, operands: Operand[]): boolean {
    if (this.path.length === 0) this.pathStart = this.reader.start;
    if (PATH_PARTS.has(operator)) for (const operand of operands) this.path.push(numberOf(operand));
    else if (PATH_ENDS.has(operator)) {
      if (/^[fb]/i.test(operator)) this.reading.fills?.push(this.fill);
      this.path = [];
    } else if (operator === 're') {
      const [x = 0, y = 0, w = 0, h = 0] = operands.map(numberOf);
      this.path.push(x, y, x + w, y + h);
    } else if ((operator === 'W' || operator === 'W*') && this.path.length > 1) {
      this.set({ clip: this.pathBox });
    } else return false;
    return true;
  }

  private followText(operator: string, operands: Operand[]): boolean {
    const { cursor } = this.reading;
    const [first, second] = [numberOf(operands[0]), numberOf(operands[1])];
    if (operator === 'Tj' || operator === 'TJ') this.show('');
    else if (operator === 'Td' || operator === 'TD') {
      if (operator === 'TD') this.set({ leading: -second });
      cursor.nextLine(first, second);
    } else if (operator === 'Tm') cursor.startLine(operands);
    else if (operator === 'BT' || operator === 'ET') {
      this.isInText = operator === 'BT';
      cursor.startBlock();
    } else if (operator === 'Tf') {
      const fonts = dictAt(this.content.resources, 'Font');
      const name = String(operands[0]);
      this.set({ font: fontOf(dictAt(fonts, name), fonts?.get(key(name))), fontSize: second });
    } else if (operator === 'T*' || operator === "'" || operator === '"') {
      cursor.nextLine(0, -this.state.leading);
      if (operator === "'") this.show('T*');
      if (operator === '"') {
        this.set({ wordSpacing: first, characterSpacing: second });
        this.show(`${numerals([first])} Tw ${numerals([second])} Tc T*`);
      }
    } else return false;
    return true;
  }

  private show(prelude: string): void {
    const shown = this.reader.operands.at(-1) ?? [];
    this.reading.cursor.show(
      Array.isArray(shown) ? shown : [shown],
      this.place,
      this.state,
      this.spans,
      prelude,
    );
  }

  private followState(operator: string, operands: Operand[]): void {
    const { state, content } = this;
    const { glyphs } = this.reading.cursor;
    const setting = SETTINGS.get(operator);
    if (setting) this.set({ [setting]: numberOf(operands[0]) });
    else if (operator === 'q') this.saved.push(state);
    else if (operator === 'Q') {
      if (this.saved.length === 0) this.strayRestores.push(this.place);
      this.state = this.saved.pop() ?? state;
    } else if (operator === 'cm') this.set({ matrix: multiply(matrixOf(operands), state.matrix) });
    else if (FILL_COLORS.has(operator)) {
      this.set({ fill: repainted(state.fill, operator, operands, this.source, content) });
    } else if (STROKE_COLORS.has(operator)) {
      this.set({ stroke: repainted(state.stroke, operator, operands, this.source, content) });
    } else if (operator === 'Tz') this.set({ stretch: numberOf(operands[0]) / 100 });
    else if (operator === 'd') this.set({ dash: this.source });
    else if (operator === 'gs') this.set(namedState(content.resources, String(operands[0])));
    else if (operator === 'BDC' || operator === 'BMC') {
      this.spans = [...this.spans, openSpan(operands, this.place, glyphs.length)];
    } else if (operator === 'EMC' && this.spans.length > this.outerSpans) {
      closeSpan(this.spans.at(-1)!, glyphs);
      this.spans = this.spans.slice(0, -1);
    }
  }

  private placeImage(image: PDFDict): void {
    const { matrix, clip, opacity, blends } = this.state;
    const box = overlapOf(clip, transformBox({ x: 0, y: 0, w: 1, h: 1 }, matrix));
    const isOpaque = opacity === 1 && !blends && !SEE_THROUGH.some((name) => image.has(key(name)));
    if (isOpaque && box.w * box.h > this.reading.pageArea / 2) this.reading.cursor.cover(box);
  }

  private async placeForm(name: string): Promise<void> {
    const { reading, content, state, outerForms } = this;
    const forms = dictAt(content.resources, 'XObject');
    const stream = streamAt(forms, name);
    if (stream && hasName(stream.dict, 'Subtype', 'Image')) this.placeImage(stream.dict);
    if (!stream || !hasName(stream.dict, 'Subtype', 'Form')) return;
    if (outerForms.includes(stream) || outerForms.length >= MAX_FORM_DEPTH) return;

    if (!reading.forms.has(stream)) {
      const bytes = decodedContents(stream);
      const text = textOf(bytes);
      const matters = reading.fills || text.includes('BT') || text.includes('Do');
      reading.forms.set(stream, { bytes, text: matters ? text : '' });
    }
    const { bytes, text } = reading.forms.get(stream)!;
    if (text === '') return;

    const matrix = multiply(matrixOf(numbersAt(stream.dict, 'Matrix')), state.matrix);
    const bounds = boxAt(stream.dict, 'BBox');
    const clip = bounds ? overlapOf(state.clip, transformBox(bounds, matrix)) : state.clip;
    const inner: Content = {
      text,
      resources: dictAt(stream.dict, 'Resources') ?? content.resources,
      form: { stream, object: forms!.get(key(name))!, placedBy: this.place },
    };
    await new Interpreter(reading, inner, bytes, { ...state, matrix, clip }, this.spans, [
      ...outerForms,
      stream,
    ]).run();
  }
}
