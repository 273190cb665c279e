import { extensionOf, nameOf } from '@/lib/files/paths';
import { mismatch, type Content } from '@/lib/formats/content';
import { FORMATS, isFormat, type Category, type Format } from '@/lib/formats/format';

import { fold } from './fold';
import { firstBit, initialBits, letterBits, withoutSeparators } from './letters';

export interface FoundFile {
  readonly path: string;
  readonly sizeBytes: number;
  readonly modifiedAt: number;
}

export interface StoredDocument extends FoundFile {
  /** Null until the file's first bytes have been read. */
  readonly content: Content | null;
  /** The generation of the scan that found this version, or 0 if it may have been there all along. */
  readonly foundIn: number;
  /** When a scan saw it arrive. 0 for what was there before the first scan, and for what the app wrote. */
  readonly addedAt?: number;
  /** Why a viewer could not open this version. */
  readonly openError?: string;
}

/** A file in the index, with what sorting and searching need worked out once. */
export interface IndexedDocument extends StoredDocument {
  readonly addedAt: number;
  readonly name: string;
  readonly ext: Format;
  readonly category: Category;
  readonly folded: string;
  /** The folded name without separators. */
  readonly compactName: string;
  readonly sortKey: string;
  readonly letters: number;
  readonly initials: number;
  readonly first: number;
}

export const isDocumentName = (name: string) => isFormat(extensionOf(name));

/** A number's length goes before its digits, so that comparing keys as text compares numbers of any length. */
const numberKey = (_: string, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`;

/** `stored.path` must end in one of the eight extensions. */
export function toDocument({
  path,
  sizeBytes,
  modifiedAt,
  content,
  foundIn,
  addedAt = 0,
  openError,
}: StoredDocument): IndexedDocument {
  const name = nameOf(path);
  const ext = extensionOf(name) as Format;
  const folded = fold(name);
  return {
    path,
    sizeBytes,
    modifiedAt,
    content,
    foundIn,
    addedAt,
    openError,
    name,
    ext,
    category: FORMATS[ext].category,
    folded,
    compactName: withoutSeparators(folded),
    sortKey: folded.slice(0, -ext.length - 1).replace(/0*(\d+)/g, numberKey),
    letters: letterBits(folded),
    initials: initialBits(folded),
    first: firstBit(folded),
  };
}

export const isSameVersion = (a: FoundFile, b: FoundFile) =>
  a.sizeBytes === b.sizeBytes && a.modifiedAt === b.modifiedAt;

/** Why the file can't be opened, as far as the index knows. */
export const problemOf = ({
  ext,
  content,
  openError,
}: Pick<IndexedDocument, 'ext' | 'content' | 'openError'>) =>
  (content && mismatch(ext, content)) ?? openError ?? null;
