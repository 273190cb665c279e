import fc from 'fast-check';

import { Pacer } from '@/lib/utils/pacer';

import { changedCatalog, EMPTY_CATALOG } from './catalog';
import { toDocument } from './document';
import { fold } from './fold';
import { SORT_KEYS } from './order';
import { filterByName, highlight, nameMatches, search } from './search';
import { sortedList } from './sorted-list';

const documentOf = (name, fields) =>
  toDocument({ path: `/s/${name}`, sizeBytes: 1, modifiedAt: 1, content: null, foundIn: 0, ...fields });
const catalogOf = (documents) => changedCatalog(EMPTY_CATALOG, documents, new Set(), new Pacer());
const namesOf = (documents) => documents.map(({ name }) => name);
const found = (names, query) =>
  namesOf(
    search(
      names.map((name) => documentOf(name)),
      query,
    ),
  );

async function sorted(documents, key, direction, userData = new Map()) {
  return namesOf(sortedList(await catalogOf(documents), userData, { key, direction }));
}

describe('search', () => {
  test.each([
    ['temperature', 'température.pdf'],
    ['temperature', 'tempe\u0301rature.pdf'],
    ['TEMPÉRATURE', 'temperature.pdf'],
    ['lodz', 'Łódź.pdf'],
    ['soren strasse', 'Straße Søren.docx'],
    ['счет', 'СЧЁТ.xlsx'],
    ['οδος', 'ΟΔΌΣ.txt'],
    ['istanbul', 'İSTANBUL.pdf'],
    ['报告', '年度报告.pdf'],
    ['한', '한글.txt'.normalize('NFD')],
    ["jo's", 'Jo’s notes.txt'],
    ['2026 report', 'Report_2026.pdf'],
    ['report pdf', 'Report.pdf'],
    ['tax_2023', 'Tax Return 2023.pdf'],
    ['tax-return', 'Tax Return 2023.pdf'],
    ['tax-', 'Tax Return 2023.pdf'],
    ['taxreturn', 'Tax Return 2023.pdf'],
    ['TaxReturn2023.pdf', 'Tax Return 2023.pdf'],
    ['tax.return', 'Tax Return 2023.pdf'],
    ['2023 taxret', 'my.tax.return - 2023.pdf'],
    ['tax return', 'TaxReturn2023.pdf'],
    ['20260312', 'Scan 2026-03-12.pdf'],
    ['_', 'a_b.pdf'],
    ['(1) 100%', 'Sale 100% (1).pdf'],
  ])('"%s" finds %s', (query, name) => {
    expect(found([name, 'zzz.ppt'], query)).toEqual([name]);
  });

  test.each(['.*', 'a.c', '[a-z]', '^abc', '\\', 'abc zzz', 'कि'])(
    '"%s" is only its own letters',
    (query) => {
      expect(found(['abc.pdf', 'का.pdf'], query)).toEqual([]);
    },
  );

  test('ranks the whole name, its start, the start of a word, then the rest', () => {
    const ranked = ['Plan.pdf', 'Planet.pdf', 'Airplane plan.pdf', 'Airplane.pdf'];
    expect(found([...ranked].reverse(), 'plan')).toEqual(ranked);
    expect(found(['xp.txt', 'x p.txt', 'px.txt', 'p.txt'], 'p')).toEqual([
      'p.txt',
      'px.txt',
      'x p.txt',
      'xp.txt',
    ]);
    expect(found(['Tax return old.pdf', 'tax_return.pdf'], 'return tax')).toEqual([
      'tax_return.pdf',
      'Tax return old.pdf',
    ]);
  });

  test('names that hold the text as typed come before those with other separators', () => {
    const names = ['2026-12-03.pdf', 'Minutes 2026-03-12.pdf'];
    expect(found(names, '2026-03-12')).toEqual([...names].reverse());
  });

  test('words run together match only from the start of a word', () => {
    expect(found(['Tax Return.pdf'], 'xret')).toEqual([]);
  });

  test('filtering keeps the given order, whatever the rank', () => {
    const names = ['Syntax.pdf', 'other.pdf', 'My t-ax.pdf', 'Tax.pdf', 'Taxes.pdf'];
    const documents = names.map((name) => documentOf(name));
    expect(namesOf(filterByName(documents, 'tax', 3))).toEqual(['Syntax.pdf', 'My t-ax.pdf', 'Tax.pdf']);
  });

  test('highlights the original characters', () => {
    const marked = (name, query) =>
      highlight(name, query)
        .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
        .join('');
    expect(marked('Re\u0301sume\u0301 Straße.pdf', 'strass resume')).toBe(
      '[Re\u0301sume\u0301] [Straß]e.pdf',
    );
    expect(marked('Tax Return 2023.pdf', 'tax_2023')).toBe('[Tax] Return [2023].pdf');
    expect(marked('Old Tax Return.pdf', 'taxret')).toBe('Old [Tax Ret]urn.pdf');
    expect(marked('📎 Airplane plan.pdf', 'plan')).toBe('📎 Airplane [plan].pdf');
  });

  test('its shortcuts miss no name that holds every word, and add only names with other separators', () => {
    const text = fc.string({ unit: fc.constantFrom(...'abAé ß1-я报📎'), maxLength: 6 });
    fc.assert(
      fc.property(fc.array(text), text, (stems, query) => {
        const names = stems.map((stem) => `${stem}.txt`);
        const plainly = names.filter((name) =>
          fold(query)
            .split(' ')
            .every((word) => fold(name).includes(word)),
        );
        const results = found(names, query);
        expect(results.slice(0, plainly.length).sort()).toEqual(plainly.sort());
        expect([...results].sort()).toEqual(names.filter((name) => nameMatches(name, query)).sort());
        for (const name of results)
          for (const word of fold(query).split(/[ -]/))
            expect(fold(name).replace(/[ -]/g, '')).toContain(word);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('a limited search gives the start of the full result', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab 1я-'), maxLength: 4 });
  fc.assert(
    fc.property(
      fc.array(text, { size: 'large' }),
      text.filter((query) => query.trim() !== ''),
      fc.integer({ min: 1, max: 6 }),
      (stems, query, limit) => {
        const documents = stems.map((stem) => documentOf(`${stem}.docx`));
        expect(search(documents, query, limit)).toEqual(search(documents, query).slice(0, limit));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('sorting', () => {
  test.each([
    [['2-a.pdf', '10-a.pdf', 'électricité.pdf', 'zoo.pdf']],
    [['apple.pdf', 'Banana.pdf', 'cherry.pdf', 'Łódź.pdf', 'Madrid.pdf']],
    [['Report.xlsx', 'Report (1).docx', 'Report 2.pdf', 'Report 010.pdf', 'Report 11.pdf']],
    [['n 99999999999999999999998.pdf', 'n 99999999999999999999999.pdf', 'n 100000000000000000000000.pdf']],
  ])('names: %j', async (names) => {
    const documents = [...names].reverse().map((name) => documentOf(name));
    expect(await sorted(documents, 'name', 'asc')).toEqual(names);
    expect(await sorted(documents, 'name', 'desc')).toEqual([...names].reverse());
  });

  test('ties stay in order of name in both directions', async () => {
    const documents = [documentOf('c.pdf'), documentOf('big.doc', { sizeBytes: 9 }), documentOf('a.pdf')];
    expect(await sorted(documents, 'size', 'asc')).toEqual(['a.pdf', 'c.pdf', 'big.doc']);
    expect(await sorted(documents, 'size', 'desc')).toEqual(['big.doc', 'a.pdf', 'c.pdf']);
    expect(await sorted(documents, 'type', 'asc')).toEqual(['a.pdf', 'c.pdf', 'big.doc']);
    expect(await sorted(documents, 'type', 'desc')).toEqual(['big.doc', 'a.pdf', 'c.pdf']);
  });

  test("types follow the five folders' names, with old and new formats together", async () => {
    const names = 'a.xlsx b.xls c.xlsx a.pdf a.pptx b.ppt a.txt a.docx b.doc c.docx'.split(' ');
    const documents = [...names].reverse().map((name) => documentOf(name));
    expect(await sorted(documents, 'type', 'asc')).toEqual(names);
  });

  test('files never opened come last in both directions', async () => {
    const documents = ['a.pdf', 'early.pdf', 'late.pdf'].map((name) => documentOf(name));
    const userData = new Map([
      ['/s/a.pdf', { accessedAt: null }],
      ['/s/early.pdf', { accessedAt: 1 }],
      ['/s/late.pdf', { accessedAt: 2 }],
    ]);
    expect(await sorted(documents, 'accessed', 'asc', userData)).toEqual(['early.pdf', 'late.pdf', 'a.pdf']);
    expect(await sorted(documents, 'accessed', 'desc', userData)).toEqual(['late.pdf', 'early.pdf', 'a.pdf']);
  });

  test('a catalog changed in batches equals one built at once', async () => {
    const numbers = fc.sample(fc.nat(500), { seed: 1, numRuns: 6000 });
    const documents = numbers.map((n, at) =>
      documentOf(`${n} ${at}.pdf`, { sizeBytes: n % 7, modifiedAt: n }),
    );
    const removed = new Set(documents.filter((_, at) => at % 5 === 0 && at < 3500));
    const pacer = new Pacer();
    let catalog = await catalogOf(documents.slice(0, 3500));
    catalog = await changedCatalog(catalog, documents.slice(3500, 3503), removed, pacer);
    catalog = await changedCatalog(catalog, documents.slice(3503), new Set(), pacer);

    const kept = documents.filter((document) => !removed.has(document));
    const atOnce = await catalogOf(kept);
    expect(catalog.totals).toEqual(atOnce.totals);
    expect(catalog.orders.size.map(({ sizeBytes }) => sizeBytes)).toEqual(
      kept.map(({ sizeBytes }) => sizeBytes).sort(),
    );
    for (const key of SORT_KEYS) {
      const sort = { key, direction: 'desc' };
      expect(namesOf(sortedList(catalog, new Map(), sort))).toEqual(
        namesOf(sortedList(atOnce, new Map(), sort)),
      );
    }
  });
});
