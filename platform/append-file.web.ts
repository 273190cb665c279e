import { fileHandle } from './browser-storage';
import { onStorage } from './storage-errors';

export const appendToFile = (path: string, bytes: Uint8Array): Promise<void> =>
  onStorage(async () => {
    const handle = await fileHandle(path);
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.seek((await handle.getFile()).size);
    await stream.write(bytes as FileSystemWriteChunkType);
    await stream.close();
  });
