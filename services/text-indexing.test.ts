import fs from 'node:fs';

import { zipSync } from 'fflate';

import { usePageRequest } from '@/platform/pdf-engine/page-request';
import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';
import { backgroundWorkSettled, pauseBackgroundWork, requestBackgroundTask } from '@/stores/background';
import { deleteFile, library, recordEncoding, recordOpened, renameFile, setFavorite } from '@/stores/library';
import { changeScope, rescan, setFolderExcluded } from '@/stores/scan';
import { setAppInBackground, useTextIndex } from '@/stores/text-index';
import { pptxParts, slideXml, title } from '@/testing/fixtures/decks';
import { documentWithText, pdfWithText } from '@/testing/fixtures/documents-with-text';
import { withPassword } from '@/testing/fixtures/viewed-pdfs';
import { wordSource } from '@/testing/fixtures/words';
import { indexUntilKilled } from '@/testing/killed-indexing';
import { names, restart, scannedPhone, starred } from '@/testing/library';
import { forgetTextIndex, found, indexBytes, indexText, namesFound } from '@/testing/text-index';

import { registerBackgroundTasks } from './background-tasks';
import { setSearchInside, textFactsOf } from './text-search';

const mockLimits = {};
jest.mock('@/constants/text-index-limits', () => {
  const actual = jest.requireActual('@/constants/text-index-limits');
  return new Proxy(actual, { get: (_, name) => mockLimits?.[name] ?? actual[name] });
});

/** The names that were read, in order. A test may put `mockReader.instead` in the reader's place. */
const mockReader = { opened: [], instead: null };
jest.mock('@/platform/extract-file-text', () => ({
  extractFileText(path, options) {
    mockReader.opened.push(path.split('/').pop());
    return (
      mockReader.instead?.(path) ??
      jest.requireActual('@/platform/extract-file-text').extractFileText(path, options)
    );
  },
}));
const takeOpened = () => mockReader.opened.splice(0);

beforeAll(() => void hostPdfEngine());
afterEach(async () => {
  Object.assign(mockReader, { opened: [], instead: null });
  Object.assign(mockLimits, {
    STALL_MS: undefined,
    MAX_INDEX_BYTES: undefined,
    MAX_DOCUMENT_CHARACTERS: undefined,
  });
  await forgetTextIndex();
});

const statuses = async () =>
  (await textFactsOf((await library()).index.catalog.orders.name)).map((facts) => facts?.status ?? null);

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

describe('what is read', () => {
  test('starred files first, then opened ones, then the newest', async () => {
    const phone = await scannedPhone({
      'old.txt': 'a',
      'starred.txt': 'b',
      'opened.txt': 'c',
      'new.txt': 'd',
    });
    for (const name of ['old.txt', 'starred.txt', 'opened.txt']) fs.utimesSync(phone.at(name), 1e9, 1e9);
    await rescan();
    await recordOpened(phone.at('opened.txt'));
    await setFavorite(phone.at('starred.txt'), true);
    await indexText();
    expect(takeOpened()).toEqual(['starred.txt', 'opened.txt', 'new.txt', 'old.txt']);
  });

  test('only new and changed files, also after a restart', async () => {
    const phone = await scannedPhone({ '1.txt': 'apples', '2.txt': 'pears' });
    expect(await indexText()).toEqual({ read: 2, skipped: 0 });
    takeOpened();
    phone.put('2.txt', 'damsons');
    phone.put('3.txt', 'plums');
    await forgetTextIndex();
    await restart();
    await rescan();
    expect(await namesFound('pears')).toEqual([]);
    expect(await indexText()).toEqual({ read: 2, skipped: 0 });
    expect(takeOpened().sort()).toEqual(['2.txt', '3.txt']);
    expect(await namesFound('damsons')).toEqual(['2.txt']);
    expect(await indexText()).toEqual({ read: 0, skipped: 0 });
  });

  test('a file that was edited after the scan is read as it is now', async () => {
    const phone = await scannedPhone({ '1.txt': 'apples' });
    phone.put('1.txt', 'apples and pears');
    expect(await indexText()).toEqual({ read: 1, skipped: 0 });
    expect(await namesFound('pears')).toEqual(['1.txt']);
  });

  test('neither a moved file nor a copy is read again', async () => {
    const phone = await scannedPhone({ '1.txt': 'apples', '2.txt': 'pears', '3.txt': 'plums' });
    await indexText();
    takeOpened();
    await renameFile(phone.at('1.txt'), 'Orchard');
    phone.device.bytesRead = 0;
    await indexText();
    expect(phone.device.bytesRead).toBe(0);

    fs.rmSync(phone.at('2.txt'));
    phone.put('card/Fruit/4.txt', 'pears');
    await rescan();
    await forgetTextIndex();
    await restart();
    expect(await indexText()).toEqual({ read: 0, skipped: 0 });
    phone.put('3 (1).txt', 'plums');
    await rescan();
    await indexText();
    expect(takeOpened()).toEqual([]);
    expect(await namesFound('orchard apples')).toEqual(['Orchard.txt']);
    expect(await namesFound('fruit pears')).toEqual(['4.txt']);
    expect((await namesFound('plums')).sort()).toEqual(['3 (1).txt', '3.txt']);
  });

  test("another file with a gone one's name, size and time does not get its words", async () => {
    const phone = await scannedPhone({ 'A/1.txt': 'apples' });
    await indexText();
    const { mtime } = fs.statSync(phone.at('A/1.txt'));
    fs.rmSync(phone.at('A/1.txt'));
    fs.utimesSync(phone.put('card/1.txt', 'lemons'), mtime, mtime);
    await rescan();
    await indexText();
    expect([await namesFound('apples'), await namesFound('lemons')]).toEqual([[], ['1.txt']]);
  });

  test('a text is read again in the encoding that the user chose', async () => {
    const phone = await scannedPhone({
      '1.txt': Buffer.from('The word is \xe4\xee\xec, they said', 'latin1'),
    });
    await indexText();
    await recordEncoding(phone.at('1.txt'), 'windows-1253');
    await indexText();
    expect(await namesFound('δξμ')).toEqual(['1.txt']);
  });

  test("none of a deck's video", async () => {
    const parts = { ...pptxParts([slideXml(title('Holiday'))]), 'ppt/media/video.mp4': new Uint8Array(17e6) };
    const phone = await scannedPhone({ '1.pptx': zipSync(parts, { level: 0 }) });
    phone.device.bytesRead = 0;
    await indexText();
    expect(await namesFound('holiday')).toEqual(['1.pptx']);
    expect(phone.device.bytesRead).toBeLessThan(500_000);
  });

  test('the start of a document that is too long', async () => {
    mockLimits.MAX_DOCUMENT_CHARACTERS = 100_000;
    await scannedPhone({ '1.txt': `apples ${wordSource()(40_000)} pears` });
    await indexText();
    expect([await statuses(), await namesFound('apples'), await namesFound('pears')]).toEqual([
      ['too-long'],
      ['1.txt'],
      [],
    ]);
  });

  test('nothing more once the index is full', async () => {
    const phone = await scannedPhone({ '1.txt': 'apples' });
    await indexText();
    mockLimits.MAX_INDEX_BYTES = 1;
    phone.put('2.txt', 'pears');
    await rescan();
    await indexText();
    expect(useTextIndex.getState()).toMatchObject({ obstacle: 'index-full', readCount: 1 });
    expect([await statuses(), await namesFound('apples')]).toEqual([['searchable', null], ['1.txt']]);
  });

  test('nothing while other work has paused the queue', async () => {
    await scannedPhone({ '1.txt': 'apples', '2.txt': 'pears' });
    let resume;
    mockReader.instead = () => void (resume ??= pauseBackgroundWork());
    registerBackgroundTasks();
    requestBackgroundTask('text');
    await backgroundWorkSettled();
    await pause(300);
    expect(takeOpened()).toHaveLength(1);
    resume();
    await backgroundWorkSettled();
    expect(await statuses()).toEqual(['searchable', 'searchable']);
  });
});

describe('a file that does harm', () => {
  const whileReading = (name) => (call, target) =>
    call === 'read' && target.endsWith(name) && mockReader.opened.at(-1) === name;

  test('is read again after one kill, and skipped after two, until it changes', async () => {
    const phone = await scannedPhone({ '1.txt': 'apples', '2.txt': 'pears' });
    await indexUntilKilled(whileReading('1.txt'));
    takeOpened();
    expect(await indexUntilKilled(whileReading('1.txt'))).toBe(true);
    takeOpened();
    expect(await indexText()).toMatchObject({ skipped: 1 });
    expect(await indexText()).toEqual({ read: 0, skipped: 0 });
    expect(takeOpened()).not.toContain('1.txt');
    expect(await statuses()).toEqual(['gave-up', 'searchable']);

    phone.put('1.txt', 'mended apples');
    await rescan();
    await indexText();
    expect(await namesFound('mended')).toEqual(['1.txt']);
  });

  test('is not one that was open when Android ended the app in the background', async () => {
    await scannedPhone({ '1.txt': 'apples' });
    mockReader.instead = () => void setAppInBackground(true);
    for (let kills = 0; kills < 3; kills++) {
      const isReading = whileReading('1.txt');
      let reads = 0;
      expect(await indexUntilKilled((...call) => isReading(...call) && ++reads === 2)).toBe(true);
      takeOpened();
    }
    expect(await indexText()).toEqual({ read: 1, skipped: 0 });
  });

  test('is skipped if it hangs, and what it had given is erased', async () => {
    await scannedPhone({ '1.txt': 'apples', '2.txt': 'pears' });
    mockLimits.STALL_MS = 1500;
    async function* hanging() {
      yield [{ text: 'quince '.repeat(3000), place: { kind: 'offset', offset: 0 } }];
      await new Promise(() => undefined);
    }
    mockReader.instead = (path) => (path.endsWith('1.txt') ? hanging() : null);
    expect(await indexText()).toEqual({ read: 1, skipped: 1 });
    expect(await statuses()).toEqual(['gave-up', 'searchable']);
    expect(indexBytes().includes('quince')).toBe(false);
  });

  test("is skipped if it ends the PDF engine's process twice, and the PDF beside it is not", async () => {
    const phone = await scannedPhone({
      '1.pdf': await pdfWithText([['apples']]),
      '2.pdf': await pdfWithText([['pears']]),
    });
    phone.device.beforeCall = (call, target) => {
      const isInEngine =
        call === 'read' && target.endsWith('1.pdf') && usePageRequest.getState().request?.view.current;
      if (isInEngine && mockReader.opened.includes('1.pdf'))
        usePageRequest.getState().request?.events.onLost();
    };
    expect(await indexText()).toEqual({ read: 1, skipped: 1 });
    expect(await statuses()).toEqual(['gave-up', 'searchable']);
  });

  test('is not one that could not be read for a moment', async () => {
    const phone = await scannedPhone({ '1.txt': 'apples' });
    phone.device.unreadable.add(phone.at('1.txt'));
    expect(await indexText()).toEqual({ read: 0, skipped: 1 });
    phone.device.unreadable.clear();
    expect(await indexText()).toEqual({ read: 1, skipped: 0 });
  });
});

describe('privacy', () => {
  const SECRET = 'zqxjkvw';
  const holds = (word) => indexBytes().includes(word);

  test('a file that needs a password is not indexed, and a damaged one is tried once', async () => {
    await scannedPhone({
      '1.pdf': withPassword(await pdfWithText([[SECRET]], SECRET), 'secret'),
      '2.docx': 'PK\x03\x04',
    });
    expect(await indexText()).toEqual({ read: 0, skipped: 2 });
    expect([await statuses(), holds(SECRET)]).toEqual([['protected', 'cannot-open'], false]);
    expect(await indexText()).toEqual({ read: 0, skipped: 0 });
  });

  test.each([
    ['deleted', (phone) => deleteFile(phone.at('Wills/jfwqhx.docx'))],
    ['deleted by another app', (phone) => (fs.rmSync(phone.at('Wills/jfwqhx.docx')), rescan())],
    ['excluded', (phone) => setFolderExcluded(phone.at('Wills'), true)],
  ])("the words, title and name of a file that is %s leave the database's bytes", async (_, remove) => {
    const words = wordSource();
    const phone = await scannedPhone({
      'Wills/jfwqhx.docx': await documentWithText('docx', [[SECRET, words(9000), SECRET]]),
      '2.txt': `apples ${words(9000)}`,
    });
    await indexText();
    expect([holds(SECRET), holds('jfwqhx')]).toEqual([true, true]);
    await remove(phone);
    expect(await namesFound(SECRET)).toEqual([]);
    await indexText();
    expect([holds(SECRET.slice(1)), holds('fwqhx')]).toEqual([false, false]);
    expect(await namesFound('apples')).toEqual(['2.txt']);
  });

  test('one small file is erased from a large index in place', async () => {
    const phone = await scannedPhone({ '1.txt': SECRET, '2.txt': wordSource()(350_000) });
    await indexText();
    await deleteFile(phone.at('1.txt'));
    const statements = [];
    phone.device.beforeCall = (_, target) => statements.push(target);
    await indexText();
    expect([holds(SECRET.slice(1)), statements.join().includes('merge')]).toEqual([false, false]);
  });

  test('erasing that a kill interrupts is finished by the next pass', async () => {
    const phone = await scannedPhone({ '1.txt': SECRET, '2.txt': 'apples' });
    await indexText();
    await deleteFile(phone.at('1.txt'));
    expect(await indexUntilKilled((_, target) => target.includes('merge'))).toBe(true);
    expect(holds(SECRET)).toBe(true);
    await indexText();
    expect(holds(SECRET.slice(1))).toBe(false);
  });

  test('hidden and ejected files give no results, and a card that returns is not read again', async () => {
    const phone = await scannedPhone({ '.hidden/1.txt': 'apples one', 'card/2.txt': 'apples two' });
    await indexText();
    expect(takeOpened()).toEqual(['2.txt']);
    await changeScope({ showHidden: true });
    await indexText();
    expect(await namesFound('apples')).toHaveLength(2);

    fs.renameSync(phone.card, `${phone.root}/ejected`);
    await changeScope({ showHidden: false });
    await indexText();
    expect(await namesFound('apples')).toEqual([]);
    fs.renameSync(`${phone.root}/ejected`, phone.card);
    await rescan();
    expect(await indexText()).toEqual({ read: 0, skipped: 0 });
    expect(await namesFound('apples')).toEqual(['2.txt']);
  });

  test('the switch deletes the index, even in the middle of a pass, and builds it again', async () => {
    await scannedPhone({ '1.txt': 'apples', '2.txt': 'pears' });
    let switching;
    mockReader.instead = () => void (switching ??= setSearchInside(false));
    await indexText();
    await switching;
    expect([await namesFound('apples'), await statuses(), indexBytes().length]).toEqual([
      [],
      [null, null],
      0,
    ]);
    await setSearchInside(true);
    expect(await indexText()).toEqual({ read: 2, skipped: 0 });
  });
});

describe('faults', () => {
  test.each([
    ['its header', (bytes) => bytes.fill(0x55, 0, 100)],
    ['its pages', (bytes) => bytes.fill(0x55, 3 * 16384)],
    ['its length', (bytes) => bytes.subarray(0, 40_000)],
  ])('a database that lost %s is built again', async (_, damage) => {
    const phone = await scannedPhone({ '1.txt': 'apples' });
    await setFavorite(phone.at('1.txt'), true);
    await indexText();
    await forgetTextIndex();
    const file = `${phone.device.filesDir}/databases/text-index.db`;
    fs.writeFileSync(file, damage(fs.readFileSync(file)));
    await restart();
    expect(await indexText()).toEqual({ read: 1, skipped: 0 });
    expect([await found('apples'), starred()]).toEqual([[['1.txt', 'Line 1', '[apples]']], ['1.txt']]);
  });

  test('a full disk pauses the work, and searching goes on', async () => {
    const phone = await scannedPhone({ '1.txt': 'apples' });
    await indexText();
    phone.put('2.txt', 'pears');
    await rescan();
    phone.device.freeBytes = 0;
    await indexText();
    expect(useTextIndex.getState()).toMatchObject({ obstacle: 'no-space', readCount: 1 });
    expect([await namesFound('apples'), names()]).toEqual([['1.txt'], ['1.txt', '2.txt']]);
    phone.device.freeBytes = Infinity;
    await indexText();
    expect(useTextIndex.getState()).toMatchObject({ obstacle: null, readCount: 2 });
    expect(await namesFound('pears')).toEqual(['2.txt']);
  });
});
