import { MAX_INPUT_MEGABYTES } from '@/constants/tool-limits';
import type { FileSystem } from '@/lib/files/file-system';
import { nameOf, stemOf } from '@/lib/files/paths';
import { CannotOpenError, isKind, refused, UserError } from '@/lib/utils/errors';

import type { JobInput } from './job';

/** The same failure, saying which of a job's inputs it is about. */
export function aboutInput(path: string, error: unknown): unknown {
  const name = nameOf(path);
  if (error instanceof CannotOpenError)
    return new UserError(error.kind, `"${name}" can't be opened. ${error.reason}`, error);
  if (isKind(error, 'missing'))
    return new UserError('missing', `"${name}" is no longer there. It was moved or deleted.`, error);
  return error;
}

export const naming = <T>(path: string, read: () => Promise<T>): Promise<T> =>
  read().catch((error: unknown) => {
    throw aboutInput(path, error);
  });

export async function exceedsInputLimit(files: FileSystem, inputs: Pick<JobInput, 'path'>[]) {
  const found = await Promise.all(inputs.map(({ path }) => files.stat(path)));
  return found.reduce((bytes, file) => bytes + (file?.sizeBytes ?? 0), 0) > MAX_INPUT_MEGABYTES * 1e6;
}

export async function checkInputSize(files: FileSystem, inputs: Pick<JobInput, 'path'>[]): Promise<void> {
  if (!(await exceedsInputLimit(files, inputs))) return;
  const last = `"${nameOf(inputs.at(-1)!.path)}"`;
  const subject = inputs.length === 1 ? `${last} is` : `With ${last}, the files are`;
  throw refused(`${subject} over the ${MAX_INPUT_MEGABYTES} MB that one job can take.`);
}

/** What the outputs of this input are named after. */
export const stemFor = (path: string) => stemOf(nameOf(path));
