import { Pacer } from '@/lib/utils/pacer';

import { isSameVersion, toDocument, type FoundFile, type IndexedDocument } from './document';
import type { HashFile } from './follow-moves';
import { fingerprintOf, matchMoves } from './moves';
import { covers, isAtOrUnderAny, volumeOf, type Scope } from './scope';
import type { ScanHistory } from './stored-index';

/** What a scan that ran to its end can vouch for. */
export interface ScanResult {
  /** It went through all of this, with access in force. */
  scope: Scope;
  /** Folders and files that exist, or did a moment ago, and could not be read. */
  unread: ReadonlySet<string>;
  /** Documents were reported under these folders, which are links to other folders. */
  aliases: ReadonlySet<string>;
  hashFile: HashFile;
  isConfirmedGone: (path: string) => Promise<boolean>;
}

/** The index's record of one running scan. It works out what changed, and the index applies that. */
export class ScanSession {
  readonly seen = new Set<string>();
  /** The scan's view of these paths may be stale. */
  readonly changedByApp = new Set<string>();
  readonly generation: number;
  /** New and changed documents that may be the result of a move. */
  private readonly appeared: IndexedDocument[] = [];
  private readonly startedAt = Date.now();
  private readonly known: ReadonlyMap<string, IndexedDocument>;
  private readonly covered: ScanHistory['covered'];
  private readonly unreadBefore: ReadonlySet<string>;

  constructor(known: ReadonlyMap<string, IndexedDocument>, { generation, covered }: ScanHistory) {
    this.known = known;
    this.generation = generation + 1;
    this.covered = covered;
    this.unreadBefore = new Set(covered?.unread);
  }

  /** Notes that the file is there. Gives its document if it is new or changed. */
  see(file: FoundFile): IndexedDocument | undefined {
    const { covered } = this;
    const { path, sizeBytes, modifiedAt } = file;
    const known = this.known.get(path);
    // The index's own string is kept, so that a re-scan holds no second copy of every path.
    this.seen.add(known?.path ?? path);
    if (known && isSameVersion(known, file)) return undefined;

    const wasInScope = covered !== null && covers(covered, path);
    const wasLeftOut = !known && !wasInScope && volumeOf(covered?.volumes ?? [], path) !== undefined;
    const foundIn = known || (covered && !wasLeftOut) ? this.generation : 0;
    const hasArrived = wasInScope && !isAtOrUnderAny(path, this.unreadBefore);
    const addedAt = known?.addedAt ?? (hasArrived ? this.startedAt : 0);
    const document = toDocument({ path, sizeBytes, modifiedAt, content: null, foundIn, addedAt });
    if (!wasLeftOut) this.appeared.push(document);
    return document;
  }

  /** Sorts the known documents into present, moved and removed. */
  async conclude({ scope, unread, aliases, isConfirmedGone }: ScanResult) {
    const { seen, changedByApp } = this;
    const pacer = new Pacer();
    for (const path of await this.possibleMoveSources(pacer))
      if (await isConfirmedGone(path)) seen.delete(path);

    const isAbsent = (path: string) =>
      isAtOrUnderAny(path, aliases) ||
      (!seen.has(path) && !changedByApp.has(path) && covers(scope, path) && !isAtOrUnderAny(path, unread));
    const staying: IndexedDocument[] = [];
    const vanished: IndexedDocument[] = [];
    await pacer.each(this.known.values(), (each) => (isAbsent(each.path) ? vanished : staying).push(each));
    if (vanished.length === 0) return { isAbsent, present: staying, moves: [], removed: [] };

    const appeared = this.appeared.filter(({ path }) => !changedByApp.has(path) && !isAbsent(path));
    const moves = matchMoves(vanished, appeared);
    await pacer.each(moves, (move) => (move.to = toDocument({ ...move.from, path: move.to.path })));
    const sources = new Set(moves.map(({ from }) => from));
    const targets = new Map(moves.map(({ to }) => [to.path, to]));
    await pacer.yieldIfDue();
    return {
      isAbsent,
      present: staying.map((document) => targets.get(document.path) ?? document),
      moves,
      removed: vanished.filter((document) => !sources.has(document)),
    };
  }

  /** A file that moves during a scan, to a folder not yet listed, is seen at both of its paths. */
  private async possibleMoveSources(pacer: Pacer): Promise<string[]> {
    if (!this.covered || this.appeared.length === 0) return [];
    const times = new Set<number>();
    const fingerprints = new Set<string>();
    await pacer.each(this.appeared, (document) => {
      times.add(document.modifiedAt);
      fingerprints.add(fingerprintOf(document));
    });
    const paths: string[] = [];
    await pacer.each(this.known.values(), (document) => {
      if (document.foundIn === this.generation || !times.has(document.modifiedAt)) return;
      if (this.seen.has(document.path) && fingerprints.has(fingerprintOf(document)))
        paths.push(document.path);
    });
    return paths;
  }
}
