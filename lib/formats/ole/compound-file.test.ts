import { dataViewOf } from '@/lib/utils/bytes';
import { Pacer } from '@/lib/utils/pacer';
import { compoundFile } from '@/testing/fixtures/office-binary';

import { openCompoundFile } from './compound-file';

const patterned = (length) => Buffer.alloc(length, 'seventeen letters');

describe('a compound file', () => {
  // Past 7 MB, the header no longer lists all of the sector table.
  test.each([0, 1, 64, 4095, 4096, 4097, 8_000_000])('gives back a stream of %d bytes', async (length) => {
    const file = openCompoundFile(compoundFile({ Other: patterned(100), Book: patterned(length) }));
    expect(patterned(length).equals(file.stream('BOOK'))).toBe(true);
    expect(patterned(length).equals(await file.loadStream('BOOK', new Pacer()))).toBe(true);
  });

  test('does not take an embedded document for its own', () => {
    const file = openCompoundFile(compoundFile({ Workbook: [1], 'Embedded/WordDocument': [2] }));
    expect([file.has('Workbook'), file.has('WordDocument'), file.has('Embedded')]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('is refused when a chain of sectors loops', () => {
    const bytes = compoundFile({ Book: patterned(5000) });
    const view = dataViewOf(bytes);
    const directory = view.getInt32(48, true);
    view.setInt32((view.getInt32(76, true) + 1) * 512 + directory * 4, directory, true);
    expect(() => openCompoundFile(bytes)).toThrow('damaged');
  });
});
