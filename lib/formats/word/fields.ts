import { unicodeText } from '@/lib/formats/typography/symbols';

import type { Run } from './model';

/** What a field adds to the runs of its result. */
export type FieldTraits = Pick<Run, 'field' | 'fieldFormat' | 'link'>;

interface Field {
  code: string;
  hasResult: boolean;
  value?: string;
  traits?: FieldTraits;
}

const NUMBER_FORMATS = new Map([
  ['roman', 'lowerRoman'],
  ['Roman', 'upperRoman'],
  ['alphabetic', 'lowerLetter'],
  ['Alphabetic', 'upperLetter'],
  ['arabic', 'decimal'],
  ['Arabic', 'decimal'],
]);

/** The fields that the text has reached. Each has a code, which is not shown, and then a stored result. */
export class Fields {
  private readonly open: Field[] = [];
  private inCodes = 0;

  get isInCode(): boolean {
    return this.inCodes > 0;
  }

  get traits(): FieldTraits | undefined {
    return this.open.length > 0 ? this.open[this.open.length - 1]!.traits : undefined;
  }

  begin(): void {
    this.open.push({ code: '', hasResult: false });
    this.inCodes++;
  }

  addCode(text: string): void {
    const field = this.open[this.open.length - 1];
    if (field && !field.hasResult) field.code += text;
  }

  /** For a form field, whose state is kept apart from its text. */
  setValue(value: string): void {
    const field = this.open[this.open.length - 1];
    if (field) field.value = value;
  }

  separate(): void {
    const field = this.open[this.open.length - 1];
    if (!field || field.hasResult) return;
    field.hasResult = true;
    field.traits = traitsOf(field.code) ?? this.open[this.open.length - 2]?.traits;
    this.inCodes--;
  }

  /** So that a field which a file forgets to end can't hide all that follows it. */
  endCodes(): void {
    if (this.inCodes > 0) for (const field of this.open) field.hasResult = true;
    this.inCodes = 0;
  }

  /** Returns what Word shows for a field that stores no result, if it shows anything. */
  end(): { text: string; traits?: FieldTraits } | undefined {
    const field = this.open.pop();
    if (!field) return undefined;
    if (!field.hasResult) this.inCodes--;
    if (field.value) return { text: field.value };
    if (field.hasResult) return undefined;
    const traits = traitsOf(field.code);
    return traits?.field ? { text: '1', traits } : { text: textInCode(field.code) };
  }
}

/** Three kinds of field carry what they show in their code. */
function textInCode(code: string): string {
  const [, name, rest = ''] = /^\s*(\w+)\s+(.*)/.exec(code) ?? [];
  if (name === 'MACROBUTTON') return rest.replace(/^\S+\s*/, '');
  if (name === 'SYMBOL') {
    const sign = Number(rest.split(' ')[0]);
    return sign >= 0x20 ? unicodeText(String.fromCharCode(sign), /\\f\s+"([^"]*)"/.exec(rest)?.[1]) : '';
  }
  if (name !== 'EQ') return '';
  const wordUnderReading = /\\s\\up ?\d+\([^()]*\)[,;]([^()]*)\)/.exec(rest)?.[1];
  return (
    wordUnderReading ??
    rest.replace(/\\f\(([^(),;]*)[,;]([^()]*)\)/gi, '$1/$2').replace(/\\[a-z]+ ?\d*/gi, '')
  );
}

export const linkTo = (address: string, anchor: string | undefined) =>
  anchor ? `${address}#${anchor}` : address;

function hyperlinkOf(parameters: string): FieldTraits | undefined {
  let address: string | undefined;
  let anchor: string | undefined;
  for (const [, flag, quoted, bare] of parameters.matchAll(/\\[hmn]|(?:\\(\S)\s*)?(?:"([^"]*)"|(\S+))/g)) {
    if (flag === 'l') anchor = quoted ?? bare;
    else if (!flag) address ??= quoted ?? bare;
  }
  return address || anchor ? { link: linkTo(address?.replace(/\\\\/g, '\\') ?? '', anchor) } : undefined;
}

export function traitsOf(code: string): FieldTraits | undefined {
  const [, word = '', parameters = ''] = /^\s*(\w+)([^]*)/.exec(code) ?? [];
  const name = word.toUpperCase();
  if (name === 'HYPERLINK') return hyperlinkOf(parameters);
  // A cross-reference with this switch is a link to its bookmark.
  if (/^(PAGE|NOTE)?REF$/.test(name) && /\\h\b/.test(parameters))
    return { link: linkTo('', /\S+/.exec(parameters)![0]) };
  if (name !== 'PAGE' && name !== 'NUMPAGES') return undefined;
  // The case of a switch's first letter is the case of the number.
  const format = /\\\*\s*(roman|alphabetic|arabic)\b/i.exec(parameters)?.[1] ?? '';
  return {
    field: name === 'PAGE' ? 'page' : 'pages',
    fieldFormat: NUMBER_FORMATS.get(format.charAt(0) + format.slice(1).toLowerCase()),
  };
}
