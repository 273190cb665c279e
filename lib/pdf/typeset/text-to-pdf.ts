import { PLAIN_LAYOUT, TextStyles } from '@/lib/formats/word/formatting';
import type { Block } from '@/lib/formats/word/model';
import { pageSetup } from '@/lib/formats/word/page-setup';
import type { Work } from '@/lib/utils/pacer';

import type { FontSource } from '../fonts/shipped-font';
import { PAPER, type Paper } from '../paper';
import { wordToPdf } from './word-to-pdf';

export interface TextOptions {
  paper?: Paper;
}

const SIZE_PT = 12;
const LAYOUT = { ...PLAIN_LAYOUT, lineSpacing: 1.15 };

/** Typed text, wrapped and paged. No text gives one blank page. */
export function textToPdf(text: string, { paper = 'a4' }: TextOptions, fonts: FontSource, work: Work) {
  const style = new TextStyles().of({ sizePt: SIZE_PT });
  const paragraph = (line: string): Block => ({
    kind: 'paragraph',
    layout: LAYOUT,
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
  return wordToPdf({ sections: [section], notes: [] }, fonts, work);
}
