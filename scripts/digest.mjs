import { createHash } from 'node:crypto';
import fs from 'node:fs';

/** The file itself, or every file under a folder. */
const filesAt = (path) =>
  fs.statSync(path).isDirectory() ? fs.readdirSync(path).flatMap((name) => filesAt(`${path}/${name}`)) : path;

/** Changes whenever the content of any of these files or folders does. */
export function digestOf(paths) {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(filesAt)) hash.update(fs.readFileSync(file));
  return hash.digest('hex');
}
