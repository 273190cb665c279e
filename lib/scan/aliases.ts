import { isAtOrUnderAny, volumeOf } from '@/lib/catalog/scope';
import type { FileInfo, FileSystem } from '@/lib/files/file-system';
import { isAtOrInside } from '@/lib/files/paths';

/** Enough entries to tell nearly all folders apart. */
const ENTRIES_COMPARED = 16;

/**
 * Finds folders that are symbolic links to other scanned folders. Shared storage has no links
 * and asking about one is costly, so it asks only when two folders list the same entries.
 */
export class AliasFinder {
  /** Folders that were scanned before they turned out to be aliases. */
  readonly scannedAliases = new Set<string>();
  private readonly byListing = new Map<string, string[]>();
  private readonly linkCounts = new Map<string, number>();
  private readonly files: FileSystem;
  private readonly volumes: readonly string[];

  constructor(files: FileSystem, volumes: readonly string[]) {
    this.files = files;
    this.volumes = volumes;
  }

  async isAlias(folder: string, entries: readonly FileInfo[]): Promise<boolean> {
    if (entries.length === 0) return false;
    const sample = entries.slice(0, ENTRIES_COMPARED).map(({ name, modifiedAt }) => `${name}/${modifiedAt}`);
    const listing = `${entries.length}/${sample.join('/')}`;
    const alike = this.byListing.get(listing) ?? [];
    const earlier = alike.length > 0 ? alike.slice(0, ENTRIES_COMPARED) : [];
    alike.push(folder);
    this.byListing.set(listing, alike);

    for (const other of earlier) {
      if (isAtOrUnderAny(other, this.scannedAliases)) continue;
      const viaLink = (await this.isBehindLink(folder))
        ? folder
        : (await this.isBehindLink(other))
          ? other
          : null;
      if (viaLink === null || !(await this.haveSameTime(folder, other))) continue;
      if (viaLink === folder || isAtOrInside(folder, other)) return true;
      this.scannedAliases.add(other);
    }
    return false;
  }

  private async isBehindLink(folder: string): Promise<boolean> {
    return (
      (await this.countLinks(folder)) > (await this.countLinks(volumeOf(this.volumes, folder) ?? folder))
    );
  }

  private async countLinks(path: string): Promise<number> {
    if (!this.linkCounts.has(path))
      this.linkCounts.set(path, await this.files.countLinks(path).catch(() => 0));
    return this.linkCounts.get(path)!;
  }

  private async haveSameTime(a: string, b: string): Promise<boolean> {
    const [first, second] = await Promise.all([this.files.stat(a), this.files.stat(b)]);
    return first?.modifiedAt === second?.modifiedAt;
  }
}
