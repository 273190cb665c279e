import { dateFromSerial, dateToSerial, tokenize } from 'numfmt';

// What a format's locale tag asks for and numfmt leaves out: years counted by era, and a script's own digits.
// The tag is [$-ddccllll] in hexadecimal: digits, calendar and language.

interface Era {
  /** As "g", "gg" and "ggg" show it. */
  names: string[];
  start: [year: number, month: number, day: number];
}

const JAPANESE_ERAS: Era[] = [
  { names: ['R', '令', '令和'], start: [2019, 5, 1] },
  { names: ['H', '平', '平成'], start: [1989, 1, 8] },
  { names: ['S', '昭', '昭和'], start: [1926, 12, 25] },
  { names: ['T', '大', '大正'], start: [1912, 7, 30] },
  { names: ['M', '明', '明治'], start: [1868, 9, 8] },
];
const TAIWANESE_ERAS: Era[] = [{ names: ['民國', '民國', '中華民國'], start: [1912, 1, 1] }];

const JAPANESE = /\[\$-([\dA-F]*411\]|ja-JP)/i;
const TAIWANESE = /\[\$-([\dA-F]*404\]|zh-TW)/i;
const BUDDHIST = /\[\$-([\dA-F]{0,2}0?7[\dA-F]{4}|[\w-]+,[\dA-F]{0,2}0?7)\]/i;
const DIGITS = /\[\$[^\]-]*-(?:([\dA-F]{1,2})[\dA-F]{6}|[\w-]+,([\dA-F]{1,2})[\dA-F]{2})\]/i;

/** The zero of each script, from number 2 on: Arabic, Persian, then those of India, Thai, Lao and so on. */
const ZEROS = '٠۰०০੦૦୦௦౦೦൦๐໐༠၀';

/** For a date format, a function that gives the format for one day, with its era and year written out. */
export function inOwnCalendar(code: string): (serial: number) => string {
  const tokens = tokenize(code);
  const rewritten = (change: (field: string) => string | undefined) =>
    tokens.map(({ type, raw }) => (type === 'DATETIME' && change(raw.toLowerCase())) || raw).join('');

  if (BUDDHIST.test(code)) {
    const buddhist = rewritten((field) => field.replace(/y/g, 'b'));
    return () => buddhist;
  }
  const eras = JAPANESE.test(code) ? JAPANESE_ERAS : TAIWANESE.test(code) ? TAIWANESE_ERAS : [];
  return (serial) => {
    const era = eras.find(({ start }) => serial >= (dateToSerial(start) ?? 0));
    if (!era) return code;
    const year = String(dateFromSerial(serial)[0]! - era.start[0] + 1);
    return rewritten((field) => {
      if (field[0] === 'g') return `"${era.names[Math.min(field.length, 3) - 1]}"`;
      if (field[0] !== 'e') return undefined;
      return `"${year === '1' && code.includes('gannen') ? '元' : year.padStart(Math.min(field.length, 2), '0')}"`;
    });
  };
}

/** A function that writes a formatted number's digits in the script that its format asks for. */
export function inOwnDigits(code: string): (text: string) => string {
  const [, inNumber, afterName] = DIGITS.exec(code) ?? [];
  const zero = ZEROS[parseInt(inNumber ?? afterName ?? '0', 16) - 2]?.charCodeAt(0);
  return (text) => (zero ? text.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit))) : text);
}
