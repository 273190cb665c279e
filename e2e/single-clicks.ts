import { setTimeout as sleep } from 'node:timers/promises';

import { DOUBLE_TAP_MS, DOUBLE_TAP_SLOP } from '../constants/double-tap';

let isInstalled = false;

/**
 * Playwright clicks faster than a person can look, and the app takes two quick clicks on one spot for a double
 * tap. This makes every locator's `click` wait in that case. A test of double taps uses the mouse or touchscreen.
 */
export function keepClicksSingle(page) {
  if (isInstalled) return;
  isInstalled = true;
  const locators = Object.getPrototypeOf(page.locator('body'));
  const { click } = locators;
  let last = { x: 0, y: 0, time: 0 };

  locators.click = async function (options) {
    await this.waitFor({ timeout: options?.timeout });
    const box = (await this.boundingBox()) ?? { ...last, width: 0, height: 0 };
    const x = box.x + (options?.position?.x ?? box.width / 2);
    const y = box.y + (options?.position?.y ?? box.height / 2);
    // A control out of view is scrolled to first, so it may end up anywhere.
    const isInView = y > 0 && y < this.page().viewportSize().height;
    const isElsewhere = isInView && Math.hypot(x - last.x, y - last.y) > 2 * DOUBLE_TAP_SLOP;
    if (!isElsewhere) await sleep(Math.max(0, last.time + DOUBLE_TAP_MS - Date.now()));
    await click.call(this, options);
    last = { x, y: isInView ? y : NaN, time: Date.now() };
  };
}
