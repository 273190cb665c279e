import { PICTURE_CACHE_CHARACTERS } from '@/constants/slides-limits';
import { type Picture, pictureUri } from '@/lib/formats/pictures/picture';

import type { PictureLoader } from './model';

/** Gives one loader for each picture of a deck, and keeps the latest results: a logo is on every slide. */
export function pictureLoaders<Key>(unpack: (key: Key) => Picture | null): (key: Key) => PictureLoader {
  const loaders = new Map<Key, PictureLoader>();
  const uris = new Map<Key, string>();
  let keptCharacters = 0;

  function load(key: Key): string | null {
    let uri = uris.get(key);
    if (uri === undefined) {
      const picture = unpack(key);
      uri = picture ? pictureUri(picture) : '';
      keptCharacters += uri.length;
    }
    uris.delete(key);
    for (const [oldKey, oldUri] of uris) {
      if (keptCharacters <= PICTURE_CACHE_CHARACTERS) break;
      uris.delete(oldKey);
      keptCharacters -= oldUri.length;
    }
    uris.set(key, uri);
    return uri || null;
  }

  return (key) => {
    if (!loaders.has(key)) loaders.set(key, () => load(key));
    return loaders.get(key)!;
  };
}
