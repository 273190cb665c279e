import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Caption, FileName } from '@/components/ui/text';
import { border, corner, hardShadow, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { nameOf } from '@/lib/files/paths';
import { pageCountText } from '@/lib/pdf/ranges';
import { clamp } from '@/lib/utils/clamp';

import { Thumbnail } from './photo-views';
import type { ToolInput } from './use-tool-inputs';

const GAP = space.sm;

interface InputRowProps {
  input: ToolInput;
  index: number;
  count: number;
  /** How many places the row steps aside for the one being dragged. */
  shift: number;
  onDrag: (to: number | null) => void;
  onMove: (to: number) => void;
  onRemove: () => void;
  onEdit?: () => void;
}

function InputRow({ input, index, count, shift, onDrag, onMove, onRemove, onEdit }: InputRowProps) {
  const [pitch, setPitch] = useState(1);
  const [dragged, setDragged] = useState<number | null>(null);
  const placeAt = (offset: number) => clamp(index + Math.round(offset / pitch), 0, count - 1);
  const drag = Gesture.Pan()
    .runOnJS(true)
    // Sooner than the page starts to scroll.
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      setDragged(translationY);
      onDrag(placeAt(translationY));
    })
    .onEnd(({ translationY }, isDropped) => isDropped && onMove(placeAt(translationY)))
    .onFinalize(() => {
      setDragged(null);
      onDrag(null);
    });

  const { photo, pageCount, password } = input;
  const name = onEdit ? `Page ${index + 1}` : nameOf(input.path);
  const facts = [
    count > 1 && !onEdit && `${index + 1} of ${count}`,
    pageCount && pageCountText(pageCount),
    password && 'Protected',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View
      role="listitem"
      onLayout={({ nativeEvent }) => setPitch(nativeEvent.layout.height + GAP)}
      style={[
        styles.row,
        dragged !== null && styles.lifted,
        { transform: [{ translateY: dragged ?? shift * pitch }] },
      ]}
    >
      {count > 1 && (
        <GestureDetector gesture={drag}>
          <View testID={`drag ${name}`} collapsable={false} style={styles.handle}>
            <Icon name="drag-indicator" color={palette.textSoft} />
          </View>
        </GestureDetector>
      )}
      <View style={[styles.body, count === 1 && styles.inset]}>
        {photo && <Thumbnail photo={photo} edit={input.edit} />}
        <View style={styles.fill}>
          <View style={styles.line}>
            <FileName size="md" style={styles.fill}>
              {name}
            </FileName>
            <IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />
          </View>
          <View style={styles.line}>
            <Caption
              maxFontSizeMultiplier={1.3}
              style={[styles.fill, count === 1 && facts !== '' && styles.lastLine]}
            >
              {facts}
            </Caption>
            {onEdit && (
              <IconButton
                icon="crop-rotate"
                label={`Crop and rotate ${name}`}
                color={palette.blueDeep}
                onPress={onEdit}
              />
            )}
            {count > 1 && (
              <>
                <IconButton
                  icon="arrow-upward"
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onPress={() => onMove(index - 1)}
                />
                <IconButton
                  icon="arrow-downward"
                  label={`Move ${name} down`}
                  disabled={index === count - 1}
                  onPress={() => onMove(index + 1)}
                />
              </>
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

interface InputListProps {
  inputs: ToolInput[];
  onChange: (inputs: ToolInput[]) => void;
  /** Given for scanned pages. */
  onEdit?: (input: ToolInput) => void;
}

/** The chosen files, which are put in order by dragging or with the arrows. */
export function InputList({ inputs, onChange, onEdit }: InputListProps) {
  const [from, setFrom] = useState<number | null>(null);
  const [to, setTo] = useState<number | null>(null);
  const shiftOf = (index: number) =>
    from === null || to === null
      ? 0
      : Number(index >= to && index < from) - Number(index <= to && index > from);

  return (
    <View role="list" style={styles.list}>
      {inputs.map((input, index) => {
        const others = () => inputs.filter((other) => other !== input);
        return (
          <InputRow
            key={input.key}
            input={input}
            index={index}
            count={inputs.length}
            shift={shiftOf(index)}
            onDrag={(place) => {
              setFrom(index);
              setTo(place);
            }}
            onMove={(place) => onChange([...others().slice(0, place), input, ...others().slice(place)])}
            onRemove={() => onChange(others())}
            onEdit={onEdit && (() => onEdit(input))}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: GAP },
  row: {
    flexDirection: 'row',
    borderWidth: border.thin,
    borderColor: palette.blue,
    borderRadius: corner.control,
    backgroundColor: palette.ground,
  },
  lifted: { zIndex: 1, borderColor: palette.purple, ...hardShadow('purple') },
  handle: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  inset: { paddingLeft: space.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  lastLine: { paddingBottom: space.sm },
  fill: { flex: 1 },
});
