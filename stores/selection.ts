import { create } from 'zustand';

import type { IndexedDocument } from '@/lib/catalog/document';
import { selectAll, selectNone, toggleSelected, type Selection } from '@/lib/lists/selection';

/** The files that are chosen in the list in sight. Null while files are not being chosen. */
export const useSelection = create<{ selection: Selection | null }>(() => ({ selection: null }));

const change = (next: (selection: Selection) => Selection) =>
  useSelection.setState(({ selection }) => ({ selection: selection && next(selection) }));

export const startChoosing = (documents: Selection['documents'], first: IndexedDocument) =>
  useSelection.setState({ selection: toggleSelected(selectNone(documents), first) });

export const stopChoosing = () => useSelection.setState({ selection: null });

export const toggleChosen = (document: IndexedDocument) =>
  change((selection) => toggleSelected(selection, document));

export const chooseAll = () => change(({ documents }) => selectAll(documents));
export const chooseNone = () => change(({ documents }) => selectNone(documents));
