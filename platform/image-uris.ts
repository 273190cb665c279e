// The camera, the image picker and the image manipulator take and return URIs of files in the app's cache.
import { fromFileUri, toFileUri } from '@/lib/files/paths';

import { fileSystem } from './file-system';

export const imageUri = async (path: string) => toFileUri(path);

/** Takes over a file that one of them made. */
export const moveImage = (uri: string, path: string) => fileSystem.move(fromFileUri(uri), path);
