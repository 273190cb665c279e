// Makes the one self-contained page in which pdf.js draws PDFs. `fetch` fails on a file:// address,
// so the worker, fonts, character maps and image decoders travel inside it as a zip.
import fs from 'node:fs';

import { buildSync, type BuildOptions } from 'esbuild';
import { zipSync, type Zippable } from 'fflate';

import { patchWorker } from './worker-patches';

const PDFJS = 'node_modules/pdfjs-dist';
/** The oldest Chromium that pdf.js's legacy build supports. */
const OLDEST_WEBVIEW = 118;
const RESOURCES = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};
/** Whatever a document holds, the page can load nothing from outside itself. */
const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'unsafe-eval' blob:; worker-src blob:; " +
  "style-src 'unsafe-inline'; font-src data:; img-src data: blob:";

/** A script of its own in old syntax, because an outdated WebView may not even parse the engine's. */
const VERSION_CHECK = `var version = /Chrome\\/(\\d+)/.exec(navigator.userAgent);
if (window.ReactNativeWebView && version && version[1] < ${OLDEST_WEBVIEW})
  ReactNativeWebView.postMessage('{"type":"outdated"}');`;

function bundle(input: Pick<BuildOptions, 'entryPoints' | 'stdin'>) {
  const { outputFiles } = buildSync({
    ...input,
    bundle: true,
    minify: true,
    format: 'iife',
    target: `chrome${OLDEST_WEBVIEW}`,
    define: { 'import.meta.url': '""' },
    write: false,
  });
  return outputFiles[0]!;
}

const worker = patchWorker(fs.readFileSync(`${PDFJS}/legacy/build/pdf.worker.mjs`, 'utf8'));
const packed: Zippable = { 'worker.js': bundle({ stdin: { contents: worker, resolveDir: '.' } }).contents };
for (const [folder, pattern] of Object.entries(RESOURCES)) {
  for (const name of fs.readdirSync(`${PDFJS}/${folder}`).filter((file) => pattern.test(file))) {
    packed[name] = fs.readFileSync(`${PDFJS}/${folder}/${name}`);
  }
}
// A fixed date keeps the page the same from one build to the next.
const zip = Buffer.from(zipSync(packed, { level: 9, mtime: '2000-01-02' })).toString('base64');

fs.writeFileSync(
  'assets/generated/pdf-engine.html',
  `<!doctype html><html lang="en"><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}"><title>PDF engine</title><body>
<script id="resources" type="text/plain">${zip}</script>
<script>${VERSION_CHECK}</script>
<script>${bundle({ entryPoints: ['platform/pdf-engine/webview/index.ts'] }).text}</script></body></html>`,
);
