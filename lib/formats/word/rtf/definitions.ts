// The tables at the start of an RTF file: fonts, colours, styles and lists.
import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { encodingOfFont, WESTERN } from '@/lib/formats/code-pages';
import { decodeText, encodingOfDosOrWindows } from '@/lib/formats/dos-code-pages';
import { clamp } from '@/lib/utils/clamp';
import { colorFrom } from '@/lib/utils/color';

import { NUMBER_FORMATS } from '../doc/numbering';
import { headingOfStyle } from '../flow';
import { TWIPS_PER_POINT } from '../formatting';
import { type List, LIST_LEVELS, type ListLevel } from '../lists';
import { bytesIn, type Group, groupsIn, tokensIn, valueIn, wordIn } from './tokenizer';

interface Font {
  name: string;
  /** Undefined for the document's own. */
  encoding: string | undefined;
}

/** A symbol font's bytes are the numbers of its signs. */
const UNDECODED = 'symbols';
const ENCODING_OF_CHARACTER_SET: Record<number, string> = {
  0: WESTERN,
  2: UNDECODED,
  77: 'macintosh',
  78: 'shift_jis',
  79: 'euc-kr',
  80: 'gbk',
  81: 'big5',
  89: 'x-mac-cyrillic',
  254: 'cp437',
};
/** A font with this character set is in the DOS code page of the document's region. */
const OEM_CHARACTER_SET = 255;
const DOS_ENCODING_OF_REGION: Record<string, string> = {
  'windows-1250': 'cp852',
  'windows-1251': 'ibm866',
  'windows-1252': 'cp850',
  'windows-1253': 'cp737',
  'windows-1254': 'cp857',
  'windows-1257': 'cp775',
};

export class Definitions {
  encoding = WESTERN;
  defaultFont = 0;
  readonly fonts = new Map<number | undefined, Font>();
  /** The first is usually undefined, for "automatic". */
  readonly colors: (string | undefined)[] = [];
  readonly headingOfStyle = new Map<number | undefined, number | undefined>();
  readonly lists = new Map<number | undefined, List>();
  private readonly listLevels = new Map<number | undefined, ListLevel[]>();

  decode(bytes: string, fontId: number | undefined): string {
    if (!/[\x80-\xff]/.test(bytes)) return bytes;
    const encoding = this.fonts.get(fontId ?? this.defaultFont)?.encoding ?? this.encoding;
    return encoding === UNDECODED ? bytes : decodeText(latin1fromString(bytes), encoding);
  }

  /** The text of a group that has no formatting, such as a list item's label. */
  textOf(group: Group | undefined, fontId = valueIn(group, 'f')): string {
    let text = '';
    let bytes = '';
    let skipped = 0;
    for (const item of [...(group?.items ?? []), undefined]) {
      if (item && 'kind' in item && item.kind === 'text') {
        bytes += item.text;
        continue;
      }
      text += this.decode(bytes.slice(skipped), fontId);
      [bytes, skipped] = ['', 0];
      if (!item) break;
      if ('items' in item) text += this.textOf(item, valueIn(item, 'f') ?? fontId);
      else if (item.text === 'bullet') text += '•';
      else if (item.text === 'u') {
        text += String.fromCharCode(item.value ?? 0);
        skipped = valueIn(group, 'uc') ?? 1;
      }
    }
    return text;
  }

  /** Each font is a group of its own or, in old files, simply follows the last. */
  addFonts(table: Group): void {
    let font: Font | undefined;
    for (const item of [table, ...groupsIn(table)].flatMap(({ items }) => items)) {
      if ('items' in item) continue;
      const { kind, text, value = 0 } = item;
      if (kind === 'word' && text === 'f') this.fonts.set(value, (font = { name: '', encoding: undefined }));
      else if (!font) continue;
      else if (kind === 'text') font.name = (font.name + text.replace(';', '')).trim();
      else if (text === 'fcharset' && value === OEM_CHARACTER_SET)
        font.encoding = DOS_ENCODING_OF_REGION[this.encoding];
      else if (text === 'fcharset') font.encoding = ENCODING_OF_CHARACTER_SET[value] ?? encodingOfFont(value);
      else if (text === 'cpg') font.encoding = encodingOfDosOrWindows(value);
    }
  }

  addColors(table: Group): void {
    let channels: number[] | undefined;
    for (const item of table.items) {
      if ('items' in item) continue;
      const channel = item.kind === 'word' ? ['red', 'green', 'blue'].indexOf(item.text) : -1;
      if (channel >= 0) (channels ??= [0, 0, 0])[channel] = clamp(item.value ?? 0, 0, 255);
      for (let ends = item.kind === 'text' ? item.text.split(';').length - 1 : 0; ends > 0; ends--) {
        this.colors.push(channels && colorFrom(channels));
        channels = undefined;
      }
    }
  }

  /** Text repeats all the formatting of its style, so only the names matter. */
  addStyles(table: Group): void {
    for (const style of groupsIn(table).filter((group) => wordIn(group, 's'))) {
      const name = bytesIn(style).split(/[;,]/)[0]!.trim();
      this.headingOfStyle.set(valueIn(style, 's'), headingOfStyle(name).heading);
    }
  }

  addLists(table: Group): void {
    for (const list of groupsIn(table, 'list')) {
      const levels = groupsIn(list, 'listlevel').slice(0, LIST_LEVELS);
      this.listLevels.set(
        valueIn(list, 'listid'),
        levels.map((level) => this.listLevel(level)),
      );
    }
  }

  addListInstances(table: Group): void {
    for (const instance of groupsIn(table, 'listoverride')) {
      const definitionId = valueIn(instance, 'listid') ?? 0;
      this.lists.set(valueIn(instance, 'ls'), {
        definitionId,
        levels: this.listLevels.get(definitionId) ?? [],
        restarts: groupsIn(instance, 'lfolevel').map((level) => valueIn(level, 'levelstartat')),
      });
    }
  }

  private listLevel(level: Group): ListLevel {
    const fontId = valueIn(level, 'f');
    // A length, then text in which the characters 0 to 8 stand for the levels' counts.
    const stored = this.textOf(groupsIn(level, 'leveltext')[0], fontId).replace(/^ +/, '');
    const twips = (word: string) => (valueIn(level, word) ?? 0) / TWIPS_PER_POINT;
    const format = tokensIn(level, 'word').find(({ text }) => text.startsWith('levelnfc'))?.value ?? 0;
    const pattern = stored.slice(1, 1 + stored.charCodeAt(0));
    const isBullet = NUMBER_FORMATS[format] === 'bullet';
    return {
      start: valueIn(level, 'levelstartat') ?? 1,
      format: NUMBER_FORMATS[format] ?? 'decimal',
      pattern: isBullet
        ? pattern.replace(/[\0-\b].*/, '•')
        : pattern.replace(/[\0-\b]/g, (depth) => `%${depth.charCodeAt(0) + 1}`),
      isLegal: valueIn(level, 'levellegal') === 1,
      restartsAfter: valueIn(level, 'levelnorestart') === 1 ? 0 : undefined,
      run: fontId === undefined ? {} : { font: this.fonts.get(fontId)?.name },
      paragraph: { indentPt: twips('li'), firstLinePt: twips('fi') },
    };
  }
}
