export const CATEGORIES = ['pdf', 'word', 'excel', 'ppt', 'text'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  pdf: 'PDF',
  word: 'Word',
  excel: 'Excel',
  ppt: 'PowerPoint',
  text: 'Text',
};

const OFFICE_XML = 'application/vnd.openxmlformats-officedocument';

/** The eight formats, by their extension. */
export const FORMATS = {
  pdf: { category: 'pdf', mimeType: 'application/pdf' },
  doc: { category: 'word', mimeType: 'application/msword' },
  docx: { category: 'word', mimeType: `${OFFICE_XML}.wordprocessingml.document` },
  xls: { category: 'excel', mimeType: 'application/vnd.ms-excel' },
  xlsx: { category: 'excel', mimeType: `${OFFICE_XML}.spreadsheetml.sheet` },
  ppt: { category: 'ppt', mimeType: 'application/vnd.ms-powerpoint' },
  pptx: { category: 'ppt', mimeType: `${OFFICE_XML}.presentationml.presentation` },
  txt: { category: 'text', mimeType: 'text/plain' },
} as const satisfies Record<string, { category: Category; mimeType: string }>;

export type Format = keyof typeof FORMATS;

export const ALL_FORMATS = Object.keys(FORMATS) as Format[];

const EXTENSIONS = new Set<string>(ALL_FORMATS);
export const isFormat = (extension: string): extension is Format => EXTENSIONS.has(extension);

const IMAGE_MIME_TYPES: Record<string, string> = { jpg: 'image/jpeg', jpeg: 'image/jpeg', png: 'image/png' };

export const mimeTypeOf = (extension: string) =>
  isFormat(extension)
    ? FORMATS[extension].mimeType
    : (IMAGE_MIME_TYPES[extension] ?? 'application/octet-stream');
