import fs from 'node:fs';

import { jobTools } from '@/platform/job-tools';
import { cameraAndGallery } from '@/stand-in/pictures';
import { alphaPng, PLACE, quartered, quartersOf, UPRIGHT, withExif } from '@/testing/fixtures/pictures';
import { zipBytes } from '@/testing/fixtures/small-documents';
import { numberedPdf } from '@/testing/fixtures/tool-pdfs';
import { inkBox } from '@/testing/ink';
import { complaints, encrypted, pageSizes, pageTexts, picturesIn } from '@/testing/pdf-checks';
import { bootPhone } from '@/testing/phone';

import { turned } from '../pdf/images/crop';
import { NO_EDIT } from '../pdf/images/redraw';
import { parseOptions } from './job';
import { JobQueue } from './queue';
import { runJob } from './run';

let phone, out, queue, changes;
beforeEach(async () => {
  phone = bootPhone({ 'a.pdf': await numberedPdf('A', 5), 'b.pdf': await numberedPdf('B', 2) });
  out = phone.at('Documents/Converted');
  changes = [];
  queue = new JobQueue((job) => changes.push(job));
});

function start(kind, names, options = {}, password?) {
  const request = { kind, inputs: names.map((name) => ({ path: phone.at(name), password })), options };
  return queue.add(request, (work) => runJob(request, out, jobTools, work));
}
const run = (...request) => start(...request).finished;
const written = () => (fs.existsSync(out) ? fs.readdirSync(out).sort() : []);

describe('outputs', () => {
  test('are one file for each range, or for each page', async () => {
    const { outputs } = await run('split', ['a.pdf'], { ranges: '1–2, 5' });
    expect(outputs.map((path) => pageTexts(path))).toEqual([['Apage1', 'Apage2'], ['Apage5']]);
    await run('split', ['b.pdf']);
    expect(written()).toEqual(['a_1-2.pdf', 'a_5.pdf', 'b_1.pdf', 'b_2.pdf']);
  });

  test('never replace a file, in any letter case', async () => {
    phone.put('Documents/Converted/A_MERGED.PDF', 'mine');
    await Promise.all([run('merge', ['a.pdf', 'b.pdf']), run('merge', ['a.pdf', 'b.pdf'])]);
    expect(written()).toEqual(['A_MERGED.PDF', 'a_merged (1).pdf', 'a_merged (2).pdf']);
    expect(fs.readFileSync(`${out}/A_MERGED.PDF`, 'utf8')).toBe('mine');
  });

  test('keep their page numbers under the longest name', async () => {
    const name = `${'é'.repeat(125)}.pdf`;
    phone.put(name, await numberedPdf('A', 2));
    await run('split', [name]);
    expect(written().map((each) => each.slice(-7))).toEqual(['é_1.pdf', 'é_2.pdf']);
  });

  test('of a protected PDF take its password', async () => {
    phone.put('locked.pdf', encrypted(phone.at('b.pdf'), 'word', '256'));
    expect((await run('split', ['locked.pdf'])).error).toBe(
      `"locked.pdf" can't be opened. It is password-protected.`,
    );
    const { outputs } = await run('split', ['locked.pdf'], {}, 'word');
    expect(pageTexts(outputs[1], 'word')).toEqual(['Bpage2']);
    expect(complaints(outputs[1]).join()).toContain('invalid password');
    expect(JSON.stringify(changes)).not.toContain('"word"');
  });

  test('hold typed text, or one blank page', async () => {
    const [typed] = (await run('create', [], { text: 'Ωμέγα Привет' })).outputs;
    const [blank] = (await run('create', [], { text: '' })).outputs;
    expect([pageTexts(typed), pageTexts(blank)]).toEqual([['ΩμέγαПривет'], ['']]);
  });

  test('stop at a character that no font has, and note it when converted anyway', async () => {
    const text = '漢 \ue123';
    const stopped = await run('create', [], { text });
    expect(stopped).toMatchObject({ error: expect.stringContaining('"\ue123"'), canConvertAnyway: true });
    const { outputs, notes } = await run('create', [], { text, convertAnyway: true });
    expect([pageTexts(outputs[0]), notes]).toEqual([['漢\ue123'], [expect.stringContaining('"\ue123"')]]);
  });
});

describe('nothing is left', () => {
  test.each([
    ['create', 3],
    ['rename', 3],
  ])('when cancelled at "%s" number %i', async (call, count) => {
    const { id, finished } = start('split', ['a.pdf']);
    phone.device.beforeCall = (made) => made === call && (count -= 1) === 0 && queue.cancel(id);
    expect([(await finished).status, written()]).toEqual(['cancelled', []]);
  });

  test('on a full disk', async () => {
    phone.put('photo.jpg', quartered('jpeg', 900, 900));
    for (const request of [
      ['split', ['a.pdf']],
      ['img2pdf', ['photo.jpg'], { pageSize: 'a4', margin: 0 }],
    ]) {
      phone.device.freeBytes = 2000;
      expect([(await run(...request)).error, written()]).toEqual(['Not enough space', []]);
    }
  });

  test('by a job that was killed, once another runs', async () => {
    let left;
    phone.device.beforeCall = (call) =>
      call === 'rename' && (left ??= fs.readdirSync(out, { recursive: true }));
    await run('split', ['b.pdf']);
    expect(left.filter((name) => name.startsWith('.') && !name.endsWith('.pdf'))).toHaveLength(3);
    for (const name of [...left.slice(1), '.job-earlier.partial'])
      phone.put(`Documents/Converted/${name}`, 'half');
    await run('create', [], { text: '' });
    expect(written()).toEqual(['New document.pdf', 'b_1.pdf', 'b_2.pdf']);
  });

  test.each([
    ['merge', ['a.pdf', 'bad.pdf'], `"bad.pdf" can't be opened. It is damaged or incomplete.`],
    ['merge', ['a.pdf', 'gone.pdf'], '"gone.pdf" is no longer there'],
    ['merge', ['a.pdf'], 'Choose at least 2 PDFs.'],
    ['word2pdf', ['bad.docx'], `"bad.docx" can't be opened.`],
    ['word2pdf', ['a.pdf'], 'It is not a Word document.'],
    ['img2pdf', ['good.png', 'bad.png'], `"bad.png" can't be opened.`],
    ['img2pdf', Array(101).fill('good.png'), 'Choose from 1 to 100 images.'],
  ])('when %s fails, and it says why (%#)', async (kind, names, message) => {
    const png = quartered('png', 40, 40);
    phone.put('bad.pdf', '%PDF-1.4 and no more');
    phone.put('bad.docx', zipBytes(['word/other.xml']));
    phone.put('good.png', png);
    phone.put('bad.png', png.subarray(0, -30));
    const job = await run(kind, names, { pageSize: 'a4', margin: 0 });
    expect([job.status, job.error, written()]).toEqual(['failed', expect.stringContaining(message), []]);
  });
});

test('jobs run one at a time, and one that waits can be cancelled', async () => {
  const jobs = [1, 2, 3].map(() => start('split', ['b.pdf']));
  queue.cancel(jobs[1].id);
  await jobs[2].finished;
  const steps = changes.map(({ id, status }) => `${jobs.findIndex((job) => job.id === id)} ${status}`);
  expect([...new Set(steps)].slice(3)).toEqual(['1 cancelled', '0 running', '0 done', '2 running', '2 done']);
});

test('a mistyped option is refused', () => {
  expect(() => parseOptions('split', { range: '2-4' })).toThrow('There is no option "range".');
  expect(() => parseOptions('split', { ranges: 2 })).toThrow('"ranges" must be a string.');
});

describe('images', () => {
  async function pdfOf(images, options = {}, kind = 'img2pdf') {
    const names = images.map((bytes, index) => (phone.put(`${index}`, bytes), `${index}`));
    const job = await run(kind, names, { pageSize: 'fit', margin: 0, ...options });
    expect(job.error).toBeNull();
    expect(complaints(job.outputs[0])).toEqual([]);
    expect(cameraAndGallery().heldObjects).toBe(0);
    return fs.readFileSync(job.outputs[0]);
  }

  test('come out upright in all eight orientations, without their place', async () => {
    const photo = quartered('jpeg', 80, 40);
    const pdf = await pdfOf([1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => withExif(photo, orientation)));
    const seen = ['0123', '1032', '3210', '2301', '0213', '2031', '3120', '1302'];
    expect(
      seen.map((_, page) =>
        quartersOf(pdf, page + 1)
          .map((color) => UPRIGHT.indexOf(color))
          .join(''),
      ),
    ).toEqual(seen);
    expect(pageSizes(pdf)).toEqual([...Array(4).fill('80x40'), ...Array(4).fill('40x80')]);
    expect(pdf.includes(PLACE)).toBe(false);
  });

  test('over 3000 pixels are scaled down', async () => {
    const pdf = await pdfOf([withExif(quartered('jpeg', 4000, 200), 6), quartered('png', 3000, 100)]);
    expect(picturesIn(pdf)).toEqual(['150x3000 jpeg', '3000x100 image']);
    expect([quartersOf(pdf), quartersOf(pdf, 2)]).toEqual([['blue', 'red', 'black', 'green'], UPRIGHT]);
  });

  test('show the paper where they are transparent', async () => {
    const pdf = await pdfOf([alphaPng(40, 40, 0), alphaPng(1002, 1000, 0), alphaPng(1002, 1000, 255)]);
    expect([1, 2, 3].map((page) => quartersOf(pdf, page)[3])).toEqual(['white', 'white', 'black']);
    expect(quartersOf(pdf).slice(0, 3)).toEqual(UPRIGHT.slice(0, 3));
    expect(picturesIn(pdf)).toEqual(['40x40 image', '1002x1000 image', '1002x1000 jpeg']);
    expect(pdf.includes(PLACE)).toBe(false);
  });

  test('are centred on the paper, inside its margin', async () => {
    const images = [quartered('png', 50, 50), quartered('png', 60, 30)];
    expect(pageSizes(await pdfOf(images, { pageSize: 'a4' }))).toEqual(['595x842', '842x595']);
    const { left, right, top } = inkBox(await pdfOf(images, { pageSize: 'letter', margin: 48 }));
    expect([left, right, top].map((edge) => Math.round(edge / 6) * 6)).toEqual([48, 564, 138]);
  });

  test('that were scanned keep the cropped part when turned', async () => {
    const topHalf = { ...NO_EDIT, crop: { ...NO_EDIT.crop, bottom: 0.5 } };
    const pdf = await pdfOf([quartered('jpeg', 200, 100)], { edits: [turned(topHalf)] }, 'scan');
    expect([picturesIn(pdf), quartersOf(pdf)]).toEqual([['50x200 jpeg'], ['red', 'red', 'green', 'green']]);
  });
});
