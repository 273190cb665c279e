import { extractText } from '@/lib/extract/extract-text';
import type { Extraction, ExtractOptions } from '@/lib/extract/extraction';
import { fileSource } from '@/lib/files/file-system';
import { nameOf } from '@/lib/files/paths';
import { formatToOpen } from '@/lib/formats/detect';
import { regionOf } from '@/lib/formats/excel/region';
import { FORMATS } from '@/lib/formats/format';
import { missingFile, refused } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';

import { fileSystem } from './file-system';
import { openSourceForRendering } from './pdf-engine';

const regionFor = memoize(regionOf);

/** `extractText` for a file on the phone, with the reader chosen by its content. */
export async function* extractFileText(path: string, options: ExtractOptions): Extraction {
  const info = await fileSystem.stat(path);
  if (!info) throw missingFile();
  if (info.isFolder) throw refused('This is a folder, not a file.');
  const source = fileSource(fileSystem, path, info.sizeBytes);
  const format = await formatToOpen(source, nameOf(path));
  const region = FORMATS[format].category === 'excel' ? (options.region ?? regionFor(undefined)) : undefined;
  yield* extractText(source, format, { ...options, region, openPdf: openSourceForRendering });
}
