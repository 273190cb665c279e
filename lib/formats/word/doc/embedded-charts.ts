import { chartProgramOf } from '@/lib/formats/embedded-charts/kinds';
import type { Pacer } from '@/lib/utils/pacer';

import { runFormat } from './properties';
import { propertiesOf } from './property-list';
import type { StoredText } from './stored-text';
import type { WordFile } from './word-file';

/** An embedded object's field, up to the picture that is its result. */
const EMBED_FIELD = /\x13 *EMBED +([\w.]+)[^\x13-\x15]*\x14(?=\x01)/y;

/** The titles and data of each embedded chart, by the position of its picture in the text. */
export async function readEmbeddedCharts(file: WordFile, stored: StoredText, pacer: Pacer) {
  const charts = new Map<number, string[]>();
  const pool = file.container.storage('ObjectPool');
  if (!pool) return charts;
  const { text } = stored;
  for (let at = text.indexOf('\x13'); at >= 0; at = text.indexOf('\x13', at + 1)) {
    if (pacer.due) await pacer.yieldIfDue();
    EMBED_FIELD.lastIndex = at;
    const field = EMBED_FIELD.exec(text);
    const program = field && chartProgramOf(field[1]!);
    if (!program) continue;
    const picture = at + field[0].length;
    // On the field's separator, this property is the number in the name of the object's storage.
    const { dataOffset } = runFormat(propertiesOf(stored.runAt(picture - 1).lists), {}, []);
    const { embeddedChartLines } = await import('@/lib/formats/embedded-charts/read-embedded-chart');
    charts.set(picture, await embeddedChartLines(program, () => pool.storage(`_${dataOffset}`), pacer));
  }
  return charts;
}
