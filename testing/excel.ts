import { workbookText } from '@/lib/formats/excel/plain-text';
import { readExcel } from '@/lib/formats/excel/read-excel';
import { Pacer } from '@/lib/utils/pacer';

export const newWork = () => ({ pacer: new Pacer() });

export const openWorkbook = (bytes, format = 'xlsx') => readExcel(bytes, format, newWork());

export const firstSheet = async (bytes, format) =>
  (await openWorkbook(bytes, format)).sheets[0].read(newWork());

export const shownText = async (bytes, format) => workbookText(await openWorkbook(bytes, format), newWork());

/** The lines of a one-sheet workbook, without the sheet's name. */
export const shownLines = async (bytes, format) => (await shownText(bytes, format)).split('\n').slice(1);
