import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const made = [];

/** A new empty folder that is removed when the test file ends. */
export function scratchFolder() {
  const folder = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'viewer-test-')));
  made.push(folder);
  return folder;
}

export function removeScratchFolders() {
  for (const folder of made.splice(0)) fs.rmSync(folder, { recursive: true, force: true });
}
