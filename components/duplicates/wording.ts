import { formatCount } from '@/lib/utils/format';

export const copyCount = (count: number) => `${formatCount(count)} ${count === 1 ? 'copy' : 'copies'}`;
