import { restart } from '@/testing/library';
import { bootPhone } from '@/testing/phone';

import { stopBackgroundWork } from './background';
import { quickScan, rescan } from './scan';

afterEach(() => jest.restoreAllMocks());

test('a content check that was killed goes on with the files that it had not saved', async () => {
  const { device } = bootPhone(
    Object.fromEntries(Array.from({ length: 40 }, (_, at) => [`${at}.pdf`, '%PDF-1.4'])),
  );
  const read = new Set();
  const onRead = (act) => {
    read.clear();
    device.beforeCall = (call, target) =>
      call === 'read' && target.endsWith('.pdf') && act(read.add(target).size);
  };
  // Each file takes ten seconds, so that the check saves as it goes.
  const { now } = Date;
  let delay = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + delay);
  await restart();
  onRead((count) => (count === 20 ? stopBackgroundWork() : (delay += 10_000)));
  await rescan();

  const index = await restart();
  const unchecked = () =>
    index.catalog.orders.name.filter(({ content }) => content === null).map(({ path }) => path);
  const left = new Set(unchecked());
  expect(left.size).toBe(16);
  onRead(() => undefined);
  await quickScan();
  expect([read, unchecked()]).toEqual([left, []]);
});
