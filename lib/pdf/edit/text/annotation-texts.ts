// Filled-in fields and text-box comments look like the page's own text. Each holds its text twice, as a
// value and as an appearance, and an edit has to change both.
import { PDFHexString, PDFRef, type PDFDict, type PDFPageLeaf, type PDFRawStream } from 'pdf-lib';

import { refused, skipUnreadable } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, hasName, itemsAt, key, numberAt, streamAt, textAt } from '../../file/objects';
import type { FontSource } from '../../fonts/font-source';
import { interpretAppearance } from '../content/interpret';
import type { PageContent } from '../content/model';
import type { Draft } from '../draft';
import type { TextEditOp, TextRun } from '../edit-op';
import { hasFlag, widgetOf } from '../form/widgets';
import { PageRewrite } from '../page-rewrite';
import { annotationsOf, shownBoxOf } from '../read-annotations';
import { applyEdits } from './apply-edits';
import { findRuns } from './find-runs';
import { oneLine, planEdit } from './plan-edit';
import type { Run } from './run';

export interface AnnotationText {
  annotation: PDFRef;
  appearance: PDFRawStream;
  content: PageContent;
  /** The dictionary with the value, which for a field can be the annotation's parent. */
  holder: PDFRef;
  entry: 'V' | 'Contents';
  value: string;
  maxLength: number;
  runs: Run[];
  /** Where each run's text starts in the value. */
  starts: number[];
}

/** Readers show these rich-text copies in place of the value. */
const RICH_TEXTS = ['RV', 'RC'];
const LOCKED = "This text belongs to a form field or a comment, and can't be edited here.";

/** Other fields are choices, are locked by the form's author, or show their value in several places. */
function isPlainField(widget: PDFDict): boolean {
  const parent = dictAt(widget, 'Parent');
  const field = widget.has(key('V')) ? widget : parent;
  const isText = [widget, parent].some((dict) => dict && hasName(dict, 'FT', 'Tx'));
  return (
    isText && !hasFlag(widget, 'readOnly') && !hasFlag(widget, 'comb') && itemsAt(field, 'Kids').length <= 1
  );
}

/** Null unless the runs spell the value, as they don't in a field that formats its number. */
function startsIn(value: string, runs: Run[]): number[] | null {
  const starts = [];
  let at = 0;
  for (const { shown } of runs) {
    while (/\s/.test(value[at] ?? '')) at += 1;
    if (shown.problem || !value.startsWith(shown.text, at)) return null;
    starts.push(at);
    at += shown.text.length;
  }
  return starts.length > 0 ? starts : null;
}

export async function readAnnotationTexts(page: PDFPageLeaf, pacer: Pacer) {
  const texts: AnnotationText[] = [];
  const locked: TextRun[] = [];
  for (const { id, item, dict } of annotationsOf(page)) {
    const box = dict && shownBoxOf(dict);
    if (!box) continue;
    const isField = hasName(dict, 'Subtype', 'Widget');
    if (!isField && !hasName(dict, 'Subtype', 'FreeText')) continue;
    const entry = isField ? 'V' : 'Contents';
    const isOwn = !isField || dict.has(key('V'));
    const [holder, held] = isOwn ? [item, dict] : [dict.get(key('Parent')), dictAt(dict, 'Parent')];
    const value = textAt(held, entry);
    if (!value) continue;

    const appearance = streamAt(dictAt(dict, 'AP'), 'N');
    if (
      appearance &&
      item instanceof PDFRef &&
      holder instanceof PDFRef &&
      (!isField || isPlainField(dict))
    ) {
      const content = await interpretAppearance(appearance, box, pacer).catch(skipUnreadable);
      const runs = findRuns(content?.glyphs ?? [], `${id}/`);
      for (const { shown } of runs) shown.isInField = isField;
      const starts = startsIn(value, runs);
      if (content && starts) {
        const maxLength = numberAt(held, 'MaxLen') ?? Infinity;
        texts.push({ annotation: item, appearance, content, holder, entry, value, maxLength, runs, starts });
        continue;
      }
    }
    const style = { size: Math.min(box.w, box.h), bold: false, italic: false, color: '#000000' };
    locked.push({
      id: `${id}/`,
      ...box,
      ...style,
      text: value,
      problem: LOCKED,
      isInField: isField && !!widgetOf(item, dict),
    });
  }
  return { texts, locked };
}

/** The value after the edits of its runs. Readers draw it anew in the annotation's own style. */
export function valueAfter(
  { value, runs, starts, maxLength }: AnnotationText,
  edits: Map<string, TextEditOp>,
): string {
  const edited = runs.reduceRight((text, { shown }, index) => {
    const op = edits.get(shown.id);
    if (!op) return text;
    const { size, bold, italic } = op.payload;
    if (
      size !== shown.size ||
      bold !== shown.bold ||
      italic !== shown.italic ||
      op.color.toLowerCase() !== shown.color
    ) {
      throw refused('In a form field or a comment, only the words can be changed.');
    }
    return (
      text.slice(0, starts[index]) + oneLine(op.payload.text) + text.slice(starts[index]! + shown.text.length)
    );
  }, value);
  if (edited.length > Math.max(maxLength, value.length))
    throw refused(`This field holds at most ${maxLength} characters.`);
  return edited;
}

export async function editAnnotationText(
  draft: Draft,
  text: AnnotationText,
  edits: Map<string, TextEditOp>,
  fonts: FontSource,
): Promise<void> {
  const ops = text.runs.flatMap(({ shown }) => edits.get(shown.id) ?? []);
  if (ops.length === 0) return;
  const holder = draft.revise(text.holder);
  holder.set(key(text.entry), PDFHexString.fromText(valueAfter(text, edits)));
  for (const name of RICH_TEXTS) holder.delete(key(name));

  const rewrite = new PageRewrite(draft, text.content);
  applyEdits(rewrite, (await Promise.all(ops.map((op) => planEdit(op, text.runs, fonts)))).flat());
  draft
    .revise(text.annotation)
    .set(key('AP'), draft.context.obj({ N: rewrite.finishAppearance(text.appearance) }));
}
