import { fold } from '@/lib/catalog/fold';

/** What apps, scanners and templates call a file when nobody has named it, folded. */
const STOCK_WORDS = new Set(
  `doc docs document documents documento dokument dokumen file files fichier archivo arquivo datei файл
  new nuevo novo nouveau neu neues новыи 新建 untitled unnamed unknown noname sans titre sin sem titulo unbenannt
  безымянныи 无标题 無題 title none null undefined default blank normal template copy copia copie kopie копия
  download downloads downloadfile getfile getdocument attachment attached received shared view viewer preview print
  output out export exported temp tmp data content index get show generate merged edited converted compressed split
  signed scan scans scanned scanner camscanner adobe lens image images img photo whatsapp telegram microsoft office
  pdf docx xls xlsx ppt pptx txt aspx php word excel powerpoint worksheet workbook spreadsheet book sheet libro
  classeur mappe книга лист presentation presentacion prasentation презентация slide page pages text from with документ 文档
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july august september
  october november december`.split(/\s+/),
);

/** Too short for the general rule, and well known. */
const ABBREVIATIONS = /^(cv|id|w2|p45|p60|nda|gst|vpn)$/;

function isWord(letters: string, leastLength: number): boolean {
  if (STOCK_WORDS.has(letters)) return false;
  return /[^a-z]/.test(letters)
    ? letters.length >= 2
    : letters.length >= leastLength && /[aeiouy]/.test(letters);
}

/** `run` is letters and digits with no separator. */
function hasWord(run: string): boolean {
  const folded = fold(run);
  if (ABBREVIATIONS.test(folded)) return true;
  if (/^[a-f\d]+$/.test(folded) && /\d/.test(folded)) return false;
  const parts = fold(run.replace(/([a-z])([A-Z])/g, '$1 $2')).split(/[\d ]+/);
  // In a random code, letters, digits and case change all the time, and short words turn up by chance.
  const leastLength = parts.length > 3 ? 6 : /\d/.test(run) ? 4 : 3;
  return !STOCK_WORDS.has(folded) && parts.some((letters) => isWord(letters, leastLength));
}

const UUID = /[a-f\d]{8}(-[a-f\d]{4}){3}-[a-f\d]{12}/gi;

/** False for "DOC-20260312-WA0007", "e20927ce" and "Untitled (2)". `name` has no extension. */
export const isMeaningfulName = (name: string) =>
  name
    .replace(UUID, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .some(hasWord);
