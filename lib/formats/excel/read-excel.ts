import type { Format } from '@/lib/formats/format';
import { type OfficeFile, OfficePackage, packageOf } from '@/lib/formats/ooxml/package';
import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { Workbook } from './model';
import { readXls } from './xls/read-xls';
import { readXlsx } from './xlsx/read-xlsx';

/** Reads what the sheets share. Each sheet is read when it is asked for. */
export function readExcel(file: OfficeFile, format: Format, work: Work): Promise<Workbook> {
  return parsing(() =>
    file instanceof OfficePackage || format !== 'xls' ? readXlsx(packageOf(file), work) : readXls(file, work),
  );
}
