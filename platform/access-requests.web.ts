import { fromBase64 } from '@exodus/bytes/base64.js';

import { folderOf } from '@/lib/files/paths';
import { cancelled, refused } from '@/lib/utils/errors';

import { chooseFolder, SAMPLES_VOLUME, type FolderHandle } from './browser-storage';
import { fileSystem } from './file-system';
import type { AccessRequests } from './types';

async function pickFolder(): Promise<void> {
  const { showDirectoryPicker } = window as {
    showDirectoryPicker?: (options: object) => Promise<FolderHandle>;
  };
  if (!showDirectoryPicker)
    throw refused("This browser can't open a folder. Use Chrome or Edge, or the samples.");
  await chooseFolder(
    await showDirectoryPicker({ mode: 'readwrite' }).catch(() => Promise.reject(cancelled())),
  );
}

async function unpackSamples(): Promise<void> {
  await chooseFolder(undefined);
  const samples = (await import('@/assets/generated/samples.json')).default;
  for (const { path: relativePath, modifiedAt, base64 } of samples) {
    const path = `${SAMPLES_VOLUME}/${relativePath}`;
    await fileSystem.makeFolder(folderOf(path));
    if (await fileSystem.stat(path)) continue;
    await fileSystem.write(path, fromBase64(base64));
    await fileSystem.setModifiedTime(path, modifiedAt);
  }
}

export const accessRequests: AccessRequests = {
  explanation:
    'In a browser, a folder plays the storage of a phone. The app lists, opens and edits the documents in it, and nothing leaves this computer.',
  requests: [
    { label: 'Choose a folder', ask: pickFolder },
    { label: 'Use sample documents', ask: unpackSamples },
  ],
};
