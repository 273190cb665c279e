import { router } from 'expo-router';

import { useIndexingStatus } from '@/components/text-index/use-indexing-status';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { setHomeSearch, setHomeSource } from '@/stores/home-search';

interface NoMatchesProps {
  query: string;
  /** The part of the library that was searched, if it was not all of it: "Favorites", "PDF". */
  within?: string;
  /** The list is a screen above Home, and not one of its tabs. */
  isAboveHome?: boolean;
}

export function NoMatches({ query, within, isAboveHome }: NoMatchesProps) {
  const isIncomplete = useIndexingStatus(true) !== null;
  const searchEverything = () => {
    setHomeSearch(query);
    setHomeSource(undefined);
    if (isAboveHome) router.dismissTo('/all');
    else router.navigate('/all');
  };
  const nothing = `Nothing${within ? ` in ${within}` : ''} matches “${query.trim()}”.`;
  return (
    <EmptyState
      icon="search-off"
      title="No matches"
      message={isIncomplete ? `${nothing} Some documents have not been read yet.` : nothing}
    >
      {within && <Button label="Search everything" onPress={searchEverything} />}
    </EmptyState>
  );
}
