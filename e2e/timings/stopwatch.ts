import fs from 'node:fs';

import { milliseconds } from '../../bench/suite';

/** Chooses between the sizes of a quick run and those of a full one. */
export const sizes = (quick, full) => (process.env.BENCH_QUICK ? quick : full);

/** Adds cells to a row of one of the benchmark's tables. The first cell names the row. */
export const report = (table, cells) =>
  fs.appendFileSync(process.env.BENCH_ROWS, `${JSON.stringify({ table, cells })}\n`);

/** Runs in the page. The clock starts at the last touch or key, or else at the page's load. */
function watch([selector, text]) {
  let start = 0;
  for (const type of ['pointerup', 'input'])
    addEventListener(type, (event) => (start = event.timeStamp), true);
  const isShown = () =>
    [...document.querySelectorAll(selector)].some(
      (each) => each.textContent.includes(text) && each.checkVisibility(),
    );
  window.timeToShow = new Promise((resolve) => {
    const poll = () => (isShown() ? resolve(performance.now() - start) : requestAnimationFrame(poll));
    poll();
  });
}

/** The time from `act` to the first frame that has `text`, in an element that matches `selector`. */
export async function timeToShow(page, act, { selector = 'body', text = '' }) {
  await page.evaluate(watch, [selector, text]);
  await act();
  return milliseconds(await page.evaluate(() => window.timeToShow));
}

export async function timeFromLaunch(page, { selector, text = '' }) {
  await page.addInitScript(watch, [selector, text]);
  await page.goto('/');
  return milliseconds(await page.evaluate(() => window.timeToShow));
}
