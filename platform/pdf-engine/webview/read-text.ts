import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { joinTextItems, type TextItem } from './text-lines';

interface Annotation {
  subtype: string;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  options?: { exportValue: string; displayValue: string }[];
  password?: boolean;
  hidden?: boolean;
  /** The lines that its appearance draws. */
  textContent?: string[];
  contentsObj?: { str: string };
}

/** `getTextContent` iterates over a stream, which a WebView before 124 can't do. */
async function textItemsOf(page: PDFPageProxy): Promise<TextItem[]> {
  const reader = page.streamTextContent({ disableNormalization: true }).getReader();
  const items: TextItem[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read())
    items.push(...chunk.value.items);
  return items;
}

/** A form field's value, a text box's lines or a sticky note's words. */
function annotationLines({ subtype, fieldType, fieldValue, options, ...annotation }: Annotation): string[] {
  if (annotation.hidden || annotation.password) return [];
  if (subtype === 'FreeText' || subtype === 'Text')
    return annotation.textContent ?? [annotation.contentsObj?.str ?? ''];
  if (fieldType !== 'Tx' && fieldType !== 'Ch') return [];
  return [fieldValue || annotation.textContent || []]
    .flat()
    .map((value) => options?.find(({ exportValue }) => exportValue === value)?.displayValue ?? value);
}

/** What can't be read of a damaged page is left out, as it is when the page is drawn. */
export async function readPageText(pdf: PDFDocumentProxy, pageNumber: number): Promise<string> {
  const page = await pdf.getPage(pageNumber).catch(() => null);
  if (!page) return '';
  const [items, annotations] = await Promise.all([
    textItemsOf(page).catch(() => []),
    page.getAnnotations().catch(() => []) as Promise<Annotation[]>,
  ]);
  return [joinTextItems(items), ...annotations.flatMap(annotationLines)]
    .filter((text) => text?.trim())
    .join('\n')
    .replace(/\r\n?/g, '\n');
}
