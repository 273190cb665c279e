import { expect, test } from '@playwright/test';

import { chance } from '../../bench/library/names';
import { button, scanEnded, tab } from '../app';
import { fillStorage } from '../many-files';
import { choose } from '../tool-steps';
import { report, sizes, timeFromLaunch, timeToShow } from './stopwatch';

const A_ROW = { selector: '[data-testid=file-name]' };
const rowWith = (text) => ({ ...A_ROW, text });

/** Android's fastest fling is 8,000 dp a second. */
const SPEEDS = [2000, 4000, 8000];
const SCROLL_SECONDS = 5;

function documentPaths(count) {
  const { documentName } = chance(11);
  return Array.from(
    { length: count },
    (_, number) => `${number % 2 ? 'Download' : 'Documents'}/${number % 100}/${documentName(number)}`,
  );
}

/** Runs in the page. It looks as each scroll arrives, before the list can answer it, as the screen does. */
function watchFrames(fraction) {
  const rows = () => [...document.querySelectorAll('[data-testid=file-row]')];
  let list = rows()[0];
  while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
  // Past the chips and headings, which would count as a gap.
  list.scrollTop = Math.max(200, fraction * list.scrollHeight);
  window.frameCounts = { all: 0, blank: 0 };
  window.countFrame ??= () => {
    const { top, bottom } = list.getBoundingClientRect();
    const covered = rows()
      .map((row) => row.getBoundingClientRect())
      .reduce((sum, row) => sum + Math.max(0, Math.min(row.bottom, bottom) - Math.max(row.top, top)), 0);
    window.frameCounts.all += 1;
    if (covered < bottom - top - 2) window.frameCounts.blank += 1;
  };
  addEventListener('scroll', window.countFrame, true);
}

async function scroll(page, speed) {
  const input = await page.context().newCDPSession(page);
  const total = { all: 0, blank: 0 };
  for (const fraction of [0, 0.5, 0.9]) {
    await page.evaluate(watchFrames, fraction);
    await page.waitForTimeout(500);
    await page.evaluate(() => (window.frameCounts = { all: 0, blank: 0 }));
    await input.send('Input.synthesizeScrollGesture', {
      x: 200,
      y: 500,
      yDistance: -speed * SCROLL_SECONDS,
      speed,
      gestureSourceType: 'mouse',
    });
    const { all, blank } = await page.evaluate(() => window.frameCounts);
    total.all += all;
    total.blank += blank;
  }
  return total;
}

for (const count of sizes([200], [200, 2000, 50_000])) {
  test(`Home with ${count} documents`, async ({ page }) => {
    await fillStorage(page, [...documentPaths(count - 1), '龥 zzz.txt']);
    const firstScan = await timeFromLaunch(page, A_ROW);
    await scanEnded(page);
    const launch = await timeFromLaunch(page, A_ROW);
    await expect(button(page, 'Stop scanning')).toBeHidden();

    const field = page.getByLabel('Search documents');
    const search = await timeToShow(page, () => field.fill('zzz'), { selector: '[data-testid=match]' });
    const star = await timeToShow(page, () => button(page, 'Add 龥 zzz.txt to favorites').click(), {
      selector: '[aria-label^="Remove 龥"]',
    });
    await field.fill('');
    await button(page, /^Sort: /).click();
    await choose(page, 'Type');
    await choose(page, 'Name');
    const reverse = () => choose(page, 'Z to A');
    const sort = await timeToShow(page, reverse, rowWith('龥 zzz'));
    await button(page, 'Done').click();
    const chip = await timeToShow(page, () => page.getByRole('radio', { name: /^Downloads/ }).click(), {
      selector: '[role=radio][aria-checked=true]',
      text: 'Downloads',
    });
    await page.getByTestId('type-tile').first().click();
    const all = await timeToShow(page, () => button(page, /^Choose all/).click(), { text: 'None' });
    const tick = await timeToShow(page, () => page.getByRole('checkbox').first().click(), { text: 'All ' });
    await button(page, 'Stop choosing').click();
    const types = await timeToShow(page, () => tab(page, 'By type').click(), { text: 'PDF (' });
    report('Home in Chromium', {
      Documents: count,
      'First launch to rows': firstScan,
      'Later launch to rows': launch,
      Search: search,
      Star: star,
      Sort: sort,
      Chip: chip,
      'Choose all': all,
      Tick: tick,
      'By type': types,
    });
  });
}

for (const count of sizes([2000], [20_000])) {
  test(`scrolling ${count} rows`, async ({ page }) => {
    await fillStorage(page, documentPaths(count));
    await timeFromLaunch(page, A_ROW);
    await scanEnded(page);
    for (const speed of SPEEDS) {
      const { all, blank } = await scroll(page, speed);
      report(`Scrolling ${count.toLocaleString('en')} rows in Chromium`, {
        'Pixels a second': speed,
        'Frames a second': Math.round(all / (3 * SCROLL_SECONDS)),
        Frames: all,
        'Frames with a gap': blank,
      });
    }
  });
}
