import type { Format } from '@/lib/formats/format';
import { type OfficeFile, OfficePackage, packageOf } from '@/lib/formats/ooxml/package';
import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { readDoc } from './doc/read-doc';
import { readDocx } from './docx/read-docx';
import type { WordDocument } from './model';
import { Opening } from './opening';

/** `onOpening` is given the start of a long document while the rest is still being read. */
export function readWord(
  file: OfficeFile,
  format: Format,
  work: Work,
  onOpening?: (start: WordDocument) => void,
): Promise<WordDocument> {
  const opening = new Opening(onOpening);
  return parsing(() =>
    file instanceof OfficePackage || format !== 'doc'
      ? readDocx(packageOf(file), work, opening)
      : readDoc(file, work, opening),
  );
}
