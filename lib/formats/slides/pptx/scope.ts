import type { Theme } from '@/lib/formats/drawingml/theme';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { child, type XmlElement } from '@/lib/formats/ooxml/xml';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import type { Detail } from '../model';
import type { PictureSource } from '../picture-cache';
import type { SlideBudget } from '../slide-budget';

/** A parsed part of the package: a slide, layout, master or diagram. */
export interface Part {
  name: string;
  root: XmlElement;
}

/** An element with the part that holds it, which is where its pictures are looked up. */
export interface Sourced {
  element: XmlElement;
  part: string;
}

/** Everything that the content of one slide may refer to. */
export interface Scope {
  officePackage: OfficePackage;
  pacer: Pacer;
  budget: SlideBudget;
  detail: Detail;
  presentation: XmlElement;
  tableStyles(): Promise<XmlElement[]>;
  picture: PictureSource<string>;
  slideNumber: number;
  layout: Part | undefined;
  master: Part | undefined;
  theme: Theme;
  /** From names such as `bg1` to the theme's, such as `lt1`. */
  colorMap: XmlElement | undefined;
}

/** Undefined for a part that is absent or damaged: a slide can be shown without it. */
export function optionalXml(officePackage: OfficePackage, part: string | undefined): XmlElement | undefined {
  try {
    return part ? officePackage.xml(part) : undefined;
  } catch (error) {
    if (isKind(error, 'cannot-open')) return undefined;
    throw error;
  }
}

type Sources = readonly (XmlElement | undefined)[];

/** Properties are inherited one by one: the first source that has a value gives it. */
export function inherited<Value>(
  sources: Sources,
  read: (source: XmlElement) => Value | undefined,
): Value | undefined {
  for (const source of sources) {
    const value = source && read(source);
    if (value !== undefined) return value;
  }
  return undefined;
}

export const inheritedChild = (sources: Sources, name: string) =>
  inherited(sources, (source) => child(source, name));
