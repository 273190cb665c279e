import { MAX_XML_DEPTH } from '@/constants/office-limits';
import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { nestedTooDeeply, parseXmlFragment, type XmlElement, type XmlOptions } from './xml';

const BATCH_CHARACTERS = 8192;
/** A comment, a CDATA section, or a tag with its name. */
const MARKUP =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|<\/?([^\s/<>?!]+)[^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*)*>/g;

/** Adds what a batch holds to the tree. Its first `depth` levels carry on the elements that were left open. */
function graft(tree: XmlElement, batch: XmlElement, depth: number): void {
  const [first] = batch.children;
  if (depth > 1) graft(tree.children.at(-1) as XmlElement, first as XmlElement, depth - 1);
  for (let at = depth > 1 ? 1 : 0; at < batch.children.length; at++) tree.children.push(batch.children[at]!);
}

/** Gives what `parseXml` does. Each batch is parsed between copies of the tags that are open at its ends. */
export async function parseLongXml(xml: string, pacer: Pacer, options?: XmlOptions): Promise<XmlElement> {
  const markup = new RegExp(MARKUP);
  const open: string[] = [];
  let root: XmlElement | undefined;
  let reopened: string[] = [];
  let start = 0;

  for (let match; (match = markup.exec(xml));) {
    const tag = match[0];
    const name = match[1];
    if (!name) continue;
    if (tag[1] === '/') open.pop();
    else if (tag[tag.length - 2] !== '/' && open.push(name) > MAX_XML_DEPTH) throw nestedTooDeeply();
    const isFull = markup.lastIndex - start >= BATCH_CHARACTERS;
    // Choosing among alternatives needs all of them.
    if (open.length > 0 && (!isFull || open.some((each) => each.endsWith('AlternateContent')))) continue;

    const before = reopened.map((each) => `<${each}>`).join('');
    const after = open.reduce((tags, each) => `</${each}>${tags}`, '');
    const batch = parseXmlFragment(before + xml.slice(start, markup.lastIndex) + after, options)[0]!;
    if (root) graft(root, batch, reopened.length);
    root ??= batch;
    if (open.length === 0) return root;
    [reopened, start] = [[...open], markup.lastIndex];
    await pacer.yieldIfDue();
  }
  throw damagedFile();
}
