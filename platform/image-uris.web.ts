// In a browser the camera, the image picker and the image manipulator use blob and data URIs.
import { browserFile } from './browser-storage';
import { fileSystem } from './file-system';

export const imageUri = async (path: string) => URL.createObjectURL(await browserFile(path));

export async function moveImage(uri: string, path: string): Promise<void> {
  await fileSystem.write(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  URL.revokeObjectURL(uri);
}
