import { expect, test } from '@playwright/test';

import { buildPptx, talkSlides } from '../testing/fixtures/decks';
import { buildPpt, lectureSlides } from '../testing/fixtures/old-decks';
import { encodeText, logLine, makeLog, SENTENCES } from '../testing/fixtures/texts';
import { expectAccessible } from './accessibility';
import { button, openApp, openDocument, row, STORAGE } from './app';
import { line, pinch, touch } from './fingers';
import { enlargeText } from './large-text';

const onSlide = (page, number, text) => page.getByTestId(`slide-${number}`).getByText(text, { exact: true });

async function swipeLeft(page) {
  const input = await page.context().newCDPSession(page);
  const send = (type, x) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 350 }] : [] });
  await send('touchStart', 380);
  for (let x = 350; x > 30; x -= 30) await send('touchMove', x);
  // The finger rests before it lifts: a browser lets a fast fling run on past the next slide.
  await page.waitForTimeout(300);
  await send('touchEnd');
}

test('a PPTX is swiped, picked from thumbnails, zoomed and turned sideways', async ({ page }) => {
  await openDocument(page, 'Talk.pptx', buildPptx(talkSlides(30)));
  await expect(onSlide(page, 1, 'Topic 1')).toBeInViewport();
  await swipeLeft(page);
  await expect(page.getByText('2 / 30')).toBeVisible();
  await expect.poll(async () => (await page.getByTestId('slide-2').boundingBox()).x).toBe(0);
  await expect(onSlide(page, 2, 'North')).toBeInViewport();

  await button(page, 'Slide 3').click();
  const picture = page.getByTestId('slide-3').getByAltText('A red square');
  await expect(picture).toBeInViewport();
  const widthOf = async () => Math.round((await picture.boundingBox())?.width);
  expect(await widthOf()).toBe(Math.round((200 / 960) * 412));
  await button(page, 'Zoom in').click();
  await expect.poll(widthOf).toBe(Math.round((400 / 960) * 412));
  await button(page, 'Zoom out').click();

  await page.setViewportSize({ width: 844, height: 412 });
  await expect(onSlide(page, 3, 'Plan')).toBeInViewport();
  await expect(page.getByText('3 / 30')).toBeVisible();
});

test('a pinch zooms a slide without turning it, and the part in view stays there', async ({ page }) => {
  await openDocument(page, 'Talk.pptx', buildPptx(talkSlides(5)));
  await button(page, 'Slide 3').click();
  const picture = page.getByTestId('slide-3').getByAltText('A red square');
  await expect(picture).toBeInViewport();
  const fitted = await picture.boundingBox();
  const zoomOf = async () => (await picture.boundingBox())?.width / fitted.width;
  const middle = { x: 206, y: 350 };

  await pinch(page, middle, 40, 380);
  await expect(button(page, 'Zoom in')).toBeDisabled();
  await expect.poll(zoomOf).toBeCloseTo(4, 1);
  await expect(page.getByText('3 / 5')).toBeVisible();

  const shareFromMiddle = async () => {
    const { x, width } = await picture.boundingBox();
    return (x - middle.x) / width;
  };
  const centred = await shareFromMiddle();
  await page
    .getByTestId('slide-3')
    .locator('[tabindex="0"]')
    .evaluate((view) => (view.scrollLeft -= 200));
  await expect.poll(shareFromMiddle).toBeGreaterThan(centred + 0.5);
  const moved = await shareFromMiddle();
  await button(page, 'Zoom out').click();
  await expect.poll(zoomOf).toBeCloseTo(3, 1);
  await expect.poll(shareFromMiddle).toBeCloseTo(moved, 1);

  const pointInMiddle = async () => {
    const [stage, box] = [await page.getByTestId('slide-stage').boundingBox(), await picture.boundingBox()];
    return (stage.x + stage.width / 2 - box?.x) / box?.width;
  };
  const beforeTurning = await pointInMiddle();
  await page.setViewportSize({ width: 844, height: 412 });
  await expect.poll(zoomOf).toBeGreaterThan(3.5);
  await expect.poll(pointInMiddle).toBeCloseTo(beforeTurning, 1);
  await page.setViewportSize({ width: 412, height: 844 });
  await expect.poll(zoomOf).toBeCloseTo(3, 1);

  await touch(
    page,
    line({ x: 206, y: 150 }, { x: 206, y: 340 }),
    line({ x: 206, y: 550 }, { x: 206, y: 360 }),
  );
  await expect(button(page, 'Zoom out')).toBeDisabled();
  await expect.poll(zoomOf).toBeCloseTo(1, 1);
});

test('a PPT opens at a search result on a small phone, follows Find, and reopens where it was left', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { 'Download/Lecture.ppt': buildPpt(lectureSlides(60)) });
  const target = {
    path: `${STORAGE}/Download/Lecture.ppt`,
    place: '{"kind":"slide","slide":41}',
    query: 'autumn',
  };
  await page.goto(`/viewer?${new URLSearchParams(target)}`);
  const matchOn = (number) => page.getByTestId(`slide-${number}`).getByTestId('find-current-match');
  await expect(matchOn(41)).toHaveText('Autumn');
  await expect(matchOn(41)).toBeInViewport();
  await expect(page.getByTestId('find-status')).toHaveText('41 of 60');

  await button(page, 'Zoom in').click();
  await page.getByLabel('Find in this document').fill('lesson 17');
  await expect(matchOn(17)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Slide 17, shown')).toBeInViewport();

  await button(page, 'Close Find').click();
  await button(page, 'Back').click();
  await row(page, 'Lecture.ppt').click();
  await expect(onSlide(page, 17, 'Lesson 17')).toBeInViewport();
});

test('a text file shows in its own encoding, with markup left as text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const content = `${SENTENCES['windows-1251']}\r<b>${SENTENCES['windows-1251']}</b>`;
  await openDocument(page, 'Note.txt', encodeText(content, 'windows-1251'));
  const text = page.getByText(/<b>Утром/);
  await expect(button(page, 'Encoding: Windows-1251')).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'Monospaced font' }).click();
  await expect(text).toHaveCSS('font-family', /monospace/);
  await page.getByRole('slider', { name: 'Text size' }).click();
  await expect(text).not.toHaveCSS('font-size', '15px');
});

test('a long log is read on as it is scrolled, and can be entered at its end', async ({ page }) => {
  const { bytes, lineCount } = makeLog(3_000_000);
  await openDocument(page, 'Server.txt', bytes);
  await expect(page.getByText(logLine(1))).toBeInViewport();
  const scrollOn = () =>
    page.getByTestId('text-passages').evaluate((list) => {
      for (const element of [list, ...list.querySelectorAll('*')]) element.scrollTop += 30_000;
      return Math.max(0, ...list.textContent.match(/\d{8}/g).map(Number));
    });
  await expect.poll(scrollOn, { intervals: [100] }).toBeGreaterThan(4000);

  await button(page, 'Go to the last lines').click();
  await expect(button(page, 'Earlier text')).toBeVisible();
  await expect.poll(scrollOn, { intervals: [100] }).toBe(lineCount);
});

for (const [name, content, text, control] of [
  ['Talk.pptx', buildPptx(talkSlides(4)), 'Topic 1', 'Zoom in'],
  ['Lecture.ppt', buildPpt(lectureSlides(4)), 'Lesson 1', 'Zoom in'],
  ['Server.txt', makeLog(400_000).bytes, logLine(1), /^Encoding/],
]) {
  test(`${name} fits a small phone with the largest text, and passes the accessibility check`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await enlargeText(page);
    await openDocument(page, name, content);
    await expect(page.getByText(text).first()).toBeInViewport();
    await expect(button(page, control)).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
  });
}
