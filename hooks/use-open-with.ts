import { useEffect } from 'react';

import { otherApps } from '@/platform/other-apps';
import { showError } from '@/stores/notices';
import { receiveUri } from '@/stores/recent';

import { openFile } from './open-file';

/** Opens the files that other apps hand in. */
export function useOpenWith(): void {
  useEffect(() => otherApps.onOpenWith((uri) => void receiveUri(uri).then(openFile, showError)), []);
}
