import * as Haptics from 'expo-haptics';

/** A light tick, which follows the phone's own setting for touch feedback. */
export function tick(): void {
  Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click).catch(() => undefined);
}
