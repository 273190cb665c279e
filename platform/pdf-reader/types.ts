import type { Ref } from 'react';

export interface PdfReaderHandle {
  goToPage(page: number): void;
}

/** Pages count from 1. `fraction` is how much of the page is above the screen, where the reader can tell. */
export interface PagePosition {
  page: number;
  fraction?: number;
}

/** The native view rejects a whole file for one bad page, so pdf.js may still read it. */
export class NativeReaderError extends Error {}

/** To read another file, or to try another password, mount a new reader. */
export interface PdfReaderProps {
  ref: Ref<PdfReaderHandle>;
  path: string;
  password: string | undefined;
  /** May lie past the last page. */
  start: PagePosition;
  onOpen: (pageCount: number) => void;
  onPosition: (position: PagePosition) => void;
  /** With a PasswordError if the password is missing or wrong. */
  onFailure: (error: unknown) => void;
}
