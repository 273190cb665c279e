// Rebuilds jschardet for the phone. Its published builds need Node's zlib or a TextDecoder that knows
// every encoding, where Expo's knows only UTF-8, and take seconds to inflate their models on Hermes.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { build, type Plugin } from 'esbuild';

import { keepModels, tableModule } from './tables';

const OUTPUT = 'assets/generated/encoding-detector';
const SOURCES = path.resolve('node_modules/jschardet/build');

const ENTRY = `export { detect } from './chardet.js';
export { decodeStrictText } from './decode.js';
export { loadModels } from './models/index.js';
export { toUtf8 } from './pipeline/to-utf8.js';`;
const TYPES = `export const detect: typeof import('jschardet').chardet.detect;
export function decodeStrictText(encoding: string, bytes: Uint8Array): string | null;
export function loadModels(): unknown;
export function toUtf8(bytes: Uint8Array, encoding: string): Uint8Array | null;
`;

/** Each further language's model is another chance for a rare encoding to win on a few bytes. */
const RARE_CYRILLIC = ['mac-cyrillic', 'cp866', 'koi8-r', 'iso8859-5'];

const load = (file: string) => import(pathToFileURL(path.join(SOURCES, file)).href);
const table = async (name: string) => Buffer.from((await load(`models/${name}.bin.js`)).readBytes());

async function replacedModules(): Promise<Record<string, string>> {
  const { ENCODING_WHATWG_MAP } = await load('encoding-whatwg-map.js');
  // The app decodes only what a browser does, and UTF-8 is known by its form.
  const needsModel = (encoding: string, language: string) =>
    encoding !== 'utf-8' &&
    !!ENCODING_WHATWG_MAP[encoding] &&
    (language === 'ru' || !RARE_CYRILLIC.includes(encoding));
  return {
    'models/models.bin.js': tableModule(keepModels(await table('models'), needsModel)),
    'models/idf.bin.js': tableModule(await table('idf')),
    'models/confusion.bin.js': tableModule(await table('confusion')),
    // The app does not use the name of the language, and only that needs these two.
    'pipeline/language.js': 'export const fillLanguages = (data, results) => results;',
    'models/langnorm.bin.js': tableModule(new Uint8Array()),
    // The file is known to be text by now, and this stage takes "BMW service" for a bitmap.
    'pipeline/magic.js': 'export const detectMagic = () => null;',
  };
}

const replaceModules: Plugin = {
  name: 'replace-modules',
  async setup({ onLoad }) {
    const replacements = new Map(
      Object.entries(await replacedModules()).map(([file, code]) => [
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

fs.writeFileSync(`${OUTPUT}.d.ts`, TYPES);
void build({
  stdin: { contents: ENTRY, resolveDir: SOURCES },
  outfile: `${OUTPUT}.js`,
  bundle: true,
  format: 'esm',
  charset: 'utf8',
  banner: { js: "import { TextDecoder } from '@exodus/bytes/encoding.js';" },
  plugins: [replaceModules],
  logLevel: 'error',
});
