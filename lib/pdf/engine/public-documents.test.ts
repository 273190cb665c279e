import fs from 'node:fs';

import { memorySource } from '@/lib/files/file-system';
import { openInChromium } from '@/stand-in/pdf-engine';
import { numberedPdf } from '@/testing/fixtures/viewed-pdfs';
import { pngInkBox } from '@/testing/ink';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { imageBytes } from './engine';

describeWithPublicDocuments('the public PDFs', () => {
  let keepingPageLoaded;
  beforeAll(async () => void (keepingPageLoaded = await openInChromium(memorySource(await numberedPdf(1)))));
  afterAll(() => keepingPageLoaded.close());

  test.each(publicDocuments('pdf'))('$file has $pages pages, and the first is not blank', async (entry) => {
    const pdf = await openInChromium(memorySource(fs.readFileSync(entry.path)), entry.password);
    const picture = await pdf.render(1, { scale: 0.6, format: 'png' }).finally(pdf.close);
    expect(pdf.pageCount).toBe(entry.pages);
    expect(await pngInkBox(imageBytes(picture))).not.toBeNull();
  });
});
