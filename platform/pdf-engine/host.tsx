import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { usePageRequest } from './page-request';

/** Mounted once, at the root. It holds a WebView only while a PDF is open in the engine. */
export function PdfEngineHost() {
  const request = usePageRequest((state) => state.request);
  // Android rebuilds the screen for a new font size. The next host's page would not know the open documents.
  useEffect(() => () => usePageRequest.getState().request?.events.onLost(), []);
  if (!request) return null;
  const { id, uri, view, events } = request;
  return (
    <View style={styles.hidden} importantForAccessibility="no-hide-descendants">
      <WebView
        key={id}
        ref={view}
        source={{ uri }}
        allowFileAccess
        // The system's text size must not reach a document's text.
        textZoom={100}
        originWhitelist={['file://*']}
        onMessage={(event) => events.onMessage(event.nativeEvent.data)}
        onError={events.onLost}
        onRenderProcessGone={events.onLost}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
