// Runs the command line from a bundle, made again when a source changes. Compiling at each start takes over a second.
import '../setup.mjs';

import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { digestOf } from '../digest.mjs';

const SOURCES = [
  'npm-shrinkwrap.json',
  'constants',
  'lib',
  'platform',
  'plugins',
  'scripts',
  'services',
  'stand-in',
  'stores',
];
const BUNDLES = 'node_modules/.cache/cli';

/** Packages and the stand-in are written for CommonJS. */
const COMMON_JS = `import { createRequire as requireAt } from 'node:module';
const __filename = import.meta.filename, require = requireAt(__filename);`;

async function bundle(folder) {
  const { build } = await import('esbuild');
  fs.mkdirSync(BUNDLES, { recursive: true });
  const draft = fs.mkdtempSync(`${folder}-`);
  const assetsStayFiles = ({ onResolve }) =>
    onResolve({ filter: /\.(ttf|html)$/ }, (asset) => ({
      path: path.relative(folder, path.join(asset.resolveDir, asset.path)),
      external: true,
    }));
  // The builds of these for Node read data files beside them, which a bundle lacks.
  const phoneBuilds = ({ onResolve }) => {
    onResolve({ filter: /^fontkit\// }, (module) => ({
      path: path.resolve(`node_modules/${module.path.replace('/', '/dist/browser/')}.js`),
    }));
    onResolve({ filter: /^#binary-trie$/ }, ({ resolveDir }) => ({
      path: path.join(resolveDir, 'binaryTrie.browser.js'),
    }));
  };
  await build({
    entryPoints: ['scripts/cli/main.ts'],
    tsconfig: 'stand-in/tsconfig.json',
    outdir: draft,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    minifyWhitespace: true,
    format: 'esm',
    platform: 'node',
    banner: { js: COMMON_JS },
    plugins: [
      { name: 'assets', setup: assetsStayFiles },
      { name: 'phone-builds', setup: phoneBuilds },
    ],
  });
  // Commands that start together each make a draft, and the first to finish wins.
  await fs.promises.rename(draft, folder).catch(() => fs.rmSync(draft, { recursive: true }));
  for (const name of fs.readdirSync(BUNDLES)) {
    if (!name.startsWith(path.basename(folder)))
      fs.rmSync(`${BUNDLES}/${name}`, { recursive: true, force: true });
  }
}

const folder = `${BUNDLES}/${digestOf(SOURCES)}`;
if (!fs.existsSync(folder)) await bundle(folder);
await import(pathToFileURL(`${folder}/main.mjs`));
