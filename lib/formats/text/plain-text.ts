import type { ByteSource } from '@/lib/files/file-system';

import { TextFile } from './text-file';

/** The whole of a text file, with "\n" for every line ending. */
export async function readPlainText(source: ByteSource): Promise<string> {
  const next = new TextFile(source).readFrom(0);
  const pieces: string[] = [];
  for (let piece = await next(); piece !== null; piece = await next()) pieces.push(piece);
  return pieces.join('');
}
