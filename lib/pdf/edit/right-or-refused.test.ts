import fs from 'node:fs';

import { run } from '@/scripts/cli/verbs/replace-text';
import { illustratedPdf, onePage, PICTURES, revisedPdf, zeroed } from '@/testing/fixtures/damaged-pdfs';
import { opened, pagePdf } from '@/testing/fixtures/edited-pdfs';
import { showing, streamOf } from '@/testing/fixtures/tool-pdfs';
import { encrypted, pageTexts } from '@/testing/pdf-checks';
import { bootPhone } from '@/testing/phone';
import { scratchFolder } from '@/testing/scratch';

function replacing(bytes, find, ...options) {
  bootPhone();
  const folder = scratchFolder();
  fs.writeFileSync(`${folder}/a.pdf`, bytes);
  const words = ['--page', '1', '--find', find, '--with', 'Send', '--out', folder, ...options];
  return { folder, result: run([`${folder}/a.pdf`, ...words]) };
}

test('a revision that was taken back stays out of every save', async () => {
  const bytes = revisedPdf(onePage(showing('Pay 100')), { 4: streamOf(showing('Pay 999')) }, { 4: 0 });
  const note = { type: 'note', page: 1, x: 9, y: 9, w: 24, h: 24, color: '#ffff00', payload: { text: 'a' } };
  expect(pageTexts(await (await opened(bytes)).save([note]))).toEqual(['Pay100']);
  expect(pageTexts(await replacing(bytes, 'Pay').result)).toEqual(['Send100']);
});

const illustrated = () => illustratedPdf([PICTURES['raw pixels'](), PICTURES['a deflated picture']()]);

test.each([
  ['cut short', () => illustrated().subarray(0, -3000), /damaged|incomplete/],
  [
    'protected and cut short',
    () => encrypted(illustrated(), 'secret', '256').subarray(0, -700),
    /incomplete|damaged/,
  ],
  [
    "zeroed in another page's picture",
    () => zeroed(illustrated(), illustrated().length - 6000, 4096),
    /Page 2 is damaged/,
  ],
  [
    'a dynamic form',
    () =>
      pagePdf(showing('Page 1'), {
        catalog: '/NeedsRendering true/AcroForm<</XFA 4 0 R>>',
        objects: [streamOf('<xdp/>')],
      }),
    /XFA form, which needs another app/,
  ],
])('a file that is %s is refused with the cause, and nothing is written', async (_, make, cause) => {
  const { folder, result } = replacing(make(), 'Page', '--password', 'secret');
  await expect(result).rejects.toMatchObject({ kind: 'cannot-open', reason: expect.stringMatching(cause) });
  expect(fs.readdirSync(folder)).toEqual(['a.pdf']);
});
