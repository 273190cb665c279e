import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LONG_TEXT_BYTES, TEXT_STEP_BYTES } from '@/constants/text-limits';
import { palette, space } from '@/constants/theme';
import { fileSource } from '@/lib/files/file-system';
import type { Encoding } from '@/lib/formats/text/encodings';
import { TextFile } from '@/lib/formats/text/text-file';
import { clamp } from '@/lib/utils/clamp';
import { fileSystem } from '@/platform/file-system';
import { recordOpened } from '@/stores/library';
import { loadTextStyle, useTextStyle } from '@/stores/text-style';

import { Opening } from '../opening';
import type { ViewerProps } from '../viewer-props';
import { PositionControls, TextToolbar } from './text-toolbar';
import { usePassages } from './use-passages';

const LINE_SPACING = 1.4;

export default function TextViewer({ path, sizeBytes, onFailure }: ViewerProps) {
  const { fontSize, isMonospaced } = useTextStyle();
  const [chosenEncoding, setChosenEncoding] = useState<Encoding | null>(null);
  const [start, setStart] = useState(0);
  const [percent, setPercent] = useState(0);

  useEffect(() => void loadTextStyle(), []);

  const file = useMemo(
    () => new TextFile(fileSource(fileSystem, path, sizeBytes), chosenEncoding),
    [path, sizeBytes, chosenEncoding],
  );
  const { loaded, readMore } = usePassages(file, start, onFailure);
  const isShown = loaded !== null;
  useEffect(() => void (isShown && recordOpened(path)), [isShown, path]);
  if (!loaded) return <Opening />;
  if (loaded.passages.length === 0 && start === 0) {
    return <EmptyState icon="notes" title="No text" message="This file is empty." />;
  }

  const jumpTo = (offset: number) => setStart(clamp(Math.round(offset), 0, sizeBytes - TEXT_STEP_BYTES));
  const lineHeight = Math.round(fontSize * LINE_SPACING);
  const textStyle = [
    styles.text,
    { fontSize, lineHeight, minHeight: lineHeight, fontFamily: isMonospaced ? 'monospace' : 'sans-serif' },
  ];

  return (
    <View style={styles.filling}>
      <FlashList
        key={loaded.id}
        testID="text-passages"
        tabIndex={0}
        data={loaded.passages}
        // A text view does not count an empty last line, so one gets a space.
        renderItem={({ item }) => (
          <Text selectable textBreakStrategy="simple" style={textStyle}>
            {item.text.replace(/\n$/, '\n ')}
          </Text>
        )}
        ListHeaderComponent={
          start > 0 ? (
            <Button
              compact
              variant="plain"
              icon="expand-less"
              label="Earlier text"
              onPress={() => jumpTo(start - TEXT_STEP_BYTES)}
            />
          ) : null
        }
        onEndReached={readMore}
        onEndReachedThreshold={3}
        onViewableItemsChanged={({ viewableItems: [first] }) =>
          first && setPercent(Math.round((100 * first.item.offset) / sizeBytes))
        }
        contentContainerStyle={styles.page}
      />
      <TextToolbar
        encoding={loaded.encoding}
        chosenEncoding={chosenEncoding}
        onChooseEncoding={setChosenEncoding}
      >
        {sizeBytes > LONG_TEXT_BYTES && (
          <PositionControls percent={percent} onJump={(to) => jumpTo((to / 100) * sizeBytes)} />
        )}
      </TextToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  page: { padding: space.md },
  text: { color: palette.text, includeFontPadding: false },
});
