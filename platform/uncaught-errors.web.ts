/** Gives `record` each exception and rejection that nothing handled. */
export function onUncaughtError(record: (error: unknown) => Promise<void>): void {
  window.addEventListener('error', ({ error }) => void (error && record(error)));
  window.addEventListener('unhandledrejection', ({ reason }) => void record(reason));
}
