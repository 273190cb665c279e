import { useCallback, useEffect, useState } from 'react';

import { MAX_IMAGES } from '@/constants/tool-limits';
import type { JobKind } from '@/lib/jobs/job';
import { checkImage } from '@/lib/pdf/images/check-image';
import type { ImageEdit } from '@/lib/pdf/images/redraw';
import { imageTools, pickPhotos, type Photo } from '@/platform/images';
import { discardInputs } from '@/stores/jobs';
import { showError } from '@/stores/notices';

import { admitDocument, newInput, type Locked, type ToolInput } from './admit-input';
import { useInputChecks } from './use-input-checks';

/** The files chosen for a tool. Each is checked when it is picked, which may take a password. */
export function useToolInputs(kind: JobKind, givenPaths: string[], firstInputs: ToolInput[] = []) {
  const [firstPaths] = useState(givenPaths);
  const [inputs, setInputs] = useState(firstInputs);
  const [isPicking, setIsPicking] = useState(false);
  const [locked, setLocked] = useState<Locked | null>(null);
  const { reading, failures, clearFailures, checkEach } = useInputChecks();
  // Without the first files, which a viewer underneath may still be showing.
  const [brought] = useState(() => new Set(firstInputs.flatMap(({ photo }) => photo?.path ?? [])));
  useEffect(() => () => discardInputs(brought), [brought]);

  const admitDocuments = useCallback(
    (paths: string[], earlier: ToolInput[]) => {
      const others = kind === 'merge' ? [...earlier] : [];
      const files = paths.map((path) => ({ kind, path, others }));
      return checkEach(files, async (file, work) => {
        const input = await admitDocument(file, setLocked, work).finally(() => setLocked(null));
        if (!input) return;
        others.push(input);
        setInputs((all) => (kind === 'merge' ? [...all, input] : [input]));
      });
    },
    [kind, checkEach],
  );
  useEffect(() => {
    if (firstPaths.length > 0) void admitDocuments(firstPaths, []);
  }, [admitDocuments, firstPaths]);

  function addPhotos(photos: Photo[]) {
    for (const { path } of photos) brought.add(path);
    setInputs((all) => [...all, ...photos.map((photo) => newInput({ path: photo.path, photo }))]);
  }

  async function admitPhotos(photos: Photo[]) {
    for (const { path } of photos) brought.add(path);
    const intact: Photo[] = [];
    await checkEach(photos, async (photo, { pacer }) => {
      await checkImage(photo, imageTools, pacer);
      intact.push(photo);
    });
    addPhotos(intact);
  }

  return {
    inputs,
    reading,
    /** The picker copies every photo before it answers. */
    isPicking,
    isBusy: isPicking || reading !== null,
    failures,
    clearFailures,
    locked,
    addPhotos,
    change(update: (all: ToolInput[]) => ToolInput[]) {
      clearFailures();
      setInputs(update);
    },
    addDocuments(paths: string[]) {
      for (const path of paths) if (!firstPaths.includes(path)) brought.add(path);
      void admitDocuments(paths, inputs);
    },
    pickPhotos() {
      setIsPicking(true);
      void pickPhotos(MAX_IMAGES - inputs.length)
        .then(admitPhotos, showError)
        .then(() => setIsPicking(false));
    },
    changeEdit: (key: string, change: (edit: ImageEdit) => ImageEdit) =>
      setInputs((all) =>
        all.map((input) => (input.key === key ? { ...input, edit: change(input.edit) } : input)),
      ),
  };
}

export type ToolInputs = ReturnType<typeof useToolInputs>;
