import * as fc from 'fast-check';

import { PLAIN_STYLE } from './model';
import { SheetBuilder } from './sheet-builder';

const STYLES = [PLAIN_STYLE, { ...PLAIN_STYLE, wrap: true }];

test('cells in any order keep their own values and styles, though rows share arrays', () => {
  const anyCells = fc.array(fc.tuple(fc.nat(5), fc.nat(1), fc.nat(1)), { maxLength: 20, size: 'max' });
  const property = fc.property(anyCells, (cells) => {
    const builder = new SheetBuilder(false);
    const expected = {};
    cells.forEach(([row, column, style], value) => {
      builder.setCell(row, column, value, STYLES[style]);
      expected[[row, column]] = [value, STYLES[style]];
    });
    const found = builder.build().rows.flatMap(({ columns, values, styles }, row) =>
      columns.map((column, at) => [
        [row, column],
        [values[at], styles[at]],
      ]),
    );
    expect(Object.fromEntries(found)).toEqual(expected);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
