import { MAX_ON_SLIDE } from '@/constants/slides-limits';
import type { OfficeRecord } from '@/lib/formats/ole/records';
import { dataViewOf } from '@/lib/utils/bytes';

import type { TabStop } from '../model';
import { UNITS_PER_POINT } from './records';

/** Numbers are as stored, in the file's units. What is absent is inherited. */
export type ParagraphStyle = Partial<
  Record<
    | 'hasBullet'
    | 'hasBulletFont'
    | 'hasBulletColor'
    | 'hasBulletSize'
    | 'bulletCharacter'
    | 'bulletFont'
    | 'bulletSize'
    | 'bulletColor'
    | 'alignment'
    | 'lineSpacing'
    | 'spaceBefore'
    | 'spaceAfter'
    | 'textIndent'
    | 'firstIndent'
    | 'tabInterval'
    | 'direction',
    number
  >
> & { tabStops?: TabStop[] };

export type CharacterStyle = Partial<
  Record<'bold' | 'italic' | 'underline' | 'font' | 'symbolFont' | 'size' | 'color' | 'rise', number>
> & {
  /** Which of the box's numbering settings applies. */
  numberingIndex?: number;
};

export interface LevelStyle {
  paragraph: ParagraphStyle;
  character: CharacterStyle;
}

export const TEXT_TYPE = { title: 0, body: 1, notes: 2, other: 4, centredBody: 5, centredTitle: 6 } as const;
const LEVEL_COUNT = 5;
/** Left, centre, right and decimal. */
const TAB_LEADS = [0, 0.5, 1, 1];

export interface Numbering {
  scheme: string;
  start: number;
}

/** The schemes that PPT gives by number, under their PPTX names. */
const SCHEMES =
  'alphaLcPeriod alphaUcPeriod arabicParenR arabicPeriod romanLcParenBoth romanLcParenR romanLcPeriod romanUcPeriod alphaLcParenBoth alphaLcParenR alphaUcParenBoth alphaUcParenR arabicParenBoth arabicPlain romanUcParenBoth romanUcParenR'.split(
    ' ',
  );

/** Reads fields that are present only if their bit is set in a mask. Past the end, it reads nothing. */
class Fields {
  private readonly view: DataView;
  private offset = 0;

  constructor(record: OfficeRecord) {
    this.view = dataViewOf(record.body);
  }

  get hasMore(): boolean {
    return this.offset + 4 <= this.view.byteLength;
  }

  read(bytes: 2 | 4, isPresent: number | boolean = true): number | undefined {
    if (!isPresent) return undefined;
    this.offset += bytes;
    if (this.offset > this.view.byteLength) return undefined;
    return bytes === 2
      ? this.view.getUint16(this.offset - 2, true)
      : this.view.getUint32(this.offset - 4, true);
  }

  signed(isPresent: number): number | undefined {
    const value = this.read(2, isPresent);
    return value === undefined ? undefined : (value << 16) >> 16;
  }

  /** Passes one field of `bytes` for each bit of `mask` that is set. */
  skip(bytes: number, mask: number): void {
    for (let bits = mask; bits !== 0; bits &= bits - 1) this.offset += bytes;
  }

  tabStops(isPresent: number): TabStop[] | undefined {
    if (!isPresent) return undefined;
    const stops: TabStop[] = [];
    for (let left = this.read(2) ?? 0; left > 0 && this.hasMore; left--) {
      stops.push({ position: this.read(2)! / UNITS_PER_POINT, lead: TAB_LEADS[this.read(2)!] ?? 0 });
    }
    return stops;
  }
}

/** So that spreading a style over the one it inherits from keeps what it does not set. */
function withoutAbsent<Style extends object>(style: Style): Style {
  const present: Partial<Style> = {};
  for (const key in style) if (style[key] !== undefined) present[key] = style[key];
  return present as Style;
}

/** A TextPFException. The fields are listed in their stored order. */
function readParagraphStyle(fields: Fields): ParagraphStyle {
  const mask = fields.read(4) ?? 0;
  if (mask === 0) return {};
  const flags = fields.read(2, mask & 0xf) ?? 0;
  const flag = (bit: number) => (mask & bit ? flags & bit : undefined);
  const style: ParagraphStyle = {
    hasBullet: flag(1),
    hasBulletFont: flag(2),
    hasBulletColor: flag(4),
    hasBulletSize: flag(8),
    bulletCharacter: fields.read(2, mask & 0x80),
    bulletFont: fields.read(2, mask & 0x10),
    bulletSize: fields.signed(mask & 0x40),
    bulletColor: fields.read(4, mask & 0x20),
    alignment: fields.read(2, mask & 0x800),
    lineSpacing: fields.signed(mask & 0x1000),
    spaceBefore: fields.signed(mask & 0x2000),
    spaceAfter: fields.signed(mask & 0x4000),
    textIndent: fields.signed(mask & 0x100),
    firstIndent: fields.signed(mask & 0x400),
    tabInterval: fields.signed(mask & 0x8000),
    tabStops: fields.tabStops(mask & 0x100000),
  };
  fields.skip(2, mask & 0x10000);
  fields.read(2, mask & 0xe0000);
  style.direction = fields.read(2, mask & 0x200000);
  return withoutAbsent(style);
}

/** A TextCFException. */
function readCharacterStyle(fields: Fields): CharacterStyle {
  const mask = fields.read(4) ?? 0;
  if (mask === 0) return {};
  const flags = fields.read(2, mask & 0xffff) ?? 0;
  const flag = (bit: number) => (mask & bit ? flags & bit : undefined);
  const font = fields.read(2, mask & 0x10000);
  fields.skip(2, mask & 0x600000);
  return withoutAbsent({
    bold: flag(1),
    italic: flag(2),
    underline: flag(4),
    numberingIndex: (flags >> 10) & 0xf,
    font,
    symbolFont: fields.read(2, mask & 0x800000),
    size: fields.read(2, mask & 0x20000),
    color: fields.read(4, mask & 0x40000),
    rise: fields.signed(mask & 0x80000),
  });
}

/** A StyleTextPropAtom: paragraph runs to the end of the text, then character runs. */
export function readTextRuns(record: OfficeRecord | undefined, textLength: number) {
  const paragraphs: { end: number; level: number; style: ParagraphStyle }[] = [];
  const characters: { end: number; style: CharacterStyle }[] = [];
  const fields = record && new Fields(record);
  for (let end = 0; fields?.hasMore && end <= textLength && paragraphs.length <= MAX_ON_SLIDE.runs;) {
    end += fields.read(4) ?? 0;
    const level = Math.min(LEVEL_COUNT - 1, fields.read(2) ?? 0);
    paragraphs.push({ end, level, style: readParagraphStyle(fields) });
  }
  for (let end = 0; fields?.hasMore && end <= textLength && characters.length <= MAX_ON_SLIDE.runs;) {
    end += fields.read(4) ?? 0;
    characters.push({ end, style: readCharacterStyle(fields) });
  }
  return { paragraphs, characters };
}

/** A TextRulerAtom, in which a text box sets its own indents and tabs: a style for each level. */
export function readRuler(record: OfficeRecord | undefined): ParagraphStyle[] {
  if (!record) return [];
  const fields = new Fields(record);
  const mask = fields.read(4) ?? 0;
  fields.skip(2, mask & 2);
  const tabs = { tabInterval: fields.signed(mask & 1), tabStops: fields.tabStops(mask & 4) };
  return Array.from({ length: LEVEL_COUNT }, (_, level) =>
    withoutAbsent({
      ...tabs,
      textIndent: fields.signed(mask & (0x8 << level)),
      firstIndent: fields.signed(mask & (0x100 << level)),
    }),
  );
}

/**
 * A TextMasterStyleAtom: a style for each level. A variant of title or body text inherits from its
 * `base`, level by level. In the others, each level inherits from the one before.
 */
export function readMasterStyle(record: OfficeRecord | undefined, base?: LevelStyle[]): LevelStyle[] {
  const fields = record && new Fields(record);
  const count = fields?.read(2) ?? 0;
  const levels: LevelStyle[] = [];
  for (let level = 0; level < LEVEL_COUNT; level++) {
    const parent = base?.[level] ?? levels[level - 1];
    const stored = level < count ? fields : undefined;
    stored?.read(2, record!.instance >= TEXT_TYPE.centredBody);
    levels.push({
      paragraph: { ...parent?.paragraph, ...(stored && readParagraphStyle(stored)) },
      character: { ...parent?.character, ...(stored && readCharacterStyle(stored)) },
    });
  }
  return levels;
}

/** A StyleTextProp9Atom, where PowerPoint 2000 added numbered lists. */
export function readNumberings(record: OfficeRecord | undefined): (Numbering | undefined)[] {
  const numberings: (Numbering | undefined)[] = [];
  for (const fields = record && new Fields(record); fields?.hasMore;) {
    const mask = fields.read(4) ?? 0;
    fields.read(2, mask & 0x800000);
    const isNumbered = fields.read(2, mask & 0x2000000);
    const scheme = SCHEMES[fields.read(2, mask & 0x1000000) ?? -1] ?? 'arabicPeriod';
    const start = fields.read(2, mask & 0x1000000) ?? 1;
    numberings.push(isNumbered ? { scheme, start } : undefined);
    fields.skip(4, (fields.read(4) ?? 0) & 0x100000);
    const languageMask = fields.read(4) ?? 0;
    fields.skip(2, languageMask & 0x47);
    fields.skip(4, languageMask & 0x20);
  }
  return numberings;
}
