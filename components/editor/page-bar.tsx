import { StyleSheet, View } from 'react-native';

import { PageIndicator } from '@/components/pdf/page-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { border, palette, space } from '@/constants/theme';

const ZOOM_STEP = 1.5;

interface PageBarProps {
  page: number;
  pageCount: number;
  /** It is part of the screen's header, and has no row of its own. */
  isInHeader?: boolean;
  onGoTo: (page: number) => void;
  onZoom: (factor: number) => void;
}

export function PageBar({ page, pageCount, isInHeader, onGoTo, onZoom }: PageBarProps) {
  return (
    <View style={[styles.bar, !isInHeader && styles.row]}>
      <IconButton icon="zoom-out" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={page === 1}
        onPress={() => onGoTo(page - 1)}
      />
      <View style={styles.indicator}>
        <PageIndicator page={page} pageCount={pageCount} onGoTo={onGoTo} />
      </View>
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={page === pageCount}
        onPress={() => onGoTo(page + 1)}
      />
      <IconButton icon="zoom-in" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  row: {
    padding: space.xs,
    borderBottomWidth: border.thin,
    borderBottomColor: palette.hairline,
  },
  indicator: { flexShrink: 1 },
});
