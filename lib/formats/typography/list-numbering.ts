const ROMAN = Object.entries({
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
});
const LATIN = 'abcdefghijklmnopqrstuvwxyz';
const RUSSIAN = 'абвгдежзиклмнопрстуфхцчшщыэюя';
const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const IRREGULAR_ORDINALS: Record<string, string> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};
const HAN_DIGITS = '〇一二三四五六七八九';

function roman(value: number): string {
  let text = '';
  for (const [letters, worth] of ROMAN) for (; value >= worth; value -= worth) text += letters;
  return text;
}

/** Word goes on from "z" with "aa", "bb", "cc". */
const lettered = (alphabet: string) => (value: number) =>
  alphabet[(value - 1) % alphabet.length]!.repeat(Math.ceil(value / alphabet.length));

const inDigits = (digits: string) => (value: number) => `${value}`.replace(/\d/g, (digit) => digits[+digit]!);

function words(value: number): string {
  if (value >= 100) return `${value}`;
  return UNITS[value] ?? TENS[Math.floor(value / 10) - 2] + (value % 10 ? `-${UNITS[value % 10]}` : '');
}

const ordinal = (value: number) =>
  value + ((Math.floor(value / 10) % 10 !== 1 && ['', 'st', 'nd', 'rd'][value % 10]) || 'th');

const ordinalWords = (value: number) =>
  value >= 100
    ? ordinal(value)
    : words(value).replace(/[a-z]+$/, (last) => IRREGULAR_ORDINALS[last] ?? `${last.replace(/y$/, 'ie')}th`);

function hanCounting(value: number): string {
  if (value < 10 || value >= 100) return inDigits(HAN_DIGITS)(value);
  return `${value >= 20 ? HAN_DIGITS[Math.floor(value / 10)] : ''}十${value % 10 ? HAN_DIGITS[value % 10] : ''}`;
}

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const FORMATS = new Map<string, (value: number) => string>(
  Object.entries({
    upperRoman: roman,
    lowerRoman: (value: number) => roman(value).toLowerCase(),
    upperLetter: lettered(LATIN.toUpperCase()),
    lowerLetter: lettered(LATIN),
    russianUpper: lettered(RUSSIAN.toUpperCase()),
    russianLower: lettered(RUSSIAN),
    ordinal,
    cardinalText: (value: number) => capitalised(words(value)),
    ordinalText: (value: number) => capitalised(ordinalWords(value)),
    decimalZero: (value: number) => `${value}`.padStart(2, '0'),
    decimalFullWidth: inDigits('０１２３４５６７８９'),
    decimalEnclosedCircle: (value: number) =>
      value <= 20 ? String.fromCharCode(0x245f + value) : `${value}`,
    chicago: lettered('*†‡§'),
    chineseCounting: hanCounting,
    chineseCountingThousand: hanCounting,
    japaneseCounting: hanCounting,
    taiwaneseCountingThousand: hanCounting,
    ideographDigital: inDigits(HAN_DIGITS),
    ideographTraditional: lettered('甲乙丙丁戊己庚辛壬癸'),
    aiueoFullWidth: lettered(
      'アイウエオカキクケコサシスセソタチツテトナニヌネノハヒフヘホマミムメモヤユヨラリルレロワヲン',
    ),
    ganada: lettered('가나다라마바사아자차카타파하'),
    hebrew2: lettered('אבגדהוזחטיכלמנסעפצקרשת'),
    arabicAlpha: lettered('أبتثجحخدذرزسشصضطظعغفقكلمنهوي'),
    arabicAbjad: lettered('أبجدهوزحطيكلمنسعفصقرشتثخذضظغ'),
    hindiNumbers: inDigits('०१२३४५६७८९'),
    thaiNumbers: inDigits('๐๑๒๓๔๕๖๗๘๙'),
  }),
);

/** `format` is a name from DOCX. An unknown one, and a value that it has no signs for, gives digits. */
export function formatNumber(value: number, format: string): string {
  if (format === 'none' || format === 'bullet') return '';
  return (value >= 1 && value < 4000 && FORMATS.get(format)?.(value)) || `${value}`;
}
