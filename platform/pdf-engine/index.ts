import { fileSource } from '@/lib/files/file-system';
import { createEngine, type RenderablePdf } from '@/lib/pdf/engine/engine';
import { missingFile } from '@/lib/utils/errors';

import { fileSystem } from '../file-system';
import { loadEnginePage } from './page';

export const openSourceForRendering = createEngine(loadEnginePage);
export const keepPdfEngineLoaded = openSourceForRendering.keepLoaded;

/** The caller closes the result. Fails with a PasswordError if the password is missing or wrong. */
export async function openForRendering(path: string, password?: string): Promise<RenderablePdf> {
  const found = await fileSystem.stat(path);
  if (!found) throw missingFile();
  return openSourceForRendering(fileSource(fileSystem, path, found.sizeBytes), password);
}
