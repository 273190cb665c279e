import { fromBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

/** The names of the characters from U+00A0 on, in order. */
const LATIN_ENTITIES = `nbsp iexcl cent pound curren yen brvbar sect uml copy ordf laquo not shy reg macr deg plusmn sup2
  sup3 acute micro para middot cedil sup1 ordm raquo frac14 frac12 frac34 iquest Agrave Aacute Acirc Atilde Auml Aring
  AElig Ccedil Egrave Eacute Ecirc Euml Igrave Iacute Icirc Iuml ETH Ntilde Ograve Oacute Ocirc Otilde Ouml times Oslash
  Ugrave Uacute Ucirc Uuml Yacute THORN szlig agrave aacute acirc atilde auml aring aelig ccedil egrave eacute ecirc euml
  igrave iacute icirc iuml eth ntilde ograve oacute ocirc otilde ouml divide oslash ugrave uacute ucirc uuml yacute thorn
  yuml`;
const OTHER_ENTITIES = `amp& lt< gt> quot" apos' ndash– mdash— lsquo‘ rsquo’ ldquo“ rdquo” bull• hellip… euro€ trade™`;
const ENTITIES = new Map([
  ...LATIN_ENTITIES.split(/\s+/).map((name, index) => [name, String.fromCharCode(0xa0 + index)] as const),
  ...OTHER_ENTITIES.split(' ').map((entry) => [entry.slice(0, -1), entry.slice(-1)] as const),
]);

const characterOf = (entity: string, name: string) =>
  name[0] === '#'
    ? String.fromCodePoint(Math.min(Number(`0${name.slice(1)}`) || 32, 0x10ffff))
    : (ENTITIES.get(name) ?? entity);

function htmlLines(html: string): string[] {
  return html
    .replace(/<!--[^]*?(-->|$)|<(head|script|style)\b[^]*?(<\/\2>|$)/gi, '')
    .replace(/\s+/g, ' ')
    .replace(/<\/t[dh]>/gi, '\t')
    .replace(/<li\b[^<>]*>/gi, '\n• ')
    .replace(/<img\b[^<>]*>/gi, '[Picture]')
    .replace(/<\/?(p|div|br|h\d|tr|table|[uod]l|d[dt]|blockquote|pre|section)\b[^<>]*>/gi, '\n')
    .replace(/<[^<>]*>/g, '')
    .split('\n')
    .map((line) => line.trim().replace(/&(#?\w+);/g, characterOf));
}

/** The page inside a web archive, which is laid out like an e-mail. */
function archivedPage(archive: string): Uint8Array | undefined {
  const boundary = /boundary="?([^"\r\n;]+)/i.exec(archive)?.[1];
  for (const part of boundary ? archive.split(`--${boundary}`) : [archive]) {
    const [, head = '', body = ''] = /^\s*([^]*?)\r?\n\r?\n([^]*)/.exec(part) ?? [];
    if (!/content-type:\s*text\/html/i.test(head)) continue;
    if (/base64/i.test(head)) return fromBase64(body.replace(/\s/g, ''));
    if (!/quoted-printable/i.test(head)) return latin1fromString(body);
    return latin1fromString(
      body.replace(/=(?:\r?\n|([\dA-F]{2}))/g, (_, hex?: string) =>
        hex ? String.fromCharCode(parseInt(hex, 16)) : '',
      ),
    );
  }
  return undefined;
}

/**
 * Report generators put a web page or plain text into a DOCX and leave Word to import it. This gives its
 * lines, or undefined for another kind of content.
 */
export function importedLines(part: string, bytes: Uint8Array): string[] | undefined {
  if (/\.txt$/i.test(part)) return legacyHookDecode(bytes).split(/\r\n?|\n/);
  const start = latin1toString(bytes.subarray(0, 512));
  const isArchive = /^mime-version:/im.test(start);
  if (!isArchive && !/\.x?html?$/i.test(part) && !/<(html|body|p|div)\b/i.test(start)) return undefined;
  const page = isArchive ? archivedPage(latin1toString(bytes)) : bytes;
  return page && htmlLines(legacyHookDecode(page));
}
