import { useEffect } from 'react';

import { pauseBackgroundWork } from '@/stores/background';

/** Keeps indexing out of the way for as long as the component is mounted. */
export function usePauseBackgroundWork(): void {
  useEffect(() => pauseBackgroundWork(), []);
}
