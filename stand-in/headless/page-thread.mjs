// Runs the engine's page, or a web worker that it starts, in a Node thread with the few browser globals they use.
import { resolveObjectURL } from 'node:buffer';
import fs from 'node:fs';
import vm from 'node:vm';
import { parentPort, Worker, workerData } from 'node:worker_threads';

/** With `process` hidden, pdf.js takes the same paths as in a WebView. */
const runScript = (script) => vm.compileFunction(script, ['process'])();
const messageEvent = (data) => Object.assign(new Event('message'), { data });

class WebWorker extends EventTarget {
  constructor(url) {
    super();
    this.thread = new Worker(new URL(import.meta.url), { workerData: { script: resolveObjectURL(url) } })
      .on('message', (data) => this.dispatchEvent(messageEvent(data)))
      .on('error', (error) => this.onerror?.(error));
  }
  postMessage = (data, transfers) => this.thread.postMessage(data, transfers ?? undefined);
  terminate = () => void this.thread.terminate();
}

/** pdf.js makes these for drawing, which never happens here. */
class DOMMatrix {
  scaleSelf = () => this;
  translateSelf = () => this;
}

// A browser logs these and goes on. pdf.js leaves some behind when a document is closed in mid-read.
process.on('unhandledRejection', () => undefined);
globalThis.navigator ??= { userAgent: '', platform: '' };
Object.assign(globalThis, { self: globalThis, DOMMatrix });

if (workerData.script) {
  Object.assign(globalThis, {
    onmessage: null,
    postMessage: (data, transfers) => parentPort.postMessage(data, transfers ?? undefined),
    addEventListener: parentPort.addEventListener.bind(parentPort),
  });
  runScript(await workerData.script.text());
} else {
  const html = fs.readFileSync(new URL(workerData.uri), 'utf8');
  const [resources, ...scripts] = html
    .split('</script>')
    .slice(0, -1)
    .map((piece) => piece.slice(piece.indexOf('>', piece.indexOf('<script')) + 1));
  const document = Object.assign(new EventTarget(), { getElementById: () => ({ textContent: resources }) });
  const ReactNativeWebView = { postMessage: (text) => parentPort.postMessage(text) };
  Object.assign(globalThis, { window: globalThis, document, Worker: WebWorker, ReactNativeWebView });
  parentPort.on('message', (data) => document.dispatchEvent(messageEvent(data)));
  scripts.forEach(runScript);
}
