// Everything here is in the page's own coordinates: points, y upwards, before the page's rotation and
// regardless of its crop. They are what pdf.js's `viewport.convertToPdfPoint` gives. Pages count from 1.

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the smallest coordinates. On a page turned by 90 or 270 degrees, `w` is the shown height. */
export interface Box extends Point {
  w: number;
  h: number;
}

export type Rotation = 0 | 90 | 180 | 270;

interface Op<Type extends string, Payload> extends Box {
  type: Type;
  page: number;
  payload: Payload;
  /** "#rrggbb". */
  color: string;
}

export interface TextStyle {
  size: number;
  bold: boolean;
  italic: boolean;
}

export interface Stroke {
  tool: 'pen' | 'highlighter';
  /** Joined by straight lines with round ends and corners. One point makes a dot. */
  points: Point[];
  width: number;
}

/** Changes a run, which stays where it is. The last edit of a run counts. Empty text removes it. */
export type TextEditOp = Op<'textEdit', TextStyle & { runId: string; text: string }>;

/** Upright on the shown page, from the box's shown top left corner, and wrapped to its shown width. */
export type TextAddOp = Op<'textAdd', { text: string; size: number }>;

/** Only the stroke says where it lies. */
export type InkOp = Op<'ink', Stroke>;

/** The box is the note's icon. With `replaces`, it gives a saved note a new text, colour and place. */
export type NoteOp = Op<'note', { text: string; replaces?: string }>;

/**
 * Upright on the shown page. Points run from (0, 0) at the box's shown top left to (1, 1) at its bottom
 * right, and `width` is the pen's, as a fraction of the box's shown width.
 */
export type SignatureOp = Op<'signature', { strokes: Point[][]; width: number }>;

/** Removes a saved stroke or note. To remove one that is not saved yet, leave its op out. */
export type EraseOp = Op<'erase', { annotationId: string }>;

/** Sets a form field's value, on every page that shows the field. The last op for a field counts. */
export type FieldOp = Op<'field', { fieldId: string; value: string }>;

export type EditOp = TextEditOp | TextAddOp | InkOp | NoteOp | SignatureOp | EraseOp | FieldOp;

/** A stretch of one line in one style. */
export interface TextRun extends Box, TextStyle {
  id: string;
  text: string;
  color: string;
  /** Null, or a sentence for the user on why it can't be edited. */
  problem: string | null;
  /** It is part of a form field's value. */
  isInField?: boolean;
}

export interface FieldOption {
  value: string;
  label: string;
}

/** One place where a form field shows. The buttons of a radio group share a `fieldId`. */
export interface FormField extends Box {
  fieldId: string;
  kind: 'text' | 'choice' | 'checkbox' | 'radio' | 'signature';
  label: string;
  value: string;
  /** Null, or a sentence for the user on why it can't be filled in. */
  problem: string | null;
  /** The value that ticks this check box or radio button. */
  onState: string | undefined;
  /** False in a radio group that must keep one button chosen. */
  canClear: boolean;
  takesText: boolean;
  isMultiline: boolean;
  maxLength: number | undefined;
  options: FieldOption[];
}

/** The value of a check box or radio group with nothing ticked. */
export const UNCHECKED = 'Off';

/** A sticky note in the file, whichever app made it. */
export interface SavedNote extends Box {
  id: string;
  text: string;
  color: string;
}

/** A stroke in the file that this app made. */
export interface SavedStroke extends Box, Stroke {
  id: string;
  color: string;
}

/** A page as it is in the file, before any op. */
export interface EditablePage {
  runs: TextRun[];
  notes: SavedNote[];
  strokes: SavedStroke[];
  fields: FormField[];
  /** The highlights, drawings and stamps that the editor can't change. */
  otherMarkup: Box[];
}

/** A highlight is plainly translucent, on screen and in the file. Multiplied, it would vanish on a dark page. */
export const HIGHLIGHTER_OPACITY = 0.4;
/** The side of a note's icon. */
export const NOTE_SIZE = 24;
/** Added text, as fractions of its size: from one baseline to the next, and from the box's top to the first. */
export const ADDED_TEXT = { lineHeight: 1.2, baseline: 0.95 };

export const FONT_NOTICE = "The original font isn't available for this text, so a close one is used.";

/** The edit that gives `run` these changes. */
export function textEditOf(
  page: number,
  run: TextRun,
  changes: Partial<TextStyle & { text: string; color: string }>,
): TextEditOp {
  const { id, x, y, w, h, color, text, size, bold, italic } = { ...run, ...changes };
  return { type: 'textEdit', page, x, y, w, h, color, payload: { runId: id, text, size, bold, italic } };
}

export function fieldOpOf(page: number, { fieldId, x, y, w, h }: FormField, value: string): FieldOp {
  return { type: 'field', page, x, y, w, h, color: '#000000', payload: { fieldId, value } };
}
