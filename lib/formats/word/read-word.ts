import type { Format } from '@/lib/formats/format';
import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { readDoc } from './doc/read-doc';
import { readDocx } from './docx/read-docx';
import type { WordDocument } from './model';
import { Opening } from './opening';

/** `onOpening` is given the start of a long document while the rest is still being read. */
export function readWord(
  bytes: Uint8Array,
  format: Format,
  work: Work,
  onOpening?: (start: WordDocument) => void,
): Promise<WordDocument> {
  return parsing(() => (format === 'doc' ? readDoc : readDocx)(bytes, work, new Opening(onOpening)));
}
