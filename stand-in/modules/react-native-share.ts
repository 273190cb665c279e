// After ShareIntent.java, ShareFiles.java, RNSharePathUtil.java and index.tsx of react-native-share 12.3.1.
import path from 'node:path';

import { isInside } from '@/lib/files/paths';
import SHARE_PATHS from '@/plugins/share-paths.json';

import { nativeCall } from '../bridge';
import { device } from '../device';
import { systemScreens } from '../system-screens';

function providerRoots(): string[] {
  const [primary = ''] = device().volumes;
  const bases: Record<string, string> = {
    'external-path': primary,
    'files-path': device().filesDir,
    'cache-path': device().cacheDir,
    'root-path': primary.replace(/storage\/emulated\/0$/, ''),
  };
  return Object.entries(SHARE_PATHS).map(([tag, folder]) => path.join(bases[tag]!, folder));
}

/** The sheet reports a cancel for most apps, even when they took the files. */
const open = ({ urls, failOnCancel = true }: { urls: string[]; failOnCancel?: boolean }) =>
  nativeCall(() => {
    const files = urls.map((url) => decodeURIComponent(new URL(url).pathname));
    // A file outside the provider's roots is sent as a null address, with no error.
    const served = files.map((file) => (providerRoots().some((root) => isInside(file, root)) ? file : null));
    systemScreens().sharedTogether.push(served);
    if (failOnCancel) throw new Error('User did not share');
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  });

export default { open };
