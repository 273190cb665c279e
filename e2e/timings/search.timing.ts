import { expect, test } from '@playwright/test';

import { milliseconds } from '../../bench/suite';
import { proseSource } from '../../bench/text-index/prose';
import { timed } from '../../bench/timing';
import { button, openApp, putFiles, tab } from '../app';
import { report, sizes, timeToShow } from './stopwatch';

const LINES = 100;

for (const count of sizes([200], [200, 2000])) {
  test(`searching inside ${count} documents`, async ({ page }) => {
    const newDocument = proseSource(9);
    const texts = Array.from({ length: count }, () =>
      Array.from({ length: LINES }, newDocument().bind(null, ' ')).join('\n'),
    );
    texts[7] += '\nThe xylophone is insured.';
    await putFiles(
      page,
      Object.fromEntries(texts.map((text, at) => [`Download/${at % 20}/DOC-${at}.txt`, text])),
    );
    await openApp(page, { 'Download/copy.txt': texts[0] });
    const reading = await timed(async () => {
      await expect(page.getByText(/^Still reading/)).toBeVisible();
      await expect(page.getByText(/^Still reading/)).toBeHidden({ timeout: 600_000 });
    });

    const search = (query) =>
      timeToShow(page, () => page.getByLabel('Search documents').fill(query), {
        selector: '[data-testid=match]',
        text: query,
      });
    const common = await search('their');
    const rare = await search('xylophone');
    const open = await timeToShow(page, () => page.getByTestId('snippet').click(), {
      selector: '[data-testid=find-current-match]',
    });
    await page.goto('/');
    await tab(page, 'By type').click();
    const duplicates = await timeToShow(page, () => button(page, /^Duplicates/).click(), {
      text: 'copy.txt',
    });
    report('Searching inside, in Chromium', {
      Documents: count,
      'Reading them all': milliseconds(reading.ms),
      'First search, common word': common,
      'Rare word': rare,
      'Result to highlight': open,
      'Open Duplicates': duplicates,
    });
  });
}
