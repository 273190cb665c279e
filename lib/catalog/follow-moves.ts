import { extensionOf, nameOf } from '@/lib/files/paths';

import type { FoundFile, IndexedDocument } from './document';
import { handOver, type UserData } from './marks';
import { volumeOf } from './scope';

interface Aftermath {
  /** Marks whose file a whole scan did not find. */
  lost: UserData[];
  /** What that scan removed from the index, marked or not. */
  vanished: readonly FoundFile[];
  documents: readonly IndexedDocument[];
  volumes: readonly string[];
  generation: number;
}

/** A move or rename keeps a file's size, time and extension. A move to another volume may keep only its name. */
function likenessKeys({ path, sizeBytes, modifiedAt }: FoundFile): [string, string] {
  return [`${sizeBytes} ${modifiedAt} ${extensionOf(path)}`, `${sizeBytes}/${nameOf(path)}`];
}

/** Gives a function that finds, among `files`, the look-alikes of a file with one of the given sizes. */
function lookAlikeFinder<T extends FoundFile>(
  files: readonly T[],
  sizes: Set<number>,
  volumes: readonly string[],
) {
  const groups = new Map<string, T[]>();
  for (const file of files.filter(({ sizeBytes }) => sizes.has(sizeBytes))) {
    for (const key of likenessKeys(file)) {
      const group = groups.get(key);
      if (group) group.push(file);
      else groups.set(key, [file]);
    }
  }
  return (original: FoundFile): T[] => {
    const [sameTime = [], sameName = []] = likenessKeys(original).map((key) => groups.get(key));
    const volume = volumeOf(volumes, original.path);
    return [...new Set([...sameTime, ...sameName.filter(({ path }) => volumeOf(volumes, path) !== volume)])];
  };
}

/** Moves each lost mark to the one new file that its own has become. The others are kept, as gone. */
export function followMoves(
  userData: Map<string, UserData>,
  { lost, vanished, documents, volumes, generation }: Aftermath,
) {
  const followable = lost.filter((mark) => mark.followsAfter !== null);
  if (followable.length === 0) return;
  const sizes = new Set(followable.map((mark) => mark.sizeBytes));
  const presentLike = lookAlikeFinder(documents, sizes, volumes);
  const vanishedLike = lookAlikeFinder([...vanished, ...followable], sizes, volumes);

  for (const mark of followable) {
    const lookAlikes = presentLike(mark);
    const newcomers = lookAlikes.filter(({ foundIn }) => foundIn > mark.followsAfter!);
    const rivals = vanishedLike(mark).filter(({ path }) => path !== mark.path);
    // Where several alike files vanished together, as when their folder moved, only names tell them apart.
    const hasOwnName = ({ path }: FoundFile) => nameOf(path) === nameOf(mark.path);
    const heirs =
      rivals.length === 0 ? newcomers : rivals.some(hasOwnName) ? [] : newcomers.filter(hasOwnName);

    if (heirs.length === 1) {
      handOver(userData, mark, heirs[0]!, generation);
    } else {
      const followsAfter = lookAlikes.length + rivals.length === 0 ? generation : null;
      if (!mark.isGone || mark.followsAfter !== followsAfter)
        userData.set(mark.path, { ...mark, isGone: true, followsAfter });
    }
  }
}
