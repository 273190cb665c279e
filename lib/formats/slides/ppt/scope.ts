import type { OfficeRecord } from '@/lib/formats/ole/records';
import type { Pacer } from '@/lib/utils/pacer';

import type { Color, Detail, Fill } from '../model';
import type { PictureSource } from '../picture-cache';
import type { SlideBudget } from '../slide-budget';
import type { ChartReader } from './embedded-charts';
import type { Shape } from './shape';
import type { LevelStyle } from './text-styles';

/** Everything that the content of one slide may refer to. */
export interface Scope {
  pacer: Pacer;
  budget: SlideBudget;
  detail: Detail;
  fonts: string[];
  /** The slide's eight colours, which its master's shapes take too. */
  scheme: Color[];
  background: Fill | null;
  /** By the type of record that marks it, what a "*" in the text stands for. */
  fields: Map<number, string>;
  /** The placeholders' text, which is stored with the list of slides and not with the shapes. */
  outline: OfficeRecord[][];
  /** Whether the shapes being read are a master's. */
  isTemplate: boolean;
  picture: PictureSource<number>;
  chartLines: ChartReader;
  masterShape(id: number): Shape | undefined;
  textStyles(textType: number): LevelStyle[];
}
