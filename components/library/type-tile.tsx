import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { border, corner, palette } from '@/constants/theme';
import type { Category } from '@/lib/formats/format';

const TILES: Record<Category | 'picture', { icon: IconName; color: string }> = {
  pdf: { icon: 'picture-as-pdf', color: palette.red },
  word: { icon: 'description', color: palette.blue },
  excel: { icon: 'grid-on', color: palette.green },
  ppt: { icon: 'slideshow', color: palette.orange },
  text: { icon: 'notes', color: palette.cyan },
  picture: { icon: 'image', color: palette.surfaceDeep },
};

export function TypeTile({ type, size = 44 }: { type: keyof typeof TILES; size?: number }) {
  const { icon, color } = TILES[type];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: border.thin,
    borderColor: palette.text,
    borderRadius: corner.control,
  },
});
