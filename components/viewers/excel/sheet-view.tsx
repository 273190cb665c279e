import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Opening } from '@/components/viewers/opening';
import type { SheetTab } from '@/lib/formats/excel/model';

import { CellBar } from './cell-bar';
import { SheetGrid } from './sheet-grid';
import { useSheet } from './use-sheet';

interface SheetViewProps {
  tab: SheetTab;
  zoom: number;
  onFailure: (error: unknown) => void;
}

export function SheetView({ tab, zoom, onFailure }: SheetViewProps) {
  const { grid, isComplete, progress } = useSheet(tab, onFailure);
  const [cell, setCell] = useState<{ row: number; column: number }>();
  if (!grid) return <Opening fraction={progress} />;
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
        selected={cell && grid.rangeAt(cell.row, cell.column)}
        onSelect={(row, column) => setCell({ row, column })}
      />
      {!isComplete && <ProgressBar label="Reading the rest of the sheet" fraction={progress} height={4} />}
      {cell && <CellBar grid={grid} {...cell} onClose={() => setCell(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
