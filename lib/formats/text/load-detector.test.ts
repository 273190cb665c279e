import { Pacer } from '@/lib/utils/pacer';

import { detectEncoding, loadDetectorFor } from './detect-encoding';

const TEXT = 'Le café est très apprécié à Noël, même en été.';

test('the detector loads in steps, once, and only for text that is not UTF-8', async () => {
  const pacer = new Pacer();
  const pauses = jest.spyOn(pacer, 'yieldIfDue');
  await loadDetectorFor(Buffer.from(TEXT), pacer);
  expect(pauses).not.toHaveBeenCalled();

  const western = Buffer.from(TEXT, 'latin1');
  await loadDetectorFor(western, pacer);
  expect(pauses.mock.calls.length).toBeGreaterThan(10);
  expect(detectEncoding(western)).toBe('windows-1252');

  pauses.mockClear();
  await loadDetectorFor(western, pacer);
  expect(pauses).not.toHaveBeenCalled();
});
