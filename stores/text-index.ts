import { create } from 'zustand';

import { CacheDatabase } from '@/lib/database/cache-database';
import { TEXT_INDEX_SCHEMA } from '@/lib/text-index/schema';
import { databases } from '@/platform/database';

export interface TextIndexState {
  /** How many listed documents have been read. Null until a pass has counted them. */
  readCount: number | null;
  /** Why the others are not being read. */
  obstacle: 'no-space' | 'index-full' | 'no-pdf-engine' | null;
  /** Rises whenever a search could give other results. */
  revision: number;
  isInBackground: boolean;
}

export const useTextIndex = create<TextIndexState>(() => ({
  readCount: null,
  obstacle: null,
  revision: 0,
  isInBackground: false,
}));

/** It opens on first use. */
export const textDatabase = new CacheDatabase(databases, TEXT_INDEX_SCHEMA);

export const announceTextChange = () => useTextIndex.setState(({ revision }) => ({ revision: revision + 1 }));

export const setAppInBackground = (isInBackground: boolean) => useTextIndex.setState({ isInBackground });
