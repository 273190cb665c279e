import { expect, test } from '@playwright/test';

import { button, checkbox, openApp, putFiles, row, scanEnded, tab } from './app';
import { fillStorage } from './many-files';

/** Notes each row that React renders, through the hook that React offers its developer tools. */
function watchRows() {
  window.renderedRows = new Set();
  const PERFORMED_WORK = 1;
  const visit = (fiber) => {
    if (fiber.flags & PERFORMED_WORK && fiber.memoizedProps?.file)
      window.renderedRows.add(fiber.memoizedProps.file.path);
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
}

test('a star or a tick re-renders one row of a long list', async ({ page }) => {
  await page.addInitScript(watchRows);
  await putFiles(
    page,
    Object.fromEntries(Array.from({ length: 300 }, (_, number) => [`file ${number}.txt`, ''])),
  );
  await page.goto('/');
  await tab(page, 'By type').click();
  await page.getByText('Text (300)').click();
  await page.getByLabel('Search documents').filter({ visible: true }).fill('29');
  await expect(row(page, 'file 299.txt')).toBeVisible();
  const takeRendered = () =>
    page.evaluate(() => [...window.renderedRows].filter((path) => window.renderedRows.delete(path)));
  await expect.poll(takeRendered, { intervals: [500] }).toEqual([]);

  await button(page, 'Add file 299.txt to favorites').filter({ visible: true }).click();
  await expect(button(page, 'Remove file 299.txt from favorites').filter({ visible: true })).toBeVisible();
  expect(await takeRendered()).toEqual(['/storage/file 299.txt']);

  await button(page, 'More actions for file 29.txt').click();
  await button(page, 'Choose several').click();
  await expect.poll(takeRendered, { intervals: [500] }).toEqual([]);
  await checkbox(page, 'file 299.txt').click();
  await expect(page.getByText(/^2 chosen/)).toBeVisible();
  expect(await takeRendered()).toEqual(['/storage/file 299.txt']);

  await button(page, 'Stop choosing').click();
  await button(page, 'Clear search').click();
  await button(page, /^Sort: /).click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await button(page, 'Done').click();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(row(page, 'file 299.txt')).toBeInViewport({ timeout: 500 });
  }, 'the rows past the first page').toPass();
});

test('the browser stores an index of more than the 5 MB that local storage holds', async ({ page }) => {
  const folder = `${'a long folder name '.repeat(10)}/`.repeat(10);
  await fillStorage(
    page,
    Array.from({ length: 3000 }, (_, number) => `${folder}${number}.txt`),
  );
  await openApp(page);
  await tab(page, 'By type').click();
  await expect(page.getByText('Text (3,000)')).toBeVisible();
  await scanEnded(page);

  // With no listing ever answered, only the stored index can fill the lists.
  await page.addInitScript(() => {
    FileSystemDirectoryHandle.prototype.values = () => ({
      [Symbol.asyncIterator]: () => ({ next: () => new Promise(() => (window.isListing = true)) }),
    });
  });
  await page.goto('/');
  await tab(page, 'By type').click();
  await expect(page.getByText('Text (3,000)')).toBeVisible();
  await page.waitForFunction(() => window.isListing);
});
