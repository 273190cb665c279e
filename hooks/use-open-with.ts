import { useEffect } from 'react';

import { otherApps } from '@/platform/other-apps';
import { openFile } from '@/services/open-file';
import { receiveUri } from '@/services/recent';
import { showError } from '@/stores/notices';

/** Opens the files that other apps hand in. */
export function useOpenWith(): void {
  useEffect(() => otherApps.onOpenWith((uri) => void receiveUri(uri).then(openFile, showError)), []);
}
