import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomBar } from '@/components/ui/notice-area';
import { useFind, useHighlights } from '@/components/viewers/find/use-find';
import { Opening } from '@/components/viewers/opening';
import { useDocumentModel } from '@/components/viewers/use-document-model';
import type { ViewerProps } from '@/components/viewers/viewer-props';
import { ZoomButtons } from '@/components/viewers/zoom-buttons';
import { border, palette } from '@/constants/theme';
import { type SheetPassage, workbookPassages } from '@/lib/extract/excel';
import type { Workbook } from '@/lib/formats/excel/model';
import { readExcel } from '@/lib/formats/excel/read-excel';
import { regionOf } from '@/lib/formats/excel/region';
import { shareSheets } from '@/lib/formats/excel/sheet-cache';

import type { Landing } from './sheet-place';
import { SheetTabs } from './sheet-tabs';
import { SheetView } from './sheet-view';
import { useSheetPlaces } from './use-sheet-places';

const ZOOMS = [0.5, 0.65, 0.8, 1, 1.25, 1.5, 2];

export default function ExcelViewer({ path, format, onFailure }: ViewerProps) {
  const { model, progress } = useDocumentModel(
    path,
    async (bytes, work) => shareSheets(await readExcel(bytes, format, work)),
    onFailure,
  );
  if (!model) return <Opening fraction={progress} />;
  return <WorkbookView workbook={model.onScreen} forFind={model.forFind} onFailure={onFailure} />;
}

interface WorkbookViewProps extends Pick<ViewerProps, 'onFailure'> {
  workbook: Workbook;
  forFind: Workbook;
}

function WorkbookView({ workbook, forFind, onFailure }: WorkbookViewProps) {
  const { sheets } = workbook;
  const { shown, show, onMove } = useSheetPlaces(workbook);
  const [zoom, setZoom] = useState(1);
  // The system's text size scales the whole grid, since text that grew alone would not fit its cells.
  const { fontScale } = useWindowDimensions();

  const [landed, setLanded] = useState<Landing>();
  useFind(
    forFind,
    (book, work) => workbookPassages(book, { ...work, region: regionOf() }) as AsyncIterable<SheetPassage[]>,
    (match) => {
      show(match.place.sheet);
      setLanded({ match });
    },
  );
  const landing = useHighlights().current === landed?.match ? landed : undefined;
  const isOnTab = landing?.match.passage.role === 'sheet-name';

  return (
    <View style={styles.fill}>
      <SheetView
        key={shown.sheet}
        tab={sheets[shown.sheet]!}
        zoom={zoom * fontScale}
        start={shown.start}
        landing={isOnTab ? undefined : landing}
        isAlone={sheets.length === 1}
        onMove={onMove}
        onFailure={onFailure}
      />
      <BottomBar style={styles.bar}>
        <SheetTabs
          names={sheets.map(({ name }) => name)}
          current={shown.sheet}
          matched={isOnTab ? landing.match.place : undefined}
          onChoose={(sheet) => {
            if (sheet !== shown.sheet) setLanded(undefined);
            show(sheet);
          }}
        />
        <View style={styles.zoom}>
          <ZoomButtons zoom={zoom} steps={ZOOMS} onZoom={setZoom} />
        </View>
      </BottomBar>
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
