// Where a document came from, judged by its folder.
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { folderOf, isAtOrInside } from '@/lib/files/paths';

import { appOfFolder, appOfPackage } from './apps';

export interface Source {
  /** The label in lower case with hyphens: "whatsapp", "made-here". */
  id: string;
  label: string;
}

export interface Volumes {
  primary: string;
  mounted: readonly string[];
}

export interface SourceGroup<File> extends Source {
  files: File[];
}

const toSource = (label: string): Source => ({ id: label.toLowerCase().replaceAll(' ', '-'), label });

export const INTERNAL_STORAGE = 'Internal storage';
export const SD_CARD = 'SD card';
const DOWNLOADS = 'Downloads';
const MADE_HERE = 'Made here';

/** `names` are the folders from the volume's root down. `location` is what a row says. */
function classify(names: string[]): { source?: string; location?: string } {
  const lowerCase = names.map((name) => name.toLowerCase());
  const [first = '', second = '', third] = lowerCase;
  const isDownload = first === 'download' || first === 'downloads';
  const app =
    first === 'android' && second === 'media' && third
      ? appOfPackage(third)
      : appOfFolder(isDownload || first === 'documents' ? second : first);
  if (app) return { source: app, location: lowerCase.includes('sent') ? `${app}, sent` : app };

  const ownName = names[names.length - 1];
  if (isDownload) return { source: DOWNLOADS, location: second ? ownName : DOWNLOADS };
  if (isAtOrInside(lowerCase.join('/'), OUTPUT_FOLDER.toLowerCase()))
    return { source: MADE_HERE, location: third ? ownName : MADE_HERE };
  return { location: ownName };
}

/** A folder has no source, one, or two: the card's Download folder is in both Downloads and SD card. */
export function describeFolder(folder: string, volumes: Volumes): { sources: Source[]; location: string } {
  const volume = [volumes.primary, ...volumes.mounted].find((each) => isAtOrInside(folder, each));
  const { source, location } = classify(folder.slice(volume?.length).split('/').filter(Boolean));
  const sources = source ? [toSource(source)] : [];
  if (volume === undefined || volume === volumes.primary)
    return { sources, location: location ?? INTERNAL_STORAGE };
  return {
    sources: [...sources, toSource(SD_CARD)],
    location: location ? `${SD_CARD}: ${location}` : SD_CARD,
  };
}

/** The sources that have files, the fullest first. Each keeps the order of `files`. */
export function groupBySource<File extends { path: string }>(
  files: readonly File[],
  volumes: Volumes,
): SourceGroup<File>[] {
  const groups = new Map<string, SourceGroup<File>>();
  const listOf = (source: Source) => {
    if (!groups.has(source.id)) groups.set(source.id, { ...source, files: [] });
    return groups.get(source.id)!.files;
  };
  const listsByFolder = new Map<string, File[][]>();
  for (let at = 0; at < files.length; at += 1) {
    const file = files[at]!;
    const folder = folderOf(file.path);
    let lists = listsByFolder.get(folder);
    if (!lists) listsByFolder.set(folder, (lists = describeFolder(folder, volumes).sources.map(listOf)));
    for (let each = 0; each < lists.length; each += 1) lists[each]!.push(file);
  }
  return [...groups.values()].sort((a, b) => b.files.length - a.files.length || (a.id < b.id ? -1 : 1));
}
