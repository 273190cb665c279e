import { create } from 'zustand';

import type { DuplicateGroup } from '@/lib/duplicates/group';

import { useLibrary } from './library';

interface DuplicatesState {
  /** In no order. */
  groups: readonly DuplicateGroup[];
  /** From 0 to 1. Below 1, more groups may follow. */
  progress: number;
}

const NOT_COMPARED: DuplicatesState = { groups: [], progress: 0 };

export const useDuplicates = create<DuplicatesState>(() => NOT_COMPARED);

useLibrary.subscribe(({ isLoaded }) => {
  if (!isLoaded) useDuplicates.setState(NOT_COMPARED);
});
