export type ErrorKind = 'cannot-open' | 'missing' | 'no-space' | 'refused' | 'cancelled' | 'internal';

/** A failure whose message is written for the user. */
export class UserError extends Error {
  readonly kind: ErrorKind;

  constructor(kind: ErrorKind, message: string, cause?: unknown) {
    super(message, { cause });
    this.kind = kind;
  }
}

export const CANNOT_OPEN = "This file can't be opened";

/** `reason` is a whole sentence, such as "It is password-protected." */
export class CannotOpenError extends UserError {
  readonly reason: string;

  constructor(reason: string, cause?: unknown) {
    super('cannot-open', `${CANNOT_OPEN}. ${reason}`, cause);
    this.reason = reason;
  }
}

export const damagedFile = (cause?: unknown) => new CannotOpenError('It is damaged or incomplete.', cause);
export const protectedFile = () => new CannotOpenError('It is password-protected.');
export const missingFile = (cause?: unknown) =>
  new UserError('missing', 'This file is no longer there. It was moved or deleted.', cause);
export const noSpace = (cause?: unknown) => new UserError('no-space', 'Not enough space', cause);
export const cancelled = () => new UserError('cancelled', 'Cancelled');
export const refused = (message: string, cause?: unknown) => new UserError('refused', message, cause);

export const isKind = (error: unknown, kind: ErrorKind) => error instanceof UserError && error.kind === kind;

/** Native modules and other realms reject with objects that are not instances of this realm's Error. */
export const rawMessage = (error: unknown) => String((error as Partial<Error> | null)?.message ?? error);

const ENGINE_ERROR_NAMES = ['TypeError', 'ReferenceError', 'RangeError', 'SyntaxError', 'URIError'];

/**
 * Whether the JavaScript engine raised the error, which means that our code lacks a check. A parser that
 * rejects its input throws a plain Error. Binary readers rely on DataView to reject a read past the end.
 */
export function isBug(error: unknown): boolean {
  const name = String((error as Partial<Error> | null)?.name);
  if (name === 'RangeError' && rawMessage(error).includes('DataView')) return false;
  return ENGINE_ERROR_NAMES.includes(name);
}

const listeners = new Set<(error: unknown) => void>();
const reported = new WeakSet<object>();

/** The error log listens in the app. In tests a listener fails the test that hit a bug. */
export function onUnexpectedError(listener: (error: unknown) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Tells the listeners, once for each error object. */
export function reportUnexpectedError(error: unknown): void {
  if (error instanceof UserError || reported.has(Object(error))) return;
  reported.add(Object(error));
  for (const listener of listeners) listener(error);
}

/** For a `catch` that goes on without the part that failed, so that it does not hide a bug. */
export function reportIfBug(error: unknown): void {
  if (isBug(error)) reportUnexpectedError(error);
}

/** `reportIfBug` as the handler of a promise whose result is optional. */
export function skipUnreadable(error: unknown): undefined {
  reportIfBug(error);
}

/** Reports a bug, and gives the error to show for it. */
export function internalError(bug: unknown): UserError {
  reportUnexpectedError(bug);
  return new UserError(
    'internal',
    'Something went wrong in this app. To report it, share the error log from Settings.',
    bug,
  );
}

/** What to tell the user. Every failure that is shown passes here, so unexpected ones are reported here. */
export function messageOf(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isBug(error)) return internalError(error).message;
  reportUnexpectedError(error);
  return `Something went wrong: ${rawMessage(error)}`;
}

/** What an exception from a parser means: a bug of ours, or else a damaged file. */
export function parseError(error: unknown): UserError {
  if (error instanceof UserError) return error;
  return isBug(error) ? internalError(error) : damagedFile(error);
}

/** Runs a parser, and turns whatever it throws into a UserError. */
export async function parsing<T>(parse: () => T | Promise<T>): Promise<T> {
  try {
    return await parse();
  } catch (error) {
    throw parseError(error);
  }
}
