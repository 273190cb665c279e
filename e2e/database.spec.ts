import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';

import { DATABASE_CONTRACT } from '../testing/database-contract';
import { putFiles } from './app';

test("the browser's SQLite keeps the contract", async ({ page }) => {
  const contents = `import { databases } from './platform/database/databases.web';
    import { DATABASE_CONTRACT } from './testing/database-contract';
    window.runCase = (at) => DATABASE_CONTRACT[at][1](databases);`;
  const [bundle] = buildSync({ stdin: { contents, resolveDir: process.cwd() }, bundle: true, write: false }).outputFiles;
  await putFiles(page, {});
  await page.addScriptTag({ content: bundle.text });
  for (const [at, [name, , expected]] of DATABASE_CONTRACT.entries())
    expect(await page.evaluate((each) => window.runCase(each), at), name).toEqual(expected);
});
