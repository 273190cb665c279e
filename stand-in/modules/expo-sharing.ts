// After SharingModule.kt and the provider paths of expo-sharing 55.
import { isInside } from '@/lib/files/paths';

import { nativeCall } from '../bridge';
import { device } from '../device';
import { systemScreens } from '../system-screens';

export const shareAsync = (url: string, { mimeType }: { mimeType?: string } = {}) =>
  nativeCall(() => {
    if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
    const path = decodeURIComponent(new URL(url).pathname);
    const roots = [device().volumes[0] ?? '', device().filesDir, device().cacheDir];
    if (!roots.some((root) => isInside(path, root))) {
      throw new Error(`Failed to share the file: Failed to find configured root that contains ${path}`);
    }
    systemScreens().shared.push({ path, mimeType });
  });
