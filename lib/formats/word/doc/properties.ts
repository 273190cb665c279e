import { type ParagraphFormat, type RunFormat, TWIPS_PER_POINT } from '../formatting';
import type { Align, TabStop } from '../model';
import {
  isDrawnBorder,
  paletteColor,
  paletteShading,
  type Property,
  signed,
  trueColor,
  trueShading,
} from './property-list';
import { times } from './word-file';

const ALIGNMENTS: Align[] = ['left', 'center', 'right', 'justify', 'justify'];
const TAB_ALIGNMENTS: Align[] = ['left', 'center', 'right', 'right'];
const LEADERS: TabStop['leader'][] = [undefined, '.', '-', '_', '_', '.'];
const TOGGLES: Record<number, 'bold' | 'italic' | 'strike' | 'caps' | 'hidden' | undefined> = {
  0x0835: 'bold',
  0x0836: 'italic',
  0x0837: 'strike',
  0x2a53: 'strike',
  0x083b: 'caps',
  0x083c: 'hidden',
};

/** What only DOC records about a run. */
export interface DocRunFormat extends RunFormat {
  isDeleted?: boolean;
  /** Where a picture's or form field's record is in the data stream. */
  dataOffset?: number;
  isFormData?: boolean;
  /** The character that is shown in the place of the stored one. */
  symbol?: string;
}

export const points = (twips: number) => signed(twips) / TWIPS_PER_POINT;

/** `inherited` is needed because a switch may say "as the style" or "the opposite of the style". */
export function runFormat(properties: Property[], inherited: RunFormat, fonts: string[]): DocRunFormat {
  const format: DocRunFormat = {};
  for (const { code, value, operand } of properties) {
    const toggle = TOGGLES[code];
    if (toggle) format[toggle] = value & 0x80 ? !inherited[toggle] === (value === 0x81) : value === 1;
    else if (code === 0x0800) format.isDeleted = (value & 1) === 1;
    else if (code === 0x0806) format.isFormData = (value & 1) === 1;
    else if (code === 0x2a3e) format.underline = value !== 0;
    else if (code === 0x2a42) format.color = paletteColor(value);
    else if (code === 0x6870) format.color = trueColor(value);
    else if (code === 0x2a0c) format.highlight = paletteColor(value);
    else if (code === 0xca71) format.highlight ??= trueShading(operand);
    else if (code === 0x4a43) format.sizePt = value / 2;
    else if (code === 0x2a48) format.script = value === 1 ? 'super' : value === 2 ? 'sub' : undefined;
    else if (code === 0x4a4f && !format.symbol) format.font = fonts[value];
    else if (code === 0x6a03) format.dataOffset = value;
    else if (code === 0x6a09) {
      format.font = fonts[value & 0xffff];
      format.symbol = String.fromCharCode(value >>> 16);
    }
  }
  return format;
}

function tabChanges(operand: DataView): ParagraphFormat {
  const at = operand.byteLength > 0 ? 1 + operand.getUint8(0) * 2 : 0;
  const count = at < operand.byteLength ? operand.getUint8(at) : 0;
  if (at + 1 + count * 3 > operand.byteLength) return {};
  const clearedTabs = times(at >> 1, (index) => points(operand.getUint16(1 + index * 2, true)));
  const tabs = times(count, (index) => {
    const kind = operand.getUint8(at + 1 + count * 2 + index);
    const atPt = points(operand.getUint16(at + 1 + index * 2, true));
    return { atPt, align: TAB_ALIGNMENTS[kind & 7] ?? 'left', leader: LEADERS[(kind >> 3) & 7] };
  });
  return { tabs, clearedTabs };
}

export function paragraphFormat(properties: Property[]): ParagraphFormat {
  const format: ParagraphFormat = {};
  for (const { code, value, operand } of properties) {
    if (code === 0x2403 || code === 0x2461) format.align = ALIGNMENTS[value] ?? 'left';
    else if (code === 0x2441) format.isRightToLeft = value !== 0;
    else if (code === 0x840f || code === 0x845e) format.indentPt = points(value);
    else if (code === 0x8411 || code === 0x8460) format.firstLinePt = points(value);
    else if (code === 0xa413) format.beforePt = points(value);
    else if (code === 0xa414) format.afterPt = points(value);
    else if (code === 0x6412) format.lineSpacing = value >>> 16 ? signed(value) / 240 : 1;
    else if (code === 0x460b) format.listId = value;
    else if (code === 0x260a) format.listLevel = value;
    else if (code === 0x2640) format.heading = value < 9 ? value + 1 : undefined;
    else if (code === 0x442d) format.shading = paletteShading(value);
    else if (code === 0xc64d) format.shading = trueShading(operand);
    else if (code === 0x6426) format.hasRuleBelow = isDrawnBorder(value);
    else if (code === 0xc60d) Object.assign(format, tabChanges(operand));
    else if (code === 0x2407) format.startsPage = value !== 0;
    else if (code === 0x246d) format.contextualSpacing = value !== 0;
  }
  return format;
}
