import { MAX_XML_DEPTH } from '@/constants/office-limits';
import { damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { OfficePackage } from './package';
import { children, nestedTooDeeply, parseXmlFragment, type XmlElement, type XmlOptions } from './xml';

/** Parsing this much takes a frame or two on a phone. */
const BATCH_CHARACTERS = 16_384;
/** Wrap a container's start tag and replace its end tag, so that any batch is well-formed. */
const [ENTERED, LEFT] = ['entered-', 'left-'];

/** The elements that are wanted, whatever else wraps them. */
export interface XmlPlan extends XmlOptions {
  /** Parsed whole. */
  names: readonly string[];
  /** May be too large for that, so they are entered and left. Those inside a whole element come with it. */
  containers?: readonly string[];
}

export interface XmlVisitor {
  /** Given a container with its attributes and no children. */
  enter(container: XmlElement): void;
  add(element: XmlElement): void;
  leave(): void;
}

/** Cuts what a plan wants out of XML that arrives in pieces. */
class ElementCutter {
  private readonly tags: RegExp;
  private depth = 0;
  private containerDepth = 0;
  private held = '';
  private unfinishedTag = '';

  constructor({ names, containers = [] }: XmlPlan) {
    const name = `(?:\\w+:)?(?:${[...names, 'AlternateContent'].join('|')}|(${containers.join('|') || '(?!)'}))`;
    this.tags = new RegExp(`<(?:!--[^]*?--|/?${name}(?:/|\\s[^<>]*)?)>`, 'g');
  }

  get isInsideElement(): boolean {
    return this.depth + this.containerDepth > 0;
  }

  cut(piece: string): string {
    const joined = this.unfinishedTag + piece;
    const lastOpen = joined.lastIndexOf('<');
    const end = lastOpen >= 0 && !joined.includes('>', lastOpen) ? lastOpen : joined.length;
    const text = joined.slice(0, end);
    this.unfinishedTag = joined.slice(end);

    const wanted: string[] = [];
    let start = 0;
    for (let match; (match = this.tags.exec(text));) {
      const tag = match[0];
      if (tag[1] === '!') continue;
      const step = tag[1] === '/' ? -1 : tag[tag.length - 2] === '/' ? 0 : 1;
      if (match[1] && step !== 0) {
        if (this.depth === 0) wanted.push(this.cross(tag, step));
        continue;
      }
      if (this.depth === 0) start = match.index;
      this.depth += step;
      if (this.depth < 0) throw damagedFile();
      if (this.depth > 0) continue;
      wanted.push(this.held + text.slice(start, this.tags.lastIndex));
      this.held = '';
    }
    if (this.depth > 0) this.held += text.slice(start);
    return wanted.join('');
  }

  private cross(tag: string, step: number): string {
    this.containerDepth += step;
    if (this.containerDepth < 0) throw damagedFile();
    if (this.containerDepth > MAX_XML_DEPTH) throw nestedTooDeeply();
    return step < 0 ? `<${LEFT}/>` : `<${ENTERED}>${tag.slice(0, -1)}/></${ENTERED}>`;
  }
}

/** Goes through XML that is already parsed as `streamXml` would. */
export function visitXml(element: XmlElement, plan: XmlPlan, visitor: XmlVisitor): void {
  if (plan.names.includes(element.tagName)) return visitor.add(element);
  const isContainer = plan.containers?.includes(element.tagName);
  if (isContainer) visitor.enter({ ...element, children: [] });
  for (const member of children(element)) visitXml(member, plan, visitor);
  if (isContainer) visitor.leave();
}

/** Reads a part of any size in order, yielding as it goes. Only a few elements are in memory at a time. */
export async function streamXml(
  source: OfficePackage,
  part: string,
  plan: XmlPlan,
  work: Work,
  visitor: XmlVisitor,
): Promise<void> {
  const cutter = new ElementCutter(plan);
  await source.streamText(part, work, async (text) => {
    for (let at = 0; at < text.length; at += BATCH_CHARACTERS) {
      for (const element of parseXmlFragment(cutter.cut(text.slice(at, at + BATCH_CHARACTERS)), plan)) {
        if (element.tagName === ENTERED) visitor.enter(children(element)[0]!);
        else if (element.tagName === LEFT) visitor.leave();
        else visitXml(element, plan, visitor);
      }
      if (work.pacer.due) await work.pacer.yieldIfDue();
    }
  });
  if (cutter.isInsideElement) throw damagedFile();
}

/** A nameless element that holds what the plan wants of a part, or nothing if there is no part. */
export async function readXml(
  source: OfficePackage,
  part: string | undefined,
  plan: XmlPlan,
  { pacer }: Work,
): Promise<XmlElement> {
  const root: XmlElement = { tagName: '', attributes: {}, children: [] };
  const open = [root];
  const add = (element: XmlElement) => open[open.length - 1]!.children.push(element);
  const enter = (container: XmlElement) => {
    add(container);
    open.push(container);
  };
  if (part) await streamXml(source, part, plan, { pacer }, { enter, add, leave: () => open.pop() });
  return root;
}
