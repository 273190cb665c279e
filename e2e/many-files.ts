import { putFiles } from './app';

/** Makes empty files, which is far quicker than writing any. */
export async function fillStorage(page, paths) {
  await putFiles(page, {});
  await page.evaluate(async (paths) => {
    const root = await navigator.storage.getDirectory();
    for (const [path, files] of Map.groupBy(paths, (path) => path.replace(/[^/]*$/, ''))) {
      let folder = root;
      for (const name of ['storage', ...path.split('/').filter(Boolean)])
        folder = await folder.getDirectoryHandle(name, { create: true });
      await Promise.all(files.map((file) => folder.getFileHandle(file.slice(path.length), { create: true })));
    }
  }, paths);
}
