import type { Pacer } from '@/lib/utils/pacer';

import { FontFile, type HanRegion } from './font-file';
import { groupOf, isRegularName, likelyFor, ranked, SYMBOLS } from './font-names';
import type { ShapingFont } from './shaping-font';
import type { FontStyle } from './shipped-font';

/** The folder of the phone's own fonts. */
export interface SystemFontFiles {
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
}

/** Room for the CJK collection and the emoji font, which are most of a phone's fonts. */
const MAX_KEPT_BYTES = 64e6;

/** Finds the phone's font for each character that the app's own font lacks. */
export class SystemFonts {
  private names: string[] | undefined;
  /** The most recently used last. */
  private readonly kept = new Map<string, FontFile>();
  /** Characters that no file has, so that all the files are not searched again. */
  private readonly absent = new Set<number>();

  constructor(private readonly files: SystemFontFiles) {}

  /** Characters that no font has are left out of the result. */
  async choose(codePoints: Iterable<number>, style: FontStyle, region: HanRegion, pacer: Pacer) {
    this.names ??= await this.files.list().catch(() => undefined);
    const names = ranked(this.names ?? [], style.bold === true);
    const chosen = new Map<number, ShapingFont>();
    const used = new Set<string>();
    let isComplete = this.names !== undefined;

    const search = async (wanted: number[], candidates: string[]) => {
      for (const name of candidates) {
        if (wanted.length === 0) break;
        await pacer.yieldIfDue();
        const file = await this.open(name, () => (isComplete = false));
        const font = file?.inStyle(style, region);
        const found = font ? wanted.filter((codePoint) => font.has(codePoint)) : [];
        if (!file || !font || found.length === 0) continue;
        for (const codePoint of found) chosen.set(codePoint, font);
        if (!font.isColor) used.add(name);
        this.keep(name, file);
        wanted = wanted.filter((codePoint) => !chosen.has(codePoint));
      }
      return wanted;
    };

    const groups = new Map<string, number[]>();
    for (const codePoint of codePoints) {
      if (this.absent.has(codePoint)) continue;
      const group = groupOf(codePoint);
      if (!groups.get(group)?.push(codePoint)) groups.set(group, [codePoint]);
    }
    let rest: number[] = [];
    for (const [group, wanted] of groups)
      if (group !== SYMBOLS) rest = rest.concat(await search(wanted, likelyFor(group, names)));
    // Signs that scripts share, such as the danda, look best in the font of the text around them.
    rest = rest.concat(await search(groups.get(SYMBOLS) ?? [], [...used, ...likelyFor(SYMBOLS, names)]));
    rest = await search(rest, names.filter(isRegularName));
    if (isComplete) for (const codePoint of rest) this.absent.add(codePoint);
    return chosen;
  }

  /** Undefined for a file that can't be read or used, since another may have the character. */
  private async open(name: string, onUnreadable: () => void): Promise<FontFile | undefined> {
    if (this.kept.has(name)) return this.kept.get(name);
    const bytes = await this.files.read(name).catch(() => void onUnreadable());
    try {
      return bytes && new FontFile(bytes);
    } catch {
      return undefined;
    }
  }

  private keep(name: string, file: FontFile): void {
    const { kept } = this;
    kept.delete(name);
    kept.set(name, file);
    let bytes = [...kept.values()].reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    for (const [oldest, { sizeBytes }] of kept) {
      if (bytes <= MAX_KEPT_BYTES || oldest === name) break;
      kept.delete(oldest);
      bytes -= sizeBytes;
    }
  }
}
