import { CannotOpenError } from '@/lib/utils/errors';

import { FORMATS, isFormat, type Category, type Format } from './format';

const KINDS: Record<Category, string> = {
  pdf: 'a PDF',
  word: 'a Word file',
  excel: 'an Excel file',
  ppt: 'a PowerPoint file',
  text: 'plain text',
};

const OTHER_CONTENT = {
  empty: 'It is empty. Its download or copy may have failed.',
  html: 'It is a web page, not a document. A download may have saved a sign-in or error page.',
  xml: 'It is an XML file under another name.',
  rtf: 'It is a Rich Text (RTF) file under another name.',
  image: 'It is a picture under another name.',
  zip: 'It is a ZIP archive under another name, or it is incomplete.',
  opendocument: 'It is an OpenDocument file under another name.',
  obsolete: 'It is in an Office format from before 1997.',
  encrypted: 'It is a password-protected Office file under another name.',
  /** In an Office container that does not show its kind. */
  office: 'It is an Office file under another name.',
  unknown: 'Its content does not match its name. It may be damaged.',
};

/** For readers that find out only past the first bytes. */
export const obsoleteFile = () => new CannotOpenError(OTHER_CONTENT.obsolete);
export const webPage = () => new CannotOpenError(OTHER_CONTENT.html);

/** What a file's first bytes say that it is. */
export type Content = Format | keyof typeof OTHER_CONTENT;

export const ALL_CONTENTS = [...Object.keys(FORMATS), ...Object.keys(OTHER_CONTENT)] as Content[];

/** Text has no signature, so a .txt is wrong only if it has the signature of something else. */
const READABLE_AS_TEXT = new Set<Content>(['txt', 'empty', 'html', 'xml', 'rtf', 'unknown']);
const ANY_OFFICE = new Set<Content>(['encrypted', 'office']);

/** Why a file with this extension and content can't be opened, or null if no cause is known. */
export function mismatch(extension: Format, content: Content): string | null {
  const { category } = FORMATS[extension];
  if (category === 'text' ? READABLE_AS_TEXT.has(content) : category !== 'pdf' && ANY_OFFICE.has(content))
    return null;
  if (!isFormat(content)) return OTHER_CONTENT[content];
  const real = FORMATS[content].category;
  return real === category ? null : `It is ${KINDS[real]} under another name.`;
}
