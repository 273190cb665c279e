import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LONG_TEXT_BYTES, TEXT_SIZES, TEXT_STEP_BYTES } from '@/constants/text-limits';
import { border, palette, space } from '@/constants/theme';
import { usePassages } from '@/hooks/use-passages';
import { fileSource } from '@/lib/files/file-system';
import { type Encoding, ENCODINGS } from '@/lib/formats/text/encodings';
import { TextFile } from '@/lib/formats/text/text-file';
import { fileSystem } from '@/platform/file-system';
import { loadTextStyle, saveTextStyle, useTextStyle } from '@/stores/text-style';

import { Opening } from '../opening';
import type { ViewerProps } from '../viewer-props';
import { EncodingDialog } from './encoding-dialog';
import { RangeSlider } from './range-slider';

const LINE_SPACING = 1.4;

export default function TextViewer({ path, sizeBytes, onFailure }: ViewerProps) {
  const { fontSize, isMonospaced } = useTextStyle();
  const [chosenEncoding, setChosenEncoding] = useState<Encoding | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const [start, setStart] = useState(0);
  const [percent, setPercent] = useState(0);

  useEffect(() => void loadTextStyle(), []);

  const file = useMemo(
    () => new TextFile(fileSource(fileSystem, path, sizeBytes), chosenEncoding),
    [path, sizeBytes, chosenEncoding],
  );
  const { loaded, readMore } = usePassages(file, start, onFailure);
  if (!loaded) return <Opening />;
  if (loaded.passages.length === 0 && start === 0) {
    return <EmptyState icon="notes" title="No text" message="This file is empty." />;
  }

  const jumpTo = (offset: number) =>
    setStart(Math.max(0, Math.min(Math.round(offset), sizeBytes - TEXT_STEP_BYTES)));
  const lineHeight = Math.round(fontSize * LINE_SPACING);
  const textStyle = [
    styles.text,
    { fontSize, lineHeight, minHeight: lineHeight, fontFamily: isMonospaced ? 'monospace' : 'sans-serif' },
  ];
  const encodingName = ENCODINGS[loaded.encoding].name;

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
              look="plain"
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
      <View style={styles.toolbar}>
        {sizeBytes > LONG_TEXT_BYTES && (
          <View style={styles.controls}>
            <RangeSlider
              icon="swap-vert"
              label="Position in the file"
              value={percent}
              minimumValue={0}
              maximumValue={100}
              onSlidingComplete={(value) => jumpTo((value / 100) * sizeBytes)}
            />
            <IconButton
              icon="vertical-align-bottom"
              label="Go to the last lines"
              onPress={() => jumpTo(sizeBytes)}
            />
          </View>
        )}
        <View style={styles.controls}>
          <RangeSlider
            icon="format-size"
            label="Text size"
            value={fontSize}
            minimumValue={TEXT_SIZES.min}
            maximumValue={TEXT_SIZES.max}
            onValueChange={(size) => useTextStyle.setState({ fontSize: size })}
            onSlidingComplete={(size) => saveTextStyle({ fontSize: size })}
          />
          <IconButton
            icon="code"
            label="Monospaced font"
            selected={isMonospaced}
            onPress={() => saveTextStyle({ isMonospaced: !isMonospaced })}
          />
          <Button
            compact
            look="outlined"
            label={encodingName}
            description={`Encoding: ${encodingName}`}
            onPress={() => setChoosing(true)}
          />
        </View>
      </View>
      {isChoosing && (
        <EncodingDialog
          chosen={chosenEncoding}
          onChoose={(encoding) => {
            setChosenEncoding(encoding);
            setChoosing(false);
          }}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  page: { padding: space.md },
  text: { color: palette.text, includeFontPadding: false },
  toolbar: { padding: space.sm, borderTopWidth: border.thick, borderColor: palette.blue },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
