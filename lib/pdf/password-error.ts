import { CannotOpenError } from '@/lib/utils/errors';

export class PasswordError extends CannotOpenError {
  readonly problem: 'needed' | 'wrong';

  constructor(problem: 'needed' | 'wrong') {
    super(problem === 'needed' ? 'It is password-protected.' : 'The password is wrong.');
    this.problem = problem;
  }
}
