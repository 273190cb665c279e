import { create } from 'zustand';

/** One search bar serves all three tabs. */
export const useHomeSearch = create<{ query: string }>(() => ({ query: '' }));

export const setHomeSearch = (query: string) => useHomeSearch.setState({ query });
