import type { OfficeRecord } from '@/lib/formats/ole/records';
import { dataViewOf } from '@/lib/utils/bytes';

export interface ParagraphRun {
  /** The offset of the first character after the run. */
  end: number;
  level: number;
  /** Undefined where the master decides. */
  hasBullet: boolean | undefined;
}

export interface CharacterRun {
  end: number;
  font: number | undefined;
  symbolFont: number | undefined;
  /** Which of the box's numbering settings applies. */
  numberingIndex: number;
}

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

  /** Passes one field of `bytes` for each bit of `mask` that is set. */
  skip(bytes: number, mask: number): void {
    for (let bits = mask; bits !== 0; bits &= bits - 1) this.offset += bytes;
  }
}

/** A TextPFException. */
function readParagraphStyle(fields: Fields): Pick<ParagraphRun, 'hasBullet'> {
  const mask = fields.read(4) ?? 0;
  const bulletFlags = fields.read(2, mask & 0xf) ?? 0;
  fields.skip(2, mask & 0xfdd0);
  fields.skip(4, mask & 0x20);
  for (let tabs = fields.read(2, mask & 0x100000) ?? 0; tabs > 0 && fields.hasMore; tabs--) fields.read(4);
  fields.skip(2, mask & 0x210000);
  fields.read(2, mask & 0xe0000);
  return { hasBullet: mask & 1 ? (bulletFlags & 1) === 1 : undefined };
}

/** A TextCFException. */
function readCharacterStyle(fields: Fields): Omit<CharacterRun, 'end'> {
  const mask = fields.read(4) ?? 0;
  const style = fields.read(2, mask & 0xffff) ?? 0;
  const font = fields.read(2, mask & 0x10000);
  fields.skip(2, mask & 0x600000);
  const symbolFont = fields.read(2, mask & 0x800000);
  fields.skip(2, mask & 0xa0000);
  fields.skip(4, mask & 0x40000);
  return { font, symbolFont, numberingIndex: (style >> 10) & 0xf };
}

/** A StyleTextPropAtom: paragraph runs to the end of the text, then character runs. */
export function readTextRuns(record: OfficeRecord | undefined, textLength: number) {
  const paragraphs: ParagraphRun[] = [];
  const characters: CharacterRun[] = [];
  const fields = record && new Fields(record);
  for (let end = 0; fields?.hasMore && end <= textLength;) {
    end += fields.read(4) ?? 0;
    paragraphs.push({ end, level: Math.min(8, fields.read(2) ?? 0), ...readParagraphStyle(fields) });
  }
  for (let end = 0; fields?.hasMore && end <= textLength;) {
    end += fields.read(4) ?? 0;
    characters.push({ end, ...readCharacterStyle(fields) });
  }
  return { paragraphs, characters };
}

/** From a master's TextMasterStyleAtom for body text: whether each level has a bullet. */
export function readBodyBullets(record: OfficeRecord | undefined): boolean[] {
  const bullets: boolean[] = [];
  const fields = record && new Fields(record);
  for (let left = fields?.read(2) ?? 0; left > 0 && fields?.hasMore; left--) {
    bullets.push(readParagraphStyle(fields).hasBullet ?? bullets.at(-1) ?? false);
    readCharacterStyle(fields);
  }
  return bullets;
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
