import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { BottomBar } from '@/components/ui/notice-area';
import { TEXT_SIZES } from '@/constants/text-limits';
import { border, palette, space } from '@/constants/theme';
import { type Encoding, ENCODINGS } from '@/lib/formats/text/encodings';
import { saveTextStyle, useTextStyle } from '@/stores/text-style';

import { EncodingDialog } from './encoding-dialog';
import { RangeSlider } from './range-slider';

interface TextToolbarProps {
  /** The one that the text is shown in. */
  encoding: Encoding;
  /** Null stands for automatic detection. */
  chosenEncoding: Encoding | null;
  onChooseEncoding: (encoding: Encoding | null) => void;
  /** A row above the other controls. */
  children?: ReactNode;
}

export function TextToolbar({ encoding, chosenEncoding, onChooseEncoding, children }: TextToolbarProps) {
  const { fontSize, isMonospaced } = useTextStyle();
  const [isChoosing, setChoosing] = useState(false);
  const { name } = ENCODINGS[encoding];
  return (
    <BottomBar style={styles.toolbar}>
      {children}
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
          variant="outlined"
          label={name}
          description={`Encoding: ${name}`}
          onPress={() => setChoosing(true)}
        />
      </View>
      {isChoosing && (
        <EncodingDialog
          chosen={chosenEncoding}
          onChoose={(choice) => {
            onChooseEncoding(choice);
            setChoosing(false);
          }}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </BottomBar>
  );
}

export function PositionControls({
  percent,
  onJump,
}: {
  percent: number;
  onJump: (percent: number) => void;
}) {
  return (
    <View style={styles.controls}>
      <RangeSlider
        icon="swap-vert"
        label="Position in the file"
        value={percent}
        minimumValue={0}
        maximumValue={100}
        onSlidingComplete={onJump}
      />
      <IconButton icon="vertical-align-bottom" label="Go to the last lines" onPress={() => onJump(100)} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: space.sm, borderTopWidth: border.thick, borderColor: palette.blue },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
