import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileList } from '@/components/library/file-list';
import { TypeFolders } from '@/components/library/type-folders';
import { useHomeSearch } from '@/stores/home-search';
import { useSettings } from '@/stores/settings';

import { LimitedBanner } from './limited-banner';

/** A tab out of sight keeps the text that it last had, so that a keystroke searches only one list. */
function useTypedInSight(): string {
  const isFocused = useIsFocused();
  const typed = useHomeSearch((search) => (isFocused ? search.typed : null));
  const [lastTyped, setLastTyped] = useState(typed ?? '');
  if (typed !== null && typed !== lastTyped) setLastTyped(typed);
  return typed ?? lastTyped;
}

export function HomeTab({ tab }: { tab: 'all' | 'types' | 'favorites' }) {
  const typed = useTypedInSight();
  const isLimited = useSettings((settings) => settings.permission !== 'granted');
  return (
    <View style={styles.tab}>
      {isLimited && tab === 'all' && <LimitedBanner />}
      {tab === 'types' && typed.trim() === '' ? (
        <TypeFolders />
      ) : (
        <FileList filter={{ favoritesOnly: tab === 'favorites' }} typed={typed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
