import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import { type Chart, newPlot, newSeries } from './model';
import { wordsOf } from './read-series';
import { numbersOf, type StoredValues } from './stored-values';

/** The data of a waterfall, treemap, histogram or other chart that is new since Office 2016. */
export function readChartEx(space: XmlElement, stored: StoredValues): Pick<Chart, 'categories' | 'plots'> {
  const sets = new Map(children(child(space, 'chartData'), 'data').map((set) => [attribute(set, 'id'), set]));
  const found = children(childAt(space, 'chart', 'plotArea', 'plotAreaRegion'), 'series').flatMap(
    (element) => {
      const set = child(element, 'dataId') && sets.get(attribute(child(element, 'dataId'), 'val'));
      return set && !booleanAttribute(element, 'hidden') ? { element, set } : [];
    },
  );
  const series = found.map(({ element, set }, index) => {
    const cells = stored.dimension(child(set, 'numDim'));
    return newSeries({
      name: wordsOf(child(element, 'tx'), stored) || `Series${index + 1}`,
      values: numbersOf(cells),
      numberFormat: cells?.numberFormat ?? 'General',
    });
  });
  return {
    categories: stored.labelsOf(stored.dimension(child(found[0]?.set, 'strDim'))),
    plots: [newPlot({ type: 'other', series })],
  };
}
