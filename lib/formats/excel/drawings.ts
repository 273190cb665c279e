import { chartLines } from '@/lib/formats/charts/chart-text';
import type { Chart } from '@/lib/formats/charts/model';
import type { Picture } from '@/lib/formats/pictures/picture';

import type { Drawing, DrawingContent, Edges } from './model';

export function chartContent(chart: Chart | null | undefined): DrawingContent {
  return chart ? { kind: 'chart', chart } : { kind: 'placeholder', label: 'Chart' };
}

export function pictureContent(picture: Picture | null | undefined): DrawingContent {
  return picture ? { kind: 'picture', picture } : { kind: 'placeholder', label: 'Picture' };
}

/** Where the chart of a chart sheet goes. */
export const CHART_SHEET_EDGES: Edges = { top: 0.5, left: 0.1, bottom: 14, right: 4.7 };

/** Places a group's member, whose edges are given in the group's own coordinate `space`. */
export function placeInGroup(member: Edges, space: Edges, group: Edges): Edges {
  const across = (x: number) =>
    group.left + ((x - space.left) / (space.right - space.left)) * (group.right - group.left);
  const down = (y: number) =>
    group.top + ((y - space.top) / (space.bottom - space.top)) * (group.bottom - group.top);
  return {
    top: down(member.top),
    left: across(member.left),
    bottom: down(member.bottom),
    right: across(member.right),
  };
}

export function drawingText({ content }: Drawing): string | undefined {
  if (content.kind === 'picture') return undefined;
  if (content.kind === 'chart') return chartLines(content.chart).join('\n');
  return content.kind === 'text' ? content.text : `[${content.label}]`;
}
