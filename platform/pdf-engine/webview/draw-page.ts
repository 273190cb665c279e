// pdf.js leaves two jobs to its own viewer: to keep a note's icon upright on a turned page, and to draw
// the icon of a note that brings none.
import { AnnotationMode, type PageViewport, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

interface Annotation {
  id: string;
  subtype: string;
  rect: [left: number, bottom: number, right: number, top: number];
  color: Uint8ClampedArray | null;
  noRotate: boolean;
  hasAppearance: boolean;
}

const NOTE_YELLOW = [255, 214, 10];

function drawPlainNote(context: CanvasRenderingContext2D, { color }: Annotation, side: number): void {
  context.fillStyle = `rgb(${(color ?? NOTE_YELLOW).join()})`;
  context.fillRect(0, 0, side, side);
  context.lineWidth = side / 24;
  context.strokeRect(0, 0, side, side);
}

export async function drawPage(page: PDFPageProxy, viewport: PageViewport, canvas: HTMLCanvasElement) {
  const annotations = (await page.getAnnotations()) as Annotation[];
  const swings = page.rotate !== 0 && annotations.some(({ noRotate }) => noRotate);
  // Given this, pdf.js draws notes, and some other annotations, each on a canvas of its own.
  const apart = swings ? new Map<string, HTMLCanvasElement>() : undefined;
  await page.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE, annotationCanvasMap: apart })
    .promise;

  const context = canvas.getContext('2d')!;
  for (const annotation of annotations) {
    const [left, , right, top] = annotation.rect;
    const [x, y] = viewport.convertToViewportPoint(left, top) as [number, number];
    const own = apart?.get(annotation.id);
    context.setTransform(1, 0, 0, 1, x, y);
    if (!annotation.noRotate) context.rotate((page.rotate * Math.PI) / 180);
    if (annotation.subtype === 'Text' && !annotation.hasAppearance)
      drawPlainNote(context, annotation, (right - left) * viewport.scale);
    else if (own) context.drawImage(own, 0, 0);
  }
}
