import { extensionOf, stemOf } from '@/lib/files/paths';
import { isFormat } from '@/lib/formats/format';
import type { Pacer } from '@/lib/utils/pacer';

const MEDIA_EXTENSIONS = new Set(
  (
    'jpg jpeg png gif webp heic heif avif bmp tif tiff dng raw cr2 cr3 nef arw orf raf rw2 thm ' +
    'mp4 m4v mov mkv webm avi 3gp mts lrv mp3 m4a m4b aac flac ogg oga opus wav amr wma 3ga lrc srt'
  ).split(' '),
);

/** This many media names that differ only in their numbers are a camera's or an app's series. */
const SERIES_LENGTH = 8;
/** A folder with more media names than this outside any series is a collection, such as a music library. */
const COLLECTION_SIZE = 48;

// What it costs, in metadata calls, to learn about one name. A call to a native module counts as one more.
const COST_IN_FULL_LISTING = 3;
const COST_OF_DOCUMENT = 5;
const COST_OF_OTHER_FILE = 3;
/** Names without an extension are taken for folders, which are listed anyway, unless there are more than this. */
const LIKELY_FOLDERS = 64;

export interface FolderPlan {
  /** Each needs its size and time. */
  documents: string[];
  /** Each may be a folder. */
  others: string[];
  /** Asking about every entry in one call costs less than asking about the names above. */
  listsEverything: boolean;
}

/**
 * Chooses the names worth asking storage about. Any name could be a folder, so the only ones passed over
 * are media names in a series or a collection.
 */
export async function planFolder(
  names: readonly string[],
  isWanted: (name: string) => boolean,
  pacer: Pacer,
): Promise<FolderPlan> {
  const documents: string[] = [];
  const others: string[] = [];
  const series = new Map<string, string[]>();
  let bareNames = 0;

  await pacer.each(names, (name) => {
    const extension = extensionOf(name);
    if (MEDIA_EXTENSIONS.has(extension)) {
      const pattern = stemOf(name).replace(/\d+/g, '0');
      const alike = series.get(pattern);
      if (!alike) series.set(pattern, [name]);
      else if (alike.length < SERIES_LENGTH) alike.push(name);
    } else if (isWanted(name)) {
      (isFormat(extension) ? documents : others).push(name);
      if (extension === '') bareNames += 1;
    }
  });

  const singles = [...series.values()].filter((alike) => alike.length < SERIES_LENGTH).flat();
  if (singles.length <= COLLECTION_SIZE) others.push(...singles.filter(isWanted));

  const otherFiles = others.length - (bareNames <= LIKELY_FOLDERS ? bareNames : 0);
  const cost = documents.length * COST_OF_DOCUMENT + otherFiles * COST_OF_OTHER_FILE;
  return { documents, others, listsEverything: cost > 0 && cost >= names.length * COST_IN_FULL_LISTING };
}
