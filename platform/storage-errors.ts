import {
  internalError,
  isBug,
  missingFile,
  noSpace,
  rawMessage,
  refused,
  UserError,
} from '@/lib/utils/errors';

/** Native modules give one code to many failures, so the cause is read from the message. */
export function storageError(error: unknown): UserError {
  if (error instanceof UserError) return error;
  const text = `${(error as Partial<Error> | null)?.name} ${rawMessage(error)}`;
  if (/ENOSPC|No space left|disk is full|QuotaExceededError/.test(text)) return noSpace(error);
  if (/no such file|does not exist|NotFoundError/i.test(text)) return missingFile(error);
  if (/OutOfMemory|Failed to allocate|allocation failed|Cannot allocate/.test(text))
    return refused('This file is too large for this phone.', error);
  if (isBug(error)) return internalError(error);
  return refused("The storage refused. It may be read-only, or this app's access may be off.", error);
}

/** Runs a call to storage and turns its failure into the app's own words. */
export async function onStorage<T>(call: () => Promise<T>): Promise<T> {
  try {
    return await call();
  } catch (error) {
    throw storageError(error);
  }
}
