import { passwordInUse } from '@/components/pdf/passwords';
import { uniqueToken } from '@/lib/files/names';
import { checkInputSize } from '@/lib/jobs/inputs';
import type { JobInput, JobKind } from '@/lib/jobs/job';
import { readPdfInput } from '@/lib/jobs/pdf-inputs';
import type { ProtectedInput } from '@/lib/jobs/protection-notes';
import { forExport } from '@/lib/jobs/to-images';
import { NO_EDIT, type ImageEdit } from '@/lib/pdf/images/redraw';
import { PasswordError } from '@/lib/pdf/password-error';
import type { Work } from '@/lib/utils/pacer';
import { fileSystem } from '@/platform/file-system';
import type { Photo } from '@/platform/images';
import { openForRendering } from '@/platform/pdf-engine';

export interface ToolInput extends JobInput, ProtectedInput {
  /** One file can be in a merge twice. */
  key: string;
  pageCount?: number;
  photo?: Photo;
  edit: ImageEdit;
}

export const newInput = (fields: Omit<ToolInput, 'key' | 'edit'>): ToolInput => ({
  key: uniqueToken(),
  edit: NO_EDIT,
  ...fields,
});

/** A PDF that waits for its password. */
export interface Locked {
  path: string;
  onTry: (password: string) => Promise<boolean>;
  onFailure: (error: unknown) => void;
  onCancel: () => void;
}

type Opener = (password?: string) => Promise<Partial<ToolInput>>;

/** Uses the reader that the job will use, so that a file it can't read is turned down when it is picked. */
async function openerFor(kind: JobKind, path: string, others: ToolInput[], work: Work): Promise<Opener> {
  if (kind === 'pdf2img') {
    return async (password) => {
      const pdf = await forExport(openForRendering(path, password), work);
      pdf.close();
      return { pageCount: pdf.pageCount };
    };
  }
  await checkInputSize(fileSystem, [...others, { path }]);
  if (kind === 'word2pdf') return async () => ({});
  const open = await readPdfInput(fileSystem, path, work);
  return async (password) => {
    const opened = await open(password);
    return { opened, pageCount: opened.pdf.pages.length, protection: opened.pdf.protection };
  };
}

/** `others` are the job's inputs so far. Gives null if the user declines to type a password. */
export async function admitDocument(
  { kind, path, others }: { kind: JobKind; path: string; others: ToolInput[] },
  ask: (locked: Locked) => void,
  work: Work,
): Promise<ToolInput | null> {
  const open = await openerFor(kind, path, others, work);
  return new Promise((resolve, reject) => {
    async function onTry(password?: string): Promise<boolean> {
      try {
        resolve(newInput({ path, password, ...(await open(password)) }));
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
