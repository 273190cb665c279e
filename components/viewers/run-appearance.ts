import type { TextStyle } from 'react-native';

import type { FontFamily } from '@/lib/formats/typography/font-family';
import { inScript, type Script } from '@/lib/formats/typography/superscript';

const FAMILIES = { sans: 'sans-serif', serif: 'serif', mono: 'monospace' };
const SCRIPT_SCALE = 0.7;

type Emphasis = Record<'bold' | 'italic' | 'underline' | 'strike', boolean>;

function decoration({ underline, strike }: Emphasis): TextStyle['textDecorationLine'] {
  if (underline) return strike ? 'underline line-through' : 'underline';
  return strike ? 'line-through' : 'none';
}

/** A run of a document's text in the phone's fonts. */
export function runAppearance(
  text: string,
  type: Emphasis & { family: FontFamily; size: number; script: Script | null | undefined },
): { text: string; style: TextStyle } {
  // Android can't move part of a text off the baseline, so other characters stand in, or smaller ones.
  const shifted = type.script && inScript(text, type.script);
  return {
    text: shifted ?? text,
    style: {
      fontFamily: FAMILIES[type.family],
      fontSize: type.size * (type.script && !shifted ? SCRIPT_SCALE : 1),
      fontWeight: type.bold ? 'bold' : 'normal',
      fontStyle: type.italic ? 'italic' : 'normal',
      textDecorationLine: decoration(type),
    },
  };
}
