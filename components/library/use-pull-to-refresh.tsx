import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { palette } from '@/constants/theme';
import { refreshLibrary } from '@/services/launch';

/** The scan has its own strip with a count and Stop, so the spinner shows only briefly. */
const SPINNER_MS = 600;

export function usePullToRefresh() {
  const [isSpinning, setIsSpinning] = useState(false);
  const refresh = () => {
    setIsSpinning(true);
    setTimeout(() => setIsSpinning(false), SPINNER_MS);
    void refreshLibrary();
  };
  return <RefreshControl refreshing={isSpinning} onRefresh={refresh} colors={[palette.purple]} />;
}
