// Rebuilds jschardet for the phone. Its published builds need Node's zlib or a TextDecoder that knows
// every encoding, and Expo's knows only UTF-8.
import fs from 'node:fs';
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

const OUTPUT = 'assets/generated/encoding-detector';
const SOURCES = path.resolve('node_modules/jschardet/build');

const REPLACED_MODULES = {
  'runtime/decompress.js': "export * from './decompress.browser.js';",
  // Naming the language unpacks 23 MB of models, even for UTF-8, and the app does not use the name.
  'pipeline/language.js': 'export const fillLanguages = (data, results) => results;',
  // The file is known to be text by now, and this stage takes "BMW service" for a bitmap.
  'pipeline/magic.js': 'export const detectMagic = () => null;',
};

const replaceModules: Plugin = {
  name: 'replace-modules',
  setup({ onLoad }) {
    const replacements = new Map(
      Object.entries(REPLACED_MODULES).map(([file, code]) => [
        fs.realpathSync(path.join(SOURCES, file)),
        code,
      ]),
    );
    onLoad({ filter: /jschardet/ }, (file) => {
      const contents = replacements.get(file.path);
      return contents === undefined ? undefined : { contents };
    });
  },
};

fs.writeFileSync(`${OUTPUT}.d.ts`, "export const detect: typeof import('jschardet').chardet.detect;\n");
void build({
  stdin: { contents: "export { detect } from './chardet.js';", resolveDir: SOURCES },
  outfile: `${OUTPUT}.js`,
  bundle: true,
  format: 'esm',
  banner: { js: "import { TextDecoder } from '@exodus/bytes/encoding.js';" },
  plugins: [replaceModules],
  logLevel: 'error',
});
