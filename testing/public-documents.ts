import fs from 'node:fs';
import path from 'node:path';

// Benchmarks import this file too, so it is type-checked, and without Jest's globals.
declare const { describe, test }: typeof import('@jest/globals');

/** Public test material, which is kept beside the project and may be absent. */
export const SHARED_FOLDER = path.resolve(__dirname, '../../shared');
export const PUBLIC_DOCUMENTS_FOLDER = path.join(SHARED_FOLDER, 'documents');
export const hasPublicDocuments = fs.existsSync(PUBLIC_DOCUMENTS_FOLDER);

/** The manifest's entries with these extensions, each with its `path` here. Empty without the folder. */
export function publicDocuments(...extensions: string[]) {
  if (!hasPublicDocuments) return [];
  const manifest: { file: string; ext: string; [fact: string]: unknown }[] = JSON.parse(
    fs.readFileSync(path.join(PUBLIC_DOCUMENTS_FOLDER, 'manifest.json'), 'utf8'),
  );
  return manifest
    .filter((entry) => extensions.length === 0 || extensions.includes(entry.ext))
    .map((entry) => ({ ...entry, path: path.join(PUBLIC_DOCUMENTS_FOLDER, entry.file) }));
}

/** `describe`, for tests that need the public documents. Without them it skips, with a notice. */
export function describeWithPublicDocuments(name: string, body: () => void) {
  if (hasPublicDocuments) return describe(name, body);
  process.stderr.write(`Skipped, because ../shared is absent: ${name}\n`);
  describe.skip(name, () => test.todo('needs ../shared'));
}
