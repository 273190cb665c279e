import type { Theme } from '@/lib/formats/drawingml/theme';
import type { OfficePackage } from '@/lib/formats/ooxml/package';

import type { Detail } from '../model';
import type { SharedTables } from '../sheet-builder';
import type { RichValueAt } from './rich-values';
import type { StyleSheet } from './styles';

export interface XlsxBook extends SharedTables, StyleSheet {
  file: OfficePackage;
  detail: Detail;
  theme: Theme;
  richValueAt: RichValueAt;
  partOfSheet(name: string): string | undefined;
}
