import { CannotOpenError, protectedFile } from '../../errors';

/** The password was missing or wrong. */
export class PasswordNeededError extends CannotOpenError {
  constructor() {
    super(protectedFile().reason);
  }
}
