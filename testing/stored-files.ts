import fs from 'node:fs';

/** Every file on a stand-in phone's volumes, with its text, under the names that `bootPhone` takes. */
export function storedFiles({ internal, card }) {
  const filesOn = (volume, prefix) =>
    fs
      .readdirSync(volume, { recursive: true })
      .filter((name) => fs.statSync(`${volume}/${name}`).isFile())
      .map((name) => [prefix + name, fs.readFileSync(`${volume}/${name}`, 'utf8')]);
  return Object.fromEntries([...filesOn(internal, ''), ...filesOn(card, 'card/')]);
}
