import { buildSync } from 'esbuild';

import { putFiles } from './app';

/** Runs a module, which may import the project's, in a blank page of the app's origin. */
export async function runInPage(page, contents) {
  const [bundle] = buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    write: false,
  }).outputFiles;
  await putFiles(page, {});
  await page.addScriptTag({ content: bundle.text });
}
