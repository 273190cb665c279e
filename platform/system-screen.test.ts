import fs from 'node:fs';

import { nameOf } from '@/lib/files/paths';
import { isKind } from '@/lib/utils/errors';
import { provide, systemScreens } from '@/stand-in/system-screens';
import { bootPhone } from '@/testing/phone';

import { accessRequests } from './access-requests';
import { otherApps } from './other-apps';
import { pickDocuments } from './pickers';
import { saveAs } from './save-as';
import { shareFile } from './share';

const ODD_NAME = 'Q&A #3 100% a%20b 📎.pdf';

describe('a double tap opens one screen, and is no error', () => {
  test('the all-files page', async () => {
    bootPhone({}, { storageGranted: false });
    const [{ ask }] = accessRequests.requests;
    const [, second] = await Promise.allSettled([ask(), ask()]);
    expect(isKind(second.reason, 'cancelled')).toBe(true);
    expect(systemScreens().openedPages).toHaveLength(1);
  });

  test.each([
    ["a tool's picker", async () => (await pickDocuments(['pdf'])).map(nameOf)[0]],
    ['the picker of Limited mode', async () => (await otherApps.pickLasting(['application/pdf']))?.name],
  ])('%s', async (_, pick) => {
    const { put } = bootPhone();
    systemScreens().nextPick = [provide('content://x/1', put('a.pdf', 'A'), ODD_NAME)];
    expect(await Promise.all([pick(), pick()])).toEqual([ODD_NAME, undefined]);
  });

  test('the share sheet, which gets a file on a card under its own name', async () => {
    const path = bootPhone().put(`card/${ODD_NAME}`, 'A');
    await Promise.all([shareFile(path), shareFile(path)]);
    const shared = systemScreens().shared.map((each) => [
      nameOf(each.path),
      fs.readFileSync(each.path, 'utf8'),
    ]);
    expect(shared).toEqual([[ODD_NAME, 'A']]);
  });
});

test.each([28, 34])('"save as" over a longer file leaves none of it, on API %i', async (apiLevel) => {
  const { put } = bootPhone({}, { apiLevel });
  const target = (systemScreens().nextSaveAs = put('old.pdf', 'a much longer document'));
  expect(await saveAs(put(ODD_NAME, 'short'))).toBe(true);
  expect(fs.readFileSync(target, 'utf8')).toBe('short');
});
