// What the native view does not give: text, attached files and the kind of form. pdf.js reads them.
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { INSPECTION_DELAY_MS } from '@/constants/pdf-view-limits';
import { fileSource } from '@/lib/files/file-system';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import type { Attachment } from '@/lib/pdf/engine/protocol';
import { reportIfBug } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';
import { openSourceForRendering } from '@/platform/pdf-engine';

import { PdfText } from './pdf-text';

/** The document closes when `signal` fires. */
export type OpenPdf = (signal: AbortSignal) => Promise<RenderablePdf>;

interface Extras {
  isDynamicForm: boolean;
  attachments: Attachment[];
}

async function readExtras(pdf: RenderablePdf): Promise<Extras> {
  const [{ isDynamicForm }, attachments] = await Promise.all([pdf.properties(), pdf.attachments()]);
  return { isDynamicForm, attachments: attachments.map(({ name, sizeBytes }) => ({ name, sizeBytes })) };
}

function useExtras(open: OpenPdf | undefined): Extras | undefined {
  const [extras, setExtras] = useState<Extras>();
  useFocusEffect(
    useCallback(() => {
      if (!open || extras) return;
      const closing = new AbortController();
      const close = () => closing.abort();
      // The pages can be read without the extras, so a failure here is not shown.
      const inspect = () => open(closing.signal).then(readExtras).then(setExtras, reportIfBug).finally(close);
      const timer = setTimeout(inspect, INSPECTION_DELAY_MS);
      return () => {
        clearTimeout(timer);
        close();
      };
    }, [open, extras]),
  );
  return extras;
}

interface ShownPdf {
  path: string;
  sizeBytes: number;
  password: string | undefined;
  /** Until then the password may be wrong, and nothing is read. */
  isShown: boolean;
}

export function usePdfContent({ path, sizeBytes, password, isShown }: ShownPdf) {
  const content = useMemo(() => {
    if (!isShown) return undefined;
    const source = fileSource(fileSystem, path, sizeBytes);
    const open: OpenPdf = (signal) => openSourceForRendering(source, password, { textOnly: true, signal });
    return { open, text: new PdfText(open) };
  }, [path, sizeBytes, password, isShown]);
  useEffect(() => () => content?.text.close(), [content]);
  return { ...content, ...useExtras(content?.open) };
}
