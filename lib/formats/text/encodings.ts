/**
 * The encodings that the app reads, by their decoder's label, in the order of the menu.
 * `detectedAs` holds the detector's names for each.
 */
export const ENCODINGS = {
  'utf-8': { name: 'UTF-8', script: 'Unicode', detectedAs: ['utf-8', 'utf-8-sig', 'ascii'] },
  'utf-16le': { name: 'UTF-16 LE', script: 'Unicode', detectedAs: ['utf-16-le', 'utf-16'] },
  'utf-16be': { name: 'UTF-16 BE', script: 'Unicode', detectedAs: ['utf-16-be'] },
  'utf-32-le': { name: 'UTF-32 LE', script: 'Unicode', detectedAs: ['utf-32-le', 'utf-32'] },
  'utf-32-be': { name: 'UTF-32 BE', script: 'Unicode', detectedAs: ['utf-32-be'] },
  'windows-1252': { name: 'Windows-1252', script: 'Western', detectedAs: ['cp1252', 'iso8859-1'] },
  'iso-8859-15': { name: 'ISO-8859-15', script: 'Western', detectedAs: ['iso8859-15'] },
  // Not detected: it would win over Windows-1252, which is far more common, on one currency sign.
  macintosh: { name: 'Mac Roman', script: 'Western', detectedAs: [] },
  'windows-1256': { name: 'Windows-1256', script: 'Arabic', detectedAs: ['cp1256'] },
  'iso-8859-6': { name: 'ISO-8859-6', script: 'Arabic', detectedAs: ['iso8859-6'] },
  'windows-1257': { name: 'Windows-1257', script: 'Baltic', detectedAs: ['cp1257'] },
  'iso-8859-13': { name: 'ISO-8859-13', script: 'Baltic', detectedAs: ['iso8859-13'] },
  'windows-1250': { name: 'Windows-1250', script: 'Central European', detectedAs: ['cp1250'] },
  'iso-8859-2': { name: 'ISO-8859-2', script: 'Central European', detectedAs: ['iso8859-2'] },
  gb18030: { name: 'GB18030', script: 'Chinese', detectedAs: ['gb18030'] },
  big5: { name: 'Big5', script: 'Chinese', detectedAs: ['big5hkscs'] },
  'windows-1251': { name: 'Windows-1251', script: 'Cyrillic', detectedAs: ['cp1251'] },
  'koi8-r': { name: 'KOI8-R', script: 'Cyrillic', detectedAs: ['koi8-r'] },
  'koi8-u': { name: 'KOI8-U', script: 'Cyrillic', detectedAs: ['koi8-u'] },
  'iso-8859-5': { name: 'ISO-8859-5', script: 'Cyrillic', detectedAs: ['iso8859-5'] },
  ibm866: { name: 'IBM866', script: 'Cyrillic', detectedAs: ['cp866'] },
  'x-mac-cyrillic': { name: 'Mac Cyrillic', script: 'Cyrillic', detectedAs: ['mac-cyrillic'] },
  'windows-1253': { name: 'Windows-1253', script: 'Greek', detectedAs: ['cp1253'] },
  'iso-8859-7': { name: 'ISO-8859-7', script: 'Greek', detectedAs: ['iso8859-7'] },
  'windows-1255': { name: 'Windows-1255', script: 'Hebrew', detectedAs: ['cp1255', 'iso8859-8'] },
  shift_jis: { name: 'Shift JIS', script: 'Japanese', detectedAs: ['cp932', 'shift_jis_2004'] },
  'euc-jp': { name: 'EUC-JP', script: 'Japanese', detectedAs: ['euc_jis_2004'] },
  'iso-2022-jp': { name: 'ISO-2022-JP', script: 'Japanese', detectedAs: ['iso2022_jp_2'] },
  'euc-kr': { name: 'EUC-KR', script: 'Korean', detectedAs: ['cp949', 'euc_kr'] },
  'windows-874': { name: 'Windows-874', script: 'Thai', detectedAs: ['cp874', 'tis-620'] },
  'windows-1254': { name: 'Windows-1254', script: 'Turkish', detectedAs: ['cp1254', 'iso8859-9'] },
  'windows-1258': { name: 'Windows-1258', script: 'Vietnamese', detectedAs: ['cp1258'] },
} as const;

export type Encoding = keyof typeof ENCODINGS;

export const ALL_ENCODINGS = Object.keys(ENCODINGS) as Encoding[];

export const isEncoding = (name: unknown): name is Encoding => ALL_ENCODINGS.includes(name as Encoding);
