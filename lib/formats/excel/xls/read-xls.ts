import { encodingOfDosOrWindows } from '@/lib/formats/dos-code-pages';
import { obsoleteFile } from '@/lib/formats/content';
import { type CompoundFile, isCompoundFile, openCompoundFile } from '@/lib/formats/ole/compound-file';
import { OfficePackage } from '@/lib/formats/ooxml/package';
import type { Picture } from '@/lib/formats/pictures/picture';
import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile, protectedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { Detail, Workbook } from '../model';
import { type StoredSheet, workbookOf } from '../workbook';
import { readWpsPictures } from '../wps-pictures';
import type { XlsBook } from './book';
import { unlock } from './default-password';
import { storedPictures } from './office-art';
import { BOF, BOUNDSHEET, CODEPAGE, EOF, FILEPASS, Records } from './records';
import { StyleTable } from './styles';
import { undeclaredEncoding } from './text-encoding';
import { readWorksheet } from './worksheet';

const EXTERNSHEET = 0x0017;
const DATE1904 = 0x0022;
const WINDOW1 = 0x003d;
const MSODRAWINGGROUP = 0x00eb;
const SST = 0x00fc;
const SUPBOOK = 0x01ae;

const BOF_OF_EXCEL_2_TO_4 = [0x0009, 0x0209, 0x0409];
const EXCEL_97 = 0x0600;
const WORKSHEET = 0x10;
const THIS_WORKBOOK = 0x0401;
const WPS_PICTURES = 'xl/cellImages.xml';
const MACRO_MODULE = 6;
const STRINGS_PER_CLOCK_CHECK = 256;

export const isBinaryXls = (bytes: Uint8Array) =>
  isCompoundFile(bytes) ||
  (bytes.length > 4 &&
    [BOF, ...BOF_OF_EXCEL_2_TO_4].includes(dataViewOf(bytes).getUint16(0, true)) &&
    bytes[2]! <= 0x14);

async function readSharedStrings(record: Records, work: Work): Promise<string[]> {
  const strings: string[] = [];
  const claimed = record.skip(4).int32();
  // Writers miscount, so the table ends where its records do.
  while (record.hasMore) {
    strings.push(record.text(record.uint16()));
    if (strings.length % STRINGS_PER_CLOCK_CHECK !== 0 || !work.pacer.due) continue;
    work.onProgress?.(strings.length / Math.max(claimed, strings.length));
    await work.pacer.yieldIfDue();
  }
  return strings;
}

function readSheetEntry(record: Records) {
  const start = record.int32();
  const isHidden = (record.uint8() & 3) !== 0;
  const isModule = record.uint8() === MACRO_MODULE;
  return { start, hidden: isHidden || isModule, name: record.text(record.uint8()) };
}

/** Where a sheet begins. Some writers store a wrong position, and then the sheets are counted off instead. */
function sheetStart(stream: Uint8Array, stored: number, index: number): number {
  if (stored >= 0 && stored + 2 <= stream.length && dataViewOf(stream).getUint16(stored, true) === BOF)
    return stored;
  const record = new Records(stream);
  for (let passed = 0; passed <= index; passed++) {
    record.next();
    record.skipToEof();
  }
  return record.skip(record.left).position;
}

function readLinkedSheets(record: Records, isOwnBook: boolean[]): (number | undefined)[] {
  const sheets: (number | undefined)[] = [];
  for (record.skip(2); record.left >= 6; record.skip(2)) {
    const [book, sheet] = [record.uint16(), record.uint16()];
    sheets.push(isOwnBook[book] ? sheet : undefined);
  }
  return sheets;
}

async function readStream(
  stream: Uint8Array,
  pictureNamedIn: XlsBook['pictureNamedIn'],
  work: Work,
  detail: Detail,
  isUnlocked = false,
): Promise<Workbook> {
  const record = new Records(stream);
  const firstType = record.next();
  if (firstType !== BOF) throw BOF_OF_EXCEL_2_TO_4.includes(firstType) ? obsoleteFile() : damagedFile();
  const isExcel5 = record.uint16() !== EXCEL_97;
  const entries = record.uint16() === WORKSHEET ? [{ start: 0, hidden: false, name: 'Sheet1' }] : [];

  const styles = new StyleTable();
  const art: Uint8Array[][] = [];
  let strings: string[] = [];
  let date1904 = false;
  let active = 0;
  let declaredEncoding: string | undefined;
  const isOwnBook: boolean[] = [];
  let linkedSheets: XlsBook['linkedSheets'] = [];
  const likelyEncoding = isExcel5 ? await undeclaredEncoding(stream, work) : undefined;
  do {
    if (isExcel5) record.encoding = declaredEncoding ?? styles.fontEncoding ?? likelyEncoding;
    const type = record.next();
    if (type === FILEPASS && !isUnlocked)
      return readStream(await unlock(stream, record.bytes(), work), pictureNamedIn, work, detail, true);
    if (type === BOUNDSHEET) entries.push(readSheetEntry(record));
    else if (type === SST) strings = await readSharedStrings(record, work);
    else if (type === DATE1904) date1904 = record.uint16() === 1;
    else if (type === WINDOW1 && record.left >= 12) active = record.skip(10).uint16();
    else if (type === CODEPAGE) declaredEncoding = encodingOfDosOrWindows(record.uint16());
    else if (type === MSODRAWINGGROUP && detail === 'everything') art.push(record.pieces());
    else if (type === SUPBOOK) isOwnBook.push(record.left === 4 && record.skip(2).uint16() === THIS_WORKBOOK);
    else if (type === EXTERNSHEET && !isExcel5 && record.left >= 2)
      linkedSheets = readLinkedSheets(record, isOwnBook);
    else styles.read(record);
    if (work.pacer.due) await work.pacer.yieldIfDue();
  } while (record.type !== EOF);

  let pictures: (Picture | null)[] | undefined;
  const book: XlsBook = {
    stream,
    encoding: record.encoding,
    strings,
    styles: await styles.styles(isExcel5, work.pacer),
    date1904,
    palette: styles.palette,
    numberFormat: styles.numberFormat,
    linkedSheets,
    pictureNamedIn,
    picture: (number) => (pictures ??= storedPictures(art.flat()))[number - 1] ?? null,
    boundsOf: (index) =>
      entries[index] && {
        start: sheetStart(stream, entries[index].start, index),
        end: entries[index + 1]?.start ?? stream.length,
      },
  };
  const sheets = entries.map(({ hidden, name }, index): StoredSheet => ({
    name,
    hidden,
    read: (sheetWork, onPreview) => readWorksheet(book, index, sheetWork, onPreview),
  }));
  return workbookOf(sheets, active);
}

export async function readXls(bytes: Uint8Array, work: Work, detail: Detail): Promise<Workbook> {
  // Exports from web sites are often the bare stream, with no compound file around it.
  return isCompoundFile(bytes)
    ? readXlsStreams(openCompoundFile(bytes), work, detail)
    : readStream(bytes, undefined, work, detail);
}

/** `file` may also be the storage of an embedded workbook. */
export async function readXlsStreams(file: CompoundFile, work: Work, detail: Detail): Promise<Workbook> {
  const stream = await file.loadStream(file.has('Workbook') ? 'Workbook' : 'Book', work.pacer);
  if (!stream) throw file.has('EncryptedPackage') ? protectedFile() : damagedFile();
  const zipped = file.stream('ETCellImageData');
  const pictures = zipped && new OfficePackage(zipped);
  return readStream(
    stream,
    pictures?.has(WPS_PICTURES) ? await readWpsPictures(pictures, WPS_PICTURES, work) : undefined,
    work,
    detail,
  );
}
