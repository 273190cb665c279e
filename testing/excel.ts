import { workbookPassages } from '@/lib/extract/excel';
import { joinPassages } from '@/lib/extract/join-passages';
import { readExcel } from '@/lib/formats/excel/read-excel';
import { Pacer } from '@/lib/utils/pacer';

export const newWork = () => ({ pacer: new Pacer() });

export const openWorkbook = (bytes, format = 'xlsx') => readExcel(bytes, format, newWork());

export const firstSheet = async (bytes, format) =>
  (await openWorkbook(bytes, format)).sheets[0].read(newWork());

export const shownText = async (bytes, format) =>
  joinPassages(workbookPassages(await openWorkbook(bytes, format), { ...newWork(), forPrinting: true }));

/** The lines of a one-sheet workbook, without the sheet's name. */
export const shownLines = async (bytes, format) => (await shownText(bytes, format)).split('\n').slice(1);
