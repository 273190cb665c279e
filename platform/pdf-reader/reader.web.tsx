import { PageList } from './page-list.web';
import type { PdfReaderProps } from './types';
import { useEngineDocument } from './use-engine-document';

export const canReadInPlace = () => true;

export function PdfReader(props: PdfReaderProps) {
  const document = useEngineDocument(props);
  return document && <PageList {...props} {...document} />;
}
