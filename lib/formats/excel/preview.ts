import type { OnPreview } from './model';
import type { SheetBuilder } from './sheet-builder';

/** More than a tall phone shows. */
const PREVIEW_ROWS = 60;
/** A smaller sheet is read so soon that a preview, which lacks merges and drawings, would only flicker. */
const PREVIEW_FROM_BYTES = 512 * 1024;

/** Call the result as rows are read. It hands over the top of a long sheet, once. Awaiting it lets that be laid out first. */
export function previewer(sheet: SheetBuilder, sizeBytes: number, onPreview?: OnPreview) {
  let isAwaited = sizeBytes >= PREVIEW_FROM_BYTES;
  return () => {
    if (!isAwaited || sheet.rowCount < PREVIEW_ROWS) return undefined;
    isAwaited = false;
    return onPreview?.(sheet.build());
  };
}
