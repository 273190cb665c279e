import { axis, cells, chartXml, plot, series } from '@/testing/fixtures/charts';
import { rgb } from '@/testing/fixtures/decks';

const DRAWING = 'http://schemas.openxmlformats.org/drawingml/2006';
export const CHART_NAMESPACES = `xmlns:c="${DRAWING}/chart" xmlns:a="${DRAWING}/main"`;

/** A column chart of a table's first two columns of amounts, at most. */
export function columnChart(title: string, color: string, [headings = [], ...rows]: string[][]): string {
  const categories = cells(
    'cat',
    rows.map(([label = '']) => label),
  );
  const columns = headings.slice(1, 3).map((name, index) => {
    const values = cells(
      'val',
      rows.map((row) => Number(row[index + 1])),
    );
    return series(index, name, `<c:spPr>${rgb(index ? 'F2A33C' : color)}</c:spPr>${categories}${values}`);
  });
  const axes = axis('cat', 1) + axis('val', 2, '<c:majorGridlines/>');
  return chartXml(plot('bar', `<c:barDir val="col"/>${columns.join('')}`), { title, axes }).replace(
    '<c:chartSpace>',
    `<c:chartSpace ${CHART_NAMESPACES}>`,
  );
}
