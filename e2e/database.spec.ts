import { expect, test } from '@playwright/test';

import { DATABASE_CONTRACT } from '../testing/database-contract';
import { openApp } from './app';
import { runInPage } from './run-in-page';

test("the browser's SQLite keeps the contract", async ({ page }) => {
  const contents = `import { databases } from './platform/database/databases.web';
    import { DATABASE_CONTRACT } from './testing/database-contract';
    window.runCase = (at) => DATABASE_CONTRACT[at][1](databases);`;
  await runInPage(page, contents);
  for (const [at, [name, , expected]] of DATABASE_CONTRACT.entries())
    expect(await page.evaluate((each) => window.runCase(each), at), name).toEqual(expected);
});

test('a second tab says why it does not search inside, and does once the first has closed', async ({
  page,
  context,
}) => {
  await openApp(page, { 'e20927ce.txt': 'Insurance Policy' });
  await expect(page.getByText('Insurance Policy')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await second.getByLabel('Search documents').fill('insur');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await page.close();
  await second.getByLabel('Search documents').fill('insurance');
  await expect(second.getByTestId('snippet')).toHaveText('Insurance Policy');
});
