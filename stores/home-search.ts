import { create } from 'zustand';

/** One search bar serves all three tabs. */
export const useHomeSearch = create<{ typed: string }>(() => ({ typed: '' }));

export const setHomeSearch = (typed: string) => useHomeSearch.setState({ typed });
