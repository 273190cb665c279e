import { ALL_FORMATS, mimeTypeOf } from '@/lib/formats/format';
import type { OfferedFile } from '@/lib/recent/offered-file';
import { refreshCopy } from '@/lib/recent/originals';
import { receive } from '@/lib/recent/receive';
import { tidyRecent } from '@/lib/recent/tidy';
import { createMutex } from '@/lib/utils/mutex';
import { folders } from '@/platform/folders';
import { otherApps } from '@/platform/other-apps';
import { temporaryFolder } from '@/platform/temporary-files';
import { isRecentCopy, library, recentFolder } from '@/stores/library';
import { showError } from '@/stores/notices';
import { useSettings } from '@/stores/settings';

const withLock = createMutex();
/** Paths that a viewer has open, or is about to. */
const inUse = new Set<string>();

const receiveFile = (offered: OfferedFile, isPicked: boolean) =>
  withLock(async () => {
    const opened = await library();
    const primaryVolume = folders.primaryVolume();
    const volumes = (await folders.volumes()) ?? [primaryVolume];
    const storage = { primaryVolume, volumes, isOwnProvider: otherApps.isOwnProvider };
    const { describe } = otherApps;
    const hasAccess = useSettings.getState().permission === 'granted';
    const path = await receive(
      { ...opened, storage, recentFolder: recentFolder(), temporaryFolder, describe, hasAccess, isPicked },
      offered,
    );
    inUse.add(path);
    return path;
  });

/** Gives the path to open, or null if the user cancelled. */
export async function pickFileToOpen(): Promise<string | null> {
  const picked = await otherApps.pickLasting(ALL_FORMATS.map(mimeTypeOf));
  return picked && receiveFile(picked, true);
}

/** For "open with". Gives the path to open. */
export async function receiveUri(uri: string): Promise<string> {
  const described = uri.startsWith('content:') ? await otherApps.describe(uri) : null;
  return receiveFile({ uri, name: described?.name ?? null, isLasting: false }, false);
}

/** Housekeeping: if it fails, the next time does it. */
export const tidyRecentFiles = () =>
  withLock(async () => {
    const recent = { ...(await library()), recentFolder: recentFolder(), describe: otherApps.describe };
    await tidyRecent(recent, (path) => inUse.has(path));
  }).catch(() => undefined);

/** Brings a Recent copy up to date with its original, and keeps it until `releaseFile`. */
export async function holdFile(path: string): Promise<void> {
  inUse.add(path);
  if (!isRecentCopy(path)) return;
  await withLock(async () => refreshCopy(await library(), path, otherApps.describe)).catch(showError);
}

export function releaseFile(path: string): void {
  inUse.delete(path);
  if (isRecentCopy(path)) void tidyRecentFiles();
}
