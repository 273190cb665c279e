import type { Format } from '@/lib/formats/format';
import { type OfficeFile, OfficePackage, packageOf } from '@/lib/formats/ooxml/package';
import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { readExport } from './exports/read-export';
import type { Detail, Workbook } from './model';
import { isBinaryXls, readXls } from './xls/read-xls';
import { readXlsx } from './xlsx/read-xlsx';

/** Reads what the sheets share. Each sheet is read when it is asked for. */
export function readExcel(
  file: OfficeFile,
  format: Format,
  work: Work,
  detail: Detail = 'everything',
): Promise<Workbook> {
  return parsing(() => {
    if (file instanceof OfficePackage || format !== 'xls') return readXlsx(packageOf(file), work, detail);
    return isBinaryXls(file) ? readXls(file, work, detail) : readExport(file, work);
  });
}
