import { describeFolder, groupBySource } from './sources';

const VOLUMES = { primary: '/phone', mounted: ['/phone', '/card'] };

test.each([
  ['/phone', [], 'Internal storage'],
  ['/phone/Documents/Work', [], 'Work'],
  ['/phone/Documents/Sent', [], 'Sent'],
  ['/phone/Study/Physics/Signal', [], 'Signal'],
  ['/phone/Download', ['downloads'], 'Downloads'],
  ['/phone/downloads/Tax 2026', ['downloads'], 'Tax 2026'],
  ['/phone/Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Documents', ['whatsapp'], 'WhatsApp'],
  ['/phone/Android/media/com.whatsapp.w4b/WhatsApp Business/Media/Private', ['whatsapp'], 'WhatsApp'],
  ['/phone/WhatsApp/Media/WhatsApp Documents/Sent', ['whatsapp'], 'WhatsApp, sent'],
  ['/phone/Download/Telegram', ['telegram'], 'Telegram'],
  ['/phone/Android/media/org.telegram.messenger.web/Telegram/Telegram Files', ['telegram'], 'Telegram'],
  ['/phone/Android/media/com.example.notes.android/exports', ['notes'], 'Notes'],
  ['/phone/bluetooth', ['bluetooth'], 'Bluetooth'],
  ['/phone/Documents/CamScanner', ['camscanner'], 'CamScanner'],
  ['/phone/Documents/Converted', ['made-here'], 'Made here'],
  ['/card', ['sd-card'], 'SD card'],
  ['/card/Books', ['sd-card'], 'SD card: Books'],
  ['/card/Download', ['downloads', 'sd-card'], 'SD card: Downloads'],
])('%s has the sources %j and is shown as "%s"', (folder, ids, shown) => {
  const { sources, location } = describeFolder(folder, VOLUMES);
  expect([sources.map(({ id }) => id), location]).toEqual([ids, shown]);
});

test('groups come fullest first and keep the order of their files', () => {
  const paths = ['/phone/Bluetooth/a', '/phone/Download/z', '/phone/Work/c', '/card/Download/b'];
  const groups = groupBySource(
    paths.map((path) => ({ path })),
    VOLUMES,
  );
  expect(groups.map(({ label, files }) => [label, files.map(({ path }) => path)])).toEqual([
    ['Downloads', ['/phone/Download/z', '/card/Download/b']],
    ['Bluetooth', ['/phone/Bluetooth/a']],
    ['SD card', ['/card/Download/b']],
  ]);
});
