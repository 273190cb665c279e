import { unicodeText } from '@/lib/formats/typography/symbols';

import type { Run } from './model';

interface Field {
  code: string;
  hasResult: boolean;
  value?: string;
}

/** The fields that the text has reached. Each has a code, which is not shown, and then a stored result. */
export class Fields {
  private readonly open: Field[] = [];
  private inCodes = 0;

  get isInCode(): boolean {
    return this.inCodes > 0;
  }

  get pageField(): Run['field'] {
    return this.open.length > 0 ? pageFieldOf(this.open[this.open.length - 1]!.code) : undefined;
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
    this.inCodes--;
  }

  /** So that a field which a file forgets to end can't hide all that follows it. */
  endCodes(): void {
    if (this.inCodes > 0) for (const field of this.open) field.hasResult = true;
    this.inCodes = 0;
  }

  /** Returns what Word shows for a field that stores no result, if it shows anything. */
  end(): Pick<Run, 'text' | 'field'> | undefined {
    const field = this.open.pop();
    if (!field) return undefined;
    if (!field.hasResult) this.inCodes--;
    if (field.value) return { text: field.value };
    if (field.hasResult) return undefined;
    const pageField = pageFieldOf(field.code);
    if (pageField) return { text: '1', field: pageField };
    return { text: textInCode(field.code) };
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

export function pageFieldOf(code: string): Run['field'] {
  const name = /^\s*(PAGE|NUMPAGES)\b/i.exec(code)?.[1];
  return name ? (name.length === 4 ? 'page' : 'pages') : undefined;
}
