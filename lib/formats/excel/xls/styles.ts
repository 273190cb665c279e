import { toHex } from '@exodus/bytes/hex.js';

import { encodingOfFont } from '@/lib/formats/code-pages';
import { dataViewOf } from '@/lib/utils/bytes';
import { pacedMap } from '@/lib/utils/paced-map';
import type { Pacer } from '@/lib/utils/pacer';

import { type Alignment, type Borders, type CellStyle, type Font, PLAIN_FONT, rotationOf } from '../model';
import { builtInFormat } from '../number-formats';
import { AUTOMATIC_COLOR, DEFAULT_PALETTE } from '../palette';
import { patternColor } from '../tint';
import type { Records } from './records';

const FONT = 0x0031;
const PALETTE = 0x0092;
const XF = 0x00e0;
const FORMAT = 0x041e;

/** No font has this number: the fifth FONT record is font 5. */
const SKIPPED_FONT = 4;
const FIRST_OWN_COLOR = 8;
/** By Excel 5's number for them. */
const ROTATIONS = [0, 255, 90, 180];
const JUSTIFIED = 5;
const ALIGNMENTS: (Alignment | undefined)[] = [
  undefined,
  'left',
  'center',
  'right',
  'left',
  'left',
  'center',
  'center',
];
const THICK_LINES = [2, 5, 6, 8, 10, 12];

const bits = (value: number, from: number, count: number) => (value >>> from) & ((1 << count) - 1);

/** The fill and, for each side, the line's style and colour. Excel 97 moved all of them. */
function paintOf(xf: DataView, isExcel5: boolean) {
  const word = (at: number) => xf.getUint32(at, true);
  if (isExcel5) {
    const [area, lines] = [word(8), word(12)];
    return {
      pattern: bits(area, 16, 6),
      colors: area,
      sides: {
        top: [bits(lines, 0, 3), bits(lines, 9, 7)],
        left: [bits(lines, 3, 3), bits(lines, 16, 7)],
        right: [bits(lines, 6, 3), bits(lines, 23, 7)],
        bottom: [bits(area, 22, 3), bits(area, 25, 7)],
      } as const,
    };
  }
  const [lines, moreLines] = [word(10), word(14)];
  return {
    pattern: bits(moreLines, 26, 6),
    colors: xf.getUint16(18, true),
    sides: {
      left: [bits(lines, 0, 4), bits(lines, 16, 7)],
      right: [bits(lines, 4, 4), bits(lines, 23, 7)],
      top: [bits(lines, 8, 4), bits(moreLines, 0, 7)],
      bottom: [bits(lines, 12, 4), bits(moreLines, 7, 7)],
    } as const,
  };
}

/** Gathers the records that make up cell styles. They are put together last, since the palette comes last. */
export class StyleTable {
  /** What the fonts imply for text that is not Unicode. */
  fontEncoding: string | undefined;
  private readonly fonts: { font: Font; colorIndex: number }[] = [];
  private readonly formats = new Map<number, string>();
  readonly palette = [...DEFAULT_PALETTE];
  private readonly cellFormats: Uint8Array[] = [];

  /** Takes the current record if it is one of its own. */
  read(record: Records): void {
    if (record.type === XF) this.cellFormats.push(record.bytes());
    else if (record.type === FONT) this.readFont(record);
    else if (record.type === PALETTE) this.readPalette(record);
    else if (record.type === FORMAT) {
      this.formats.set(record.uint16(), record.text(record.encoding ? record.uint8() : record.uint16()));
    }
  }

  numberFormat = (id: number) => this.formats.get(id) || builtInFormat(id);

  styles(isExcel5: boolean, pacer: Pacer): Promise<CellStyle[]> {
    const fonts = this.fonts.map(({ font, colorIndex }) => ({ ...font, color: this.palette[colorIndex] }));
    return pacedMap(this.cellFormats, pacer, (bytes): CellStyle => {
      // Some writers cut the record short.
      const padded = new Uint8Array(20);
      padded.set(bytes.subarray(0, padded.length));
      const xf = dataViewOf(padded);
      const [fontId, formatId, alignment] = [xf.getUint16(0, true), xf.getUint16(2, true), xf.getUint8(6)];
      const { pattern, colors, sides } = paintOf(xf, isExcel5);
      let borders: Borders | undefined;
      for (const [side, [line, colorIndex]] of Object.entries(sides)) {
        const color = this.palette[colorIndex] ?? AUTOMATIC_COLOR;
        if (line !== 0) borders = { ...borders, [side]: { color, thick: THICK_LINES.includes(line) } };
      }
      return {
        numberFormat: this.numberFormat(formatId),
        font: fonts[fontId > SKIPPED_FONT ? fontId - 1 : fontId] ?? PLAIN_FONT,
        fill: patternColor(pattern, this.palette[bits(colors, 0, 7)], this.palette[bits(colors, 7, 7)]),
        borders,
        align: ALIGNMENTS[bits(alignment, 0, 3)],
        verticalAlign: (['top', 'center'] as const)[bits(alignment, 4, 3)] ?? 'bottom',
        wrap: bits(alignment, 3, 1) === 1 || bits(alignment, 0, 3) === JUSTIFIED,
        indent: isExcel5 ? 0 : bits(xf.getUint8(8), 0, 4),
        rotation: rotationOf(isExcel5 ? ROTATIONS[bits(xf.getUint8(7), 0, 2)] : xf.getUint8(7)),
      };
    });
  }

  private readFont(record: Records): void {
    const size = record.uint16() / 20 || PLAIN_FONT.size;
    const flags = record.uint16();
    const colorIndex = record.uint16();
    const bold = record.uint16() >= 600;
    const [underline, , characterSet] = record.skip(2).bytes();
    this.fontEncoding ??= encodingOfFont(characterSet);
    const font = {
      size,
      bold,
      underline: !!underline,
      italic: bits(flags, 1, 1) === 1,
      strike: bits(flags, 3, 1) === 1,
    };
    this.fonts.push({ font, colorIndex });
  }

  private readPalette(record: Records): void {
    record.skip(2);
    for (let index = FIRST_OWN_COLOR; index < DEFAULT_PALETTE.length && record.left >= 4; index++) {
      this.palette[index] = `#${toHex(record.bytes(4).subarray(0, 3)).toUpperCase()}`;
    }
  }
}
