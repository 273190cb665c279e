import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { streamXml } from '@/lib/formats/ooxml/stream-xml';
import { child, children, parseXml, textOf, type XmlElement } from '@/lib/formats/ooxml/xml';
import { damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

/** Excel writes control characters as "_x000D_". Every line ending becomes "\n". */
export function unescapeText(text: string): string {
  if (!/_x|\r/.test(text)) return text;
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(/\r\n?/g, '\n');
}

/** A string item's text, without the phonetic hints of Japanese files. */
export function itemText(item: XmlElement | undefined): string {
  const runs = children(item, 'r').map((run) => textOf(child(run, 't')));
  return unescapeText(textOf(child(item, 't')) + runs.join(''));
}

/** The first form is nearly every item, and needs no XML parser. */
const ITEM = /<si><t(?: xml:space="preserve")?>([^<&]*)<\/t><\/si>|<si(?:\s[^<>]*|\/)?>/g;

/** The whole element whose opening tag `pattern` has just found. Moves the pattern past it. */
export function elementAt(opening: RegExpExecArray, name: string, pattern: RegExp): XmlElement {
  if (!opening[0].endsWith('/>')) {
    const closing = opening.input.indexOf(`</${name}>`, pattern.lastIndex);
    if (closing < 0) throw damagedFile();
    pattern.lastIndex = closing + name.length + 3;
  }
  return parseXml(opening.input.slice(opening.index, pattern.lastIndex));
}

export async function readSharedStrings(file: OfficePackage, part: string, work: Work): Promise<string[]> {
  const strings: string[] = [];
  await streamXml(file, part, { names: [], lists: { sst: 'si' } }, work, {
    addItems(xml) {
      ITEM.lastIndex = 0;
      for (let found = ITEM.exec(xml); found; found = ITEM.exec(xml)) {
        const plain = found[1];
        strings.push(plain === undefined ? itemText(elementAt(found, 'si', ITEM)) : unescapeText(plain));
      }
    },
  });
  return strings;
}
