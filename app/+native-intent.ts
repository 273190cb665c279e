/**
 * No link from outside chooses a route: one could name a private file. Files that are handed in
 * are opened by useOpenWith, which checks them.
 */
export const redirectSystemPath = ({ initial }: { path: string; initial: boolean }) => (initial ? '/' : null);
