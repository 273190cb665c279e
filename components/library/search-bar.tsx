import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useFocus } from '@/components/ui/text-field';
import { border, corner, font, fontSize, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { deferBackgroundWork } from '@/stores/background';
import { useSettings } from '@/stores/settings';

interface SearchBarProps {
  query: string;
  onType: (query: string) => void;
  /** For a list that does not search inside its files. */
  namesOnly?: boolean;
}

export function SearchBar({ query, onType, namesOnly }: SearchBarProps) {
  const searchesText = useSettings((settings) => settings.searchInside && !namesOnly);
  const [isFocused, focusEvents] = useFocus();
  return (
    <View style={styles.bar}>
      <View style={[styles.field, isFocused && styles.focused]}>
        <Icon name="search" color={palette.textSoft} />
        <TextInput
          aria-label="Search documents"
          placeholder={searchesText ? 'Search names and text' : 'Search file names'}
          placeholderTextColor={palette.textSoft}
          value={query}
          onChangeText={(text) => {
            deferBackgroundWork();
            onType(text);
          }}
          {...focusEvents}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.3}
          style={styles.input}
        />
        {query !== '' && <IconButton icon="close" label="Clear search" onPress={() => onType('')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: space.md, paddingVertical: space.sm },
  field: {
    flex: 1,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: corner.control,
  },
  focused: { borderColor: palette.purple },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
    fontFamily: font.regular,
    fontSize: fontSize.lg,
  },
});
