import { useEffect } from 'react';
import { AppState } from 'react-native';

import { startVisit } from '@/stores/visit';

/** A shorter absence, as for a share sheet or a download, belongs to the same visit. */
const ABSENCE_MS = 30 * 60 * 1000;

/** Starts a visit at launch, and on return after a long absence. */
export function useVisits(): void {
  useEffect(() => {
    startVisit(Date.now());
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return void (leftAt ??= Date.now());
      if (leftAt !== undefined && Date.now() - leftAt >= ABSENCE_MS) startVisit(leftAt);
      leftAt = undefined;
    });
    return () => subscription.remove();
  }, []);
}
