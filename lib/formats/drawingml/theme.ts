import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { attribute, child, childAt, children, type XmlElement } from '@/lib/formats/ooxml/xml';
import type { Color } from '@/lib/formats/vector/model';
import { memoize } from '@/lib/utils/memoize';

import { plainHex } from './plain-color';

const OFFICE_COLORS = {
  dk1: '#000000',
  lt1: '#ffffff',
  dk2: '#44546a',
  lt2: '#e7e6e6',
  accent1: '#4472c4',
  accent2: '#ed7d31',
  accent3: '#a5a5a5',
  accent4: '#ffc000',
  accent5: '#5b9bd5',
  accent6: '#70ad47',
  hlink: '#0563c1',
  folHlink: '#954f72',
};

export type ThemeSlot = keyof typeof OFFICE_COLORS;

export interface Theme {
  colors: Record<ThemeSlot, Color>;
  /** For headings. Empty if the theme names none. */
  majorFont: string;
  minorFont: string;
  /** Where the theme's pictures are looked up. */
  part: string;
  root: XmlElement | undefined;
}

/** From a `theme` or `themeOverride` element. What it leaves out is Office's own. */
export function themeOf(root?: XmlElement, part = ''): Theme {
  const elements = child(root, 'themeElements') ?? root;
  const colors = { ...OFFICE_COLORS };
  for (const slot of Object.keys(colors) as ThemeSlot[]) {
    const [color] = children(childAt(elements, 'clrScheme', slot));
    const hex = color ? plainHex(color) : '';
    if (/^[\da-f]{6}$/i.test(hex)) colors[slot] = `#${hex.toLowerCase()}`;
  }
  const font = (name: string) => attribute(childAt(elements, 'fontScheme', name, 'latin'), 'typeface') ?? '';
  return { colors, majorFont: font('majorFont'), minorFont: font('minorFont'), part, root };
}

const readers = new WeakMap<OfficePackage, (part: string | undefined) => Theme>();

/** The theme of a document, workbook or slide master. Each is parsed once. */
export function readTheme(officePackage: OfficePackage, owner = officePackage.mainPart()): Theme {
  const read =
    readers.get(officePackage) ??
    memoize((part?: string) => themeOf(part ? officePackage.xml(part) : undefined, part));
  readers.set(officePackage, read);
  return read(officePackage.related(owner, 'theme'));
}

/** Resolves DrawingML's "+mj-lt" and Word's "majorHAnsi". Any other name is a font's own. */
export function themeFont(theme: Theme, name: string): string {
  if (/^(\+mj-|major(HAnsi|Ascii|Bidi|EastAsia)$)/.test(name)) return theme.majorFont;
  return /^(\+mn-|minor(HAnsi|Ascii|Bidi|EastAsia)$)/.test(name) ? theme.minorFont : name;
}
