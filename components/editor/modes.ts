export const EDITOR_MODES = [
  { mode: 'edit', label: 'Edit', icon: 'title' },
  { mode: 'annotate', label: 'Annotate', icon: 'draw' },
  { mode: 'sign', label: 'Sign', icon: 'history-edu' },
] as const;

export type EditorMode = (typeof EDITOR_MODES)[number]['mode'];
