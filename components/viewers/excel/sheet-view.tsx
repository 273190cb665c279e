import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Opening } from '@/components/viewers/opening';
import { rangeOf } from '@/lib/formats/excel/grid/grid';
import type { SheetTab } from '@/lib/formats/excel/model';
import { CANNOT_OPEN_SHEET } from '@/lib/formats/excel/workbook';
import { CannotOpenError } from '@/lib/utils/errors';

import { CellBar } from './cell-bar';
import { SheetGrid } from './sheet-grid';
import type { Landing, SheetPlace } from './sheet-place';
import { useSheet } from './use-sheet';

/** A preview has a screenful of rows below this one. */
const PREVIEW_PLACE_ROWS = 20;

interface SheetViewProps {
  tab: SheetTab;
  zoom: number;
  start: SheetPlace;
  landing: Landing | undefined;
  onMove: (place: Partial<SheetPlace>) => void;
  /** Whether it is the workbook's only sheet, so that its damage is the file's. */
  isAlone: boolean;
  onFailure: (error: unknown) => void;
}

export function SheetView({ tab, zoom, start, landing, onMove, isAlone, onFailure }: SheetViewProps) {
  const { grid, isComplete, progress, failure } = useSheet(tab);
  const [cell, setCell] = useState<{ row: number; column: number }>();
  const damage = !isAlone && failure instanceof CannotOpenError ? failure.reason : undefined;
  useEffect(() => {
    if (failure && !damage) onFailure(failure);
  }, [failure, damage, onFailure]);

  if (damage)
    return (
      <EmptyState
        icon="error-outline"
        title={CANNOT_OPEN_SHEET}
        message={`${damage} Choose another sheet below.`}
      />
    );
  // The top of a long sheet is no use to someone who is going further down.
  if (!grid || (!isComplete && start.row > PREVIEW_PLACE_ROWS)) return <Opening fraction={progress} />;
  if (grid.sheet.rowCount === 0) {
    return (
      <EmptyState icon="grid-off" title="Empty sheet" message={`Nothing is written on “${tab.name}”.`} />
    );
  }

  return (
    <View style={styles.fill}>
      <SheetGrid
        grid={grid}
        zoom={zoom}
        start={start}
        landing={isComplete ? landing : undefined}
        onMove={onMove}
        selected={cell && (grid.merges.at(cell.row, cell.column) ?? rangeOf(cell.row, cell.column))}
        onSelect={(row, column) => setCell({ row, column })}
      />
      {!isComplete && <ProgressBar label="Reading the rest of the sheet" fraction={progress} height={4} />}
      {cell && <CellBar grid={grid} {...cell} onClose={() => setCell(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
