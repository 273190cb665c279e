import { PDFArray, type PDFDict, type PDFObject } from 'pdf-lib';

import { dictAt, hasName, itemsAt, key } from '../file/objects';
import type { Copier } from './copier';

/** Without the list of layers, a viewer would show the hidden ones too. */
export function addLayers(catalog: PDFDict, copier: Copier): void {
  const layers = dictAt(copier.source.catalog, 'OCProperties');
  const view = dictAt(layers, 'D');
  if (!view) return;

  const all = itemsAt(layers, 'OCGs');
  const shown = new Set(itemsAt(view, 'ON'));
  const hidden = hasName(view, 'BaseState', 'OFF')
    ? all.filter((it) => !shown.has(it))
    : itemsAt(view, 'OFF');

  const joinedLayers =
    dictAt(catalog, 'OCProperties') ?? catalog.context.obj({ OCGs: [], D: { OFF: [], Order: [], AS: [] } });
  catalog.set(key('OCProperties'), joinedLayers);
  const joinedView = dictAt(joinedLayers, 'D') as PDFDict;
  function extend(dict: PDFDict, name: string, items: PDFObject[]) {
    for (const item of copier.list(items)) dict.lookup(key(name), PDFArray).push(item);
  }
  extend(joinedLayers, 'OCGs', all);
  extend(joinedView, 'OFF', hidden);
  extend(joinedView, 'Order', itemsAt(view, 'Order'));
  extend(joinedView, 'AS', itemsAt(view, 'AS'));
}
