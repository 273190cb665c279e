import { router } from 'expo-router';

import type { IconName } from '@/components/ui/icon';
import type { JobKind } from '@/lib/jobs/job';
import { folders } from '@/platform/folders';

/** In the order of the hub. */
export const TOOLS: Record<JobKind, { title: string; icon: IconName; purpose: string; runLabel: string }> = {
  create: {
    title: 'Create PDF',
    icon: 'note-add',
    purpose: 'Make a PDF from text that you type.',
    runLabel: 'Create PDF',
  },
  merge: {
    title: 'Merge',
    icon: 'merge',
    purpose: 'Join two or more PDFs into one, in the order that you choose.',
    runLabel: 'Merge PDFs',
  },
  split: {
    title: 'Split',
    icon: 'call-split',
    purpose: 'Save pages of a PDF as new files. The original stays as it is.',
    runLabel: 'Split PDF',
  },
  img2pdf: {
    title: 'Images to PDF',
    icon: 'image',
    purpose: 'Put each image on a page of its own. Location data is left out.',
    runLabel: 'Make PDF',
  },
  scan: {
    title: 'Scan to PDF',
    icon: 'document-scanner',
    purpose: 'Photograph each page, then crop and rotate it.',
    runLabel: 'Make PDF',
  },
  pdf2img: {
    title: 'PDF to images',
    icon: 'photo-library',
    purpose: 'Save pages of a PDF as JPG or PNG images.',
    runLabel: 'Export images',
  },
  word2pdf: {
    title: 'Word to PDF',
    icon: 'description',
    purpose: 'Turn a DOC or DOCX file into a PDF. Complex layout is simplified.',
    runLabel: 'Convert to PDF',
  },
};

export const openTool = (kind: JobKind, job?: string) =>
  router.push({ pathname: '/tools/[kind]', params: job ? { kind, job } : { kind } });

export const openOutputFolder = (view: 'documents' | 'pictures', path = folders.output()) =>
  router.push({ pathname: '/folder', params: { path, view } });
