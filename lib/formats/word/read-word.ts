import type { Format } from '@/lib/formats/format';
import { type OfficeFile, OfficePackage, packageOf } from '@/lib/formats/ooxml/package';
import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { readDoc } from './doc/read-doc';
import { readDocx } from './docx/read-docx';
import type { WordDocument } from './model';
import { Preview } from './preview';

/** `onPreview` is given the start of a long document while the rest is still being read. */
export function readWord(
  file: OfficeFile,
  format: Format,
  work: Work,
  onPreview?: (start: WordDocument) => void,
): Promise<WordDocument> {
  const preview = new Preview(onPreview);
  return parsing(() =>
    file instanceof OfficePackage || format !== 'doc'
      ? readDocx(packageOf(file), work, preview)
      : readDoc(file, work, preview),
  );
}
