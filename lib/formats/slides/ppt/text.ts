import { isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { type OfficeRecord, ofType, uint32At } from '@/lib/formats/ole/records';
import { unicodeText } from '@/lib/formats/typography/symbols';

import { ListCounter } from '../list-counter';
import type { Block } from '../model';
import { TYPE } from './records';
import { readNumberings, readTextRuns } from './text-styles';

const TITLE_TYPES = [0, 6];
/** Body, half body and quarter body. */
const BODY_TYPES = [1, 7, 8];

export interface TextContext {
  fonts: string[];
  /** By level, as the master sets them. */
  bodyBullets: boolean[];
  /** By the type of record that marks it, what a "*" in the text stands for. */
  fields: Map<number, string>;
}

/** Turns one text box's records, from its TextHeaderAtom on, into paragraphs. */
export function readText(records: OfficeRecord[], { fonts, fields, bodyBullets }: TextContext): Block[] {
  const header = ofType(records, TYPE.textHeaderAtom);
  const narrow = ofType(records, TYPE.textBytesAtom);
  const raw = narrow
    ? isomorphicDecode(narrow.body)
    : new TextDecoder('utf-16le', { ignoreBOM: true }).decode(ofType(records, TYPE.textCharsAtom)?.body);
  const textType = header ? uint32At(header, 0) : -1;
  const runs = readTextRuns(ofType(records, TYPE.styleTextPropAtom), raw.length);
  const numberings = readNumberings(ofType(records, TYPE.styleTextProp9Atom));

  // Replacements are made in place, so that the offsets of runs stay true.
  const characters = raw.split('');
  let runStart = 0;
  for (const { end, font, symbolFont } of runs.characters) {
    for (let index = runStart; index < Math.min(end, raw.length); index++) {
      const isSymbol = raw[index]! >= '\uf020' && raw[index]! <= '\uf0ff';
      characters[index] = unicodeText(raw[index]!, fonts[(isSymbol ? (symbolFont ?? font) : font) ?? -1]);
    }
    runStart = end;
  }
  for (const record of records.filter(({ type }) => fields.has(type))) {
    if (raw[uint32At(record, 0)] === '*') characters[uint32At(record, 0)] = fields.get(record.type)!;
  }

  const blocks: Block[] = [];
  const counter = new ListCounter();
  let start = 0;
  for (const { length } of raw.split('\r')) {
    const text = characters
      .slice(start, start + length)
      .join('')
      .replace(/\v/g, '\n')
      .replace(/[\0-\b\f-\x1f]/g, '')
      .replace(/^\n+|\n+$/g, '');
    const covers = ({ end }: { end: number }) => end > start;
    const style = runs.paragraphs.find(covers);
    const level = style?.level ?? 0;
    const hasBullet = style?.hasBullet ?? (BODY_TYPES.includes(textType) && (bodyBullets[level] ?? true));
    const numbering = hasBullet ? numberings[runs.characters.find(covers)?.numberingIndex ?? 0] : undefined;
    start += length + 1;
    if (text.trim() === '') continue;
    if (!numbering) counter.end(level);
    const marker = numbering ? counter.next(level, numbering.scheme, numbering.start) : hasBullet ? '•' : '';
    blocks.push(
      TITLE_TYPES.includes(textType) ? { kind: 'title', text } : { kind: 'paragraph', text, level, marker },
    );
  }
  return blocks;
}
