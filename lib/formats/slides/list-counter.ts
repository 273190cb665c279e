import { formatNumber } from '@/lib/formats/typography/list-numbering';

/** By the start of a scheme's name, such as `romanUcParenR`. */
const NUMBER_FORMATS = Object.entries({
  alphaLc: 'lowerLetter',
  alphaUc: 'upperLetter',
  romanLc: 'lowerRoman',
  romanUc: 'upperRoman',
  circleNum: 'decimalEnclosedCircle',
  arabicDb: 'decimalFullWidth',
  arabic1: 'arabicAlpha',
  arabic2: 'arabicAbjad',
  ea1: 'chineseCounting',
  hebrew2: 'hebrew2',
  hindiNum: 'hindiNumbers',
  thaiNum: 'thaiNumbers',
});

function numberMarker(value: number, scheme: string): string {
  const number = formatNumber(
    value,
    NUMBER_FORMATS.find(([start]) => scheme.startsWith(start))?.[1] ?? 'decimal',
  );
  if (scheme.endsWith('ParenBoth')) return `(${number})`;
  if (scheme.endsWith('ParenR')) return `${number})`;
  return scheme.endsWith('Period') ? `${number}.` : number;
}

/** Counts the items of one text box. A list goes on past deeper items, and anything else ends it. */
export class ListCounter {
  private readonly lists: { scheme: string; start: number; count: number }[] = [];

  next(level: number, scheme: string, start: number): string {
    this.end(level + 1);
    const list = this.lists[level];
    const count = list?.scheme === scheme && list.start === start ? list.count + 1 : 0;
    this.lists[level] = { scheme, start, count };
    return numberMarker(start + count, scheme);
  }

  end(level: number): void {
    this.lists.splice(level);
  }
}
