import type { VectorItem, VectorText } from './model';

export const textsIn = (items: VectorItem[]): VectorText[] =>
  items.flatMap((item) => (item.kind === 'clip' ? textsIn(item.items) : item.kind === 'text' ? item : []));

/** The words of a drawing, in the order in which they are painted. */
export const drawingText = (items: VectorItem[]) =>
  textsIn(items)
    .map(({ text }) => text)
    .join(' ');
