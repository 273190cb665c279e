import { chartLines, prepareChartLines } from '@/lib/formats/charts/chart-text';
import { readXlsStreams } from '@/lib/formats/excel/xls/read-xls';
import type { CompoundFile } from '@/lib/formats/ole/compound-file';
import { isKind, parsing, reportIfBug } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { graphLines } from './graph';
import type { ChartProgram } from './kinds';

/** The object is a whole workbook, and shows only its active sheet. */
async function excelLines(object: CompoundFile, pacer: Pacer): Promise<string[]> {
  const { sheets, activeSheet } = await readXlsStreams(object, { pacer }, 'words');
  const { rows, drawings } = await sheets[activeSheet]!.read({ pacer });
  const content = drawings[0]?.content;
  const isChartSheet = rows.length === 0;
  if (!isChartSheet || content?.kind !== 'chart') return [];
  await prepareChartLines(content.chart, pacer);
  return chartLines(content.chart);
}

/** An embedded chart's titles and data. A damaged one has none, so that its document still opens. */
export async function embeddedChartLines(
  program: ChartProgram,
  open: () => CompoundFile | undefined | Promise<CompoundFile | undefined>,
  pacer: Pacer,
): Promise<string[]> {
  try {
    return await parsing(async () => {
      const object = await open();
      return object ? (program === 'excel' ? excelLines : graphLines)(object, pacer) : [];
    });
  } catch (error) {
    if (isKind(error, 'cancelled')) throw error;
    reportIfBug(error);
    return [];
  }
}
