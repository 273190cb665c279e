import fs from 'node:fs';

import { device } from '@/stand-in/device';
import { stopBackgroundWork } from '@/stores/background';

import { restart } from './library';
import { scratchFolder } from './scratch';
import { forgetTextIndex, indexText } from './text-index';

/** Restarts the app with its files as they were at the first system call for which `isKilled` is true. */
export async function indexUntilKilled(isKilled) {
  const { appData } = device();
  let image;
  device().beforeCall = (call, target) => {
    if (image || !isKilled(call, target)) return;
    fs.cpSync(appData, (image = scratchFolder()), { recursive: true });
  };
  await indexText();
  device().beforeCall = null;
  await stopBackgroundWork();
  await forgetTextIndex();
  if (image) {
    fs.rmSync(appData, { recursive: true });
    fs.cpSync(image, appData, { recursive: true });
  }
  await restart();
  return image !== undefined;
}
