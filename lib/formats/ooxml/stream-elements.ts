import { damagedFile } from '@/lib/errors';
import type { Work } from '@/lib/pacer';

import type { OfficePackage } from './package';
import { parseXmlFragment, type XmlElement, type XmlOptions } from './xml';

/** Parsing this much takes a frame or two on a phone. */
const BATCH_CHARACTERS = 16_384;

/** Cuts the outermost elements of some names out of XML that arrives in pieces. */
class ElementCutter {
  private readonly tags: RegExp;
  private depth = 0;
  private held: string[] = [];
  private unfinishedTag = '';

  constructor(names: readonly string[]) {
    this.tags = new RegExp(`<(?:!--[^]*?--|/?(?:\\w+:)?(?:${names.join('|')})(?:/|\\s[^<>]*)?)>`, 'g');
  }

  get isInsideElement(): boolean {
    return this.depth > 0;
  }

  cut(piece: string): string[] {
    const joined = this.unfinishedTag + piece;
    const lastOpen = joined.lastIndexOf('<');
    const end = lastOpen >= 0 && !joined.includes('>', lastOpen) ? lastOpen : joined.length;
    const text = joined.slice(0, end);
    this.unfinishedTag = joined.slice(end);

    const elements: string[] = [];
    let start = 0;
    for (let match; (match = this.tags.exec(text));) {
      const tag = match[0];
      if (tag[1] === '!') continue;
      if (this.depth === 0) start = match.index;
      if (tag[1] === '/') this.depth--;
      else if (tag[tag.length - 2] !== '/') this.depth++;
      if (this.depth < 0) throw damagedFile();
      if (this.depth > 0) continue;
      elements.push(this.held.join('') + text.slice(start, this.tags.lastIndex));
      this.held = [];
    }
    if (this.depth > 0) this.held.push(text.slice(start));
    return elements;
  }
}

/**
 * Reads the outermost elements of these names from a part of any size, in order, whatever wraps them.
 * Only a few of them are in memory at a time.
 */
export async function streamElements(
  source: OfficePackage,
  part: string,
  { names, ...options }: XmlOptions & { names: readonly string[] },
  work: Work,
  onElement: (element: XmlElement) => void,
): Promise<void> {
  const cutter = new ElementCutter(names);
  await source.streamText(part, work, async (text) => {
    for (let at = 0; at < text.length; at += BATCH_CHARACTERS) {
      const elements = cutter.cut(text.slice(at, at + BATCH_CHARACTERS));
      for (const element of parseXmlFragment(elements.join(''), options)) onElement(element);
      if (work.pacer.due) await work.pacer.breathe();
    }
  });
  if (cutter.isInsideElement) throw damagedFile();
}
