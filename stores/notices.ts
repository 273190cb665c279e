import { create } from 'zustand';

import { isKind, messageOf } from '@/lib/utils/errors';

interface Notice {
  id: number;
  message: string;
  isError: boolean;
  action?: { label: string; onPress: () => void };
}

export const useNotices = create<{ notice: Notice | null }>(() => ({ notice: null }));

let lastId = 0;
const show = (notice: Omit<Notice, 'id'>) => useNotices.setState({ notice: { ...notice, id: ++lastId } });

export const showNotice = (message: string, action?: Notice['action']) =>
  show({ message, isError: false, action });

/** Tells what was just done, and offers to take it back. */
export function showUndo(message: string, undo: () => unknown): void {
  showNotice(message, { label: 'Undo', onPress: () => void Promise.resolve().then(undo).catch(showError) });
}

export function showError(error: unknown): void {
  if (!isKind(error, 'cancelled')) show({ message: messageOf(error), isError: true });
}

export const dismissNotice = () => useNotices.setState({ notice: null });
