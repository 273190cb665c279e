import { openPdf } from '@/lib/pdf/open';
import type { Work } from '@/lib/utils/pacer';

export async function inspectPdf(bytes: Uint8Array, work: Work, password = '') {
  const { pages, protection } = await openPdf(bytes, work, password);
  const { needsPassword = false, restrictions = [] } = protection ?? {};
  return { pageCount: pages.length, needsPassword, restrictions };
}
