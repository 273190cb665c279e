import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { attribute, descendant, type XmlElement } from '@/lib/formats/ooxml/xml';

/** What an mc:Choice requires when it holds a newer kind of chart, such as a waterfall or treemap. */
export const CHART_EX_PREFIXES = ['cx', 'cx1', 'cx2', 'cx3', 'cx4', 'cx5', 'cx6', 'cx7', 'cx8'];

/** The chart part that `element`, or an element inside it, refers to. `part` is the part that holds it. */
export function chartPartIn(officePackage: OfficePackage, part: string, element: XmlElement | undefined) {
  const reference = element?.tagName === 'chart' ? element : descendant(element, 'chart');
  return reference && officePackage.target(part, attribute(reference, 'id'));
}
