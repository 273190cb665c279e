import { OUTPUT_FOLDER } from '@/constants/library-limits';

import { currentVolume } from './browser-storage';
import type { Folders } from './types';

export const folders: Folders = {
  private: () => '/private',
  cache: () => '/cache',
  primaryVolume: currentVolume,
  output: () => `${currentVolume()}/${OUTPUT_FOLDER}`,
  volumes: async () => [currentVolume()],
};
