import type { PDFRawStream } from 'pdf-lib';

import { decodedContents } from '../../file/streams';
import { Literal, OperationReader, type Operand } from '../content/operations';

/** Codes from `first` to `last` stand for `target` and the values that follow it. */
interface Range<Target> {
  first: number;
  last: number;
  target: Target;
}

const bytesIn = (operand: Operand | undefined) => (operand instanceof Literal ? operand.bytes : '');

export function numberOfCode(bytes: string): number {
  let value = 0;
  for (let at = 0; at < bytes.length; at += 1) value = value * 256 + bytes.charCodeAt(at);
  return value;
}

function fromUtf16(bytes: string): string {
  if (bytes.length === 1) return bytes;
  let text = '';
  for (let at = 1; at < bytes.length; at += 2)
    text += String.fromCharCode(numberOfCode(bytes.slice(at - 1, at + 1)));
  return text;
}

const rangeOf = <Target>(ranges: Range<Target>[], code: number) =>
  ranges.findLast(({ first, last }) => code >= first && code <= last);

/** A CMap: how a font's strings divide into codes, and each code's glyph number or text. */
export class CharacterMap {
  /** The lowest and highest code of each length. */
  readonly codeSpaces: [low: string, high: string][] = [];
  /** Whether it builds on a map that is not in the file. */
  isPartial = false;
  private readonly glyphRanges: Range<number>[] = [];
  private readonly textRanges: Range<string>[] = [];

  constructor(stream: PDFRawStream) {
    const reader = new OperationReader(decodedContents(stream));
    while (reader.next()) {
      const { operator, operands } = reader;
      if (operator === 'usecmap') this.isPartial = true;
      if (operator === 'endcodespacerange') {
        for (let at = 1; at < operands.length; at += 2) {
          this.codeSpaces.push([bytesIn(operands[at - 1]), bytesIn(operands[at])]);
        }
      }
      const step = /^end(bf|cid)char$/.test(operator)
        ? 2
        : /^end(bf|cid)range$/.test(operator)
          ? 3
          : Infinity;
      for (let at = 0; at + step <= operands.length; at += step) {
        const [first, last] = [at, at + step - 2].map((index) => numberOfCode(bytesIn(operands[index])));
        this.add(first!, last!, operands[at + step - 1]!);
      }
    }
  }

  private add(first: number, last: number, target: Operand): void {
    if (typeof target === 'number') this.glyphRanges.push({ first, last, target });
    else if (Array.isArray(target))
      target.forEach((item, index) => this.add(first + index, first + index, item));
    else this.textRanges.push({ first, last, target: fromUtf16(bytesIn(target)) });
  }

  glyphOf(code: number): number {
    const range = rangeOf(this.glyphRanges, code);
    return range ? range.target + code - range.first : 0;
  }

  textOf(code: number): string | undefined {
    const range = rangeOf(this.textRanges, code);
    if (!range?.target) return undefined;
    const { target, first } = range;
    return target.slice(0, -1) + String.fromCharCode(target.charCodeAt(target.length - 1) + code - first);
  }

  codesOf(character: string): number[] {
    return this.textRanges.flatMap(({ first, last, target }) => {
      const code = first + character.charCodeAt(0) - target.charCodeAt(0);
      return target.length === 1 && code >= first && code <= last ? [code] : [];
    });
  }
}
