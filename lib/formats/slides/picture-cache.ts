import { PICTURE_CACHE_CHARACTERS } from '@/constants/slides-limits';
import { isMetafile, type Picture, pictureUri } from '@/lib/formats/pictures/picture';

import type { PictureLoader } from './model';

const sizeOf = (loaded: ReturnType<PictureLoader>) =>
  typeof loaded === 'string' ? loaded.length : (loaded?.bytes.length ?? 0);

/** Gives one loader for each picture of a deck, and keeps the latest results: a logo is on every slide. */
export function pictureLoaders<Key>(unpack: (key: Key) => Picture | null): (key: Key) => PictureLoader {
  const loaders = new Map<Key, PictureLoader>();
  const kept = new Map<Key, ReturnType<PictureLoader>>();
  let keptCharacters = 0;

  function load(key: Key): ReturnType<PictureLoader> {
    let loaded = kept.get(key);
    if (loaded === undefined) {
      const picture = unpack(key);
      loaded = picture && (isMetafile(picture) ? picture : pictureUri(picture));
      keptCharacters += sizeOf(loaded);
    }
    kept.delete(key);
    for (const [oldKey, old] of kept) {
      if (keptCharacters <= PICTURE_CACHE_CHARACTERS) break;
      kept.delete(oldKey);
      keptCharacters -= sizeOf(old);
    }
    kept.set(key, loaded);
    return loaded;
  }

  return (key) => {
    if (!loaders.has(key)) loaders.set(key, () => load(key));
    return loaders.get(key)!;
  };
}
