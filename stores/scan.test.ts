import fs from 'node:fs';

import { database } from '@/stand-in/modules/@react-native-async-storage/async-storage';
import { contentFor, filesAt, pdfBytes } from '@/testing/fixtures/small-documents';
import { entries, names, paths, restart, scannedPhone } from '@/testing/library';
import { bootPhone } from '@/testing/phone';

import { recordWritten, useLibrary } from './library';
import { changeScope, rescan, setFolderExcluded, stopScan, useScan } from './scan';
import { useSettings } from './settings';

const series = (count, name) => Array.from({ length: count }, (_, number) => name(number));

describe('what a scan lists', () => {
  test('all eight extensions in any case, on every volume, and nothing else', async () => {
    const documents = ['a.PDF', 'b.doc', 'c.Docx', 'd.xls', 'e.XlsX', 'f.ppt', 'g.pptx', 'h.txt'];
    await scannedPhone([
      ...documents.map((name, at) => (at % 2 ? `card/Docs/${name}` : name)),
      'pdf',
      'x.pdf.crdownload',
      'y.pdf.jpg',
    ]);
    expect(entries().map(({ name, category, problem }) => [name, category, problem])).toEqual(
      ['pdf', 'word', 'word', 'excel', 'excel', 'ppt', 'ppt', 'text'].map((category, at) => [
        documents[at],
        category,
        null,
      ]),
    );
    expect(useScan.getState()).toMatchObject({ status: 'done', foundCount: 8, error: null });
  });

  test.each([29, 34])(
    "Android/media and .nomedia folders, and not other apps' own, on API %d",
    async (apiLevel) => {
      const closed = ['Android/data/x/no.pdf', 'card/Android/obb/no.pdf'];
      const open = [
        'Android/media/com.whatsapp/a.pdf',
        'Chat/b.pdf',
        'Chat/.nomedia',
        'Documents/Android/data/c.pdf',
      ];
      await scannedPhone([...closed, ...open], { apiLevel });
      expect(names()).toEqual(['a.pdf', 'b.pdf', 'c.pdf']);
    },
  );

  test("not the app's private folders, even inside a volume", async () => {
    const phone = bootPhone(filesAt('a.pdf', 'app/files/private.pdf', 'app/cache/private.pdf'));
    bootPhone({}, { volumes: [phone.internal], appData: phone.at('app') });
    await restart();
    await rescan();
    expect(names()).toEqual(['a.pdf']);
  });

  test('hidden files and folders only with "show hidden"', async () => {
    await scannedPhone(['a.pdf', '.b.pdf', '.hidden/deep/c.pdf']);
    expect(names()).toEqual(['a.pdf']);
    await changeScope({ showHidden: true });
    expect(names()).toEqual(['.b.pdf', 'a.pdf', 'c.pdf']);
    await changeScope({ showHidden: false });
    expect(names()).toEqual(['a.pdf']);
  });

  test('not an excluded folder, until it is included again', async () => {
    const { at, device } = await scannedPhone(['Chat/a.pdf', 'Chat/Sent/b.pdf', 'Chatter/c.pdf']);
    const listed = [];
    device.beforeCall = (call, target) => call === 'list' && listed.push(target);
    await setFolderExcluded(at('Chat'), true);
    expect(names()).toEqual(['c.pdf']);
    expect(listed).not.toContain(at('Chat'));
    await setFolderExcluded(at('Chat'), false);
    expect(names()).toHaveLength(3);
  });

  test('documents and folders among thousands of photos, without a call for each photo', async () => {
    const photos = series(3000, (number) => `DCIM/Camera/IMG_${number}.jpg`);
    const among = [
      'receipt.pdf',
      '2025.06 trip/tickets.pdf',
      'IMG_3001.jpg/captions.txt',
      'folder.pdf/inside.txt',
    ];
    const { device } = await scannedPhone([...photos, ...among.map((path) => `DCIM/Camera/${path}`)]);
    expect(names()).toEqual(['captions.txt', 'inside.txt', 'receipt.pdf', 'tickets.pdf']);
    expect(device.costs.nativeCalls).toBeLessThan(100);
  });

  test('a mismatch stays, with its cause, and is checked again when it changes', async () => {
    const { put } = await scannedPhone({ 'a.pdf': '<html>', 'b.doc': contentFor('b.docx'), 'c.docx': '' });
    expect(entries().map(({ problem }) => problem)).toEqual([
      expect.stringMatching(/web page/),
      null,
      expect.stringMatching(/empty/),
    ]);
    put('a.pdf', pdfBytes());
    await rescan();
    expect(entries()[0].problem).toBeNull();
  });
});

describe('links', () => {
  test.each([
    ['to its own folder', 'Docs/loop', '.'],
    ['to the folder above', 'Docs/loop', '..'],
    ['out of the volume and back in', 'Docs/out', '../..'],
    ['to a neighbour, met first', 'A link', 'Docs'],
    ['to a neighbour, met last', 'Z link', 'Docs'],
    ['to a deeper folder', 'Sub', 'Docs/Sub'],
    ['to the other volume', 'card/internal', '../emulated/0'],
    ['to nothing', 'Docs/broken.pdf', 'nowhere'],
  ])('one %s lists each file once, under its real path', async (_, link, target) => {
    const { at } = bootPhone(filesAt('Docs/a.pdf', 'Docs/Sub/b.pdf', 'c.pdf'));
    fs.symlinkSync(target, at(link));
    await restart();
    await rescan();
    expect(paths()).toEqual([at('Docs/a.pdf'), at('Docs/Sub/b.pdf'), at('c.pdf')]);
  });

  test('true copies of a folder, and folders nested under one name, are not links', async () => {
    const { at } = bootPhone(filesAt('A/a.pdf', 'B/a.pdf', `${'deep/'.repeat(45)}b.pdf`));
    for (const folder of ['A', 'B']) fs.utimesSync(at(folder), 1e9, 1e9);
    await restart();
    await rescan();
    expect(names()).toEqual(['a.pdf', 'a.pdf', 'b.pdf']);
  });
});

describe('a re-scan', () => {
  test('adds, updates and removes', async () => {
    const { at, put } = await scannedPhone(['kept.txt', 'changed.txt', 'removed.txt', 'Gone/Deep/too.txt']);
    put('added.txt', 'new');
    put('changed.txt', 'x'.repeat(500));
    for (const path of ['removed.txt', 'Gone']) fs.rmSync(at(path), { recursive: true });
    await rescan();
    expect(entries().map(({ name, sizeBytes }) => [name, sizeBytes])).toEqual([
      ['added.txt', 3],
      ['changed.txt', 500],
      ['kept.txt', 8],
    ]);
  });

  test('of unchanged storage reads no content and rewrites no index', async () => {
    const { device } = await scannedPhone([
      ...series(40, (n) => `Download/${n}.pdf`),
      'DCIM/a.docx',
      ...series(40, (n) => `DCIM/${n}.jpg`),
    ]);
    await restart();
    const { catalog } = useLibrary.getState();
    device.calls.read = 0;
    database().writtenKeys.length = 0;
    await rescan();
    expect(device.calls.read).toBe(0);
    expect(database().writtenKeys).toEqual(['scan']);
    expect(useLibrary.getState().catalog).toBe(catalog);
  });

  test('shows rows before it ends', async () => {
    const { at, device } = bootPhone(filesAt('Download/a.pdf', 'Music/b.pdf'));
    await restart();
    let shownEarly;
    device.beforeCall = (call, target) => call === 'list' && target === at('Music') && (shownEarly = names());
    await rescan();
    expect(shownEarly).toEqual(['a.pdf']);
  });

  test('keeps a file that the app wrote into a folder it had already passed', async () => {
    const { at, put, device } = await scannedPhone(['Download/a.pdf', 'Music/b.pdf']);
    let written;
    device.beforeCall = (call, target) => {
      if (call === 'list' && target === at('Music'))
        written ??= recordWritten([put('Download/new.pdf', pdfBytes())]);
    };
    await rescan();
    await written;
    expect(names()).toContain('new.pdf');
    expect(device.announced).toEqual([at('Download/new.pdf')]);
  });
});

describe('removes nothing', () => {
  const ALL = ['Download/a.pdf', 'Work/Deep/b.pdf', 'card/c.pdf'];
  const whenListing = (device, folder, act) =>
    (device.beforeCall = (call, target) => call === 'list' && target === folder && act());

  test('when it is stopped', async () => {
    const { at, device } = await scannedPhone(ALL);
    fs.rmSync(at('Download/a.pdf'));
    whenListing(device, at('Work'), stopScan);
    await rescan();
    expect(useScan.getState().status).toBe('idle');
    expect(names()).toHaveLength(3);
  });

  test('under an unreadable folder, which is no error', async () => {
    const { at, device } = await scannedPhone(ALL);
    device.unreadable.add(at('Work'));
    await rescan();
    expect(names()).toHaveLength(3);
    expect(useScan.getState()).toMatchObject({ status: 'done', error: null });
  });

  test('when nothing can be read, which is an error', async () => {
    const { internal, card, device } = await scannedPhone(ALL);
    device.unreadable = new Set([internal, card]);
    await rescan();
    expect(names()).toHaveLength(3);
    expect(useScan.getState()).toMatchObject({
      status: 'error',
      error: expect.stringMatching(/No storage could be read/),
    });
  });

  test.each(['before', 'during'])('when the grant is revoked %s the scan', async (when) => {
    const { at, device } = await scannedPhone(ALL);
    const revoke = () => (device.storageGranted = false);
    if (when === 'before') revoke();
    else whenListing(device, at('Work'), revoke);
    await rescan();
    expect([useSettings.getState().permission, names()]).toEqual(['denied', []]);

    Object.assign(device, { storageGranted: true, beforeCall: null });
    await restart();
    expect(names()).toHaveLength(3);
  });

  test('when a card is in its slot but not mounted, and the system names no volumes', async () => {
    const { card, put, device } = await scannedPhone(ALL);
    fs.renameSync(card, `${card}.out`);
    device.hasUnmountedCard = true;
    put('new.pdf', pdfBytes());
    await rescan();
    expect(names()).toEqual(['a.pdf', 'b.pdf', 'new.pdf']);
    expect((await restart()).byPath.size).toBe(4);
  });
});
