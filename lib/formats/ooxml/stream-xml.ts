import { MAX_PARSED_PART_BYTES, MAX_XML_DEPTH, MAX_XML_ELEMENT_CHARACTERS } from '@/constants/office-limits';
import { damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { OfficePackage } from './package';
import {
  children,
  nestedTooDeeply,
  parseXmlFragment,
  tooMuchXml,
  type XmlElement,
  type XmlOptions,
} from './xml';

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
  /** Very long lists, each with the name of its items, which are handed over unparsed. */
  lists?: Record<string, string>;
}

export interface XmlVisitor {
  /** Given a container with its attributes and no children. */
  enter?(container: XmlElement): void;
  add?(element: XmlElement): void;
  /** Given the XML of some whole items of a list, without comments or prefixes on tags. */
  addItems?(xml: string, list: string): void;
  leave?(): void;
}

const COMMENT_OR_CDATA = /<!--[^]*?(-->|$)|<!\[CDATA\[([^]*?)(\]\]>|$)/g;
const escapeText = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Cuts what a plan wants out of XML that arrives in pieces, and hands it to a visitor. */
export class XmlStreamer {
  private readonly plan: XmlPlan;
  private readonly visitor: XmlVisitor;
  private readonly tags: RegExp;
  private depth = 0;
  private containerDepth = 0;
  private list: { name: string; prefix: string } | undefined;
  /** The start of the element or list item that is still open. */
  private held = '';
  /** A tag, comment or CDATA section that the last piece ended in. */
  private unfinished = '';
  private lastTag = '';

  constructor(plan: XmlPlan, visitor: XmlVisitor) {
    const { names, containers = [], lists = {} } = plan;
    const anyOf = (choices: readonly string[]) => choices.join('|') || '(?!)';
    const name = `(?:${anyOf([...names, 'AlternateContent'])}|(${anyOf(containers)})|(${anyOf(Object.keys(lists))}))`;
    this.tags = new RegExp(`</?(?:[\\w.-]+:)?${name}(?:/|\\s[^<>]*)?>`, 'g');
    this.plan = plan;
    this.visitor = visitor;
  }

  /** Takes the next piece, which may end anywhere, and yields to the screen as it goes. */
  async write(piece: string, { pacer }: Work): Promise<void> {
    for (let start = 0; start < piece.length; start += BATCH_CHARACTERS) {
      const text = this.wholeTags(piece.slice(start, start + BATCH_CHARACTERS));
      for (let at = 0; at < text.length;)
        at = this.list ? this.cutItems(text, at) : this.cutElements(text, at);
      if (this.held.length + this.unfinished.length > MAX_XML_ELEMENT_CHARACTERS) throw tooMuchXml();
      if (pacer.due) await pacer.yieldIfDue();
    }
  }

  /** Refuses XML that was cut short. */
  end(): void {
    const isInsideElement = this.depth + this.containerDepth > 0 || this.list;
    if (isInsideElement || this.unfinished || !/^<\/|\/>/.test(this.lastTag)) throw damagedFile();
  }

  /** Drops comments and turns CDATA into plain text, so that each "<" that is left starts a whole tag. */
  private wholeTags(piece: string): string {
    let text = this.unfinished + piece;
    this.unfinished = '';
    if (text.includes('<!')) {
      text = text.replace(COMMENT_OR_CDATA, (found, commentEnd?: string, data?: string, dataEnd?: string) => {
        if (commentEnd || dataEnd) return escapeText(data ?? '');
        // Of an open comment, only what could be the start of its end matters.
        this.unfinished = data === undefined ? `<!--${found.slice(4).slice(-2)}` : found;
        return '';
      });
    }
    const lastOpen = text.lastIndexOf('<');
    if (lastOpen < 0) return text;
    this.lastTag = text.slice(lastOpen);
    if (this.lastTag.includes('>')) return text;
    this.unfinished = this.lastTag + this.unfinished;
    return text.slice(0, lastOpen);
  }

  /** Reads up to the start of a list or the end of the text, and returns that position. */
  private cutElements(text: string, from: number): number {
    const wanted: string[] = [];
    let start = (this.tags.lastIndex = from);
    for (let match; !this.list && (match = this.tags.exec(text));) {
      const tag = match[0];
      const step = tag[1] === '/' ? -1 : tag[tag.length - 2] === '/' ? 0 : 1;
      if (match[2]) {
        if (step > 0 && this.depth === 0)
          this.list = { name: match[2], prefix: /^<([\w.-]+:|)/.exec(tag)![1]! };
      } else if (match[1] && step !== 0) {
        if (this.depth === 0) wanted.push(this.containerMarker(tag, step));
      } else {
        if (this.depth === 0) start = match.index;
        this.depth += step;
        if (this.depth < 0) throw damagedFile();
        if (this.depth > 0) continue;
        wanted.push(this.held + text.slice(start, this.tags.lastIndex));
        this.held = '';
      }
    }
    if (this.depth > 0) this.held += text.slice(start);
    for (const element of parseXmlFragment(wanted.join(''), this.plan)) {
      if (element.tagName === ENTERED) this.visitor.enter?.(children(element)[0]!);
      else if (element.tagName === LEFT) this.visitor.leave?.();
      else visitXml(element, this.plan, this.visitor);
    }
    return this.list ? this.tags.lastIndex : text.length;
  }

  /** Reads up to the end of the list or of the text, and returns that position. */
  private cutItems(text: string, from: number): number {
    const { name, prefix } = this.list!;
    const listEnd = text.indexOf(`</${prefix}${name}`, from);
    const cut = listEnd >= 0 ? listEnd : text.lastIndexOf(`<${prefix}${this.plan.lists![name]}`);
    if (cut >= from) {
      const xml = this.held + text.slice(from, cut);
      this.held = '';
      this.visitor.addItems?.(prefix ? xml.replace(/<(\/?)[\w.-]+:/g, '<$1') : xml, name);
    }
    if (listEnd < 0) this.held += text.slice(Math.max(cut, from));
    else this.list = undefined;
    return listEnd < 0 ? text.length : listEnd;
  }

  private containerMarker(tag: string, step: number): string {
    this.containerDepth += step;
    if (this.containerDepth < 0) throw damagedFile();
    if (this.containerDepth > MAX_XML_DEPTH) throw nestedTooDeeply();
    return step < 0 ? `<${LEFT}/>` : `<${ENTERED}>${tag.slice(0, -1)}/></${ENTERED}>`;
  }
}

/** Goes through XML that is already parsed as `streamXml` would. */
export function visitXml(element: XmlElement, plan: XmlPlan, visitor: XmlVisitor): void {
  if (plan.names.includes(element.tagName)) return visitor.add?.(element);
  const isContainer = plan.containers?.includes(element.tagName);
  if (isContainer) visitor.enter?.({ ...element, children: [] });
  for (const member of children(element)) visitXml(member, plan, visitor);
  if (isContainer) visitor.leave?.();
}

/** Reads a part of any size in order, yielding as it goes. Only a few elements are in memory at a time. */
export async function streamXml(
  source: OfficePackage,
  part: string,
  plan: XmlPlan,
  work: Work,
  visitor: XmlVisitor,
): Promise<void> {
  const streamer = new XmlStreamer(plan, visitor);
  await source.streamText(part, work, (text) => streamer.write(text, work));
  streamer.end();
}

/** A nameless element that holds what the plan wants of a part, or nothing if there is no part. */
export async function readXml(
  source: OfficePackage,
  part: string | undefined,
  plan: XmlPlan,
  { pacer }: Work,
): Promise<XmlElement> {
  if (part && source.sizeOf(part) > MAX_PARSED_PART_BYTES) throw tooMuchXml();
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
