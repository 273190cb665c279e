import { endedText } from '@/lib/formats/ole/records';

import type { ParagraphFormat, RunFormat } from '../formatting';
import { paragraphFormat, runFormat } from './properties';
import { type Property, propertiesOf } from './property-list';
import { bytesOf, slice, type WordFile } from './word-file';

const PARAGRAPH_STYLE = 1;
const CHARACTER_STYLE = 2;
const TITLE_STYLE = 62;
const FONT_NAME_OFFSET = 40;
const LONGEST_ANCESTRY = 32;

interface Definition {
  basedOn: number;
  paragraph: ParagraphFormat;
  run: Property[];
}

function readFonts(view: DataView): string[] {
  const fonts: string[] = [];
  for (let at = 4; at < view.byteLength; at += 1 + view.getUint8(at)) {
    const name = slice(view, at + FONT_NAME_OFFSET, view.getUint8(at) + 1 - FONT_NAME_OFFSET);
    fonts.push(endedText(bytesOf(name)));
  }
  return fonts;
}

function readDefinition(view: DataView, fixedBytes: number): Definition | undefined {
  if (view.byteLength < fixedBytes + 2) return undefined;
  const builtIn = view.getUint16(0, true) & 0xfff;
  const kind = view.getUint16(2, true) & 15;
  let at = fixedBytes + 4 + view.getUint16(fixedBytes, true) * 2;
  const nextList = (skip: number) => {
    const length = at + 2 <= view.byteLength ? view.getUint16(at, true) : 0;
    const list = slice(view, at + 2 + skip, length - skip);
    at += 2 + length + (length & 1);
    return propertiesOf([list]);
  };
  if (kind !== PARAGRAPH_STYLE && kind !== CHARACTER_STYLE) return undefined;
  const paragraph = kind === PARAGRAPH_STYLE ? paragraphFormat(nextList(2)) : {};
  if (builtIn >= 1 && builtIn <= 9) paragraph.heading = builtIn;
  if (builtIn === TITLE_STYLE) paragraph.heading = 1;
  return { basedOn: view.getUint16(2, true) >> 4, paragraph, run: nextList(0) };
}

export class StyleSheet {
  readonly fonts: string[];
  private readonly definitions: (Definition | undefined)[] = [];
  private readonly defaults: RunFormat;
  private readonly resolved = new Map<number, { run: RunFormat; paragraph: ParagraphFormat }>();

  constructor(file: WordFile) {
    this.fonts = readFonts(file.structure('fonts'));
    const view = file.structure('styles');
    this.defaults = { font: this.fonts[view.getUint16(14, true)] };
    let at = 2 + view.getUint16(0, true);
    for (let left = view.getUint16(2, true); left > 0 && at + 2 <= view.byteLength; left--) {
      const length = view.getUint16(at, true);
      this.definitions.push(readDefinition(slice(view, at + 2, length), view.getUint16(4, true)));
      at += 2 + length;
    }
  }

  paragraphStyle(id: number) {
    let style = this.resolved.get(id);
    if (!style) {
      const paragraph = Object.assign({}, ...this.ancestry(id).map((definition) => definition.paragraph));
      style = { paragraph, run: this.applyRunStyle(id, this.defaults) };
      this.resolved.set(id, style);
    }
    return style;
  }

  applyRunStyle(id: number, base: RunFormat): RunFormat {
    return this.ancestry(id).reduce(
      (under, { run }) => ({ ...under, ...runFormat(run, under, this.fonts) }),
      base,
    );
  }

  private ancestry(id: number): Definition[] {
    const line: Definition[] = [];
    for (let style = this.definitions[id]; style && line.length < LONGEST_ANCESTRY;) {
      line.unshift(style);
      style = this.definitions[style.basedOn];
    }
    return line;
  }
}
