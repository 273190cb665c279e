import type { Ref } from 'react';

export interface PdfReaderHandle {
  goToPage(page: number): void;
}

/** Pages count from 1. To read another file, or to try another password, mount a new reader. */
export interface PdfReaderProps {
  ref: Ref<PdfReaderHandle>;
  path: string;
  password: string | undefined;
  firstPage: number;
  onOpen: (pageCount: number) => void;
  onPage: (page: number) => void;
  /** With a PasswordError if the password is missing or wrong. */
  onFailure: (error: unknown) => void;
}
