// What the app and the pdf.js page say to each other. A WebView carries text only, so bytes go as base64.

export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PageGeometry {
  /** As displayed, in points: after cropping and rotation. */
  width: number;
  height: number;
  /** The part that shows, in the page's own coordinates: left, bottom, right, top. */
  box: [number, number, number, number];
  /** Clockwise. */
  rotation: 0 | 90 | 180 | 270;
}

export type ImageFormat = 'jpg' | 'png';

export interface Drawing {
  page: number;
  /** Pixels for each point. */
  scale: number;
  format: ImageFormat;
  /** In points from the top left of the displayed page. */
  region: Region;
}

export interface PdfProperties {
  title: string | null;
  /** An XFA form whose pages hold only a "Please wait" notice. Its real content needs an XFA viewer. */
  isDynamicForm: boolean;
}

export interface Attachment {
  /** As the file gives it, without folders. It may hold characters that a file name can't. */
  name: string;
  sizeBytes: number;
}

export interface Commands {
  open(input: { sizeBytes: number; password: string | undefined; textOnly: boolean }): { pageCount: number };
  properties(input: null): PdfProperties;
  text(input: { firstPage: number }): string[];
  attachments(input: null): Attachment[];
  attachmentRange(input: { index: number; offset: number; length: number }): { base64: string };
  geometry(input: { page: number }): PageGeometry;
  draw(input: Drawing): { dataUri: string; width: number; height: number };
  close(input: null): null;
}

export type Input<Name extends keyof Commands> = Parameters<Commands[Name]>[0];
export type Output<Name extends keyof Commands> = ReturnType<Commands[Name]>;

export type Command = {
  [Name in keyof Commands]: { type: Name; id: number; document: number; input: Input<Name> };
}[keyof Commands];

export type ToPage = Command | { type: 'bytes'; id: number; base64: string };

export type ToApp =
  | { type: 'ready' }
  | { type: 'outdated' }
  | { type: 'done'; id: number; output: unknown }
  | { type: 'failed'; id: number; password: 'needed' | 'wrong' | null; message: string }
  | { type: 'read'; id: number; document: number; offset: number; length: number };
