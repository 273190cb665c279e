import type { TextStyle as ScreenStyle } from 'react-native';

import { inkOn } from '@/lib/formats/word/formatting';
import type { ParagraphLayout, Run, TextStyle } from '@/lib/formats/word/model';

const FAMILIES = { sans: 'sans-serif', serif: 'serif', mono: 'monospace' };
const SCRIPT_SCALE = 0.7;
/** A title that fills a page's width would not fit one word on a phone, so sizes past this grow less. */
const LARGE_TEXT_PT = 18;
/** Android can't raise part of a text, so raised and lowered characters of their own stand in. */
const SCRIPTS = {
  super: [
    '0123456789+-−=()abcdefghijklmnoprstuvwxyz*†‡®™, ',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻ*†‡®™˒ ',
  ],
  sub: ['0123456789+-−=() ', '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ '],
} as const;

export const shownSize = (sizePt: number) => Math.min(sizePt, LARGE_TEXT_PT + (sizePt - LARGE_TEXT_PT) * 0.4);

function inScript(text: string, script: NonNullable<TextStyle['script']>): string | undefined {
  const [plain, shifted] = SCRIPTS[script];
  const characters = Array.from(text, (character) => shifted[plain.indexOf(character)]);
  return characters.includes(undefined) ? undefined : characters.join('');
}

/** Tab stops are places on a page's line. Here a tab is a gap, or a short stretch of its leader. */
function tabText({ tabs }: ParagraphLayout): string {
  const leader = tabs.find((stop) => stop.leader)?.leader;
  return leader ? ` ${leader.repeat(leader === '_' ? 10 : 3)} ` : '\u2003';
}

export function shownRun({ text, style }: Run, layout: ParagraphLayout, scale: number, shading?: string) {
  const shifted = style.script && inScript(text, style.script);
  const { underline, strike } = style;
  const screenStyle: ScreenStyle = {
    fontFamily: FAMILIES[style.family],
    fontSize: shownSize(style.sizePt) * scale * (style.script && !shifted ? SCRIPT_SCALE : 1),
    fontWeight: style.bold ? 'bold' : 'normal',
    fontStyle: style.italic ? 'italic' : 'normal',
    textDecorationLine: underline
      ? strike
        ? 'underline line-through'
        : 'underline'
      : strike
        ? 'line-through'
        : 'none',
    color: inkOn(style, shading),
    backgroundColor: style.highlight,
  };
  return {
    text: shifted ?? text.replace(/\t+/g, underline ? '\u2003'.repeat(4) : tabText(layout)),
    style: screenStyle,
  };
}
