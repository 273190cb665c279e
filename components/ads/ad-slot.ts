import type { ReactNode } from 'react';

/** Where an ad network would plug in. */
export interface AdSlot {
  render(): ReactNode;
}

/** No ad network is part of the app. */
export const shippedAdSlot: AdSlot = { render: () => null };
