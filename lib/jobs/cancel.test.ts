import { quartered } from '@/testing/fixtures/pictures';
import { numberedPdf } from '@/testing/fixtures/tool-pdfs';
import { longDocx } from '@/testing/fixtures/word-docx';
import { outputNames, runOn, toolsWithEngine } from '@/testing/jobs';
import { bootPhone } from '@/testing/phone';

const PHOTOS = Array(100).fill('photo.jpg');
const LAYOUT = { pageSize: 'a4', margin: 0 };
const EXPORT = { format: 'jpg', dpi: 72 };

let files;
beforeAll(async () => {
  files = {
    'book.pdf': await numberedPdf('A', 1000),
    'long.docx': longDocx(100),
    'photo.jpg': quartered('jpeg', 800, 600),
  };
});

test.each([
  ['create', [], { text: 'A line of text that goes on for a while.\n'.repeat(20_000) }, 0.02],
  ['merge', ['book.pdf', 'book.pdf'], {}, 0.02],
  ['split', ['book.pdf'], {}, 0.5],
  ['img2pdf', PHOTOS, LAYOUT, 0.1],
  ['scan', PHOTOS, { ...LAYOUT, edits: [] }, 0.1],
  ['pdf2img', ['book.pdf'], EXPORT, 0.06],
  ['word2pdf', ['long.docx'], {}, 0.3],
])('%s stops within a second of Cancel, and leaves nothing', async (kind, names, options, cancelAt) => {
  const phone = bootPhone(files);
  let cancelled;
  const onChange = ({ progress }, cancel) => {
    if (progress < cancelAt || cancelled) return;
    // Processor time, which a busy machine does not stretch.
    cancelled = { progress, usage: process.cpuUsage() };
    cancel();
  };
  const job = await runOn(phone, kind, names, options, { onChange });
  expect(process.cpuUsage(cancelled.usage).user / 1e6).toBeLessThan(1);
  expect([job.status, outputNames(phone)]).toEqual(['cancelled', []]);
  expect(job.progress - cancelled.progress).toBeLessThan(0.05);
});

const drawing = (geometry) => ({ pageCount: 1000, properties: async () => ({}), geometry, close() {} });

test.each([
  ['a PDF that is opening', 'pdf2img', (stall) => ({ openForRendering: stall })],
  ['a page that is being drawn', 'pdf2img', (stall) => ({ openForRendering: async () => drawing(stall) })],
  ['a picture that is being read', 'img2pdf', (stall) => ({ images: { read: stall } })],
])('Cancel does not wait for %s', async (_, kind, toolsWith) => {
  const phone = bootPhone(files);
  let cancel;
  const tools = { ...toolsWithEngine, ...toolsWith(() => new Promise(() => cancel())) };
  const [names, options] = kind === 'pdf2img' ? [['book.pdf'], EXPORT] : [PHOTOS, LAYOUT];
  const job = await runOn(phone, kind, names, options, { tools, onChange: (_, given) => (cancel = given) });
  expect([job.status, outputNames(phone)]).toEqual(['cancelled', []]);
});
