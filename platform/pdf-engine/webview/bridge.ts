import type { Command, ToApp, ToPage } from '@/lib/pdf/engine/protocol';

/** A longer message would hold up the app's thread while it is encoded. */
const PIECE_BYTES = 512 * 1024;

const webView = (window as { ReactNativeWebView?: { postMessage(text: string): void } }).ReactNativeWebView;
const awaitedReads = new Map<number, (base64: string) => void>();
let lastReadId = 0;

export function send(message: ToApp): void {
  const text = JSON.stringify(message);
  if (webView) webView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function onCommand(handle: (command: Command) => void): void {
  const receive = (event: Event) => {
    const message = JSON.parse((event as MessageEvent<string>).data) as ToPage;
    if (message.type !== 'bytes') return handle(message);
    awaitedReads.get(message.id)?.(message.base64);
    awaitedReads.delete(message.id);
  };
  // Android's WebView dispatches the app's messages on the document.
  if (webView) document.addEventListener('message', receive);
  else window.addEventListener('message', (event) => event.source === window.parent && receive(event));
}

export function fromBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Asks the app for a part of an open file. */
export async function readRange(document: number, begin: number, end: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(end - begin);
  for (let offset = begin; offset < end; offset += PIECE_BYTES) {
    const base64 = await new Promise<string>((resolve) => {
      lastReadId += 1;
      awaitedReads.set(lastReadId, resolve);
      send({ type: 'read', id: lastReadId, document, offset, length: Math.min(PIECE_BYTES, end - offset) });
    });
    bytes.set(fromBase64(base64), offset - begin);
  }
  return bytes;
}
