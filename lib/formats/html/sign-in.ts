import { isCertainlyData } from '@/lib/formats/exports/page-signs';

import type { HtmlBlock, HtmlPage } from './model';
import { htmlText } from './text';

/** A server's message is short. A longer page is a document, whatever its heading. */
const LONGEST_MESSAGE = 1500;
const MOST_MESSAGE_BLOCKS = 60;
const SAMPLED_ROWS = 100;
const LONGEST_HEADING = 80;
const STATUS =
  '(bad request|unauthori[sz]ed|forbidden|(page |file |object )?not found|(internal )?server error|bad gateway|service (temporarily )?unavailable|gateway time-?out|too many requests)';
const MESSAGE_HEADING = new RegExp(
  [
    `^((http )?(error|status):? )?[45]\\d\\d\\W*(${STATUS}.*|error.*)?$`,
    `^${STATUS}\\W*$`,
    '^((an |runtime |application )?error( (has )?occurred| page)?|redirecting|just a moment|object moved|moved permanently)\\W*$',
    '\\baccess (is )?denied\\b|\\bsession (has )?(expired|timed out)|\\bvirus scan warning',
    '(^|[-|–:] |^please )(sign|log) ?[io]n(\\W*$| [-|–:·] | to | required)',
  ].join('|'),
  'i',
);

const hasPicture = (block: HtmlBlock): boolean =>
  block.kind === 'table'
    ? block.rows.some(({ cells }) => cells.some(({ blocks }) => blocks.some(hasPicture)))
    : block.kind === 'paragraph' && block.inlines.some((inline) => inline.kind === 'image' && inline.load());

/** A statement may be saved with its bank's sign-in form beside it. */
const holdsData = (block: HtmlBlock): boolean =>
  block.kind === 'table' &&
  (isCertainlyData(
    block.rows
      .slice(0, SAMPLED_ROWS)
      .map(({ cells }) => cells.filter(({ blocks }) => htmlText(blocks).trim()).length),
  ) ||
    block.rows
      .slice(0, SAMPLED_ROWS)
      .some(({ cells }) => cells.some(({ blocks }) => blocks.some(holdsData))));

/** Whether a download saved what a server said in place of the document. */
export function isSignInOrErrorPage({ blocks, title, hasPasswordField, isRedirect }: HtmlPage): boolean {
  if (blocks.some(holdsData)) return false;
  if (hasPasswordField) return true;
  if (blocks.length > MOST_MESSAGE_BLOCKS) return false;
  if (blocks.some((block) => block.kind === 'table' && block.rows.length > SAMPLED_ROWS)) return false;
  const text = htmlText(blocks).trim();
  if (text === '') return !blocks.some(hasPicture);
  if (text.length > LONGEST_MESSAGE) return false;
  const headings = [title.trim(), text.split('\n', 1)[0]!.trim()];
  return isRedirect || headings.some((line) => line.length <= LONGEST_HEADING && MESSAGE_HEADING.test(line));
}
