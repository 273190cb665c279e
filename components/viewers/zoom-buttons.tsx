import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';

interface ZoomButtonsProps {
  zoom: number;
  /** In rising order. */
  steps: readonly number[];
  onZoom: (zoom: number) => void;
  /** Shown between the two. */
  children?: ReactNode;
}

export function ZoomButtons({ zoom, steps, onZoom, children }: ZoomButtonsProps) {
  const smaller = steps.findLast((step) => step < zoom);
  const larger = steps.find((step) => step > zoom);
  return (
    <>
      <IconButton
        icon="zoom-out"
        label="Zoom out"
        disabled={!smaller}
        onPress={() => onZoom(smaller ?? zoom)}
      />
      {children}
      <IconButton icon="zoom-in" label="Zoom in" disabled={!larger} onPress={() => onZoom(larger ?? zoom)} />
    </>
  );
}
