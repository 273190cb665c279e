import type { Work } from '@/lib/utils/pacer';

import type { PreviewItem } from '../text/preview';
import type { Box, EditablePage, EditOp, FieldOp, TextEditOp } from './edit-op';

export interface TextEditOutcome {
  /** If not, show FONT_NOTICE. */
  keepsFont: boolean;
  /** Where the run lies after the edit. */
  box: Box;
}

export interface TextBlock {
  lines: string[];
  /** From the block's top left. */
  preview: PreviewItem[];
  /** As shown, whatever the page's rotation. */
  width: number;
  height: number;
}

/** An open PDF, from `openForEditing` in ./open. No method changes it, so a failed save can be tried again. */
export interface EditablePdf {
  pageCount: number;
  /** Whether it has a digital signature, which saving breaks. */
  isSigned: boolean;
  /** Whether the form has scripts that work out some fields from others. They are not run. */
  hasCalculatedFields: boolean;
  readPage(page: number): Promise<EditablePage>;
  /** Throws a UserError if the edit can't be made: a character that no font has, or text that doesn't fit. */
  checkTextEdit(op: TextEditOp): Promise<TextEditOutcome>;
  /** Throws a UserError if the value is too long for the field, or has a character that can't be drawn. */
  checkField(op: FieldOp): Promise<void>;
  /** The lines and the box that added text takes. Throws a UserError for a character that no font has. */
  measureText(text: string, size: number, maxWidth: number): Promise<TextBlock>;
  /**
   * An unprotected PDF of this one page, with the same coordinates, as saving these ops would leave it.
   * Of other pages' ops, only those that fill in a field count.
   */
  previewPage(page: number, ops: readonly EditOp[]): Promise<Uint8Array>;
  /** The whole file with the ops applied, protected as the original was. */
  save(ops: readonly EditOp[], work?: Work): Promise<Uint8Array>;
}
