import fs from 'node:fs';
import path from 'node:path';

import { bootDevice } from '@/stand-in/device';

import { scratchFolder } from './scratch';

/**
 * Boots a stand-in phone with internal storage and a card. `files` maps paths to their content;
 * a path is on internal storage unless it starts with "card/".
 */
export function bootPhone(files = {}, options = {}) {
  const root = scratchFolder();
  const internal = `${root}/storage/emulated/0`;
  const card = `${root}/storage/1A2B-3C4D`;
  for (const volume of [internal, card]) fs.mkdirSync(volume, { recursive: true });

  const at = (relative) =>
    relative.startsWith('card/') ? card + relative.slice(4) : `${internal}/${relative}`;
  const put = (relative, content) => {
    fs.mkdirSync(path.dirname(at(relative)), { recursive: true });
    fs.writeFileSync(at(relative), content);
    return at(relative);
  };
  for (const [relative, content] of Object.entries(files)) put(relative, content);

  const device = bootDevice({ appData: `${root}/data`, volumes: [internal, card], ...options });
  return { device, root, internal, card, at, put };
}
