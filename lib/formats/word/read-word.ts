import { markupOf } from '@/lib/formats/exports/markup';
import type { Format } from '@/lib/formats/format';
import { type OfficeFile, OfficePackage, packageOf } from '@/lib/formats/ooxml/package';
import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { readDoc } from './doc/read-doc';
import { readDocx } from './docx/read-docx';
import type { WordDocument } from './model';
import { Preview } from './preview';

/**
 * A `doc` may also be RTF, HTML or MHTML, which Word opens under that name.
 * `onPreview` is given the start of a long document while the rest is still being read.
 */
export function readWord(
  file: OfficeFile,
  format: Format,
  work: Work,
  onPreview?: (start: WordDocument) => void,
): Promise<WordDocument> {
  const preview = new Preview(onPreview);
  return parsing(async () => {
    if (file instanceof OfficePackage || format !== 'doc') return readDocx(packageOf(file), work, preview);
    const markup = markupOf(file);
    if (markup === 'rtf') return (await import('./rtf/read-rtf')).readRtf(file, work, preview);
    if (markup === 'html' || markup === 'mhtml')
      return (await import('./web/read-web-page')).readWebPage(file, work, preview);
    return readDoc(file, work, preview);
  });
}
