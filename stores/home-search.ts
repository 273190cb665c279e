import { create } from 'zustand';

/** One search bar serves all three tabs. `source` is the id of the chosen chip. */
export const useHomeSearch = create<{ query: string; source?: string }>(() => ({ query: '' }));

export const setHomeSearch = (query: string) => useHomeSearch.setState({ query });
export const setHomeSource = (source: string | undefined) => useHomeSearch.setState({ source });
