import { countedText, slice } from './word-file';

const CHECK_BOX = 1;
const DROP_DOWN = 2;
const USES_DEFAULT = 25;

/** What a check box or drop-down list shows. Their fields store no result. */
export function formValue(data: DataView, offset: number): string {
  const view = slice(data, offset + 68);
  if (view.byteLength < 16 || view.getInt32(0, true) !== -1) return '';
  const kind = view.getUint16(4, true) & 3;
  if (kind !== CHECK_BOX && kind !== DROP_DOWN) return '';
  let at = 14 + view.getUint16(10, true) * 2;
  const stored = (view.getUint16(4, true) >> 2) & 31;
  const choice = stored === USES_DEFAULT ? view.getUint16(at, true) : stored;
  if (kind === CHECK_BOX) return choice ? '☒' : '☐';

  at += 2;
  // Its format, two help texts and two macro names come before the entries.
  for (let left = 5; left > 0; left--) at += 4 + view.getUint16(at, true) * 2;
  if (choice >= view.getUint16(at + 2, true)) return '';
  at += 6;
  for (let left = choice; left > 0; left--) at += 2 + view.getUint16(at, true) * 2;
  return countedText(view, at);
}
