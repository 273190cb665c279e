import { normalizeEncoding } from '@exodus/bytes/encoding.js';

export const WESTERN = 'windows-1252';

/** Code pages whose encoding is not called "windows-" and their number. */
const NAMED_CODE_PAGES: Record<number, string> = {
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  10000: 'macintosh',
  10007: 'x-mac-cyrillic',
  32768: 'macintosh',
  65001: 'utf-8',
};

const CODE_PAGE_OF_CHARACTER_SET: Record<number, number> = {
  128: 932,
  129: 949,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
};

export const encodingOfCodePage = (codePage: number) =>
  NAMED_CODE_PAGES[codePage] ?? normalizeEncoding(`windows-${codePage}`) ?? WESTERN;

/** Accounting programs leave out the code page, and only their fonts say what script the text is in. */
export function encodingOfFont(characterSet: number | undefined): string | undefined {
  const codePage = CODE_PAGE_OF_CHARACTER_SET[characterSet ?? 0];
  return codePage ? encodingOfCodePage(codePage) : undefined;
}
