import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Opening } from '@/components/viewers/opening';
import { useDocumentModel } from '@/components/viewers/use-document-model';
import type { ViewerProps } from '@/components/viewers/viewer-props';
import { ZoomButtons } from '@/components/viewers/zoom-buttons';
import { border, palette } from '@/constants/theme';
import { readExcel } from '@/lib/formats/excel/read-excel';

import { SheetTabs } from './sheet-tabs';
import { SheetView } from './sheet-view';

const ZOOMS = [0.5, 0.65, 0.8, 1, 1.25, 1.5, 2];

export default function ExcelViewer({ path, format, onFailure }: ViewerProps) {
  const { model, progress } = useDocumentModel(
    path,
    (bytes, work) => readExcel(bytes, format, work),
    onFailure,
  );
  const [chosen, setChosen] = useState<number>();
  const [zoom, setZoom] = useState(1);
  // The system's text size scales the whole grid, since text that grew alone would not fit its cells.
  const { fontScale } = useWindowDimensions();
  if (!model) return <Opening fraction={progress} />;

  const current = chosen ?? model.activeSheet;
  return (
    <View style={styles.fill}>
      <SheetView
        key={current}
        tab={model.sheets[current]!}
        zoom={zoom * fontScale}
        isAlone={model.sheets.length === 1}
        onFailure={onFailure}
      />
      <View style={styles.bar}>
        <SheetTabs names={model.sheets.map(({ name }) => name)} current={current} onChoose={setChosen} />
        <View style={styles.zoom}>
          <ZoomButtons zoom={zoom} steps={ZOOMS} onZoom={setZoom} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', borderTopWidth: border.thick, borderTopColor: palette.blue },
  zoom: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: border.thin,
    borderLeftColor: palette.blue,
  },
});
