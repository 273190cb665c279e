export type ErrorKind = 'cannot-open' | 'missing' | 'no-space' | 'refused' | 'cancelled';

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

export const messageOf = (error: unknown) =>
  error instanceof UserError ? error.message : `Something went wrong: ${rawMessage(error)}`;

/** Runs a parser. Whatever it trips over, other than a UserError, means that the file is damaged. */
export async function parsing<T>(parse: () => T | Promise<T>): Promise<T> {
  try {
    return await parse();
  } catch (error) {
    throw error instanceof UserError ? error : damagedFile(error);
  }
}
