import { randomFillSync } from 'node:crypto';

export const getRandomValues = <T extends NodeJS.ArrayBufferView>(array: T): T => randomFillSync(array);
