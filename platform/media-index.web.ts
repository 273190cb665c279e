/** A browser has no media index to tell. */
export function announceToSystem(_paths: readonly string[]): void {}
