/** What each generator reads from outside its own folder. */
const OUTSIDE_SOURCES = {
  'pdf-engine': ['platform/pdf-engine/webview'],
  'sqlite-worker': ['platform/database/worker.web.ts'],
  samples: [
    'assets/pdf-fonts/regular.ttf',
    'constants/excel-limits.ts',
    'lib/crypto',
    'lib/formats/excel/cell-address.ts',
    'lib/pdf/fonts/fontkit.ts',
    'lib/pdf/fonts/text-decoder-polyfill.ts',
    'testing/fixtures',
  ],
};

/** Setup runs a generator again when one of these files or folders changes. */
const sourcesOf = (name) => [`scripts/generate/${name}`, ...(OUTSIDE_SOURCES[name] ?? [])];

module.exports = { sourcesOf };
