// After WebView.android.tsx and RNCWebViewManagerImpl.kt of react-native-webview 13.16.
// The page really runs, in Chromium with no network.
import { useEffect, useImperativeHandle, useRef, type Ref } from 'react';

import { deviceState } from '../device';
import { loadWebViewPage, type WebViewPage } from '../web-view-page';

interface Props {
  ref?: Ref<{ postMessage(text: string): void }>;
  source: { uri: string };
  allowFileAccess?: boolean;
  onMessage?(event: { nativeEvent: { data: string } }): void;
  onError?(): void;
  onRenderProcessGone?(): void;
}

/** The pages of the mounted WebViews. */
export const webViewPages = deviceState('web views', () => new Set<WebViewPage>());

/** The phone's Android System WebView. A test may give it an older version's user agent. */
export const systemWebView = deviceState('system web view', () => ({ userAgent: '' }));

export function WebView({ ref, source: { uri }, allowFileAccess, ...handlers }: Props) {
  const running = useRef<WebViewPage>(null);
  const latest = useRef(handlers);
  useEffect(() => void (latest.current = handlers));
  useImperativeHandle(ref, () => ({ postMessage: (text) => running.current?.post(text) }));

  useEffect(() => {
    if (uri.startsWith('file:') && !allowFileAccess) return latest.current.onError?.();
    const page = (running.current = loadWebViewPage(
      uri,
      {
        onMessage: (data) => latest.current.onMessage?.({ nativeEvent: { data } }),
        onLost: () => latest.current.onRenderProcessGone?.(),
      },
      systemWebView().userAgent,
    ));
    const pages = webViewPages().add(page);
    return () => {
      pages.delete(page);
      page.remove();
    };
  }, [uri, allowFileAccess]);

  return null;
}
