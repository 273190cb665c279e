import type { ByteSource } from '@/lib/files/file-system';
import type { Format } from '@/lib/formats/format';
import { isCompoundFile, openCompoundFile } from '@/lib/formats/ole/compound-file';
import { summaryProperties } from '@/lib/formats/ole/summary';
import { type OfficeFile, OfficePackage } from '@/lib/formats/ooxml/package';
import { packageProperties } from '@/lib/formats/ooxml/properties';
import { readRange } from '@/lib/formats/ranges';
import { isKind } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { DocumentProperties } from './extraction';

const ZIPPED: Format[] = ['docx', 'xlsx', 'pptx'];
const UNSTATED: DocumentProperties = { title: null, pageCount: null };

export const loadOfficeFile = (source: ByteSource, format: Format, work: Work): Promise<OfficeFile> =>
  ZIPPED.includes(format)
    ? OfficePackage.withoutMedia(source, work)
    : readRange(source, 0, source.sizeBytes, work);

export function statedProperties(file: OfficeFile): DocumentProperties {
  try {
    if (file instanceof OfficePackage) return packageProperties(file);
    return isCompoundFile(file) ? summaryProperties(openCompoundFile(file)) : UNSTATED;
  } catch (error) {
    // The viewer opens a file whose properties are damaged, so its text counts too.
    if (isKind(error, 'cannot-open')) return UNSTATED;
    throw error;
  }
}
