import { CannotOpenError } from '@/lib/utils/errors';

export const dynamicForm = () =>
  new CannotOpenError(
    'It is an XFA form, which needs another app, such as Adobe Acrobat Reader on a computer.',
  );
