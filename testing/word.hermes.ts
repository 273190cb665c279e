import { wordPlainText } from '@/lib/formats/word/plain-text';
import { readWord } from '@/lib/formats/word/read-word';
import { Pacer } from '@/lib/utils/pacer';

export default (files) =>
  Promise.all(
    files.map(async ({ bytes, format }) =>
      wordPlainText(await readWord(bytes, format, { pacer: new Pacer() })),
    ),
  );
