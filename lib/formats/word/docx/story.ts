import type { Chart } from '@/lib/formats/charts/model';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import type { XmlElement } from '@/lib/formats/ooxml/xml';
import { memoize } from '@/lib/utils/memoize';

import type { Composer, Flow } from '../flow';
import type { Block, Figure } from '../model';
import type { Notes } from '../notes';
import type { Style, StyleSheet } from './styles';

/** Where a stretch of text is: the body, a header, a note, or a cell or text box within one of them. */
export interface Story {
  source: OfficePackage;
  part: string;
  styles: StyleSheet;
  composer: Composer;
  notes: Notes;
  /** The font behind a theme's slot, such as `minorHAnsi`. Any other name is a font's own. */
  fontNamed(name: string | undefined): string | undefined;
  /** By part. */
  charts: Map<string | undefined, Chart>;
  /** By part: the web pages, RTF and plain text that `altChunk` elements refer to. */
  imports: Map<string | undefined, Block[]>;
  /** What lies under a paragraph's own style: the defaults and, in a cell, the table's style. */
  base: Style;
  /** Within a note, its number. */
  noteLabel?: string;
  /** One for each picture, so that a picture shown many times is unpacked and stored once. */
  pictureLoader(part: string | undefined): Figure['load'];
  /** What a content control shows, given its `sdtPr`, if it is bound to data that decides that. */
  boundText(properties: XmlElement | undefined): string | undefined;
  /** Reads the paragraphs and tables inside an element. */
  readBlocks(container: XmlElement | undefined, story: Story): Block[];
}

/** Where the next paragraph goes. */
export interface InsertionPoint {
  story: Story;
  flow: Flow;
}

export const pictureLoaderFor = (source: OfficePackage): Story['pictureLoader'] =>
  memoize((part) => () => (part ? source.picture(part) : null));
