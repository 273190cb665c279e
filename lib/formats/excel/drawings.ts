import type { Picture } from '@/lib/formats/pictures/picture';

import type { Drawing, DrawingContent, Edges } from './model';

export function chartPlaceholder(title = ''): DrawingContent {
  return { kind: 'placeholder', label: title ? `Chart: ${title}` : 'Chart' };
}

export function pictureContent(picture: Picture | null | undefined): DrawingContent {
  return picture ? { kind: 'picture', picture } : { kind: 'placeholder', label: 'Picture' };
}

/** Where the chart of a chart sheet goes. */
export const CHART_SHEET_EDGES: Edges = { top: 1, left: 0.25, bottom: 12, right: 3.5 };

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
  return content.kind === 'text' ? content.text : `[${content.label}]`;
}
