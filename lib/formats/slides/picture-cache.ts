import { PICTURE_CACHE_CHARACTERS } from '@/constants/slides-limits';
import { isMetafile, type Picture, pictureUri } from '@/lib/formats/pictures/picture';
import { pixelSize } from '@/lib/formats/pictures/pixel-size';

import { withClearColor } from './clear-color';
import type { Color, PictureLoader } from './model';

type Loaded = ReturnType<PictureLoader>;

/** `clearColor` is a colour of the picture that is to be see-through. */
export type PictureSource<Key> = (key: Key, clearColor?: Color) => PictureLoader;

const sizeOf = (loaded: Loaded) => (loaded ? ('uri' in loaded ? loaded.uri : loaded.bytes).length : 0);

function prepare(picture: Picture | null, clearColor: Color | undefined): Loaded {
  if (!picture || isMetafile(picture)) return picture;
  return {
    uri: pictureUri(clearColor ? withClearColor(picture, clearColor) : picture),
    size: pixelSize(picture),
  };
}

/** Gives one loader for each picture of a deck, and keeps the latest results: a logo is on every slide. */
export function pictureLoaders<Key extends string | number>(
  unpack: (key: Key) => Picture | null,
): PictureSource<Key> {
  const loaders = new Map<string, PictureLoader>();
  const kept = new Map<string, Loaded>();
  let keptCharacters = 0;

  function load(id: string, key: Key, clearColor: Color | undefined): Loaded {
    let loaded = kept.get(id);
    if (loaded === undefined) {
      loaded = prepare(unpack(key), clearColor);
      keptCharacters += sizeOf(loaded);
    }
    kept.delete(id);
    for (const [oldId, old] of kept) {
      if (keptCharacters <= PICTURE_CACHE_CHARACTERS) break;
      kept.delete(oldId);
      keptCharacters -= sizeOf(old);
    }
    kept.set(id, loaded);
    return loaded;
  }

  return (key, clearColor) => {
    const id = `${clearColor} ${key}`;
    if (!loaders.has(id)) loaders.set(id, () => load(id, key, clearColor));
    return loaders.get(id)!;
  };
}
