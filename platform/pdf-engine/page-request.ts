import type { RefObject } from 'react';
import type { WebView } from 'react-native-webview';
import { create } from 'zustand';

import type { PageEvents } from '@/lib/pdf/engine/connection';

export interface PageRequest {
  id: number;
  uri: string;
  view: RefObject<WebView | null>;
  events: PageEvents;
}

export const usePageRequest = create<{ request: PageRequest | null }>(() => ({ request: null }));
