import { toBase64 } from '@exodus/bytes/base64.js';
import * as v from 'valibot';
import { create } from 'zustand';

import { MAX_SAVED_SIGNATURES } from '@/constants/pdf-editor-limits';
import { uniqueToken } from '@/lib/files/names';
import { storedValue } from '@/lib/storage/stored-value';
import { refused } from '@/lib/utils/errors';
import { createMutex } from '@/lib/utils/mutex';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';
import { keyValueStore } from '@/platform/key-value';

const SignatureSchema = v.object({
  id: v.string(),
  /** SVG path data. */
  strokesSvg: v.string(),
  pngPath: v.string(),
  createdAt: v.number(),
});
export type Signature = v.InferOutput<typeof SignatureSchema>;

const stored = storedValue('signatures', v.array(SignatureSchema));
const folder = () => `${folders.private()}/signatures`;
const oneAtATime = createMutex();

export const useSignatures = create<{ signatures: Signature[] }>(() => ({ signatures: [] }));

async function read(): Promise<Signature[]> {
  const signatures = (await stored.read(keyValueStore)) ?? [];
  useSignatures.setState({ signatures });
  return signatures;
}

async function write(signatures: Signature[]): Promise<void> {
  await keyValueStore.setMany([stored.encode(signatures)]);
  useSignatures.setState({ signatures });
}

export const loadSignatures = () => oneAtATime(read);

/** The picture is drawn in turn, so that a list asked for meanwhile already holds the signature. */
export const keepSignature = (strokesSvg: string, drawPng: () => Promise<Uint8Array>) =>
  oneAtATime(async () => {
    const kept = await read();
    if (kept.length >= MAX_SAVED_SIGNATURES)
      throw refused(`At most ${MAX_SAVED_SIGNATURES} signatures can be saved. Delete one first.`);
    const id = uniqueToken();
    const pngPath = `${folder()}/${id}.png`;
    await fileSystem.makeFolder(folder());
    await fileSystem.write(pngPath, await drawPng());
    try {
      await write([...kept, { id, strokesSvg, pngPath, createdAt: Date.now() }]);
    } catch (error) {
      await fileSystem.removeFile(pngPath);
      throw error;
    }
  });

// Files go first: a signature that is still listed can be deleted again, and a stray file could not.
export const removeSignature = ({ id, pngPath }: Signature) =>
  oneAtATime(async () => {
    await fileSystem.removeFile(pngPath);
    await write((await read()).filter((signature) => signature.id !== id));
  });

export const clearSignatures = () =>
  oneAtATime(async () => {
    await fileSystem.removeFolder(folder());
    await write([]);
  });

/** As a data URI. */
export const pictureOf = async ({ pngPath }: Pick<Signature, 'pngPath'>) =>
  `data:image/png;base64,${toBase64(await fileSystem.readAll(pngPath))}`;
