import * as RNFS from '@dr.pogodin/react-native-fs';

/** Tells the system that files appeared, changed or went, so that the device's own search knows of them. */
export function announceToSystem(paths: readonly string[]): void {
  // The system also finds them by itself in time, so a failure is ignored.
  for (const path of paths) RNFS.scanFile(path).catch(() => undefined);
}
