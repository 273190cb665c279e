import fs from 'node:fs';

import { act } from '@testing-library/react-native';
import { degrees } from 'pdf-lib';
import { create } from 'react-test-renderer';

import { MAX_RENDER_PIXELS } from '@/constants/pdf-view-limits';
import { memorySource } from '@/lib/files/file-system';
import { imageBytes } from '@/lib/pdf/engine/engine';
import { PasswordError } from '@/lib/pdf/password-error';
import { webViewPages } from '@/stand-in/modules/react-native-webview';
import {
  japanesePdf,
  jpeg2000Pdf,
  numberedPdf,
  standardFontPdf,
  withPassword,
} from '@/testing/fixtures/viewed-pdfs';
import { boxDistance, inkBox, pngInkBox } from '@/testing/ink';
import { bootPhone } from '@/testing/phone';

import { openForRendering, openSourceForRendering } from '.';
import { PdfEngineHost } from './host';
import { usePageRequest } from './page-request';

const open = (bytes, password?) => openSourceForRendering(memorySource(bytes), password);
const drawnInk = async (pdf, page, options = {}) =>
  pngInkBox(imageBytes(await pdf.render(page, { scale: 1, format: 'png', ...options })));

// The tests share one WebView, which `first` keeps alive, and run in order.
describe('the pdf.js page, from a file:// address with no network', () => {
  let phone, first, host;

  beforeAll(async () => {
    phone = bootPhone({ 'Invoice #3: 100%.pdf': await numberedPdf(3) });
    await act(async () => void (host = create(<PdfEngineHost />)));
  });
  afterAll(() => act(async () => host.unmount()));

  test('loads on first use', async () => {
    expect(webViewPages().size).toBe(0);
    let opening;
    await act(async () => {
      opening = openForRendering(phone.at('Invoice #3: 100%.pdf'));
      await new Promise((resolve) => usePageRequest.subscribe(resolve));
    });
    first = await opening;
    expect(usePageRequest.getState().request.uri).toMatch(/^file:\/\/.*\.html$/);
    expect(first.pageCount).toBe(3);
    expect(await first.geometry(2)).toEqual({ width: 595, height: 842, box: [0, 0, 595, 842], rotation: 0 });
  });

  test('gives a JPG of the size asked for', async () => {
    const image = await first.render(1, { scale: 150 / 72, format: 'jpg' });
    expect([image.width, image.height]).toEqual([1240, 1754]);
    expect([...imageBytes(image).subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
  });

  test('lowers the scale to stay under the pixel cap', async () => {
    const image = await first.render(1, { scale: 100, format: 'jpg' });
    expect((image.width * image.height) / MAX_RENDER_PIXELS).toBeCloseTo(1, 2);
  });

  test('draws a region alone', async () => {
    const whole = await drawnInk(first, 1);
    const part = await drawnInk(first, 1, { scale: 2, region: { x: 90, y: 100, width: 200, height: 80 } });
    expect(Math.abs(part.left - (whole.left - 90) * 2)).toBeLessThan(4);
    expect(Math.abs(part.top - (whole.top - 100) * 2)).toBeLessThan(4);
  });

  // The boxes follow from Adobe's metrics. poppler's would depend on the fonts that the machine has.
  test.each([
    ['Helvetica', { left: 12, top: 27, right: 137, bottom: 71 }],
    ['Times-Bold', { left: 12, top: 29, right: 132, bottom: 71 }],
    ['Courier', { left: 13, top: 32, right: 153, bottom: 71 }],
    ['ZapfDingbats', { left: 12, top: 28, right: 188, bottom: 71 }],
  ])('draws unembedded %s', async (name, box) => {
    const pdf = await open(await standardFontPdf(name, 'abcd'));
    expect(boxDistance(await drawnInk(pdf, 1), box)).toBeLessThan(4);
    pdf.close();
  });

  test('draws Japanese text through its character maps', async () => {
    const pdf = await open(await japanesePdf());
    // Five characters of 60 points. Without the maps the page stays blank.
    expect((await drawnInk(pdf, 1)).right).toBeGreaterThan(250);
    pdf.close();
  });

  test('decodes a JPEG 2000 picture', async () => {
    const pdf = await open(await jpeg2000Pdf());
    expect(boxDistance(await drawnInk(pdf, 1), { left: 10, top: 10, right: 50, bottom: 50 })).toBeLessThan(2);
    pdf.close();
  });

  test('shows a rotated and cropped page as poppler does', async () => {
    const bytes = await numberedPdf(1, (page) => {
      page.setCropBox(50, 400, 300, 400);
      page.drawRectangle({ x: 70, y: 500, width: 200, height: 260 });
      page.setRotation(degrees(90));
    });
    const pdf = await open(bytes);
    expect(await pdf.geometry(1)).toEqual({
      width: 400,
      height: 300,
      box: [50, 400, 350, 800],
      rotation: 90,
    });
    expect(boxDistance(await drawnInk(pdf, 1), inkBox(bytes))).toBeLessThan(3);
    pdf.close();
  });

  test('reads only the part of a large file that a page needs', async () => {
    const bytes = await numberedPdf(20, (page) =>
      page.node.addContentStream(page.doc.context.register(page.doc.context.stream(' '.repeat(600_000)))),
    );
    let bytesRead = 0;
    const pdf = await openSourceForRendering({
      sizeBytes: bytes.length,
      read: (offset, length) => ((bytesRead += length), memorySource(bytes).read(offset, length)),
    });
    expect(await drawnInk(pdf, 12)).not.toBeNull();
    expect(bytesRead).toBeLessThan(bytes.length / 5);
    pdf.close();
  });

  test('opens a protected file only with its password', async () => {
    const bytes = withPassword(await numberedPdf(2), 'sésame');
    await expect(open(bytes)).rejects.toBeInstanceOf(PasswordError);
    await expect(open(bytes, 'wrong')).rejects.toBeInstanceOf(PasswordError);
    const pdf = await open(bytes, 'sésame');
    expect(await drawnInk(pdf, 2)).not.toBeNull();
    pdf.close();
  });

  test('refuses a damaged, an empty and a missing file', async () => {
    await expect(open(Buffer.from('%PDF-1.7\nnothing more'))).rejects.toThrow('damaged');
    await expect(open(new Uint8Array())).rejects.toThrow('damaged');
    await expect(openForRendering(phone.at('gone.pdf'))).rejects.toMatchObject({ kind: 'missing' });
  });

  test('fails instead of waiting when the file vanishes while it is open', async () => {
    const path = phone.put(
      'long.pdf',
      await numberedPdf(4, (page) =>
        page.node.addContentStream(page.doc.context.register(page.doc.context.stream(' '.repeat(600_000)))),
      ),
    );
    const pdf = await openForRendering(path);
    fs.rmSync(path);
    await expect(pdf.render(3, { scale: 1, format: 'png' })).rejects.toMatchObject({ kind: 'missing' });
  });

  test('cancels what is unfinished on closing', async () => {
    const pdf = await open(await numberedPdf(1));
    const drawing = pdf.render(1, { scale: 1, format: 'png' });
    pdf.close();
    await expect(drawing).rejects.toMatchObject({ kind: 'cancelled' });
  });

  test('fails instead of waiting when the system ends the WebView', async () => {
    await act(async () => {
      const drawing = first.render(3, { scale: 1, format: 'png' });
      webViewPages().forEach((page) => page.endProcess());
      await expect(drawing).rejects.toThrow('out of memory');
    });
    expect(webViewPages().size).toBe(0);
  });
});

test('a PDF opens after Android rebuilt the screen while another was open', async () => {
  bootPhone();
  const bytes = await numberedPdf(2);
  const mountHost = async () => {
    let host;
    await act(async () => void (host = create(<PdfEngineHost />)));
    return () => act(async () => host.unmount());
  };
  const unmountFirst = await mountHost();
  const earlier = await open(bytes);
  await unmountFirst();

  const unmountSecond = await mountHost();
  const later = await open(bytes);
  expect(later.pageCount).toBe(2);
  earlier.close();
  later.close();
  await unmountSecond();
});
