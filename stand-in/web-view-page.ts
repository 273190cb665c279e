import { fork } from 'node:child_process';
import path from 'node:path';

import type { PageEvents } from '@/lib/pdf/engine/connection';

export type WebViewPage = ReturnType<typeof loadWebViewPage>;

/** Runs a page in a process of its own, as Android does. */
export function loadWebViewPage(uri: string, { onMessage, onLost }: PageEvents, userAgent = '') {
  const child = fork(path.join(__dirname, 'web-view-process.mjs'), [uri, userAgent], { execArgv: [] });
  const listener = (data: unknown) => onMessage(data as string);
  child.on('message', listener).on('disconnect', onLost);
  const endProcess = () => void (child.connected && child.disconnect());
  /** All that the app has sent. */
  const received: string[] = [];

  return {
    received,
    post(text: string) {
      received.push(text);
      if (child.connected) child.send(text);
    },
    /** What the system does when memory runs out. */
    endProcess,
    remove() {
      child.off('message', listener).off('disconnect', onLost);
      endProcess();
    },
  };
}
