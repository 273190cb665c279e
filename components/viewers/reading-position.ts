import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { POSITION_SAVE_DELAY_MS } from '@/constants/find-limits';
import type { ReadingPosition } from '@/lib/catalog/user-data';
import type { Place } from '@/lib/extract/passage';
import { recordPosition, useLibrary } from '@/stores/library';

export type PositionIn<Kind extends Place['kind']> = Extract<Place, { kind: Kind }> & { fraction?: number };

export interface PositionTracker {
  latest(): ReadingPosition | undefined;
  report(position: ReadingPosition): void;
  save(): void;
}

function createTracker(path: string, start: ReadingPosition | undefined): PositionTracker {
  // The stored position is read late, since the library may still be loading.
  let latest = start;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function save() {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    void recordPosition(path, latest!);
  }

  function report(position: ReadingPosition) {
    latest = position;
    clearTimeout(timer);
    timer = setTimeout(save, POSITION_SAVE_DELAY_MS);
  }

  return { latest: () => (latest ??= useLibrary.getState().userData.get(path)?.position), report, save };
}

/** Stores the position when scrolling pauses, when the screen closes and when the app leaves the front. */
export function usePositionTracker(path: string, start: ReadingPosition | undefined): PositionTracker {
  const [tracker] = useState(() => createTracker(path, start));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', tracker.save);
    return () => {
      subscription.remove();
      tracker.save();
    };
  }, [tracker]);
  return tracker;
}

export const ReadingPositionContext = createContext<PositionTracker | null>(null);

/**
 * `start` is where to open: a search result's place, or where the file was left. The file may have shrunk
 * since, so clamp it. `report` is cheap enough for every scroll event, and renders nothing.
 */
export function useReadingPosition<Kind extends Place['kind']>(kind: Kind) {
  const tracker = use(ReadingPositionContext)!;
  function latest(): PositionIn<Kind> | undefined {
    const position = tracker.latest();
    return position?.kind === kind ? (position as PositionIn<Kind>) : undefined;
  }
  const [start] = useState(latest);
  return { start, latest, report: tracker.report as (position: PositionIn<Kind>) => void };
}
