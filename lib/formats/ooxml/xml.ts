import { parse } from 'txml/txml';

import { MAX_XML_DEPTH } from '@/constants/office-limits';
import { CannotOpenError, damagedFile } from '@/lib/utils/errors';

/** `tagName` has no prefix. Read attributes with `attribute`, since theirs are kept. */
export interface XmlElement {
  tagName: string;
  attributes: Record<string, string | null>;
  children: XmlNode[];
}
export type XmlNode = XmlElement | string;
type Maybe = XmlElement | undefined;

export interface XmlOptions {
  /** Prefixes, such as `wps`, whose mc:Choice the caller can read. Otherwise the mc:Fallback is taken. */
  understood?: readonly string[];
}

export const nestedTooDeeply = () => new CannotOpenError('Its content is nested too deeply.');
export const tooMuchXml = () =>
  new CannotOpenError('It is too large: one of its parts would not fit in memory.');

function chooseAlternative(content: XmlElement, understood: readonly string[]): XmlNode[] {
  const choices = children(content, 'Choice');
  const readable = choices.find((choice) =>
    (attribute(choice, 'Requires') ?? '').split(' ').every((prefix) => understood.includes(prefix)),
  );
  return (readable ?? child(content, 'Fallback') ?? choices[0])?.children ?? [];
}

/** Drops prefixes and puts the chosen content in the place of each mc:AlternateContent. */
function normalise(nodes: XmlNode[], depth: number, understood: readonly string[]): XmlNode[] {
  if (depth > MAX_XML_DEPTH) throw nestedTooDeeply();
  let hasAlternatives = false;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    if (typeof node === 'string') continue;
    node.tagName = node.tagName.slice(node.tagName.indexOf(':') + 1);
    if (node.children.length > 0) node.children = normalise(node.children, depth + 1, understood);
    if (node.tagName === 'AlternateContent') hasAlternatives = true;
  }
  if (!hasAlternatives) return nodes;
  return nodes.flatMap((node) =>
    typeof node !== 'string' && node.tagName === 'AlternateContent'
      ? chooseAlternative(node, understood)
      : node,
  );
}

/** Parses a run of sibling elements, such as some rows cut out of a worksheet. White space is kept. */
export function parseXmlFragment(xml: string, { understood = [] }: XmlOptions = {}): XmlElement[] {
  // txml reads these two as HTML does, and never returns from one that is left open. A prefix hides them.
  const isHtmlLike = xml.includes('<style') || xml.includes('<script');
  const source = isHtmlLike ? xml.replace(/<(\/?)(style|script)(?=[\s/>])/g, '<$1x:$2') : xml;
  let nodes: XmlNode[];
  try {
    nodes = parse(source, {
      keepWhitespace: true,
      decodeEntities: source.includes('&'),
      selfClosingTags: [],
    });
  } catch (error) {
    throw (error as Error).name === 'RangeError' ? nestedTooDeeply() : damagedFile(error);
  }
  return normalise(nodes, 0, understood).filter(
    (node): node is XmlElement => typeof node !== 'string' && node.tagName[0] !== '?',
  );
}

/** Parses a whole XML document into its root element. */
export function parseXml(xml: string, options?: XmlOptions): XmlElement {
  const [root] = parseXmlFragment(xml, options);
  if (!root) throw damagedFile();
  // txml accepts a document that is cut short.
  const isClosed = root.children.length === 0 || xml.slice(xml.lastIndexOf('</')).includes(root.tagName);
  if (!isClosed) throw damagedFile();
  return root;
}

/** The child elements, or those of one name. */
export function children(element: Maybe, name?: string): XmlElement[] {
  if (!element) return [];
  return element.children.filter(
    (node): node is XmlElement => typeof node !== 'string' && (name === undefined || node.tagName === name),
  );
}

export function child(element: Maybe, name: string): Maybe {
  if (!element) return undefined;
  const nodes = element.children;
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index]!;
    if (typeof node !== 'string' && node.tagName === name) return node;
  }
  return undefined;
}

/** Follows the first child of each name in turn. */
export const childAt = (element: Maybe, ...path: string[]): Maybe => path.reduce(child, element);

/** The first element of this name at any depth. */
export function descendant(element: Maybe, name: string): Maybe {
  for (const node of children(element)) {
    const found = node.tagName === name ? node : descendant(node, name);
    if (found) return found;
  }
  return undefined;
}

/** Only an attribute that has a prefix: `r:id` on an element that also has a plain `id`. */
export function prefixedAttribute(element: Maybe, name: string): string | undefined {
  if (!element) return undefined;
  for (const key in element.attributes) {
    const colon = key.length - name.length - 1;
    if (key[colon] === ':' && key.endsWith(name) && !key.startsWith('xmlns:'))
      return element.attributes[key] ?? '';
  }
  return undefined;
}

/** The attribute with no prefix or, failing that, with any. */
export const attribute = (element: Maybe, name: string): string | undefined =>
  element?.attributes[name] ?? prefixedAttribute(element, name);

/** Undefined if it is absent or not a number. A unit after the digits is ignored. */
export function numberAttribute(element: Maybe, name: string): number | undefined {
  const value = parseFloat(attribute(element, name) ?? '');
  return Number.isFinite(value) ? value : undefined;
}

export function booleanAttribute(element: Maybe, name: string): boolean | undefined {
  const value = attribute(element, name);
  return value === undefined ? undefined : value === '1' || value === 'true' || value === 'on';
}

/** All the text inside, at any depth. */
export function textOf(node: XmlNode | undefined): string {
  if (typeof node !== 'object') return node ?? '';
  return node.children.length === 1 ? textOf(node.children[0]) : node.children.map(textOf).join('');
}

/** The first child that has one of these names, as for a schema's choice. */
export const childAmong = (parent: XmlElement | undefined, names: readonly string[]) =>
  children(parent).find(({ tagName }) => names.includes(tagName));

/** The `val` of a child, as a number. */
export const childNumber = (parent: XmlElement | undefined, name: string) =>
  numberAttribute(child(parent, name), 'val');
