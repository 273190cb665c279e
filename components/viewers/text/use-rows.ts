import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { TEXT_MARGIN_BYTES, TEXT_RANGE_BYTES } from '@/constants/text-limits';
import type { Encoding } from '@/lib/formats/text/encodings';
import { type Row, splitRows } from '@/lib/formats/text/rows';
import { readSections, sectionOffset } from '@/lib/formats/text/sections';
import type { TextFile } from '@/lib/formats/text/text-file';

/** A point of the file to bring into sight. */
export interface TextTarget {
  /** Of its section. */
  offset: number;
  /** How far into the section's text, from 0 to 1. */
  fraction: number;
  /** Where on the screen, from 0 at the top to 1 at the bottom. */
  screenDepth: number;
}

/** Roughly, since characters differ in their length in bytes. */
export const byteOf = ({ offset, fraction }: Omit<TextTarget, 'screenDepth'>, sizeBytes: number) =>
  offset + fraction * Math.min(TEXT_RANGE_BYTES, sizeBytes - offset);

export function targetAt(byte: number, sizeBytes: number): TextTarget {
  const offset = sectionOffset(Math.min(Math.floor(byte), sizeBytes - 1));
  const length = Math.min(TEXT_RANGE_BYTES, sizeBytes - offset);
  return { offset, fraction: Math.min(1, (byte - offset) / (length || 1)), screenDepth: 0 };
}

let lastId = 0;

/** Consecutive sections of a file, which grow at their end. */
class Stretch {
  readonly id = ++lastId;
  readonly file: TextFile;
  readonly start: number;
  rows: Row[] = [];
  /** The offset of the first section not yet read. */
  end: number;
  private readonly sections: ReturnType<typeof readSections>;

  constructor(file: TextFile, start: number) {
    this.file = file;
    this.start = this.end = sectionOffset(start);
    this.sections = readSections(file, start);
  }

  async readThrough(byte: number): Promise<void> {
    while (this.end <= byte) {
      const { value: section } = await this.sections.next();
      if (!section) return;
      this.rows = this.rows.concat(splitRows(section));
      this.end = section.offset + TEXT_RANGE_BYTES;
    }
  }
}

export interface LoadedText extends Pick<Stretch, 'id' | 'start' | 'rows'> {
  target: TextTarget;
  encoding: Encoding;
}

/** The rows around `target`. `id` changes when earlier rows are dropped or added, and not when more follow. */
export function useRows(file: TextFile, target: TextTarget, onFailure: (error: unknown) => void) {
  const [loaded, setLoaded] = useState<LoadedText>();
  const readMore = useRef(() => {});
  const latest = useRef<Stretch>(null);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const byte = byteOf(target, file.sizeBytes);
    const from = Math.max(0, Math.floor(byte) - TEXT_MARGIN_BYTES);
    const known = latest.current;
    const isNear = known?.file === file && known.start <= from && from <= known.end;
    const stretch = (latest.current = isNear ? known : new Stretch(file, from));
    let isWanted = true;

    const read = (through: number) =>
      stretch.readThrough(through).then(
        () => {
          const { id, start, rows } = stretch;
          if (isWanted) setLoaded({ id, start, rows, target, encoding: file.encoding });
        },
        (error: unknown) => isWanted && fail(error),
      );
    void read(byte + TEXT_MARGIN_BYTES);
    readMore.current = () => void read(stretch.end);
    return () => void (isWanted = false);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, [file, target]);

  return { loaded, readMore: () => readMore.current() };
}
