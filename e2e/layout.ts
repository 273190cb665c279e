import { expect } from '@playwright/test';

/** Runs in the page, on the top dialog or else the screen in sight. */
function layoutFaults() {
  const TOUCH_TARGET = 48;
  /** Longer words are parts of file names, which may break anywhere. */
  const WORD = /(?<!\S)[\p{L}']{2,12}(?=[.,:?]?(\s|$))/gu;
  const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea';

  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const inSight = (selector) =>
    [...layer.querySelectorAll(selector)].filter(
      (each) => each.checkVisibility() && !each.parentElement.closest('[aria-hidden=true]'),
    );
  const scrollerOf = (element) =>
    element && (getComputedStyle(element).overflowY === 'auto' ? element : scrollerOf(element.parentElement));
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const isBeside = (element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < 0 || right > innerWidth) && !scrollsSideways(element);
  };
  const faults = [];

  for (const control of inSight(CONTROLS)) {
    const name = control.ariaLabel ?? control.textContent;
    const { top, bottom, width, height } = control.getBoundingClientRect();
    const scroller = scrollerOf(control.parentElement);
    if (Math.round(Math.min(width, height)) < TOUCH_TARGET) faults.push(`Too small: ${name}`);
    const isReachable = scroller
      ? scroller.clientHeight >= TOUCH_TARGET * 2
      : top >= 0 && bottom <= innerHeight;
    if (isBeside(control) || !isReachable) faults.push(`Off the screen: ${name}`);
  }

  for (const text of inSight('[dir=auto]:not(input, textarea)')) {
    const { left, right } = text.getBoundingClientRect();
    if (isBeside(text)) faults.push(`Off the screen: ${text.textContent}`);
    // A name may end in an ellipsis. A label, which is upper case, may not.
    const isLabel = getComputedStyle(text).textTransform === 'uppercase';
    const content = new Range();
    content.selectNodeContents(text);
    const isCut =
      content.getBoundingClientRect().width > right - left + 0.1 || text.scrollHeight > text.clientHeight + 2;
    if (isLabel && isCut) faults.push(`Clipped: ${text.textContent}`);
    for (const node of [...text.childNodes].filter((each) => each instanceof Text)) {
      for (const { 0: word, index } of node.data.matchAll(WORD)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1) faults.push(`Broken word: ${word}`);
      }
    }
  }
  return faults;
}

/** Fails on a control that is small or out of reach, a label that is cut short, or a word split across lines. */
export const expectToFit = (page) =>
  expect.poll(() => page.evaluate(layoutFaults), { timeout: 3000 }).toEqual([]);
