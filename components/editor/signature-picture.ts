import { LineCapStyle, LineJoinStyle, PDFDocument, setLineJoin } from 'pdf-lib';

import { pathOf, SIGNATURE_PEN_WIDTH, signatureShape } from '@/lib/editor-state/strokes';
import { memorySource } from '@/lib/files/file-system';
import type { Point } from '@/lib/pdf/edit/edit-op';
import { imageBytes } from '@/lib/pdf/engine/engine';
import { openSourceForRendering } from '@/platform/pdf-engine';

const PIXELS_PER_DP = 2;

/** The signature as a PNG, drawn by the engine that the editor already has running. */
export async function signaturePicture(strokes: readonly Point[][]): Promise<Uint8Array> {
  const { size, payload } = signatureShape(strokes);
  const document = await PDFDocument.create();
  const page = document.addPage([size.width, size.height]);
  const path = pathOf(
    payload.strokes.map((points) => points.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }))),
  );
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  page.drawSvgPath(path, {
    y: size.height,
    borderWidth: SIGNATURE_PEN_WIDTH,
    borderLineCap: LineCapStyle.Round,
  });

  const pdf = await openSourceForRendering(memorySource(await document.save()));
  return pdf.render(1, { scale: PIXELS_PER_DP, format: 'png' }).then(imageBytes).finally(pdf.close);
}
