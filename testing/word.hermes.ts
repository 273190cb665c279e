import { readWord } from '@/lib/formats/word/read-word';
import { Pacer } from '@/lib/utils/pacer';

import { wordPlainText } from './word-text';

export default (files) =>
  Promise.all(
    files.map(async ({ bytes, format }) =>
      wordPlainText(await readWord(bytes, format, { pacer: new Pacer() })),
    ),
  );
