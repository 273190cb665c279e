import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SearchBar } from '@/components/library/search-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Heading } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { setHomeSearch, useHomeSearch } from '@/stores/home-search';

/** The widths from which the header has room for each of these. The icon's is in units of the text size. */
const WIDTH_FOR = { toolsIcon: 300, largeTitle: 360, searchInLine: 640 };

/** On Home the system's Back would close the app. During a search it ends the search. */
function useBackEndsSearch(isSearching: boolean) {
  useFocusEffect(
    useCallback(() => {
      if (!isSearching || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setHomeSearch('');
        return true;
      });
      return () => subscription.remove();
    }, [isSearching]),
  );
}

export function HomeHeader() {
  const query = useHomeSearch((search) => search.query);
  const { width, fontScale } = useWindowDimensions();
  useBackEndsSearch(query !== '');
  const isWide = width >= WIDTH_FOR.searchInLine;
  const searchBar = <SearchBar query={query} onType={setHomeSearch} />;
  return (
    <>
      <View style={[styles.top, !isWide && styles.aboveSearch]}>
        <Heading size={width < WIDTH_FOR.largeTitle ? 'xl' : 'title'} maxFontSizeMultiplier={1}>
          Documents
        </Heading>
        <View style={styles.middle}>{isWide && searchBar}</View>
        <Button
          compact
          icon={width / fontScale < WIDTH_FOR.toolsIcon ? undefined : 'build'}
          label="Tools"
          onPress={() => router.push('/tools')}
          style={styles.tools}
        />
        <IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />
      </View>
      {!isWide && searchBar}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.xs },
  aboveSearch: { paddingTop: space.sm, paddingBottom: space.xs },
  middle: { flex: 1 },
  tools: { marginRight: space.xs },
});
