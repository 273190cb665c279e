// After WebView.android.tsx and RNCWebViewManagerImpl.kt of react-native-webview 13.16.
// The page really runs, in Chromium with no network.
import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';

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
  const onMessage = useEffectEvent((data: string) => handlers.onMessage?.({ nativeEvent: { data } }));
  const onError = useEffectEvent(() => handlers.onError?.());
  const onGone = useEffectEvent(() => handlers.onRenderProcessGone?.());

  useImperativeHandle(ref, () => ({
    postMessage: (text) => void (running.current?.connected && running.current.send(text)),
  }));

  useEffect(() => {
    if (uri.startsWith('file:') && !allowFileAccess) return onError();
    const child = fork(path.join(__dirname, '../web-view-process.mjs'), [uri], { execArgv: [] });
    const processes = webViewProcesses().add(child);
    running.current = child
      .on('message', (data) => onMessage(data as string))
      .on('disconnect', () => onGone());
    return () => {
      processes.delete(child);
      child.removeAllListeners('message').removeAllListeners('disconnect');
      if (child.connected) child.disconnect();
    };
  }, [uri, allowFileAccess]);

  return null;
}
