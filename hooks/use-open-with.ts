import { useEffect } from 'react';
import { PixelRatio } from 'react-native';

import { otherApps } from '@/platform/other-apps';
import { openFile } from '@/services/open-file';
import { receiveUri } from '@/services/recent';
import { showError } from '@/stores/notices';

/** Android recreates an activity at once. The rest is time for the screens to mount on a slow phone. */
const MAX_RECREATION_MS = 10_000;

// JavaScript outlives the activity, and so do these.
const openedUris = new Set<string>();
let lastActivity: { configuration: string; destroyedAt: number } | undefined;

/** The system settings for which Android recreates the activity: font size, display size and language. */
const currentConfiguration = () =>
  [PixelRatio.getFontScale(), PixelRatio.get(), new Intl.DateTimeFormat().resolvedOptions().locale].join();

/** Opens the files that other apps hand in. */
export function useOpenWith(): void {
  useEffect(() => {
    const configuration = currentConfiguration();
    const wasRecreated =
      lastActivity !== undefined &&
      lastActivity.configuration !== configuration &&
      Date.now() - lastActivity.destroyedAt < MAX_RECREATION_MS;

    const unsubscribe = otherApps.onOpenWith((uri, { isLaunchIntent }) => {
      // A recreated activity is given its launch intent again.
      if (isLaunchIntent && wasRecreated && openedUris.has(uri)) return;
      openedUris.add(uri);
      receiveUri(uri).then(openFile, showError);
    });
    return () => {
      unsubscribe();
      lastActivity = { configuration, destroyedAt: Date.now() };
    };
  }, []);
}
