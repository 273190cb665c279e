import { zipped } from '@/testing/fixtures/word-docx';

/** A ZIP file stores local time, so this date gives the same bytes in every time zone. */
export const zip = (parts: Record<string, string | Uint8Array>) =>
  zipped(parts, { mtime: new Date(2026, 0, 1) });
