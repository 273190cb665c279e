import { type List, LIST_LEVELS, type ListLevel } from '../lists';
import { paragraphFormat, runFormat } from './properties';
import { propertiesOf } from './property-list';
import { countedText, slice, times, type WordFile } from './word-file';

/** DOC's numbers for the formats that DOCX names. */
export const NUMBER_FORMATS: Record<number, string> = {
  1: 'upperRoman',
  2: 'lowerRoman',
  3: 'upperLetter',
  4: 'lowerLetter',
  5: 'ordinal',
  6: 'cardinalText',
  7: 'ordinalText',
  9: 'chicago',
  10: 'ideographDigital',
  11: 'japaneseCounting',
  14: 'decimalFullWidth',
  18: 'decimalEnclosedCircle',
  20: 'aiueoFullWidth',
  22: 'decimalZero',
  23: 'bullet',
  24: 'ganada',
  30: 'ideographTraditional',
  35: 'taiwaneseCountingThousand',
  37: 'chineseCounting',
  39: 'chineseCountingThousand',
  46: 'arabicAlpha',
  47: 'hebrew2',
  48: 'arabicAbjad',
  51: 'hindiNumbers',
  54: 'thaiNumbers',
  58: 'russianLower',
  59: 'russianUpper',
  255: 'none',
};
const DEFINITION_BYTES = 28;
const LEVEL_BYTES = 28;
const INSTANCE_BYTES = 16;

/** Levels differ in length and follow each other, so they are read through a moving position. */
class Cursor {
  private readonly view: DataView;
  private at: number;

  constructor(view: DataView, at: number) {
    this.view = view;
    this.at = at;
  }

  take(length: number): DataView {
    this.at += length;
    return slice(this.view, this.at - length, length);
  }

  level(fonts: string[]): ListLevel {
    const fixed = this.take(LEVEL_BYTES);
    const { tabs: _tabs, ...paragraph } = paragraphFormat(propertiesOf([this.take(fixed.getUint8(25))]));
    const run = runFormat(propertiesOf([this.take(fixed.getUint8(24))]), {}, fonts);
    const text = countedText(this.view, this.at);
    this.take(2 + text.length * 2);
    return {
      start: fixed.getInt32(0, true),
      format: NUMBER_FORMATS[fixed.getUint8(4)] ?? 'decimal',
      pattern: text.replace(/[\0-\b]/g, (depth) => `%${depth.charCodeAt(0) + 1}`),
      isLegal: (fixed.getUint8(5) & 4) !== 0,
      restartsAfter: fixed.getUint8(5) & 8 ? fixed.getUint8(26) : undefined,
      run,
      paragraph,
    };
  }
}

function readDefinitions(file: WordFile, fonts: string[]): Map<number, ListLevel[]> {
  const cursor = new Cursor(file.table, file.offsetOf('lists'));
  const records = times(cursor.take(2).getUint16(0, true), () => cursor.take(DEFINITION_BYTES));
  return new Map(
    records.map((record) => [
      record.getInt32(0, true),
      times(record.getUint8(26) & 1 ? 1 : LIST_LEVELS, () => cursor.level(fonts)),
    ]),
  );
}

/** The list that paragraphs call 1 comes first. */
export function readLists(file: WordFile, fonts: string[]): List[] {
  const instances = file.structure('listInstances');
  if (instances.byteLength === 0 || file.structure('lists').byteLength === 0) return [];
  const definitions = readDefinitions(file, fonts);
  const cursor = new Cursor(instances, 4);
  const records = times(instances.getUint16(0, true), () => cursor.take(INSTANCE_BYTES));
  return records.map((record) => {
    const definitionId = record.getInt32(0, true);
    const list: List = { definitionId, levels: [...(definitions.get(definitionId) ?? [])], restarts: [] };
    cursor.take(4);
    for (let left = record.getUint8(12); left > 0; left--) {
      const override = cursor.take(8);
      const flags = override.getUint8(4);
      const level = flags & 0x20 ? cursor.level(fonts) : undefined;
      if (level) list.levels[flags & 15] = level;
      if (flags & 0x10) list.restarts[flags & 15] = level?.start ?? override.getInt32(0, true);
    }
    return list;
  });
}
