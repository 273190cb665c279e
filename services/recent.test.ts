import fs from 'node:fs';

import { MAX_RECENT_FILES } from '@/constants/library-limits';
import { PACKAGE_NAME } from '@/stand-in/device';
import { provide, systemScreens } from '@/stand-in/system-screens';
import { deleteFile, isRecentCopy, recentFolder, recordOpened, setFavorite } from '@/stores/library';
import { contentFor, pdfBytes } from '@/testing/fixtures/small-documents';
import { entries, names, paths, restart, scannedPhone, starred } from '@/testing/library';
import { scratchFolder } from '@/testing/scratch';

import { refreshLibrary } from './launch';
import { holdFile, pickFileToOpen, receiveUri, releaseFile, tidyRecentFiles } from './recent';

/** A file that only another app can reach. */
function attachment(uri, content, displayName) {
  const file = `${scratchFolder()}/file`;
  fs.writeFileSync(file, content);
  return provide(uri, file, displayName);
}

async function pick(uri) {
  systemScreens().nextPick = [uri];
  const path = await pickFileToOpen();
  releaseFile(path);
  return path;
}

const copies = () => (fs.existsSync(recentFolder()) ? fs.readdirSync(recentFolder()) : []);

describe('Limited mode', () => {
  const limitedPhone = () => scannedPhone(['Download/a.pdf', 'Download/b.pdf'], { storageGranted: false });

  test('lists only what was picked, which still opens after a restart and without its original', async () => {
    const { at } = await limitedPhone();
    const path = await pick(provide('content://docs/1', at('Download/a.pdf'), 'a.pdf'));
    fs.rmSync(at('Download/a.pdf'));
    await restart();
    await refreshLibrary();
    await holdFile(path);
    expect(paths()).toEqual([path]);
    expect(fs.readFileSync(path)).toEqual(contentFor('Download/a.pdf'));
  });

  test('a Recent file follows edits to its original, in the same row', async () => {
    const { at, put } = await limitedPhone();
    const uri = provide('content://docs/1', at('Download/a.pdf'), 'a.pdf');
    const path = await pick(uri);
    put('Download/a.pdf', pdfBytes('second'));
    await holdFile(path);
    expect(fs.readFileSync(path)).toEqual(pdfBytes('second'));
    put('Download/a.pdf', pdfBytes('the third'));
    expect(await pick(uri)).toBe(path);
    expect(entries()).toMatchObject([{ sizeBytes: pdfBytes('the third').length }]);
  });

  test('once access is granted, the original takes the row and the star', async () => {
    const { at, device } = await limitedPhone();
    await setFavorite(await pick(provide('content://docs/1', at('Download/a.pdf'), 'a.pdf')), true);
    device.storageGranted = true;
    await refreshLibrary();
    expect([paths(), starred(), copies()]).toEqual([
      [at('Download/a.pdf'), at('Download/b.pdf')],
      ['a.pdf'],
      [],
    ]);
  });

  test("a picked file has its original's date", async () => {
    const { at } = await limitedPhone();
    fs.utimesSync(at('Download/a.pdf'), 1.7e9, 1.7e9);
    await pick(provide('content://docs/1', at('Download/a.pdf'), 'a.pdf'));
    expect(entries()).toMatchObject([{ modifiedAt: 1.7e12 }]);
  });

  test.each([
    ['edited', 'a.pdf', ({ put }) => put('Download/a.pdf', pdfBytes('edited since'))],
    ['renamed', 'c.pdf', ({ at }) => fs.renameSync(at('Download/a.pdf'), at('Download/c.pdf'))],
  ])('an original that was %s before access is granted leaves no second row', async (_, name, change) => {
    const phone = await limitedPhone();
    await setFavorite(await pick(provide('content://docs/1', phone.at('Download/a.pdf'), 'a.pdf')), true);
    change(phone);
    phone.device.storageGranted = true;
    await refreshLibrary();
    expect([names().length, starred(), copies()]).toEqual([2, [name], []]);
  });

  test('removing a Recent file leaves its original', async () => {
    const { at } = await limitedPhone();
    await deleteFile(await pick(provide('content://docs/1', at('Download/a.pdf'), 'a.pdf')));
    expect([names(), copies(), fs.existsSync(at('Download/a.pdf'))]).toEqual([[], [], true]);
  });

  test('cancelling the picker gives nothing', async () => {
    await limitedPhone();
    expect(await pickFileToOpen()).toBeNull();
  });
});

describe('open with', () => {
  test.each(['pdf', 'doc', 'docx', 'xls', 'xlsx', 'ppt', 'pptx', 'txt'])(
    'a %s file with no name is typed by its content',
    async (ext) => {
      await scannedPhone([]);
      await receiveUri(attachment('content://x/42', contentFor(`a.${ext}`)));
      expect(entries()).toMatchObject([{ name: `Document.${ext}`, problem: null }]);
    },
  );

  test.each([
    ['its file URI', ({ at }) => `file://${encodeURI(at('Download/a b%.pdf'))}`],
    ['the /sdcard alias', () => 'file:///sdcard/Download/a%20b%25.pdf'],
    [
      "the system's provider",
      () => 'content://com.android.externalstorage.documents/document/primary%3ADownload%2Fa%20b%25.pdf',
    ],
    ["another app's provider", ({ at }) => provide('content://files/7', at('Download/a b%.pdf'), 'a b%.pdf')],
    ['a provider that gives no name', ({ at }) => provide('content://files/7', at('Download/a b%.pdf'))],
  ])('an indexed file, twice, by %s, keeps its one row and makes no copy', async (_, uriOf) => {
    const phone = await scannedPhone(['Download/a b%.pdf']);
    const path = phone.at('Download/a b%.pdf');
    expect([await receiveUri(uriOf(phone)), await receiveUri(uriOf(phone))]).toEqual([path, path]);
    expect([paths(), copies(), fs.readdirSync(phone.at('Download'))]).toEqual([[path], [], ['a b%.pdf']]);
  });

  test('the same attachment twice is one copy, and another of the same name and size is a second', async () => {
    await scannedPhone([]);
    const first = await receiveUri(attachment('content://mail/1', pdfBytes('one'), 'bill.pdf'));
    expect(await receiveUri(attachment('content://mail/2', pdfBytes('one'), 'bill.pdf'))).toBe(first);
    const other = await receiveUri(attachment('content://mail/1', pdfBytes('two'), 'bill.pdf'));
    expect([fs.readFileSync(first), fs.readFileSync(other)]).toEqual([pdfBytes('one'), pdfBytes('two')]);
  });

  test('copies do not pile up, and a starred one stays', async () => {
    await scannedPhone([]);
    for (let number = 0; number < MAX_RECENT_FILES + 5; number += 1) {
      const path = await receiveUri(
        attachment(`content://mail/${number}`, pdfBytes(`${number}`), `${number}.pdf`),
      );
      await (number === 0 ? setFavorite(path, true) : recordOpened(path));
      releaseFile(path);
    }
    await tidyRecentFiles();
    expect([copies().length, names().slice(0, 2)]).toEqual([MAX_RECENT_FILES + 1, ['0.pdf', '5.pdf']]);
  });

  test("a sender's name can't steer where the copy goes", async () => {
    await scannedPhone([]);
    const path = await receiveUri(attachment('content://x/1', pdfBytes(), '../../../settings.pdf'));
    expect([isRecentCopy(path), path.includes('/..'), names()]).toEqual([
      true,
      false,
      ['_.._.._settings.pdf'],
    ]);
  });

  test.each([
    ['a private path', ({ secret }) => `file://${secret}`],
    ['a way up from shared storage', ({ internal }) => `file://${internal}/../../../data/files/secret.txt`],
    [
      'an escaped way up',
      ({ internal }) => `file://${internal}/%2e%2e%2f%2e%2e/%2E%2E/data/files/secret.txt`,
    ],
    [
      "the app's folder on shared storage",
      ({ put }) => `file://${put(`Android/data/${PACKAGE_NAME}/a.txt`, 'x')}`,
    ],
    [
      "the app's own provider",
      ({ secret }) => provide(`content://${PACKAGE_NAME}.SharingFileProvider/f/secret.txt`, secret),
    ],
    [
      "that provider, with a user's number",
      ({ secret }) => provide(`content://0@${PACKAGE_NAME}%2EProvider/secret.txt`, secret),
    ],
  ])('refuses %s', async (_, uriOf) => {
    const phone = await scannedPhone([]);
    const secret = `${phone.device.filesDir}/secret.txt`;
    fs.writeFileSync(secret, 'private');
    await expect(receiveUri(uriOf({ ...phone, secret }))).rejects.toThrow('not in shared storage');
    expect(copies()).toEqual([]);
  });

  test('a sender that withdrew the file gives a clear error', async () => {
    await scannedPhone([]);
    await expect(receiveUri('content://gone/1')).rejects.toThrow('did not hand it over');
  });
});
