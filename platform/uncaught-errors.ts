interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** Gives `record` each exception and rejection that nothing handled. */
export function onUncaughtError(record: (error: unknown) => Promise<void>): void {
  // React Native's handler ends a release build, so it runs once the error is recorded.
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void record(error).finally(() => defaultHandler(error, isFatal));
  });
  // A development build has a tracker of its own, which shows rejections on the screen.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => void record(error),
  });
}
