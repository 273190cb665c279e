import { attribute, numberAttribute, type XmlElement } from '@/lib/formats/ooxml/xml';

import { EMUS_PER_POINT } from './text';

export const STEPS_PER_DEGREE = 60_000;
export const STEPS_PER_WHOLE = 100_000;

function scaled(element: XmlElement | undefined, name: string, divisor: number): number | undefined {
  const value = numberAttribute(element, name);
  return value === undefined ? undefined : value / divisor;
}

export const points = (element: XmlElement | undefined, name: string) =>
  scaled(element, name, EMUS_PER_POINT);

/** Type sizes and spacing are in hundredths of a point. */
export const typePoints = (element: XmlElement | undefined, name: string) => scaled(element, name, 100);

export const degrees = (element: XmlElement | undefined, name: string) =>
  scaled(element, name, STEPS_PER_DEGREE);

/** Transitional files write a half as "50000", and Strict ones as "50%". */
export const fraction = (element: XmlElement | undefined, name: string) =>
  scaled(element, name, attribute(element, name)?.endsWith('%') ? 100 : STEPS_PER_WHOLE);
