import type { Theme } from '@/lib/formats/drawingml/theme';

import { tinted } from '../tint';
import type { StyleChange, TableStyle } from './model';

const BOLD: StyleChange = { font: { bold: true } };
const GREY_STRIPE = '#D9D9D9';

/** The fills and fonts of Office's table styles. Each row of its gallery is black, then the six accents. */
export function builtInTableStyle(name: string, { colors }: Theme): TableStyle | undefined {
  const [, family, digits] = /^TableStyle(Light|Medium|Dark)([1-9]\d?)$/.exec(name) ?? [];
  if (!family) return undefined;
  const [row, column] = [Math.floor((Number(digits) - 1) / 7), (Number(digits) - 1) % 7];
  const bases = [
    colors.dk1,
    colors.accent1,
    colors.accent2,
    colors.accent3,
    colors.accent4,
    colors.accent5,
    colors.accent6,
  ];
  const isPaired = family === 'Dark' && row > 0;
  const base = bases[isPaired ? Math.max(0, column * 2 - 1) : column] ?? colors.dk1;
  const isBlack = column === 0;

  const band = (fill: string): StyleChange => ({ fill, font: { bold: true, color: colors.lt1 } });
  const stripes = (fill: string) => ({ firstRowStripe: { fill }, firstColumnStripe: { fill } });
  const edges = (change: StyleChange) => ({ firstColumn: change, lastColumn: change });
  const pale = tinted(base, isBlack ? 0.85 : 0.8);
  const plain: TableStyle = { headerRow: BOLD, totalRow: BOLD, ...edges(BOLD) };
  const shaded = { ...plain, wholeTable: { fill: pale }, ...stripes(tinted(base, isBlack ? 0.65 : 0.6)) };

  if (family === 'Light')
    return row === 1 ? { ...plain, headerRow: band(base) } : { ...plain, ...stripes(pale) };
  if (family === 'Medium') {
    return [
      { ...plain, ...stripes(pale), headerRow: band(base) },
      { ...shaded, ...edges(band(base)), headerRow: band(base), totalRow: band(base) },
      { ...plain, ...stripes(GREY_STRIPE), ...edges(band(base)), headerRow: band(base) },
      shaded,
    ][row];
  }
  if (isPaired) return { ...shaded, headerRow: band(bases[column * 2] ?? base) };
  const deeper = tinted(base, isBlack ? 0.25 : -0.25);
  return {
    wholeTable: { fill: tinted(base, isBlack ? 0.45 : 0), font: { color: colors.lt1 } },
    ...stripes(deeper),
    ...edges(band(deeper)),
    headerRow: band(colors.dk1),
    totalRow: band(tinted(base, isBlack ? 0.15 : -0.5)),
  };
}
