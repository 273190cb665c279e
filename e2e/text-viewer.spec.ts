import { expect, test } from '@playwright/test';

import { logLine, makeLog } from '../testing/fixtures/texts';
import { expectAccessible } from './accessibility';
import { button, openDocument, row } from './app';
import { enlargeText } from './large-text';

const list = (page) => page.getByTestId('text-passages');

/** The numbers of the first and last log lines in sight. */
const linesInSight = (page) =>
  list(page).evaluate((element) => {
    const { top, bottom } = element.getBoundingClientRect();
    const numbers = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { 0: number, index } of walker.currentNode.data.matchAll(/\d{8}/g)) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + 8);
        const box = range.getBoundingClientRect();
        if (box.top >= top - 2 && box.bottom <= bottom + 2) numbers.push(Number(number));
      }
    }
    return { first: Math.min(...numbers), last: Math.max(...numbers) };
  });
const firstLine = async (page) => (await linesInSight(page)).first;

async function scrollBy(page, distance) {
  await list(page).hover();
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(600);
}

test('jumps in a long text land where they say', async ({ page }) => {
  const { bytes, lineCount } = makeLog(1_000_000);
  await openDocument(page, 'Server.txt', bytes);
  await expect.poll(() => firstLine(page)).toBe(1);
  await scrollBy(page, 20_000);
  const slider = page.getByRole('slider', { name: 'Position in the file' });
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  const { x, y, height } = await slider.boundingBox();
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x - 20, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => firstLine(page)).toBe(1);

  await button(page, 'Go to the last lines').click();
  await expect.poll(async () => (await linesInSight(page)).last).toBe(lineCount);

  await page.waitForTimeout(600);
  await scrollBy(page, -1_000_000);
  await scrollBy(page, -1_000_000);
  const top = await firstLine(page);
  await button(page, 'Earlier text').click();
  await expect
    .poll(async () => {
      const { first, last } = await linesInSight(page);
      return first < top - 10 && last >= top;
    })
    .toBe(true);
});

test('a text keeps its place through a change of size, rotation and reopening', async ({ page }) => {
  await openDocument(page, 'Server.txt', makeLog(200_000).bytes);
  await expect.poll(() => firstLine(page)).toBe(1);
  await scrollBy(page, 9000);
  const line = await firstLine(page);
  expect(line).toBeGreaterThan(300);
  async function expectSamePlace() {
    await page.waitForTimeout(600);
    await expect.poll(async () => Math.abs((await firstLine(page)) - line)).toBeLessThanOrEqual(1);
  }

  await page.getByRole('slider', { name: 'Text size' }).click();
  await expect(page.getByText(logLine(line))).not.toHaveCSS('font-size', '15px');
  await expectSamePlace();
  await page.setViewportSize({ width: 800, height: 400 });
  await expectSamePlace();
  await page.setViewportSize({ width: 412, height: 800 });
  await button(page, 'Back').click();
  await row(page, 'Server.txt').click();
  await expectSamePlace();
});

test('Find brings each match into sight, on a small phone with the largest text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(page);
  const prose = 'The tenant shall keep the garden in good order and pay for all water used. ';
  const clause = (at) => `${prose.repeat(at)}A walrus is not a pet. ${prose.repeat(24 - at)}\n\n`;
  await openDocument(
    page,
    'Lease.txt',
    [3, 22, 12].map((at) => `${prose}\n`.repeat(1400) + clause(at)).join(''),
  );
  await button(page, 'Find').click();
  await page.getByLabel('Find in this document').fill('walr');
  for (const number of [1, 2, 3, 1]) {
    await expect(page.getByTestId('find-status')).toHaveText(`${number} of 3`);
    await page.waitForTimeout(600);
    await expect(page.getByTestId('find-current-match')).toBeInViewport();
    await button(page, 'Next match').click();
  }
  await expectAccessible(page);
});
