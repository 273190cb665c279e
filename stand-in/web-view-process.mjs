// Plays Android's WebView process: one offline Chromium page, joined to its parent by text messages.
import { chromium } from '@playwright/test';

import { findChromium } from '../scripts/test-tools.js';

const launching = chromium.launch({ executablePath: findChromium() });
const stop = async () => {
  await (await launching).close();
  process.exit();
};
const fail = (error) => {
  if (process.connected) console.error(error);
  return stop();
};
process.on('disconnect', stop);
if (!process.connected) await stop();

try {
  const page = await (await launching).newPage({ offline: true, userAgent: process.argv[3] || undefined });
  await page.exposeFunction('postToApp', (text) => void (process.connected && process.send(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => void postToApp(text) }');
  page.on('crash', stop);
  const loading = page.goto(process.argv[2]);
  const deliver = (data) => document.dispatchEvent(new MessageEvent('message', { data }));
  // The page says that it is ready while it is still loading, when Playwright may refuse to evaluate in it.
  process.on('message', (text) => loading.then(() => page.evaluate(deliver, text)).catch(fail));
  await loading;
} catch (error) {
  await fail(error);
}
