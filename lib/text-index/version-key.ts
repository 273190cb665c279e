import type { FoundFile } from '@/lib/catalog/document';

/** Names one version of one file. */
export const versionKey = ({ path, sizeBytes, modifiedAt }: FoundFile) =>
  `${sizeBytes} ${modifiedAt} ${path}`;
