// No TextDecoder knows these code pages, but the detector's library has their tables.
// They are apart from code-pages.ts so that only RTF and XLS load that library.
import { TextDecoder } from '@exodus/bytes/encoding.js';

import { decodeStrictText } from '@/assets/generated/encoding-detector';
import { memoize } from '@/lib/utils/memoize';

import { encodingOfCodePage } from './code-pages';

const DOS_CODE_PAGES = [437, 720, 737, 775, 850, 852, 855, 857, 858, 860, 861, 862, 863, 864, 865, 869];

/** A name for `decodeText`. */
export const encodingOfDosOrWindows = (codePage: number) =>
  DOS_CODE_PAGES.includes(codePage) ? `cp${codePage}` : encodingOfCodePage(codePage);

const decoderOf = memoize((encoding: string) => new TextDecoder(encoding));
const charactersOf = memoize((encoding: string) =>
  Array.from({ length: 256 }, (_, byte) => decodeStrictText(encoding, Uint8Array.of(byte)) ?? '\ufffd'),
);

export function decodeText(bytes: Uint8Array, encoding: string): string {
  if (!encoding.startsWith('cp')) return decoderOf(encoding).decode(bytes);
  const characters = charactersOf(encoding);
  return Array.from(bytes, (byte) => characters[byte]).join('');
}
