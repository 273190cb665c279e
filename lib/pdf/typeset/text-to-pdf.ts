import { PLAIN_LAYOUT, TextStyles } from '@/lib/formats/word/formatting';
import type { Block } from '@/lib/formats/word/model';
import { pageSetup } from '@/lib/formats/word/page-setup';
import type { Work } from '@/lib/utils/pacer';

import type { FontSource } from '../fonts/font-source';
import { PAPER, type Paper } from '../paper';
import { startsRightToLeft } from '../text/first-letter';
import { type ConversionOptions, wordToPdf } from './word-to-pdf';

export interface TextOptions extends ConversionOptions {
  paper?: Paper;
}

const SIZE_PT = 12;
const LAYOUT = { ...PLAIN_LAYOUT, lineSpacing: 1.15 };
const RIGHT_TO_LEFT = { ...LAYOUT, isRightToLeft: true };

/** Typed text, wrapped and paged. No text gives one blank page. */
export function textToPdf(
  text: string,
  { paper = 'a4', ...options }: TextOptions,
  fonts: FontSource,
  work: Work,
) {
  const style = new TextStyles().of({ sizePt: SIZE_PT });
  const paragraph = (line: string): Block => ({
    kind: 'paragraph',
    layout: startsRightToLeft(line) ? RIGHT_TO_LEFT : LAYOUT,
    inlines: [{ kind: 'run', text: line, style }],
    sizePt: SIZE_PT,
  });
  const blocks = text
    .trimEnd()
    .split('\f')
    .flatMap((page): Block[] => [
      { kind: 'page-break' },
      ...page.split(/\r\n|[\n\v\r\x85\u2028\u2029]/).map(paragraph),
    ]);
  const [width, height] = PAPER[paper];
  const section = { page: pageSetup({ width, height }), startsPage: true, header: {}, footer: {}, blocks };
  return wordToPdf({ sections: [section], notes: [] }, fonts, work, options);
}
