import { attribute, numberAttribute, type XmlElement } from '@/lib/formats/ooxml/xml';

import type { ListCounter } from '../list-counter';
import { bulletSign } from '../text-layout';

export const BULLET_ELEMENTS = ['buNone', 'buChar', 'buAutoNum', 'buBlip'];

/** The text before a paragraph, or '' if it has none. */
export function markerText(
  bullet: XmlElement | undefined,
  font: string | undefined,
  level: number,
  counter: ListCounter,
): string {
  if (bullet?.tagName === 'buAutoNum') {
    return counter.next(
      level,
      attribute(bullet, 'type') ?? 'arabicPeriod',
      numberAttribute(bullet, 'startAt') ?? 1,
    );
  }
  counter.end(level);
  if (bullet?.tagName === 'buChar') return bulletSign(attribute(bullet, 'char') ?? '•', font);
  return bullet?.tagName === 'buBlip' ? '•' : '';
}
