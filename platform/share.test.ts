import fs from 'node:fs';

import { MAX_SHARED_FILES } from '@/constants/share-limits';
import { systemScreens } from '@/stand-in/system-screens';
import { bootPhone } from '@/testing/phone';

import { shareFiles } from './share';

test('files from every kind of storage go into one sheet, with no copy made', async () => {
  const { at, device } = bootPhone({ 'Documents/100% #1?.pdf': 'A', 'card/报告.txt': 'B' });
  const paths = [at('Documents/100% #1?.pdf'), at('card/报告.txt'), `${device.filesDir}/picked.pdf`];
  fs.writeFileSync(paths[2], 'C');
  await Promise.all([shareFiles(paths), shareFiles(paths)]);
  expect(systemScreens().sharedTogether).toEqual([paths]);
});

test('a missing file is named, and nothing is shared', async () => {
  const { at } = bootPhone({ 'a.txt': 'A' });
  await expect(shareFiles([at('a.txt'), at('gone.txt')])).rejects.toThrow('"gone.txt" is no longer there');
  expect(systemScreens().sharedTogether).toEqual([]);
});

test('more files than Android can pass on are refused', async () => {
  const { at } = bootPhone({ 'a.txt': 'A' });
  await expect(shareFiles(Array(MAX_SHARED_FILES + 1).fill(at('a.txt')))).rejects.toThrow('Choose fewer');
});
