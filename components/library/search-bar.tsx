import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { border, corner, font, fontSize, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { SortChoices } from './sort-choices';

interface SearchBarProps {
  typed: string;
  onType: (typed: string) => void;
}

/** The search field, with the sort menu beside it. */
export function SearchBar({ typed, onType }: SearchBarProps) {
  const [isSorting, setIsSorting] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const closeSort = () => setIsSorting(false);
  return (
    <View style={styles.bar}>
      <View style={[styles.field, isFocused && styles.focused]}>
        <Icon name="search" color={palette.textSoft} />
        <TextInput
          aria-label="Search file names"
          placeholder="Search file names"
          placeholderTextColor={palette.textSoft}
          value={typed}
          onChangeText={onType}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={1.3}
          style={styles.input}
        />
        {typed !== '' && <IconButton icon="close" label="Clear search" onPress={() => onType('')} />}
      </View>
      <IconButton outlined icon="sort" label="Sort" onPress={() => setIsSorting(true)} />
      {isSorting && (
        <Dialog
          title="Sort"
          onDismiss={closeSort}
          actions={<Button compact label="Done" onPress={closeSort} />}
        >
          <SortChoices label="Sort by" />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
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
