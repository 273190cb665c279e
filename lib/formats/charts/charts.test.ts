import fc from 'fast-check';

import { drawAll } from '@/bench/suites/graphics.hermes';
import { themeOf } from '@/lib/formats/drawingml/theme';
import { OfficePackage } from '@/lib/formats/ooxml/package';
import { Pacer } from '@/lib/utils/pacer';
import { parseXml } from '@/lib/formats/ooxml/xml';
import { textsIn } from '@/lib/formats/vector/text';
import { faultsOf, figuresOf, filledWith, leavesOf } from '@/testing/drawings';
import {
  axis,
  cells,
  CHART_PART,
  chartPackage,
  chartXml,
  plot,
  readingsChart,
  series,
  titleXml,
} from '@/testing/fixtures/charts';
import { runOnHermes, testOnHermes } from '@/testing/hermes';

import { chartLines } from './chart-text';
import { drawChart } from './draw-chart';
import { loadChartPart, readChart } from './read-chart';

const [BLUE, ORANGE] = ['#4472c4', '#ed7d31'];
const QUARTERS = cells('cat', ['Q1', 'Q2', 'Q3']);

const read = (xml, scope = {}) => readChart({ space: parseXml(xml) }, { theme: themeOf(), ...scope });
const draw = (xml) => drawChart(read(xml), 480, 320);
const wordsOf = (drawing) => textsIn(drawing.items).map(({ text }) => text);
const labelAt = (drawing, label) => textsIn(drawing.items).find(({ text }) => text === label);
const north = (values, more = '') => series(0, 'North', more + QUARTERS + cells('val', values));
const south = (values) => series(1, 'South', QUARTERS + cells('val', values));
const lineOf = (drawing, color) => leavesOf(drawing.items).find((item) => item.stroke?.color === color).data;

describe('text', () => {
  test('is the titles, then a line for each category, in the stored number format', () => {
    const plots = plot(
      'bar',
      series(0, 'North', QUARTERS + cells('val', [1200.5, null, 3], '#,##0.00')) + south([4, 5, 6]),
    );
    const chart = read(chartXml(plots, { axes: axis('cat', 1) + axis('val', 2, titleXml('Euros')) }));
    expect(chartLines(chart)).toEqual([
      'Sales',
      'Euros',
      '\tNorth\tSouth',
      'Q1\t1,200.50\t4',
      'Q2\t\t5',
      'Q3\t3.00\t6',
    ]);
  });

  test('keeps each scatter series with its own x values', () => {
    const points = (index, name, x) => series(index, name, cells('xVal', [x]) + cells('yVal', [7]));
    const chart = read(chartXml(plot('scatter', points(0, 'A', 1.5) + points(1, 'B', 9))));
    expect(chartLines(chart).slice(2)).toEqual(['A\t1.5\t7', 'B\t9\t7']);
  });

  test('shows dates as dates, also when the workbook counts from 1904', () => {
    const xml = chartXml(
      plot('line', series(0, 'A', cells('cat', [45292], 'yyyy-mm-dd') + cells('val', [1]))),
    );
    expect(read(xml).categories).toEqual(['2024-01-01']);
    expect(read(xml.replace('<c:chart>', '<c:date1904/>$&')).categories).toEqual(['2028-01-02']);
  });

  test('comes from the sheet when the chart keeps no values', () => {
    const xml = chartXml(
      plot('bar', series(0, 'A', '<c:val><c:numRef><c:f>Data!B1:B2</c:f></c:numRef></c:val>')),
    );
    expect(
      chartLines(read(xml, { cells: (range) => (range === 'Data!B1:B2' ? [8, 9] : []) })).slice(2),
    ).toEqual(['1\t8', '2\t9']);
    expect(wordsOf(draw(xml))).toContain('This chart has no stored values.');
  });
});

describe('drawing', () => {
  test('gives columns the heights of their values, and hangs a negative one from the axis', () => {
    const drawing = draw(chartXml(plot('bar', north([10, 40, -20]))));
    const [ten, forty, minusTwenty] = filledWith(drawing, BLUE).filter(({ width }) => width > 20);
    expect(forty.height / ten.height).toBeCloseTo(4);
    expect(minusTwenty.y).toBeCloseTo(ten.y + ten.height);
    expect(labelAt(drawing, '40').y - forty.y).toBeCloseTo(3.5, 1);
    expect(labelAt(drawing, 'Q2').x).toBeCloseTo(forty.x + forty.width / 2, 1);
    expect(wordsOf(drawing)).toEqual(expect.arrayContaining(['Sales', 'North']));
  });

  test('stacks bars to 100%, with the first category at the bottom', () => {
    const kind = '<c:barDir val="bar"/><c:grouping val="percentStacked"/>';
    const drawing = draw(chartXml(plot('bar', kind + north([1, 5, 1]) + south([3, 5, 1]))));
    const [first, second] = [BLUE, ORANGE].map((color) =>
      filledWith(drawing, color).filter(({ width }) => width > 20),
    );
    expect(second[0].x).toBeCloseTo(first[0].x + first[0].width, 1);
    expect(second[0].width / first[0].width).toBeCloseTo(3);
    expect(second[0].x + second[0].width).toBeCloseTo(labelAt(drawing, '100%').x, 1);
    expect(first[0].y).toBeGreaterThan(first[1].y);
  });

  test('gives a line on the second axis a scale of its own', () => {
    const plots = plot('bar', north([1000, 2000, 3000])) + plot('line', south([1, 2, 3]), 3);
    const drawing = draw(chartXml(plots, { axes: axis('cat', 1) + axis('val', 2) + axis('val', 3) }));
    expect(labelAt(drawing, '3000').x).toBeLessThan(60);
    expect(labelAt(drawing, '3').x).toBeGreaterThan(420);
    expect(labelAt(drawing, '3').y).toBeCloseTo(labelAt(drawing, '3000').y);
  });

  test('breaks a line at an empty cell, and spaces dates by their days', () => {
    const content = cells('cat', [1, 2, 3, 4, 14], 'd') + cells('val', [1, 2, null, 3, 4]);
    const drawing = drawChart(
      {
        ...read(chartXml(plot('line', series(0, 'A', content)), { axes: axis('date', 1) + axis('val', 2) })),
        legend: null,
      },
      480,
      320,
    );
    const [oneDay, tenDays] = figuresOf(lineOf(drawing, BLUE));
    expect(tenDays.width / oneDay.width).toBeCloseTo(10, 1);
  });

  test('keeps a single spike among thousands of points', () => {
    const values = Array.from({ length: 9000 }, (_, index) => (index === 4321 ? 100 : 0));
    const chart = read(chartXml(plot('line', series(0, 'A', cells('val', values)))));
    const data = lineOf(drawChart({ ...chart, legend: null }, 480, 320), BLUE);
    expect(figuresOf(data)[0].height).toBeGreaterThan(180);
    expect(data.split('L').length).toBeLessThan(2000);
  });

  test('labels slices with their shares, in the colours of the theme', () => {
    const theme = themeOf(
      parseXml(
        '<theme><themeElements><clrScheme><accent2><srgbClr val="AA0000"/></accent2></clrScheme></themeElements></theme>',
      ),
    );
    const labels = '<c:dLbls><c:showPercent val="1"/></c:dLbls>';
    const drawing = drawChart(read(chartXml(plot('pie', north([5, 3, 2], labels))), { theme }), 480, 320);
    expect(wordsOf(drawing)).toEqual(['Sales', 'Q1', 'Q2', 'Q3', '50%', '30%', '20%']);
    expect(labelAt(drawing, '50%').x).toBeGreaterThan(240);
    expect(filledWith(drawing, '#aa0000')).toHaveLength(2);
  });

  test('finds room for the label of each of several thin slices', () => {
    const names = ['Rent', 'Stamps', 'Coffee', 'Parking', 'Flowers', 'Batteries'];
    const content = `<c:dLbls><c:showCatName/></c:dLbls>${cells('cat', names)}${cells('val', [95, 1, 1, 1, 1, 1])}`;
    const drawing = drawChart(
      { ...read(chartXml(plot('pie', series(0, 'A', content)))), legend: null },
      480,
      320,
    );
    expect(wordsOf(drawing)).toEqual(['Sales', ...names]);
  });

  test('shows other kinds as a table, and counts the rows that have no room', () => {
    expect(wordsOf(draw(chartXml(plot('radar', north([7, 8, 9])))))).toEqual([
      'Sales',
      'North',
      'Q1',
      '7',
      'Q2',
      '8',
      'Q3',
      '9',
    ]);
    const words = wordsOf(draw(readingsChart('radar', 500)));
    expect(words.at(-1)).toBe(`${500 - words.filter((word) => word.startsWith('Day')).length} more rows`);
  });

  test('keeps white text readable when its picture background is not drawn', () => {
    const white =
      '<c:txPr><a:p><a:pPr><a:defRPr><a:solidFill><a:srgbClr val="FFFFFF"/></a:solidFill></a:defRPr></a:pPr></a:p></c:txPr>';
    const xml = chartXml(plot('bar', north([1, 2, 3]))).replace(
      '</c:chart>',
      `$&<c:spPr><a:blipFill/></c:spPr>${white}`,
    );
    expect(read(xml).textColor).toBe('#ffffff');
    expect(labelAt(draw(xml), 'Q1').color).toBe('#000000');
  });

  test('shows a waterfall as a table', () => {
    const level = (...values) =>
      `<cx:lvl>${values.map((value, index) => `<cx:pt idx="${index}">${value}</cx:pt>`).join('')}</cx:lvl>`;
    const data = `<cx:data id="0"><cx:strDim type="cat">${level('Rent', 'Tax')}</cx:strDim><cx:numDim type="val">${level(-40, 2)}</cx:numDim></cx:data>`;
    const region =
      '<cx:series layoutId="waterfall"><cx:tx><cx:txData><cx:v>Cash</cx:v></cx:txData></cx:tx><cx:dataId val="0"/></cx:series>';
    const xml = `<cx:chartSpace><cx:chartData>${data}</cx:chartData><cx:chart><cx:plotArea><cx:plotAreaRegion>${region}</cx:plotAreaRegion></cx:plotArea></cx:chart></cx:chartSpace>`;
    expect(wordsOf(draw(xml))).toEqual(['Cash', 'Rent', '-40', 'Tax', '2']);
  });
});

test('a chart that is cut short or claims too many values is refused', async () => {
  const xml = chartXml(plot('bar', north([1, 2, 3])));
  const cutShort = new OfficePackage(chartPackage(xml.slice(0, 300)));
  expect(await loadChartPart(cutShort, CHART_PART, new Pacer())).toBeNull();
  expect(read(xml.replace('<c:pt idx="2"><c:v>3', '<c:pt idx="2000000000"><c:v>3'))).toBeNull();
});

const KINDS = ['bar', 'line', 'area', 'pie', 'doughnut', 'scatter', 'bubble'];

test('any values, axes and size give a drawing that can be painted', () => {
  const number = fc.oneof(
    fc.integer({ min: -50, max: 50 }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  );
  const values = fc.array(fc.option(number), { maxLength: 6 });
  const setting = (name, value) =>
    fc.option(value).map((val) => (val === null ? '' : `<c:${name} val="${val}"/>`));
  const joined = (...parts) => fc.tuple(...parts).map((texts) => texts.join(''));
  const scaling = joined(
    setting('min', number),
    setting('max', number),
    setting('logBase', number),
    setting('orientation', fc.constant('maxMin')),
  );
  const axisContent = joined(
    scaling.map((xml) => `<c:scaling>${xml}</c:scaling><c:majorGridlines/>`),
    setting('majorUnit', number),
  );
  const oneSeries = fc
    .tuple(values, values, fc.constantFrom('cat', 'xVal'), setting('smooth', fc.constant(1)))
    .map(([xs, ys, tag, smooth]) =>
      series(
        0,
        'A',
        `<c:dLbls><c:showVal/><c:showPercent/></c:dLbls>${cells(tag, xs)}${cells('val', ys)}${smooth}`,
      ),
    );
  const content = joined(
    setting('grouping', fc.constantFrom('stacked', 'percentStacked')),
    setting('barDir', fc.constantFrom('bar', 'col')),
    oneSeries,
    oneSeries,
  );
  const plots = fc.array(fc.tuple(fc.constantFrom(...KINDS), content), { minLength: 1, maxLength: 2 });
  const side = fc.integer({ min: 1, max: 900 });
  fc.assert(
    fc.property(
      plots,
      fc.constantFrom('cat', 'date'),
      axisContent,
      axisContent,
      side,
      side,
      (all, kind, across, up, width, height) => {
        const axes = axis(kind, 1, across) + axis('val', 2, up);
        const chart = read(chartXml(all.map(([name, xml]) => plot(name, xml)).join(''), { axes }));
        expect(chartLines(chart)[0]).toBe('Sales');
        expect(faultsOf(drawChart(chart, width, height))).toEqual([]);
      },
    ),
    { seed: 15, numRuns: 300 },
  );
});

testOnHermes('Hermes draws the same charts', async () => {
  const input = {
    charts: KINDS.map((kind) => ({ bytes: chartPackage(readingsChart(kind, 5)), part: CHART_PART })),
    metafiles: [],
  };
  expect(await runOnHermes('bench/suites/graphics.hermes.ts', input, 'drawAll')).toEqual(
    await drawAll(input),
  );
});
