import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

import { MAX_DOCUMENT_CHARACTERS } from '@/constants/text-index-limits';
import type { FoundFile, IndexedDocument } from '@/lib/catalog/document';
import { stemOf } from '@/lib/files/paths';
import type { TextFacts } from '@/lib/text-index/facts';
import { isMeaningfulName } from '@/lib/text-index/meaningful-name';
import type { ReadStatus } from '@/lib/text-index/schema';
import { versionKey } from '@/lib/text-index/version-key';
import { reportUnexpectedError } from '@/lib/utils/errors';
import { textFactsOf } from '@/services/text-search';
import { useLibrary } from '@/stores/library';
import { useSettings } from '@/stores/settings';
import { useTextIndex } from '@/stores/text-index';

/** Many screens of rows, so that scrolling back shows titles at once. */
const MAX_REMEMBERED = 500;

/** Null: not read yet. */
const useRemembered = create(() => ({ facts: new Map<string, TextFacts | null>() }));
const wanted = new Map<string, FoundFile>();

/** One query answers all the rows that were drawn together. */
async function fetchWanted(): Promise<void> {
  const files = [...wanted.values()];
  wanted.clear();
  const answers = await textFactsOf(files);
  const earlier = [...useRemembered.getState().facts].slice(-MAX_REMEMBERED);
  useRemembered.setState({
    facts: new Map([
      ...earlier,
      ...files.map((file, at) => [versionKey(file), answers[at] ?? null] as const),
    ]),
  });
}

function request(file: FoundFile): void {
  if (wanted.size === 0) Promise.resolve().then(fetchWanted).catch(reportUnexpectedError);
  wanted.set(versionKey(file), file);
}

/** Selects from what the index knows of a file. It asks again as the index grows, without redrawing. */
function useFacts<T>(file: FoundFile | null, select: (facts: TextFacts | null | undefined) => T): T {
  // The database is left alone until launch has shown the lists.
  const isLoaded = useLibrary((state) => state.isLoaded);
  const isOn = useSettings((state) => state.searchInside);
  useEffect(() => {
    if (!file || !isLoaded || !isOn) return;
    request(file);
    return useTextIndex.subscribe(({ revision }, before) => revision !== before.revision && request(file));
  }, [file, isLoaded, isOn]);
  return useRemembered(({ facts }) => select(file && isOn ? facts.get(versionKey(file)) : undefined));
}

/** The document's title if its name says nothing, else null. */
export function useTitle(document: IndexedDocument): string | null {
  const needsTitle = useMemo(() => !isMeaningfulName(stemOf(document.name)), [document.name]);
  return useFacts(needsTitle ? document : null, (facts) => facts?.title ?? null);
}

const SEARCHABLE: Record<ReadStatus, string> = {
  searchable: 'Yes',
  'too-long': `Partly. It is too long, so only its first ${MAX_DOCUMENT_CHARACTERS / 1e6} million characters are searched.`,
  'no-text': 'No. It has no text. A scan or a photo of a page is only a picture.',
  protected: 'No. It needs a password.',
  'cannot-open': "No. It can't be opened.",
  'gave-up': 'No. Reading it took too long or too much memory.',
};

/** For Details and Rename. `searchable` is empty until the index has answered. */
export function useTextFacts(document: IndexedDocument) {
  const isOn = useSettings((state) => state.searchInside);
  const facts = useFacts(document, (known) => known);
  const whileOn = facts ? SEARCHABLE[facts.status] : facts === null ? 'Not yet. It has not been read.' : '';
  return {
    title: facts?.title ?? null,
    pageCount: facts?.pageCount ?? null,
    searchable: isOn ? whileOn : 'No. Search inside documents is off in Settings.',
  };
}
