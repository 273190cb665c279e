import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { attribute, type XmlElement } from './xml';

export interface Relationship {
  id: string;
  /** The last word of its type, which Strict and Transitional share: `worksheet`, `image`, `styles`. */
  type: string;
  /** A part's name or, if `isExternal`, an address outside the file. */
  target: string;
  isExternal: boolean;
}

/** Writers differ in case, slashes and escaping, even between a relationship and the entry that it means. */
export const partKey = (name: string) => (/^\/|[%\\]/.test(name) ? unescaped(name) : name).toLowerCase();

const unescaped = (name: string) =>
  name
    .replace(/(%[0-7][\da-f])|(%[89a-f][\da-f])+/gi, (escaped) =>
      new TextDecoder().decode(Uint8Array.from(escaped.slice(1).split('%'), (hex) => parseInt(hex, 16))),
    )
    .replace(/\\/g, '/')
    .replace(/^\/+/, '');

function resolveTarget(folder: string, target: string): string {
  const segments: string[] = [];
  for (const segment of (/^[/\\]/.test(target) ? target : folder + target).split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}

const folderOf = (part: string) => part.slice(0, part.lastIndexOf('/') + 1);

/** The part that lists a part's relationships. */
export const relationshipsPartOf = (part: string) =>
  `${folderOf(part)}_rels/${part.slice(folderOf(part).length)}.rels`;

export function addRelationship(byId: Map<string, Relationship>, element: XmlElement, owner: string): void {
  const id = attribute(element, 'Id') ?? '';
  const type = attribute(element, 'Type') ?? '';
  const target = attribute(element, 'Target') ?? '';
  const isExternal = attribute(element, 'TargetMode') === 'External';
  byId.set(id, {
    id,
    type: type.slice(type.lastIndexOf('/') + 1),
    target: isExternal ? target : resolveTarget(folderOf(owner), target),
    isExternal,
  });
}
