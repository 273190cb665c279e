import { createElement } from 'react';
import type { TextProps } from 'react-native';

import { charactersOf } from '@/lib/utils/cut-middle';

const END_LENGTH = 9;
const END = { whiteSpace: 'pre' };
const START = { ...END, overflow: 'hidden', textOverflow: 'ellipsis' };

/** CSS can only cut a line's end, so the line is a start that shrinks and an end that does not. */
export function middleEllipsis(text: string, style: TextProps['style']): TextProps {
  const characters = charactersOf(text);
  if (characters.length <= 2 * END_LENGTH) return { children: text, style };
  return {
    'aria-label': text,
    style: [style, { display: 'flex' }],
    children: [
      createElement('span', { key: 'start', style: START }, characters.slice(0, -END_LENGTH).join('')),
      createElement('span', { key: 'end', style: END }, characters.slice(-END_LENGTH).join('')),
    ],
  };
}
