import { attribute, child, childAt, children, type XmlElement } from '@/lib/formats/ooxml/xml';

import type { TextItem } from '../model';
import type { Part, Scope, Sourced } from './scope';

const KEPT_BY_MASTER = ['title', 'dt', 'ftr', 'hdr', 'sldNum'];

/** A shape's first child holds its name, its description and its role. */
export const identityOf = (shape: XmlElement) => child(children(shape)[0], 'cNvPr');
export const placeholderOf = (shape: XmlElement) => childAt(children(shape)[0], 'nvPr', 'ph');

export const shapeTreeOf = (part: Part | undefined) => childAt(part?.root, 'cSld', 'spTree');

const typeOf = (placeholder: XmlElement | undefined) => attribute(placeholder, 'type') ?? 'obj';

/** The master has one placeholder for every kind of title, and one for every kind of content. */
function familyOf(placeholder: XmlElement | undefined): string {
  const type = typeOf(placeholder).replace('ctrTitle', 'title');
  return KEPT_BY_MASTER.includes(type) ? type : 'body';
}

export const isTemplate = (part: string, { layout, master }: Scope) =>
  part === layout?.name || part === master?.name;

export function roleOf({ element, part }: Sourced, scope: Scope): TextItem['role'] {
  const family = familyOf(placeholderOf(element));
  if (family === 'title') return 'title';
  return family === 'body' && !isTemplate(part, scope) ? 'body' : 'footer';
}

function counterpart(part: Part | undefined, ...tests: ((other: XmlElement) => boolean)[]): Sourced[] {
  const shapes = children(shapeTreeOf(part)).filter(placeholderOf);
  for (const test of tests) {
    const element = shapes.find((shape) => test(placeholderOf(shape)!));
    if (element) return [{ element, part: part!.name }];
  }
  return [];
}

/** The shape, then the layout's and the master's placeholders that it inherits from. */
export function lineageOf(shape: Sourced, { layout, master }: Scope): Sourced[] {
  const own = placeholderOf(shape.element);
  if (!own) return [shape];
  const isSameFamily = (other: XmlElement) => familyOf(other) === familyOf(own);
  const indexOf = (placeholder: XmlElement) => attribute(placeholder, 'idx') ?? '0';
  return [
    shape,
    ...counterpart(
      layout,
      (other) => indexOf(other) === indexOf(own) && isSameFamily(other),
      (other) => typeOf(other) === typeOf(own),
      isSameFamily,
    ),
    ...counterpart(master, isSameFamily),
  ];
}

/** The master's text style for a placeholder. Other shapes take the presentation's. */
export function masterTextStyle(shape: XmlElement, { master }: Scope): XmlElement | undefined {
  const own = placeholderOf(shape);
  if (!own) return undefined;
  const family = familyOf(own);
  return childAt(
    master?.root,
    'txStyles',
    family === 'title' || family === 'body' ? `${family}Style` : 'otherStyle',
  );
}
