import { useCallback, useEffect, useRef, useState } from 'react';

import { passwordInUse } from '@/components/pdf/passwords';
import { MAX_IMAGES } from '@/constants/tool-limits';
import { uniqueToken } from '@/lib/files/names';
import { nameOf } from '@/lib/files/paths';
import { aboutInput, checkInputSize } from '@/lib/jobs/inputs';
import type { JobInput, JobKind } from '@/lib/jobs/job';
import { NO_EDIT, type ImageEdit } from '@/lib/pdf/images/redraw';
import { countPages, PasswordError } from '@/lib/pdf/open';
import { Pacer } from '@/lib/utils/pacer';
import { fileSystem } from '@/platform/file-system';
import { pickPhotos, type Photo } from '@/platform/images';
import { openForRendering } from '@/platform/pdf-engine';
import { discardInputs } from '@/stores/jobs';
import { showError } from '@/stores/notices';

export interface ToolInput extends JobInput {
  /** One file can be in a merge twice. */
  key: string;
  pageCount?: number;
  photo?: Photo;
  edit: ImageEdit;
}

/** With the reader that the job will use, so that a file it can't read is turned down when it is picked. */
async function pagesIn(kind: JobKind, path: string, password?: string): Promise<number | undefined> {
  if (kind === 'word2pdf') return undefined;
  if (kind === 'pdf2img') {
    const pdf = await openForRendering(path, password);
    pdf.close();
    return pdf.pageCount;
  }
  await checkInputSize(fileSystem, [{ path }]);
  return countPages(await fileSystem.readAll(path), { pacer: new Pacer() }, password);
}

const newInput = (fields: Omit<ToolInput, 'key' | 'edit'>) => ({
  key: uniqueToken(),
  edit: NO_EDIT,
  ...fields,
});

/** A PDF that waits for its password. */
interface Locked {
  path: string;
  onTry: (password: string) => Promise<boolean>;
  onFailure: (error: unknown) => void;
  onCancel: () => void;
}

/** Gives null if the user declines to type a password. */
function admit(kind: JobKind, path: string, ask: (locked: Locked) => void): Promise<ToolInput | null> {
  return new Promise((resolve, reject) => {
    async function onTry(password?: string): Promise<boolean> {
      try {
        resolve(newInput({ path, password, pageCount: await pagesIn(kind, path, password) }));
        return true;
      } catch (error) {
        if (error instanceof PasswordError) return false;
        throw error;
      }
    }
    onTry(passwordInUse(path)).then(
      (isOpen) => isOpen || ask({ path, onTry, onFailure: reject, onCancel: () => resolve(null) }),
      reject,
    );
  });
}

/** The files chosen for a tool. Documents are checked one by one, which may take a password. */
export function useToolInputs(kind: JobKind, givenPaths: string[], firstInputs: ToolInput[] = []) {
  const [firstPaths] = useState(givenPaths);
  const [inputs, setInputs] = useState(firstInputs);
  /** The name of what is being read. */
  const [checking, setChecking] = useState<string>();
  const [locked, setLocked] = useState<Locked | null>(null);
  const [failures, setFailures] = useState<unknown[]>([]);
  // Without the first files, which a viewer underneath may still be showing.
  const [brought] = useState(() => new Set(firstInputs.flatMap(({ photo }) => photo?.path ?? [])));
  useEffect(() => () => discardInputs(brought), [brought]);
  const isLeft = useRef(false);
  useEffect(() => () => void (isLeft.current = true), []);

  const addDocuments = useCallback(
    async (paths: string[]) => {
      setFailures([]);
      for (const path of paths) {
        if (!firstPaths.includes(path)) brought.add(path);
        if (isLeft.current) continue;
        setChecking(nameOf(path));
        await admit(kind, path, setLocked).then(
          (input) => input && setInputs((earlier) => (kind === 'merge' ? [...earlier, input] : [input])),
          (error: unknown) => setFailures((earlier) => [...earlier, aboutInput(path, error)]),
        );
        setLocked(null);
      }
      setChecking(undefined);
    },
    [kind, firstPaths, brought],
  );
  useEffect(() => {
    if (firstPaths.length > 0) void addDocuments(firstPaths);
  }, [addDocuments, firstPaths]);

  function addPhotos(photos: Photo[]) {
    for (const { path } of photos) brought.add(path);
    setInputs((earlier) => [...earlier, ...photos.map((photo) => newInput({ path: photo.path, photo }))]);
  }

  return {
    inputs,
    setInputs,
    checking,
    failures,
    locked,
    addDocuments,
    addPhotos,
    pickPhotos() {
      // The picker copies every photo before it answers.
      setChecking('the images');
      void pickPhotos(MAX_IMAGES - inputs.length)
        .then(addPhotos, showError)
        .then(() => setChecking(undefined));
    },
    changeEdit: (key: string, change: (edit: ImageEdit) => ImageEdit) =>
      setInputs((all) =>
        all.map((input) => (input.key === key ? { ...input, edit: change(input.edit) } : input)),
      ),
  };
}

export type ToolInputs = ReturnType<typeof useToolInputs>;
