// Makes the sample documents that the browser build offers.
import fs from 'node:fs';

import { PDFDocument, StandardFonts } from 'pdf-lib';

import { buildPptx, talkSlides } from '@/testing/fixtures/decks';
import { REPORT, zipped } from '@/testing/fixtures/word-docx';
import { budgetXlsx } from '@/testing/fixtures/xlsx';

async function samplePdf(title: string, pageCount: number): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (let number = 1; number <= pageCount; number += 1) {
    const page = pdf.addPage();
    page.drawText(title, { font, size: 28, x: 60, y: 750 });
    page.drawText(`Page ${number} of this sample. Try Edit, Annotate and Sign.`, {
      font,
      size: 14,
      x: 60,
      y: 710,
    });
  }
  return pdf.save();
}

async function main(): Promise<void> {
  const samples: Record<string, Uint8Array | string> = {
    'Documents/Packing list.txt': 'Passport\nCharger\nRain jacket\n',
    'Documents/Lecture 2.pptx': buildPptx(talkSlides(4)),
    'Documents/Lecture 10.pptx': buildPptx(talkSlides(8)),
    'Download/Ticket.pdf': '<!doctype html><title>Sign in</title>',
    'Documents/Garden report.docx': zipped(REPORT),
    'Documents/Household budget.xlsx': budgetXlsx(),
    'Download/Résumé.pdf': await samplePdf('Résumé', 2),
    'Download/Lease agreement.pdf': await samplePdf('Lease agreement', 10),
  };
  const encoded = Object.entries(samples).map(([path, content]) => [
    path,
    Buffer.from(content).toString('base64'),
  ]);
  fs.writeFileSync('assets/generated/samples.json', JSON.stringify(Object.fromEntries(encoded)));
}

void main();
