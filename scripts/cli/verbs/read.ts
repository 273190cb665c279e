import { parseArgs } from 'node:util';

import { fileSource } from '@/lib/files/file-system';
import { nameOf } from '@/lib/files/paths';
import { formatToOpen } from '@/lib/formats/detect';
import { FORMATS } from '@/lib/formats/format';
import { missingFile, refused } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { fileSystem } from '@/platform/file-system';

import { absolutePath, usageError } from '../verb';

export const usage = 'read FILE';

export async function run(words: string[]): Promise<string> {
  const { positionals } = parseArgs({ args: words, allowPositionals: true });
  if (positionals.length !== 1) throw usageError(usage);
  const path = absolutePath(positionals[0]!);

  const info = await fileSystem.stat(path);
  if (!info) throw missingFile();
  if (info.isFolder) throw refused('This is a folder, not a file.');
  const source = fileSource(fileSystem, path, info.sizeBytes);
  const format = await formatToOpen(source, nameOf(path));
  const work = { pacer: new Pacer() };

  // Only the reader that is needed is loaded.
  switch (FORMATS[format].category) {
    case 'word': {
      const { readWord } = await import('@/lib/formats/word/read-word');
      const { wordPlainText } = await import('@/lib/formats/word/plain-text');
      return wordPlainText(await readWord(await fileSystem.readAll(path), format, work));
    }
    case 'excel': {
      const { readExcel } = await import('@/lib/formats/excel/read-excel');
      const { workbookText } = await import('@/lib/formats/excel/plain-text');
      return workbookText(await readExcel(await fileSystem.readAll(path), format, work), work);
    }
    case 'ppt': {
      const { readSlides } = await import('@/lib/formats/slides/read-slides');
      const { deckText } = await import('@/lib/formats/slides/plain-text');
      return deckText(await readSlides(await fileSystem.readAll(path), format));
    }
    case 'text': {
      const { readPlainText } = await import('@/lib/formats/text/plain-text');
      // The command line ends what it prints with a line break of its own.
      return (await readPlainText(source)).replace(/\n$/, '');
    }
    case 'pdf':
      throw refused('A PDF is shown as pages. This command reads Word, Excel, PowerPoint and text files.');
  }
}
