import type { ReactNode } from 'react';

import type { Picture } from '@/lib/formats/pictures/picture';

export interface PictureProps {
  picture: Picture;
  width: number;
  height: number;
  label: string;
  /** Shown if the picture can't be drawn. By default, its label in a frame. */
  fallback?: ReactNode;
}
