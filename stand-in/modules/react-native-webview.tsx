// After WebView.android.tsx and RNCWebViewManagerImpl.kt of react-native-webview 13.16.
// The page really runs, in Chromium with no network.
import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';

import { deviceState } from '../device';

interface Props {
  ref?: Ref<{ postMessage(text: string): void }>;
  source: { uri: string };
  allowFileAccess?: boolean;
  onMessage?(event: { nativeEvent: { data: string } }): void;
  onError?(): void;
  onRenderProcessGone?(): void;
}

/** The process of each mounted WebView. Disconnecting one plays the system ending it. */
export const webViewProcesses = deviceState('web views', () => new Set<ChildProcess>());

export function WebView({ ref, source: { uri }, allowFileAccess, ...handlers }: Props) {
  const running = useRef<ChildProcess>(null);
  const latest = useRef(handlers);
  useEffect(() => void (latest.current = handlers));

  useImperativeHandle(ref, () => ({
    postMessage: (text) => void (running.current?.connected && running.current.send(text)),
  }));

  useEffect(() => {
    if (uri.startsWith('file:') && !allowFileAccess) return latest.current.onError?.();
    const child = fork(path.join(__dirname, '../web-view-process.mjs'), [uri], { execArgv: [] });
    const processes = webViewProcesses().add(child);
    running.current = child
      .on('message', (data) => latest.current.onMessage?.({ nativeEvent: { data: data as string } }))
      .on('disconnect', () => latest.current.onRenderProcessGone?.());
    return () => {
      processes.delete(child);
      child.removeAllListeners('message').removeAllListeners('disconnect');
      if (child.connected) child.disconnect();
    };
  }, [uri, allowFileAccess]);

  return null;
}
