// Plays Android's WebView process: one offline Chromium page, joined to its parent by text messages.
import { chromium } from '@playwright/test';

import { findChromium } from '../scripts/test-tools.js';

const launching = chromium.launch({ executablePath: findChromium() });
const stop = async () => {
  await (await launching).close();
  process.exit();
};
process.on('disconnect', stop);
if (!process.connected) await stop();

try {
  const page = await (await launching).newPage({ offline: true, userAgent: process.argv[3] || undefined });
  await page.exposeFunction('postToApp', (text) => void (process.connected && process.send(text)));
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => void postToApp(text) }');
  page.on('crash', stop);
  process.on('message', (text) =>
    page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), text).catch(stop),
  );
  await page.goto(process.argv[2]);
} catch (error) {
  if (process.connected) console.error(error);
  await stop();
}
