import * as v from 'valibot';

import { MAX_IMAGES, MAX_MERGED_PAGES, MIN_MERGED_FILES } from '@/constants/tool-limits';
import type { FileInfo } from '@/lib/files/file-system';
import type { OpenPdf } from '@/lib/pdf/open';
import { chosenPages } from '@/lib/pdf/ranges';
import { messageOf, refused } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

const imageOptions = { pageSize: v.picklist(['a4', 'letter', 'fit']), margin: v.number() };
/** `convertAnyway` draws a box for a character that no font has. */
const textOptions = { convertAnyway: v.optional(v.boolean()) };
const crop = v.object({ left: v.number(), top: v.number(), right: v.number(), bottom: v.number() });

/** The options of each kind of job. Without `ranges` or `pages`, a job takes every page by itself. */
const OPTIONS = {
  create: v.strictObject({ text: v.optional(v.string(), ''), ...textOptions }),
  merge: v.strictObject({}),
  split: v.strictObject({ ranges: v.optional(v.string()) }),
  img2pdf: v.strictObject(imageOptions),
  scan: v.strictObject({ ...imageOptions, edits: v.array(v.object({ crop, quarterTurns: v.number() })) }),
  pdf2img: v.strictObject({
    format: v.picklist(['jpg', 'png']),
    dpi: v.picklist([72, 150, 300]),
    pages: v.optional(v.string()),
  }),
  word2pdf: v.strictObject(textOptions),
};

export type JobKind = keyof typeof OPTIONS;
export type JobOptions<Kind extends JobKind> = v.InferOutput<(typeof OPTIONS)[Kind]>;

export const JOB_KINDS = Object.keys(OPTIONS) as JobKind[];
export const isJobKind = (name: unknown): name is JobKind => JOB_KINDS.includes(name as JobKind);

export interface JobInput {
  path: string;
  password?: string;
  /** The PDF as it was read when chosen. A job reads it again only if the file has changed. */
  opened?: { pdf: OpenPdf; file: FileInfo };
}

export interface JobRequest<Kind extends JobKind = JobKind> {
  kind: Kind;
  inputs: JobInput[];
  options: JobOptions<Kind>;
}

/** It holds no password. */
export interface Job {
  id: string;
  kind: JobKind;
  inputs: string[];
  options: object;
  status: 'queued' | 'running' | 'done' | 'failed' | 'cancelled';
  /** From 0 to 1. */
  progress: number;
  outputs: string[];
  /** What the user should know about the outputs, such as what they lack. */
  notes: string[];
  error: string | null;
  /** It failed, and would not with the option `convertAnyway`. */
  canConvertAnyway?: boolean;
}

export interface JobWork extends Work {
  onNote?: (note: string) => void;
}

export const isActive = ({ status }: Job) => status === 'queued' || status === 'running';

const IMAGE_COUNT = [1, MAX_IMAGES, `Choose from 1 to ${MAX_IMAGES} images.`] as const;
const ONE_PDF = [1, 1, 'Choose one PDF.'] as const;
const INPUT_COUNTS: Record<JobKind, readonly [least: number, most: number, advice: string]> = {
  create: [0, 0, 'A new PDF is made from typed text, not from a file.'],
  merge: [MIN_MERGED_FILES, Infinity, `Choose at least ${MIN_MERGED_FILES} PDFs.`],
  split: ONE_PDF,
  img2pdf: IMAGE_COUNT,
  scan: IMAGE_COUNT,
  pdf2img: ONE_PDF,
  word2pdf: [1, 1, 'Choose one Word document.'],
};

export function checkInputCount(kind: JobKind, count: number): void {
  const [least, most, advice] = INPUT_COUNTS[kind];
  if (count < least || count > most) throw refused(advice);
}

export function checkMergedPages(pageCount: number): void {
  if (pageCount > MAX_MERGED_PAGES)
    throw refused(`A merged PDF can have at most ${MAX_MERGED_PAGES.toLocaleString('en')} pages.`);
}

/** What `check` objects to, or null. */
export function problemOf(check: () => unknown): string | null {
  try {
    check();
    return null;
  } catch (error) {
    return messageOf(error);
  }
}

/** The checks that the job would make, for a form to make first. */
export function checkRequest({ kind, inputs, options }: JobRequest, pageCount: number): void {
  checkInputCount(kind, inputs.length);
  if (kind === 'merge') checkMergedPages(pageCount);
  if ('ranges' in options) chosenPages(options.ranges, pageCount);
  if ('pages' in options) chosenPages(options.pages, pageCount);
}

export function parseOptions<Kind extends JobKind>(kind: Kind, options: unknown): JobOptions<Kind> {
  const { success, output, issues } = v.safeParse(OPTIONS[kind], options);
  if (success) return output;
  const [issue] = issues;
  const name = v.getDotPath(issue);
  if (name === null) throw refused('The options must be an object.');
  throw refused(
    issue.expected === 'never' ? `There is no option "${name}".` : `"${name}" must be a ${issue.expected}.`,
  );
}
