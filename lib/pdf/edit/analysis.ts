import type { PDFPageLeaf } from 'pdf-lib';

import type { Pacer } from '@/lib/utils/pacer';

import { interpretPage } from './content/interpret';
import type { PageContent } from './content/model';
import type { TextEditOp, TextRun } from './edit-op';
import { readAnnotationTexts, type AnnotationText } from './text/annotation-texts';
import { findRuns } from './text/find-runs';
import type { Run } from './text/run';

/** What a page draws, and the text in it. */
export interface Analysis {
  content: PageContent;
  runs: Run[];
  /** Of form fields and comments. */
  texts: AnnotationText[];
  locked: TextRun[];
}

export async function analysePage(page: PDFPageLeaf, pacer: Pacer): Promise<Analysis> {
  const content = await interpretPage(page, pacer);
  return { content, runs: findRuns(content.glyphs), ...(await readAnnotationTexts(page, pacer)) };
}

export const holdsRunOf = (op: TextEditOp, { runs }: AnnotationText) =>
  runs.some(({ shown }) => shown.id === op.payload.runId);
