import { useIsFocused } from '@react-navigation/native';

import { useSelection } from '@/stores/selection';

/** Whether files are being chosen on this screen. */
export function useIsChoosing(): boolean {
  const isFocused = useIsFocused();
  return useSelection(({ selection }) => isFocused && selection !== null);
}
