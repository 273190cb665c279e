import fs from 'node:fs';
import path from 'node:path';

import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { openCompoundFile } from '@/lib/formats/ole/compound-file';
import { newWork, openWorkbook, shownText } from '@/testing/excel';
import { convertedToXls } from '@/testing/fixtures/xls';
import { budgetXlsx, ledgerXlsx } from '@/testing/fixtures/xlsx';
import { runOnHermes, testOnHermes } from '@/testing/hermes';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { parseRange } from './cell-address';
import { mergeBoxes, rowBoxes } from './grid/boxes';
import { cellAt, layOut } from './grid/grid';

const withoutSpace = (text) => text.replace(/\s/g, '');

describeWithPublicDocuments('public workbooks', () => {
  const documents = publicDocuments('xls', 'xlsx');

  test.each(documents.filter(({ opens }) => opens))('$file shows its sheets and phrases', async (entry) => {
    const bytes = fs.readFileSync(entry.path);
    const { sheets } = await openWorkbook(bytes, entry.ext);
    expect(sheets.map(({ name }) => name)).toEqual(entry.sheets);
    const text = withoutSpace(await shownText(bytes, entry.ext));
    for (const [index, { sheet, cell }] of entry.phraseCells.entries()) {
      const grid = await layOut(
        await sheets.find(({ name }) => name === sheet).read(newWork()),
        newWork().pacer,
      );
      const { value, style } = cellAt(grid, parseRange(cell).top, parseRange(cell).left);
      expect(withoutSpace(grid.display.text(value, style))).toContain(withoutSpace(entry.phrases[index]));
      expect(text).toContain(withoutSpace(entry.phrases[index]));
    }
  });

  test.each(documents.filter(({ opens }) => !opens))('$file is refused with the cause', async (entry) => {
    const cause = entry.password ? 'password-protected' : 'before 1997';
    await expect(shownText(fs.readFileSync(entry.path), entry.ext)).rejects.toThrow(cause);
  });
});

describe('a damaged copy is drawn or refused, and nothing else', () => {
  const xlsx = ledgerXlsx(12);
  const xls = convertedToXls(xlsx);
  const parts = unzipSync(xlsx);
  const stream = openCompoundFile(xls).stream('Workbook');

  const changes = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { minLength: 1, maxLength: 6 });
  const damage = fc.record({ changes, cutAt: fc.option(fc.noBias(fc.nat()), { freq: 2 }) });
  function damaged(bytes, { changes: bytesToSet, cutAt }) {
    const copy = bytes.slice(0, cutAt === null || cutAt % 3 ? bytes.length : cutAt % bytes.length);
    for (const [at, byte] of bytesToSet) copy[at % bytes.length] = byte;
    return copy;
  }

  async function outcome(bytes, format) {
    let sheet;
    try {
      sheet = await (await openWorkbook(bytes, format)).sheets[0].read(newWork());
    } catch (error) {
      return error.kind;
    }
    const grid = await layOut(sheet, newWork().pacer);
    sheet.rows.forEach((_, row) => rowBoxes(grid, row, [0, 20]));
    for (const merge of sheet.merges) mergeBoxes(grid, merge);
    return Number.isFinite(grid.rows.length + grid.columns.length) ? 'drawn' : 'unmeasurable';
  }

  const withPartDamaged = (name) => (how) =>
    zipSync({ ...parts, [name]: damaged(parts[name], how) }, { level: 0 });
  test.each([
    ['an XLSX file', 'xlsx', (how) => damaged(xlsx, how)],
    ['a worksheet', 'xlsx', withPartDamaged('xl/worksheets/sheet1.xml')],
    ['the shared strings', 'xlsx', withPartDamaged('xl/sharedStrings.xml')],
    ['the styles', 'xlsx', withPartDamaged('xl/styles.xml')],
    ['an XLS file', 'xls', (how) => damaged(xls, how)],
    ['its records', 'xls', (how) => damaged(stream, how)],
  ])('%s', async (_, format, copyWith) => {
    const property = fc.asyncProperty(damage, async (how) => {
      expect(['drawn', 'cannot-open']).toContain(await outcome(copyWith(how), format));
    });
    await fc.assert(property, { seed: 4, numRuns: 120 });
  });
});

testOnHermes('both readers give the same text on Hermes', async () => {
  const entry = path.resolve('testing/excel.hermes.ts');
  for (const [format, bytes] of [
    ['xlsx', budgetXlsx()],
    ['xlsx', ledgerXlsx(50)],
    ['xls', convertedToXls(ledgerXlsx(50))],
  ]) {
    expect(await runOnHermes(entry, { bytes, format })).toBe(await shownText(bytes, format));
  }
});
