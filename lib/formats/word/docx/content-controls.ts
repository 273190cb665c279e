// A content control can be bound to XML data in the package. Word shows the data, and generators that fill a
// template change only the data, so the text stored in the control may be stale.
import { format } from 'numfmt';

import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { attribute, child, children, textOf, type XmlElement } from '@/lib/formats/ooxml/xml';
import { isKind } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';

import { childValue, isOn } from './properties';
import type { Story } from './story';

/** Kinds of control whose data is not their text. */
const NOT_TEXT = ['picture', 'repeatingSection', 'docPartObj', 'group'];
/** Word's paths are plain steps, such as `/ns0:invoice[1]/ns0:line[2]/@total`. */
const PATH_STEP = /^(@?)(?:[^:[]+:)?([^:[\]()]+)(?:\[(\d+)\])?$/;
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)(?:T(\d\d):(\d\d):(\d\d))?/;

function valueAt(root: XmlElement, path: string): string | undefined {
  let element: XmlElement | undefined = { tagName: '', attributes: {}, children: [root] };
  for (const step of path.split('/').slice(1)) {
    const [, isAttribute, name = '', position = 1] = PATH_STEP.exec(step) ?? [];
    if (isAttribute) return attribute(element, name);
    element = children(element, name)[Number(position) - 1];
  }
  return element && children(element).length === 0 ? textOf(element) : undefined;
}

function dateText(value: string, date: XmlElement): string | undefined {
  const found = ISO_DATE.exec(value);
  if (!found) return value;
  // Word wrote the stored text for this same date, in the right language and calendar.
  if (attribute(date, 'fullDate')?.startsWith(found[0])) return undefined;
  const [year = 0, month = 1, ...rest] = found.slice(1).map((part) => Number(part ?? 0));
  const pattern = (childValue(date, 'dateFormat') ?? 'yyyy-MM-dd').replace(/'/g, '"');
  return format(pattern, new Date(year, month - 1, ...rest), {
    locale: childValue(date, 'lid'),
    throws: false,
  });
}

function displayText(value: string, properties: XmlElement): string | undefined {
  if (value === '') return isOn(child(properties, 'showingPlcHdr')) ? undefined : '';
  // A rich-text control's data is a whole document.
  if (value.includes('<pkg:package')) return undefined;
  if (child(properties, 'checkbox')) return /^\s*(1|true)/i.test(value) ? '☒' : '☐';
  const date = child(properties, 'date');
  if (date) return dateText(value, date);
  const choices = children(child(properties, 'dropDownList') ?? child(properties, 'comboBox'));
  const chosen = choices.find((choice) => attribute(choice, 'value') === value);
  return attribute(chosen, 'displayText') ?? value.replace(/\r\n?/g, '\n');
}

export function boundTextReader(source: OfficePackage): Story['boundText'] {
  const rootOf = memoize((part: string | undefined) => {
    try {
      return part ? source.xml(part) : undefined;
    } catch (error) {
      // Without its data, a control keeps its stored text.
      if (isKind(error, 'cannot-open')) return undefined;
      throw error;
    }
  });
  /** Where no part has the id, Word takes the first one that has the path. */
  const partsFor = memoize((id: string) => {
    const custom = [...source.relationships(source.mainPart()).values()]
      .filter(({ type }) => type === 'customXml')
      .map(({ target }) => target);
    const named = custom.filter(
      (part) => attribute(rootOf(source.related(part, 'customXmlProps')), 'itemID')?.toUpperCase() === id,
    );
    return named.length > 0
      ? named
      : [...custom, source.related('', 'core-properties'), source.related('', 'extended-properties')];
  });

  return (properties) => {
    const binding = child(properties, 'dataBinding');
    if (!properties || !binding || NOT_TEXT.some((kind) => child(properties, kind))) return undefined;
    for (const part of partsFor(attribute(binding, 'storeItemID')?.toUpperCase() ?? '')) {
      const root = rootOf(part);
      const value = root && valueAt(root, attribute(binding, 'xpath') ?? '');
      if (value !== undefined) return displayText(value, properties);
    }
    return undefined;
  };
}
