import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { palette, space, TOUCH_TARGET } from '@/constants/theme';
import { nameOf } from '@/lib/files/paths';
import { dismissNotice, showUndo, useNotices } from '@/stores/notices';

import type { ToolInput } from './admit-input';
import { InputRow } from './input-row';

/** A browser reports no new layout for a row that has only moved, so there such a row is mounted again. */
const keyOf = ({ key }: ToolInput, index: number) => (Platform.OS === 'web' ? `${key} ${index}` : key);

const GRIP_MS = 10;

/**
 * `onPressIn` can come after a quick tap has ended, and a drag that starts then never ends. So a browser starts it
 * at the pointer event, and Android, which sends none, after the shortest hold. A screen reader has the arrows.
 */
function DragHandle({ name }: { name: string }) {
  const drag = useReorderableDrag();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={`drag ${name}`}
      onPointerDown={drag}
      onLongPress={drag}
      delayLongPress={GRIP_MS}
      onPress={() => undefined}
      style={styles.handle}
    >
      <Icon name="drag-indicator" color={palette.textSoft} />
    </Pressable>
  );
}

/** Like `showUndo`, but the offer ends with the screen that it would change. */
function useScreenUndo() {
  const shownId = useRef<number>(undefined);
  useEffect(
    () => () => {
      if (shownId.current !== undefined && useNotices.getState().notice?.id === shownId.current)
        dismissNotice();
    },
    [],
  );
  return (message: string, undo: () => void) => {
    showUndo(message, undo);
    shownId.current = useNotices.getState().notice?.id;
  };
}

interface InputListProps {
  inputs: ToolInput[];
  onChange: (update: (all: ToolInput[]) => ToolInput[]) => void;
  /** Given for scanned pages. */
  onEdit?: (input: ToolInput) => void;
  /** The rest of the form, which scrolls with the rows. */
  children: ReactElement;
}

/** The chosen files, which are put in order by dragging or with the arrows. */
export function InputList({ inputs, onChange, onEdit, children }: InputListProps) {
  const offerUndo = useScreenUndo();
  const count = inputs.length;
  const move = (from: number, to: number) => onChange((all) => reorderItems(all, from, to));

  function renderRow({ item: input, index }: { item: ToolInput; index: number }) {
    const name = onEdit ? `Page ${index + 1}` : nameOf(input.path);
    const remove = () => {
      onChange((all) => all.filter(({ key }) => key !== input.key));
      offerUndo(`${onEdit ? name : `"${name}"`} was removed.`, () =>
        onChange((all) => [...all.slice(0, index), input, ...all.slice(index)]),
      );
    };
    return (
      <View style={styles.cell}>
        <InputRow
          input={input}
          name={name}
          position={count > 1 && !onEdit ? `${index + 1} of ${count}` : undefined}
          handle={count > 1 && <DragHandle name={name} />}
          onRemove={remove}
        >
          {onEdit && (
            <IconButton
              icon="crop-rotate"
              label={`Crop and rotate ${name}`}
              color={palette.blueDeep}
              onPress={() => onEdit(input)}
            />
          )}
          {count > 1 && (
            <>
              <IconButton
                icon="arrow-upward"
                label={`Move ${name} up`}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="arrow-downward"
                label={`Move ${name} down`}
                disabled={index === count - 1}
                onPress={() => move(index, index + 1)}
              />
            </>
          )}
        </InputRow>
      </View>
    );
  }

  return (
    <ReorderableList
      persistentScrollbar
      data={inputs}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onReorder={({ from, to }) => move(from, to)}
      ListFooterComponent={children}
      ListFooterComponentStyle={[styles.rest, count > 0 && styles.belowRows]}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.md, paddingBottom: space.xl },
  cell: { paddingBottom: space.sm },
  // Without `touchAction`, a browser would take the drag for scrolling.
  handle: { width: TOUCH_TARGET, touchAction: 'none', alignItems: 'center', justifyContent: 'center' },
  rest: { gap: space.lg },
  belowRows: { paddingTop: space.sm },
});
