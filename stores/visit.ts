import { create } from 'zustand';

/** A file that a scan saw arrive at or after `startedAt` has come since the last visit. */
export const useVisit = create<{ startedAt: number }>(() => ({ startedAt: Infinity }));

export const startVisit = (startedAt: number) => useVisit.setState({ startedAt });
