import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SearchBar } from '@/components/library/search-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Heading } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useSystemBack } from '@/hooks/use-system-back';
import { setHomeSearch, useHomeSearch } from '@/stores/home-search';

/** The widths from which the header has room for each of these. */
const WIDTH_FOR = { largeTitle: 360, searchInLine: 560 };

const endSearch = () => setHomeSearch('');

export function HomeHeader() {
  const query = useHomeSearch((search) => search.query);
  const { width } = useWindowDimensions();
  // On Home the system's Back would close the app.
  useSystemBack(query !== '', endSearch);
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
          raised
          variant="outlined"
          takesSecondTap="never"
          label="Tools"
          onPress={() => router.push('/tools')}
          style={styles.tools}
        />
        <IconButton
          icon="settings"
          label="Settings"
          takesSecondTap="never"
          onPress={() => router.push('/settings')}
        />
      </View>
      {!isWide && searchBar}
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.xs },
  aboveSearch: { paddingTop: space.sm, paddingBottom: space.xs },
  middle: { flex: 1 },
  tools: { marginRight: space.sm, paddingHorizontal: space.md - space.xs },
});
