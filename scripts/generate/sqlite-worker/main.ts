// Bundles the browser's SQLite worker into public/, which the Android app does not include.
import fs from 'node:fs';

import { buildSync } from 'esbuild';

const BUILDS = './node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';

buildSync({
  entryPoints: ['platform/database/worker.web.ts'],
  outfile: 'public/sqlite/worker.js',
  alias: { '@sqlite.org/sqlite-wasm': `${BUILDS}/sqlite3.mjs` },
  bundle: true,
  minify: true,
  format: 'esm',
});
fs.copyFileSync(`${BUILDS}/sqlite3.wasm`, 'public/sqlite/sqlite3.wasm');
