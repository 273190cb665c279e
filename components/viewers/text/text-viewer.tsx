import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { LONG_TEXT_BYTES } from '@/constants/text-limits';
import { fileSource } from '@/lib/files/file-system';
import { type Encoding, isEncoding } from '@/lib/formats/text/encodings';
import { sectionPassages } from '@/lib/formats/text/sections';
import { TextFile } from '@/lib/formats/text/text-file';
import { fileSystem } from '@/platform/file-system';
import { recordEncoding, recordOpened, useLibrary } from '@/stores/library';
import { loadTextStyle } from '@/stores/text-style';

import { useFind } from '../find/use-find';
import { Opening } from '../opening';
import { useReadingPosition } from '../reading-position';
import type { ViewerProps } from '../viewer-props';
import { TextList } from './text-list';
import { PositionControls, TextToolbar } from './text-toolbar';
import { byteOf, targetAt, type TextTarget, useRows } from './use-rows';

/** How far down the screen a match is put, and the line that was first before "Earlier text". */
const SCREEN_DEPTH = { match: 0.35, afterEarlier: 0.8 };

function rememberedEncoding(path: string): Encoding | null {
  const name = useLibrary.getState().userData.get(path)?.encoding;
  return isEncoding(name) ? name : null;
}

export default function TextViewer({ path, sizeBytes, onFailure }: ViewerProps) {
  const position = useReadingPosition('offset');
  // The file may have shrunk since the position was stored.
  const targetOf = ({ offset = 0, fraction = 0 } = {}) =>
    offset < sizeBytes ? { offset, fraction, screenDepth: 0 } : targetAt(sizeBytes, sizeBytes);
  const percentOf = (point: TextTarget) => Math.round((100 * byteOf(point, sizeBytes)) / sizeBytes);
  const [target, setTarget] = useState(() => targetOf(position.start));
  const [percent, setPercent] = useState(() => percentOf(target));
  const [chosenEncoding, setChosenEncoding] = useState(() => rememberedEncoding(path));
  const [hasStyle, setHasStyle] = useState(false);
  useEffect(() => void loadTextStyle().finally(() => setHasStyle(true)), []);

  const file = useMemo(
    () => new TextFile(fileSource(fileSystem, path, sizeBytes), chosenEncoding),
    [path, sizeBytes, chosenEncoding],
  );
  const { loaded, readMore } = useRows(file, target, onFailure);
  const isShown = loaded !== undefined && hasStyle;
  useEffect(() => void (isShown && recordOpened(path)), [isShown, path]);

  function arriveAt(point: TextTarget) {
    position.report({ kind: 'offset', offset: point.offset, fraction: point.fraction });
    setPercent(percentOf(point));
  }

  function goTo(point: TextTarget) {
    setTarget(point);
    arriveAt(point);
  }

  function chooseEncoding(encoding: Encoding | null) {
    setChosenEncoding(encoding);
    setTarget(targetOf(position.latest()));
    void recordEncoding(path, encoding ?? undefined);
  }

  useFind(file, sectionPassages, ({ place, passage, start }) =>
    goTo({ offset: place.offset, fraction: start / passage.length, screenDepth: SCREEN_DEPTH.match }),
  );

  if (!isShown) return <Opening />;
  if (loaded.rows.length === 0)
    return <EmptyState icon="notes" title="No text" message="This file is empty." />;
  return (
    <View style={styles.filling}>
      <TextList
        key={loaded.id}
        loaded={loaded}
        onEndReached={readMore}
        onEarlier={() => goTo({ offset: loaded.start, fraction: 0, screenDepth: SCREEN_DEPTH.afterEarlier })}
        onScroll={arriveAt}
      />
      <TextToolbar
        encoding={loaded.encoding}
        chosenEncoding={chosenEncoding}
        onChooseEncoding={chooseEncoding}
      >
        {sizeBytes > LONG_TEXT_BYTES && (
          <PositionControls
            percent={percent}
            onJump={(to) => goTo(targetAt((to / 100) * sizeBytes, sizeBytes))}
          />
        )}
      </TextToolbar>
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
