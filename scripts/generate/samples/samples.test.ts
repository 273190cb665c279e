import { execFileSync } from 'node:child_process';

import { nameOf } from '@/lib/files/paths';
import { FORMATS } from '@/lib/formats/format';
import { Pacer } from '@/lib/utils/pacer';
import { sourcesOf } from '@/scripts/generate-sources';
import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';
import { inspectPdf } from '@/testing/inspect-pdf';
import { scannedPhone } from '@/testing/library';
import { scratchFolder } from '@/testing/scratch';
import { forgetTextIndex, indexText, namesFound } from '@/testing/text-index';

import { makeSamples } from './samples';

beforeAll(() => void hostPdfEngine());
afterEach(forgetTextIndex);

test('the samples are the same at any time', async () => {
  const first = await makeSamples();
  jest.useFakeTimers({ now: Date.now() + 1e10, doNotFake: ['setTimeout', 'nextTick'] });
  const second = await makeSamples().finally(() => jest.useRealTimers());
  expect(second.filter(({ bytes }, at) => !bytes.equals(first[at].bytes)).map(({ path }) => path)).toEqual(
    [],
  );
});

test('a sample of each format is found by its words', async () => {
  const expected = {
    ombudsman: 'DOC-20260312-WA0007.pdf',
    forklift: 'Document1.docx',
    vouchers: 'DOC-20260415-WA0011.doc',
    纸箱: '报价单.xlsx',
    puncture: 'Price list.xls',
    smoothing: '4_5917203348812.pptx',
    extinguishers: 'Fire safety induction.ppt',
    борошна: 'Сирники.txt',
  };
  expect(
    Object.values(expected)
      .map((name) => name.split('.').pop())
      .sort(),
  ).toEqual(Object.keys(FORMATS).sort());
  await scannedPhone(Object.fromEntries((await makeSamples()).map(({ path, bytes }) => [path, bytes])));
  await indexText();
  for (const [word, name] of Object.entries(expected)) expect(await namesFound(word)).toEqual([name]);
  for (const inScanOrProtected of ['tetanus', 'inkwell'])
    expect(await namesFound(inScanOrProtected)).toEqual([]);
});

test('the protected sample opens with the password in its name', async () => {
  const { path, bytes } = (await makeSamples()).find((sample) => sample.path.includes('password'));
  const facts = await inspectPdf(bytes, { pacer: new Pacer() }, /\d+/.exec(path)[0]);
  expect(facts).toMatchObject({ pageCount: 1, needsPassword: true });
});

test('only the lease and the flight ticket have copies', async () => {
  const samples = await makeSamples();
  const copies = samples.filter(
    ({ bytes }, at) => samples.findIndex((other) => other.bytes.equals(bytes)) < at,
  );
  expect(copies.map(({ path }) => nameOf(path))).toEqual([
    'eTicket QX7K2M.pdf',
    'eTicket QX7K2M (1).pdf',
    'Lease agreement.pdf',
  ]);
});

test('setup watches every module that the samples are made from', () => {
  const folder = scratchFolder();
  const options = ['--bundle', '--packages=external', '--platform=node', '--log-level=error'];
  execFileSync('npx', [
    'esbuild',
    'scripts/generate/samples/main.ts',
    ...options,
    `--outdir=${folder}`,
    `--metafile=${folder}/meta.json`,
  ]);
  const modules = Object.keys(require(`${folder}/meta.json`).inputs);
  expect(modules).toContain('lib/crypto/rc4.ts');
  expect(modules.filter((file) => !sourcesOf('samples').some((source) => file.startsWith(source)))).toEqual(
    [],
  );
});
