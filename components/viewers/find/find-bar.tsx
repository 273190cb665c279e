import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, Text, TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Body, Caption } from '@/components/ui/text';
import { useFocus } from '@/components/ui/text-field';
import { border, corner, font, fontSize, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { highlightStyles } from './highlighted';
import type { SearchProgress } from './use-search';

/** Any larger, and the bar and the keyboard would leave no room for the document. */
const TEXT_GROWTH = 1.3;

interface FindBarProps {
  query: string;
  onType: (query: string) => void;
  /** Undefined until there is a word to look for. */
  search: SearchProgress | undefined;
  showsLine: boolean;
  onClose: () => void;
}

function statusOf({ state, index, problem }: SearchProgress): string {
  if (!state || index === undefined) {
    if (problem || !state?.isDone) return problem ?? 'Searching…';
    return state.hasText ? 'No matches' : 'This document has no text to search. It may be a scan.';
  }
  const { skipped, matches, hasMore, isDone, mode } = state;
  const count = `${skipped + index + 1} of ${skipped + matches.length}${hasMore || !isDone ? '+' : ''}`;
  const note = problem ?? (mode === 'words' ? 'The words stand apart.' : undefined);
  return note ? `${count}. ${note}` : count;
}

function useSystemBack(onBack: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

export function FindBar({ query, onType, search, showsLine, onClose }: FindBarProps) {
  const [isFocused, focusEvents] = useFocus();
  // A search result brings its words, and the keyboard would cover the match.
  const [startsEmpty] = useState(query === '');
  useSystemBack(onClose);
  const line = search?.current?.line;

  function step(steps: number) {
    Keyboard.dismiss();
    search?.stepBy(steps);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <TextInput
          aria-label="Find in this document"
          placeholder="Find"
          placeholderTextColor={palette.textSoft}
          value={query}
          onChangeText={onType}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
          {...focusEvents}
          autoFocus={startsEmpty}
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          enterKeyHint="search"
          maxFontSizeMultiplier={TEXT_GROWTH}
          style={[styles.input, isFocused && styles.focused]}
        />
        <IconButton icon="expand-less" label="Previous match" disabled={!line} onPress={() => step(-1)} />
        <IconButton icon="expand-more" label="Next match" disabled={!line} onPress={() => step(1)} />
        <IconButton icon="close" label="Close Find" onPress={onClose} />
      </View>
      <Caption testID="find-status" aria-live="polite" maxFontSizeMultiplier={TEXT_GROWTH}>
        {search ? statusOf(search) : ' '}
      </Caption>
      {showsLine && (
        <Body testID="find-line" size="md" numberOfLines={1} maxFontSizeMultiplier={TEXT_GROWTH}>
          {line ? line.before : ' '}
          {line && (
            <Text testID="find-current-match" style={highlightStyles.current}>
              {line.text}
            </Text>
          )}
          {line?.after}
        </Body>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    borderBottomWidth: border.thin,
    borderBottomColor: palette.blue,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: corner.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: palette.text,
    fontFamily: font.regular,
    fontSize: fontSize.lg,
  },
  focused: { borderColor: palette.purple },
});
