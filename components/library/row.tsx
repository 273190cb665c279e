import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScaledSize } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Pressable } from '@/components/ui/pressable';
import { Icon } from '@/components/ui/icon';
import { Body, Caption, FileName, nameCapacity } from '@/components/ui/text';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import type { FoundFile } from '@/lib/catalog/document';
import { highlight, type NamePart } from '@/lib/catalog/search';
import { nameOf } from '@/lib/files/paths';
import { cutMiddle } from '@/lib/utils/cut-middle';
import { formatDay, formatSize } from '@/lib/utils/format';
import { locationLabel } from '@/services/locations';

import { Highlighted } from './highlighted';
import { TypeTile } from './type-tile';

const TILE_SIZE = 40;
const TILE_COLUMN = space.md + TILE_SIZE + space.md - space.xs;
/** From this width, a chat's "DOC-20260312-WA0007.pdf" fits on one line at the larger size. */
const WIDTH_FOR_LARGE_NAMES = 410;
/** Past this text size a name needs a third line to be told from others. */
const LARGE_TEXT = 1.25;
const TEXT_GROWTH = 1.6;

/** The controls at a row's end then stand one above the other, which leaves its words more room. */
const isNarrowWindow = ({ width, fontScale }: ScaledSize) => width / fontScale < 260;

const matchedLength = (parts: NamePart[]) =>
  parts.reduce((length, { text, isMatch }) => length + (isMatch ? text.length : 0), 0);

function RowName({ name, query }: { name: string; query: string }) {
  const window = useWindowDimensions();
  const { width, fontScale } = window;
  const size = width < WIDTH_FOR_LARGE_NAMES ? 'md' : 'lg';
  const room = width - TILE_COLUMN - (isNarrowWindow(window) ? 1 : 2) * TOUCH_TARGET;
  const cutName = cutMiddle(name, nameCapacity(room, fontScale > LARGE_TEXT ? 3 : 2, size));
  const whole = highlight(name, query);
  const cut = cutName === name ? whole : highlight(cutName, query);
  return (
    <FileName testID="file-name" size={size} numberOfLines={0}>
      {/* A name is not cut where that would hide why it was found. */}
      <Highlighted parts={matchedLength(cut) < matchedLength(whole) ? whole : cut} />
    </FileName>
  );
}

interface RowProps {
  file: FoundFile;
  type: ComponentProps<typeof TypeTile>['type'];
  /** The search text, whose matches in the name are highlighted. */
  query?: string;
  /** For a file whose name says nothing. */
  title?: string | null;
  /** The words around a match inside the file. */
  snippet?: NamePart[];
  /** Size, day and location by default. */
  facts?: string[];
  badge?: ComponentProps<typeof Badge>;
  /** Given for a row that is a checkbox. */
  isChosen?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** A shortcut for fingers. Screen readers and keyboards need another way to do the same. */
  onPressTile?: () => void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export const CANNOT_OPEN = { label: "Can't open" };

/** How a file looks in any list. */
export function Row(props: RowProps) {
  const { file, type, query = '', snippet, badge, isChosen, onPress, onLongPress, onPressTile } = props;
  const { path } = file;
  const name = nameOf(path);
  const facts = props.facts ?? [formatSize(file.sizeBytes), formatDay(file.modifiedAt), locationLabel(path)];
  const snippetText = snippet?.map(({ text }) => text).join('');
  const title = props.title && !snippetText?.startsWith(props.title) ? props.title : undefined;
  const spoken = [name, title, snippetText, badge?.label.toLowerCase(), ...facts];
  const isNarrow = isNarrowWindow(useWindowDimensions());
  const isCheckbox = isChosen !== undefined;
  return (
    <View testID="file-row" style={[styles.row, isChosen && styles.chosen]}>
      <Pressable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isChosen}
        aria-label={spoken.filter(Boolean).join(', ')}
        subject={path}
        takesSecondTap="never"
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [styles.file, pressed && styles.pressed]}
      >
        <View style={styles.tile}>
          <TypeTile type={type} size={TILE_SIZE} />
        </View>
        <View style={styles.words}>
          <RowName name={name} query={query} />
          {title && (
            <Body
              size="md"
              color={snippetText ? palette.textSoft : palette.text}
              numberOfLines={1}
              maxFontSizeMultiplier={TEXT_GROWTH}
            >
              {title}
            </Body>
          )}
          {snippet && !!snippetText && (
            <Body
              testID="snippet"
              size="md"
              numberOfLines={isNarrow ? 5 : 3}
              maxFontSizeMultiplier={TEXT_GROWTH}
            >
              <Highlighted parts={snippet} />
            </Body>
          )}
          <View style={styles.facts}>
            {badge && <Badge {...badge} />}
            <Caption numberOfLines={3} maxFontSizeMultiplier={TEXT_GROWTH} style={styles.caption}>
              {facts.join(' · ')}
            </Caption>
          </View>
        </View>
        {isCheckbox && (
          <View style={styles.checkbox}>
            <Icon name={isChosen ? 'check-box' : 'check-box-outline-blank'} color={palette.blueDeep} />
          </View>
        )}
      </Pressable>
      {onPressTile && (
        <Pressable
          testID="type-tile"
          aria-hidden
          tabIndex={-1}
          subject={path}
          onPress={onPressTile}
          onLongPress={onLongPress}
          style={({ pressed }) => [styles.overTile, pressed && styles.tilePressed]}
        />
      )}
      <View style={!isNarrow && styles.sideBySide}>{props.children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: border.thin,
    borderBottomColor: palette.hairline,
  },
  chosen: { backgroundColor: palette.bluePale },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.md - space.xs },
  pressed: { backgroundColor: palette.surfaceDeep },
  tile: { width: TILE_COLUMN, paddingLeft: space.md },
  overTile: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TILE_COLUMN - space.xs },
  tilePressed: { backgroundColor: palette.ground, opacity: 0.4 },
  words: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  caption: { flexShrink: 1 },
  sideBySide: { flexDirection: 'row' },
  checkbox: { paddingHorizontal: space.md },
});
