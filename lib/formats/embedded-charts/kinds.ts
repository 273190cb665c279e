// DOC and PPT files keep a chart as an embedded object, and show a picture of it.

export type ChartProgram = 'excel' | 'graph';

/** From an object's program id, such as "MSGraph.Chart.8". Undefined for an object that is not a chart. */
export function chartProgramOf(programId: string): ChartProgram | undefined {
  if (/^Excel\.Chart\b/i.test(programId)) return 'excel';
  return /^MSGraph\.Chart\b/i.test(programId) ? 'graph' : undefined;
}
