import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SearchBar } from '@/components/library/search-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Heading } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { setHomeSearch, useHomeSearch } from '@/stores/home-search';

/** Below this width, in units of the text size, the title, Tools and Settings need the smaller title to fit. */
const ROOMY_WIDTH = 360;

export function HomeHeader() {
  const typed = useHomeSearch((search) => search.typed);
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      <View style={styles.top}>
        <Heading
          size={width / fontScale < ROOMY_WIDTH ? 'lg' : 'title'}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          style={styles.title}
        >
          Documents
        </Heading>
        <Button compact icon="build" label="Tools" onPress={() => router.push('/tools')} />
        <IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />
      </View>
      <SearchBar typed={typed} onType={setHomeSearch} />
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
});
