import { child, children, textOf, type XmlElement } from '@/lib/formats/ooxml/xml';

import { childValue } from './properties';

const grouped = (text: string) => (/^([\p{L}\d.]+|.|\([^()]*\))$/u.test(text) ? text : `(${text})`);

/** An equation on one line, as it would be typed: `(a+b)/2`, `x^2`, `√(x+1)`. */
export function mathText(element: XmlElement | undefined): string {
  if (!element) return '';
  const part = (name: string) => mathText(child(element, name));
  const script = (sign: string, name: string) => {
    const text = part(name);
    return text && sign + grouped(text);
  };
  const setting = (name: string) => childValue(child(element, `${element.tagName}Pr`), name);
  const each = (name: string, separator: string) => children(element, name).map(mathText).join(separator);

  switch (element.tagName) {
    case 't':
      return textOf(element);
    case 'del':
      return '';
    case 'f':
      return `${grouped(part('num'))}${setting('type') === 'noBar' ? '¦' : '/'}${grouped(part('den'))}`;
    case 'sSup':
    case 'sSub':
    case 'sSubSup':
      return part('e') + script('_', 'sub') + script('^', 'sup');
    case 'rad':
      return `${script('^', 'deg')}√${grouped(part('e'))}`;
    case 'nary':
      return `${setting('chr') ?? '∫'}${script('_', 'sub')}${script('^', 'sup')} ${part('e')}`;
    case 'd':
      return `${setting('begChr') ?? '('}${each('e', setting('sepChr') ?? '|')}${setting('endChr') ?? ')'}`;
    case 'func':
      return `${part('fName')} ${part('e')}`;
    case 'limLow':
      return part('e') + script('_', 'lim');
    case 'limUpp':
      return part('e') + script('^', 'lim');
    case 'acc':
      return part('e') + (setting('chr') ?? '\u0302');
    case 'eqArr':
      return each('e', '; ');
    case 'm':
      return each('mr', '; ');
    case 'mr':
      return each('e', ', ');
    default:
      return children(element).map(mathText).join('');
  }
}
