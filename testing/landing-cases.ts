import fs from 'node:fs';

import { ALL_FORMATS } from '@/lib/formats/format';

import { publicDocuments } from './public-documents';

/**
 * Public documents under names that say nothing, each with its last phrase. One of each format, or all with
 * ALL_PUBLIC_DOCUMENTS=1, which takes minutes.
 */
export function landingCases() {
  const searchable = (format: string) =>
    publicDocuments(format).filter(
      ({ opens, password, phrases }) => opens && !password && (phrases as string[]).length,
    );
  return ALL_FORMATS.flatMap((format) =>
    searchable(format).slice(0, process.env.ALL_PUBLIC_DOCUMENTS ? undefined : 1),
  ).map(({ file, ext, path, phrases }) => ({
    file,
    // With no digit, since some phrases are numbers.
    name: `qzvkw.${ext}`,
    bytes: fs.readFileSync(path),
    phrase: (phrases as string[]).at(-1)!,
  }));
}
