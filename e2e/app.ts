import { expect } from '@playwright/test';

import { keepClicksSingle } from './single-clicks';

/** The root of the browser's stand-in for a phone's storage. */
export const STORAGE = '/storage';

/** Writes files, given as `{ 'Download/a.pdf': bytesOrText }`, into the browser's storage. */
export async function putFiles(page, files) {
  if (page.url() === 'about:blank') {
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
      times: 1,
    });
    await page.goto('/blank');
  }
  const encoded = Object.entries(files).map(([name, content]) => [
    name,
    Buffer.from(content).toString('base64'),
  ]);
  await page.evaluate(async (entries) => {
    const root = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('storage', { create: true });
    for (const [path, base64] of entries) {
      const names = path.split('/');
      let folder = root;
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
      const stream = await (await folder.getFileHandle(names.at(-1), { create: true })).createWritable();
      await stream.write(Uint8Array.fromBase64(base64));
      await stream.close();
    }
  }, encoded);
}

/** The bytes of a file, or the sorted names in a folder, or null if there is neither. */
export async function readStorage(page, relativePath) {
  const found = await page.evaluate(async (path) => {
    let handle = await navigator.storage.getDirectory();
    for (const name of ['storage', ...path.split('/')].filter(Boolean)) {
      const parent = handle;
      handle = await parent
        .getDirectoryHandle(name)
        .catch(() => parent.getFileHandle(name))
        .catch(() => null);
      if (!handle) return null;
    }
    if (handle.kind === 'directory') return (await Array.fromAsync(handle.keys())).sort();
    return new Uint8Array(await (await handle.getFile()).arrayBuffer()).toBase64();
  }, relativePath);
  return typeof found === 'string' ? Buffer.from(found, 'base64') : found;
}

export function button(page, name) {
  keepClicksSingle(page);
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export const tab = (page, name) => page.getByRole('tab', { name });

/** A file's row, whose label starts with its name. */
export const row = (page, name) => page.getByRole('button', { name: `${name}, ` }).filter({ visible: true });

/** A file's row while files are being chosen. */
export const checkbox = (page, name) => page.getByRole('checkbox', { name: `${name}, ` });

/** The names in sight, from top to bottom. A recycling list keeps its rows in any order. */
export const listedNames = (page) =>
  page
    .getByTestId('file-name')
    .filter({ visible: true })
    .evaluateAll((names) =>
      names
        .filter((name) => !name.closest('[aria-hidden=true]'))
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((name) => name.textContent),
    );

export const longPress = (locator) => locator.click({ delay: 700 });

export const scanEnded = (page) => expect(button(page, 'Stop scanning')).toBeHidden();

/** Starts the app on Home, with access to storage that holds `files`. */
export async function openApp(page, files = {}) {
  await putFiles(page, files);
  await page.goto('/');
  await expect(tab(page, 'All')).toBeVisible({ timeout: 100_000 });
  await scanEnded(page);
}

/** Starts the app with one file in Download, and opens it from Home. */
export async function openDocument(page, name, content) {
  await openApp(page, { [`Download/${name}`]: content });
  await row(page, name).click();
}
