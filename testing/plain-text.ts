import type { ByteSource } from '@/lib/files/file-system';
import { TextFile } from '@/lib/formats/text/text-file';

/** The whole of a text file, with "\n" for every line ending. */
export async function readPlainText(source: ByteSource): Promise<string> {
  const next = new TextFile(source).readFrom(0);
  const pieces: string[] = [];
  for (;;) {
    const { text, isLast } = await next();
    pieces.push(text);
    if (isLast) return pieces.join('');
  }
}
