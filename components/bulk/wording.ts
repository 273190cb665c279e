import { formatCount } from '@/lib/utils/format';

export const VERBS = {
  delete: { doing: 'Deleting', done: 'deleted' },
  move: { doing: 'Moving', done: 'moved' },
};

export const fileCount = (count: number) => `${formatCount(count)} ${count === 1 ? 'file' : 'files'}`;
