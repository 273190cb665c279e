import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileList } from '@/components/library/file-list';
import { TypeFolders } from '@/components/library/type-folders';
import { setHomeSource, useHomeSearch } from '@/stores/home-search';
import { useSettings } from '@/stores/settings';

import { LimitedBanner } from './limited-banner';

/** A tab out of sight keeps the text that it last had, so that a keystroke searches only one list. */
function useTypedInSight(): string {
  const isFocused = useIsFocused();
  const query = useHomeSearch((search) => (isFocused ? search.query : null));
  const [lastQuery, setLastQuery] = useState(query ?? '');
  if (query !== null && query !== lastQuery) setLastQuery(query);
  return query ?? lastQuery;
}

export function HomeTab({ tab }: { tab: 'all' | 'types' | 'favorites' }) {
  const query = useTypedInSight();
  const source = useHomeSearch((search) => search.source);
  const isLimited = useSettings((settings) => settings.permission !== 'granted');
  return (
    <View style={styles.tab}>
      {tab === 'types' && query.trim() === '' ? (
        <TypeFolders />
      ) : (
        <FileList
          filter={{ favoritesOnly: tab === 'favorites' }}
          query={query}
          source={source}
          onSource={setHomeSource}
          banner={isLimited && tab === 'all' && <LimitedBanner />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
