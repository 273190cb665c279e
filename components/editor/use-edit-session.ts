import { useEffect, useState } from 'react';

import { passwordInUse } from '@/components/pdf/passwords';
import { MAX_EDITED_BYTES, WARN_BEFORE_EDITING_BYTES } from '@/constants/pdf-editor-limits';
import type { FileInfo } from '@/lib/files/file-system';
import type { EditablePdf } from '@/lib/pdf/edit/editable-pdf';
import { openForEditing } from '@/lib/pdf/edit/open';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import { PasswordError } from '@/lib/pdf/password-error';
import { CannotOpenError, missingFile, rawMessage } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { progressRange } from '@/lib/utils/progress';
import { fileSystem } from '@/platform/file-system';
import { openForRendering } from '@/platform/pdf-engine';
import { pdfFonts } from '@/platform/pdf-fonts';

export interface EditSession {
  path: string;
  file: FileInfo;
  password: string | undefined;
  /** Draws the pages. */
  original: RenderablePdf;
  editable: EditablePdf;
}

export type Opening =
  | { stage: 'loading'; fraction?: number }
  | { stage: 'large'; sizeBytes: number; proceed(): void }
  | { stage: 'locked'; tryPassword(password: string): Promise<boolean>; fail(error: unknown): void }
  | { stage: 'failed'; error: unknown }
  | { stage: 'ready'; session: EditSession };

/** The part of the progress bar that reading the file fills. */
const READING_SHARE = 0.7;

const tooLarge = (cause?: unknown) => new CannotOpenError('It is too large to edit on this phone.', cause);
const isOutOfMemory = (error: unknown) =>
  /OutOfMemory|Failed to allocate|allocation failed|Cannot allocate/i.test(
    rawMessage(error) + rawMessage((error as Error).cause),
  );

/** Null if the password is missing or wrong. */
const unlocked = (path: string, password?: string) =>
  openForRendering(path, password).then(
    (original) => ({ original, password }),
    (error: unknown) => (error instanceof PasswordError ? null : Promise.reject(error)),
  );

async function open(path: string, signal: AbortSignal, show: (opening: Opening) => void) {
  const file = await fileSystem.stat(path);
  if (!file) throw missingFile();
  const { sizeBytes } = file;
  if (sizeBytes > MAX_EDITED_BYTES) throw tooLarge();
  if (sizeBytes > WARN_BEFORE_EDITING_BYTES) {
    await new Promise<void>((proceed) => show({ stage: 'large', sizeBytes, proceed }));
    show({ stage: 'loading' });
  }

  type Unlocked = NonNullable<Awaited<ReturnType<typeof unlocked>>>;
  const { original, password } =
    (await unlocked(path, passwordInUse(path))) ??
    (await new Promise<Unlocked>((succeed, fail) => {
      const tryPassword = (candidate: string) =>
        unlocked(path, candidate).then((found) => (found && succeed(found), !!found));
      show({ stage: 'locked', tryPassword, fail });
    }));
  if (signal.aborted) return original.close();
  signal.addEventListener('abort', original.close);

  show({ stage: 'loading' });
  const work = {
    pacer: new Pacer(signal),
    onProgress: (fraction: number) => show({ stage: 'loading', fraction }),
  };
  const bytes = await fileSystem.readAll(path, progressRange(work, 0, READING_SHARE));
  const editable = await openForEditing(bytes, {
    password,
    fonts: pdfFonts,
    work: progressRange(work, READING_SHARE, 1),
  });
  // Changes would otherwise land on other pages than the ones shown.
  if (editable.pageCount !== original.pageCount)
    throw new CannotOpenError("Its list of pages is damaged, so it can't be edited safely.");
  show({ stage: 'ready', session: { path, file, password, original, editable } });
}

/** Opens a file for editing. On the way it may warn of the file's size and ask for its password. */
export function useEditSession(path: string): Opening {
  const [opening, setOpening] = useState<Opening>({ stage: 'loading' });

  useEffect(() => {
    const leaving = new AbortController();
    const show = (next: Opening) => void (leaving.signal.aborted || setOpening(next));
    open(path, leaving.signal, show).catch((error: unknown) =>
      show({ stage: 'failed', error: isOutOfMemory(error) ? tooLarge(error) : error }),
    );
    return () => leaving.abort();
  }, [path]);

  return opening;
}
